import { equal } from '../../equal';
import { fold } from '../../text';

const SHARED_WORDS = 0.6;

/** "Fire Breath" from "Fire Breath (Recharge 5–6)": tools differ in how they write a limit. */
const actionNames = ({ actions = [], bonusActions = [] }) =>
  [...actions, ...bonusActions].map(({ name }) => fold(name.replace(/ ?[([].*/, ''))).sort();

const wordsOf = (text) => fold(text.replace(/^Source:[^]*/m, '')).match(/[a-z]{4,}/g) ?? [];

/** Copies of one text differ in their markup and their errata, but a namesake has other words. */
function sharesWording(record, entry) {
  const own = wordsOf(record.description);
  const theirs = new Set(wordsOf(entry.description));
  return own.filter((word) => theirs.has(word)).length >= own.length * SHARED_WORDS;
}

const SAME = {
  monster: (card, block) =>
    equal(
      [card.ac, card.hp, card.crOverride, card.abilities, actionNames(card)],
      [block.ac, block.hp, block.cr, block.abilities, actionNames(block.sections)],
    ),
  item: sharesWording,
  spell: (spell, entry) => spell.level === entry.level && sharesWording(spell, entry),
};

/** Whether a record from a file is the library's whole `entry` of the same name. */
export const isSameEntry = (type, record, entry) => SAME[type](record, entry);
