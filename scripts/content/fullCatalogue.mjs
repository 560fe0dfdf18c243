import { assemble } from './assemble.mjs';
import { CORRECTIONS } from './facts/corrections.mjs';
import { SPELL_CORRECTIONS } from './facts/spellCorrections.mjs';
import { v1Item, v2Item } from './importers/items.mjs';
import { menagerieMonster } from './importers/menagerieMonsters.mjs';
import { srd2014Spell, srd2024Spells } from './importers/spells.mjs';
import { srd2024Items } from './importers/srd2024Items.mjs';
import { srd2024Monsters } from './importers/srd2024Monsters.mjs';
import { tobMonsters } from './importers/tobMonsters.mjs';
import { v1Monster } from './importers/v1Monsters.mjs';
import { SOURCES } from './sources.mjs';

/** Every source, through `read(path)`, which gives the text of a file under Open5e's `data/`. */
export function fullCatalogue(read) {
  const rows = (path) => JSON.parse(read(`${path}.json`)).map(({ pk, fields }) => ({ pk, ...fields }));
  const srd = (edition, file) => rows(`v2/wizards-of-the-coast/srd-${edition}/${file}`);
  const chapter = (file) => read(`raw_sources/srd_5_2/sections/${file}.md`);

  // The first format has SRD 5.1 in stat-block order and with every usage limit, which the second has not.
  const environments = new Map(srd(2014, 'Creature').map((row) => [row.name, row.environments]));
  const monsters = {
    'srd-2014': rows('v1/wotc-srd/Monster').map((row) => ({
      ...v1Monster(row),
      environments: environments.get(row.name),
    })),
    'srd-2024': srd2024Monsters({
      creatures: srd(2024, 'Creature'),
      traits: srd(2024, 'CreatureTrait'),
      actions: srd(2024, 'CreatureAction'),
      markdown: `${chapter('13_monsters_az')}\n${chapter('14_animals')}`,
    }),
    tob: tobMonsters(rows('v1/tob-2023/Monster'), rows('v2/kobold-press/tob/Creature')),
    tob2: rows('v1/tob2/Monster').map((row) => v1Monster(row)),
    cc: rows('v1/cc/Monster').map((row) => v1Monster(row)),
    menagerie: rows('v1/menagerie/Monster').map(menagerieMonster),
  };
  const lostItems = rows('v1/wotc-srd/MagicItem').filter(({ name }) => name === 'Berserker Axe');
  const items = {
    'srd-2014': [...srd(2014, 'MagicItem').map(v2Item), ...lostItems.map(v1Item)],
    'srd-2024': srd2024Items(srd(2024, 'MagicItem'), chapter('07_magic_items')),
    vom: rows('v2/kobold-press/vom/MagicItem').map(v2Item),
    a5e: rows('v1/a5e/MagicItem').map(v1Item),
    toh: rows('v1/toh/MagicItem').map(v1Item),
  };
  const spells = {
    'srd-2014': srd(2014, 'Spell').map(srd2014Spell),
    'srd-2024': srd2024Spells(chapter('08_b_spellsaz')),
  };

  const books = SOURCES.filter(({ folder }) => folder);
  const copyrights = Object.fromEntries(
    books.map(({ key, folder }) => [key, rows(`v1/${folder}/Document`)[0].copyright]),
  );
  const notices = {
    copyrights,
    statements: { 'srd-2024': chapter('01_legal_information').match(/^> (.*)/m)[1], a5e: copyrights.a5e },
    ogl: rows('v2/License').find(({ pk }) => pk === 'ogl-10a').desc,
  };
  return assemble({
    kind: 'full',
    drafts: { monsters, items, spells },
    corrections: CORRECTIONS,
    spellCorrections: SPELL_CORRECTIONS,
    notices,
  });
}
