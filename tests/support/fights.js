import fc from 'fast-check';
import { applyCommand } from '../../app/rules/combat/commands';
import { fightFromRecords } from '../../app/rules/combat/fight';
import { combatantKind } from '../../app/rules/kinds/combatant';
import { encounterKind } from '../../app/rules/kinds/encounter';
import { parseOrThrow } from '../../app/rules/records/forms';
import { createFightStore } from '../../app/store/fightStore';
import { createTestApp, seededDie } from './testApp';

/** A recruit whose id is its name, unless one is given. */
export const foe = (name, initiative = null, fields) =>
  parseOrThrow(combatantKind.schema, {
    ...{ id: name, encounterId: 'fight', sourceType: 'monster', sourceId: name, name, initiative },
    ...{ initBonus: 0, ac: 12, hp: 20, maxHp: 20, tempHp: 0, ...fields },
  });

export const hero = (name, initiative, fields) =>
  foe(name, initiative, { sourceType: 'character', ...fields });

/** So many of one monster, with ids such as a0 and a1. */
export const copies = (name, count, batch = 'a', fields) =>
  Array.from({ length: count }, (_, at) => foe(name, null, { id: `${batch}${at}`, ...fields }));

/** Applies commands in turn. A string is a command with no arguments. */
export function play(fight, ...commands) {
  const die = seededDie(7);
  return commands.reduce(
    (soFar, it) => applyCommand(soFar, typeof it === 'string' ? { type: it } : it, die),
    fight,
  );
}

export function setupOf(recruits, edition = '2024') {
  const fields = {
    id: 'fight',
    status: 'setup',
    round: 1,
    turnIndex: 0,
    createdAt: '2027-01-01T00:00:00Z',
    edition,
  };
  return play(fightFromRecords(parseOrThrow(encounterKind.schema, fields), []), {
    type: 'addCombatants',
    recruits,
  });
}

export const fightOf = (recruits, edition) => play(setupOf(recruits, edition), 'beginCombat');

export const hit = (id, amount, { type = null, saved, ...rest } = {}) => ({
  type: 'dealDamage',
  targets: [{ id, saved }],
  parts: [{ amount, type }],
  ...rest,
});

export const namesIn = (fight) => fight.combatants.map(({ name }) => name);

export const LEGENDARY = [
  { kind: 'legendary', name: 'Legendary', max: 3 },
  { kind: 'recharge', name: 'Breath', max: 1, rechargeOn: 5 },
];

export const mixedRoster = () => [
  hero('Aria', 18),
  foe('Dragon', 15, { hp: 60, maxHp: 60, counters: LEGENDARY }),
  foe('Goblin', 12, { hp: 7, maxHp: 7 }),
  hero('Borin', 12, { tempHp: 5 }),
  foe('Lair', 10, { hp: 0, maxHp: 0, noHp: true }),
];

/** The app's fight store, once it has loaded. */
export async function opened(app) {
  const store = app.singleton(createFightStore);
  await store.idle();
  return store;
}

export async function begun(recruits = mixedRoster(), options) {
  const app = await createTestApp(options);
  const store = await opened(app);
  store.dispatch({ type: 'addCombatants', recruits });
  store.dispatch({ type: 'beginCombat' });
  await store.idle();
  return { app, store };
}

const CONDITIONS = ['Concentrating', 'Poisoned', 'Stunned', 'Exhaustion'];

/** Each makes a command from the ids of two combatants, a small number and a fresh id. */
const MOVES = [
  ...Array(6).fill(() => ({ type: 'nextTurn' })),
  ...Array(2).fill(() => ({ type: 'previousTurn' })),
  ...Array(3).fill(({ id, n }) => hit(id, n, { saved: n % 3 === 0, critical: n % 5 === 0 })),
  ({ id, other, n }) => ({ type: 'healDamage', ids: [id, other], amount: n }),
  ({ id, n }) => ({ type: 'grantTempHp', ids: [id], amount: n }),
  ({ id }) => ({ type: 'removeCombatant', id }),
  ({ id, n }) => ({ type: 'moveCombatant', id, to: n % 6 }),
  ({ id }) => ({ type: 'rollInitiative', id }),
  ({ id, n }) => ({ type: 'setInitiative', id, initiative: n - 5 }),
  () => ({ type: 'rollAll' }),
  ({ id, n }) => ({ type: 'editCombatant', id, fields: { name: `Renamed ${n}` } }),
  ({ id, n }) => ({ type: 'makeDeathSave', id, natural: (n % 20) + 1 }),
  ({ id, n }) => ({ type: 'setDefeated', id, defeated: n % 2 === 0 }),
  ({ id }) => ({ type: 'spendCounter', id, name: 'Legendary' }),
  ({ id, n }) => ({ type: 'answerConcentration', id, kept: n % 2 === 0 }),
  ({ id, n }) => ({ type: 'answerSave', id, effectId: (n % 2) + 1, saved: n > 15 }),
  ({ id, other }) => ({
    type: 'addCondition',
    ids: [id],
    condition: 'Bless',
    byId: other,
    concentration: true,
  }),
  ({ id }) => ({ type: 'leaveMob', id }),
  ({ id, other, n }) =>
    n < 8
      ? { type: 'removeMob', id }
      : { type: 'takeForm', id, shape: foe('Ape'), wildShape: n > 20, byId: n < 15 ? other : null },
  ({ id }) => ({ type: 'splitMob', id, size: 2 }),
  ({ fresh, n }) => ({
    type: 'addCombatants',
    recruits: copies('Rat', 3, fresh),
    shareRolls: true,
    actNext: n > 20,
  }),
  ({ id, n }) => ({ type: 'removeCondition', ids: [id], condition: CONDITIONS[n % 4] }),
  ...[
    () => null,
    ({ n }) => ({ kind: 'rounds', rounds: (n % 2) + 1 }),
    () => ({ kind: 'save' }),
    ({ other }) => ({ kind: 'turn', edge: 'start', anchorId: other }),
    ({ other }) => ({ kind: 'turn', edge: 'end', anchorId: other }),
  ].map((duration) => (parts) => ({
    type: 'addCondition',
    ids: [parts.id],
    condition: CONDITIONS[parts.n % 4],
    duration: duration(parts),
  })),
  ({ fresh }) => ({ type: 'addCombatants', recruits: [foe('Wolf', null, { id: fresh })] }),
];

/** Random play, as a list of `(fight) => command`. */
export const randomPlay = fc
  .array(fc.tuple(fc.nat(MOVES.length - 1), fc.nat(20), fc.nat(20), fc.nat(30)), {
    maxLength: 70,
    size: 'max',
  })
  .map((picks) =>
    picks.map(([move, first, second, n], at) => ({ combatants }) => {
      const idAt = (place) => combatants[place % combatants.length]?.id ?? 'nobody';
      return MOVES[move]({ id: idAt(first), other: idAt(second), n, fresh: `new ${at}` });
    }),
  );
