import { findIn } from '../../../app/rules/combat/fight';
import { activeRow, mobOnOffer, rowName, rowsOf } from '../../../app/rules/combat/mobs';
import { summarise } from '../../../app/rules/combat/summary';
import { copies, fightOf, foe, hero, hit, namesIn, play, setupOf } from '../../support/fights';

const drag = (id, to) => ({ type: 'moveCombatant', id, to });
const type = (id, initiative) => ({ type: 'setInitiative', id, initiative });
const add = (recruits, options) => ({ type: 'addCombatants', recruits, ...options });
const blanks = (count) => Array.from({ length: count }, (_, at) => foe(`R${at}`));
const numbers = (fight, except) =>
  fight.combatants.filter(({ id }) => id !== except).map((each) => each.initiative);
const descending = (list) => [...list].sort((a, b) => b - a);
const rows = (fight) => rowsOf(fight.combatants).map(rowName);
const [BEGIN, NEXT, PREVIOUS] = ['beginCombat', 'nextTurn', 'previousTurn'];

/** Who acts on each of the next so many turns, with the round. */
function turns(start, count) {
  let fight = start;
  return Array.from({ length: count }, () => {
    fight = play(fight, NEXT);
    return `${rowName(activeRow(fight))}:${fight.encounter.round}`;
  }).join(' ');
}

describe('only a row moved by hand is out of number order', () => {
  test('a 7 dragged above an 18 leaves the 18 in its place when Begin rolls the rest', () => {
    const typed = play(setupOf([foe('A'), foe('B'), ...blanks(10)]), type('A', 18), type('B', 7));
    const fight = play(typed, drag('B', 0), BEGIN);
    expect(namesIn(fight)[0]).toBe('B');
    expect(numbers(fight, 'B')).toEqual(descending(numbers(fight, 'B')));
  });

  test('a drag while all are blank is sorted by Begin', () => {
    const fight = play(setupOf([hero('A'), ...blanks(8)]), drag('R7', 0), BEGIN);
    expect(numbers(fight)).toEqual(descending(numbers(fight)));
  });

  test('a blank that was dragged among the numbers stays there', () => {
    const setup = setupOf([foe('A', 12), foe('B', 8), hero('Aria', null, { initBonus: 20 })]);
    expect(namesIn(play(setup, drag('Aria', 1), BEGIN))).toEqual(['A', 'Aria', 'B']);
  });

  test('with a 7 at the top, a newcomer at 9 goes below the 12s and acts in this round', () => {
    const setup = setupOf([foe('A', 12, { initBonus: 1 }), foe('B', 12), foe('C', 7)]);
    const fight = play(setup, drag('C', 0), BEGIN, add([foe('N', 9)]));
    expect(turns(fight, 4)).toBe('A:1 B:1 N:1 C:2');
  });

  test.each([BEGIN, 'rollAll'])(
    'a tie that was settled by dragging is kept by %s, and others go by bonus',
    (command) => {
      const tied = (name, initiative, initBonus) => foe(name, initiative, { initBonus, typed: true });
      const setup = play(setupOf([tied('A', 40, 3), tied('B', 40, 0), ...blanks(2)]), drag('B', 0));
      const fight = play(
        setup,
        add([tied('Slow', 30, 0), tied('Quick', 30, 5), tied('Top', 41, 0)]),
        command,
      );
      expect(namesIn(fight).slice(0, 5)).toEqual(['Top', 'B', 'A', 'Quick', 'Slow']);
    },
  );

  test('an imported order keeps its stray, and seats a newcomer among the rest', () => {
    const { encounter, combatants } = fightOf([foe('A', 18), foe('B', 12), foe('C', 7)]);
    const imported = { encounter, combatants: [combatants[2], combatants[0], combatants[1]] };
    expect(namesIn(play(imported, add([foe('N', 9)])))).toEqual(['C', 'A', 'B', 'N']);
  });

  test('characters who await initiative are above twenty rolled zombies', () => {
    const fight = play(
      setupOf([]),
      add([...copies('Zombie', 20), hero('A'), hero('B')], { rollEnemies: true }),
    );
    expect(namesIn(fight).slice(0, 2)).toEqual(['A', 'B']);
  });
});

describe('a change of order costs nobody a turn and gives nobody two', () => {
  const onThird = () => play(fightOf([...'ABCDE'].map((name, at) => foe(name, 20 - at))), NEXT, NEXT);

  test.each([
    ['the active one is set to 1', [type('C', 1)], 'D:1 E:1 A:2 B:2 D:2 E:2 C:2'],
    ['the active one moves down', [drag('C', 3)], 'D:1 E:1 A:2 B:2 D:2 C:2 E:2'],
    ['the active one moves to the top', [drag('C', 0)], 'D:1 E:1 C:2 A:2 B:2 D:2 E:2'],
    ['one who waits moves to the top', [drag('E', 0)], 'E:1 D:1 E:2 A:2 B:2 C:2 D:2'],
    ['one who acted moves to the foot', [drag('A', 4)], 'D:1 E:1 B:2 C:2 D:2 E:2 A:2'],
    [
      'the active one moves and leaves',
      [type('C', 1), { type: 'removeCombatant', id: 'C' }],
      'E:1 A:2 B:2 D:2 E:2 A:3 B:3',
    ],
    [
      'newcomers join after a move',
      [type('C', 1), add([foe('X', 30), foe('Y', 5)])],
      'D:1 E:1 Y:1 X:2 A:2 B:2 D:2',
    ],
  ])('when %s', (_, commands, expected) => expect(turns(play(onThird(), ...commands), 7)).toBe(expected));

  test('Previous goes back through the turns as they were played', () => {
    const moved = play(onThird(), type('C', 1));
    expect(play(moved, NEXT, NEXT, NEXT, PREVIOUS, PREVIOUS, PREVIOUS)).toEqual(moved);
  });
});

