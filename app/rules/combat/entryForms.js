import { combatantName, initiative } from '../kinds/combatant';
import * as f from '../records/fields';
import { armourClass, initiativeBonus, maxHitPoints } from '../records/fields';
import { checkForm } from '../records/forms';
import { LIMITS } from '../limits';
import { readInteger } from '../text';

const common = {
  name: f.name(),
  side: f.oneOf('Side', ['ally', 'enemy']),
  ac: f.orNull(armourClass),
  xp: f.orNull(f.integer('XP', 0, 9_999_999)),
};

/** An ally that is a `character` makes death saves and takes a share of XP. */
function checkEntry(fields, { character, ...values }) {
  const asCharacter = character && values.side === 'ally';
  const schema = f.record({ ...common, ...fields, ...(asCharacter && { maxHp: maxHitPoints }) });
  const numbers = ['ac', 'xp', ...Object.keys(fields)].filter((key) => key !== 'name' && key in values);
  const { value, errors } = checkForm(schema, values, numbers);
  if (errors) return { errors };
  const source = character !== undefined && { sourceType: asCharacter ? 'character' : 'manual' };
  return { value: { ...value, ...source, ac: value.ac ?? 0, ...('xp' in value && { xp: value.xp ?? 0 }) } };
}

/** Everything but the name may be blank, except a character's HP. */
export const checkManualEntry = (values) =>
  checkEntry(
    { maxHp: f.orNull(maxHitPoints), initBonus: initiativeBonus, initiative },
    { ...values, initBonus: values.initBonus.trim() || '0' },
  );

/** `values` has `hp` only for a combatant that has HP, and `character` only for one that was typed in. */
export function checkEdit(values) {
  const points =
    'hp' in values
      ? { maxHp: maxHitPoints, hp: f.integer('HP', 0, readInteger(values.maxHp) || LIMITS.hitPoints) }
      : { maxHp: f.orNull(maxHitPoints) };
  return checkEntry({ name: combatantName, ...points }, values);
}
