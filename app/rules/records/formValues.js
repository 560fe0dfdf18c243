import { equal, isObject } from '../equal';

// A form's values are what was typed: text, lists of rows, and objects of those. A path is dotted: "characters.2.ac".

export const valueAt = (values, path) => path.split('.').reduce((value, key) => value?.[key], values);

function withValueAt(values, [key, ...rest], value) {
  const copy = Array.isArray(values) ? [...values] : { ...values };
  copy[key] = rest.length ? withValueAt(values[key], rest, value) : value;
  return copy;
}

export const withValue = (values, path, value) => withValueAt(values, path.split('.'), value);

/** A number's sign is not yet a number. */
export const isBegun = (typed) => /[^\s+−-]/.test(typed ?? '');

const hasIds = (rows) => Array.isArray(rows) && rows.every((row) => row?.id);

const rowWith = (rows, id) => rows.find((row) => row.id === id);

function replaced(value, stored, paths) {
  if (paths.length === 0) return value;
  if (stored === undefined || paths.some((path) => path.length === 0)) return stored;
  const under = (key) => paths.filter(([first]) => first === String(key)).map((path) => path.slice(1));
  if (!Array.isArray(value)) {
    return Object.fromEntries(
      Object.entries(value).map(([key, field]) => [key, replaced(field, stored[key], under(key))]),
    );
  }
  if (hasIds(value)) {
    return value.map((row, at) => replaced(row, rowWith(stored, row.id), under(at))).filter(Boolean);
  }
  // Rows without ids go by their place, which holds only while none before them has been taken out.
  return value.length >= stored.length
    ? value.map((row, at) => replaced(row, stored[at], under(at))).filter(Boolean)
    : stored;
}

/** The values with each of these paths as it is `stored`. A row that is not stored yet is left out. */
export const holdBack = (values, stored, paths) =>
  replaced(
    values,
    stored,
    paths.map((path) => path.split('.')),
  );

/** Those of the invalid paths whose field is blank, and has a stored value to go back to. */
export const emptiedPaths = (values, stored, invalidPaths) =>
  invalidPaths.filter((path) => {
    if (isBegun(valueAt(values, path))) return false;
    const held = holdBack(values, stored, [path]);
    return isBegun(valueAt(held, path)) && equal(held, withValue(values, path, valueAt(held, path)));
  });

/** Whether a row that holds typing, and that `stored` never took, is in the values `before` but not `after`. */
export function dropsUnstoredRow(before, after, stored, isBlankRow) {
  const lacks = (rows, row) => !rows.some((other) => (row.id ? other.id === row.id : equal(other, row)));
  const isLost = (list, row) =>
    isObject(row) && !isBlankRow(row) && lacks(after[list], row) && lacks(stored[list], row);
  return Object.entries(isBlankRow ? before : {}).some(
    ([list, rows]) =>
      Array.isArray(rows) && rows.length > after[list].length && rows.some((row) => isLost(list, row)),
  );
}

const withoutIds = (values) => JSON.stringify(values, (key, value) => (key === 'id' ? undefined : value));

/** Whether values are as a new form has them. Its blank rows get other ids each time. */
export const isAsNew = (values, fresh) => withoutIds(values) === withoutIds(fresh);

function rebaseRows(base, mine, theirs) {
  const rows = mine.flatMap((row) => {
    const [was, other] = [rowWith(base, row.id), rowWith(theirs, row.id)];
    if (other) return [was ? rebase(was, row, other) : other];
    return equal(row, was) ? [] : [row];
  });
  theirs.forEach((row, at) => {
    if (!rowWith(base, row.id) && !rowWith(mine, row.id)) rows.splice(at, 0, row);
  });
  return rows;
}

/** Rows without ids can be told apart only where `mine` just added some. Otherwise it wins. */
function rebaseList(base, mine, theirs) {
  if (!equal(mine.slice(0, base.length), base)) return mine;
  return [...theirs, ...mine.slice(base.length).filter((row) => !theirs.some((other) => equal(other, row)))];
}

/** Keeps what was added to the end of the stored text, such as a fight's summary. */
function rebaseText(base, mine, theirs) {
  const start = base.trimEnd();
  const added = theirs.startsWith(start) ? theirs.slice(start.length) : '';
  if (mine.includes(added.trim())) return mine;
  if (!mine.trim()) return added.trimStart();
  return mine.trimEnd() + (added.startsWith('\n') ? added : `\n\n${added}`);
}

/**
 * `mine`, typed over `base`, with the changes that have since made `theirs`. Where both changed a field, what
 * was typed wins. The fields named in `appendable` also keep text that was added to their end.
 */
export function rebase(base, mine, theirs, appendable = []) {
  if (equal(mine, base)) return theirs;
  if (equal(theirs, base) || equal(theirs, mine)) return mine;
  if ([base, mine, theirs].every(hasIds)) return rebaseRows(base, mine, theirs);
  if ([base, mine, theirs].every(Array.isArray)) return rebaseList(base, mine, theirs);
  if (![base, mine, theirs].every(isObject)) return mine;
  const merge = (key) => (appendable.includes(key) && !equal(mine[key], base[key]) ? rebaseText : rebase);
  return Object.fromEntries(
    Object.keys(mine).map((key) => [key, merge(key)(base[key], mine[key], theirs[key])]),
  );
}
