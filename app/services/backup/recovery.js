import { holdsRecords } from '../../rules/backup/snapshots';
import { NEAR_BUDGET_BYTES } from '../../rules/backup/thinning';
import { reportError } from '../errors';
import { openSnapshot } from './reading';
import { listSnapshots, writeSnapshot } from './snapshots';
import { dumpState } from './state';

const PLACE = 'databases';
const FIRST_DATABASE = 'toolkit.db';
/** A database, or its journal. */
const DATABASE_FILE = /^toolkit(-\d+)?\.db/;

/** An update that would change the database could not take its snapshot first. */
export class UnprotectedUpdate extends Error {}

const numberOf = (name) => Number(/^toolkit-(\d+)\.db$/.exec(name)?.[1] ?? 0);

/** Recovery never touches the old file. It fills a new one, then leaves an empty marker of that name. */
export async function currentDatabase({ files }) {
  const names = (await files.list(PLACE)).map(({ name }) => name);
  return names.reduce((best, name) => (numberOf(name) > numberOf(best) ? name : best), FIRST_DATABASE);
}

export const nextDatabase = async (parts) =>
  `toolkit-${Math.max(Date.parse(parts.now()), numberOf(await currentDatabase(parts)) + 1)}.db`;

export const switchTo = ({ files }, name) => files.write(PLACE, name, new Uint8Array());

/** Old database files move, unchanged, out of the system backup's sight once they threaten its size limit. */
export async function stowOldDatabases({ files }) {
  for (const { name } of await files.list('cachedOverflow')) {
    if (DATABASE_FILE.test(name)) await files.move('cachedOverflow', name, 'overflow', name);
  }
  if ((await files.databaseBytes()) < NEAR_BUDGET_BYTES) return;
  const current = numberOf(await currentDatabase({ files }));
  for (const { name } of await files.list('SQLite')) {
    const database = DATABASE_FILE.exec(name)?.[0];
    if (database && numberOf(database) < current) await files.move('SQLite', name, 'overflow', name);
  }
}

/** The newest snapshot that has records and reads back whole, as a backup. Undefined if there is none. */
export async function newestGoodSnapshot(parts) {
  for (const { place, name } of (await listSnapshots(parts)).filter(holdsRecords)) {
    try {
      return await openSnapshot(parts, await parts.files.read(place, name));
    } catch (error) {
      // The one before it may be whole.
      reportError(error, 'reading a snapshot');
    }
  }
  return undefined;
}

export async function snapshotBeforeMigration(parts, repository) {
  try {
    const state = await repository.read(dumpState);
    await writeSnapshot(parts, state, 'migration');
  } catch (cause) {
    throw Object.assign(new UnprotectedUpdate(), { cause });
  }
}
