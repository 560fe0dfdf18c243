// What only the game master may read. docs/notes.md says how far each kind of secret runs.
import {
  headingLevel,
  indentOf,
  isBlank,
  isListItem,
  linesOf,
  LIST_MARK,
  withoutBlankEnds,
  withoutMarkup,
} from '../markdown/lines';
import { splitComments, withoutCommentMarks } from './comments';

const GM =
  "(?:for (?:the )?)?(?:[gd]m|[gd]\\.m\\.)(?:['’]s)?(?:[ -](?:(?:eyes )?only|notes?|secrets?|info))?";
const SECRET = '(?:secrets?(?: (?:and|&) clues| notes?| info)?|spoilers?)';
/** It may be numbered, or say whom it is about: "Secret 2", "Secret (Ysolde)". */
const WORD = `(?:${SECRET}|${GM})(?: ?#?\\d{1,3}| \\([^()]{1,40}\\))?`;
const MAY_HOLD_ONE = /secret|spoiler|[gd]\.?m|%%|<!--/i;

/** The label at the start of a line, after any bullet, emphasis or emoji: "Secret:", "**GM only** –", "[!secret]". */
const LABEL = new RegExp(
  `^(?:[^a-z\\u00c0-\\u1fff\\u3040-\\ud7ff]|\\[x\\]){0,40}${WORD}` +
    '(?:[*_=)\\s]{0,6}(?:[:：–—\\]]|--?\\s|$)|\\)|\\.[*_]|[*_]{1,3}\\.)(?:[*_=]+(?=\\s|$))?[:+-]?\\s*',
  'i',
);
const AFTER_A_STOP = '(?<=[.!?;:,|—–-][\\s*_”"’)\\]]{0,6})';
const LABEL_END = '[*_]{0,3} ?[:：][*_]{0,3}';
/** The same later in a line: after a sentence, in brackets, or after any word. */
const INNER_LABELS = new RegExp(
  `(?:(?:${AFTER_A_STOP}|[([])[*_]{0,3}${WORD}(?:${LABEL_END}|[*_]{0,3}(?: [-–] | ?—))|\\[${WORD}\\]:?|` +
    `(?<=\\s)(?<midSentence>[*_]{0,3}${WORD}${LABEL_END}))\\s*`,
  'gi',
);
const DETERMINED = /\b(?:the|an?|his|her|its|their|our|my|your|this|that|no|one) $/i;
const AFTER_A_NAME = /(?:^|\s)[*_[]{0,3}[^\s\p{Ll}]\S{0,40} $/u;

/** "They learned the secret: it floats" is a sentence. "Ysolde secret: a spy" and "We left Secret: a trap" are not. */
function isLabel({ groups: { midSentence }, index, input }) {
  if (!midSentence || !/^(?:secret|spoiler)/i.test(midSentence)) return true;
  const before = input.slice(Math.max(0, index - 50), index);
  return !DETERMINED.test(before) && (midSentence[0] === 'S' || AFTER_A_NAME.test(before));
}

const innerLabel = (line) => [...line.matchAll(INNER_LABELS)].find(isLabel);

const leadsOn = (words) => /(?:^|[:：])[\s*_]*$/.test(words);

function extentOf(line, before, words) {
  const level = headingLevel(line);
  if (level) return { level };
  const opensParagraph = isBlank(before) || headingLevel(before) > 0 || line.includes('[!');
  const kind = isListItem(line) ? 'item' : opensParagraph || leadsOn(words) ? 'paragraph' : 'line';
  return { kind, indent: indentOf(line), last: words };
}

function reaches({ level, kind, indent, last }, line, before) {
  if (level) return !headingLevel(line) || headingLevel(line) > level;
  if (indentOf(line) > indent + 1) return true;
  if (headingLevel(line)) return false;
  if (isBlank(before)) return kind === 'paragraph' && (leadsOn(last) || [last, line].every(isListItem));
  if (kind === 'line') return /^[\s>]*\p{Ll}/u.test(line);
  return kind === 'paragraph' || !isListItem(line);
}

function readLabels(lines) {
  let extent = null;
  return lines.map((line, at) => {
    const before = lines[at - 1] ?? '';
    if (extent && isBlank(line)) return { open: '', secret: '' };
    if (extent && !reaches(extent, line, before)) extent = null;
    const label = LABEL.exec(line);
    if (label || extent) {
      const secret = label ? line.slice(label[0].length) : line;
      const own = label && extentOf(line, before, secret);
      // A label inside a secret can only lengthen it.
      const isWider = own && !extent?.level && (extent?.kind !== 'paragraph' || own.level);
      extent = isWider && !(own.indent > extent?.indent) ? own : { ...extent, last: secret };
      return { secret };
    }
    const inner = innerLabel(line);
    if (!inner) return { open: line };
    const secret = line.slice(inner.index + inner[0].length);
    extent = { kind: leadsOn(secret) ? 'paragraph' : 'line', indent: indentOf(line), last: secret };
    return {
      open: line.slice(0, inner.index).replace(/[\s:;,—–-]{1,20}$/, ''),
      secret: /^[([]/.test(inner[0]) ? secret.replace(/[)\]](\.?)\s*$/, '$1') : secret,
    };
  });
}

/**
 * Each line as `{ open, secret }`: the part that anyone may read, and the rest without its label.
 * Either is undefined if the line has no such part.
 */
export function readSecrets(text) {
  if (!MAY_HOLD_ONE.test(text)) return linesOf(text).map((open) => ({ open }));
  const lines = splitComments(linesOf(text));
  // A line of nothing but a comment neither ends a paragraph nor starts one.
  const isAllComment = ({ line, comment }) => comment !== undefined && isBlank(withoutMarkup(`${line} `));
  const labelled = readLabels(lines.filter((each) => !isAllComment(each)).map(({ line }) => line));
  let next = 0;
  return lines.map((each) => {
    const read = isAllComment(each) ? {} : labelled[next++];
    if (each.comment === undefined) return read;
    return { ...read, secret: [read.secret, each.comment].filter(Boolean).join(' ') };
  });
}

export function withoutSecrets(text) {
  const lines = readSecrets(text).flatMap(({ open }) => open ?? []);
  return withoutBlankEnds(lines.join('\n').replace(/\n{3,}/g, '\n\n'));
}

/** The text in order, as `{ text, secret }` runs. None is blank. */
export function splitSecrets(text) {
  const runs = [];
  function add(line, secret) {
    const last = runs.at(-1);
    if (last && (last.secret === secret || isBlank(line))) last.lines.push(line);
    else runs.push({ lines: [line], secret });
  }
  for (const { open, secret } of readSecrets(text)) {
    if (open !== undefined) add(open, false);
    if (secret) add(secret, true);
  }
  return runs
    .map(({ lines, secret }) => ({ text: withoutBlankEnds(lines.join('\n')), secret }))
    .filter((run) => run.text);
}

const TYPED_LABEL = 'Secret: ';

/** Puts the label on the line that holds the cursor, or takes it off. Gives the new `text` and `cursor`. */
export function toggleSecret(text, cursor) {
  const lineStart = cursor > 0 ? text.lastIndexOf('\n', cursor - 1) + 1 : 0;
  const [line] = linesOf(text.slice(lineStart));
  const start = lineStart + (LIST_MARK.exec(line) ?? /^\s*(?:#+ |> ?)?/.exec(line))[0].length;
  const removed = /^(?:secret|gm): ?/i.exec(text.slice(start))?.[0].length ?? 0;
  const added = removed ? '' : TYPED_LABEL;
  const [before, after] = [text.slice(0, lineStart), text.slice(lineStart + line.length)];
  // On a paragraph's first line the label would take the other lines too.
  const isFirstOfSeveral = isBlank(linesOf(before).at(-2) ?? '') && /^\r?\n\S/.test(after);
  const gap = added && isFirstOfSeveral && start === lineStart ? '\n' : '';
  return {
    text: text.slice(0, start) + added + line.slice(start - lineStart + removed) + gap + after,
    cursor: Math.max(start, cursor - removed) + added.length,
  };
}

/** Every paragraph of the text as a secret. */
export const asSecret = (text) =>
  withoutCommentMarks(text)
    .trim()
    .split(/\n\s*\n|\n(?=\s*#)/)
    .map((paragraph) => (/^secret:/i.test(paragraph) ? paragraph : TYPED_LABEL + paragraph))
    .join('\n\n');
