import { newestGoodSnapshot, UnprotectedUpdate } from '../../app/services/backup/recovery';
import { exportStatusOf } from '../../app/services/backup/deviceValues';
import { markExported, prepareExport } from '../../app/services/backup/exporting';
import { openBackup, openSnapshot } from '../../app/services/backup/reading';
import { listSnapshots } from '../../app/services/backup/snapshots';
import { NewerDatabase } from '../../app/data/repository';
import { MIGRATIONS } from '../../app/data/repository/migrations';
import { patch } from '../../app/rules/records/changes';
import { createSnapshotStore } from '../../app/store/snapshotStore';
import { appWith, dataOf, importFile, preview } from '../support/backupApp';
import { largeBackup, sample } from '../support/backups';
import { atEachWrite, createPhone } from '../support/failingPhone';

const LATER = [
  ...MIGRATIONS,
  (db) => db.execAsync(`UPDATE notes SET body = json_set(body, '$.migrated', 1)`),
  (db) => db.execAsync(`UPDATE campaigns SET body = json_set(body, '$.migrated', 1)`),
];

async function readableSnapshots({ app, files }) {
  const snapshots = await listSnapshots(app);
  for (const { place, name } of snapshots) await openSnapshot(app, await files.read(place, name));
  return snapshots.map(({ reason }) => reason);
}

let old;
beforeAll(async () => {
  old = await dataOf((await createPhone()).app);
});

describe.each([
  ['fails', false],
  ['is the last before a crash', true],
])('when any one write %s', (_, crash) => {
  test.each(['merge', 'replace'])('a %s leaves the old state or the new, whole', async (mode) => {
    const { data } = sample();
    const large = largeBackup(260).data;
    data.campaigns.push(...large.campaigns);
    data.notes = large.notes.map((note) => ({ ...note, summary: '' }));
    data.encounters[0].updatedAt = '2027-01-01T00:00:00Z';
    data.combatants.pop();
    const { app: model } = await createPhone();
    await importFile(model, data, mode);
    const next = await dataOf(model);
    expect(next).not.toEqual(old);

    await atEachWrite(
      crash,
      async ({ app }) => (await preview(app, data, mode)).apply,
      async (phone, finished) => {
        const expected = finished ? next : old;
        expect(phone.app.records.all('campaigns')).toEqual(expected.campaigns);
        expect(await dataOf(await phone.open())).toEqual(expected);
      },
    );
  });

  test('a snapshot is whole or absent, and an older one goes only once it is there', () =>
    atEachWrite(
      crash,
      async ({ app }) => {
        await app.singleton(createSnapshotStore).maintain();
        await app.files.write('snapshots', 'unfinished', new Uint8Array(1));
        return () => app.singleton(createSnapshotStore).take('campaign delete');
      },
      async (phone, finished) => {
        const reasons = await readableSnapshots(phone);
        expect(reasons.slice(0, 2)).toEqual(finished ? ['campaign delete', 'daily'] : ['daily', 'import']);
      },
    ));

  test('compressing a snapshot never loses it, and the next try finishes the job', () =>
    atEachWrite(
      crash,
      async (phone) => {
        const store = phone.app.singleton(createSnapshotStore);
        phone.name = await store.take('manual');
        return store.maintain;
      },
      async (phone) => {
        const store = (await phone.open()).singleton(createSnapshotStore);
        expect((await store.open(phone.name)).data).toEqual(old);
        await store.maintain();
        expect(await phone.files.list('fresh')).toEqual([]);
        expect(await readableSnapshots(phone)).toContain('manual');
      },
    ));

  test('a conflict is settled together with its entry in History, or not at all', () =>
    atEachWrite(
      crash,
      async ({ app }) => {
        const other = await appWith(old, { now: () => '2027-01-01T00:00:00Z' });
        await other.records.commit([patch('notes', old.notes[0].id, { summary: 'Lost', plans: 'Taken' })]);
        await app.records.commit([patch('notes', old.notes[0].id, { summary: 'Won' })]);
        return (await preview(app, await dataOf(other))).apply;
      },
      async (phone, finished) => {
        const app = await phone.open();
        const versions = await app.records.read((tx) => tx.list('versions'));
        expect((await dataOf(app)).notes[0]).toMatchObject({
          summary: 'Won',
          plans: finished ? 'Taken' : old.notes[0].plans,
        });
        expect(versions.some(({ values }) => values.summary === 'Lost')).toBe(finished);
      },
    ));

  test('a migration is all or nothing, and never runs without its snapshot', () =>
    atEachWrite(
      crash,
      async (phone) => () => phone.open({}, LATER),
      async (phone) => {
        const db = phone.databases.get('toolkit.db');
        const migrated = (await db.getFirstAsync('PRAGMA user_version')).user_version === LATER.length;
        const data = await dataOf(await phone.open({}, migrated ? LATER : MIGRATIONS));
        const marked = (list) => list.map((record) => ({ ...record, migrated: 1 }));
        expect(data).toEqual(
          migrated ? { ...old, notes: marked(old.notes), campaigns: marked(old.campaigns) } : old,
        );
        expect(!migrated || (await readableSnapshots(phone)).includes('migration')).toBe(true);
      },
    ));

  test('recovery switches to the new database only once it is full', () =>
    atEachWrite(
      crash,
      async (phone) => () =>
        phone.open({ startOver: true, backup: { data: { ...old, notes: [] }, drafts: [] } }),
      async (phone, finished) => {
        expect(await dataOf(await phone.open())).toEqual(finished ? { ...old, notes: [] } : old);
      },
    ));
});

