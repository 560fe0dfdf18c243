import * as fc from 'fast-check';
import { abilityModifier, readSaves, splitRollable } from '../../../app/rules/statblock/rollable';

const rollsIn = (text) => splitRollable(text).filter((piece) => piece.dice || 'toHit' in piece);

test('bonuses and dice become pieces of their own', () => {
  expect(splitRollable('Attack: +4 to hit. Hit: 5 (1d6 + 2) Fire damage for 1d4 days.')).toEqual([
    { text: 'Attack: ' },
    { text: '+4 to hit', toHit: 4 },
    { text: '. Hit: ' },
    { text: '5 (1d6 + 2) Fire damage', dice: { count: 1, sides: 6, bonus: 2 }, type: 'fire' },
    { text: ' for ' },
    { text: '1d4', dice: { count: 1, sides: 4, bonus: 0 }, type: null },
    { text: ' days.' },
  ]);
});

test('a 2024 attack roll is found without the words "to hit"', () => {
  expect(rollsIn('Melee Attack Roll: −1, reach 5 ft.')).toEqual([{ text: '−1', toHit: -1 }]);
});

test.each(['1 fire damage', '+2 to AC', '1d4 × 10 feet', '2d6+STR', '9999d6', 'add6 and 3rd20', ''])(
  'nothing rolls in "%s"',
  (text) => expect(rollsIn(text)).toEqual([]),
);

test('the pieces always join back into the text', () => {
  const scraps = ['2d6', '+', '3', ' ', '(', ')', 'fire', ' to hit', 'Attack: ', '\n', 'İ', '🐉'];
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...scraps), maxLength: 30 }), (text) => {
      const texts = splitRollable(text).map((piece) => piece.text);
      expect(texts.join('')).toBe(text);
      expect(texts).not.toContain('');
    }),
    { numRuns: 1000 },
  );
});

test('a modifier rounds down', () => {
  expect([1, 9, 10, 11, 30].map(abilityModifier)).toEqual([-5, -1, 0, 0, 10]);
});

test.each(['Dex +6, Con +13, Cha -1', 'dexterity: 6; CON + 13; Cha. –1'])(
  'the saves "%s" replace those modifiers only',
  (saves) => {
    const abilities = { str: 18, dex: 10, con: 10, int: 7, wis: 12, cha: 10 };
    expect(readSaves({ saves, abilities })).toEqual({ str: 4, dex: 6, con: 13, int: -2, wis: 1, cha: -1 });
  },
);
