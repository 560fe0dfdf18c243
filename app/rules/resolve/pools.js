// Healing that is divided among its targets, as Mass Heal's is.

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