test('SQLite running out of pages mid-import leaves the old data and says why', async () => {
  const { app, databases } = await createPhone();
  const db = databases.get('toolkit.db');
  await db.execAsync(
    `PRAGMA max_page_count = ${(await db.getFirstAsync('PRAGMA page_count')).page_count + 4}`,
  );
  await expect(importFile(app, largeBackup(400).data, 'replace')).rejects.toThrow(
    'Nothing was changed. The phone is out of space.',
  );
  expect(await dataOf(app)).toEqual(old);
});

test('a migration whose snapshot fails waits for the user, and one of older tables still gets its snapshot', async () => {
  const phone = await createPhone();
  await phone.databases.get('toolkit.db').execAsync('DROP TABLE customItems');
  const adding = [...MIGRATIONS, (db) => db.execAsync('CREATE TABLE customItems AS SELECT * FROM overrides')];
  phone.files.full = true;
  await expect(phone.open({}, adding)).rejects.toBeInstanceOf(UnprotectedUpdate);
  phone.files.full = false;
  await phone.open({}, adding);
  expect((await newestGoodSnapshot(phone.app)).data).toEqual(old);

  phone.files.full = true;
  const app = await phone.open({ unprotected: true }, [...adding, LATER.at(-2)]);
  expect((await dataOf(app)).notes[0].migrated).toBe(1);
});

test('a newer database stays untouched while the newest good snapshot takes over', async () => {
  const phone = await createPhone();
  const store = phone.app.singleton(createSnapshotStore);
  await store.take('manual');
  const spoiled = `fresh/${await store.take('manual')}`;
  phone.files.stored.set(spoiled, phone.files.stored.get(spoiled).slice(0, 300));
  const db = phone.databases.get('toolkit.db');
  await db.execAsync('PRAGMA user_version = 99');
  const bytes = Buffer.from(db.raw.export());

  await expect(phone.open()).rejects.toBeInstanceOf(NewerDatabase);
  await phone.open({ startOver: true, backup: await newestGoodSnapshot(phone.app) });
  expect(await dataOf(await phone.open())).toEqual(old);
  expect(bytes.equals(db.raw.export())).toBe(true);
});

describe('after a recovery, the last export is', () => {
  const exportedAt = (app) => exportStatusOf(app.records, app.now()).exportedAt;

  test('one that was made after the snapshot', async () => {
    const phone = await createPhone();
    const store = phone.app.singleton(createSnapshotStore);
    await store.take('manual');
    const backup = await newestGoodSnapshot(phone.app);
    const { holds } = await prepareExport(phone.app);
    await markExported(phone.app, holds);
    await store.maintain({ leaving: true });
    expect(backup.data.settings.lastExportAt).not.toBe(holds.exportedAt);
    expect(exportedAt(await phone.open({ startOver: true, backup }))).toBe(holds.exportedAt);
  });

  test('the file that it started from', async () => {
    const phone = await createPhone();
    const { bytes, holds } = await prepareExport(phone.app);
    const backup = await openBackup(phone.app, bytes);
    expect(exportedAt(await phone.open({ startOver: true, backup, isExport: true }))).toBe(holds.exportedAt);
  });
});
