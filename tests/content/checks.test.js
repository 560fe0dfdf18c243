import { checkCatalogue } from '../../scripts/content/check.mjs';
import { correct } from '../../scripts/content/correct.mjs';
import { fillHabitats, foldHabitats } from '../../scripts/content/habitats.mjs';
import { finishItem, v1Item } from '../../scripts/content/importers/items.mjs';
import { finishMonster } from '../../scripts/content/importers/monster.mjs';
import { v1Monster } from '../../scripts/content/importers/v1Monsters.mjs';
import { pairEditions } from '../../scripts/content/pairs.mjs';
import { v1ItemRow, v1MonsterRow } from './support/sourceRows';

const monster = (source = 'cc', name = 'Kettle Crab') =>
  finishMonster(source, v1Monster(v1MonsterRow({ name })));
const crab = monster();
const ladle = finishItem('toh', v1Item(v1ItemRow()));
const acting = (...actions) => ({
  sections: { ...crab.sections, actions: actions.map(([name, text]) => ({ name, text })) },
});
const checking = (catalogue, exceptions) => () =>
  checkCatalogue({ monsters: [], items: [], ...catalogue }, exceptions);

describe('the checks', () => {
  test('pass sound records', () => {
    expect(checking({ monsters: [crab], items: [ladle] })).not.toThrow();
  });

  test.each([
    ['hit points', { hp: 19 }],
    ['xp', { xp: 50 }],
    ['cr', { cr: '31' }],
    ['size', { size: 'Titanic' }],
    ['type', { type: 'swarm' }],
    ['alignment', { alignment: 'titan)' }],
    ['abilities.con', { abilities: { ...crab.abilities, con: 0 } }],
    ['saves', { saves: 'Con +30' }],
    ['speed', { speed: '25 ft., Alternate ? ft.' }],
    ['defences', { immunities: 'poisoned' }],
    ['defences', { conditionImmunities: 'poison' }],
    ['legendary', { legendaryUses: 3 }],
    ['counterpart', { counterpartId: 'srd-2024:nobody' }],
    ['lore', { lore: 'It dreams of tea.' }],
    ['damage', acting(['Pinch', 'Hit: 55 (1d6 + 2).'])],
    ['debris', acting(['Pinch', 'Hit: undefined.'])],
    ['markup', acting(['Pinch', '*Hit:* 1.'])],
    ['brackets', acting(['Pinch (1/Day', 'Hit: 1.'])],
    ['sections.actions.0.text', acting(['Pinch', ''])],
  ])("stop on a monster's %s, and name it: %j", (check, fields) => {
    expect(checking({ monsters: [{ ...crab, ...fields }] })).toThrow(`cc:kettle-crab: ${check}: `);
  });

  test.each([
    ['rarity', { rarity: 'mythic' }],
    ['type', { type: 'Cutlery' }],
    ['attunement', { attunementNote: 'by a cook' }],
    ['debris', { description: 'It stirs.\\nIt stops.' }],
    ['debris', { description: 'Salt &amp; pepper.' }],
    ['markup', { description: 'It **stirs.' }],
    ['table', { description: '| d2 | Soup |\n| --- | --- |\n| 1 |' }],
    ['table', { description: '| d2 | Soup |\n\n| --- | --- |\n\n| 1 | Leek |' }],
  ])("stop on an item's %s, and name it: %j", (check, fields) => {
    expect(checking({ items: [{ ...ladle, ...fields }] })).toThrow(`toh:patient-ladle: ${check}: `);
  });

  test('stop on an id used twice, and on a counterpart that does not point back', () => {
    expect(checking({ monsters: [crab, { ...crab }] })).toThrow('unique id');
    const revised = monster('srd-2024');
    expect(checking({ monsters: [{ ...crab, counterpartId: revised.id }, revised] })).toThrow('counterpart');
  });

  test('let an exception excuse one check of one record', () => {
    const exceptions = { 'hit points': [crab.id] };
    expect(checking({ monsters: [{ ...crab, hp: 19 }] }, exceptions)).not.toThrow();
    expect(checking({ monsters: [{ ...crab, xp: 50 }] }, exceptions)).toThrow('xp');
    expect(checking({ monsters: [{ ...monster('tob'), hp: 19 }] }, exceptions)).toThrow('hit points');
  });
});

describe('a correction', () => {
  function corrected(record, correction) {
    const copy = { ...record };
    correct([copy], { [record.id]: correction });
    return copy;
  }

  test('carries a new CR to the XP, and a new name to the id', () => {
    expect(corrected(crab, { cr: '2', name: 'Pot Crab' })).toMatchObject({ id: 'cc:pot-crab', xp: 450 });
  });

  test('edits text, moves an entry, and joins one that was split', () => {
    expect(corrected(ladle, { replace: [['stirs', 'whisks']] }).description).toMatch(/^It whisks/);
    const split = {
      ...crab,
      ...acting(['Pour', 'It fills one'], ['Cup', 'It stops.'], ['Duck', 'It hides.']),
    };
    const entries = { Cup: { continues: true }, Duck: { section: 'reactions' } };
    expect(corrected(split, { entries }).sections).toMatchObject({
      actions: [{ name: 'Pour', text: 'It fills one Cup. It stops.' }],
      reactions: [{ name: 'Duck', text: 'It hides.' }],
    });
  });

  test('stops the build once it changes nothing, or its record is gone', () => {
    expect(() => corrected(crab, { ac: 14 })).toThrow('no longer change anything: cc:kettle-crab');
    expect(() => correct([], { 'cc:gone': { ac: 1 } })).toThrow('cc:gone');
  });
});

test('the two SRDs pair by name, word order or rename, and other books never do', () => {
  const old = ['Kettle Crab', 'Crab of Pots', 'Urn', 'Jug'].map((name) => monster('srd-2014', name));
  const revised = ['Kettle Crab', 'Pot Crab', 'Samovar'].map((name) => monster('srd-2024', name));
  const other = monster('cc', 'Jug');
  pairEditions([...old, other, ...revised], { Urn: 'Samovar' });
  expect([...old, other].map(({ counterpartId }) => counterpartId)).toEqual([
    ...revised.map(({ id }) => id),
    null,
    null,
  ]);
  expect(revised.map(({ counterpartId }) => counterpartId)).toEqual(old.slice(0, 3).map(({ id }) => id));
});

describe('habitats', () => {
  test('fold from environments, unless a row lists them all', () => {
    expect(foldHabitats(['sewer', 'caves', 'underworld', 'material-plane'])).toEqual([
      'Underground',
      'Urban',
    ]);
    expect(foldHabitats(Array(31).fill('forest'))).toEqual([]);
  });

  test('come from a counterpart, then our labels for an SRD creature, then a namesake', () => {
    const old = { ...monster('srd-2014'), habitats: ['Urban'] };
    const monsters = [
      old,
      { ...monster('srd-2024'), counterpartId: old.id },
      monster('srd-2024', 'Tin Polar Bear'),
      monster('cc'),
      monster('cc', 'Brass Polar Bear'),
    ];
    fillHabitats(monsters);
    expect(monsters.map(({ habitats }) => habitats)).toEqual([
      ['Urban'],
      ['Urban'],
      ['Arctic'],
      ['Urban'],
      [],
    ]);
  });
});
