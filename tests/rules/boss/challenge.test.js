import fc from 'fast-check';
import { estimateCr } from '../../../app/rules/boss/challenge';
import { CR_BANDS, crValue } from '../../../app/rules/boss/crBands';
import { rateEncounter } from '../../../app/rules/group/difficulty';

describe('the estimated CR', () => {
  const boss = { hp: 150, ac: 15, dpr: 40, attackBonus: 6, saveDc: null };
  const rate = (fields) => estimateCr({ ...boss, ...fields });

  test.each(CR_BANDS.map((band, at) => [band.cr, band, CR_BANDS[at + 1] ?? band]))(
    'the band of CR %s ends at its figures',
    (cr, { hp, dpr }, next) => {
      expect(estimateCr({ hp, dpr })).toMatchObject({ defensive: { cr }, offensive: { cr }, cr });
      expect(estimateCr({ hp: hp + 1, dpr: dpr + 1 })).toMatchObject({
        defensive: { cr: next.cr },
        offensive: { cr: next.cr },
      });
    },
  );

  test('only whole pairs of points are steps, and steps stop at the ends', () => {
    expect([12, 13, 14, 15, 16, 17].map((ac) => rate({ ac }).defensive.cr)).toEqual([
      '5',
      '5',
      '6',
      '6',
      '6',
      '7',
    ]);
    expect(rate({ hp: 7, ac: 1 }).defensive.cr).toBe('0');
    expect(rate({ hp: 9999, ac: 40 }).defensive.cr).toBe('30');
  });

  test('the higher of attack and DC counts, and a tie goes up', () => {
    expect(rate({ saveDc: 17 })).toMatchObject({ offensive: { cr: '7' }, average: 6.5, cr: '7' });
    expect(rate({ saveDc: 9 }).offensive.cr).toBe('6');
    expect(estimateCr({ hp: 6, dpr: 14 }).cr).toBe('1/2');
  });

  const between = (min, max) => fc.integer({ min, max });
  const anyBoss = fc.record({
    hp: between(1, 1000),
    ac: between(1, 38),
    dpr: between(1, 400),
    attackBonus: between(-10, 28),
    saveDc: fc.option(between(1, 38)),
  });

  test('is a listed CR between its two sides, and none is nearer their average', () =>
    fc.assert(
      fc.property(anyBoss, (figures) => {
        const { defensive, offensive, cr } = estimateCr(figures);
        const [low, high] = [defensive.cr, offensive.cr].map(crValue).sort((a, b) => a - b);
        const distance = (rating) => Math.abs(crValue(rating) - (low + high) / 2);
        expect(distance(cr)).toBe(Math.min(...CR_BANDS.map((band) => distance(band.cr))));
        expect(crValue(cr) >= low && crValue(cr) <= high).toBe(true);
      }),
    ));

  test('never falls when AC, attack bonus or save DC rises', () =>
    fc.assert(
      fc.property(
        anyBoss,
        fc.constantFrom('ac', 'attackBonus', 'saveDc'),
        between(1, 2),
        (figures, key, more) => {
          const raised = estimateCr({ ...figures, [key]: figures[key] + more });
          expect(crValue(raised.cr)).toBeGreaterThanOrEqual(crValue(estimateCr(figures).cr));
        },
      ),
    ));

  test('needs HP and damage', () => expect([rate({ hp: 0 }), rate({ dpr: null })]).toEqual([null, null]));
});

describe('difficulty', () => {
  const rate = (edition, xps, levels = [5, 5, 5, 5]) => rateEncounter({ xps, levels, edition });

  test.each([
    ['2014', 999, 'trivial'],
    ['2014', 1000, 'easy'],
    ['2014', 2000, 'medium'],
    ['2014', 4399, 'hard'],
    ['2014', 4400, 'deadly'],
    ['2024', 2000, 'low'],
    ['2024', 2001, 'moderate'],
    ['2024', 4400, 'high'],
    ['2024', 4401, 'beyond high'],
  ])('in %s, %i XP is %s for four of level 5', (edition, xp, rating) => {
    expect(rate(edition, [xp]).rating).toBe(rating);
  });

  test('only 2014 multiplies, by the crowd and the size of the party', () => {
    const times = (count, party = 4, edition = '2014') =>
      rate(edition, Array(count).fill(100), Array(party).fill(1)).multiplier;
    expect([1, 2, 3, 6, 7, 10, 11, 14, 15].map((count) => times(count))).toEqual([
      1, 1.5, 2, 2, 2.5, 2.5, 3, 3, 4,
    ]);
    expect([times(15, 2), times(1, 3), times(1, 5), times(1, 6), times(9, 4, '2024')]).toEqual([
      5, 1, 1, 0.5, 1,
    ]);
  });

  test.each([
    ['2014', ['trivial', 'easy', 'medium', 'hard', 'deadly']],
    ['2024', ['low', 'moderate', 'high', 'beyond high']],
  ])(
    'in %s, another monster never makes it easier, nor a level harder, and order is nothing',
    (edition, scale) => {
      const anyXp = fc.constantFrom(...CR_BANDS.slice(0, 14).map((band) => band.xp));
      const anyLevels = fc.array(fc.integer({ min: 1, max: 19 }), { minLength: 1, maxLength: 8 });
      const rank = (xps, levels) => scale.indexOf(rate(edition, xps, levels).rating);
      fc.assert(
        fc.property(
          fc.array(anyXp, { minLength: 1, maxLength: 16 }),
          anyXp,
          anyLevels,
          (xps, extra, levels) => {
            const usual = rank(xps, levels);
            expect(usual).toBeGreaterThanOrEqual(0);
            expect(rank([...xps, extra], levels)).toBeGreaterThanOrEqual(usual);
            expect(rank(xps, [levels[0] + 1, ...levels.slice(1)])).toBeLessThanOrEqual(usual);
            expect(rank(xps.toReversed(), levels.toReversed())).toBe(usual);
          },
        ),
      );
    },
  );

  test('never guesses a level', () => {
    expect([rate('2024', [50], [5, null]), rate('2024', [50], [])]).toEqual([null, null]);
  });
});
