// A small catalogue in the built one's shape. The text and figures are invented for the tests.
import { identity, monster } from './fixtureRecords';
import { fixtureSpells } from './fixtureSpells';

const MONSTER_INDEX =
  'id name edition source counterpartId cr xp size type alignment habitats ac hp initBonus';
const ITEM_INDEX = 'id name edition source counterpartId type rarity attunement';
const SPELL_INDEX = 'id name edition source counterpartId level school concentration ritual classes';

const item = (id, name, fields) => ({
  ...identity(id, name),
  type: 'Wondrous Item',
  typeNote: '',
  attunement: false,
  attunementNote: '',
  ...fields,
});

const strike2014 = (name, bonus, damage) => ({
  name,
  text: `Melee Weapon Attack: +${bonus} to hit, reach 5 ft., one target. Hit: ${damage} damage.`,
});
const strike2024 = (name, bonus, damage) => ({
  name,
  text: `Melee Attack Roll: +${bonus}, reach 5 ft. Hit: ${damage} damage.`,
});

const goblin = {
  cr: '1/4',
  size: 'Small',
  subtype: 'goblinoid',
  habitats: ['Forest', 'Hills'],
  ac: 15,
  initBonus: 2,
  abilities: { str: 8, dex: 14, con: 10, int: 10, wis: 8, cha: 8 },
  skills: 'Stealth +6',
  senses: 'darkvision 60 ft., passive Perception 9',
  languages: 'Common, Goblin',
};
const scurry = { name: 'Scurry', text: 'The goblin slips 10 feet away from whoever is nearest.' };

const dragon = {
  cr: '17',
  size: 'Huge',
  type: 'dragon',
  alignment: 'chaotic evil',
  habitats: ['Mountain'],
  ac: 19,
  hp: 256,
  hpDice: '19d12 + 133',
  speed: '40 ft., fly 80 ft.',
  abilities: { str: 27, dex: 10, con: 25, int: 16, wis: 13, cha: 21 },
  saves: 'Dex +6, Con +13',
  skills: 'Perception +13',
  senses: 'blindsight 60 ft., passive Perception 23',
  languages: 'Common, Draconic',
  immunities: 'fire',
  legendaryUses: 3,
  legendaryIntro: 'The dragon has 3 legendary actions a round, taken after other turns.',
};
const dragonSections = (strike) => ({
  traits: [{ name: 'Legendary Resistance (3/Day)', text: 'The dragon shrugs off a failed save.' }],
  actions: [
    strike('Bite', 14, '19 (2d10 + 8) piercing'),
    {
      name: 'Fire Breath (Recharge 5–6)',
      text: 'Flame fills a 60-foot cone: 63 (18d6) fire damage, halved by a DC 21 Dexterity save.',
    },
  ],
  legendary: [
    { name: 'Glare', text: 'The dragon picks out one creature that is hiding.' },
    { name: 'Gust (Costs 2 Actions)', text: 'A wingbeat deals 15 (2d6 + 8) bludgeoning damage nearby.' },
  ],
});

