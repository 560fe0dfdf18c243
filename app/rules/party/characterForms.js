import { inNameOrder } from '../combat/effects/lasting';
import { changedKeys, pick } from '../equal';
import { LIMITS } from '../limits';
import { currentHp, currentMaxHp, withExhaustedMaximum } from '../party';
import * as f from '../records/fields';
import { checkForm } from '../records/forms';
import { readInteger } from '../text';

const points = (label, max = LIMITS.hitPoints) => f.integer(label, 0, max);

/** `typed` has a number or a blank for each character's id. */
export function checkHealing(typed) {
  const ids = Object.keys(typed);
  const schema = f.record(Object.fromEntries(ids.map((id) => [id, f.orNull(points('Healing'))])));
  return checkForm(schema, typed, ids);
}

export const characterValues = (character) => ({
  ...pick(character, ['exhaustion', 'lasting', 'dead', 'resistances', 'immunities']),
  hp: String(currentHp(character)),
  maxHp: String(currentMaxHp(character)),
  tempHp: character.tempHp ? String(character.tempHp) : '',
  stable: character.successes === 3,
});

/** The `value` is the fields of the character's record that the form changes. */
export function checkCharacterState(character, values, edition) {
  const before = characterValues(character);
  // HP that was left alone goes down with the maximum.
  const highest = (values.hp !== before.hp && readInteger(values.maxHp)) || LIMITS.hitPoints;
  const schema = f.record({
    hp: points('HP', highest),
    maxHp: points('Max HP'),
    tempHp: f.orNull(points('Temporary HP')),
  });
  const { value, errors } = checkForm(schema, values, ['hp', 'maxHp', 'tempHp']);
  if (errors) return { errors };
  const { hp, maxHp, tempHp, exhaustion, dead, stable, resistances, immunities } = value;
  const savesStand = stable === before.stable && dead === before.dead;
  const typed = {
    ...character,
    lasting: inNameOrder(values.lasting),
    ...{ currentHp: hp, maxHpChange: maxHp - character.maxHp, tempHp: tempHp ?? 0, exhaustion, dead },
    ...(!savesStand && { successes: stable && !dead ? 3 : 0, failures: 0 }),
  };
  const fields = { ...withExhaustedMaximum(typed, edition), resistances, immunities };
  return { value: pick(fields, changedKeys(character, fields)) };
}
