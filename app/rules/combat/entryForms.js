import { combatantName, initiative } from '../kinds/combatant';
import * as f from '../records/fields';
import { armourClass, initiativeBonus, maxHitPoints } from '../records/fields';
import { checkForm } from '../records/forms';
import { LIMITS } from '../limits';
import { readInteger } from '../text';

const common = { name: f.name(), side: f.oneOf('Side', ['ally', 'enemy']), ac: f.orNull(armourClass) };

/** Everything but the name may be blank. */
export function checkManualEntry(values) {
  const schema = f.record({
    ...common,
    maxHp: f.orNull(maxHitPoints),
    initBonus: initiativeBonus,
    initiative,
  });
  const filled = { ...values, initBonus: values.initBonus.trim() || '0' };
  return checkForm(schema, filled, ['ac', 'maxHp', 'initBonus', 'initiative']);
}

/** `values` has `hp` only for a combatant that has HP. Any other may leave `maxHp` blank. */
export function checkEdit(values) {
  const points =
    'hp' in values
      ? { maxHp: maxHitPoints, hp: f.integer('HP', 0, readInteger(values.maxHp) || LIMITS.hitPoints) }
      : { maxHp: f.orNull(maxHitPoints) };
  const schema = f.record({ ...common, name: combatantName, ...points });
  const { value, errors } = checkForm(schema, values, ['ac', ...Object.keys(points)]);
  return errors ? { errors } : { value: { ...value, ac: value.ac ?? 0 } };
}
