// Starting and ending fights. Each gives a plan for `records.commit`, which the fight store runs in its turn.
import { applyCommand } from '../../rules/combat/commands';
import { withEncounter } from '../../rules/combat/fight';
import { lastDone } from '../../rules/combat/history';
import { withCommand, withStepAt } from '../../rules/combat/steps';
import { ms } from '../../rules/dates';
import { changedKeys } from '../../rules/equal';
import { drop, remove } from '../../rules/records/changes';
import { Refusal } from '../../rules/refusal';
import { recruit, recentMonsterChanges } from './recruiting';
import { asReopened, disputesOf, partyAfter, shareWithParty } from './partyState';
import {
  fightChanges,
  makeCurrent,
  newestFirst,
  newFight,
  NOTHING_STORED,
  oldHistoryChanges,
  readFight,
} from './storage';
import { playedChanges } from '../campaigns/groupOrder';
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

const partyFor = (app, { campaignId, partyId }) =>
  partyId ?? (campaignId ? campaignParty(app, campaignId)?.id : undefined);

const sourceOf = ({ groupId, bossId, pageId, partyId }) => groupId ?? bossId ?? pageId ?? partyId;

const recordOf = (records, sourceId) =>
  records.get('groups', sourceId) ?? records.find('bosses', sourceId) ?? records.get('pages', sourceId);

/**
 * The setup that an earlier Run of the same sources made, if someone has worked on it: `{ id, name, isOutdated }`.
 * It is outdated if its group or boss has been edited since.
 */
export function begunSetup(app, sources) {
  const { records } = app;
  const sourceId = sourceOf(sources);
  const same = { sourceId, campaignId: sources.campaignId ?? null, status: 'setup', disposable: false };
  const partyId = partyFor(app, sources);
  const isSame = (row) => changedKeys(row, same).length === 0 && (!partyId || row.partyId === partyId);
  const [setup] = newestFirst(records.all('encounters').filter(isSame), app.now());
  const source = recordOf(records, sourceId);
  return (
    setup && { id: setup.id, name: source?.name, isOutdated: ms(source?.updatedAt) > ms(setup.createdAt) }
  );
}

/** A new `setup` with the enemies rolled, the `plan` that stores it, and the ids of the `missing` monsters. */
export async function planStart(app, given) {
  const { records } = app;
  const { campaignId, groupId, bossId, pageId, replacedId } = given;
  await records.flush();
  const partyId = partyFor(app, given);
  const name = recordOf(records, sourceOf(given))?.name;
  const openFight = newFight(app, { campaignId, name, partyId, sourceId: sourceOf(given) });
  const sources = { partyId, groupId, pageId, bosses: bossId ? [{ bossId, qty: 1 }] : [] };
  const { recruits, waves, missing } = await recruit(app, sources, openFight.fight.encounter.edition);
  const setup = filledWith(app, openFight, {
    recruits,
    groupId,
    waves,
    rollEnemies: true,
    shareRolls: records.settings().shareRolls,
  });
  const plan = () => [
    ...dropUntouched(records.all('encounters')),
    ...(records.get('encounters', replacedId)?.status === 'setup' ? [remove('encounters', replacedId)] : []),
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
  const end = { type: 'endCombat', followedBy: next.fight.encounter.id, endedAt: app.now() };
  const { openFight: ended, patches } = shareWithParty(app, openFight, withCommand(openFight, end, app.die));
  const setup = filledWith(app, next, { recruits: partyAfter(app, ended.fight) });
  return async (tx) => [
    ...(await oldHistoryChanges(app, tx)),
    ...dropUntouched(openedByEnd(app)),
    ...fightChanges(app, stored, ended),
    ...patches(),
    ...playedChanges(campaignId, fight.encounter.groupIds, true),
    ...opening(app, setup),
  ];
}

/** Takes back an End. Its characters come back as they are now. */
export async function planUndoEnd(app, id) {
  const { openFight, stored } = await readFight(app, id);
  const step = lastDone(openFight.steps);
  if (step?.type !== 'endCombat')
    throw new Refusal('That fight can no longer be reopened: its history is gone.');
  const before = withStepAt(openFight, step, 'before');
  const { openFight: reopened, patches } = shareWithParty(app, openFight, {
    ...before,
    fight: withEncounter(before.fight, { wrappedUp: false }),
  });
  return () => [
    ...dropUntouched([app.records.get('encounters', openFight.fight.encounter.followedBy)]),
    ...fightChanges(app, stored, asReopened(app, reopened, openFight)),
    ...patches(),
    ...playedChanges(app.records.get('encounters', id).campaignId, openFight.fight.encounter.groupIds, false),
    makeCurrent(id),
  ];
}
