// Runs the real command in a copy of the build that is locked to small sources of our own.
import { execFile } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { writeWhole } from '../../scripts/content/inputs/files.mjs';
import { OPEN5E_FILES, OPEN5E_LOCK, packStarter, serveOpen5e } from './support/smallSources';

const STARTER_NOTICE = /starter catalogue .* is in use.*OPEN5E_DIR/;
const TARBALL = '.cache/starter/crumbs-1.0.0.tgz';
let root;
let host;

const at = (path) => join(root, path);
const read = (path) => fs.readFileSync(at(`assets/content/${path}`), 'utf8');
const manifest = () => JSON.parse(read('manifest.json'));
const outputFiles = () => Object.fromEntries(manifest().files.map((path) => [path, read(path)]));
const parseLines = (text) => text.match(/.+/g).map((line) => JSON.parse(line));
const idsIn = (table) => parseLines(read(`${table}.ndjson`)).map(({ id }) => id);

/** With no npm on the PATH and Open5e on loopback, the build has no way out of the machine. */
function build(flags = [], settings = {}) {
  const env = { PATH: at('bin'), OPEN5E_DIR: 'absent', OPEN5E_URL: host.url, ...settings };
  return new Promise((done) => {
    execFile(process.execPath, [at('scripts/content/build.mjs'), ...flags], { env }, (error, out, said) =>
      done({ code: error?.code ?? 0, out, said }),
    );
  });
}

const refusal = (pattern) => ({ code: 1, out: '', said: expect.stringMatching(pattern) });

beforeEach(async () => {
  root = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), 'content-')));
  host = await serveOpen5e();
  for (const path of ['scripts/content', 'app/rules/boss/crBandRows.json', 'app/rules/terms.json']) {
    fs.cpSync(path, at(path), { recursive: true });
  }
  fs.symlinkSync(resolve('node_modules'), at('node_modules'), 'junction');
  const replaced = {
    'sources.lock.json': JSON.stringify({
      open5e: OPEN5E_LOCK,
      starter: await packStarter(at('.cache/starter')),
    }),
    'facts/corrections.mjs': 'export const CORRECTIONS = {}, STARTER_CORRECTIONS = {}, ENDS_IN_LORE = {};',
    'facts/spellCorrections.mjs': 'export const SPELL_CORRECTIONS = {}, STARTER_SPELL_CORRECTIONS = {};',
    'facts/starterItems.mjs': 'export const VARIANT_IDS = {}, NOT_IN_OPEN5E = [];',
  };
  for (const [path, text] of Object.entries(replaced)) writeWhole(at(`scripts/content/${path}`), text);
});

afterEach(async () => {
  await host.close();
  fs.rmSync(root, { recursive: true });
});

test('builds every source, and --print gives one whole record a line and nothing else', async () => {
  const { code, out, said } = await build(['--release', '--print', 'monsters']);
  expect([code, manifest().kind]).toEqual([0, 'full']);
  expect(said).toContain('Built 6 monsters, 5 magic items and 2 spells.');
  expect(parseLines(out)).toMatchObject([
    { id: 'srd-2014:kettle-crab', counterpartId: 'srd-2024:kettle-crab', sections: { traits: [] } },
    { id: 'srd-2024:kettle-crab', counterpartId: 'srd-2014:kettle-crab', habitats: ['Coast'] },
    ...['tob', 'tob2', 'cc', 'menagerie'].map((source) => ({ source, edition: '2014' })),
  ]);
  expect(parseLines((await build(['--print', 'items'])).out)).toHaveLength(5);
  expect(parseLines((await build(['--print', 'spells'])).out)).toMatchObject([
    { id: 'srd-2014:scalding-steam', counterpartId: 'srd-2024:scalding-steam', level: 2 },
    { id: 'srd-2024:scalding-steam', description: 'The kettle sings.' },
  ]);
});

