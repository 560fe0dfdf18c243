// The game's vocabulary. Names in capitals are regex sources for lower-case text.
import { CONDITIONS } from '../reference/conditionText';
import terms from '../terms.json';

const NUMBERS = [
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'eleven',
  'twelve',
];

export const WEAPON_TYPES = ['bludgeoning', 'piercing', 'slashing'];

export const TYPE = `(?:${terms.damageTypes.join('|')})\\b`;
export const ABILITY = `(?:${[...Object.values(terms.abilities), ...Object.keys(terms.abilities)].join('|')})\\b`;
export const CONDITION = `(?:${CONDITIONS.filter((name) => name !== 'Exhaustion')
  .join('|')
  .toLowerCase()})\\b`;
/** What a creature can be that is no condition, and that later sentences refer back to. */
export const STATE =
  '(?:swallowed|engulfed|enveloped|ingested|devoured|imprisoned|cursed|diseased|possessed|slowed|confused|rattled)\\b';
export const NUMBER = `(?:${NUMBERS.join('|')}|\\d{1,2})\\b`;
export const VICTIM = '(?:target|creature|victim|attacker|enemy|humanoid)';

const TYPES = new RegExp(`\\b${TYPE}`, 'g');
const ABILITIES = new RegExp(`\\b${ABILITY}`, 'g');

export const typesIn = (text) => text.match(TYPES) ?? [];

/** As keys, such as 'dex'. */
export const abilitiesIn = (text) => (text.match(ABILITIES) ?? []).map((name) => name.slice(0, 3));

export const numberOf = (word) => NUMBERS.indexOf(word) + 1 || Number(word);

/** A RegExp from a template, in which backslashes need no doubling. A line break and its indent are left out. */
export const pattern = (strings, ...sources) =>
  new RegExp(String.raw(strings, ...sources).replace(/\n\s*/g, ''));
