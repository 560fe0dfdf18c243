import { COLLECTIONS, indexFieldsOf, keyOf, parentOf } from '../../rules/kinds';
import { atomically } from './atomically';
import { inBatches, parseBodies, placeholders } from './batches';
import { createRepository } from './createRepository';
import { BETWEEN_RECORDS, dumpOfBodies } from './dump';
import { migrate } from './migrations';
import { PACKED_FIGHTS, withPackedFights } from './packedFights';

function table(collection) {
  if (!Object.hasOwn(COLLECTIONS, collection)) throw new Error(`No collection is named ${collection}.`);
  return `"${collection}"`;
}

const joined = (collection, where = '', column = 'body') =>
  `(SELECT group_concat(part) FROM (SELECT ${column} AS part FROM ${table(collection)} ${where} ORDER BY rowid)) AS ${table(collection)}`;

function tablesOf(db) {
  async function select(collection, where, params, column) {
    const row = await db.getFirstAsync(`SELECT ${joined(collection, where, column)}`, params);
    return parseBodies(row[collection]);
  }
  const selectKeys = (collection, keys, column) =>
    inBatches(keys, (batch) => select(collection, `WHERE key IN (${placeholders(batch)})`, batch, column));

  return {
    list: (collection, parentId) =>
      parentId === undefined
        ? select(collection, '', [])
        : select(collection, 'WHERE parent = ?', [parentId]),
    async listEach(collections) {
      const row = await db.getFirstAsync(`SELECT ${collections.map((name) => joined(name))}`, []);
      return collections.map((name) => parseBodies(row[name]));
    },
    getMany: (collection, keys) => selectKeys(collection, keys),
    /** SQLite picks the fields out on its own thread, so there is no stored index to go stale. */
    async index(collection, keys) {
      const fields = indexFieldsOf(collection);
      const column = `json_extract(body, ${fields.map((field) => `'$.${field}'`)})`;
      const rows = await (keys ? selectKeys(collection, keys, column) : select(collection, '', [], column));
      return rows.map((values) => Object.fromEntries(fields.map((field, at) => [field, values[at]])));
    },
    async dump(collection) {
      const { count, bytes } = await db.getFirstAsync(
        `SELECT count(*) AS count, CAST(group_concat(body, ?) AS BLOB) AS bytes
         FROM (SELECT body FROM ${table(collection)} ORDER BY rowid)`,
        [BETWEEN_RECORDS],
      );
      return { count, pieces: count > 0 ? [{ bytes }] : [] };
    },
    upsert: (collection, records) =>
      inBatches(records, (batch) =>
        db.runAsync(
          `INSERT INTO ${table(collection)} (key, parent, updated, body) VALUES ${batch.map(() => '(?,?,?,?)')}
           ON CONFLICT (key) DO UPDATE SET parent = excluded.parent, updated = excluded.updated, body = excluded.body`,
          batch.flatMap((record) => [
            keyOf(collection, record),
            parentOf(collection, record),
            // As text, because the web build binds whole numbers in 32 bits. The column stores an integer.
            String(Date.parse(record.updatedAt) || 0),
            JSON.stringify(record),
          ]),
        ),
      ),
    delete: (collection, keys) =>
      inBatches(keys, (batch) =>
        db.runAsync(`DELETE FROM ${table(collection)} WHERE key IN (${placeholders(batch)})`, batch),
      ),
    clear: (collection) => db.runAsync(`DELETE FROM ${table(collection)}`, []),
    tally: (collection) =>
      db.getAllAsync(
        `SELECT parent AS parentId, count(*) AS count, max(updated) * 1.0 AS latest FROM ${table(collection)} GROUP BY parent`,
        [],
      ),
  };
}

function repositoryOn(db, looseTables) {
  const { tables, packAfter } = withPackedFights(db, looseTables);
  return createRepository(tables, (work) => atomically(db, () => packAfter(work)));
}

/** For reading a database of an older schema, in which a table that was added later is empty. */
async function olderRepository(db) {
  const rows = await db.getAllAsync("SELECT name FROM sqlite_master WHERE type = 'table'", []);
  const has = (name) => rows.some((row) => row.name === name);
  const all = tablesOf(db);
  const tables = {
    ...all,
    list: async (name, parentId) => (has(name) ? all.list(name, parentId) : []),
    dump: async (name) => (has(name) ? all.dump(name) : dumpOfBodies([])),
  };
  return has(PACKED_FIGHTS) ? repositoryOn(db, tables) : createRepository(tables, (work) => work());
}

/** Takes an open expo-sqlite connection. `beforeMigration` is given a repository over the old tables. */
export async function openSqliteRepository(db, { migrations, beforeMigration } = {}) {
  // Up to 16 MB, so that an import writes each page once.
  await db.execAsync('PRAGMA cache_size = -16384');
  await migrate(db, {
    migrations,
    beforeMigration: async () => beforeMigration?.(await olderRepository(db)),
  });
  return repositoryOn(db, tablesOf(db));
}
