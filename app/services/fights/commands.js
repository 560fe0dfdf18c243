// Commands for a fight that need the records or the library first. `fight` is undefined while none is open.
import { hpOfBlock, lairAction, manualEntry } from '../../rules/combat/recruits';
import { idsOf } from '../../rules/lists';
import { Refusal } from '../../rules/refusal';
import { editionFor, monsterChoice } from '../editions';
import { recruit } from './recruiting';

const joining = (app, recruits, partyId) => ({
  type: 'addCombatants',
  recruits,
  partyId,
  shareRolls: app.records.settings().shareRolls,
});

/**
 * The `command` that adds `sources` (see `recruit`), all at `initiative` if given, and the `missing` monsters' ids.
 * With `sources.ally` they side with the party, and act next unless they have an initiative.
 */
export async function prepareAdding(app, fight, sources, initiative = null) {
  const edition = fight?.encounter.edition ?? editionFor(app, null);
  const { recruits, waves, missing } = await recruit(app, sources, edition);
  if (!recruits.length && !waves.length && !missing.length)
    throw new Refusal('There is nobody in it to add.');
  const placed = recruits.map((each) => ({
    ...each,
    ...(initiative !== null && { initiative, typed: true }),
    ...(sources.ally && { side: 'ally' }),
  }));
  const actNext = Boolean(sources.ally) && initiative === null;
  const { partyId, groupId } = sources;
  return { command: { ...joining(app, placed, partyId), actNext, groupId, waves }, missing };
}

/** The `command` that brings in these of a fight's waves, and the `missing` monsters' ids. */
export async function prepareArrival(app, fight, waves) {
  const monsters = waves.map(({ round: _, ...line }) => line);
  const { recruits, missing } = await recruit(app, { monsters }, fight.encounter.edition);
  return { command: { ...joining(app, recruits), type: 'bringInWaves', waveIds: idsOf(waves) }, missing };
}

/** A row of the monster list as the `shape` that `takeForm` needs. */
export const shapeOf = (app, row, edition) => shapeOfLine(app, monsterChoice(app, row, edition), edition);

/** The same for one of a character's forms. */
export async function shapeOfLine(app, line, edition) {
  const { recruits } = await recruit(app, { monsters: [{ ...line, qty: 1 }] }, edition);
  if (!recruits[0]?.maxHp) throw new Refusal('That stat block has no hit points to take.');
  return recruits[0];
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
