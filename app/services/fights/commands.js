// Commands for a fight that need the records or the library first. `fight` is undefined while none is open.
import { hpOfBlock, lairAction, manualEntry } from '../../rules/combat/recruits';
import { Refusal } from '../../rules/refusal';
import { editionFor } from '../editions';
import { recruit } from './recruiting';

const joining = (app, recruits, partyId) => ({
  type: 'addCombatants',
  recruits,
  partyId,
  shareRolls: app.records.settings().shareRolls,
});

/** The `command` that adds `sources` (see `recruit`), all at `initiative` if given, and the `missing` monsters' ids. */
export async function prepareAdding(app, fight, sources, initiative = null) {
  const edition = fight?.encounter.edition ?? editionFor(app, null);
  const { recruits, missing } = await recruit(app, sources, edition);
  if (!recruits.length && !missing.length) throw new Refusal('There is nobody in it to add.');
  const placed =
    initiative === null ? recruits : recruits.map((each) => ({ ...each, initiative, typed: true }));
  return { command: joining(app, placed, sources.partyId), missing };
}

export const manualEntryCommand = (app, fields) => joining(app, [manualEntry(app.newId(), fields)]);

export const lairActionCommand = (app) => joining(app, [lairAction(app.newId())]);

/** Gives a fight's unhurt monsters rolled or average HP. */
export async function monsterHpCommand(app, fight, rollHp) {
  const changes = [];
  for (const { id, sourceType, sourceId, hp, maxHp } of fight.combatants) {
    const block = sourceType === 'monster' && hp === maxHp && (await app.library.load('monster', sourceId));
    if (block) changes.push({ id, maxHp: hpOfBlock(block, rollHp ? app.die : null) });
  }
  return { type: 'refillHp', label: rollHp ? 'Rolled monsters’ HP' : 'Average HP for monsters', changes };
}
