import { ordinal, spellLevelLine } from '../records/wording';
import { asInteger, asList, asObject, joined, lookUp } from '../values';
import { entriesText, plainText } from './entries';

const SECTIONS = { action: 'actions', bonus: 'bonusActions', reaction: 'reactions', legendary: 'legendary' };
const PERIODS = {
  rest: 'Rest',
  restLong: 'Long Rest',
  daily: 'Day',
  weekly: 'Week',
  monthly: 'Month',
  yearly: 'Year',
};

const names = (spells) =>
  joined(
    asList(spells).map((spell) => !asObject(spell).hidden && plainText(asObject(spell).entry ?? spell)),
    ', ',
  );

const labelled = (label, spells) => names(spells) && `• ${label}: ${names(spells)}`;

/** "2e" means twice each. Books print the most uses first. */
const limitedLines = (period, byUses) =>
  Object.entries(asObject(byUses))
    .sort(([a], [b]) => asInteger(b) - asInteger(a))
    .map(([uses, spells]) =>
      labelled(`${asInteger(uses)}/${period}${uses.endsWith('e') ? ' Each' : ''}`, spells),
    );

function levelLine([level, row]) {
  const { slots, lower, spells } = asObject(row);
  const line = spellLevelLine(asInteger(level) ?? 0, asInteger(slots), names(spells));
  // A warlock's slots cover a range of levels: "1st–3rd level (2 slots)".
  return asInteger(lower) ? line.replace('• ', `• ${ordinal(asInteger(lower))}–`) : line;
}

/** One of a monster's `spellcasting` objects as `{ section, name, text }`. */
export function readSpellcasting(casting) {
  const shown = (key) => (asList(casting.hidden).includes(key) ? undefined : casting[key]);
  const lines = [
    entriesText(casting.headerEntries),
    labelled('Constant', shown('constant')),
    labelled('At Will', shown('will')),
    ...Object.entries(PERIODS).flatMap(([key, period]) => limitedLines(period, shown(key))),
    ...Object.entries(asObject(shown('spells'))).map(levelLine),
    labelled('Rituals', shown('ritual')),
    entriesText(casting.footerEntries),
  ];
  return {
    section: lookUp(SECTIONS, plainText(casting.displayAs)) ?? 'traits',
    name: plainText(casting.name) || 'Spellcasting',
    text: joined(lines, '\n'),
  };
}
