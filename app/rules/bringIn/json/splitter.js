import { refuseIfRecordTooLong, refuseIfTooDeep } from '../limits';
import { countLineBreaks } from '../values';

const MEMBER_KEY = /^\s*"((?:[^"\\]|\\.){0,500})"\s*:/;

/**
 * Cuts JSON into its records a piece at a time, so that a large file is never parsed whole and a syntax error
 * spoils only one record. `write` gives `{ key, listed, text, line }` for each member of the outer object or,
 * where that member is a list (`listed`), for each of its elements. An outer list's elements have no key.
 */
export function createJsonSplitter() {
  const structure = /["{}[\],]/g;
  const nested = /["{}[\]]/g;
  // A string cannot hold a line break, so one that has lost its closing quote ends with its line.
  const stringEnd = /["\\\n]/g;
  let depth = 0;
  /** The depth at which a comma ends a record. */
  let recordDepth = 1;
  let list = null;
  let inString = false;
  let skipFirst = false;
  let pending = '';
  let line = 1;
  let ended = false;

  function write(piece) {
    const records = [];
    let from = 0;
    let at = skipFirst ? 1 : 0;

    function take(to) {
      const text = pending + piece.slice(from, to);
      const start = line + countLineBreaks(text.slice(0, Math.max(0, text.search(/\S/))));
      [pending, from] = ['', to + 1];
      line += countLineBreaks(text);
      return { text, line: start };
    }

    function endRecord(to) {
      const record = take(to);
      if (!/\S/.test(record.text)) return;
      const [label = '', key = ''] = (!list && MEMBER_KEY.exec(record.text)) || [];
      records.push({
        key: list?.key ?? key,
        listed: Boolean(list),
        text: record.text.slice(label.length),
        line: record.line,
      });
    }

    while (at < piece.length) {
      const pattern = inString ? stringEnd : depth > recordDepth ? nested : structure;
      pattern.lastIndex = at;
      if (!pattern.test(piece)) break;
      at = pattern.lastIndex;
      const character = piece[at - 1];
      if (character === '\\') at += 1;
      else if (character === '"' || character === '\n') inString = !inString;
      else if (character === ',') endRecord(at - 1);
      else if (character === '{' || character === '[') {
        refuseIfTooDeep((depth += 1));
        if (depth === 1 || (depth === 2 && character === '[' && !list)) {
          const { text } = take(at - 1);
          list = character === '[' ? { key: MEMBER_KEY.exec(text)?.[1] ?? '' } : null;
          [recordDepth, ended] = [depth, false];
        }
      } else if (depth > 0) {
        if (depth === recordDepth) {
          endRecord(at - 1);
          [list, recordDepth] = [null, 1];
        }
        ended = (depth -= 1) === 0;
      }
    }
    skipFirst = at > piece.length;
    pending += piece.slice(from);
    refuseIfRecordTooLong(pending.length);
    return records;
  }

  /** The line of the record that never ends, or null if the brackets all closed. */
  const end = () => (ended ? null : line + countLineBreaks(/^\s*/.exec(pending)[0]));

  return { write, end };
}
