import { COLLECTIONS, keyOf, parentOf } from '../../rules/records/collections';
import { atomically } from './atomically';
import { migrate } from './migrations';
import { queuedRepository } from './queue';

const ROWS_A_STATEMENT = 500;

function table(collection) {
  if (!Object.hasOwn(COLLECTIONS, collection)) throw new Error(`No collection is named ${collection}.`);
  return `"${collection}"`;
}

async function inBatches(rows, write) {
  for (let at = 0; at < rows.length; at += ROWS_A_STATEMENT)
    await write(rows.slice(at, at + ROWS_A_STATEMENT));
}

/** One string crosses from SQLite and is parsed once, which is far quicker than a row at a time. */
const joinedBodies = (collection, where = '') =>
  `(SELECT group_concat(body) FROM (SELECT body FROM ${table(collection)} ${where} ORDER BY rowid)) AS ${table(collection)}`;

const parseBodies = (bodies) => JSON.parse(`[${bodies ?? ''}]`);

const tablesOf = (db) => ({
  async list(collection, parentId) {
    const [where, params] = parentId === undefined ? ['', []] : ['WHERE parent = ?', [parentId]];
    const row = await db.getFirstAsync(`SELECT ${joinedBodies(collection, where)}`, params);
    return parseBodies(row[collection]);
  },
  async listEach(collections) {
    const row = await db.getFirstAsync(`SELECT ${collections.map((name) => joinedBodies(name))}`, []);
    return collections.map((name) => parseBodies(row[name]));
  },
  async get(collection, key) {
    const row = await db.getFirstAsync(`SELECT body FROM ${table(collection)} WHERE key = ?`, [key]);
    return row ? JSON.parse(row.body) : undefined;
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
      db.runAsync(`DELETE FROM ${table(collection)} WHERE key IN (${batch.map(() => '?')})`, batch),
    ),
  clear: (collection) => db.runAsync(`DELETE FROM ${table(collection)}`, []),
  tally: (collection) =>
    db.getAllAsync(
      `SELECT parent AS parentId, count(*) AS count, max(updated) * 1.0 AS latest FROM ${table(collection)} GROUP BY parent`,
      [],
    ),
});

/** Takes an open expo-sqlite connection. `beforeMigration` is given the repository over the old tables. */
export async function openSqliteRepository(db, { migrations, beforeMigration } = {}) {
  const repository = queuedRepository(tablesOf(db), (work) => atomically(db, work));
  // Up to 16 MB, so that an import writes each page once.
  await db.execAsync('PRAGMA cache_size = -16384');
  await migrate(db, { migrations, beforeMigration: () => beforeMigration?.(repository) });
  return repository;
}
