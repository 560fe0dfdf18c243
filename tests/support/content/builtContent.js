// The catalogue that `npm run content` last built, as whole records.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const read = (file) => readFileSync(join(process.cwd(), 'assets/content', file), 'utf8');
const records = (file) =>
  read(file)
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));

/** 'full' or 'starter'. */
export const builtKind = JSON.parse(read('manifest.json')).kind;

export const builtMonsters = () => records('monsters.ndjson');
export const builtSpells = () => records('spells.ndjson');
export const builtItems = () => records('items.ndjson');

/** `describe` for checks that need every source. On the starter they are skipped, with a notice. */
export function describeFull(title, body) {
  if (builtKind === 'full') return describe(title, body);
  process.stderr.write(`Skipped "${title}": it needs the full catalogue, and the starter is built.\n`);
  return describe.skip(title, body);
}
