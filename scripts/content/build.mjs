// Builds assets/content from the pinned sources. See docs/content.md.
import { createReadStream, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { buildContent } from './buildContent.mjs';
import { ContentError } from './ContentError.mjs';
import { OUTPUT_DIR, recipeHash } from './output.mjs';

const USAGE = 'Usage: npm run content -- [--release] [--print monsters|items|spells]';
const root = fileURLToPath(new URL('../..', import.meta.url));

function readFlags() {
  try {
    const { values } = parseArgs({ options: { print: { type: 'string' }, release: { type: 'boolean' } } });
    if ([undefined, 'monsters', 'items', 'spells'].includes(values.print)) return values;
    throw new Error(`Cannot print "${values.print}".`);
  } catch (error) {
    throw new ContentError(`${error.message}\n${USAGE}`);
  }
}

try {
  const { print, release } = readFlags();
  await buildContent({
    root,
    release,
    lock: JSON.parse(readFileSync(join(root, 'scripts/content/sources.lock.json'), 'utf8')),
    recipe: recipeHash(root),
    env: process.env,
    log: console.error,
  });
  if (print) {
    // A reader such as `head` may close the pipe early.
    process.stdout.on('error', (error) => process.exit(error.code === 'EPIPE' ? 0 : 1));
    createReadStream(join(root, OUTPUT_DIR, `${print}.ndjson`)).pipe(process.stdout);
  }
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
