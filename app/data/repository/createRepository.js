import { upgradeIndexRow, upgradeRecord } from '../../rules/records/upgrade';
import { createQueue } from '../queue';

/** The one place where what an earlier release stored is brought up to date. */
function withUpgrades(tables) {
  const upgradeAll = (collection, records) => records.map((record) => upgradeRecord(collection, record));
  const getMany = async (collection, keys) => upgradeAll(collection, await tables.getMany(collection, keys));
  return {
    ...tables,
    asStored: tables,
    getMany,
    get: async (collection, key) => (await getMany(collection, [key]))[0],
    list: async (collection, parentId) => upgradeAll(collection, await tables.list(collection, parentId)),
    listEach: async (collections) =>
      (await tables.listEach(collections)).map((records, at) => upgradeAll(collections[at], records)),
    index: async (collection, keys) =>
      (await tables.index(collection, keys)).map((row) => upgradeIndexRow(collection, row)),
  };
}

/** A repository from its table methods and its way of making work atomic. */
export function createRepository(storedTables, atomically) {
  const tables = withUpgrades(storedTables);
  const enqueue = createQueue();
  const transaction = (work) => enqueue(() => atomically(() => work(tables)));
  return {
    list: (...args) => enqueue(() => tables.list(...args)),
    get: (...args) => enqueue(() => tables.get(...args)),
    tally: (...args) => enqueue(() => tables.tally(...args)),
    upsert: (...args) => transaction((tx) => tx.upsert(...args)),
    delete: (...args) => transaction((tx) => tx.delete(...args)),
    /** For work that only reads. The queue already keeps it consistent, so it needs no BEGIN. */
    read: (work) => enqueue(() => work(tables)),
    transaction,
  };
}
