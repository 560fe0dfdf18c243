import { RENAMED_MONSTERS } from './facts/renames.mjs';
import { finishItem, v2Item } from './importers/items.mjs';
import { finishMonster } from './importers/monster.mjs';
import { srd2024Monsters } from './importers/srd2024Monsters.mjs';
import { v1Monster } from './importers/v1Monsters.mjs';
import { SOURCES } from './sources.mjs';
import { slug } from './text/plain.mjs';

function pair(records, renames = {}) {
  const byId = new Map(records.map((record) => [record.id, record]));
  for (const old of records.filter(({ source }) => source === 'srd-2014')) {
    const revised = byId.get(`srd-2024:${slug(renames[old.name] ?? old.name)}`);
    if (revised) [old.counterpartId, revised.counterpartId] = [revised.id, old.id];
  }
  return records.sort((a, b) => (slug(a.name) < slug(b.name) ? -1 : Number(slug(a.name) > slug(b.name))));
}

export function fullCatalogue(read) {
  const rows = (path) => JSON.parse(read(`${path}.json`)).map(({ pk, fields }) => ({ pk, ...fields }));
  const srd = (edition, file) => rows(`v2/wizards-of-the-coast/srd-${edition}/${file}`);
  const drafts2024 = srd2024Monsters({
    creatures: srd(2024, 'Creature'),
    traits: srd(2024, 'CreatureTrait'),
    actions: srd(2024, 'CreatureAction'),
    markdown: ['13_monsters_az', '14_animals']
      .map((file) => read(`raw_sources/srd_5_2/sections/${file}.md`).replace(/^# .*/, ''))
      .join('\n'),
  });
  const monsters = pair(
    [
      ...rows('v1/wotc-srd/Monster').map((row) => finishMonster('srd-2014', v1Monster(row))),
      ...drafts2024.map((draft) => finishMonster('srd-2024', draft)),
    ],
    RENAMED_MONSTERS,
  );
  const items = pair(
    [2014, 2024].flatMap((edition) =>
      srd(edition, 'MagicItem').map((row) => finishItem(`srd-${edition}`, v2Item(row))),
    ),
  );
  const count = (records, key) => records.filter(({ source }) => source === key).length;
  const sources = SOURCES.slice(0, 2).map((source) => ({
    ...source,
    monsters: count(monsters, source.key),
    items: count(items, source.key),
  }));
  return { kind: 'full', sources, monsters, items, attribution: [] };
}
