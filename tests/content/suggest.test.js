import fc from 'fast-check';
import { rateEncounter, ratingsOf } from '../../app/rules/group/difficulty';
import { belongTogether } from '../../app/rules/group/kinship';
import { candidatesIn, CREATURE_TYPES, suggestFoes } from '../../app/rules/group/suggest';
import terms from '../../app/rules/terms.json';
import { builtMonsters } from '../support/content/builtContent';
import { seededDie } from '../support/testApp';

const rows = builtMonsters().filter((row) => row.edition === '2014');
const named = (slug) => rows.find(({ id }) => id === `srd-2014:${slug}`);
const xpsOf = (lines) => lines.flatMap(({ row, qty }) => Array(qty).fill(row.xp));
const FOUR_AT_FIVE = [5, 5, 5, 5];

test('a suggestion has the difficulty, habitat and type that were asked for, and few enough foes to run', () =>
  fc.assert(
    fc.property(
      fc.record({
        habitat: fc.constantFrom(null, ...terms.habitats),
        type: fc.constantFrom(null, ...CREATURE_TYPES),
        edition: fc.constantFrom('2014', '2024'),
        place: fc.nat(2),
        levels: fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1, maxLength: 7 }),
        seed: fc.nat(),
      }),
      ({ habitat, type, edition, place, levels, seed }) => {
        const rating = ratingsOf(edition)[place];
        const candidates = candidatesIn(rows, { habitat, type });
        const lines = suggestFoes({ candidates, present: [], levels, edition, rating }, seededDie(seed));
        fc.pre(lines !== null);
        expect(rateEncounter({ xps: xpsOf(lines), levels, edition }).rating).toBe(rating);
        expect(xpsOf(lines).length).toBeLessThanOrEqual(levels.length * 2);
        for (const { row } of lines) {
          expect([row.type, null]).toContain(type);
          expect([...row.habitats, null]).toContain(habitat);
        }
      },
    ),
    { numRuns: 60 },
  ));

test.each(['2014', '2024'])('by the %s rules, every habitat has a fight for a usual party', (edition) => {
  const unfilled = terms.habitats.flatMap((habitat) =>
    ratingsOf(edition).flatMap((rating) => {
      const candidates = candidatesIn(rows, { habitat });
      const wanted = { candidates, present: [], levels: FOUR_AT_FIVE, edition, rating };
      return suggestFoes(wanted, seededDie()) ? [] : `${habitat} ${rating}`;
    }),
  );
  expect(unfilled).toEqual([]);
});

test.each([
  ['hobgoblin', 'goblin', true],
  ['bandit-captain', 'thug', true],
  ['wight', 'zombie', true],
  ['owlbear', 'roper', false],
  ['dire-wolf', 'giant-wolf-spider', false],
  ['giant-rat', 'giant-eagle', false],
  ['ogre', 'ogre-zombie', false],
])('%s and %s belong together: %s', (a, b, together) =>
  expect(belongTogether(named(a), named(b))).toBe(together),
);

test('what fills a group is kin to those in it, and a full group takes nothing', () => {
  const wanted = {
    candidates: candidatesIn(rows, {}),
    levels: FOUR_AT_FIVE,
    edition: '2014',
    rating: 'medium',
  };
  const present = [{ row: named('goblin'), qty: 4 }];
  const lines = suggestFoes({ ...wanted, present }, seededDie());
  expect(lines.map(({ row }) => belongTogether(named('goblin'), row))).not.toContain(false);
  expect(rateEncounter({ ...wanted, xps: xpsOf([...present, ...lines]) }).rating).toBe('medium');
  expect(suggestFoes({ ...wanted, present: [{ row: named('lich'), qty: 1 }] }, seededDie())).toBeNull();
});
