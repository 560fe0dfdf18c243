/** Deep equality of JSON values. As in JSON, a field that is undefined is the same as one that is missing. */
export function equal(a, b) {
  if (a === b) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  if (Array.isArray(a) !== Array.isArray(b)) return false;
  if (Array.isArray(a)) return a.length === b.length && a.every((item, at) => equal(item, b[at]));
  for (const key in a) if (!equal(a[key], Object.hasOwn(b, key) ? b[key] : undefined)) return false;
  for (const key in b) if (b[key] !== undefined && !Object.hasOwn(a, key)) return false;
  return true;
}

export const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

export const pick = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));

export const changedKeys = (before, after) =>
  Object.keys(after).filter((key) => !equal(before[key], after[key]));
