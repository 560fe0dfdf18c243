import { everyEnemyIsDown, findIn } from '../../../app/rules/combat/fight';
import { regenerationAtZero } from '../../../app/rules/combat/regeneration';
import { summarise } from '../../../app/rules/combat/summary';
import { fallReminder, turnReminders } from '../../../app/rules/resolve/reminders';
import { describeFull } from '../../support/content/builtContent';
import { hit, play } from '../../support/fights';
import { against, blocks, creatureOf, loaded, monster, propose, spellUse } from '../../support/resolving';

const slash = (amount) => hit('Troll', amount, { type: 'slashing' });
const fresh = against(monster('Troll', 'troll'));
const down = play(fresh, slash(99), { type: 'awaitRegeneration', ids: ['Troll'] });
const fire = hit('Troll', 1, { type: 'fire' });
const isOffered = (before, ...commands) =>
  fallReminder(before, play(before, ...commands), creatureOf)?.label === 'Not dead';

test('a troll that is given its turn at 0 HP regenerates or dies on it', () => {
  const turn = play(down, 'nextTurn');
  expect([turn.encounter.activeId, everyEnemyIsDown(turn)]).toEqual(['Troll', false]);
  const due = (fight) => turnReminders(fight, [findIn(fight, 'Troll')], creatureOf);
  expect(due(turn).map(({ title }) => title)).toEqual(['Regeneration', 'Dies']);
  const [risen, dead] = due(turn).map(({ use }) => propose(turn, use, [], loaded(1)).applied());
  expect(findIn(risen, 'Troll')).toMatchObject({ hp: 10, defeated: false });
  expect([due(risen), everyEnemyIsDown(dead)]).toEqual([[], true]);
});

test.each([
  ['damage with no type', fresh, hit('Troll', 99)],
  ['slashing', fresh, slash(99)],
  ['a blow while it is down', down, slash(1)],
])('%s defeats it like any monster, with an offer of its turn', (_, before, blow) => {
  const felled = play(before, blow);
  expect([everyEnemyIsDown(felled), play(felled, 'nextTurn').encounter.activeId]).toEqual([true, 'Aria']);
  const { text, command } = fallReminder(before, felled, creatureOf);
  const turn = play(felled, command, 'nextTurn');
  expect([text, turn.encounter.activeId, findIn(turn, 'Troll').hp]).toEqual([
    'Troll may regenerate.',
    'Troll',
    0,
  ]);
});

test('no turn is offered after fire since its last turn, or to one that was defeated already', () => {
  expect(isOffered(play(fresh, fire), slash(99))).toBe(false);
  expect(isOffered(down, fire)).toBe(false);
  expect(isOffered(play(fresh, slash(99)), slash(1))).toBe(false);
  expect(isOffered(play(fresh, fire, 'nextTurn', 'nextTurn'), slash(99))).toBe(true);
});

test('nor when Chill Touch fells it', () => {
  const weak = play(fresh, slash(83));
  const felled = propose(weak, spellUse('Cael', 'Chill Touch'), ['Troll'], loaded(15)).applied();
  expect([findIn(felled, 'Troll').hp, fallReminder(weak, felled, creatureOf)]).toEqual([0, null]);
});

test('it is unconscious meanwhile', () => {
  const { lines } = propose(down, spellUse('Cael', 'Shocking Grasp'), ['Troll'], loaded(15));
  expect(lines[0].attack).toMatchObject({ mode: 'advantage', outcome: 'critical' });
});

test('it counts as defeated if the fight ends, or it is removed, while it is down', () => {
  for (const command of ['endCombat', { type: 'removeCombatant', id: 'Troll' }])
    expect(summarise(play(down, command))).toMatchObject({ defeated: ['Troll'], xp: 1800 });
});

test('a vampire, which needs 1 HP to regenerate, is offered no turn', () => {
  expect(isOffered(against(monster('Troll', 'vampire')), slash(999))).toBe(false);
});

describeFull('other wordings of regeneration', () => {
  test('every creature that dies only by starting its turn at 0 HP is read so', () => {
    const says = ({ text }) => /if it starts its turn (with|at) 0 h/i.test(text) && !/at least 1/.test(text);
    const such = [...blocks.values()].filter(({ sections }) => sections.traits?.some(says));
    expect(such.length).toBeGreaterThan(30);
    expect(
      such.map(({ id }) => id).filter((id) => !regenerationAtZero(creatureOf(monster('M', id)))),
    ).toEqual([]);
  });

  test('a lake troll takes both cold and fire', () => {
    const burned = play(against(monster('Troll', 'tob:lake-troll')), fire);
    expect(isOffered(burned, slash(999))).toBe(true);
    expect(isOffered(burned, hit('Troll', 999, { type: 'cold' }))).toBe(false);
  });
});
