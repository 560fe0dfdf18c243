import { describeCommand } from '../../../app/rules/combat/commands';
import { noDecisions, resolveUse } from '../../../app/rules/resolve/resolve';
import { actionSummary, lineSummary } from '../../../app/rules/resolve/summaries';
import { createThrows } from '../../../app/rules/resolve/throws';
import { actionOf, creatureFromAttacks, tappedAction } from '../../../app/rules/resolve/uses';
import { fightOf, hero, play } from '../../support/fights';
import { creatureOf, entryUse, loaded, monster, propose } from '../../support/resolving';

const tough = (name, fields) => hero(name, 5, { ac: 15, hp: 100, maxHp: 100, ...fields });
const given = (id, condition) => ({ type: 'addCondition', ids: [id], condition });
const lair = (edition) =>
  fightOf(
    [monster('Dragon', 'adult-red-dragon', 20), tough('Aria', { initiative: 6 }), tough('Borin')],
    edition,
  );
const attackOf = (fight, name, die, decisions) =>
  propose(fight, entryUse(fight, 'Dragon', name), ['Aria'], die, decisions);

test('a Multiattack is shared among its targets, and leaves a roar at everyone to a switch', () => {
  const fight = lair();
  const result = propose(
    fight,
    entryUse(fight, 'Dragon', 'Multiattack'),
    ['Aria', 'Borin'],
    loaded([10, 1, 10]),
  );
  expect(
    result.lines.map(({ swing, target, attack, damage }) => [
      swing.action.name,
      target.name,
      attack.outcome,
      damage,
    ]),
  ).toEqual([
    ['Bite', 'Aria', 'hit', 12],
    ['Claw', 'Aria', 'miss', undefined],
    ['Claw', 'Borin', 'hit', 10],
  ]);
  expect(result.switches).toContainEqual({ text: 'With Frightful Presence', on: false });
  expect(describeCommand(result.command, fight, result.applied())).toBe(
    'Dragon: Multiattack. Aria 100 → 88, Borin 100 → 90',
  );
  expect(
    attackOf(fight, 'Multiattack', loaded(10), { switches: { 'With Frightful Presence': true } }).of('Aria')
      .conditions,
  ).toEqual(['Frightened']);
});

test('a button shows all of an attack’s damage', () => {
  expect(actionSummary(entryUse(lair(), 'Dragon', 'Bite').action)).toBe('+14 · 2d10+8 piercing + 2d6 fire');
});

test('typing one part of the damage keeps the other, and its own type', () => {
  const fight = play(lair(), {
    type: 'editCombatant',
    id: 'Aria',
    fields: { defences: [{ effect: 'resistant', type: 'fire', when: null }] },
  });
  const [, fire] = attackOf(fight, 'Bite', loaded(10)).lines[0].amounts;
  const [line] = attackOf(fight, 'Bite', loaded(10), { amounts: { [fire.key]: { amount: 9 } } }).lines;
  expect(line.amounts.map(({ amount, type }) => [amount, type])).toEqual([
    [10, 'piercing'],
    [9, 'fire'],
  ]);
  expect(line.damage).toBe(14);
});

test('advantage reads the same throw, and so does a change of mind', () => {
  const fight = lair();
  const dieFor = createThrows(loaded([4, 20, 9]));
  const natural = (switches) =>
    resolveUse(
      fight,
      entryUse(fight, 'Dragon', 'Claw'),
      { ...noDecisions(['Aria']), switches },
      { creatureOf, dieFor },
    ).lines[0].attack.natural;
  expect([{}, { Advantage: true }, {}, { Disadvantage: true }, { Advantage: true }].map(natural)).toEqual([
    4, 20, 4, 4, 20,
  ]);
});

test('a critical hit doubles the dice, but not the bonus or the damage behind a save', () => {
  const fight = fightOf([monster('Wyvern', 'wyvern'), tough('Aria')]);
  const [line] = propose(fight, entryUse(fight, 'Wyvern', 'Stinger'), ['Aria'], loaded(20)).lines;
  expect(line.amounts.map(({ amount }) => amount)).toEqual([4 + 4, 7]);
  expect(line.attack.table).toBe('martialCrit');
});

test.each([
  [[given('Aria', 'Prone')], {}, 'advantage: Prone'],
  [[given('Aria', 'Prone')], { 'Within 5 feet': false }, 'disadvantage: Prone'],
  [[given('Aria', 'Restrained'), given('Dragon', 'Poisoned')], {}, 'Restrained and is Poisoned cancel'],
  [[given('Aria', 'Dodging')], {}, 'disadvantage: Dodging'],
  [[given('Aria', 'Paralyzed')], {}, 'advantage: Paralyzed · critical: Paralyzed'],
  [
    [given('Dragon', 'Bless'), given('Dragon', 'Exhaustion')],
    {},
    '23 against AC 15 · Bless +1 · Exhaustion −2',
  ],
  [[given('Dragon', 'Bane')], {}, '23 against AC 15 · Bane −1'],
])('circumstances are applied with their reason: %#', (commands, switches, reason) => {
  expect(
    lineSummary(attackOf(play(lair(), ...commands), 'Claw', loaded(10), { switches }).lines[0]),
  ).toContain(reason);
});

