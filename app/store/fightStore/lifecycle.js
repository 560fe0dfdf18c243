// Starting, ending and choosing fights. Each of these is one transaction.
import { applyCommand } from '../../rules/combat/commands';
import { withEncounter } from '../../rules/combat/fight';
import { lastDone } from '../../rules/combat/history';
import { remove } from '../../rules/records/changes';
import { Refusal } from '../../rules/refusal';
import { recruit, rememberMonsters } from '../../services/fights/recruiting';
import { partyAfter, sheetsAtEnd } from '../../services/fights/partyState';
import {
  makeCurrent,
  newFight,
  NOTHING_STORED,
  oldHistoryChanges,
  readFight,
  fightChanges,
  sheetChanges,
} from '../../services/fights/storage';
import { campaignParty } from '../../services/parties';
import { createFightStore, withCommand, withStepAt } from '../fightStore';

const switchOver = (app, plan) => app.singleton(createFightStore).switchOver(plan);

/** A setup that nobody has touched is not worth keeping once another fight takes its place. */
const dropUntouched = (encounters) =>
  encounters
    .filter((row) => row?.disposable && row.status === 'setup')
    .map((row) => remove('encounters', row.id));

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

/** Opens a new setup with the enemies rolled. A fight under way is paused. Resolves to the unknown monsters' ids. */
export async function startFight(app, { campaignId, partyId: chosenParty, groupId, bossId }) {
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
  const plan = () => [...dropUntouched(records.all('encounters')), ...opening(app, setup)];
  await app.singleton(createFightStore).startWith(setup, plan);
  rememberMonsters(app, recruits);
  return missing;
}

export const switchToFight = (app, id) => switchOver(app, () => [makeCurrent(id)]);

/** Ends the fight, writes the characters' HP back, and opens a setup with the same party. */
export const endFight = (app) =>
  switchOver(app, ({ openFight, stored }) => {
    if (openFight?.fight.encounter.status !== 'active') return [];
    const { fight } = openFight;
    const { campaignId, partyId } = app.records.get('encounters', fight.encounter.id);
    const next = newFight(app, { campaignId, partyId });
    const sheets = sheetsAtEnd(app, fight);
    const ended = withCommand(
      openFight,
      { type: 'endCombat', followedBy: next.fight.encounter.id },
      app.die,
      sheets,
    );
    const setup = filledWith(app, next, { recruits: partyAfter(app, fight, sheets) });
    return async (tx) => [
      ...(await oldHistoryChanges(app, tx)),
      ...dropUntouched(openedByEnd(app)),
      ...fightChanges(app, stored, ended),
      ...sheetChanges(app, sheets, 'after'),
      ...opening(app, setup),
    ];
  });

/** Takes back an End, with the HP that it wrote. */
export const undoEnd = (app, id) =>
  switchOver(app, async () => {
    const { openFight, stored } = await readFight(app, id);
    const step = lastDone(openFight.steps);
    if (step?.type !== 'endCombat')
      throw new Refusal('That fight can no longer be reopened: its history is gone.');
    return () => [
      ...dropUntouched([app.records.get('encounters', openFight.fight.encounter.followedBy)]),
      ...fightChanges(app, stored, withStepAt(openFight, step, 'before')),
      ...sheetChanges(app, step.sheets, 'before'),
      makeCurrent(id),
    ];
  });

/** Resolves to what `restoreFight` needs. */
export const deleteFight = (app, id) => switchOver(app, () => [remove('encounters', id)]);

export const restoreFight = (app, undo) => switchOver(app, () => undo);
