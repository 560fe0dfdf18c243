import { DICE, parseDice } from '../dice';
import { DAMAGE_TYPES } from './defences';

const TYPE = `(?:${DAMAGE_TYPES.join('|')})\\b`;
const AMOUNT = `(?:\\b\\d+ ?)?\\( ?(${DICE}) ?\\)|\\b(${DICE})\\b|\\b(\\d+)(?= (?:${TYPE}|damage\\b))`;
const CHOICE_OF_TYPES = `${TYPE}(?:(?:,? ${TYPE}){0,12}(?: damage)?,? or ${TYPE})?`;
const PART = new RegExp(`(?:${AMOUNT})(?: (?:magical )?(${CHOICE_OF_TYPES}))?( damage\\b| dmg\\b)?`, 'gi');

/**
 * Every amount in a text, such as "7 (2d6) fire damage", "2d10+4 slashing" or "1 piercing damage".
 * `dice` is null past the limits of parseDice. `type` is null if there is none, or a choice of several.
 * `isDamage` says that the text calls it damage, by that word or by a type.
 */
export function findParts(text) {
  return [...text.matchAll(PART)].map((match) => {
    const [whole, bracketed, bare, flat, types, damageWord] = match;
    const type = types?.toLowerCase();
    return {
      start: match.index,
      end: match.index + whole.length,
      dice: parseDice(bracketed ?? bare ?? flat),
      type: DAMAGE_TYPES.includes(type) ? type : null,
      isDamage: Boolean(types || damageWord),
    };
  });
}