test('in 2014, exhaustion hinders attacks from its third level', () => {
  const modeAt = (level) =>
    attackOf(play(lair('2014'), ...Array(level).fill(given('Dragon', 'Exhaustion'))), 'Claw', loaded(10))
      .lines[0].attack;
  expect([modeAt(2), modeAt(3)]).toMatchObject([
    { mode: 'normal', total: 24 },
    { mode: 'disadvantage', total: 24 },
  ]);
});

test('a typed d20 and a flipped result both decide', () => {
  const { key } = attackOf(lair(), 'Claw', loaded(10)).lines[0].swing;
  const hpWith = (chosen) =>
    attackOf(lair(), 'Claw', loaded(10), { swings: { [key]: chosen } }).of('Aria').hp;
  expect(
    [{}, { face: 1 }, { face: 20 }, { outcome: 'miss' }, { face: 1, outcome: 'hit' }].map(hpWith),
  ).toEqual([90, 100, 88, 100, 90]);
});

test('a mob’s attacks move on from a character who falls, and are held back once all have', () => {
  const ids = [1, 2, 3, 4, 5, 6].map((n) => `Zombie ${n}`);
  const fight = fightOf([
    ...ids.map((id) => monster(id, 'zombie')),
    tough('Aria', { hp: 2 }),
    tough('Borin', { hp: 6 }),
  ]);
  const slam = (switches) =>
    propose(fight, entryUse(fight, ids, 'Slam'), ['Aria', 'Borin'], loaded(19), { switches });
  expect(slam({}).lines.map(({ target, held }) => target?.name ?? held)).toEqual([
    'Aria',
    'Borin',
    'Borin',
    'Borin',
    'Borin is down',
    'Borin is down',
  ]);
  expect(slam({}).of('Aria')).toMatchObject({ hp: 0, failures: 0 });
  expect(slam({ 'Keep attacking the fallen': true }).of('Aria').defeated).toBe(true);
});

test('a save that rides on a hit gives its condition, unless the target is immune', () => {
  const fight = fightOf([
    monster('Ghoul', 'ghoul'),
    tough('Aria'),
    tough('Borin', { conditionImmunities: ['Paralyzed'] }),
  ]);
  const claws = (id, saves = {}) =>
    propose(fight, entryUse(fight, 'Ghoul', 'Claws'), [id], loaded(19), { saves });
  expect(claws('Aria').of('Aria').effects).toMatchObject([
    { conditions: ['Paralyzed'], byId: 'Ghoul', save: { ability: 'con', dc: 10 }, timer: { round: 11 } },
  ]);
  expect(claws('Aria', { [claws('Aria').lines[0].key]: { saved: true } }).of('Aria')).toMatchObject({
    hp: 96,
    effects: [],
  });
  expect(claws('Borin').lines[0].notes).toEqual(['immune to Paralyzed']);
});

test('a drain lowers the maximum by the damage of its type, which the vampire regains', () => {
  const fight = fightOf([monster('Vampire', 'vampire', 1, { hp: 50 }), tough('Aria')]);
  const { of } = propose(fight, entryUse(fight, 'Vampire', 'Bite'), ['Aria'], loaded(19, 2));
  expect([of('Aria').hp, of('Aria').maxHp, of('Vampire').hp]).toEqual([88, 94, 56]);
});

test('a wounded swarm deals its lesser damage by itself', () => {
  const damageAt = (hp) => {
    const fight = fightOf([monster('Rats', 'swarm-of-rats', 1, { hp }), tough('Aria')]);
    return propose(fight, entryUse(fight, 'Rats', 'Bites'), ['Aria'], loaded(19)).lines[0].damage;
  };
  expect([damageAt(24), damageAt(12)]).toEqual([2, 1]);
});

test('a combatant with no stat block keeps the attacks that were stored with it', () => {
  const fight = lair();
  const [action] = creatureFromAttacks(fight.combatants[0].attacks).actions;
  expect(propose(fight, { actorIds: ['Dragon'], action }, ['Aria'], loaded(10)).of('Aria').hp).toBe(88);
});

test.each([
  [actionOf('Ray', [{ kind: 'attack', toHit: 5, spell: true, hit: [] }]), 20, 'arcaneMomentum'],
  [tappedAction({ label: 'Club', bonus: 2, attack: true }), 1, 'martialFumble'],
  [tappedAction({ label: 'Dex save', bonus: 2, save: 'dex' }), 1, 'arcaneMomentum'],
  [tappedAction({ label: 'Stealth', bonus: 2 }), 1, undefined],
])('a natural roll offers its table: %#', (action, face, table) => {
  const [{ attack, check }] = propose(lair(), { actorIds: ['Dragon'], action }, [], loaded(face)).lines;
  expect((attack ?? check).table).toBe(table);
});
