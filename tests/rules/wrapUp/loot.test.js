import { afterMilestone, afterXp } from '../../../app/rules/wrapUp/levels';
import { dealtOut, itemFinder, readLoot, withoutGiveaway } from '../../../app/rules/wrapUp/loot';

const find = itemFinder(
  ['Potion of Healing', 'Potion of Healing (Greater)', 'Shield, +1'].map((name) => ({ name })),
);
const read = (text) => {
  const { gold, things } = readLoot(text, find);
  return [gold, ...things.map((thing) => (thing.item ? `item: ${thing.text}` : thing.text))];
};

test.each([
  ['2 potions of healing', [0, 'item: 2 Potions of Healing']],
  ['- Potion of Healing x3\r\n• a Shield, +1.', [0, 'item: 3 Potions of Healing', 'item: Shield, +1']],
  ['2x Potion of Healing (Greater): in the well', [0, 'item: 2 Potions of Healing (Greater)']],
  ['1,200 gp\n30 gold pieces\n50 sp', [1230, '50 sp']],
  ['50 gp, a Potion of Healing, and a map', [50, 'item: Potion of Healing', 'a map']],
  ['A chest with 200 gp\nA ruby worth 50 gp', [200, 'A chest', 'A ruby worth 50 gp']],
  ['A comb, bent and rusty', [0, 'A comb, bent and rusty']],
  ['A ring (cursed)\nA map: it is forged\nA key - opens the vault', [0, 'A ring', 'A map', 'A key']],
  ['A mask\n\nSecret: the mask is alive', [0, 'A mask']],
  ['\n \n', [0]],
])('loot typed as %j', (text, expected) => expect(read(text)).toEqual(expected));

test.each([
  ['A map that leads to a trap', 'A map'],
  ['A forged map', 'A map'],
  ['A cursed emerald, really a phylactery', 'An emerald'],
  ['3 poisoned apples', '3 apples'],
  ['A ring, cursed', 'A ring'],
  ['A booby-trapped chest', 'A chest'],
  ['A star-forged blade', 'A star-forged blade'],
  ['A ring forged in dragonfire', 'A ring forged in dragonfire'],
  ['The Sword That Was Broken', 'The Sword That Was Broken'],
  ['A comb, bent and rusty', 'A comb, bent and rusty'],
])('the note has %j as %j', (text, told) => expect(withoutGiveaway(text)).toBe(told));

test('five potions among two go three and two', () =>
  expect(dealtOut(5, ['A', 'B']).map(({ qty }) => qty)).toEqual([3, 2]));

test.each([
  [{ xp: null, level: 5 }, 725, { xp: 7225, level: 5 }],
  [{ xp: 2600, level: 3 }, 100, { xp: 2700, level: 4 }],
  [{ xp: 0, level: 5 }, 300, { xp: 300, level: 5 }],
  [{ xp: null, level: null }, 900, { xp: 900, level: null }],
])('%j with %i XP more is %j', (character, award, after) => expect(afterXp(character, award)).toEqual(after));

test('a milestone stops at 20, and a running total keeps up', () => {
  expect(afterMilestone({ xp: null, level: 20 })).toEqual({ xp: null, level: 20 });
  expect(afterMilestone({ xp: 950, level: 3 })).toEqual({ xp: 2700, level: 4 });
});
