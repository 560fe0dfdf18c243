import { LIMITS } from '../limits';
import { grouped } from '../text';
import { damagedFile, InvalidBackup, tooLarge } from './failures';

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [...'"\\,[]{}'].map(
  (one) => one.charCodeAt(0),
);

/** A backup's lists are this far in: the file, its `data`, the list. */
const LIST_DEPTH = 3;

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw damagedFile();
  }
}

function refuseIfOutsized({ deepest, commas, brackets }) {
  if (deepest > LIMITS.backupDepth) {
    throw new InvalidBackup(`Its values can be nested at most ${LIMITS.backupDepth} deep.`);
  }
  if (commas > LIMITS.backupValues) throw tooLarge(`${grouped(LIMITS.backupValues)} values`);
  if (brackets > LIMITS.backupObjects) throw tooLarge(`${grouped(LIMITS.backupObjects)} objects and lists`);
}

/**
 * Parses JSON that arrives in pieces: `push(text)` each, then `finish()`. The lists are cut out and parsed
 * as their records arrive, so the whole text is never in memory and no step is long.
 * If `limited`, what would not fit in memory is refused before it is parsed.
 */
export function createParser({ limited }) {
  const lists = [];
  let scan = { depth: 0, deepest: 0, commas: 0, brackets: 0, inString: false, escaped: false };
  /** The text around the lists, in which each is `[its number]`. */
  let outline = '';
  /** The records of the open list that are not parsed yet, or null outside a list. */
  let pending = null;

  /** Where lists open and close in this text, and the last comma between two records. */
  function marksIn(text) {
    let { depth, deepest, commas, brackets, inString, escaped } = scan;
    const edges = [];
    let lastComma = -1;
    for (let at = 0; at < text.length; at += 1) {
      const code = text.charCodeAt(at);
      if (inString) {
        if (escaped) escaped = false;
        else if (code === BACKSLASH) escaped = true;
        else if (code === QUOTE) inString = false;
      } else if (code === QUOTE) inString = true;
      else if (code === COMMA) {
        commas += 1;
        if (depth === LIST_DEPTH) lastComma = at;
      } else if (code === OPEN_LIST || code === OPEN_OBJECT) {
        brackets += 1;
        deepest = Math.max(deepest, (depth += 1));
        if (depth === LIST_DEPTH && code === OPEN_LIST) edges.push(at + 1);
      } else if (code === CLOSE_LIST || code === CLOSE_OBJECT) {
        if (depth === LIST_DEPTH && code === CLOSE_LIST) edges.push(at);
        depth -= 1;
      }
    }
    scan = { depth, deepest, commas, brackets, inString, escaped };
    return { edges, lastComma };
  }

  function addRecords(text) {
    const list = lists.at(-1);
    for (const record of parsed(`[${pending}${text}]`)) list.push(record);
  }

  return {
    push(text) {
      const { edges, lastComma } = marksIn(text);
      if (limited) refuseIfOutsized(scan);
      let from = 0;
      for (const edge of edges) {
        if (pending === null) outline += `${text.slice(from, edge)}${lists.push([]) - 1}`;
        else addRecords(text.slice(from, edge));
        [pending, from] = [pending === null ? '' : null, edge];
      }
      if (pending === null) outline += text.slice(from);
      else if (lastComma < from) pending += text.slice(from);
      else {
        addRecords(text.slice(from, lastComma));
        pending = text.slice(lastComma + 1);
      }
    },

    finish() {
      const file = parsed(outline);
      for (const part of Object.values(file).filter((value) => value && typeof value === 'object')) {
        for (const key of Object.keys(part)) if (Array.isArray(part[key])) part[key] = lists[part[key][0]];
      }
      return file;
    },
  };
}
