import fc from 'fast-check';
import { countsOf } from '../../app/rules/backup/format';
import { reminderDue } from '../../app/rules/backup/reminder';
import { isSafety } from '../../app/rules/backup/snapshots';
import { thin } from '../../app/rules/backup/thinning';
import { DAY, HOUR } from '../../app/rules/dates';
import { patch } from '../../app/rules/records/changes';
import { markExported, prepareExport } from '../../app/services/backup/exporting';
import {
  dismissReminder,
  FOLDER,
  storeDeviceValue,
  unexportedSince,
} from '../../app/services/backup/deviceValues';
import { openBackup } from '../../app/services/backup/reading';
import { startAutomaticBackup } from '../../app/store/automaticBackup';
import { createImportStore } from '../../app/store/importStore';
import { createSnapshotStore } from '../../app/store/snapshotStore';
import { appWith, createClock, dataOf } from '../support/backupApp';
import { sample } from '../support/backups';

const MINUTE = 60_000;

describe('thinning', () => {
  const snapshot = (time, reason, size = 100) => ({ name: `${time}`, time, reason, size, counts: [1] });
  /** Adds each in turn and thins after each, as the app does. */
  const live = (snapshots, room) =>
    snapshots.reduce((kept, next) => {
      const places = thin([next, ...kept], { room });
      return [next, ...kept].filter(({ name }) => places.has(name));
    }, []);

  test.each([1e9, 300, 0])('after a year, today’s and last month’s are both there (room %d)', (room) => {
    const days = Array.from({ length: 400 }, (_, day) => snapshot(day * DAY, 'daily', 100 + day));
    const ages = live(days, room).map(({ time }) => 399 - time / DAY);
    expect(ages[0]).toBe(0);
    expect(ages.some((age) => age >= 30 && age < 60)).toBe(true);
    expect(ages.length).toBeLessThan(25);
  });

  test('a run of mistakes does not push out the snapshot from before it', () => {
    const before = [snapshot(DAY, 'daily'), snapshot(DAY + MINUTE, 'import')];
    const run = Array.from({ length: 100 }, (_, at) =>
      snapshot(DAY + 40 * MINUTE + at * 1000, 'import', 500),
    );
    run[0].size = 100;
    expect(live([...before, ...run], 1e9)).toEqual(expect.arrayContaining([before[0], run[0]]));
  });

  test('what the system backup sees always fits, and the newest daily and safety ones always stay', () => {
    const reason = fc.constantFrom('daily', 'leaving', 'import', 'campaign delete');
    const anySnapshots = fc.uniqueArray(fc.tuple(fc.nat(20_000), reason, fc.nat(900)), {
      selector: ([at]) => at,
    });
    fc.assert(
      fc.property(anySnapshots, fc.integer({ min: -500, max: 3000 }), (drawn, room) => {
        const all = drawn
          .map(([at, ...rest]) => snapshot(at * HOUR, ...rest))
          .sort((a, b) => b.time - a.time);
        const places = thin(all, { room });
        const seen = all.filter(({ name }) => places.get(name) === 'snapshots');
        expect(seen.reduce((sum, { size }) => sum + size, 0)).toBeLessThanOrEqual(Math.max(0, room));
        const newest = [all.find((one) => one.reason === 'daily'), all.find(isSafety)].filter(Boolean);
        expect(newest.filter(({ name }) => !places.has(name))).toEqual([]);
      }),
    );
  });
});

