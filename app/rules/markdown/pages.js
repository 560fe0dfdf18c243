import { cutToFit } from './units';
import { widthOf } from './width';

// A page grows to fit its text, so these only keep it far below the height at which a phone captures nothing.
export const PAGE_LINES = 56;
const LINE_WIDTH = 29;
const SECTION_TITLE_LINES = 2;

const linesIn = (text) =>
  text
    .trim()
    .split('\n')
    .reduce((sum, line) => sum + Math.max(0.5, Math.ceil(widthOf(line) / LINE_WIDTH)), 0);

/** A wide table is drawn a cell to a line, and a piece of a cut line shares its first line with the one before. */
function heightOf({ text, glue, head }) {
  if (head) return linesIn(text) + text.split('|').length / 2;
  if (!glue && !text.includes('\n')) return widthOf(text) / (LINE_WIDTH - 4);
  return linesIn(text) + (glue.length > 1 ? 0.5 : 0);
}

const heightAfter = (before, unit) =>
  heightOf(unit) +
  (unit.head && unit.head !== before?.head ? 2 : 0) +
  (unit.section && unit.section !== before?.section ? SECTION_TITLE_LINES : 0);

/**
 * Units, which may each name their `section`, as pages of about `lines` lines. Only a unit that is taller than a page
 * is split, and a heading goes with what follows it.
 */
export function paginate(units, lines = PAGE_LINES) {
  const fitsIn = (room) => (text) => linesIn(text) <= room;
  const cut = units.flatMap((unit) => (fitsIn(lines)(unit.text) ? unit : cutToFit(unit, fitsIn(lines / 4))));
  const pages = [];
  let used = Infinity;
  cut.forEach((unit, at) => {
    const next = unit.kind === 'heading' && cut[at + 1];
    const needed = heightAfter(cut[at - 1], unit) + (next ? heightAfter(unit, next) : 0);
    const followsLoneHeading = pages.at(-1)?.length === 1 && cut[at - 1].kind === 'heading';
    if (used + needed > lines && !followsLoneHeading && unit.text.trim()) {
      pages.push([]);
      used = 0;
    }
    used += heightAfter(pages.at(-1)?.at(-1), unit);
    pages.at(-1)?.push(unit);
  });
  return pages;
}
