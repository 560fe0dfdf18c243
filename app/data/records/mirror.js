import { keyOf, parentOf } from '../../rules/kinds';

const ALL = Symbol('all');

/** One collection in memory. Its lists keep their identity until one of their records changes. */
export function createMirror(collection) {
  const rows = new Map();
  const families = new Map();
  const lists = new Map();

  function drop(key) {
    if (!rows.has(key)) return;
    const parentId = parentOf(collection, rows.get(key));
    rows.delete(key);
    families.get(parentId).delete(key);
    lists.delete(ALL);
    lists.delete(parentId);
  }

  function set(record) {
    const key = keyOf(collection, record);
    const parentId = parentOf(collection, record);
    if (rows.has(key) && parentOf(collection, rows.get(key)) !== parentId) drop(key);
    if (!families.has(parentId)) families.set(parentId, new Map());
    rows.set(key, record);
    families.get(parentId).set(key, record);
    lists.delete(ALL);
    lists.delete(parentId);
  }

  function list(parentId = ALL) {
    if (!lists.has(parentId)) {
      const source = parentId === ALL ? rows : families.get(parentId);
      lists.set(parentId, source ? [...source.values()] : []);
    }
    return lists.get(parentId);
  }

  return { get: (key) => rows.get(key), list, set, drop };
}
