import { gunzipSync, gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { InvalidBackup } from '../../app/rules/backup/failures';
import { showDateTime } from '../../app/rules/dates';
import { openBackup, openPicked } from '../../app/services/backup/reading';
import { createSnapshotStore } from '../../app/store/snapshotStore';
import { appWith, dataOf } from '../support/backupApp';
import { backupOf, bytesOf, largeBackup, sample, sampleBytes } from '../support/backups';

const parts = { yieldToUi: async () => {} };
const open = (bytes) => openBackup(parts, bytes);
const text = JSON.stringify(sample());

test.each([
  ['as it is', sampleBytes('spec-only.json')],
  ['saved by Notepad', sampleBytes('saved-by-notepad.txt')],
  ['compressed', gzipSync(text)],
])('a file with only the first version’s fields reads whole, %s', async (_, bytes) => {
  expect((await open(bytes)).data).toMatchObject(sample().data);
});

test.each([
  ['random.json', /^Not a valid backup\. It was not made by this app/],
  ['truncated.json', /^Not a valid backup\. The file is damaged or incomplete/],
  ['bad-record.json', /^Not a valid backup\. Character “Aria”: AC must be a whole number from 1 to 40\.$/],
  ['newer-version.json', /^A newer app made this backup\. Update the app/],
])('%s is refused with its cause', (name, message) =>
  expect(open(sampleBytes(name))).rejects.toThrow(message),
);

test.each([
  [
    ({ notes }) => (notes[1].id = notes[0].id),
    '“Snow on the Pass”: it has the same id as note “The Broken Bridge”',
  ],
  [({ parties }) => parties.pop(), 'Character “Aria”: its party is not in the file'],
  [({ parties }) => parties.pop(), 'There are more problems'],
  [({ campaigns }) => campaigns.pop(), 'Note “Low Tide”: its campaign is not in the file'],
  [({ encounters }) => encounters.pop(), 'Combatant “Cael”: its fight is not in the file'],
  [({ groups }) => groups.push(7), 'Group number 3: It is not a record'],
  [(data) => delete data.notes, 'Its list of notes is missing'],
  [(data) => (data.settings.musicVolume = 3), 'Settings: Music volume must be from 0 to 1'],
  [
    ({ combatants }) =>
      combatants.push(...Array.from({ length: 300 }, (_, at) => ({ ...combatants[0], id: `c${at}` }))),
    'at most 300 combatants',
  ],
])('a broken file names what is wrong (%#)', async (spoil, message) => {
  const file = sample();
  spoil(file.data);
  await expect(open(bytesOf(file))).rejects.toThrow(message);
});

test('another encoding is refused, not misread', async () => {
  await expect(open(Buffer.from(text, 'latin1'))).rejects.toThrow('UTF-8');
  await expect(open(Buffer.from(`\ufeff${text}`, 'utf16le'))).rejects.toThrow('UTF-8');
});

test('a character that spans two reading steps is kept', async () => {
  const file = sample();
  file.data.notes[0].summary = '🐉é'.repeat(40_000);
  expect((await open(bytesOf(file))).data.notes[0].summary).toBe(file.data.notes[0].summary);
});

test('a collection from a later version is reported', async () => {
  expect((await open(bytesOf(backupOf({ maps: [{ id: 'a' }] })))).unknown).toEqual(['maps']);
});

test('over 100 MB is refused before it is read, and so is a small file that unpacks to that', async () => {
  const picked = { size: 100_000_001, read: jest.fn(), release: jest.fn(async () => {}) };
  await expect(openPicked(parts, picked)).rejects.toThrow('at most 100 MB');
  expect(picked.read).not.toHaveBeenCalled();
  expect(picked.release).toHaveBeenCalled();
  await expect(open(gzipSync(Buffer.alloc(101_000_000, ' '), { level: 1 }))).rejects.toThrow(
    'at most 100 MB',
  );
});

test('a file that is cut short anywhere is refused', () =>
  fc.assert(
    fc.asyncProperty(fc.constantFrom(Buffer.from(text), gzipSync(text)), fc.nat(), async (bytes, at) => {
      await expect(open(bytes.subarray(0, at % bytes.length))).rejects.toBeInstanceOf(InvalidBackup);
    }),
  ));

test('any value in any place is either accepted or refused with a message', () => {
  const paths = (value) =>
    Object.entries(value).flatMap(([key, inner]) => [
      [key],
      ...(inner && typeof inner === 'object' ? paths(inner).map((path) => [key, ...path]) : []),
    ]);
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...paths(sample())),
      fc.jsonValue({ maxDepth: 2 }),
      async (path, value) => {
        const file = sample();
        path.slice(0, -1).reduce((inner, key) => inner[key], file)[path.at(-1)] = value;
        const outcome = await open(bytesOf(file)).catch((error) => error);
        expect(outcome instanceof InvalidBackup || Boolean(outcome.data)).toBe(true);
      },
    ),
    { numRuns: 400 },
  );
});

test('a compressed file with one wrong bit is refused, or reads the same', async () => {
  const whole = await open(gzipSync(text));
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(7), async (at, bit) => {
      const bytes = gzipSync(text);
      bytes[at % bytes.length] ^= 1 << bit;
      expect(await open(bytes).catch((error) => (error instanceof InvalidBackup ? whole : error))).toEqual(
        whole,
      );
    }),
  );
});

test.each([0, 17, 300])('a snapshot of %d notes reads back, here and in any gzip tool', async (count) => {
  const app = await appWith(largeBackup(count).data);
  const snapshots = app.singleton(createSnapshotStore);
  const name = await snapshots.take('manual');
  expect((await snapshots.open(name)).data).toEqual(await dataOf(app));
  await snapshots.maintain();
  const bytes = await app.files.read('snapshots', name);
  expect((await open(bytes)).data).toEqual(await dataOf(app));
  expect(JSON.parse(gunzipSync(bytes)).data).toEqual(await dataOf(app));
});

test.each([
  ['2026-12-20 20:00:00+0100', true],
  ['2026-12-20T20:00:00.123456-05:00', true],
  ['2026-12-20', true],
  ['2026-12-20 8:00 PM', false],
  ['2026-12-20 20:00:00 GMT', false],
])('the time %s is taken only if a screen can show it', async (time, taken) => {
  const file = sample();
  file.data.campaigns[0].updatedAt = time;
  const shown = open(bytesOf(file)).then(({ data }) => showDateTime(data.campaigns[0].updatedAt));
  if (taken) await expect(shown).resolves.toMatch('Dec 2026');
  else await expect(shown).rejects.toThrow('“Frost Crown”: The update time must be a date and time');
});
