// A note as the blocks of its reading view. Each is short, so a long note draws only what shows.
import { opening } from '../search/excerpt';
import { isBlank, linesOf, withoutMarkup } from '../markdown/lines';
import { cutToFit, joinUnits, unitsOf } from '../markdown/units';
import { NOTE_SECTIONS } from '../notes';
import { fold } from '../text';
import { splitSecrets } from './secrets';
import { withoutWikiLinks } from './wikiLinks';

/** In characters. A paragraph or a table stays in one block up to the longer length. */
const BLOCK = 400;
const WHOLE = 2500;

function blocksOfRun({ text, secret }) {
  const units = unitsOf(text).flatMap((unit) => cutToFit(unit, (piece) => piece.length <= WHOLE));
  const groups = [];
  let length = Infinity;
  for (const unit of units) {
    const startsParagraph = unit.glue === '\n\n' || unit.kind === 'heading';
    const isFull = length > (secret || unit.head || !unit.glue ? WHOLE : BLOCK);
    if (isFull || (startsParagraph && !secret)) {
      groups.push([]);
      length = 0;
    }
    groups.at(-1).push(unit);
    length += unit.text.length;
  }
  return groups.map((group) => ({ text: joinUnits(group), secret, runsOn: group[0].glue !== '\n\n' }));
}

/** Any text as `{ text, secret, runsOn }` blocks. One that `runsOn` has no blank line before it. */
export const blocksOf = (text) => splitSecrets(text).flatMap(blocksOfRun);

/** Each written section as a `{ title }` and then its blocks. All have an `id` and their `section`, and one is its `first`. */
export const noteBlocks = (note) =>
  NOTE_SECTIONS.filter(({ key }) => !isBlank(note[key])).flatMap(({ key, title }) =>
    [{ title }, ...blocksOf(note[key])].map((block, at) => ({
      ...block,
      section: key,
      first: at === 1,
      id: `${key} ${at}`,
    })),
  );

/**
 * Where to open: the block with the most of the folded `words`, or with a `line` of a `section`. Gives its `index`,
 * and how many characters into it the first word is. Undefined if there is none.
 */
export function findBlock(blocks, { words = [], section, line }) {
  let best = { score: 0 };
  if (words.length === 0) return undefined;
  blocks.forEach(({ text = '', section: own }, index) => {
    const folded = fold(text);
    const places = words.map((word) => folded.indexOf(word)).filter((place) => place >= 0);
    const exact = own === section ? text.indexOf(line.trim()) : -1;
    const score = places.length + (exact >= 0 ? words.length : 0);
    if (score > best.score)
      best = { score, index, offset: Math.max(exact, Math.min(...places, text.length)) };
  });
  return best.score ? best : undefined;
}

/** Where a block ends in the text that it came from, for the cursor. Its list numbers may differ from those typed. */
export function endOfBlock(text, block) {
  const tail = block.text
    ?.split('\n')
    .at(-1)
    .replace(/^\s*\d+/, '');
  const at = tail ? text.indexOf(tail) : -1;
  return at < 0 ? text.length : at + tail.length;
}

const OPENING = { letters: 160, lines: 4 };

/** The `blocks` of a text's first few lines, and whether it `isCut` short. */
export function openingBlocks(text) {
  const whole = text.trim();
  const lines = whole
    .slice(0, OPENING.letters + 1)
    .split('\n')
    .slice(0, OPENING.lines)
    .join('\n');
  const isCut = lines.length < whole.length;
  const start = lines.length > OPENING.letters ? lines.replace(/\s+\S{0,30}$|[\ud800-\udbff]$/, '') : lines;
  return { isCut, blocks: blocksOf(isCut ? `${start.trimEnd()}…` : whole) };
}

/** The first words of a text, for a row that draws no Markdown. */
export const gistOf = (text) =>
  opening(
    linesOf(withoutWikiLinks(text.trimStart().slice(0, BLOCK)))
      .map(withoutMarkup)
      .filter(Boolean)
      .join(' · '),
  );
