import { screen } from '@testing-library/react-native';
import { errorLog } from '../../app/platform/errorLog';
import { NewerDatabase } from '../../app/data/repository';
import { DAY } from '../../app/rules/dates';
import { patch } from '../../app/rules/records/changes';
import { createSnapshotStore } from '../../app/store/snapshotStore';
import { appWith, createClock, dataOf, importFile, jsonOf } from '../support/backupApp';
import { sample, sampleBytes } from '../support/backups';
import { fill, launchApp, press, renderApp, settle } from '../support/renderApp';
import { createTestApp } from '../support/testApp';

const shows = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function inSettings(data = sample().data) {
  const app = await renderApp(await appWith(data));
  await press('Settings');
  return app;
}

test('the share sheet counts as an export only after “I saved it”', async () => {
  const app = await inSettings();
  await press('Export backup');
  expect(jsonOf(app.files.shared[0]).data).toMatchObject(sample().data);
  await shows(/No export yet/);
  await press('I saved it');
  await shows(/Last export: 5 Jan 2027.*No changes since/);
});

test('a full disk and denied storage each get their message, and count as no export', async () => {
  const app = await inSettings();
  app.files.full = true;
  await press('Export backup');
  await shows(/out of space/);
  app.files.pickFolder = async () => ({ uri: 'locked', name: 'Locked' });
  await press('OK', 'Save to folder');
  await shows(/Access to storage was denied/);
  expect(app.records.settings().lastExportAt).toBeNull();
});

test('an empty backup merges nothing, and warns before it replaces', async () => {
  const app = await inSettings();
  app.files.picked = sampleBytes('empty.json');
  await press('Import backup');
  expect(await screen.findByLabelText('Merge 0 changes')).toBeDisabled();
  await press('Replace all');
  await shows(/would erase everything/);
  await shows('7 to erase');
});

test('an import shows in the open screens, and can be undone', async () => {
  const app = await inSettings({});
  app.files.picked = sampleBytes('dangling-link.json');
  await press('Import backup');
  await shows(/1 link points at nothing/);
  await press('Merge 6 changes', 'Campaigns');
  await shows('Frost Crown');
  await press('Settings', 'Undo import', 'Undo');
  await shows('The import was undone.');
  expect((await dataOf(app)).campaigns).toEqual([]);
});

test('when the safety snapshot fails, nothing is deleted until the user goes on', async () => {
  const app = await inSettings();
  app.files.full = true;
  await press('Delete all data', 'Delete everything');
  await shows(/out of space.*no snapshot to go back to/);
  await press('Cancel');
  expect((await dataOf(app)).notes).toHaveLength(3);
  await press('Delete all data', 'Delete everything', 'Go on without it');
  expect((await dataOf(app)).notes).toEqual([]);
  expect(screen.queryByLabelText('Undo delete')).toBeNull();
});

test('Settings says when the data nears Android’s limit, and when the folder is lost', async () => {
  const app = await appWith(sample().data);
  Object.assign(app.files, { databaseSize: 17_000_000, folder: { uri: 'card', name: 'Backups' } });
  app.files.createInFolder = () => Promise.reject(new Error('Permission Denial'));
  await renderApp(app);
  await press('Settings', 'Daily copy to a folder');
  await shows(/Your data takes 17 MB/);
  await shows(/“Backups” can’t be reached/);
});

test('the campaign list gives the size warning too, until it is dismissed', async () => {
  const app = await appWith(sample().data);
  app.files.databaseSize = 17_000_000;
  await app.singleton(createSnapshotStore).refresh();
  await renderApp(app);
  await shows(/Your data takes 17 MB/);
  await press('Dismiss the message');
  expect(screen.queryByText(/Your data takes/)).toBeNull();
});

