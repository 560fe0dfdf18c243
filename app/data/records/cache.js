import { pick } from '../../rules/equal';
import { COLLECTIONS, indexFieldsOf, KINDS, parentOf, referencesTo } from '../../rules/kinds';
import { fromKeys } from '../../rules/lists';
import { createMirror } from './mirror';

const namesOf = (kinds) => kinds.map((kind) => kind.collection);

const INDEXED = namesOf(KINDS.filter((kind) => kind.index));
const BY_PARENT = namesOf(KINDS.filter((kind) => kind.loads === 'byParent'));
const AT_START = namesOf(KINDS.filter((kind) => !kind.loads && !kind.index));

export const loadsAtStart = (collection) => AT_START.includes(collection);

/**
 * What is held in memory: small kinds whole, 'byParent' kinds a parent at a time, and large kinds as index rows.
 * Each `read…` only reads, and resolves to the function that puts its result in, for after the transaction.
 */
export function createCache() {
  const whole = fromKeys(namesOf(KINDS), createMirror);
  const indexes = fromKeys(INDEXED, createMirror);
  const fullIndexes = new Set();
  const loadedParents = fromKeys(BY_PARENT, () => new Set());
  const tallies = {};

  const hasChildren = (collection, parentId) =>
    loadsAtStart(collection) || Boolean(loadedParents[collection]?.has(parentId));

  function set(collection, record) {
    indexes[collection]?.set(pick(record, indexFieldsOf(collection)));
    if (indexes[collection] || hasChildren(collection, parentOf(collection, record)))
      whole[collection].set(record);
  }

  function drop(collection, key) {
    whole[collection].drop(key);
    indexes[collection]?.drop(key);
  }

  /** What must be in memory beside these records: their parents' tallies, and the index rows that they refer to. */
  async function readRelated(tx, recordsOf) {
    async function readTally(collection) {
      const rows = await tx.tally(collection);
      return () => (tallies[collection] = new Map(rows.map((row) => [row.parentId, row])));
    }
    async function readReferred(target) {
      const keys = referencesTo(target)
        .flatMap(({ collection, idsIn }) => recordsOf(collection)?.flatMap(idsIn) ?? [])
        .filter((key) => !indexes[target].get(key));
      const rows = await tx.index(target, [...new Set(keys)]);
      return () => rows.forEach(indexes[target].set);
    }
    // Together, because each statement is several trips to SQLite's thread.
    const steps = await Promise.all([
      ...BY_PARENT.filter(recordsOf).map(readTally),
      ...INDEXED.filter((name) => !fullIndexes.has(name)).map(readReferred),
    ]);
    return () => steps.forEach((step) => step());
  }

  return {
    get: (collection, key) => whole[collection].get(key),
    find: (collection, key) => (indexes[collection] ?? whole[collection]).get(key),
    all(collection) {
      if (!COLLECTIONS[collection].index) return whole[collection].list();
      return fullIndexes.has(collection) ? indexes[collection].list() : undefined;
    },
    children: (collection, parentId) =>
      hasChildren(collection, parentId) ? whole[collection].list(parentId) : undefined,
    tally: (collection) => tallies[collection],

    async readAtStart(tx) {
      const lists = await tx.listEach(AT_START);
      const addRelated = await readRelated(tx, (collection) => lists[AT_START.indexOf(collection)] ?? []);
      return () => {
        AT_START.forEach((collection, at) => lists[at].forEach(whole[collection].set));
        addRelated();
      };
    },

    async readAfterWrites(tx, writes) {
      const saved = (collection) =>
        writes.get(collection) && [...writes.get(collection).values()].filter(Boolean);
      const addRelated = await readRelated(tx, saved);
      return () => {
        addRelated();
        for (const [collection, rows] of writes) {
          rows.forEach((record, key) => (record ? set(collection, record) : drop(collection, key)));
        }
      };
    },

    async readChildren(tx, collection, parentId) {
      const records = await tx.list(collection, parentId);
      return () => {
        records.forEach(whole[collection].set);
        loadedParents[collection].add(parentId);
      };
    },

    async readIndex(tx, collection) {
      const rows = await tx.index(collection);
      return () => {
        // A row that is already here keeps its identity.
        rows.filter(({ id }) => !indexes[collection].get(id)).forEach(indexes[collection].set);
        fullIndexes.add(collection);
      };
    },

    async readWhole(tx, collection, keys) {
      const records = await tx.getMany(collection, keys);
      return () =>
        records.forEach((record) =>
          indexes[collection].get(record.id) ? whole[collection].set(record) : set(collection, record),
        );
    },
  };
}
