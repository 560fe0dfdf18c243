import fc from 'fast-check';
import { activeRow } from '../../app/rules/combat/mobs';
import { idsOf } from '../../app/rules/lists';
import { longRested, shortRested, stateOf } from '../../app/rules/party';
import { patch } from '../../app/rules/records/changes';
import { changeCharacter, restParty } from '../../app/services/parties';
import { endFight, settleDispute, startFight, switchToFight, undoEnd } from '../../app/store/fightActions';
import { add } from '../support/builders';
import { fresh, MODEL, readRecord, readRow } from '../support/eveningModel';
import { copies, hit, opened } from '../support/fights';
import { createTestApp } from '../support/testApp';

const NAMES = ['aria', 'borin', 'cael'];

/**
 * The app beside the model. `party` is each character's true state. For each fight, its ledger has the rows that
 * were `dragged`, those `owed` a turn in this round and those who `acted`, and how it last `saw` each character.
 */
async function createEvening() {
  const evening = { app: await createTestApp(), party: {}, ledgers: {}, undoable: [], added: 0 };
  evening.store = await opened(evening.app);
  evening.partyId = (await add(evening.app, 'parties')).id;
  for (const id of NAMES) {
    await add(evening.app, 'characters', { id, name: id, partyId: evening.partyId, maxHp: 30 });
    evening.party[id] = fresh(30);
  }
  await startFight(evening.app, { partyId: evening.partyId });
  await evening.store.idle();
  return evening;
}

const fightOf = (evening) => evening.store.fight();
const statusOf = (evening) => fightOf(evening).encounter.status;
const ledgerOf = (evening) =>
  (evening.ledgers[fightOf(evening).encounter.id] ??= {
    dragged: [],
    owed: [],
    acted: [],
    saw: {},
    changed: [],
  });
const any = (list, n) => list[n % list.length];

function noteTurn(evening, before) {
  const [fight, ledger] = [fightOf(evening), ledgerOf(evening)];
  const standing = idsOf(fight.combatants.filter((each) => !each.defeated));
  if (fight.encounter.round !== before.encounter.round || before.encounter.status === 'setup') {
    expect(ledger.owed.filter((id) => standing.includes(id) && !ledger.acted.includes(id))).toEqual([]);
    Object.assign(ledger, { owed: standing, acted: [] });
  }
  if (fight.encounter.tick === before.encounter.tick && before.encounter.status === 'active') return;
  const acting = idsOf(activeRow(fight));
  expect(acting.filter((id) => ledger.acted.includes(id))).toEqual([]);
  ledger.acted.push(...acting);
}

function dispatch(evening, command) {
  const before = fightOf(evening);
  const snapshot = structuredClone([evening.party, ledgerOf(evening)]);
  if (!evening.store.dispatch(command)) return;
  evening.undoable.push(snapshot);
  if (statusOf(evening) === 'active') noteTurn(evening, before);
}

const inFight = (change, commandFor) => (evening, who, n) => {
  const row = fightOf(evening).combatants.find((each) => each.sourceId === any(NAMES, who));
  if (!row) return;
  dispatch(evening, { id: row.id, ids: [row.id], ...commandFor(row.id, n) });
  evening.party[row.sourceId] = change(evening.party[row.sourceId], n);
  if (statusOf(evening) === 'active') ledgerOf(evening).changed.push(row.sourceId);
};

const onAnyRow = (commandFor, note) => (evening, who, n) => {
  const { id, mob } = any(fightOf(evening).combatants, who) ?? {};
  if (!id) return;
  const row = idsOf(
    fightOf(evening).combatants.filter((each) => each.id === id || (mob && each.mob === mob)),
  );
  dispatch(evening, { id, ...commandFor(n) });
  note?.(ledgerOf(evening), row);
};

/** Undo is modelled only as far back as the last thing done outside the open fight. */
const outside = (work) => async (evening, who, n) => {
  evening.undoable = [];
  await work(evening, any(NAMES, who), n);
};

const resting = (rested, change) =>
  outside(async ({ app, partyId, party }, _, n) => {
    await restParty(app, partyId, (character) => rested(character, n));
    for (const id of NAMES) party[id] = change(party[id], n);
  });

const withStatus = ({ app }, ...statuses) =>
  app.records.all('encounters').filter((row) => statuses.includes(row.status));

