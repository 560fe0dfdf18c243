import fc from 'fast-check';
import { PACKED_FIGHTS } from '../../app/data/repository/packedFights';
import { LISTS } from '../../app/rules/backup/format';
import { COLLECTIONS } from '../../app/rules/kinds';
import { put, setDeviceValue } from '../../app/rules/records/changes';
import { prepareExport } from '../../app/services/backup/exporting';
import { FOLDER, UNDO } from '../../app/services/backup/deviceValues';
import { openSqliteRepository } from '../../app/data/repository';
import { createImportStore } from '../../app/store/importStore';
import { createEditor } from '../../app/store/editorStore';
import { createSnapshotStore } from '../../app/store/snapshotStore';
import { anyData } from '../support/anyData';
import { appWith, dataOf, importFile, jsonOf } from '../support/backupApp';
import { sample } from '../support/backups';
import { openSqlDatabase } from '../support/sqlDatabase';

async function onSqlite(data) {
  const db = await openSqlDatabase();
  return Object.assign(await appWith(data, { repository: await openSqliteRepository(db) }), { db });
}

/** Every table that SQLite itself knows of, so one that the backup code has never heard of shows up. */
async function tables({ db }) {
  const found = {};
  for (const { name } of await db.getAllAsync("SELECT name FROM sqlite_master WHERE type = 'table'")) {
    if (['steps', 'drafts', 'device', 'versions', 'deletions'].includes(name)) continue;
    const rows = await db.getAllAsync(`SELECT * FROM "${name}" ORDER BY rowid`);
    found[name] = rows.map((row) => (name === PACKED_FIGHTS ? row : { ...row, body: JSON.parse(row.body) }));
  }
  return found;
}

async function undo(app) {
  const backup = await app.singleton(createSnapshotStore).open(app.records.device(UNDO).snapshot);
  await app.singleton(createImportStore).undo(backup);
}

test('export then Replace restores any state exactly, over any other', () =>
  fc.assert(
    fc.asyncProperty(anyData, anyData, async (data, other) => {
      const [from, to] = [await onSqlite(data), await onSqlite(other)];
      const file = await prepareExport(from);
      expect(file.problem).toBeUndefined();
      await importFile(to, file.bytes, 'replace');
      expect(await tables(to)).toEqual(await tables(from));
      await Promise.all([from.db.closeAsync(), to.db.closeAsync()]);
    }),
    { numRuns: 40 },
  ));

test('a backup holds every table but those that stay on the phone', async () => {
  const app = await onSqlite({});
  const { data } = jsonOf(await prepareExport(app));
  expect([...Object.keys(data), PACKED_FIGHTS].sort()).toEqual(Object.keys(await tables(app)).sort());
  expect(Object.keys(COLLECTIONS).filter((name) => COLLECTIONS[name].local)).toEqual([
    'steps',
    'drafts',
    'device',
    'versions',
    'deletions',
  ]);
});

test('Undo import restores any state exactly, after either kind of import', () =>
  fc.assert(
    fc.asyncProperty(anyData, anyData, fc.constantFrom('merge', 'replace'), async (data, file, mode) => {
      const app = await appWith(data);
      await importFile(app, file, mode);
      await undo(app);
      expect(await dataOf(app)).toEqual(data);
    }),
    { numRuns: 30 },
  ));

test('fields that a later version added survive an import and the next export', async () => {
  const { data } = sample();
  data.notes[0].mood = { weather: ['snow'] };
  const app = await appWith({});
  await importFile(app, data, 'replace');
  expect(jsonOf(await prepareExport(app))).toMatchObject({
    format: 'gm-toolkit-backup',
    version: 1,
    data,
  });
});

test('an export that would not import says why', async () => {
  const app = await appWith(sample().data);
  await app.repository.upsert('characters', [{ ...sample().data.characters[0], ac: 0 }]);
  expect((await prepareExport(app)).problem).toMatch(/“Aria”: AC must be/);
});

describe('what stays on the phone', () => {
  const { data } = sample();
  const draft = (id) => ({ id, values: { title: '', summary: 'Typed at the table' } });
  const drafts = data.notes.slice(0, 2).map(({ id }) => draft(`notes:${id}`));
  let app;
  beforeEach(async () => {
    app = await appWith(data);
    const step = { id: 'step', encounterId: data.encounters[0].id };
    await app.records.commit([put('steps', step), ...drafts.map((one) => put('drafts', one))]);
  });

  test('a merge clears only the drafts and fight history of what it overwrites', async () => {
    const updatedAt = '2027-01-01T00:00:00Z';
    await importFile(app, { ...data, notes: [{ ...data.notes[0], updatedAt }] });
    expect(app.records.all('drafts')).toEqual([drafts[1]]);
    expect(await app.repository.list('steps')).toHaveLength(1);
    await importFile(app, { ...data, encounters: [{ ...data.encounters[0], updatedAt }] });
    expect(await app.repository.list('steps')).toEqual([]);
  });

  test('Replace clears drafts and history, and Undo brings the drafts back', async () => {
    await importFile(app, data, 'replace');
    expect([...app.records.all('drafts'), ...(await app.repository.list('steps'))]).toEqual([]);
    await undo(app);
    expect(app.records.all('drafts')).toEqual(drafts);
  });

  test('Delete all data leaves nothing but the backup folder', async () => {
    await app.records.commit([
      setDeviceValue('recent', ['goblin']),
      setDeviceValue(FOLDER, { uri: 'x', name: 'x' }),
    ]);
    await app.singleton(createImportStore).deleteAll();
    for (const name of [...LISTS, 'steps', 'drafts']) expect(await app.repository.list(name)).toEqual([]);
    expect(app.records.device('recent')).toBeUndefined();
    expect(app.records.device(FOLDER).uri).toBe('x');
    expect(app.records.settings().musicVolume).toBe(0.7);
  });
});

test('an open editor’s typing reaches the safety snapshot, and is not written over the import', async () => {
  const { data } = sample();
  const app = await appWith(data);
  const form = {
    collection: 'parties',
    toValues: () => ({}),
    validate: (value) => ({ value }),
    toChanges: (_, fields) => [put('parties', { ...data.parties[0], ...fields })],
  };
  const editor = createEditor(app, form, { id: data.parties[0].id });
  const release = editor.attach();
  editor.set({ name: 'Typed just before' });
  await importFile(app, data, 'replace');
  editor.set({ name: 'From the old screen' });
  release();
  expect((await dataOf(app)).parties[0].name).toBe('The Lantern Company');
  await undo(app);
  expect((await dataOf(app)).parties[0].name).toBe('Typed just before');
});