describe('a mob', () => {
  const setup = () =>
    play(setupOf([hero('A', 30), hero('Z', -30)]), add(copies('Rat', 12), { shareRolls: true }));
  const begun = () => play(setup(), BEGIN);

  test('is one row and one turn, in the order of its numbers, for as long as one stands', () => {
    expect(namesIn(begun()).slice(1, -1)).toEqual(copies('Rat', 12).map((_, at) => `Rat ${at + 1}`));
    expect(turns(play(begun(), hit('a0', 99)), 3)).toBe('Rat ×12:1 Z:1 A:2');
    expect(turns(play(begun(), ...copies('Rat', 12).map(({ id }) => hit(id, 99))), 2)).toBe('Z:1 A:2');
  });

  test('moves and re-rolls as one, and keeps its turn when its first member leaves', () => {
    expect(rows(play(begun(), drag('a5', 0)))).toEqual(['Rat ×12', 'A', 'Z']);
    expect(rows(play(begun(), type('a5', -40)))).toEqual(['A', 'Z', 'Rat ×12']);
    const fight = play(begun(), NEXT, { type: 'removeCombatant', id: 'a0' });
    expect([rowName(activeRow(fight)), turns(fight, 1)]).toEqual(['Rat ×11', 'Z:1']);
  });

  test('ends each member’s effects with its one turn', () => {
    const dodge = { type: 'addCondition', ids: ['a7'], condition: 'Dodging' };
    expect(findIn(play(begun(), dodge, NEXT), 'a7').conditions).toEqual([]);
  });

  test('splits, and those who have acted do not act again', () => {
    expect(rows(play(begun(), { type: 'splitMob', id: 'a0', size: 6 }))).toEqual([
      'A',
      'Rat ×6',
      'Rat ×6',
      'Z',
    ]);
    const left = play(begun(), NEXT, NEXT, { type: 'leaveMob', id: 'a2' }, drag('a2', 3));
    expect(turns(left, 4)).toBe('A:2 Rat ×11:2 Z:2 Rat 3:2');
  });

  test('is offered for four, takes in more of its kind in setup, and forms from one typed number', () => {
    const apart = (count) => play(setupOf([]), add(copies('Rat', count), { rollEnemies: true }));
    expect([3, 4].map((count) => mobOnOffer(apart(count))?.length)).toEqual([undefined, 4]);
    const shared = play(
      apart(4),
      { type: 'shareRolls', on: true },
      add(copies('Rat', 1, 'b'), { shareRolls: true }),
    );
    expect([rows(shared), new Set(numbers(shared)).size]).toEqual([['Rat ×5'], 1]);
    expect(rows(play(shared, { type: 'shareRolls', on: false }))).toHaveLength(5);
    expect(rows(play(apart(3), type('a0', 30), type('a2', 30)))).toEqual(['Rat ×2', 'Rat 2']);
  });

  test('forms when one is given the number that another rolled, but never by a chance tie', () => {
    const rolled = play(setupOf([]), add(copies('Rat', 25), { rollEnemies: true }));
    expect(rows(play(rolled, BEGIN))).toHaveLength(25);
    expect(rows(play(rolled, type('a0', rolled.combatants.at(-1).initiative)))).toContain('Rat ×2');
  });

  test.each([{ side: 'ally' }, { ac: 17 }])('loses a member who is edited to %j', (fields) =>
    expect(rows(play(begun(), { type: 'editCombatant', id: 'a4', fields }))).toEqual([
      'A',
      'Rat ×11',
      'Rat 5',
      'Z',
    ]),
  );
});

test('an ally acts next even if the active row has moved down in its turn', () => {
  const fight = fightOf([hero('A', 20), foe('B', 10)]);
  expect(turns(play(fight, type('A', 1), add([foe('Wolf')], { actNext: true })), 3)).toBe('Wolf:1 B:1 B:2');
});

test('allies act straight after the turn under way, and give no XP', () => {
  const wolves = copies('Wolf', 2, 'w', { side: 'ally', xp: 50 });
  const fight = play(
    fightOf([hero('A', 20), foe('B', 20, { initBonus: -1 })]),
    add(wolves, { actNext: true }),
  );
  expect(turns(fight, 4)).toBe('Wolf ×2:1 B:1 A:2 Wolf ×2:2');
  expect(summarise(play(fight, hit('w0', 99))).xp).toBe(0);
});
