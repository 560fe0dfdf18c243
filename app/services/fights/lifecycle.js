// Starting and ending fights. Each gives a plan for `records.commit`, which the fight store runs in its turn.
import { applyCommand } from '../../rules/combat/commands';
import { withEncounter } from '../../rules/combat/fight';
import { lastDone } from '../../rules/combat/history';
import { withCommand, withStepAt } from '../../rules/combat/steps';
import { drop } from '../../rules/records/changes';
import { Refusal } from '../../rules/refusal';
import { recruit, recentMonsterChanges } from './recruiting';
import { asReopened, disputesOf, partyAfter, shareWithParty } from './partyState';
import { fightChanges, makeCurrent, newFight, NOTHING_STORED, oldHistoryChanges, readFight } from './storage';
import { campaignParty } from '../parties';

/** A setup that nobody has touched is not worth keeping once another fight takes its place. */
const dropUntouched = (encounters) =>
  encounters
    .filter((row) => row?.disposable && row.status === 'setup')
    .map((row) => drop('encounters', row.id));

const openedByEnd = ({ records }) =>
  records.all('encounters').map((row) => records.get('encounters', row.followedBy));

function filledWith(app, openFight, command) {
  const filled = applyCommand(openFight.fight, { type: 'addCombatants', ...command }, app.die);
  return { ...openFight, fight: withEncounter(filled, { disposable: true }) };
}

const opening = (app, openFight) => [
  ...fightChanges(app, NOTHING_STORED, openFight),
  makeCurrent(openFight.fight.encounter.id),
];

/** A new `setup` with the enemies rolled, the `plan` that stores it, and the ids of the `missing` monsters. */
export async function planStart(app, { campaignId, partyId: chosenParty, groupId, bossId }) {
  const { records } = app;
  await records.flush();
  const partyId = chosenParty ?? (campaignId ? campaignParty(app, campaignId)?.id : undefined);
  const name = (records.get('groups', groupId) ?? records.get('bosses', bossId))?.name;
  const openFight = newFight(app, { campaignId, name, partyId });
  const sources = { partyId, groupId, bosses: bossId ? [{ bossId, qty: 1 }] : [] };
  const { recruits, missing } = await recruit(app, sources, openFight.fight.encounter.edition);
  const setup = filledWith(app, openFight, {
    recruits,
    rollEnemies: true,
    shareRolls: records.settings().shareRolls,
  });
  const plan = () => [
    ...dropUntouched(records.all('encounters')),
    ...opening(app, setup),
    ...recentMonsterChanges(app, recruits),
  ];
  return { setup, plan, missing };
}

/** Ends the fight, and opens a setup with the same party. */
export function planEnd(app, { openFight, stored }) {
  if (openFight?.fight.encounter.status !== 'active') return [];
  if (disputesOf(app, openFight).length)
    throw new Refusal('A character also changed outside this fight. Choose what to keep first.');
  const { fight } = openFight;
  const { campaignId, partyId } = app.records.get('encounters', fight.encounter.id);
  const next = newFight(app, { campaignId, partyId, leftOut: fight.encounter.leftOut });
  const end = { type: 'endCombat', followedBy: next.fight.encounter.id };
  const { openFight: ended, patches } = shareWithParty(app, openFight, withCommand(openFight, end, app.die));
  const setup = filledWith(app, next, { recruits: partyAfter(app, ended.fight) });
  return async (tx) => [
    ...(await oldHistoryChanges(app, tx)),
    ...dropUntouched(openedByEnd(app)),
    ...fightChanges(app, stored, ended),
    ...patches(),
    ...opening(app, setup),
  ];
}

/** Takes back an End. Its characters come back as they are now. */
export async function planUndoEnd(app, id) {
  const { openFight, stored } = await readFight(app, id);
  const step = lastDone(openFight.steps);
  if (step?.type !== 'endCombat')
    throw new Refusal('That fight can no longer be reopened: its history is gone.');
  const { openFight: reopened, patches } = shareWithParty(
    app,
    openFight,
    withStepAt(openFight, step, 'before'),
  );
  return () => [
    ...dropUntouched([app.records.get('encounters', openFight.fight.encounter.followedBy)]),
    ...fightChanges(app, stored, asReopened(app, reopened, openFight)),
    ...patches(),
    makeCurrent(id),
  ];
}
