// Runs the use cases of `services/fights/` on the open fight.
import { stateInFight } from '../rules/combat/characters/state';
import { stateOf } from '../rules/party';
import { remove } from '../rules/records/changes';
import { Refusal } from '../rules/refusal';
import {
  lairActionCommand,
  manualEntryCommand,
  monsterHpCommand,
  prepareAdding,
  prepareArrival,
} from '../services/fights/commands';
import { planEnd, planStart, planUndoEnd } from '../services/fights/lifecycle';
import { rememberMonsters } from '../services/fights/recruiting';
import { makeCurrent } from '../services/fights/storage';
import { changeCharacter } from '../services/parties';
import { planSampleRemoval } from '../services/sample';
import { changeSettings, declineMobs } from '../services/settings';
import { createFightStore } from './fightStore';

const storeOf = (app) => app.singleton(createFightStore);

/** Opens a new setup. A fight under way is paused. Resolves to the unknown monsters' ids. */
export async function startFight(app, sources) {
  const { setup, plan, missing } = await planStart(app, sources);
  await storeOf(app).startWith(setup, plan);
  return missing;
}

export const switchToFight = (app, id) => storeOf(app).switchOver(() => [makeCurrent(id)]);

export const endFight = (app) => storeOf(app).switchOver((saved) => planEnd(app, saved));

export const undoEnd = (app, id) => storeOf(app).switchOver(() => planUndoEnd(app, id));

/** Resolves to what `restoreFight` needs. */
export const deleteFight = (app, id) => storeOf(app).switchOver(() => [remove('encounters', id)]);

/** Its fights go too, so the Combat tab must move on. Resolves to what `restoreFight` needs. */
export async function removeSample(app, campaignId) {
  await app.records.flush();
  return storeOf(app).switchOver(() => planSampleRemoval(app, campaignId));
}

export const restoreFight = (app, undo) => storeOf(app).switchOver(() => undo);

/** Resolves to the unknown monsters' ids. */
export async function addToFight(app, sources, initiative) {
  const { command, missing } = await prepareAdding(app, storeOf(app).fight(), sources, initiative);
  if (!storeOf(app).dispatch(command) && command.recruits.length) {
    throw new Refusal('They are already in this fight.');
  }
  rememberMonsters(app, command.recruits);
  return missing;
}

/** Resolves to the unknown monsters' ids. */
export async function bringInWaves(app, waves) {
  const { command, missing } = await prepareArrival(app, storeOf(app).fight(), waves);
  storeOf(app).dispatch(command);
  return missing;
}

/** Adds one of the monster on screen, in the edition that is shown. */
export const addShownMonster = (app, { id, edition }) =>
  addToFight(app, { monsters: [{ monsterId: id, qty: 1, edition }] });

export const addManualEntry = (app, fields) => storeOf(app).dispatch(manualEntryCommand(app, fields));

export const addLairAction = (app) => storeOf(app).dispatch(lairActionCommand(app));

/** `kept` is 'fight' or 'party'. */
export async function settleDispute(app, { combatant, record }, kept) {
  const states = [{ id: combatant.id, state: stateOf(record) }];
  if (kept === 'fight') await changeCharacter(app, record.id, stateInFight(combatant));
  else storeOf(app).dispatch({ type: 'setStates', label: `${combatant.name} is as in the party`, states });
  await storeOf(app).idle();
}

/** Chooses whether identical monsters share a roll and a row, and applies it to a fight in setup. */
export async function chooseSharedRolls(app, shareRolls) {
  // The fight first: Begin may be tapped before the setting is on the disk.
  storeOf(app).dispatch({ type: 'shareRolls', on: shareRolls });
  await changeSettings(app, { shareRolls });
  if (!shareRolls) await declineMobs(app);
}

/** Chooses rolled or average HP, and applies it to a fight in setup. */
export async function chooseRolledHp(app, rollHp) {
  await changeSettings(app, { rollHp });
  const fight = storeOf(app).fight();
  if (fight?.encounter.status === 'setup') storeOf(app).dispatch(await monsterHpCommand(app, fight, rollHp));
}
