import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { equal } from '../../app/rules/equal';

test.each([
  [{ a: undefined }, { b: 1 }, false],
  [[], {}, false],
  [['x'], { 0: 'x' }, false],
  [{ a: null }, {}, false],
  [{ a: undefined }, {}, true],
])('equal(%j, %j) is %p, either way round', (a, b, same) => {
  expect([equal(a, b), equal(b, a)]).toEqual([same, same]);
});

test('two values are equal exactly when they would be stored alike', () => {
  const { value } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 2 },
      fc.constantFrom(null, 0, ''),
      fc.array(tie('value'), { maxLength: 1 }),
      fc.dictionary(fc.constantFrom('0', 'a', 'constructor'), fc.option(tie('value'), { nil: undefined }), {
        maxKeys: 2,
      }),
    ),
  }));
  const stored = (each) => JSON.parse(JSON.stringify(each));
  fc.assert(
    fc.property(value, value, (a, b) => equal(a, b) === isDeepStrictEqual(stored(a), stored(b))),
    { numRuns: 2000 },
  );
});
