import { copies, fightOf, foe, hero, hit, namesIn, play } from '../../support/fights';
import { LIMITS } from '../../../app/rules/limits';
import { checkEdit } from '../../../app/rules/combat/entryForms';
import { everyEnemyIsDown, findIn } from '../../../app/rules/combat/fight';
import { lairAction, manualEntry } from '../../../app/rules/combat/recruits';
import { summarise } from '../../../app/rules/combat/summary';

const adding = (...recruits) => ({ type: 'addCombatants', recruits });
const remove = (id) => ({ type: 'removeCombatant', id });
const rename = (id, name) => ({ type: 'editCombatant', id, fields: { name } });

describe('numbers', () => {
  test.each([
    ['removed', remove('a0')],
    ['renamed', rename('a0', 'Chief')],
  ])('one that was typed is not given again once its owner is %s', (_, command) => {
    const fight = play(
      fightOf(copies('Rat', 2)),
      rename('a0', 'Rat 7'),
      command,
      adding(...copies('Rat', 1, 'b')),
    );
    expect(findIn(fight, 'b0').name).toBe('Rat 8');
  });

  test('a copy of the longest name can still be edited', () => {
    const [{ name }] = fightOf(copies('x'.repeat(LIMITS.name), 2)).combatants;
    expect(checkEdit({ name, side: 'enemy', ac: '9', hp: '1', maxHp: '2' }).value).toMatchObject({
      name,
      ac: 9,
    });
  });

  test('lair actions lose ties, and a second is numbered', () => {
    const fight = play(
      fightOf([hero('Aria', 20, { initBonus: -5 })]),
      adding(lairAction('one')),
      adding(lairAction('two')),
    );
    expect([namesIn(fight)[0], findIn(fight, 'two').name]).toEqual(['Aria', 'Lair action 2']);
  });
});

test('a defeated enemy whose row is removed still counts; one that is removed standing does not', () => {
  const fight = fightOf([hero('Aria', 20), foe('Ogre', 5, { xp: 450 }), foe('Wolf', 4, { xp: 50 })]);
  const tidied = play(fight, hit('Ogre', 99), remove('Ogre'), remove('Wolf'));
  expect(summarise(tidied)).toMatchObject({ defeated: ['Ogre'], xp: 450 });
  expect(everyEnemyIsDown(tidied)).toBe(true);
});

test('an entry without HP can be given some, or left without', () => {
  const fight = fightOf([manualEntry('door', { name: 'Door', side: 'enemy' })]);
  const edit = (maxHp) => {
    const fields = checkEdit({ name: 'Door', side: 'enemy', ac: '', maxHp }).value;
    return play(fight, { type: 'editCombatant', id: 'door', fields }, hit('door', 5)).combatants[0];
  };
  expect(edit('18')).toMatchObject({ hp: 13, maxHp: 18, noHp: false });
  expect(edit('')).toEqual(fight.combatants[0]);
});

test('Previous over a newcomer brings back a timer only on reaching the turn that ended it', () => {
  const duration = { kind: 'turn', edge: 'end', anchorId: 'B' };
  const poison = { type: 'addCondition', ids: ['C'], condition: 'Poisoned', duration };
  const lapsed = play(fightOf([foe('A', 20), foe('B', 15), foe('C', 5)]), poison, 'nextTurn', 'nextTurn');
  const onNewcomer = play(lapsed, adding(foe('New', 10)), 'previousTurn');
  expect(findIn(onNewcomer, 'C').conditions).toEqual([]);
  expect(findIn(play(onNewcomer, 'previousTurn'), 'C').conditions).toEqual(['Poisoned']);
});