test('a restore is chosen field by field, and its heading follows the ticks', async () => {
  const [note] = sample().data.notes;
  const app = await appWith({});
  await importFile(app, sample().data);
  await app.singleton(createSnapshotStore).take('manual');
  await app.records.commit([patch('notes', note.id, { summary: '', title: 'Renamed' })]);
  await renderApp(app);
  await press('Settings', 'Snapshots', /^Taken by you/);
  await shows('Nothing to change');
  await shows(/yours has 20 words, snapshot’s 34/);
  await press('Contents of The Broken Bridge', 'Take Summary from the snapshot');
  await shows('1 to update');
  await press('Merge 1 change');
  await shows('Merged 1 change.');
  expect((await dataOf(app)).notes[0]).toMatchObject({ summary: note.summary, title: 'Renamed' });
});

test('a campaign’s menu shares it as a backup and as Markdown, and neither counts as an export', async () => {
  const app = await renderApp(await appWith(sample().data));
  await press('More for Frost Crown', 'Export', 'Share as a backup file');
  await press('More for Frost Crown', 'Export', 'Share notes as Markdown');
  expect(jsonOf(app.files.shared[0]).data.campaigns).toMatchObject([{ name: 'Frost Crown' }]);
  expect(app.files.shared[1]).toMatchObject({ name: 'Frost-Crown-notes.zip', mimeType: 'application/zip' });
  await press('Settings');
  await shows(/No export yet/);
});

test('the campaign list reminds after two weeks, until dismissed', async () => {
  const clock = createClock();
  const app = await appWith(sample().data, { now: clock.now });
  clock.time += 14 * DAY;
  await renderApp(app);
  await shows(/Two weeks of changes/);
  await press('Remind me later');
  expect(screen.queryByText(/Two weeks of changes/)).toBeNull();
});

test('a database that has vanished is not taken for a fresh install', async () => {
  const before = await appWith(sample().data);
  await before.singleton(createSnapshotStore).maintain();
  const app = await renderApp(await createTestApp({ files: before.files }));
  await press('Restore', /^Daily, /, 'Merge 7 changes');
  await shows('Merged 7 changes.');
  expect((await dataOf(app)).notes).toHaveLength(3);
});

test('damage that is found while running leads to recovery', async () => {
  const app = await appWith(sample().data);
  app.records.read = () => Promise.reject(new Error('database disk image is malformed'));
  launchApp(async () => app, app);
  await settle();
  await press('Settings', 'Export backup', 'Recover my data');
  await shows('Your data could not be opened');
});

test('recovery refuses a bad file, and starts over only when told to', async () => {
  const app = await createTestApp();
  const boot = jest.fn((options) =>
    options?.startOver ? Promise.resolve(app) : Promise.reject(new NewerDatabase()),
  );
  launchApp(boot, app);
  await shows('Your data is from a newer version');
  expect(errorLog.get()).toEqual([expect.stringContaining('opening the data')]);
  app.files.picked = sampleBytes('random.json');
  await press('Import backup');
  await shows(/Not a valid backup/);
  expect(boot).toHaveBeenCalledTimes(1);
  app.files.picked = sampleBytes('spec-only.json');
  await press('Import backup', 'Restore this backup');
  expect(boot.mock.lastCall[0]).toMatchObject({ startOver: true, backup: { data: sample().data } });
  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
});

test('a new note typed just before an import is saved, and its screen still shows it', async () => {
  const app = await renderApp(await appWith({ campaigns: sample().data.campaigns }));
  await press('Frost Crown', 'New note');
  await fill({ Summary: 'Typed just before' });
  app.files.picked = sampleBytes('spec-only.json');
  await press('Settings', 'Import backup', /^Merge \d+ changes/);
  await screen.findByLabelText('Undo import');
  await press('Campaigns');
  expect(await screen.findByLabelText('Summary')).toHaveDisplayValue('Typed just before');
  expect((await dataOf(app)).notes).toHaveLength(4);
});

test('Settings says that a draft is in no export, and the Library leads back to it', async () => {
  await renderApp();
  await press('Library', /^Bosses/, 'New boss');
  await fill({ AC: '17' });
  await press('Back', 'Settings');
  await shows('Exports leave out what is incomplete in “untitled”.');
  await press('Library', 'Unfinished boss');
  expect(screen.getByLabelText('AC')).toHaveDisplayValue('17');
});
