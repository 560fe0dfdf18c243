import { findParts } from '../actions/amounts';
import { SIGN, parseBonus } from '../dice';
import terms from '../terms.json';

const BONUS = `${SIGN} ?\\d{1,2}(?!\\d|d\\d)`;
const TO_HIT = new RegExp(`(attack(?: roll)?: ?)(${BONUS}(?: to hit)?)|${BONUS} to hit`, 'gi');
/** Dice that are only part of a sum that we can't do: "1d4 × 10", "2d6 + its level". */
const UNFINISHED = /^ ?(?:[×x*] ?\d|\+ ?[a-z])/i;

function findToHits(text) {
  return [...text.matchAll(TO_HIT)].map((match) => {
    const start = match.index + (match[1]?.length ?? 0);
    return { start, end: match.index + match[0].length, roll: { toHit: parseBonus(match[2] ?? match[0]) } };
  });
}

function findDice(text) {
  return findParts(text)
    .filter(({ dice, end }) => dice?.count > 0 && !UNFINISHED.test(text.slice(end, end + 5)))
    .map(({ start, end, dice, type }) => ({ start, end, roll: { dice, type } }));
}

/** A text in pieces that join back into it: {text}, {text, dice, type} or {text, toHit}. */
export function splitRollable(text) {
  const spans = [...findToHits(text), ...findDice(text)].sort((a, b) => a.start - b.start);
  const pieces = [];
  let at = 0;
  for (const { start, end, roll } of spans) {
    if (start < at) continue;
    pieces.push({ text: text.slice(at, start) }, { text: text.slice(start, end), ...roll });
    at = end;
  }
  return [...pieces, { text: text.slice(at) }].filter((piece) => piece.text);
}

export function abilityModifier(score) {
  return Math.floor((score - 10) / 2);
}

const LISTED = new RegExp(`\\b([a-z]+)\\b[.:= ]{0,3}(${SIGN} ?)?(\\d{1,2})\\b`, 'g');

/** "Dex +6, Sleight of Hand +4" as each bonus under the word before it. */
const listedBonuses = (text) =>
  new Map(
    [...(text ?? '').toLowerCase().matchAll(LISTED)].map(([, word, sign = '+', size]) => [
      word,
      parseBonus(sign + size),
    ]),
  );

const modifierOf = (block, ability) => abilityModifier(block.abilities?.[ability] ?? 10);

/** Each ability's saving throw bonus: the listed one, or else its modifier. */
export function readSaves(block) {
  const listed = listedBonuses(block.saves);
  const saveOf = ([key, name]) => [key, listed.get(key) ?? listed.get(name) ?? modifierOf(block, key)];
  return Object.fromEntries(Object.entries(terms.abilities).map(saveOf));
}

const SKILLS = {
  str: ['Athletics'],
  dex: ['Acrobatics', 'Sleight of Hand', 'Stealth'],
  int: ['Arcana', 'History', 'Investigation', 'Nature', 'Religion'],
  wis: ['Animal Handling', 'Insight', 'Medicine', 'Perception', 'Survival'],
  cha: ['Deception', 'Intimidation', 'Performance', 'Persuasion'],
};

/** Every skill as `{ name, ability, bonus, listed }`. One that the block does not list has its ability's modifier. */
export function readSkills(block) {
  const listed = listedBonuses(block.skills);
  return Object.entries(SKILLS).flatMap(([ability, names]) =>
    names.map((name) => {
      const bonus = listed.get(name.toLowerCase().split(' ').at(-1));
      return { name, ability, bonus: bonus ?? modifierOf(block, ability), listed: bonus !== undefined };
    }),
  );
}
