import fc from 'fast-check';
import { heldBy, holdersIn, withGiven, withHeld } from '../../../app/rules/items/holders';

test('holders are read as people type them', () =>
  expect(holdersIn(' Aria x2,Borin (3), Max , the mule × 10,')).toEqual([
    { name: 'Aria', qty: 2 },
    { name: 'Borin', qty: 3 },
    { name: 'Max', qty: 1 },
    { name: 'the mule', qty: 10 },
  ]));

test('a count of none drops the holder, however their name is spelt', () =>
  expect(withHeld('Éowyn ×2, Borin', 'eowyn', 0)).toBe('Borin'));

test('giving to one never takes from another', () => {
  const NAMES = ['Aria', 'Borin, the Bold', 'Unit 7', 'Rex', '🐉'];
  const share = fc.record({ name: fc.constantFrom(...NAMES), qty: fc.integer({ min: 1, max: 20 }) });
  fc.assert(
    fc.property(fc.array(share), (shares) => {
      const line = withGiven('', shares);
      for (const name of NAMES) {
        const given = shares.filter((each) => each.name === name).reduce((sum, { qty }) => sum + qty, 0);
        expect(heldBy(line, name)).toBe(given);
      }
    }),
  );
});
