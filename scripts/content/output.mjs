import { existsSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import tables from './appTables.cjs';
import { digest, writeWhole } from './inputs/files.mjs';

export const OUTPUT_DIR = 'assets/content';

/** `plain` and `worded` fields form the index. A `worded` column stores each distinct value once. */
const TABLES = {
  monsters: {
    plain: ['id', 'name', 'counterpartId', 'ac', 'hp', 'initBonus'],
    worded: ['edition', 'source', 'cr', 'xp', 'strongerInLair', 'size', 'type', 'alignment', 'habitats'],
    shardSize: 48,
  },
  items: {
    plain: ['id', 'name', 'counterpartId'],
    worded: ['edition', 'source', 'type', 'rarity', 'attunement'],
    shardSize: 96,
  },
  spells: {
    plain: ['id', 'name', 'counterpartId', 'level'],
    worded: ['edition', 'source', 'school', 'concentration', 'ritual', 'classes'],
    shardSize: 48,
  },
};

/** Changes whenever the build's code, its facts, its lock file or the CR table does. */
export function recipeHash(root) {
  const folder = join(root, 'scripts/content');
  const paths = readdirSync(folder, { recursive: true })
    .sort()
    .map((path) => join(folder, path))
    .filter((path) => statSync(path).isFile());
  return digest(
    Buffer.concat([...paths.map((path) => readFileSync(path)), Buffer.from(JSON.stringify(tables))]),
  );
}

/** The kind of catalogue in place, or null if it is missing, incomplete or from another recipe. */
export function builtKind(root, recipe) {
  const inOutput = (file) => join(root, OUTPUT_DIR, file);
  if (!existsSync(inOutput('manifest.json'))) return null;
  const manifest = JSON.parse(readFileSync(inOutput('manifest.json'), 'utf8'));
  return manifest.recipe === recipe && manifest.files.map(inOutput).every(existsSync) ? manifest.kind : null;
}

function wordedColumn(values) {
  const keys = values.map((value) => JSON.stringify(value));
  const positions = new Map([...new Set(keys)].map((key, at) => [key, at]));
  return {
    words: [...positions.keys()].map((key) => JSON.parse(key)),
    picks: keys.map((key) => positions.get(key)),
  };
}

function packTable(name, records) {
  const { plain, worded, shardSize } = TABLES[name];
  const column = (field) => records.map((record) => record[field]);
  const index = Object.fromEntries([
    ...plain.map((field) => [field, column(field)]),
    ...worded.map((field) => [field, wordedColumn(column(field))]),
  ]);
  const details = records.map((record) =>
    Object.fromEntries(Object.entries(record).filter(([field]) => !(field in index))),
  );
  const shards = Array.from({ length: Math.ceil(records.length / shardSize) }, (_, at) => [
    `${name}/${name}-${at}.json`,
    JSON.stringify(details.slice(at * shardSize, (at + 1) * shardSize)),
  ]);
  return {
    files: [
      [`${name}/index.json`, JSON.stringify(index)],
      [`${name}.ndjson`, records.map((record) => `${JSON.stringify(record)}\n`).join('')],
      ...shards,
    ],
    code: `${name}: {
    index: () => require('./${name}/index.json'),
    shardSize: ${shardSize},
    shards: [
      ${shards.map(([path]) => `() => import('./${path}'),`).join('\n      ')}
    ],
  },`,
  };
}

export function writeOutput(root, recipe, { kind, sources, attribution, ...records }) {
  const tables = Object.keys(TABLES).map((name) => packTable(name, records[name]));
  const entry = `// Written by \`npm run content\`. Read it through app/data/catalogue.js.
export default {
  kind: '${kind}',
  sources: ${JSON.stringify(sources)},
  attribution: () => import('./attribution.json'),
  ${tables.map((table) => table.code).join('\n  ')}
};
`;
  const files = [
    ...tables.flatMap((table) => table.files),
    ['attribution.json', JSON.stringify(attribution)],
    ['index.js', entry],
  ];
  // The manifest is written last: without it, the next build starts again.
  const manifest = ['manifest.json', JSON.stringify({ kind, recipe, files: files.map(([path]) => path) })];
  rmSync(join(root, OUTPUT_DIR), { recursive: true, force: true });
  for (const [path, text] of [...files, manifest]) writeWhole(join(root, OUTPUT_DIR, path), text);
}
