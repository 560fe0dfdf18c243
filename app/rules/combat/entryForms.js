import * as f from '../records/fields';
import { initiative } from '../records/fightSchemas';
import { checkForm } from '../records/forms';
import { armourClass, initiativeBonus, maxHitPoints } from '../records/schemas';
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

/** `values` has `hp` and `maxHp` only for a combatant that has HP. */
export function checkEdit(values) {
  const hasHp = 'hp' in values;
  const hp = hasHp && {
    maxHp: maxHitPoints,
    hp: f.integer('HP', 0, readInteger(values.maxHp) || LIMITS.hitPoints),
  };
  const { value, errors } = checkForm(
    f.record({ ...common, ...hp }),
    values,
    hasHp ? ['ac', 'hp', 'maxHp'] : ['ac'],
  );
  return errors ? { errors } : { value: { ...value, ac: value.ac ?? 0 } };
}
