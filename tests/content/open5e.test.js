import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ContentError } from '../../scripts/content/ContentError.mjs';
import { writeWhole } from '../../scripts/content/inputs/files.mjs';
import { Open5eUnavailable, obtainOpen5e } from '../../scripts/content/inputs/open5e.mjs';
import { OPEN5E_FILES, OPEN5E_LOCK, serveOpen5e } from './support/smallSources';

const PATHS = Object.keys(OPEN5E_FILES);
const [FIRST, SECOND] = PATHS;
let root;
let host;
let log;

const inCache = (path) => join(root, '.cache/open5e', OPEN5E_LOCK.commit, path);
const inFolder = (path) => join(root, 'copy', path);
const obtain = (options) => {
  const env = { OPEN5E_DIR: 'copy', OPEN5E_URL: `${host.url}/` };
  return obtainOpen5e({ root, lock: { open5e: OPEN5E_LOCK }, env, log, ...options });
};
const failure = (options) => obtain(options).catch((error) => error);

beforeEach(async () => {
  root = mkdtempSync(join(tmpdir(), 'open5e-'));
  host = await serveOpen5e();
  log = jest.fn();
});

afterEach(async () => {
  await host.close();
  rmSync(root, { recursive: true });
});

test('downloads each file once, with progress, and then reads the cache', async () => {
  const read = await obtain();
  await obtain();
  expect(host.requests).toEqual(PATHS);
  expect(log).toHaveBeenCalledWith(`Downloading 2 of ${PATHS.length}: ${SECOND}`);
  expect(read('v2/License.json')).toBe(OPEN5E_FILES['data/v2/License.json']);
  expect(() => read('v2/Other.json')).toThrow('data/v2/Other.json is not in the lock file');
});

test('takes a file from the cache, else the folder, and downloads only the rest', async () => {
  writeWhole(inCache(FIRST), OPEN5E_FILES[FIRST]);
  writeWhole(inFolder(FIRST), 'never read');
  writeWhole(inFolder(SECOND), OPEN5E_FILES[SECOND]);
  await obtain();
  expect(host.requests).toEqual(PATHS.slice(2));
  expect(existsSync(inCache(SECOND))).toBe(true);
});

test.each([
  ['cache', inCache],
  ['folder', inFolder],
])('a wrong checksum in the %s stops the build and names the file', async (_, place) => {
  writeWhole(place(FIRST), 'altered');
  const error = await failure();
  expect(error).toBeInstanceOf(ContentError);
  expect(error.message).toContain(`Wrong checksum for ${place(FIRST)}`);
  expect(host.requests).toEqual([]);
});

test('a download with a wrong checksum stops the build and is not cached', async () => {
  host.files = { ...OPEN5E_FILES, [SECOND]: 'altered' };
  const error = await failure();
  expect(error).toBeInstanceOf(ContentError);
  expect(error.message).toContain(`Wrong checksum for ${host.url}/${SECOND}`);
  expect(existsSync(inCache(SECOND))).toBe(false);
});

test.each(
  [
    ['refuses', (response) => response.writeHead(503).end(), 'HTTP 503'],
    ['never answers', () => {}, 'timed out', { connectMs: 50 }],
    ['hangs up', (response) => response.destroy(), 'Could not download'],
    [
      'stops halfway',
      (response) => response.writeHead(200, { 'content-length': 99 }).write('[', () => response.destroy()),
      'Could not download',
    ],
  ].map(([title, respond, reason, options]) => ({ title, respond, reason, options })),
)('a server that $title makes Open5e unavailable after one try', async ({ respond, reason, options }) => {
  host.respond = respond;
  const error = await failure(options);
  expect(error).toBeInstanceOf(Open5eUnavailable);
  expect(error.message).toContain(reason);
  expect(log).toHaveBeenCalledTimes(1);
  expect(existsSync(inCache(FIRST))).toBe(false);
});

test('an interrupted download carries on from the file that failed', async () => {
  host.files = { [FIRST]: OPEN5E_FILES[FIRST] };
  expect(await failure()).toBeInstanceOf(Open5eUnavailable);
  host.files = OPEN5E_FILES;
  await obtain();
  expect(host.requests).toEqual([FIRST, SECOND, ...PATHS.slice(1)]);
});
