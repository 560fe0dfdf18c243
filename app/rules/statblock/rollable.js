import { SIGN, parseBonus } from '../dice';
import terms from '../terms.json';
import { findParts } from './damageParts';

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

/** Each ability's saving throw bonus: the listed one, or else its modifier. */
export function readSaves(block) {
  const saveOf = ([key, name]) => {
    const pattern = new RegExp(`\\b(?:${name}|${key})\\b[.:= ]*(${SIGN} ?)?(\\d{1,2})\\b`, 'i');
    const listed = pattern.exec(block.saves ?? '');
    if (!listed) return [key, abilityModifier(block.abilities?.[key] ?? 10)];
    return [key, parseBonus((listed[1] ?? '+') + listed[2])];
  };
  return Object.fromEntries(Object.entries(terms.abilities).map(saveOf));
}
