import { isBlank, linesOf, NOTE_SECTIONS } from '../notes';

// A page grows to fit its text, so these only keep it far below the height at which a phone captures nothing.
export const PAGE_LINES = 56;
const LINE_WIDTH = 34;
const HEADING_LINES = 2;

/** Roughly, in widths of a lower-case letter. */
function widthOf(character) {
  if (character === '\t') return 4;
  if (character.codePointAt(0) > 0x2100) return 2.2;
  return /[mwMW@%—]/.test(character) ? 1.8 : character === character.toLowerCase() ? 1 : 1.3;
}

/** Accents, joiners, variation selectors and skin tones stay with the character before them. */
const LETTERS = /[^](?:\u200d[^]|[\p{M}\u{1f3fb}-\u{1f3ff}])*/gu;

/** A line of text cut where it would wrap. The pieces join up to the line again. */
function wrapped(line) {
  const rows = [''];
  let used = 0;
  const startRow = () => {
    rows.push('');
    used = 0;
  };
  for (const word of line.match(/\S+\s?|\s/g) ?? []) {
    const letters = word.match(LETTERS);
    const widths = letters.map(widthOf);
    if (used > 0 && used + widths.reduce((sum, width) => sum + width) > LINE_WIDTH) startRow();
    letters.forEach((letter, at) => {
      if (used + widths[at] > LINE_WIDTH) startRow();
      rows[rows.length - 1] += letter;
      used += widths[at];
    });
  }
  return rows;
}

/** Each row of a section, with the line break before it, if any. Runs of blank lines become one. */
function rowsOf(text) {
  const lines = linesOf(text.trim()).map((line) => line.trimEnd());
  return lines
    .filter((line, at) => line || lines[at - 1])
    .flatMap((line) => wrapped(line).map((row, at) => (at === 0 ? `\n${row}` : row)));
}

/** The keys of the sections that a share starts with: all that are written, but nothing secret. */
export const sectionsToShare = (note) =>
  NOTE_SECTIONS.filter(({ key, secret }) => !secret && !isBlank(note[key])).map(({ key }) => key);

/** The chosen sections of a note as pages, each a list of `{ key, title, continued, text }`. No page is blank. */
export function paginate(note, keys) {
  const pages = [];
  let left = 0;
  for (const { key, title } of NOTE_SECTIONS.filter((section) => keys.includes(section.key))) {
    const rows = rowsOf(note[key]);
    for (let at = 0, continued = false; at < rows.length;) {
      if (isBlank(rows[at])) {
        at += 1;
        continue;
      }
      if (left < HEADING_LINES + Math.min(2, rows.length - at)) {
        pages.push([]);
        left = PAGE_LINES;
      }
      const taken = rows.slice(at, at + left - HEADING_LINES);
      pages.at(-1).push({ key, title, continued, text: taken.join('').trim() });
      left -= HEADING_LINES + taken.length;
      at += taken.length;
      continued = true;
    }
  }
  return pages;
}
