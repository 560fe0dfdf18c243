import { SIGN, parseBonus } from '../dice';
import { findParts } from './damageParts';
import { entriesOf, shortName, withUniqueNames } from './entries';
import { readHit } from './hitDamage';

const BONUS = `(${SIGN} ?\\d{1,2})(?!\\d|d\\d)`;
/** What may stand before a typed bonus: the kind of attack, or a remark that is set off from it. */
const PREAMBLE = '(?:.{0,60}?(?:[.,:;()]|melee|ranged|attack|weapon|spell) ?)??';
/** As the books print it, then as people type it: "+6 to hit", "To hit: +6", "+6, 2d8 fire". */
const OPENINGS = [
  new RegExp(`attack(?: roll)?[:.] ?${BONUS}(?: to hit)?`),
  new RegExp(`^${PREAMBLE}${BONUS} to hit(?! (?:with spell|and damage))`),
  new RegExp(`^${PREAMBLE}(?:to hit:? ?)?${BONUS}(?=[,;:]| ?(?:[/|]|${SIGN})? ?\\(?\\d*d\\d|$)`),
];
const HIT = /\b(?:hit:|on a hit[,:]?) ?/;
const NOT_TARGETING = /\b(?:dc|save|saving|if|when|is|takes?)\b/;

/** The text from where the hit's effect starts. Without a "Hit:", that is after the reach and target. */
function hitText(text) {
  const marker = HIT.exec(text);
  if (marker) return text.slice(marker.index + marker[0].length);
  const start = findParts(text)[0]?.start ?? 0;
  const targeting = text.slice(0, start).replace(/\([^)]*\)/g, '');
  return NOT_TARGETING.test(targeting) ? text : text.slice(start);
}

function readAttack({ name, text }) {
  const plain = text.toLowerCase().replace(/[*_]/g, '').replace(/\s+/g, ' ').trim();
  const opening = OPENINGS.map((pattern) => pattern.exec(plain)).find(Boolean);
  if (!opening) return [];
  const hit = readHit(hitText(plain.slice(opening.index + opening[0].length)));
  return hit ? [{ name: shortName(name), toHit: parseBonus(opening[1]), ...hit, text }] : [];
}

/**
 * The attacks that can be rolled, as {name, toHit, damage, extras, text}; names are unique.
 * `damage` is [{dice, type}]: what every hit deals. `extras` is [{label, dice, type, replaces, doubles}]:
 * what only some hits deal. An extra either `replaces` the first part of `damage` or is added to it, and
 * `doubles` is false where a critical hit leaves its dice alone, as with damage behind a saving throw.
 */
export function readAttacks(block) {
  const entries = entriesOf(block, ['actions', 'bonusActions', 'reactions', 'legendary']);
  return withUniqueNames(entries.flatMap(readAttack));
}
