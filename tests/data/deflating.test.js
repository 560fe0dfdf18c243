import fc from 'fast-check';
import { strFromU8 } from 'fflate';
import { deflateCombatants, inflateCombatants } from '../../app/data/repository/deflating';

const ROW =
  '{"id":"a","encounterId":"b","sourceType":"monster","inLair":false,"card":null,"updatedAt":"2027"}';

test('any text comes back as it was, however much of it the dictionary holds', () =>
  fc.assert(
    fc.property(
      fc.array(
        fc.oneof(
          fc.string({ unit: 'grapheme' }),
          fc.nat(ROW.length).map((at) => ROW.slice(at, -4)),
        ),
      ),
      fc.constantFrom(1, 2, 300),
      (parts, times) => {
        const text = parts.join('').repeat(times);
        expect(strFromU8(inflateCombatants(deflateCombatants(text)))).toBe(text);
      },
    ),
  ));

test('a stored fight still inflates, so the dictionary is unchanged', () => {
  expect(strFromU8(inflateCombatants(Buffer.from('gyarRIx0lYQ7YRFtuJG5Ui0A', 'base64')))).toBe(ROW);
});
