// Markdown cut into the units that must stay whole: a typed line, a list item with all that is under it, a table's row.
// A unit is `{ text, kind, glue, head }`. `glue` joins it to the one before, and a row has its table's `head`.
import { headingLevel, indentOf, isBlank, isListItem, linesOf } from './lines';

const FENCE = /^\s*(```|~~~)(?!.*```)/;
const NUMBER = /^(\s*)(\d{1,9})(?=[.)]\s)/;

const isTableRule = (line = '') => /^[\s|:-]+$/.test(line) && line.includes('|') && line.includes('-');

function kindOf(line) {
  if (FENCE.test(line)) return 'fence';
  if (headingLevel(line)) return 'heading';
  return isListItem(line) ? 'item' : 'line';
}

const continuesItem = (item, line, afterBlank) =>
  indentOf(line) > item.indent + 1 || (!afterBlank && kindOf(line) === 'line' && !line.includes('|'));

/** A list typed as "1. 1. 1." gets its real numbers, so that any part of it can be drawn alone. */
function numbered(units) {
  let last = null;
  return units.map((unit) => {
    const typed = unit.kind === 'item' && NUMBER.exec(unit.text)?.[2];
    last = typed ? { typed, number: typed === last?.typed ? last.number + 1 : Number(typed) } : null;
    return last ? { ...unit, text: unit.text.replace(NUMBER, `$1${last.number}`) } : unit;
  });
}

export function unitsOf(markdown) {
  const lines = linesOf(markdown).map((line) => line.trimEnd());
  const units = [];
  let [glue, fence, head] = ['\n\n', null, null];
  for (let at = 0; at < lines.length; at += 1) {
    const [line, last] = [lines[at], units.at(-1)];
    if (fence) {
      last.text += `\n${line}`;
      if (line.trimStart().startsWith(fence)) fence = null;
      continue;
    }
    if (!line.includes('|')) head = null;
    if (isBlank(line)) {
      glue = '\n\n';
      continue;
    }
    if (!head && line.includes('|') && isTableRule(lines[at + 1]) && lines[at + 2]?.includes('|')) {
      head = { text: `${line}\n${lines[at + 1]}` };
      at += 1;
      continue;
    }
    if (head) units.push({ text: line, kind: 'row', glue, head });
    else if (last?.kind === 'item' && continuesItem(last, line, glue !== '\n')) last.text += glue + line;
    else {
      units.push({ text: line, kind: kindOf(line), indent: indentOf(line), glue });
      fence = FENCE.exec(line)?.[1];
    }
    glue = '\n';
  }
  return numbered(units);
}

/** Units as Markdown again. A table that begins part-way has its head. */
export const joinUnits = (units) =>
  units
    .map(({ text, glue, head }, at) =>
      head && head !== units[at - 1]?.head ? `\n\n${head.text}\n${text}` : glue + text,
    )
    .join('')
    .trim();

/** Accents, joiners, variation selectors and skin tones stay with the character before them. */
const LETTERS = /(?:[^](?:\u200d[^]|[\p{M}\u{1f3fb}-\u{1f3ff}]){0,30}){1,24}/gu;
const CUTS = [/[^\n]*\n+|[^\n]+/g, /[^.!?]*[.!?]+\s*|[^.!?]+/g, /\S*\s+|\S+/g, LETTERS];

const piecesOf = (text, fits, [cut, ...finer]) =>
  !cut || fits(text) ? [text] : text.match(cut).flatMap((piece) => piecesOf(piece, fits, finer));

/** A unit that is too long to keep whole, as several: cut at lines, or else at sentences, words or letters. */
export const cutToFit = (unit, fits) =>
  unit.head
    ? [unit]
    : piecesOf(unit.text, fits, CUTS).map((text, at) => ({ ...unit, text, glue: at ? '' : unit.glue }));