const MOVES = [
  ...Array(4).fill(inFight(MODEL.hurt, hit)),
  inFight(MODEL.heal, (_, amount) => ({ type: 'healDamage', amount })),
  inFight(MODEL.ward, (_, amount) => ({ type: 'grantTempHp', amount })),
  inFight(MODEL.tire, () => ({ type: 'addCondition', condition: 'Exhaustion' })),
  inFight(MODEL.drain, (_, maxHp) => ({ type: 'editCombatant', fields: { maxHp } })),
  inFight(MODEL.stabilise, () => ({ type: 'stabilise' })),
  (evening, who, n) =>
    n < 6 && inFight(MODEL.kill, () => ({ type: 'setDefeated', defeated: true }))(evening, who, n),
  ...Array(8).fill((evening) =>
    dispatch(evening, { type: statusOf(evening) === 'setup' ? 'beginCombat' : 'nextTurn' }),
  ),
  ...Array(3).fill(
    onAnyRow(
      (n) => ({ type: 'moveCombatant', to: n % 6 }),
      (ledger, row) => ledger.dragged.push(...row),
    ),
  ),
  ...Array(2).fill(
    onAnyRow(
      (initiative) => ({ type: 'setInitiative', initiative }),
      (ledger, row) => (ledger.dragged = ledger.dragged.filter((id) => !row.includes(id))),
    ),
  ),
  onAnyRow(() => ({ type: 'removeCombatant' })),
  (evening) => dispatch(evening, { type: 'rollAll' }),
  ...Array(3).fill((evening, who, n) => {
    const recruits = copies('Wolf', 1 + (who % 3), `wolf ${(evening.added += 1)}.`);
    dispatch(evening, { type: 'addCombatants', recruits, shareRolls: n % 2 === 0 });
  }),
  ...Array(2).fill((evening) => {
    if (!evening.undoable.length) return;
    evening.store.undo();
    [evening.party, evening.ledgers[fightOf(evening).encounter.id]] = evening.undoable.pop();
  }),
  async (evening) => (evening.store = await opened((evening.app = await evening.app.restart()))),
  resting((character) => longRested(character), MODEL.longRest),
  resting(shortRested, MODEL.heal),
  outside(async ({ app, party }, id, n) => {
    await changeCharacter(app, id, stateOf(app.records.get('characters', id), { currentHp: n }));
    party[id] = MODEL.setHp(party[id], n);
  }),
  outside(async ({ app, party, ledgers }, id) => {
    party[id] = MODEL.levelUp(party[id], 5);
    for (const { saw } of Object.values(ledgers)) saw[id] &&= MODEL.levelUp(saw[id], 5);
    await app.records.commit([patch('characters', id, { maxHp: party[id].sheetMax })]);
  }),
  outside(({ app, partyId }) => startFight(app, { partyId })),
  ...Array(2).fill(outside(({ app }) => endFight(app))),
  outside((evening, _, n) => switchToFight(evening.app, any(withStatus(evening, 'active', 'setup'), n).id)),
  outside((evening, _, n) => {
    const ended = any(withStatus(evening, 'ended'), n);
    return ended && undoEnd(evening.app, ended.id);
  }),
];

async function settleAndCheck(evening, keepsFight) {
  const { app, store, party } = evening;
  await store.idle();
  const ledger = ledgerOf(evening);
  for (const dispute of store.get().disputes) {
    const { id } = dispute.record;
    // It is asked only about a real change on both sides, and both are intact.
    expect(ledger.changed).toContain(id);
    expect([readRow(dispute.combatant), readRecord(dispute.record)]).toEqual([ledger.saw[id], party[id]]);
    await settleDispute(app, dispute, keepsFight ? 'fight' : 'party');
    if (keepsFight) party[id] = ledger.saw[id];
    evening.undoable = [];
  }
  const { combatants } = fightOf(evening);
  for (const id of NAMES) {
    expect(readRecord(app.records.get('characters', id))).toEqual(party[id]);
    const row = combatants.find((each) => each.sourceId === id);
    if (row) expect(readRow(row)).toEqual(party[id]);
    ledger.saw[id] = party[id];
  }
  ledger.owed = ledger.owed.filter((id) => combatants.some((each) => each.id === id && !each.defeated));
  const numbers = combatants
    .filter(({ id, initiative }) => initiative !== null && !ledger.dragged.includes(id))
    .map((each) => each.initiative);
  expect(numbers).toEqual([...numbers].sort((a, b) => b - a));
  expect(store.get().failure).toBeNull();
}

const anyMove = fc.tuple(fc.noBias(fc.nat(MOVES.length - 1)), fc.nat(11), fc.integer({ min: 1, max: 25 }));

test(
  'through whole evenings, each character has one state, the order holds, and everyone gets one turn a round',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(anyMove, { maxLength: 120, size: 'max' }), async (moves) => {
        const evening = await createEvening();
        for (const [move, who, n] of moves) {
          await MOVES[move](evening, who, n);
          await settleAndCheck(evening, n % 2 === 0);
        }
      }),
      { numRuns: 30 },
    ),
  60_000,
);
