import { countedAs, pluralOf } from '../../app/rules/plural';

test.each([
  ['Scout', 'Scouts'],
  ['Dire Wolf', 'Dire Wolves'],
  ['Harpy', 'Harpies'],
  ['Monkey', 'Monkeys'],
  ['Lich', 'Liches'],
  ['Giant Octopus', 'Giant Octopuses'],
  ['Watchman', 'Watchmen'],
  ['Orc Shaman', 'Orc Shamans'],
  ['Lizardfolk', 'Lizardfolk'],
  ['Swarm of Rats', 'Swarms of Rats'],
  ['Potion of Healing (Greater)', 'Potions of Healing (Greater)'],
  ['Boots of Speed', 'Boots of Speed'],
  ['Arrow +1', 'Arrows +1'],
  ['🐉', '🐉'],
])('several of %s are %s', (one, many) => expect(pluralOf(one)).toBe(many));

test('one is not counted', () =>
  expect([countedAs(1, 'Ogre'), countedAs(6, 'Scout')]).toEqual(['Ogre', '6 Scouts']));
