import { spellLevelLine, withoutEditionMark } from '../records/wording';
import { asInteger, joined } from '../values';
import { childrenOf, fieldsOf } from './xml';

const LEVELS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];
const SLOTS_DOUBT = 'Its spell slots are read as starting at 1st level, since only that fits its spells.';

const isAboutSpells = ({ name, text }) => /spellcasting|spells/i.test(name) || /\bcasts?\b/.test(text);

const plain = (text) => text.toLowerCase().replaceAll('’', "'");

/** `{ name, level }` for each. A campaign gives the level, and a compendium only the name, often with a mark after it. */
function spellsOf(element, { spells = '' }) {
  const levelled = childrenOf(element, 'spell')
    .map(fieldsOf)
    .map(({ name = '', level }) => ({ name: withoutEditionMark(name), level: asInteger(level) ?? 0 }));
  const named = spells.split(/[,\n]/).map((name) => ({ name: name.split(/[([]/)[0].trim() }));
  return [...levelled, ...named].filter(({ name }) => name);
}

/** The slots by level. The list starts with cantrips, but some files leave those out. */
function readSlots(given, spells) {
  const slots = given.split(',').map(asInteger);
  const highest = spells.reduce((most, { level }) => Math.max(most, level ?? 0), 0);
  const lacksCantrips = highest > 1 && !slots[highest] && slots[highest - 1] > 0;
  return lacksCantrips ? { slots: [0, ...slots], doubts: [SLOTS_DOUBT] } : { slots, doubts: [] };
}

const namesOf = (spells) => spells.map(({ name }) => name).join(', ');

function listLines(spells, slots) {
  const lines = LEVELS.map((level) => {
    const names = namesOf(spells.filter((spell) => spell.level === level));
    return (names || (level > 0 && slots[level] > 0)) && spellLevelLine(level, slots[level], names);
  });
  const others = namesOf(spells.filter(({ level }) => !LEVELS.includes(level)));
  return joined([...lines, others && `• Other spells: ${others}`], '\n');
}

/**
 * A creature's spells and slots are fields of their own, which its text may or may not repeat. Writes the list into
 * `sections` if the text has none. Gives `doubts`, and a `remark` with the few spells that a list leaves out.
 */
export function addSpellcasting(sections, element, fields, spellLevelOf) {
  const spells = spellsOf(element, fields);
  if (spells.length === 0 && !fields.slots) return {};
  const entries = Object.values(sections).flat().filter(isAboutSpells);
  const text = plain(entries.map((entry) => `${entry.name} ${entry.text}`).join('\n'));
  const unlisted = spells.filter(({ name }) => !text.includes(plain(name)));
  if (entries.length > 0 && unlisted.length * 2 <= spells.length)
    return { remark: unlisted.length > 0 && `Other spells: ${namesOf(unlisted)}` };

  const levelled = unlisted.map(({ name, level }) => ({ name, level: level ?? spellLevelOf?.(name) }));
  const { slots, doubts } = readSlots(fields.slots ?? '', levelled);
  const list = listLines(levelled, /\d slots?\)/.test(text) ? [] : slots);
  const introduction = entries.findLast(({ text: own }) => own.endsWith(':'));
  if (introduction) introduction.text += `\n${list}`;
  else if (list)
    sections.traits.push({ name: 'Spellcasting', text: `It has the following spells:\n${list}` });
  return { doubts };
}