/** Sorted by name, as the built catalogue is. */
export const fixtureMonsters = [
  monster('srd-2014:adult-red-dragon', 'Adult Red Dragon', {
    ...dragon,
    counterpartId: 'srd-2024:adult-red-dragon',
    acNote: 'natural armor',
    sections: dragonSections(strike2014),
  }),
  monster('srd-2024:adult-red-dragon', 'Adult Red Dragon', {
    ...dragon,
    counterpartId: 'srd-2014:adult-red-dragon',
    subtype: 'chromatic',
    initBonus: 12,
    sections: dragonSections(strike2024),
  }),
  monster('tob2:barrow-queen', 'Barrow Queen', {
    cr: '9',
    type: 'undead',
    alignment: 'lawful evil',
    ac: 17,
    hp: 135,
    hpDice: '18d8 + 54',
    speed: '30 ft., fly 30 ft. (hover)',
    abilities: { str: 16, dex: 10, con: 16, int: 14, wis: 10, cha: 18 },
    resistances: 'cold, fire; bludgeoning, piercing, and slashing from nonmagical attacks',
    immunities: 'necrotic, poison',
    vulnerabilities: 'radiant',
    conditionImmunities: 'charmed, poisoned',
    legendaryUses: 2,
    legendaryIntro: 'The queen has 2 legendary actions a round, taken after other turns.',
    sections: {
      traits: [{ name: 'Grave Goods', text: 'She carries:\n• a cold crown\n• a bent sceptre' }],
      actions: [
        strike2014('Sceptre', 7, '12 (2d8 + 3) bludgeoning'),
        { name: 'Dirge (Recharge 6)', text: 'Those who hear it take 28 (8d6) psychic damage.' },
      ],
      reactions: [{ name: 'Affront', text: 'Whoever strikes the queen takes 3 (1d6) cold damage.' }],
      legendary: [{ name: 'Drift', text: 'The queen floats 15 feet.' }],
    },
  }),
  monster('srd-2014:goblin', 'Goblin', {
    ...goblin,
    counterpartId: 'srd-2024:goblin-warrior',
    type: 'humanoid',
    alignment: 'neutral evil',
    acNote: 'leather armor, shield',
    hp: 7,
    hpDice: '2d6',
    sections: { traits: [scurry], actions: [strike2014('Cleaver', 4, '5 (1d6 + 2) slashing')] },
  }),
  monster('srd-2024:goblin-warrior', 'Goblin Warrior', {
    ...goblin,
    counterpartId: 'srd-2014:goblin',
    type: 'fey',
    alignment: 'chaotic neutral',
    hp: 10,
    hpDice: '3d6',
    gear: 'Cleaver, Shield',
    sections: { actions: [strike2024('Cleaver', 4, '5 (1d6 + 2) Slashing')], bonusActions: [scurry] },
  }),
  monster('srd-2024:lamplighter', 'Lamplighter', {
    cr: '1/8',
    size: 'Medium or Small',
    type: 'humanoid',
    alignment: 'neutral',
    habitats: ['Urban'],
    ac: 11,
    hp: 9,
    hpDice: '2d8',
    sections: { actions: [strike2024('Pole', 2, '3 (1d6) Bludgeoning')] },
  }),
  monster('srd-2014:marsh-lurker', 'Marsh Lurker', {
    cr: '1/2',
    size: 'Large',
    type: 'beast',
    habitats: ['Swamp'],
    ac: 12,
    hp: 22,
    hpDice: '4d10',
    initBonus: -1,
    abilities: { str: 15, dex: 8, con: 10, int: 2, wis: 10, cha: 5 },
    sections: { actions: [strike2014('Jaws', 4, '7 (1d10 + 2) piercing')] },
  }),
  monster('tob2:will-o-the-cafe', "Will-o'-the-Café", {
    cr: '0',
    size: 'Tiny',
    type: 'fey',
    alignment: '',
    ac: 10,
    hp: 2,
    hpDice: '1d4',
    sections: { traits: [{ name: 'Aroma', text: 'Sleepers within 10 feet wake up.' }] },
  }),
];

export const fixtureItems = [
  item('srd-2014:bag-of-holding', 'Bag of Holding', {
    counterpartId: 'srd-2024:bag-of-holding',
    rarity: 'uncommon',
    description: 'This sack is roomier than it looks. Finding something in it takes an action.',
  }),
  item('srd-2024:bag-of-holding', 'Bag of Holding', {
    counterpartId: 'srd-2014:bag-of-holding',
    rarity: 'uncommon',
    description: 'This sack is roomier than it looks. Finding something in it takes a *Utilize* action.',
  }),
  item('srd-2024:flask-of-weathers', 'Flask of Weathers', {
    type: 'Potion',
    rarity: 'varies',
    description: [
      'Uncork the flask and roll.',
      '',
      '| d4 | Weather |',
      '| --- | --- |',
      '| 1–2 | Drizzle for 1d4 hours |',
      '| 3 | Fog |',
      '| 4 | Hail |',
    ].join('\n'),
  }),
  item('srd-2014:grudge-blade', 'Grudge Blade', {
    type: 'Weapon',
    typeNote: 'longsword',
    rarity: 'very rare',
    attunement: true,
    attunementNote: 'by a fighter',
    description:
      'This sword deals an extra 1d6 damage to whoever last hurt you.\n\n' +
      '***Curse.*** While attuned to the sword, you cannot accept an apology.',
  }),
  item('vom:tinkers-ring', "Tinker's Ring", {
    type: 'Ring',
    rarity: 'common',
    attunement: true,
    description: 'The ring hums beside anything that is about to break.',
  }),
];

const lazy = (value) => async () => ({ default: value });

function table(records, indexFields) {
  const columns = indexFields.split(' ').map((field) => [field, records.map((record) => record[field])]);
  return { index: () => Object.fromEntries(columns), shardSize: records.length, shards: [lazy(records)] };
}

const source = (key, title, short, licence) => ({
  key,
  title,
  short,
  licence,
  monsters: fixtureMonsters.filter((record) => record.source === key).length,
  items: fixtureItems.filter((record) => record.source === key).length,
  spells: fixtureSpells.filter((record) => record.source === key).length,
});

export const fixtureContent = {
  kind: 'full',
  sources: [
    source('srd-2024', 'System Reference Document 5.2', 'SRD 5.2', 'CC-BY-4.0'),
    source('srd-2014', 'System Reference Document 5.1', 'SRD 5.1', 'CC-BY-4.0'),
    source('tob2', 'Tome of Beasts 2', 'ToB 2', 'OGL 1.0a'),
    source('vom', 'Vault of Magic', 'VoM', 'OGL 1.0a'),
  ],
  monsters: table(fixtureMonsters, MONSTER_INDEX),
  items: table(fixtureItems, ITEM_INDEX),
  spells: table(fixtureSpells, SPELL_INDEX),
  attribution: lazy([{ title: 'Test catalogue', text: 'These entries were invented for the tests.' }]),
};