describe('the app', () => {
  const { data } = sample();
  let app, clock, store;
  const reasons = () => store.get().snapshots.map(({ reason }) => reason);
  async function edit(after) {
    clock.time += after;
    await app.records.commit([patch('notes', data.notes[0].id, { plans: clock.now() })]);
  }

  beforeEach(async () => {
    clock = createClock('2027-01-05T09:00:00');
    app = await appWith(data, { now: clock.now });
    store = app.singleton(createSnapshotStore);
  });
  afterEach(() => jest.useRealTimers());

  test('takes one a day, and only when data has changed', async () => {
    await store.maintain();
    await edit(HOUR);
    await store.maintain();
    expect(reasons()).toEqual(['daily']);
    clock.time += DAY;
    await store.maintain();
    clock.time += DAY;
    await store.maintain();
    expect(reasons()).toEqual(['daily', 'daily']);
    const newest = await store.open(store.get().snapshots[0].name);
    expect(newest.data).toMatchObject(await dataOf(app));
  });

  test('takes one on leaving after changes, at most hourly', async () => {
    const counts = [];
    for (const wait of [0, MINUTE, 59 * MINUTE, MINUTE]) {
      await edit(wait);
      await store.maintain({ leaving: true });
      counts.push(reasons().length);
    }
    clock.time += 2 * HOUR;
    await store.maintain({ leaving: true });
    expect([...counts, reasons().length]).toEqual([1, 2, 2, 3, 3]);
  });

  test('does nothing at launch, and waits for a fight to go quiet', async () => {
    jest.useFakeTimers();
    await app.records.commit([patch('encounters', data.encounters[0].id, { round: 3 })]);
    const backup = startAutomaticBackup(app);
    await jest.advanceTimersByTimeAsync(MINUTE);
    expect(app.files.stored.size).toBe(0);
    clock.time += 11 * MINUTE;
    await jest.advanceTimersByTimeAsync(11 * MINUTE);
    expect(reasons()).toEqual(['daily']);
    backup.stop();
  });

  test('keeps the last good daily one after everything is deleted', async () => {
    const before = await dataOf(app);
    await store.maintain();
    await app.singleton(createImportStore).deleteAll();
    clock.time += DAY;
    await store.maintain({ leaving: true });
    expect(store.get().snapshots).toMatchObject([{ reason: 'daily', counts: countsOf(before) }]);
  });

  test('moves them out of the system backup’s sight while the data fills it, and back afterwards', async () => {
    const places = () => store.get().snapshots.map(({ place }) => place);
    app.files.databaseSize = 20_000_000;
    await store.maintain();
    const name = await store.take('import');
    await store.maintain();
    expect(places()).toEqual(['overflow', 'overflow']);
    expect((await store.open(name)).data.notes).toHaveLength(3);
    app.files.databaseSize = 0;
    await store.maintain();
    expect(places()).toEqual(['snapshots', 'snapshots']);
  });

  test('reports a full disk, leaves no half file, and recovers', async () => {
    app.files.full = true;
    await store.maintain();
    expect(store.get().failure).toMatch('out of space');
    expect(app.files.stored.size).toBe(0);
    app.files.full = false;
    await store.maintain();
    expect(store.get().failure).toBeNull();
  });

  test('does not keep one that reads back wrong', async () => {
    const { write } = app.files;
    app.files.write = (place, name, bytes) => write(place, name, bytes.with(40, bytes[40] ^ 1));
    await expect(store.take('import')).rejects.toThrow('did not read back');
    expect(app.files.stored.size).toBe(0);
  });

  test('copies each daily one to the chosen folder, reports lost access, and catches up', async () => {
    const folder = (app.files.folder = { uri: 'card', name: 'Backups' });
    await storeDeviceValue(app, FOLDER, folder);
    await store.maintain();
    await store.maintain();
    const [copy, ...others] = await app.files.list('card');
    expect([copy.name, ...others]).toEqual(['gm-toolkit-backup-2027-01-05-090000.json.gz']);
    expect((await openBackup(app, await app.files.read('card', copy.name))).data.campaigns).toHaveLength(2);

    app.files.folder = undefined;
    await edit(DAY);
    await store.maintain();
    expect(store.get().folderFailure).toMatch('“Backups” can’t be reached');
    app.files.folder = folder;
    await store.maintain();
    expect(store.get().folderFailure).toBeNull();
    expect(await app.files.list('card')).toHaveLength(2);
  });

  test('reminds two weeks after the first change that has no export', async () => {
    const backup = startAutomaticBackup(app);
    backup.stop();
    const dueAfterChange = async (days) => {
      await edit(days * DAY);
      await backup.leave();
      return reminderDue(unexportedSince(app.records, clock.now()), clock.now());
    };
    await markExported(app, (await prepareExport(app)).holds);
    expect([await dueAfterChange(30), await dueAfterChange(13), await dueAfterChange(1)]).toEqual([
      false,
      false,
      true,
    ]);
    await dismissReminder(app);
    expect([await dueAfterChange(1), await dueAfterChange(14)]).toEqual([false, true]);
    await markExported(app, (await prepareExport(app)).holds);
    expect(unexportedSince(app.records, clock.now())).toBeNull();
  });
});

test('a database that recovery set aside leaves the system backup once the limit is near, unchanged', async () => {
  const app = await appWith({});
  const { files } = app;
  const names = ['toolkit.db', 'toolkit.db-journal', 'toolkit-5.db', 'toolkit-7.db', 'toolkit-7.db-journal'];
  for (const name of names) await files.write('SQLite', name, new Uint8Array([1, 2]));
  await files.write('databases', 'toolkit-7.db', new Uint8Array());
  const namesIn = async (place) => (await files.list(place)).map(({ name }) => name);
  await app.singleton(createSnapshotStore).maintain();
  expect(await namesIn('SQLite')).toEqual(names);

  files.databaseSize = 16_000_000;
  await app.singleton(createSnapshotStore).maintain();
  expect(await namesIn('SQLite')).toEqual(names.slice(3));
  expect(await namesIn('overflow')).toEqual(names.slice(0, 3));
  expect(await files.read('overflow', 'toolkit.db')).toEqual(new Uint8Array([1, 2]));
});
