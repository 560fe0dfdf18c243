import { atomically } from './atomically';
import { packFights } from './packedFights';

export class NewerDatabase extends Error {}

/** The table of a kind of record. */
const table = (name) => `
  CREATE TABLE "${name}" (key TEXT PRIMARY KEY NOT NULL, parent TEXT, updated INTEGER NOT NULL, body TEXT NOT NULL);
  CREATE INDEX "${name}_by_parent" ON "${name}" (parent, updated);`;

const FIRST_TABLES =
  'campaigns links parties characters groups bosses encounters combatants notes customItems overrides settings steps drafts device';

/** The schema version is the number of migrations applied. Never edit a released one: add another. */
export const MIGRATIONS = [
  // Auto-vacuum, set below, lets the file shrink after a delete: the system backup has a size limit.
  (db) => db.execAsync(FIRST_TABLES.split(' ').map(table).join('')),

  async (db) => {
    await db.execAsync(
      'CREATE TABLE packedFights (fight TEXT PRIMARY KEY NOT NULL, tails TEXT NOT NULL, body BLOB NOT NULL)',
    );
    await db.execAsync(
      ['versions', 'deletions', 'spells', 'books', 'bookEntries', 'pages'].map(table).join(''),
    );
    const ended = await db.getAllAsync("SELECT key FROM encounters WHERE body ->> 'status' = 'ended'", []);
    await packFights(
      db,
      ended.map((row) => row.key),
    );
  },
];

/** Brings a database up to date in one transaction. `beforeMigration` runs first if there is data to protect. */
export async function migrate(db, { migrations = MIGRATIONS, beforeMigration } = {}) {
  const { user_version: version } = await db.getFirstAsync('PRAGMA user_version');
  if (version > migrations.length) throw new NewerDatabase(`The database has schema version ${version}.`);
  if (version === migrations.length) return;
  // Large pages hold whole notes, which makes reading and importing them about three times as quick.
  if (version === 0) await db.execAsync('PRAGMA page_size = 16384; PRAGMA auto_vacuum = FULL');
  else await beforeMigration?.();
  await atomically(db, async () => {
    for (const migration of migrations.slice(version)) await migration(db);
    await db.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
