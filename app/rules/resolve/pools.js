// Amounts that all of a swing's targets share: Mass Heal's healing, and the HP of creatures that Sleep can affect.
import { has } from '../combat/conditions';
import { isKnockedOut } from '../combat/hitPoints';
import { sortBy } from '../text';

export const shareKey = (swing, id) => `${swing.key} share of ${id}`;

/**
 * Each target's share of `pool`, by id. Shares that were typed come first. Then the others get what they lack, in
 * the order in which they were chosen, for as long as the pool lasts.
 */
export function dividePool(pool, targets, typedOf) {
  const isTyped = ({ id }) => typedOf(id) !== undefined;
  const shares = new Map();
  let left = pool;
  for (const { id, hp, maxHp } of [...targets.filter(isTyped), ...targets.filter((each) => !isTyped(each))]) {
    shares.set(id, Math.min(left, typedOf(id) ?? Infinity, Math.max(0, maxHp - hp)));
    left -= shares.get(id);
  }
  return shares;
}

/** Why a pool of HP passes a creature over, if it does. */
function sparing({ type, immunities, conditions }, target, creature) {
  const immunity = immunities.find((name) => target.conditionImmunities.includes(name));
  const condition = isKnockedOut(target) ? 'Unconscious' : conditions.find((name) => has(target, name));
  if (type && creature?.type?.toLowerCase() === type) return type;
  return immunity ? `immune to ${immunity}` : condition && `already ${condition}`;
}

/** For each target that `pool` HP do not reach, by id, the reason. The weakest are affected first. */
export function missedByPool(pool, spares, targets, creatureOf) {
  const reasons = new Map();
  let left = pool;
  for (const target of sortBy(targets, ({ hp }) => hp)) {
    const reason =
      sparing(spares, target, creatureOf(target)) ||
      (target.hp > left && `${target.hp} HP, with ${left} left`);
    if (reason) reasons.set(target.id, reason);
    else left -= target.hp;
  }
  return reasons;
}
