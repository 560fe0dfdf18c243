import { stateInFight } from '../../../app/rules/combat/characters/state';
import { findIn } from '../../../app/rules/combat/fight';
import { rowName, rowsOf } from '../../../app/rules/combat/mobs';
import { combatantKind } from '../../../app/rules/kinds/combatant';
import { check } from '../../../app/rules/records/fields';
import { copies, fightOf, foe, hero, hit, play, setupOf } from '../../support/fights';

const shape = foe('Ape', null, { ac: 9, hp: 50, maxHp: 50, defences: [{ effect: 'immune', type: 'cold' }] });
const change = (id, wildShape) => ({ type: 'takeForm', id, shape, wildShape });
const after = (edition, ...commands) =>
  findIn(play(fightOf([hero('A', 10, { level: 5 })], edition), ...commands), 'A');
const OWN = { form: null, ac: 12, maxHp: 20, defences: [] };

test('in 2014 a form has its own HP, and damage past them carries over', () => {
  const hurt = after('2014', hit('A', 3), change('A'), hit('A', 10), hit('A', 9, { type: 'cold' }));
  expect(hurt).toMatchObject({ hp: 40, maxHp: 50, ac: 9, form: { name: 'Ape' } });
  expect(check(combatantKind.schema, hurt)).toEqual({ value: hurt });
  expect(stateInFight(hurt)).toMatchObject({ currentHp: 17, maxHpChange: 0 });
  expect(after('2014', hit('A', 3), change('A'), hit('A', 54))).toMatchObject({ ...OWN, hp: 13 });
});

test('a 2014 monster whose form falls is not defeated', () => {
  const fight = play(fightOf([foe('B', 1)], '2014'), change('B'), hit('B', 50));
  expect(findIn(fight, 'B')).toMatchObject({ ...OWN, hp: 20, defeated: false });
});

test('2024 Polymorph gives temporary HP, and ends with them or takes them away', () => {
  expect(after('2024', change('A'), hit('A', 10))).toMatchObject({ hp: 20, tempHp: 40, ac: 9 });
  expect(after('2024', change('A'), hit('A', 54))).toMatchObject({ ...OWN, hp: 16 });
  for (const ending of [{ type: 'dropForm', id: 'A' }, 'endCombat'])
    expect(after('2024', change('A'), ending)).toMatchObject({ ...OWN, hp: 20, tempHp: 0 });
});

test('2024 Wild Shape outlasts its temporary HP, and ends on being incapacitated', () => {
  const wounded = [change('A', true), hit('A', 8)];
  expect(after('2024', ...wounded)).toMatchObject({ hp: 17, tempHp: 0, ac: 9 });
  const stun = { type: 'addCondition', ids: ['A'], condition: 'Stunned' };
  expect(after('2024', ...wounded, stun)).toMatchObject({ ...OWN, hp: 17 });
});

describe.each(['2014', '2024'])('a %s Polymorph with a caster', (edition) => {
  const cast = (id) => ({ ...change(id), byId: 'Mage' });
  const formsAfter = (...commands) =>
    play(fightOf([hero('A', 10), hero('B', 9), hero('Mage', 8)], edition), ...commands)
      .combatants.filter(({ form }) => form)
      .map(({ id }) => id);

  test.each([
    ['a lost save', [hit('Mage', 1), { type: 'answerConcentration', id: 'Mage', kept: false }], []],
    ['the caster’s fall', [hit('Mage', 20)], []],
    ['another spell', [{ type: 'startConcentration', id: 'Mage', name: 'Bless' }], []],
    ['a second casting', [cast('B')], ['B']],
  ])('ends with %s', (_, commands, left) => {
    expect(formsAfter(cast('A'), hit('Mage', 1), 'nextTurn')).toEqual(['A']);
    expect(formsAfter(cast('A'), ...commands)).toEqual(left);
  });
});

test('one of a mob that changes form gets its own row', () => {
  const mob = play(
    setupOf([]),
    { type: 'addCombatants', recruits: copies('Rat', 3), shareRolls: true },
    'beginCombat',
  );
  expect(rowsOf(play(mob, change('a1')).combatants).map(rowName)).toEqual(['Rat ×2', 'Rat 2']);
});

test.each([
  ['Wild Shape', 'Unconscious', false],
  ['Wild Shape', 'Stunned', true],
  ['Polymorph', 'Unconscious', true],
])('2014 %s, on being %s, lasts: %s', (means, condition, lasts) => {
  const struck = { type: 'addCondition', ids: ['A'], condition };
  const { form, hp } = after('2014', change('A', means === 'Wild Shape'), hit('A', 5), struck);
  expect([Boolean(form), hp]).toEqual([lasts, lasts ? 45 : 20]);
});

test('Exhaustion 4 halves a 2014 form’s maximum too, whichever came first', () => {
  const tire = (level) => ({ type: 'setExhaustion', ids: ['A'], level });
  for (const both of [
    [tire(4), change('A')],
    [change('A'), tire(4)],
  ]) {
    expect(after('2014', ...both, 'nextTurn')).toMatchObject({ hp: 25, maxHp: 25 });
    expect(after('2014', ...both, tire(3))).toMatchObject({ hp: 25, maxHp: 50 });
    expect(after('2014', ...both, hit('A', 27))).toMatchObject({ form: null, hp: 8, maxHp: 10 });
    expect(after('2014', ...both, tire(3), hit('A', 25))).toMatchObject({ form: null, hp: 10, maxHp: 20 });
  }
});

describe.each(['2014', '2024'])('the caster of a %s Polymorph', (edition) => {
  const cast = { ...change('A'), byId: 'Mage' };
  const conditionsAfter = (...commands) =>
    findIn(play(fightOf([hero('A', 10), hero('Mage', 8)], edition), cast, ...commands), 'Mage').conditions;

  test('stops concentrating when the form ends, and not before', () => {
    expect(conditionsAfter(hit('A', 49), 'nextTurn')).toEqual(['Concentrating']);
    expect(conditionsAfter(cast)).toEqual(['Concentrating']);
    for (const ending of [hit('A', 50), { type: 'dropForm', id: 'A' }, change('A', true)])
      expect(conditionsAfter(ending)).toEqual([]);
  });
});
