/** Deep equality of JSON values. */
export function equal(a, b) {
  if (a === b) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => equal(a[key], b[key]));
}

export const pick = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));

export const changedKeys = (before, after) =>
  Object.keys(after).filter((key) => !equal(before[key], after[key]));
