import { LISTS } from '../../app/rules/backup/format';
import { put } from '../../app/rules/records/changes';
import { openBackup } from '../../app/services/backup/reading';
import { currentState } from '../../app/services/backup/state';
import { createImportStore } from '../../app/store/importStore';
import { createSnapshotStore } from '../../app/store/snapshotStore';
import { backupOf, bytesOf } from './backups';
import { createTestApp } from './testApp';

export const dataOf = async (app) => (await currentState(app)).data;

export const jsonOf = ({ bytes }) => JSON.parse(Buffer.from(bytes));

/** An app that holds exactly this data, stored without the import code. */
export async function appWith(data, parts) {
  const app = await createTestApp(parts);
  const puts = LISTS.flatMap((name) => (data[name] ?? []).map((record) => put(name, record)));
  await app.records.commit([...puts, ...(data.settings ? [put('settings', data.settings)] : [])]);
  return app;
}

/** Opens bytes, or a backup's `data`, in the import store, and returns the store. */
export async function preview(app, file, mode = 'merge') {
  const imports = app.singleton(createImportStore);
  await imports.open(
    await openBackup(app, file instanceof Uint8Array ? file : bytesOf(backupOf(file))),
    'import',
  );
  imports.setMode(mode);
  return imports;
}

export async function importFile(app, file, mode) {
  const imports = await preview(app, file, mode);
  await imports.apply(await app.singleton(createSnapshotStore).take('import'));
}

/** A clock that stands still until it is set. */
export function createClock(start = '2027-01-05T12:00:00Z') {
  const clock = { time: Date.parse(start), now: () => new Date(clock.time).toISOString() };
  return clock;
}