test('attributes each source that is built in, and no other', async () => {
  await build();
  const texts = JSON.parse(read('attribution.json')).map(({ text }) => text);
  expect(texts).toEqual([
    expect.stringMatching(/"SRD 5\.1".*reformatted and corrected/s),
    expect.stringMatching(/^Statement of the revised rules\..*reformatted and corrected/s),
    expect.stringMatching(/^Notice of a5e\..*reformatted and corrected/s),
    expect.stringMatching(/Open Game Content: Tome of Beasts \(2023\);.*Tome of Heroes\./),
    [
      '1. Be fair.',
      ...['srd-2014', 'tob', 'tob2', 'cc', 'menagerie', 'vom', 'toh'].map((key) => `Notice of ${key}.`),
      'END OF LICENSE',
    ].join('\n\n'),
  ]);
  await build([], { CONTENT: 'starter' });
  expect(JSON.parse(read('attribution.json'))).toEqual([expect.objectContaining({ text: texts[0] })]);
});

test('gives the same bytes from a folder as from a download, in any locale', async () => {
  await build();
  const downloaded = { ...outputFiles(), manifest: manifest() };
  for (const path of ['assets', '.cache']) fs.rmSync(at(path), { recursive: true });
  for (const [path, text] of Object.entries(OPEN5E_FILES)) writeWhole(at(`copy/${path}`), text);
  host.files = {};
  await build([], { OPEN5E_DIR: 'copy', LC_ALL: 'tr_TR.UTF-8', TZ: 'Pacific/Chatham' });
  expect({ ...outputFiles(), manifest: manifest() }).toEqual(downloaded);
});

test('does nothing until the build changes or a built file is lost', async () => {
  await build();
  expect(await build()).toEqual({ code: 0, out: '', said: '' });
  fs.appendFileSync(at('scripts/content/facts/renames.mjs'), '\n');
  expect((await build()).said).toMatch(/^Built/);
  fs.rmSync(at('assets/content/items/index.json'));
  expect((await build()).said).toMatch(/^Built/);
});

test('without Open5e it builds the starter and says so, then tries again and keeps the ids', async () => {
  host.files = {};
  expect((await build()).said).toMatch(/Could not download .*HTTP 404/);
  expect(await build()).toMatchObject({ code: 0, said: expect.stringMatching(STARTER_NOTICE) });
  expect(manifest().kind).toBe('starter');
  const starterIds = ['monsters', 'items', 'spells'].flatMap(idsIn);
  expect(starterIds).toEqual(['srd-2014:kettle-crab', 'srd-2014:patient-ladle', 'srd-2014:scalding-steam']);

  host.files = OPEN5E_FILES;
  expect((await build()).said).not.toMatch(STARTER_NOTICE);
  expect(manifest().kind).toBe('full');
  expect(['monsters', 'items', 'spells'].flatMap(idsIn)).toEqual(expect.arrayContaining(starterIds));
});

test('CONTENT=starter never asks for Open5e', async () => {
  expect((await build([], { CONTENT: 'starter' })).said).toMatch(STARTER_NOTICE);
  expect([manifest().kind, host.requests]).toEqual(['starter', []]);
});

test('a release refuses the starter, even one that is already built', async () => {
  host.files = {};
  await build();
  expect(await build(['--release'])).toEqual(refusal(/release build refuses the starter/));
  expect(await build(['--release'], { CONTENT: 'starter' })).toEqual(refusal(/refuses the starter/));
});

test('a wrong checksum is no reason to fall back, and leaves the last catalogue in place', async () => {
  await build([], { CONTENT: 'starter' });
  const before = outputFiles();
  host.files = { ...OPEN5E_FILES, 'data/v2/License.json': '[]' };
  expect(await build()).toEqual(refusal(/Wrong checksum for .*License\.json/));
  expect(outputFiles()).toEqual(before);
});

test('a starter that is altered, or cannot be had, is named', async () => {
  fs.appendFileSync(at(TARBALL), '!');
  expect(await build([], { CONTENT: 'starter' })).toEqual(
    refusal(/Wrong checksum for .*crumbs-1\.0\.0\.tgz/),
  );
  fs.rmSync(at(TARBALL));
  expect(await build([], { CONTENT: 'starter' })).toEqual(
    refusal(/Could not get .*crumbs@1\.0\.0, from npm/),
  );
});

test.each([
  [['--print', 'feats'], {}, /Cannot print "feats"\.\nUsage/],
  [['--fast'], {}, /--fast.*\nUsage/],
  [[], { CONTENT: 'startr' }, /CONTENT is "startr"/],
])('%j with %j is refused before any work', async (flags, settings, message) => {
  expect(await build(flags, settings)).toEqual(refusal(message));
  expect(host.requests).toEqual([]);
});
