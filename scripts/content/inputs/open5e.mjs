import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { ContentError } from '../ContentError.mjs';
import { digest, writeWhole } from './files.mjs';

const CONNECT_MS = 5_000;
const TRANSFER_MS = 120_000;

/** The files cannot be had just now. Unlike a wrong checksum, this lets the build use the starter. */
export class Open5eUnavailable extends Error {}

async function download(url, connectMs) {
  const controller = new AbortController();
  const giveUpAfter = (ms) => setTimeout(() => controller.abort(), ms);
  let timer = giveUpAfter(connectMs);
  try {
    const response = await fetch(url, { signal: controller.signal });
    clearTimeout(timer);
    timer = giveUpAfter(TRANSFER_MS);
    const bytes = Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return bytes;
  } catch (error) {
    const reason = controller.signal.aborted ? 'timed out' : (error.cause?.code ?? error.message);
    throw new Open5eUnavailable(`Could not download ${url} (${reason}).`);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Gets every locked file from the cache, else OPEN5E_DIR, else OPEN5E_URL, and checks it.
 * Returns `read(path)`, which gives the text of a file under `data/`.
 */
export async function obtainOpen5e({ root, lock, env, log, connectMs = CONNECT_MS }) {
  const { commit, files } = lock.open5e;
  const cache = join(root, '.cache/open5e', commit);
  const folder = resolve(root, env.OPEN5E_DIR || '../shared/open5e');
  const base = env.OPEN5E_URL || `https://raw.githubusercontent.com/open5e/open5e-api/${commit}`;
  const paths = Object.keys(files);
  const contents = new Map();

  for (const [at, path] of paths.entries()) {
    const cached = join(cache, path);
    const local = [cached, join(folder, path)].find(existsSync);
    const url = `${base.replace(/\/$/, '')}/${path}`;
    if (!local) log(`Downloading ${at + 1} of ${paths.length}: ${path}`);
    const bytes = local ? readFileSync(local) : await download(url, connectMs);
    if (digest(bytes) !== files[path]) {
      throw new ContentError(
        `Wrong checksum for ${local ?? url}\n  expected ${files[path]}\n  found    ${digest(bytes)}\n` +
          (local === cached ? 'Delete that file and build again.' : `It is not the file at ${commit}.`),
      );
    }
    if (local !== cached) writeWhole(cached, bytes);
    contents.set(path, bytes);
  }

  return (path) => {
    if (!contents.has(`data/${path}`)) throw new ContentError(`data/${path} is not in the lock file.`);
    return contents.get(`data/${path}`).toString('utf8');
  };
}
