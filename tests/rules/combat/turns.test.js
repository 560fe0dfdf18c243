import { fightOf, foe, hero, hit, LEGENDARY, namesIn, play, setupOf } from '../../support/fights';
import { LIMITS } from '../../../app/rules/limits';
import { waitingSaves } from '../../../app/rules/combat/effects/saves';
import { chipText } from '../../../app/rules/combat/effects/words';
import { awaitsRecharge } from '../../../app/rules/combat/counters';
import { everyEnemyIsDown, findIn } from '../../../app/rules/combat/fight';
import { lairAction } from '../../../app/rules/combat/recruits';
import { canGoBack } from '../../../app/rules/combat/turns';

const trio = () => fightOf([hero('A', 20), foe('B', 15), foe('C', 10)]);
const turn = ({ encounter }) => `${encounter.activeId} ${encounter.round}`;
const add = (...recruits) => ({ type: 'addCombatants', recruits });
const remove = (id) => ({ type: 'removeCombatant', id });
const poison = (duration) => ({ type: 'addCondition', ids: ['A'], condition: 'Poisoned', duration });
const poisoned = (fight) => findIn(fight, 'A').conditions.includes('Poisoned');
const NEXT = 'nextTurn';

describe('order', () => {
  test('ties go to the higher bonus, a lair action loses them, and zero and below are valid', () => {
    const recruits = [
      lairAction('lair'),
      foe('Low', -2),
      foe('Slow', 20, { initBonus: -3 }),
      foe('Nil', 0),
      foe('Quick', 20),
    ];
    expect(namesIn(setupOf(recruits))).toEqual(['Quick', 'Slow', 'Lair action', 'Nil', 'Low']);
  });

  test('Roll all keeps typed numbers, and can leave the party blank', () => {
    const typed = play(setupOf([hero('A'), hero('B'), foe('C')]), {
      type: 'setInitiative',
      id: 'A',
      initiative: 0,
    });
    const rolled = play(typed, { type: 'rollAll', rollEnemiesOnly: true });
    expect(rolled.combatants.map(({ id, initiative }) => [id, initiative])).toEqual([
      ['B', null],
      ['C', expect.any(Number)],
      ['A', 0],
    ]);
    expect(findIn(play(rolled, 'beginCombat'), 'B').initiative).toBeGreaterThan(0);
  });

  test('a number is never changed or reused, and a character joins once', () => {
    const goblin = (id) => foe('Goblin', 5, { id });
    const fight = play(
      trio(),
      add(goblin('g1'), goblin('g2')),
      remove('g2'),
      add(goblin('g3'), hero('A', 3, { id: 'again' })),
    );
    expect(namesIn(play(fight, add(foe('B', 1, { id: 'b2' })))).sort()).toEqual([
      'A',
      'B',
      'B 2',
      'C',
      'Goblin 1',
      'Goblin 3',
    ]);
  });

  test('a fight refuses more than its limit', () => {
    const horde = Array.from({ length: LIMITS.combatants }, (_, n) => foe('Rat', 1, { id: `rat${n}` }));
    expect(() => play(trio(), add(...horde))).toThrow('at most 300 combatants');
  });
});

describe('turns', () => {
  test('Next and Previous skip the defeated across rounds', () => {
    const fight = play(trio(), hit('C', 99), NEXT, NEXT);
    expect(turn(fight)).toBe('A 2');
    expect(turn(play(fight, 'previousTurn'))).toBe('B 1');
    expect(canGoBack(trio())).toBe(false);
  });

  test('a character at 0 HP keeps their turn, and with everyone defeated Next does nothing', () => {
    expect(turn(play(trio(), hit('A', 20), NEXT, NEXT, NEXT))).toBe('A 2');
    const over = play(fightOf([foe('B', 2), foe('C', 1)]), hit('B', 99), hit('C', 99));
    expect(play(over, NEXT)).toEqual(over);
  });

  test('removing the active combatant passes the turn, into the next round if it was last', () => {
    expect(turn(play(trio(), NEXT, remove('B')))).toBe('C 1');
    expect(turn(play(trio(), NEXT, NEXT, remove('C')))).toBe('A 2');
  });

  test('a lair action is not an enemy standing', () => {
    expect(
      everyEnemyIsDown(play(trio(), add(lairAction('lair')), hit('B', 99), hit('C', 99), hit('lair', 5))),
    ).toBe(true);
  });
});

