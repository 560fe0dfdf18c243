// The least height of each part of a hub, which tells `Later` what is in the first screenful.
import { openingBlocks } from '../../rules/notes/reading';
import { COLUMN, TOUCH } from '../../theme/metrics';
import { firstFew } from './HubSection';

const TILES = 60;
const HEADING = 52;
const ROW = 55;
const LINK_TO_MORE = 30;
const TABLE_HEAD = 24;
const PLANS = { frame: 56, sides: 50, line: 21, letter: 7 };

/** From the top of the party's section to its table's first character. */
export const ABOVE_CHARACTERS = TOUCH + ROW + TABLE_HEAD;

function heightOfPlans({ plans }, width) {
  const lettersInALine = (Math.min(width, COLUMN) - PLANS.sides) / PLANS.letter;
  const lines = openingBlocks(plans).blocks.map(({ text }) => Math.ceil(text.length / lettersInALine));
  return lines.reduce((height, count) => height + count * PLANS.line, PLANS.frame);
}

function heightOfSection(entries) {
  const rows = firstFew(entries.filter(({ link }) => !link?.played)).length;
  return HEADING + rows * ROW + (rows < entries.length ? LINK_TO_MORE : 0);
}

/** Where the section of each of these `types` starts, and last, where they end. */
export function sectionTops(types, { entries, fights, planned }, characterCount, width) {
  const tops = [TILES + fights.length * ROW + (planned ? heightOfPlans(planned, width) : 0)];
  for (const type of types) {
    const table = type === 'party' ? characterCount * TOUCH : 0;
    tops.push(tops.at(-1) + heightOfSection(entries[type]) + table);
  }
  return tops;
}
