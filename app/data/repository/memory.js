import { pick } from '../../rules/equal';
import { COLLECTIONS, indexFieldsOf, keyOf, parentOf } from '../../rules/kinds';
import { createRepository } from './createRepository';
import { dumpOfBodies } from './dump';

export function createMemoryRepository() {
  const eachTable = (make) => Object.fromEntries(Object.keys(COLLECTIONS).map((name) => [name, make(name)]));
  let data = eachTable(() => new Map());

  const tables = {
    list: async (collection, parentId) =>
      [...data[collection].values()]
        .filter((row) => parentId === undefined || row.parentId === parentId)
        .map((row) => JSON.parse(row.body)),
    listEach: (collections) => Promise.all(collections.map((name) => tables.list(name))),
    getMany: async (collection, keys) =>
      keys
        .filter((key) => data[collection].has(key))
        .map((key) => JSON.parse(data[collection].get(key).body)),
    index: async (collection, keys) =>
      (await (keys ? tables.getMany(collection, keys) : tables.list(collection))).map((record) =>
        pick(record, indexFieldsOf(collection)),
      ),
    dump: async (collection) => dumpOfBodies([...data[collection].values()].map((row) => row.body)),
    async upsert(collection, records) {
      for (const record of records) {
        data[collection].set(keyOf(collection, record), {
          parentId: parentOf(collection, record),
          updated: Date.parse(record.updatedAt) || 0,
          body: JSON.stringify(record),
        });
      }
    },
    async delete(collection, keys) {
      for (const key of keys) data[collection].delete(key);
    },
    clear: async (collection) => data[collection].clear(),
    async tally(collection) {
      const totals = new Map();
      for (const { parentId, updated } of data[collection].values()) {
        const { count = 0, latest = updated } = totals.get(parentId) ?? {};
        totals.set(parentId, { parentId, count: count + 1, latest: Math.max(latest, updated) });
      }
      return [...totals.values()];
    },
  };

  return createRepository(tables, async (work) => {
    const before = eachTable((name) => new Map(data[name]));
    try {
      return await work();
    } catch (error) {
      data = before;
      throw error;
    }
  });
}
