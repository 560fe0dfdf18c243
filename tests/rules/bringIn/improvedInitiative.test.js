import { findingsIn, namesOf, ofKind, recordsIn, skippedIn } from '../../support/bringIn/reading';
import { INITIATIVE_EXPORT, initiativeBlock } from '../../support/bringIn/samples';

test('an export gives the latest copy of each monster, with NPCs as cards', () => {
  const cards = recordsIn(INITIATIVE_EXPORT, 'bosses');
  expect(namesOf(cards)).toEqual(['Slate Hound', 'Old Pike']);
  expect(cards[0]).toMatchObject({
    ...{
      size: 'Medium',
      type: 'elemental',
      subtype: 'earth, hound',
      alignment: 'neutral',
      crOverride: '1/2',
      initBonus: 4,
    },
    ...{
      ac: 14,
      acNote: 'natural armor',
      hp: 30,
      hpDice: '4d8 + 12',
      speed: '40 ft., burrow 10 ft.',
      saves: 'Con +5',
    },
    resistances: 'fire; piercing, slashing from nonmagical attacks',
    actions: [{ name: 'Gravel Spit (Recharge 5–6)', text: 'Each creature takes 7 (2d6) damage.' }],
  });
  expect(cards[1].description).toBe('Owes a debt.');
  expect(skippedIn(INITIATIVE_EXPORT)).toEqual([]);
});

test('an export gives spells, characters, and groups without the characters', () => {
  expect(recordsIn(INITIATIVE_EXPORT, 'spells')).toMatchObject([
    { name: 'Pebble', level: 1, school: 'Conjuration' },
  ]);
  expect(recordsIn(INITIATIVE_EXPORT, 'characters')).toMatchObject([
    { name: 'Wren', level: 4, maxHp: 30, currentHp: 12, initBonus: 4, notes: 'Owes Pike a boat.' },
  ]);
  expect(ofKind(findingsIn(INITIATIVE_EXPORT), 'groups')).toMatchObject([
    { record: { name: 'Quarry', tactics: 'Alpha: Slate Hound' }, members: [{ qty: 2 }] },
  ]);
});

test('tutorial and blank characters are skipped', () => {
  const sample = initiativeBlock({ Name: 'Shem', Player: 'player', HP: { Value: 11 }, AC: { Value: 18 } });
  const file = JSON.stringify({
    'PersistentCharacters.a': { StatBlock: sample },
    'PersistentCharacters.b': {},
  });
  expect(skippedIn(file).join('\n')).toMatch(/^Shem: .*tutorial.*\nNo name: .*blank/);
});

test('a block from the JSON editor has no name, and says so', () => {
  expect(findingsIn(JSON.stringify(initiativeBlock({ Name: undefined })))).toMatchObject([
    { record: { name: 'Unnamed monster', speed: '40 ft., burrow 10 ft.' }, doubts: ['It has no name.'] },
  ]);
});

test('an initiative modifier that repeats Dexterity is in doubt, unless the whole file does that', () => {
  const creatures = (count) =>
    Array.from({ length: count }, (_, at) => [`Creatures.${at}`, initiativeBlock({ InitiativeModifier: 1 })]);
  const first = (count) => findingsIn(JSON.stringify(Object.fromEntries(creatures(count))))[0];
  expect(first(1)).toMatchObject({
    record: { initBonus: 2 },
    doubts: [expect.stringContaining('meant as +1')],
  });
  expect(first(6)).toMatchObject({ record: { initBonus: null }, doubts: [] });
});
