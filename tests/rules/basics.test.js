import fc from 'fast-check';
import { showDate } from '../../app/rules/dates';
import { createDie } from '../../app/rules/dice/die';
import { resolveEdition } from '../../app/rules/edition';
import { fold, readInteger } from '../../app/rules/text';

test.each([
  [' 12', 12],
  ['+2', 2],
  ['−1', -1],
  ['- 3', -3],
  ['-0', 0],
  ['1,200', 1200],
  ['１２', 12],
  ['  ', null],
  ['1.5', NaN],
  ['1,2', NaN],
  ['12a', NaN],
  ['1e3', NaN],
  ['-', NaN],
  ['1 2', NaN],
  ['١٢', 12],
  ['−۳', -3],
  ['१९', 19],
  ['١٬٢٠٠', 1200],
])('a typed %j reads as %p', (typed, value) => expect(readInteger(typed)).toBe(value));

test('folding ignores case, accents and apostrophes', () => expect(fold('Zoë’S')).toBe(fold("zoe's")));

test('a die stays on its faces, and redraws the words that would bias it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1000 }), fc.nat(2 ** 31 - 1), (sides, word) => {
      expect(createDie(() => word)(sides)).toBe((word % sides) + 1);
    }),
  );
  const words = [2 ** 32 - 1, 2 ** 32 - 16, 2 ** 32 - 17];
  expect(createDie(() => words.shift())(20)).toBe(20);
  expect(words).toEqual([]);
});

test('an entry outranks its campaign, which outranks the default', () => {
  expect(resolveEdition({ entry: '2014', campaign: '2024', fallback: '2024' })).toBe('2014');
  expect(resolveEdition({ entry: null, campaign: '2014', fallback: '2024' })).toBe('2014');
  expect(resolveEdition({ entry: null, campaign: null, fallback: '2024' })).toBe('2024');
});

test('a calendar day shows as itself', () => expect(showDate('2027-01-01')).toBe('1 Jan 2027'));