describe('timers', () => {
  /** The turn on which the poison is first found gone. */
  function endsOn(start) {
    let fight = start;
    for (let guard = 0; guard < 20 && poisoned(fight); guard += 1) fight = play(fight, NEXT);
    return turn(fight);
  }
  const until = (edge, anchorId) => poison({ kind: 'turn', edge, anchorId });

  test.each([
    ['2 rounds', [NEXT, poison({ kind: 'rounds', rounds: 2 })], 'B 3'],
    ['the start of a later turn', [until('start', 'C')], 'C 1'],
    ['the end of a later turn', [until('end', 'B')], 'C 1'],
    ['the end of the active one’s next turn', [until('end', 'A')], 'B 2'],
    ['the end of this turn', [poison({ kind: 'turn', edge: 'end', anchorId: 'A', thisTurn: true })], 'B 1'],
    ['an anchor who is defeated', [until('end', 'B'), hit('B', 99)], 'C 1'],
    ['an anchor who is removed', [until('start', 'B'), remove('B')], 'C 1'],
    ['a last anchor who is removed', [until('end', 'C'), remove('C')], 'A 2'],
  ])('%s', (_, commands, expected) => expect(endsOn(play(trio(), ...commands))).toBe(expected));

  test('the chip counts rounds down', () => {
    const fight = play(trio(), poison({ kind: 'rounds', rounds: 2 }), NEXT, NEXT);
    expect([fight, play(fight, NEXT)].map((at) => chipText(at, findIn(at, 'A'), 'Poisoned'))).toEqual([
      'Poisoned · 2',
      'Poisoned · 1',
    ]);
  });

  test('a save is asked for at the end of the turn, once a round even if the order is edited', () => {
    const asked = play(trio(), poison({ kind: 'save' }), NEXT);
    expect(waitingSaves(asked)).toMatchObject([{ effect: { conditions: ['Poisoned'] } }]);
    const answer = (saved) => ({ type: 'answerSave', id: 'A', effectId: 1, saved });
    expect(
      waitingSaves(play(asked, answer(false), { type: 'moveCombatant', id: 'A', to: 1 }, NEXT, NEXT)),
    ).toEqual([]);
    expect(poisoned(play(asked, answer(true)))).toBe(false);
  });
});

describe('counters', () => {
  const lair = () => fightOf([hero('A', 20), foe('D', 15, { counters: LEGENDARY }), hero('C', 10)]);
  const spend = (name) => ({ type: 'spendCounter', id: 'D', name });
  const counter = (fight, at) => findIn(fight, 'D').counters[at];

  test('legendary actions refill at the start of its turn, once a round', () => {
    const refilled = play(lair(), spend('Legendary'), NEXT);
    expect(counter(refilled, 0).used).toBe(0);
    expect(
      counter(play(refilled, NEXT, spend('Legendary'), { type: 'moveCombatant', id: 'D', to: 2 }, NEXT), 0)
        .used,
    ).toBe(1);
  });

  test('a spent recharge gets one roll on each later turn', () => {
    const offered = (fight) => awaitsRecharge(counter(fight, 1), fight.encounter.tick);
    const spent = play(lair(), NEXT, spend('Breath'));
    const later = play(spent, NEXT, NEXT, NEXT);
    const roll = (face) => play(later, { type: 'rollRecharge', id: 'D', name: 'Breath', face });
    expect([spent, later, roll(4)].map(offered)).toEqual([false, true, false]);
    expect([counter(roll(4), 1).used, counter(roll(5), 1).used]).toEqual([1, 0]);
  });
});
