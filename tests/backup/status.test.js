import { reminderDue } from '../../app/rules/backup/reminder';
import { DAY, HOUR } from '../../app/rules/dates';
import { patch, save } from '../../app/rules/records/changes';
import {
  exportStatusOf,
  noteUnexported,
  UNDO,
  unexportedSince,
} from '../../app/services/backup/deviceValues';
import { markExported, prepareExport } from '../../app/services/backup/exporting';
import { newestGoodSnapshot } from '../../app/services/backup/recovery';
import { campaignSummaries } from '../../app/services/campaigns/campaignSummary';
import { newestFirst } from '../../app/services/fights/storage';
import { createImportStore } from '../../app/store/importStore';
import { createSnapshotStore } from '../../app/store/snapshotStore';
import { appWith, createClock, importFile } from '../support/backupApp';
import { sample } from '../support/backups';

const { data } = sample();
const YEAR = 365 * DAY;
let app, clock, snapshots;

const status = (of = app) => exportStatusOf(of.records, clock.now());
const exportNow = async () => markExported(app, (await prepareExport(app)).holds);
function edit(after) {
  clock.time += after;
  return app.records.commit([patch('notes', data.notes[0].id, { plans: clock.now() })]);
}

beforeEach(async () => {
  clock = createClock();
  app = await appWith(data, { now: clock.now });
  snapshots = app.singleton(createSnapshotStore);
});

test.each(['replace', 'merge'])('a first export, restored by %s, is the last export', async (mode) => {
  const other = await appWith({});
  await importFile(other, (await prepareExport(app)).bytes, mode);
  expect(status(other)).toEqual({ exportedAt: clock.now(), dataChanged: false, settingsChanged: false });
});

describe('Undo brings back what was known of exports', () => {
  const imports = () => app.singleton(createImportStore);
  const undo = async () => imports().undo(await snapshots.open(app.records.device(UNDO).snapshot));
  const rewrites = {
    'Delete all': async () => imports().deleteAll(await snapshots.take('delete all')),
    'an import': () => importFile(app, { ...data, notes: [] }, 'replace'),
  };
  const pasts = {
    'no export': () => edit(HOUR),
    'an export': exportNow,
    'an imported file': () => importFile(app, data, 'replace'),
    'changes since an export': async () => {
      await exportNow();
      await edit(HOUR);
      await noteUnexported(app);
    },
  };

  describe.each(Object.keys(rewrites))('after %s', (rewrite) => {
    test.each(Object.keys(pasts))('with %s', async (past) => {
      await pasts[past]();
      await noteUnexported(app);
      const known = () => [status(), unexportedSince(app.records, clock.now())];
      const before = known();
      clock.time += DAY;
      await rewrites[rewrite]();
      await undo();
      expect(known()).toEqual(before);
      await edit(HOUR);
      expect(status().dataChanged).toBe(true);
    });
  });
});

test('a change of edition is a change since the export', async () => {
  await exportNow();
  expect(status()).toMatchObject({ dataChanged: false, settingsChanged: false });
  const defaultEdition = app.records.settings().defaultEdition === '2014' ? '2024' : '2014';
  await app.records.commit([save('settings', { defaultEdition })]);
  expect(status().settingsChanged).toBe(true);
});

test('a change between sharing a file and “I saved it” is not in that file', async () => {
  const { holds } = await prepareExport(app);
  await edit(0);
  await markExported(app, holds);
  expect(status().dataChanged).toBe(true);
});

test('after an export with the clock a year ahead, changes still count, and are reminded of', async () => {
  await edit(YEAR);
  await exportNow();
  await edit(HOUR);
  await noteUnexported(app);
  await edit(-YEAR);
  await noteUnexported(app);
  expect(status().dataChanged).toBe(true);
  await edit(14 * DAY);
  expect(reminderDue(unexportedSince(app.records, clock.now()), clock.now())).toBe(true);
});

test.each([YEAR, -YEAR])('a snapshot with the clock out by %d ms displaces no real one', async (error) => {
  const day = async (after) => {
    await edit(after);
    await snapshots.maintain();
  };
  await day(0);
  await day(error);
  app.files.databaseSize = 20_000_000;
  await day(DAY - error);
  await day(DAY);
  expect(snapshots.get().snapshots[0].takenAt).toBe(clock.now());
  expect((await newestGoodSnapshot(app)).data.notes[0].plans).toBe(clock.now());
});

test('a campaign edited with the clock a year ahead does not stay at the top of the list', async () => {
  await edit(YEAR);
  clock.time -= YEAR;
  await app.records.commit([patch('campaigns', data.campaigns[1].id, { name: 'Just now' })]);
  expect(campaignSummaries(app)[0].name).toBe('Just now');
});

test('nor does a fight', () => {
  const stamped = (id, time) => ({ id, updatedAt: new Date(time).toISOString() });
  const fights = [stamped('ahead', clock.time + YEAR), stamped('tonight', clock.time - HOUR)];
  expect(newestFirst(fights, clock.now())[0].id).toBe('tonight');
});

test('five snapshots taken by hand are five', async () => {
  for (let count = 0; count < 5; count += 1) await snapshots.take('manual');
  await snapshots.maintain();
  expect(snapshots.get().snapshots.filter(({ reason }) => reason === 'manual')).toHaveLength(5);
});

test('deleting all data twice still undoes to the data', async () => {
  const deleteAll = async () =>
    app.singleton(createImportStore).deleteAll(await snapshots.take('delete all'));
  await deleteAll();
  await deleteAll();
  await snapshots.maintain();
  expect((await snapshots.open(app.records.device(UNDO).snapshot)).data.notes).toHaveLength(3);
});

test('a safety snapshot does not wait for an earlier one to be compressed', async () => {
  await snapshots.maintain();
  await snapshots.take('import');
  let resume;
  const held = new Promise((reached) => {
    app.yieldToUi = async () => resume ?? new Promise((resolve) => reached((resume = resolve)));
  });
  const compressing = snapshots.maintain();
  await held;
  const name = await snapshots.take('campaign delete');
  expect(await snapshots.list(name, 'notes')).toContainEqual(expect.objectContaining(data.notes[1]));
  await snapshots.eraseAll();
  resume();
  await compressing;
  expect(app.files.stored.size).toBe(0);
});
