import { SIGN, parseBonus } from '../dice';
import { findParts } from './amounts';

const BONUS = `(${SIGN} ?\\d{1,2})(?!\\d|d\\d)`;
/** What may stand before a typed bonus: the kind of attack, or a remark that is set off from it. */
const PREAMBLE = '(?:.{0,60}?(?:[.,:;()]|melee|ranged|attack|weapon|spell) ?)??';
/** As the books print it, then as people type it: "+6 to hit", "To hit: +6", "+6, 2d8 fire". */
const OPENINGS = [
  `attack(?: roll)?[:.] ?${BONUS}(?: to hit)?`,
  `^${PREAMBLE}${BONUS} to hit(?! (?:with spell|and damage))`,
  `^${PREAMBLE}(?:to hit:? ?)?${BONUS}(?=[,;:]| ?(?:[/|]|${SIGN})? ?\\(?\\d*d\\d|$)`,
].map((source) => new RegExp(source, 'i'));
const HIT = /\b(?:hit:|on a hit[,:]?) ?/i;
const STARTS_AN_EFFECT =
  /\b(?:dc|(?:\w+ )?sav(?:e|ing)|if|when|(?:the )?target (?:is|takes|must)|is|takes?)\b/i;

const blankBrackets = (text) => text.replace(/\([^()]*\)/g, (aside) => ' '.repeat(aside.length));

/** Where the words on reach and targets end, and where the hit's effect starts. */
function findHit(text) {
  const marker = HIT.exec(text);
  if (marker) return [marker.index, marker.index + marker[0].length];
  const amount = findParts(text)[0]?.start ?? text.length;
  const start = STARTS_AN_EFFECT.exec(blankBrackets(text.slice(0, amount)))?.index ?? amount;
  return [start, start];
}

/** 'melee', 'ranged' or 'either'. An attack that says neither is melee. */
export function rangeOf(words) {
  if (!/\branged?\b/i.test(words)) return 'melee';
  return /\bmelee\b/i.test(words) || (/\breach\b/i.test(words) && !/\branged\b/i.test(words))
    ? 'either'
    : 'ranged';
}

/**
 * An unmarked attack line as `{ attack, before, targeting, hit }`: the step with nothing yet in it, and the text
 * before its sentence, after its bonus and after "Hit:". Null if the text is no attack.
 */
export function readAttackLine(text) {
  const line = text.replace(/\s+/g, ' ');
  let opening = null;
  for (const words of OPENINGS) opening ??= words.exec(line);
  if (!opening) return null;
  const end = opening.index + opening[0].length;
  const [targetingEnd, hitStart] = findHit(line.slice(end));
  const start = line.lastIndexOf('. ', opening.index) + 1;
  const header = line.slice(start, end + targetingEnd);
  return {
    attack: {
      kind: 'attack',
      toHit: parseBonus(opening[1]),
      range: rangeOf(header),
      spell: /spell attack/i.test(header),
      hit: [],
    },
    before: line.slice(0, start),
    targeting: line.slice(end, end + targetingEnd),
    hit: line.slice(end + hitStart),
  };
}
