import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import initSqlJs from 'sql.js';
import { create } from 'tar';
import { digest } from '../../../scripts/content/inputs/files.mjs';
import { SOURCES } from '../../../scripts/content/sources.mjs';
import * as rows from './sourceRows';

const table = (...list) => JSON.stringify(list.map(({ pk = 1, ...fields }) => ({ pk, fields })));
const SRD = 'data/v2/wizards-of-the-coast';
const CHAPTERS = 'data/raw_sources/srd_5_2/sections';

/** A whole Open5e with one record a source, as `{ path: text }`. */
export const OPEN5E_FILES = {
  ...Object.fromEntries([
    ...SOURCES.filter(({ folder }) => folder).map(({ folder, key }) => [
      `data/v1/${folder}/Document.json`,
      table({ copyright: `Notice of ${key}.` }),
    ]),
    ...['wotc-srd', 'tob-2023', 'tob2', 'cc', 'menagerie'].map((book) => [
      `data/v1/${book}/Monster.json`,
      table(rows.v1MonsterRow()),
    ]),
  ]),
  'data/v1/a5e/MagicItem.json': table(rows.v1ItemRow()),
  'data/v1/toh/MagicItem.json': table(rows.v1ItemRow()),
  'data/v1/wotc-srd/MagicItem.json': table(),
  'data/v2/License.json': table({ pk: 'ogl-10a', desc: '1. Be fair.\nEND OF LICENSE' }),
  'data/v2/kobold-press/tob/Creature.json': table(),
  'data/v2/kobold-press/vom/MagicItem.json': table(rows.v2ItemRow()),
  [`${SRD}/srd-2014/Creature.json`]: table(rows.v2CreatureRow({ environments: ['coast'] })),
  [`${SRD}/srd-2014/MagicItem.json`]: table(rows.v2ItemRow()),
  [`${SRD}/srd-2014/Spell.json`]: table(rows.v2SpellRow()),
  [`${SRD}/srd-2024/Creature.json`]: table(rows.v2CreatureRow()),
  [`${SRD}/srd-2024/CreatureAction.json`]: table(),
  [`${SRD}/srd-2024/CreatureTrait.json`]: table(),
  [`${SRD}/srd-2024/MagicItem.json`]: table(rows.v2ItemRow()),
  [`${CHAPTERS}/01_legal_information.md`]: '# Legal\n\n> Statement of the revised rules.\n',
  [`${CHAPTERS}/07_magic_items.md`]: '# Items\n',
  [`${CHAPTERS}/08_b_spellsaz.md`]: rows.markdownSpell(),
  [`${CHAPTERS}/13_monsters_az.md`]: rows.markdownBlock(),
  [`${CHAPTERS}/14_animals.md`]: '# Animals\n',
};

export const OPEN5E_LOCK = {
  commit: 'c0ffee',
  files: Object.fromEntries(Object.entries(OPEN5E_FILES).map(([path, text]) => [path, digest(text)])),
};

/** Packs a starter of one record a table as `folder`/crumbs-1.0.0.tgz, and returns its lock entry. */
export async function packStarter(folder) {
  const database = new (await initSqlJs()).Database();
  const tables = {
    monsters: rows.starterMonsterRow(),
    magic_items: rows.starterItemRow(),
    spells: rows.starterSpellRow(),
  };
  for (const [name, row] of Object.entries(tables)) {
    const columns = Object.keys(row);
    database.run(`CREATE TABLE ${name} ("${columns.join('", "')}")`);
    database.run(`INSERT INTO ${name} VALUES (${columns.map(() => '?')})`, Object.values(row));
  }
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'rows.sqlite'), database.export());
  database.close();
  const file = join(folder, 'crumbs-1.0.0.tgz');
  create({ file, cwd: folder, gzip: true, sync: true }, ['rows.sqlite']);
  const integrity = `sha512-${digest(readFileSync(file), 'sha512', 'base64')}`;
  return { name: 'crumbs', version: '1.0.0', integrity, database: 'rows.sqlite' };
}

/** Serves `files` on loopback. Set `files` to change what it has, or `respond` to answer another way. */
export async function serveOpen5e() {
  const host = { files: OPEN5E_FILES, requests: [], respond: null };
  const server = createServer((request, response) => {
    const path = request.url.slice(1);
    host.requests.push(path);
    if (host.respond) host.respond(response);
    else response.writeHead(path in host.files ? 200 : 404).end(host.files[path]);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  host.url = `http://127.0.0.1:${server.address().port}`;
  host.close = () => {
    server.closeAllConnections();
    return new Promise((resolve) => server.close(resolve));
  };
  return host;
}
