// Figures of the catalogue that is built, at the pinned sources.
import { existsSync } from 'node:fs';
import content from '../../assets/content';
import { checkCatalogue } from '../../scripts/content/check.mjs';
import { KNOWN_EXCEPTIONS } from '../../scripts/content/facts/exceptions.mjs';
import { VARIANT_IDS } from '../../scripts/content/facts/starterItems.mjs';
import { modifier } from '../../scripts/content/importers/monster.mjs';
import { obtainStarter } from '../../scripts/content/inputs/starter.mjs';
import lock from '../../scripts/content/sources.lock.json';
import { starterCatalogue } from '../../scripts/content/starterCatalogue.mjs';
import { builtItems, builtMonsters, builtSpells, describeFull } from '../support/content/builtContent';

const monsters = builtMonsters();
const items = builtItems();
const spells = builtSpells();
const byId = new Map([...monsters, ...items, ...spells].map((record) => [record.id, record]));
const from = (source, records = monsters) => records.filter((record) => record.source === source);
const entriesOf = ({ sections }) => Object.values(sections).flat();
const idsWith = (list, isMatch) => list.filter((one) => entriesOf(one).some(isMatch)).map(({ id }) => id);

describe('either catalogue', () => {
  test.each([
    ['goblin', { cr: '1/4', xp: 50, ac: 15, hp: 7, initBonus: 2 }],
    ['chain-devil', { cr: '8', xp: 3900 }],
    ['giant-elk', { ac: 14 }],
    ['azer', { ac: 17 }],
    ['lizardfolk', { ac: 15 }],
    ['cult-fanatic', { hp: 33 }],
    ['frog', { cr: '0', xp: 0 }],
    ['sea-horse', { cr: '0', xp: 0 }],
    ['berserker-axe', { type: 'Weapon', attunement: true }],
    ['bless', { classes: ['Cleric', 'Paladin'], duration: 'Concentration, up to 1 minute' }],
    ['burning-hands', { classes: ['Sorcerer', 'Wizard'] }],
    ['vampire', { cr: '13', legendaryUses: 3 }],
  ])('has the 2014 %s with %j', (name, facts) => {
    expect(byId.get(`srd-2014:${name}`)).toMatchObject(facts);
  });

  test('has 322 creatures of SRD 5.1, with their usage limits and no variants', () => {
    expect(from('srd-2014')).toHaveLength(322);
    expect(
      idsWith(from('srd-2014'), ({ name }) => /Breath( Weapons)?$/.test(name) && !/Hold/.test(name)),
    ).toEqual([]);
    expect(idsWith(monsters, ({ name }) => name.startsWith('Variant'))).toEqual([]);
  });

  test('has 319 spells of SRD 5.1, with their paragraphs and tables', () => {
    const withText = (pattern) =>
      from('srd-2014', spells).filter(({ description }) => pattern.test(description));
    expect(from('srd-2014', spells)).toHaveLength(319);
    expect(withText(/\n/).length).toBeGreaterThan(220);
    expect(withText(/^\| --- /m).map(({ name }) => name)).toEqual([
      'Animate Objects',
      'Confusion',
      'Control Weather',
      'Creation',
      'Reincarnate',
      'Scrying',
      'Teleport',
    ]);
  });

  test('gives every creature a habitat', () => {
    expect(monsters.filter(({ habitats }) => !habitats.length)).toEqual([]);
  });

  test('has every item that the starter knows under the id of a variant', () => {
    expect(Object.values(VARIANT_IDS).filter(({ id }) => !byId.has(id))).toEqual([]);
  });
});

