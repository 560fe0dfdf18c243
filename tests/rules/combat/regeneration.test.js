import { everyEnemyIsDown, findIn } from '../../../app/rules/combat/fight';
import { summarise } from '../../../app/rules/combat/summary';
import { fallReminder, turnReminders } from '../../../app/rules/resolve/reminders';
import { readRegenerationAtZero } from '../../../app/rules/statblock/traits';
import { describeFull } from '../../support/content/builtContent';
import { hit, play } from '../../support/fights';
import { against, blocks, creatureOf, loaded, monster, propose, spellUse } from '../../support/resolving';

const slash = (amount) => hit('Troll', amount, { type: 'slashing' });
const fresh = against(monster('Troll', 'troll'));
const down = play(fresh, slash(99));
const fire = hit('Troll', 1, { type: 'fire' });
const isDefeated = (fight) => findIn(fight, 'Troll').defeated;

test('a troll at 0 HP keeps its turn, on which it regenerates or dies', () => {
  const turn = play(down, 'nextTurn');
  expect([turn.encounter.activeId, everyEnemyIsDown(turn)]).toEqual(['Troll', false]);
  const due = (fight) => turnReminders(fight, [findIn(fight, 'Troll')], creatureOf);
  expect(due(turn).map(({ title }) => title)).toEqual(['Regeneration', 'Dies']);
  const [risen, dead] = due(turn).map(({ use }) => propose(turn, use, [], loaded(1)).applied());
  expect(findIn(risen, 'Troll')).toMatchObject({ hp: 10, defeated: false });
  expect([due(risen), everyEnemyIsDown(dead)]).toEqual([[], true]);
});

test('fire since its last turn defeats it at 0 HP, before the fall or after', () => {
  expect(isDefeated(play(fresh, fire, slash(99)))).toBe(true);
  expect(isDefeated(play(down, fire))).toBe(true);
  expect(isDefeated(play(fresh, fire, 'nextTurn', 'nextTurn', slash(99)))).toBe(false);
  expect(isDefeated(play(down, { type: 'setDefeated', id: 'Troll', defeated: true }, slash(1)))).toBe(true);
});

test.each([
  ['damage has no type', fresh],
  [
    'it joined the fight with no word of its regeneration',
    against(monster('Troll', 'troll', 1, { regeneratesAtZero: null })),
  ],
])('it is defeated and skipped like any monster if %s, with an offer of its turn', (_, before) => {
  const felled = play(before, before === fresh ? hit('Troll', 99) : slash(99));
  expect([everyEnemyIsDown(felled), play(felled, 'nextTurn').encounter.activeId]).toEqual([true, 'Aria']);
  const { text, command } = fallReminder(before, felled, creatureOf);
  const turn = play(felled, command, 'nextTurn');
  expect([text, turn.encounter.activeId, findIn(turn, 'Troll').hp]).toEqual([
    'Troll may regenerate.',
    'Troll',
    0,
  ]);
  expect(isDefeated(play(turn, hit('Troll', 1)))).toBe(true);
});

test('no turn is offered to one that has it already, or that was burned', () => {
  const offers = [down, play(fresh, fire, hit('Troll', 99))].map((after) =>
    fallReminder(fresh, after, creatureOf),
  );
  expect(offers).toEqual([null, null]);
});

test('it is unconscious meanwhile', () => {
  const { lines } = propose(down, spellUse('Cael', 'Shocking Grasp'), ['Troll'], loaded(15));
  expect(lines[0].attack).toMatchObject({ mode: 'advantage', outcome: 'critical' });
});

test('it counts as defeated if the fight ends, or it is removed, while it is down', () => {
  for (const command of ['endCombat', { type: 'removeCombatant', id: 'Troll' }])
    expect(summarise(play(down, command))).toMatchObject({ defeated: ['Troll'], xp: 1800 });
});

test('a vampire, which needs 1 HP to regenerate, is defeated at 0', () => {
  expect(isDefeated(play(against(monster('Troll', 'vampire')), slash(999)))).toBe(true);
});

describeFull('other wordings of regeneration', () => {
  test('every creature that dies only by starting its turn at 0 HP is read so', () => {
    const says = ({ text }) => /if it starts its turn (with|at) 0 h/i.test(text) && !/at least 1/.test(text);
    const such = [...blocks.values()].filter(({ sections }) => sections.traits?.some(says));
    expect(such.length).toBeGreaterThan(30);
    expect(such.filter((block) => !readRegenerationAtZero(block)).map(({ id }) => id)).toEqual([]);
  });

  test('a lake troll takes both cold and fire', () => {
    const burned = play(against(monster('Troll', 'tob:lake-troll')), fire, slash(999));
    expect([burned, play(burned, hit('Troll', 1, { type: 'cold' }))].map(isDefeated)).toEqual([false, true]);
  });
});
