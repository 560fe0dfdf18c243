import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '../../app/platform/files';
import { prepareExport, saveExport, shareExport } from '../../app/services/backup/exporting';
import { openPicked } from '../../app/services/backup/reading';
import { createSnapshotStore } from '../../app/store/snapshotStore';
import { appWith } from '../support/backupApp';
import { sample, sampleBytes } from '../support/backups';

// The phone's file code, on the in-memory file system that expo-file-system ships for tests.

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const namesIn = (root, place) => new Directory(root, place).list().map(({ name }) => name);
let app;

beforeEach(async () => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  app = await appWith(sample().data, { files });
});

test('a snapshot goes in the document folder and reads back', async () => {
  const store = app.singleton(createSnapshotStore);
  const name = await store.take('import');
  expect(namesIn(Paths.document, 'fresh')).toEqual([name]);
  await store.maintain();
  expect(namesIn(Paths.document, 'fresh')).toEqual([]);
  expect(namesIn(Paths.document, 'snapshots')).toContain(name);
  expect((await store.open(name)).data).toMatchObject(sample().data);
});

test('one that does not fit stays among the documents, in the folder that Android’s backup skips', async () => {
  new Directory(Paths.document, 'SQLite').create();
  new File(Paths.document, 'SQLite', 'toolkit.db').write(new Uint8Array(20_000_000));
  const name = await app.singleton(createSnapshotStore).take('import');
  await app.singleton(createSnapshotStore).maintain();
  expect(namesIn(Paths.document, 'snapshots')).toEqual([]);
  expect(namesIn(Paths.document, 'overflow')).toContain(name);
  expect(Paths.cache.list()).toEqual([]);
});

test('what an earlier release left in the cache is listed, opens, and moves to safety', async () => {
  const store = app.singleton(createSnapshotStore);
  const name = await store.take('manual');
  await store.maintain();
  const cached = new Directory(Paths.cache, 'overflow');
  cached.create();
  await new File(Paths.document, 'snapshots', name).move(new File(cached, name));
  new File(cached, 'toolkit.db').write(new Uint8Array([1, 2]));

  await store.refresh();
  expect(store.get().snapshots).toContainEqual(expect.objectContaining({ name, place: 'cachedOverflow' }));
  expect((await store.open(name)).data).toMatchObject(sample().data);
  await store.maintain();
  expect(cached.list()).toEqual([]);
  expect(namesIn(Paths.document, 'snapshots')).toContain(name);
  expect(namesIn(Paths.document, 'overflow')).toEqual(['toolkit.db']);
});

test('an export is shared from the cache, does not count by itself, and is cleared', async () => {
  await shareExport(app, await prepareExport(app));
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect(shared.uri.startsWith(Paths.cache.uri)).toBe(true);
  expect(JSON.parse(await shared.text()).data.notes).toHaveLength(3);
  expect(app.records.settings().lastExportAt).toBeNull();
  await files.clearShared();
  expect(shared.exists).toBe(false);
});

test('the picker takes any type, its copy is removed, and a cancel is no error', async () => {
  const copy = new File(Paths.cache, 'picked.txt');
  copy.write(sampleBytes('saved-by-notepad.txt'));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: copy.uri }] });
  expect((await openPicked(app, await files.pick())).data).toMatchObject(sample().data);
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
  expect(copy.exists).toBe(false);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await files.pick()).toBeUndefined();
});

test('Save to folder writes a new file there and counts as an export', async () => {
  const chosen = new Directory(Paths.document, 'Backups');
  chosen.create();
  const picker = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(chosen);
  const file = await prepareExport(app);
  await saveExport(app, file, await files.pickFolder());
  expect(await new File(chosen, file.name).text()).toBe(Buffer.from(file.bytes).toString());
  expect(app.records.settings().lastExportAt).toBe(file.holds.exportedAt);

  picker.mockResolvedValueOnce(new Directory('content://storage/tree/primary%3ADocuments%2FMy%20games'));
  expect((await files.pickFolder()).name).toBe('My games');
  picker.mockRejectedValueOnce(Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' }));
  expect(await files.pickFolder()).toBeUndefined();
  expect(files.hasFolders).toBe(Platform.OS === 'android');
});
