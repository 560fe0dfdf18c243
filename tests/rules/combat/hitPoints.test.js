import { fightOf, foe, hero, hit, play } from '../../support/fights';
import { waitingSaves } from '../../../app/rules/combat/effects/saves';
import { isStable, workOutDamage } from '../../../app/rules/combat/hitPoints';

const after = (recruit, ...commands) => play(fightOf([recruit]), ...commands).combatants[0];
const heal = (amount) => ({ type: 'healDamage', ids: ['A'], amount });
const temp = (amount) => ({ type: 'grantTempHp', ids: ['A'], amount });
const condition = (name) => ({ type: 'addCondition', ids: ['A'], condition: name });
const save = (natural) => ({ type: 'makeDeathSave', id: 'A', natural });

test('temporary HP goes first, does not stack and is not healed', () => {
  expect(after(hero('A'), temp(5), hit('A', 8))).toMatchObject({ hp: 17, tempHp: 0 });
  expect(after(hero('A'), temp(5), temp(3)).tempHp).toBe(5);
  expect(after(hero('A'), temp(5), hit('A', 8), heal(99))).toMatchObject({ hp: 20, tempHp: 0 });
});

test('a monster at 0 is defeated, and healing revives it', () => {
  expect(after(foe('A'), hit('A', 25))).toMatchObject({ hp: 0, defeated: true });
  expect(after(foe('A'), hit('A', 25), heal(3))).toMatchObject({ hp: 3, defeated: false });
});

describe('damage types', () => {
  const NONMAGICAL = 'from nonmagical attacks';
  const defences = [
    ['immune', 'poison'],
    ['resistant', 'cold'],
    ['vulnerable', 'fire'],
    ['resistant', 'acid'],
    ['vulnerable', 'acid'],
    ['resistant', 'slashing', NONMAGICAL],
  ].map(([effect, type, when]) => ({ effect, type, when }));
  const target = foe('A', 1, { defences });

  test.each([
    [null, {}, 27],
    ['poison', {}, 0],
    ['cold', {}, 13],
    ['cold', { saved: true }, 6],
    ['fire', { saved: true }, 26],
    ['acid', { saved: true }, 12],
    ['slashing', {}, 27],
    ['slashing', { met: [NONMAGICAL] }, 13],
  ])('27 %s with %j comes to %i', (type, options, total) => {
    expect(workOutDamage(target, { parts: [{ amount: 27, type }], ...options }).total).toBe(total);
  });

  test('Petrified resists everything, and does not stack with another resistance', () => {
    const stone = { ...target, conditions: ['Petrified'] };
    const totals = [null, 'cold', 'poison'].map(
      (type) => workOutDamage(stone, { parts: [{ amount: 27, type }] }).total,
    );
    expect(totals).toEqual([13, 13, 0]);
  });

  test('each type of a mixed hit meets its own defence', () => {
    const parts = [
      [5, 'cold'],
      [5, 'cold'],
      [4, 'poison'],
      [3, 'force'],
    ].map(([amount, type]) => ({ amount, type }));
    expect(workOutDamage(target, { parts })).toMatchObject({
      total: 8,
      reasons: ['resistant to cold', 'immune to poison'],
    });
  });
});

describe('concentration', () => {
  test.each([
    ['2024', 7, 10],
    ['2024', 23, 11],
    ['2024', 90, 30],
    ['2014', 90, 45],
  ])('in %s, %i damage is DC %i', (edition, amount, dc) => {
    const fight = play(
      fightOf([hero('A', 1, { hp: 99, maxHp: 99 })], edition),
      condition('Concentrating'),
      hit('A', amount),
    );
    expect(waitingSaves(fight)).toMatchObject([{ dc }]);
  });

  test.each([
    hit('A', 20),
    ...['Incapacitated', 'Paralyzed', 'Petrified', 'Stunned', 'Unconscious'].map(condition),
  ])('ends on %j', (command) => {
    expect(after(hero('A'), condition('Concentrating'), command).conditions).not.toContain('Concentrating');
  });
});

describe('death saves', () => {
  const down = (...commands) => after(hero('A'), hit('A', 20), ...commands);

  test('three successes stabilise, and damage ends that with a failure', () => {
    expect(isStable(down(save(9), save(10), save(15), save(19)))).toBe(true);
    expect(down(save(9), save(10), save(15), save(19), hit('A', 1))).toMatchObject({
      successes: 0,
      failures: 1,
    });
  });

  test('a natural 1 or a critical hit is two failures, and three kill', () => {
    expect(down(save(1))).toMatchObject({ failures: 2, defeated: false });
    expect(down(save(2), hit('A', 1, { critical: true }))).toMatchObject({ failures: 3, defeated: true });
  });

  test('a natural 20 restores 1 HP, and healing clears them', () => {
    expect(down(save(2), save(20))).toMatchObject({ hp: 1, failures: 0 });
    expect(down(save(2), save(12), heal(4))).toMatchObject({ hp: 4, failures: 0, successes: 0 });
  });

  test('massive damage is what is left over reaching the maximum', () => {
    const massive = (amount) =>
      workOutDamage(hero('A', 1, { hp: 6, tempHp: 2 }), { parts: [{ amount }] }).massive;
    expect([massive(27), massive(28)]).toEqual([false, true]);
  });
});