describeFull('the facts of every source', () => {
  test('each has its count', () => {
    expect(
      Object.fromEntries(
        content.sources.map(({ key }) => [key, [from(key).length, from(key, items).length]]),
      ),
    ).toEqual({
      'srd-2014': [322, 500],
      'srd-2024': [331, 764],
      tob: [408, 0],
      tob2: [383, 0],
      cc: [356, 0],
      menagerie: [586, 0],
      vom: [0, 1063],
      a5e: [0, 546],
      toh: [0, 29],
    });
  });

  test('312 creatures, 449 items and 319 spells pair across editions', () => {
    const pairs = (records) => from('srd-2014', records).filter(({ counterpartId }) => counterpartId).length;
    expect([pairs(monsters), pairs(items), pairs(spells)]).toEqual([312, 449, 319]);
    expect(from('srd-2024', spells)).toHaveLength(339);
  });

  test.each([
    ['srd-2024:goblin-warrior', { counterpartId: 'srd-2014:goblin' }],
    ['srd-2024:lich', { initBonus: 17, legendaryUses: 3 }],
    ['srd-2024:octopus', { abilities: { con: 11, cha: 4 }, saves: '' }],
    ['srd-2024:skeleton', { vulnerabilities: 'bludgeoning' }],
    ['srd-2024:black-pudding', { sections: { reactions: [{ name: 'Split' }] } }],
    ['srd-2024:clay-golem', { speed: '30 ft.' }],
    ['srd-2014:burning-hands', { range: 'Self (15-foot cone)' }],
    ['srd-2024:scrying', { castingTime: '10 minutes' }],
    ['srd-2024:thunderwave', { level: 1 }],
    ['srd-2024:greater-invisibility', { description: expect.stringContaining('Invisible') }],
    ['srd-2024:chain-lightning', { higherLevel: expect.stringContaining('above 6') }],
    ['srd-2024:summon-dragon', { description: expect.stringContaining('**AC**') }],
    ['vom:warlocks-aegis', { attunement: true }],
    ['vom:wraithstone', { description: expect.stringMatching(/missing in the source\)$/) }],
    ['srd-2024:cat', { size: 'Tiny' }],
    ['srd-2024:holy-avenger-longsword', { attunementNote: 'by a Paladin' }],
    ['srd-2024:ring-of-telekinesis', { rarity: 'very rare' }],
    ['tob:adult-flame-dragon', { speed: '40 ft., climb 40 ft., fly 80 ft. (first printing)' }],
    ['menagerie:yeti', { habitats: ['Arctic', 'Mountain'] }],
    ['menagerie:ankheg-queen', { legendaryUses: 1, alignment: '' }],
  ])('%s has %j', (id, facts) => {
    expect(byId.get(id)).toMatchObject(facts);
  });

  test('SRD 5.2 has its own initiatives and sizes, and a "Hit:" in every attack', () => {
    const revised = from('srd-2024');
    expect(revised.filter(({ initBonus, abilities }) => initBonus !== modifier(abilities.dex))).toHaveLength(
      110,
    );
    expect(revised.filter(({ size }) => size === 'Medium or Small')).toHaveLength(36);
    expect(idsWith(revised, ({ text }) => text.includes('Attack Roll:') && !text.includes('Hit:'))).toEqual(
      [],
    );
  });

  test('SRD 5.2 has its cast levels, its counts in a lair, and a word on what the hags lost', () => {
    const revised = from('srd-2024');
    const lists = revised.flatMap(entriesOf).flatMap(({ text }) => text.match(/^•.*/gm) ?? []);
    expect(lists.join().match(/\(level \d version\)/g)).toHaveLength(35);
    expect(revised.filter(({ legendaryIntro }) => legendaryIntro.includes('3 (4 in Lair)'))).toHaveLength(27);
    expect(revised.filter(({ strongerInLair }) => strongerInLair)).toHaveLength(27);
    expect(idsWith(revised, ({ name }) => name === 'Coven Magic')).toHaveLength(3);
  });

  test('no entry has words run together or an empty spell list', () => {
    expect(idsWith(monsters, ({ text }) => /[a-z]{2}[A-Z]|At Will:$/m.test(text))).toEqual([]);
  });

  test('every known exception is still needed', () => {
    for (const [check, ids] of Object.entries(KNOWN_EXCEPTIONS)) {
      for (const id of ids) {
        expect(() => checkCatalogue({ monsters: [byId.get(id)], items: [] })).toThrow(`${id}: ${check}`);
      }
    }
  });

  const hasStarter = existsSync(`.cache/starter/${lock.starter.name}-${lock.starter.version}.tgz`);
  if (!hasStarter)
    process.stderr.write('Skipped the comparison with the starter: it has not been fetched.\n');

  (hasStarter ? test : test.skip)('the starter has no other ids, and the same figures', async () => {
    const starter = starterCatalogue(await obtainStarter({ root: process.cwd(), lock }));
    const figures = ({ id, cr, xp, ac, hp, abilities, saves }) => ({ id, cr, xp, ac, hp, abilities, saves });
    expect(starter.monsters.map(figures)).toEqual(from('srd-2014').map(figures));
    expect([...starter.items, ...starter.spells].filter(({ id }) => !byId.has(id))).toEqual([]);
  });
});
