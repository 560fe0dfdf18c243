import * as fc from 'fast-check';
import { formatDice, parseDice, rollD20, rollDice } from '../../app/rules/dice';

const showing =
  (...faces) =>
  () =>
    faces.shift();
const anyDice = fc.record({
  count: fc.integer({ min: 1, max: 200 }),
  sides: fc.integer({ min: 1, max: 1000 }),
  bonus: fc.integer({ min: -9999, max: 9999 }),
});

test.each([
  ['2d6 + 2', 2, 6, 2],
  [' 2D10+4 ', 2, 10, 4],
  ['d20', 1, 20, 0],
  ['1d4 - 1', 1, 4, -1],
  ['1d4 − 1', 1, 4, -1],
  ['1d4–1', 1, 4, -1],
  ['1d4-0', 1, 4, 0],
  ['1', 0, 0, 1],
])('"%s" is read', (text, count, sides, bonus) => {
  expect(parseDice(text)).toEqual({ count, sides, bonus });
});

test.each(['', 'd', '0d6', '2d0', '201d6', '1d1001', '1d6+10000', '10000', '2d6+', '1d8+2d6', '1 2', null])(
  '"%s" is refused',
  (text) => expect(parseDice(text)).toBeNull(),
);

test('dice are written tightly, and read back the same', () => {
  expect(['2d10 + 4', '3d6', '1d4 − 1', '1'].map((text) => formatDice(parseDice(text)))).toEqual([
    '2d10+4',
    '3d6',
    '1d4-1',
    '1',
  ]);
  fc.assert(fc.property(anyDice, (dice) => void expect(parseDice(formatDice(dice))).toEqual(dice)));
});

test('a critical hit doubles the dice and not the bonus, and no total is below 0', () => {
  fc.assert(
    fc.property(anyDice, fc.boolean(), (dice, critical) => {
      const count = dice.count * (critical ? 2 : 1);
      expect(rollDice(dice, (sides) => sides, { critical })).toEqual({
        rolls: Array(count).fill(dice.sides),
        total: Math.max(0, count * dice.sides + dice.bonus),
      });
    }),
  );
});

test('flat damage rolls nothing, even on a critical hit', () => {
  expect(rollDice(parseDice('1'), showing(), { critical: true })).toEqual({ total: 1, rolls: [] });
});

test.each([
  ['normal', 7, [7]],
  ['advantage', 18, [7, 18]],
  ['disadvantage', 7, [7, 18]],
])('a %s d20 keeps %i', (mode, natural, rolls) => {
  expect(rollD20(-2, showing(7, 18), mode)).toEqual({ natural, rolls, total: natural - 2 });
});
