import { DICE, SUM, parseDice } from '../dice';
import { TYPE, WEAPON_TYPES, typesIn } from './words';

const BRACKETED = `(?:\\b\\d{1,6} ?)?\\( ?(?=[^()d]{0,30}d\\d)(${SUM}) ?\\)`;
const AMOUNT = `${BRACKETED}|\\b(${DICE})\\b|\\b(\\d{1,6})(?= (?:${TYPE}|damage\\b))`;
const CHOICE_OF_TYPES = `${TYPE}(?:(?:,? ${TYPE}){0,12}(?: damage)?,? or ${TYPE})?`;
const PART = new RegExp(`(?:${AMOUNT})(?: (?:magical )?(${CHOICE_OF_TYPES}))?( damage\\b| dmg\\b)?`, 'gi');
const LAST_DICE = /^(.*d\d.*?)( ?\+ ?)(\d*d\d.*)$/i;

/**
 * Every amount in a text, such as "7 (2d6) fire damage", "2d10+4 slashing" or "1 piercing damage".
 * `dice` is null past the limits of parseDice. `type` is null if there is none, or a choice of several `types`.
 * `isDamage` says that the text calls it damage, by that word or by a type.
 */
export function findParts(text) {
  return [...text.matchAll(PART)].flatMap((match) => {
    const [whole, bracketed, bare, flat, named, damageWord] = match;
    const types = typesIn(named?.toLowerCase() ?? '');
    const type = types.length === 1 ? types[0] : null;
    const start = match.index;
    const part = { start, end: start + whole.length, type, types, isDamage: Boolean(named || damageWord) };
    // In a typed "1d8+3 + 2d6 fire", the fire is added to a weapon whose own type was left out.
    const [, weapon, plus, added] =
      (type && !WEAPON_TYPES.includes(type) && LAST_DICE.exec(bare ?? '')) || [];
    if (!added) return { ...part, dice: parseDice(bracketed ?? bare ?? flat) };
    return [
      { ...part, end: start + weapon.length, dice: parseDice(weapon), type: null, types: [] },
      { ...part, start: start + weapon.length + plus.length, dice: parseDice(added) },
    ];
  });
}
