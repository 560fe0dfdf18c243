import { describeCommand, sideEffects } from '../../../app/rules/combat/commands';
import { addEffect, startConcentration } from '../../../app/rules/combat/effects';
import { answerTo, waitingSaves } from '../../../app/rules/combat/effects/saves';
import { chipText, describeEffect } from '../../../app/rules/combat/effects/words';
import { findIn } from '../../../app/rules/combat/fight';
import { workOutDamage } from '../../../app/rules/combat/hitPoints';
import { copies, fightOf, foe, hero, hit, play } from '../../support/fights';

const trio = (edition) => fightOf([hero('A', 20), foe('B', 15), foe('C', 10)], edition);
const give = (ids, condition, duration, rest) => ({
  type: 'addCondition',
  ids: [...ids],
  condition,
  duration,
  ...rest,
});
const MINUTE = { kind: 'rounds', rounds: 10 };
const THIS_TURN = { kind: 'turn', edge: 'end', anchorId: 'A', thisTurn: true };
const [NEXT, PREVIOUS] = ['nextTurn', 'previousTurn'];
const conditions = (fight) => fight.combatants.map((each) => each.conditions.join());

test.each([
  [MINUTE, THIS_TURN],
  [THIS_TURN, MINUTE],
])('Poisoned twice lasts as long as the longer', (first, second) => {
  const fight = play(trio(), give('B', 'Poisoned', first), give('B', 'Poisoned', second));
  expect(chipText(fight, findIn(fight, 'B'), 'Poisoned')).toBe('Poisoned · 10');
  expect(conditions(play(fight, NEXT))).toEqual(['', 'Poisoned', '']);
  expect(conditions(play(fight, { type: 'removeCondition', ids: ['B'], condition: 'Poisoned' }))[1]).toBe('');
});

test('a level of exhaustion for this turn leaves the others', () => {
  const level = give('A', 'Exhaustion');
  const fight = play(trio(), level, level, give('A', 'Exhaustion', THIS_TURN));
  const levels = [fight, play(fight, NEXT), play(fight, NEXT, PREVIOUS)].map(
    (at) => findIn(at, 'A').exhaustion,
  );
  expect(levels).toEqual([3, 2, 3]);
});

describe('a caster holding two Paralyzed', () => {
  const holding = (duration) =>
    addEffect(startConcentration(trio(), { id: 'A', name: 'Hold Person', duration }), {
      ...{ ids: ['B', 'C'], name: 'Hold Person', conditions: ['Paralyzed'] },
      ...{ byId: 'A', concentration: true, save: { ability: 'wis', dc: 14 } },
    });

  test.each([
    { type: 'answerConcentration', id: 'A', kept: false },
    { type: 'removeCondition', ids: ['A'], condition: 'Concentrating' },
    { type: 'removeCombatant', id: 'A' },
    hit('A', 20),
    give('A', 'Stunned'),
    give('A', 'Concentrating'),
  ])('lets both go on %j, and the log says so', (command) => {
    const after = play(holding(), command);
    expect(conditions(after).slice(-2)).toEqual(['', '']);
    expect(sideEffects(command, holding(), after).slice(-2)).toEqual([
      'B: Paralyzed ends',
      'C: Paralyzed ends',
    ]);
  });

  test('lets both go when the spell runs out, and Previous holds them again', () => {
    const fight = holding(THIS_TURN);
    expect(conditions(play(fight, NEXT))).toEqual(['', '', '']);
    expect(play(fight, NEXT, PREVIOUS)).toEqual(fight);
  });

  test('says where the effect came from and what ends it', () => {
    const fight = holding();
    expect(chipText(fight, findIn(fight, 'A'), 'Concentrating')).toBe('Concentrating: Hold Person');
    expect(describeEffect(fight, findIn(fight, 'B').effects[0])).toBe(
      'Hold Person, from A. A DC 14 Wis save at the end of each turn ends it. Ends when A stops concentrating.',
    );
  });

  test('has a save come due with its ability and DC, which Previous and Next do not ask again once failed', () => {
    const asked = play(holding(), NEXT, NEXT);
    expect(waitingSaves(asked)).toMatchObject([{ combatant: { id: 'B' }, ability: 'wis', dc: 14 }]);
    expect(waitingSaves(play(asked, PREVIOUS))).toEqual([]);
    const failed = play(asked, answerTo(waitingSaves(asked)[0], false), PREVIOUS, NEXT);
    expect(waitingSaves(failed)).toEqual([]);
    expect(waitingSaves(play(failed, NEXT, NEXT, NEXT)).map(({ combatant }) => combatant.id)).toEqual([
      'B',
      'C',
    ]);
  });
});

test('three hits on someone concentrating are three saves, and losing one ends the rest', () => {
  const fight = play(trio(), give('A', 'Concentrating'), hit('A', 1), hit('A', 2), hit('A', 3));
  const answering = (kept) => waitingSaves(play(fight, answerTo(waitingSaves(fight)[0], kept))).length;
  expect([waitingSaves(fight).length, answering(true), answering(false)]).toEqual([3, 2, 0]);
});

test.each([
  ['2014', 0],
  ['2024', 5],
])('in %s, 10 poison damage to the Petrified is %i', (edition, total) => {
  const fight = play(trio(edition), give('B', 'Petrified'));
  const parts = [{ amount: 10, type: 'poison' }];
  expect(workOutDamage(findIn(fight, 'B'), { parts, edition }).total).toBe(total);
  expect(findIn(play(fight, hit('B', 10, { type: 'poison' })), 'B').hp).toBe(20 - total);
});

test('Dodging lasts until each bearer’s next turn starts, and Surprised until it ends', () => {
  const turns = (condition) => {
    const fight = play(trio(), give('AB', condition));
    return [1, 2, 3].map((count) =>
      conditions(play(fight, ...Array(count).fill(NEXT)))
        .map(Boolean)
        .slice(0, 2),
    );
  };
  expect(turns('Dodging').join(' ')).toBe('true,false true,false false,false');
  expect(turns('Surprised').join(' ')).toBe('false,true false,false false,false');
});

describe('the log gives what happened', () => {
  const line = (fight, command) => describeCommand(command, fight, play(fight, command));

  test('to healing past the maximum', () =>
    expect(line(play(trio(), hit('A', 3)), { type: 'healDamage', ids: ['A'], amount: 50 })).toBe(
      '3 healing to A (17 → 20)',
    ));

  test('to nine targets', () => {
    const rats = copies('Rat', 9);
    const targets = rats.map(({ id }, at) => ({ id, saved: at < 2 }));
    expect(line(fightOf(rats), { type: 'dealDamage', targets, parts: [{ amount: 9, type: 'fire' }] })).toBe(
      '4 fire damage to 2 targets, 9 fire damage to 7 targets',
    );
  });
});
