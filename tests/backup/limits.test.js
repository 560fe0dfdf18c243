import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { createParser } from '../../app/rules/backup/parse';
import { LIMITS } from '../../app/rules/limits';
import { openBackup } from '../../app/services/backup/reading';
import { createSnapshotStore } from '../../app/store/snapshotStore';
import { appWith, dataOf, importFile } from '../support/backupApp';
import { bytesOf, largeBackup, sample } from '../support/backups';

const open = (bytes) => openBackup({ yieldToUi: async () => {} }, bytes);

afterEach(() => jest.restoreAllMocks());

test('JSON that arrives in pieces parses as it does whole', () => {
  const value = fc.jsonValue({ maxDepth: 3, stringUnit: fc.constantFrom(...'"\\[]{},a') });
  const file = fc.dictionary(fc.string(), fc.oneof(value, fc.dictionary(fc.string(), fc.array(value))));
  fc.assert(
    fc.property(file, fc.integer({ min: 1, max: 40 }), fc.nat(1), (drawn, step, indent) => {
      const text = JSON.stringify(drawn, null, indent);
      const parser = createParser({ limited: true });
      for (let at = 0; at < text.length; at += step) parser.push(text.slice(at, at + step));
      expect(JSON.stringify(parser.finish())).toBe(JSON.stringify(JSON.parse(text)));
    }),
  );
});

test.each([
  ['{},', '2,500,000 objects and lists'],
  ['0,', '8,000,000 values'],
])('a small gzip of a great many %s is refused before it fills the memory', async (value, limit) => {
  const text = `{"data":{"notes":[{"more":[${value.repeat(8_100_000)}0]}]}}`;
  await expect(open(gzipSync(text, { level: 1 }))).rejects.toThrow(`at most ${limit}`);
});

test('a field nested 3,000 deep is refused at the stated limit', async () => {
  const text = JSON.stringify(sample()).replace('"summary"', `"x":${'['.repeat(3000)}${']'.repeat(3000)},$&`);
  await expect(open(Buffer.from(text))).rejects.toThrow('nested at most 64 deep');
});

test('a merge past the size limit is refused, and a snapshot past it still opens', async () => {
  const app = await appWith(largeBackup(30, 1).data);
  const before = await dataOf(app);
  jest.replaceProperty(LIMITS, 'backupBytes', 100_000);
  await expect(importFile(app, largeBackup(30, 2).data)).rejects.toThrow('would pass 0.1 MB');
  expect(await dataOf(app)).toEqual(before);

  jest.replaceProperty(LIMITS, 'backupBytes', 1000);
  const snapshots = app.singleton(createSnapshotStore);
  const name = await snapshots.take('delete all');
  await snapshots.maintain();
  expect((await snapshots.open(name)).data).toEqual(before);
});

test.each([
  ['a JPEG', [0xff, 0xd8, 0xff, 0xe0, 0, 0x10]],
  ['a PNG', [0x89, 0x50, 0x4e, 0x47]],
  ['a HEIC photo', [0, 0, 0, 0x18, 0x66, 0x74, 0xc3]],
  ['a gzip of something else', gzipSync('Dear diary')],
])('%s is simply not a backup', (_, bytes) =>
  expect(open(Uint8Array.from(bytes))).rejects.toThrow(/^Not a valid backup\. It was not made by this app/),
);

test('a number in quotes, and an edition without them, mean what they say', async () => {
  const file = sample();
  Object.assign(file.data.characters[0], { ac: '15', maxHp: ' ١٢', initBonus: '+2', level: '' });
  file.data.campaigns[0].editionOverride = 2014;
  file.data.bosses[0].abilities.str = '19';
  file.data.combatants[0].defeated = 'false';
  expect((await open(bytesOf(file))).data).toMatchObject({
    characters: [{ ac: 15, maxHp: 12, initBonus: 2, level: null }, {}, {}, {}],
    campaigns: [{ editionOverride: '2014' }, {}],
    bosses: [{ abilities: { str: 19 } }],
    combatants: [{ defeated: false }, {}, {}, {}, {}],
  });
  file.data.characters[0].ac = 'high';
  await expect(open(bytesOf(file))).rejects.toThrow('AC must be a whole number');
});
