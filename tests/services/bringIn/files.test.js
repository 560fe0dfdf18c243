import fc from 'fast-check';
import { gzipSync, strToU8 } from 'fflate';
import { fingerprintOf } from '../../../app/rules/bringIn/adding/fingerprint';
import { Refusal } from '../../../app/rules/refusal';
import { openPicked } from '../../../app/services/backup/reading';
import { readFiles } from '../../../app/services/bringIn/reading';
import { backupOf } from '../../support/backups';
import { asFiles, choose, previewOf, zipOf } from '../../support/bringIn/bringing';
import { namesOf } from '../../support/bringIn/reading';
import * as samples from '../../support/bringIn/samples';
import { createTestApp } from '../../support/testApp';

const BACKUP = JSON.stringify(backupOf({}));
const fileOf = (name, bytes) => ({
  name,
  size: bytes.length,
  readAt: async (at, length) => bytes.subarray(at, at + length),
});
const read = (...files) => readFiles(files, async () => {});

/** A zip of one file, whose list claims another size for it. */
function zipClaiming(size, content) {
  const zip = zipOf({ 'a.md': content });
  const view = new DataView(zip.buffer);
  view.setUint32(view.getUint32(zip.length - 6, true) + 24, size, true);
  return zip;
}

test.each([
  ['a PDF', '%PDF-1.7', /It is a PDF.*use Paste/],
  ['a Word document', zipOf({ '[Content_Types].xml': '<a/>' }), /word processor/],
  ['Latin-1', Uint8Array.from([0x43, 0x61, 0x66, 0xe9, 0x21]), /save it again with the encoding UTF-8/],
  ['an empty file', '', /It is empty/],
  ['an empty compendium', samples.compendium(), /holds no monsters/],
  ['half a zip', zipOf({ 'a.md': 'Some words' }).slice(0, 60), /zip is damaged/],
  ['a gzip', gzipSync(strToU8('Some words')), /gzip archive/],
  ['a zip that unpacks past the limit', zipClaiming(100_000_001, 'a'), /At most 100 MB of text/],
])('%s is refused with its cause', async (_, content, cause) => {
  const store = await choose(await createTestApp(), { 'file.dat': content });
  expect(store.get()).toMatchObject({
    plan: null,
    failure: { text: expect.stringMatching(cause), isBackup: false },
  });
});

test.each([
  ['A backup', BACKUP],
  ['A snapshot', gzipSync(strToU8(BACKUP))],
])('%s is pointed to Import backup', async (_, content) => {
  const store = await choose(await createTestApp(), { 'file.dat': content });
  expect(store.get().failure).toEqual({
    text: expect.stringContaining('Open it with Import backup'),
    isBackup: true,
  });
});

test.each([
  ['a campaign', samples.CAMPAIGN, true],
  ['Improved Initiative’s export', samples.INITIATIVE_EXPORT, true],
  ['5etools homebrew', `\ufeff${samples.toolsFile({ monster: [] })}`, true],
  ['a note', samples.SESSION_NOTE, true],
  ['a vault', zipOf({ 'a.md': 'Words' }), true],
  ['any other JSON', '{"colour":"red"}', false],
  ['a PDF', '%PDF-1.7', false],
])('Import backup refuses %s, and points to Bring in only if that reads it', async (_, content, points) => {
  const app = await createTestApp();
  app.files.picked = asFiles({ content }).content;
  const { message } = await openPicked(app, await app.files.pick()).catch((error) => error);
  expect([message.startsWith('Not a valid backup'), message.includes('Bring in')]).toEqual([true, points]);
});

test('a campaign’s pictures are passed over, however large', async () => {
  const { finds } = await read(
    fileOf('a.xml', strToU8(samples.CAMPAIGN.replace('AAAA', 'A'.repeat(11_000_000)))),
  );
  expect(namesOf(finds)).toContain('Mother Sedge');
});

test('a file past the limit is refused after one small read', async () => {
  const readAt = jest.fn(async () => strToU8('<compendium>'));
  await expect(read({ name: 'big.xml', size: 100_000_001, readAt })).rejects.toThrow('At most 100 MB');
  expect(readAt.mock.calls).toEqual([[0, 4096]]);
});

test('a zipped file that is larger than it claims is not unpacked', async () => {
  const { finds, skipped } = await read(fileOf('bomb.zip', zipClaiming(10, 'a'.repeat(1_000_000))));
  expect([finds, skipped]).toEqual([
    [],
    [{ name: 'a.md', skipped: expect.stringMatching(/zip is damaged/) }],
  ]);
});

test('a wrong file among others is skipped, and a long list of skipped records is told once', async () => {
  const feats = Array.from({ length: 20 }, (_, at) => `<feat><name>Feat ${at}</name></feat>`);
  const store = await choose(await createTestApp(), {
    'a.pdf': '%PDF',
    'b.xml': samples.compendium(...feats, samples.xmlMonster('Pup')),
  });
  expect(previewOf(store)).toEqual({
    Skipped: [
      expect.stringMatching(/^a.pdf: It is a PDF/),
      expect.stringMatching(/^Feat 0 and 19 others: The app keeps no/),
    ],
    Found: ['Pup: Monster · CR 1/4 · AC 12 · 9 HP'],
  });
});

test.each([0, 6])('a character that spans two pieces is read whole (zip level %i)', async (level) => {
  const text = `a${'🐉é'.repeat(30_000)}`;
  const { finds } = await read(fileOf('a.zip', zipOf({ 'Zoë.md': text }, { level })));
  expect([namesOf(finds), finds[0].record.summary]).toEqual([['Zoë'], text]);
});

test('a zip with any bytes changed is read or refused', () => {
  const zip = zipOf({ 'a/Session 1.md': samples.SESSION_NOTE, 'b.xml': samples.largeCompendium(1) });
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat(zip.length - 1)), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  return fc.assert(
    fc.asyncProperty(edits, async (changes) => {
      const bytes = zip.slice();
      for (const [at, byte] of changes) bytes[at] = byte;
      await read(fileOf('a.zip', bytes)).catch((error) => expect(error).toBeInstanceOf(Refusal));
    }),
    { numRuns: Number(process.env.FUZZ_RUNS ?? 300) },
  );
});

// Ids that users' records hold are made from these.
test('fingerprints never change, and tell close texts apart', () => {
  expect(fingerprintOf('Bog Warden')).toBe('0mkx1lx0ovfpkg');
  const close = Array.from({ length: 20_000 }, (_, at) => fingerprintOf({ name: 'Pup', hp: at }));
  expect(new Set(close).size).toBe(close.length);
});
