import * as fc from 'fast-check';
import { addDice, averageOf, formatDice, parseDice, rollD20, rollDice } from '../../app/rules/dice';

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

test.each([
  '',
  'd',
  '0d6',
  '2d0',
  '201d6',
  '1d1001',
  '1d6+10000',
  '10000',
  '2d6+',
  '150d8+51d6',
  '-1d4',
  '2d6 + STR',
  '1 2',
  null,
])('"%s" is refused', (text) => expect(parseDice(text)).toBeNull());

test.each([
  ['1d6 — 1', '1d6-1', 2],
  ['1d12 + 4 plus 1d8', '1d12+1d8+4', 15],
  ['4+1D8\u00a0+ 1d12', '1d8+1d12+4', 15],
  ['2d6 + 1 + d6 minus 3', '3d6-2', 8],
  ['1d20 ‒ 1d4 + 5', '1d20-1d4+5', 13],
  ['10 - 1d4', '10-1d4', 7],
  ['3 + 4', '7', 7],
])('the sum "%s" is %s, which averages %i', (text, written, average) => {
  expect([formatDice(parseDice(text)), averageOf(parseDice(text))]).toEqual([written, average]);
});

test('any sum rolls what its terms add up to, and reads back from its written form', () => {
  const term = fc.record({
    sign: fc.constantFrom('+', '-', '−', '–', '—'),
    count: fc.integer({ min: 1, max: 20 }),
    sides: fc.constantFrom(0, 4, 6, 20),
  });
  fc.assert(
    fc.property(fc.array(term, { maxLength: 8 }), (terms) => {
      const text = terms.map(({ sign, count, sides }) => ` ${sign} ${count}${sides ? `d${sides}` : ''}`);
      const most = terms.map(({ sign, count, sides }) => (sign === '+' ? 1 : -1) * count * (sides || 1));
      const dice = parseDice(`1d100${text.join('')}`);
      expect(rollDice(dice, (sides) => sides).total).toBe(
        Math.max(
          0,
          most.reduce((a, b) => a + b, 100),
        ),
      );
      expect(parseDice(formatDice(dice))).toEqual(dice);
    }),
  );
});

test('dice are added to dice', () => {
  const added = (dice, extra, times) => formatDice(addDice(parseDice(dice), parseDice(extra), times));
  expect([
    added('8d6', '1d6', 2),
    added('1d4+4', '5', 3),
    added('2d8', '1d6', 1),
    added('2d8', '1d6', 0),
  ]).toEqual(['10d6', '1d4+19', '2d8+1d6', '2d8']);
});

test('a critical hit doubles every kind of dice in a sum', () => {
  expect(rollDice(parseDice('1d12+1d8+4'), (sides) => sides, { critical: true })).toEqual({
    rolls: [12, 12, 8, 8],
    total: 44,
  });
});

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
