// Actions on the open fight that need the records or the catalogue first.
import { hpOfBlock, lairAction, manualEntry } from '../../rules/combat/recruits';
import { Refusal } from '../../rules/refusal';
import { editionFor } from '../../services/editions';
import { recruit, rememberMonsters } from '../../services/fights/recruiting';
import { restInFight } from '../../services/fights/partyState';
import { changeSettings } from '../../services/settings';
import { createFightStore } from '../fightStore';

const storeOf = (app) => app.singleton(createFightStore);

const join = (app, recruits, partyId) =>
  storeOf(app).dispatch({
    type: 'addCombatants',
    recruits,
    partyId,
    shareRolls: app.records.settings().shareRolls,
  });

/** Adds `sources` (see `recruit`), all at `initiative` if one is given. Resolves to the unknown monsters' ids. */
export async function addToFight(app, sources, initiative = null) {
  const edition = storeOf(app).fight()?.encounter.edition ?? editionFor(app, null);
  const { recruits, missing } = await recruit(app, sources, edition);
  if (!recruits.length && !missing.length) throw new Refusal('There is nobody in it to add.');
  const placed =
    initiative === null ? recruits : recruits.map((each) => ({ ...each, initiative, typed: true }));
  if (!join(app, placed, sources.partyId) && recruits.length)
    throw new Refusal('They are already in this fight.');
  rememberMonsters(app, recruits);
  return missing;
}

export const addManualEntry = (app, fields) => join(app, [manualEntry(app.newId(), fields)]);

export const addLairAction = (app) => join(app, [lairAction(app.newId())]);

export function takeLongRest(app) {
  const { command, sheets } = restInFight(app, storeOf(app).fight());
  storeOf(app).dispatch(command, sheets);
}

/** Chooses rolled or average HP, and applies it to the unhurt monsters of a fight in setup. */
export async function chooseRolledHp(app, rollHp) {
  await changeSettings(app, { rollHp });
  const fight = storeOf(app).fight();
  if (fight?.encounter.status !== 'setup') return;
  const changes = [];
  for (const { id, sourceType, sourceId, hp, maxHp } of fight.combatants) {
    const block = sourceType === 'monster' && hp === maxHp && (await app.catalogue.loadMonster(sourceId));
    if (block) changes.push({ id, maxHp: hpOfBlock(block, rollHp ? app.die : null) });
  }
  storeOf(app).dispatch({
    type: 'refillHp',
    label: rollHp ? 'Rolled monsters’ HP' : 'Average HP for monsters',
    changes,
  });
}
