// An open fight is `{ fight, steps, campaignId }`. `steps` is its history, oldest first.
import { conditionNamed } from '../../rules/combat/conditions';
import { withEffects } from '../../rules/combat/effects';
import { upgradeToEffects } from '../../rules/combat/effects/upgrade';
import { fightFromRecords, isCharacter, renumber, withEncounter } from '../../rules/combat/fight';
import { readBlock } from '../../rules/combat/recruits';
import { upgradeFight } from '../../rules/combat/upgradeFight';
import { DAY, ifPast, ms, stampAfter } from '../../rules/dates';
import { combatantKind } from '../../rules/kinds/combatant';
import { encounterKind } from '../../rules/kinds/encounter';
import { put, remove, setDeviceValue } from '../../rules/records/changes';
import { parseOrThrow } from '../../rules/records/forms';
import { sortBy } from '../../rules/text';
import { editionFor } from '../editions';
import { blockOf, cardOf } from './recruiting';

const CURRENT = 'currentFight';
const HISTORY_KEPT_MS = 7 * DAY;

/** What the disk holds of a fight that has never been saved. */
export const NOTHING_STORED = { fight: { combatants: [] }, steps: [] };

export const makeCurrent = (id) => setDeviceValue(CURRENT, id);

export const newestFirst = (encounters, now) =>
  sortBy(encounters, (row) => -ifPast(ms(row.updatedAt ?? row.createdAt), now));

/** The fight that the Combat tab shows: the last one opened, else the latest under way, else the latest in setup. */
export function currentFightId({ records, now }) {
  const chosen = records.get('encounters', records.device(CURRENT));
  if (chosen && chosen.status !== 'ended') return chosen.id;
  const open = newestFirst(
    records.all('encounters').filter((row) => row.status !== 'ended'),
    now(),
  );
  return (open.find((row) => row.status === 'active') ?? open[0])?.id;
}

export function newFight(app, { campaignId = null, name, partyId, leftOut, sourceId } = {}) {
  const fields = {
    id: app.newId(),
    status: 'setup',
    round: 1,
    turnIndex: 0,
    createdAt: app.now(),
    name,
    partyId,
    leftOut,
    sourceId,
  };
  const encounter = parseOrThrow(encounterKind.schema, { ...fields, edition: editionFor(app, campaignId) });
  return { fight: fightFromRecords(encounter, []), steps: [], campaignId };
}

/** A fight from a backup with only the required fields gains its edition, attacks, counters, XP and flags. */
async function complete(app, fight, campaignId) {
  const edition = editionFor(app, campaignId);
  const combatants = [];
  for (const combatant of fight.combatants) {
    const block = await blockOf(app, combatant, edition);
    const card = await cardOf(app, combatant);
    const noHp = combatant.maxHp === 0;
    const conditions = combatant.conditions.map(conditionNamed);
    const { effects } = upgradeToEffects({ conditions, exhaustion: combatant.exhaustion });
    const read = block && { card, ...readBlock(block) };
    combatants.push(
      parseOrThrow(combatantKind.schema, { ...withEffects(combatant, effects), noHp, ...read }),
    );
  }
  return withEncounter({ ...fight, combatants }, { edition });
}

/** A stored fight follows its record, which loses its campaign if that is deleted. */
function campaignOf(records, { fight, campaignId }) {
  const stored = records.get('encounters', fight.encounter.id);
  return records.get('campaigns', stored ? stored.campaignId : campaignId)?.id ?? null;
}

/** The setup that End opens may wait for weeks, so until an enemy joins, it takes the edition in force. */
export function followEdition(app, openFight) {
  if (openFight?.fight.encounter.status !== 'setup') return openFight;
  const { encounter, combatants } = openFight.fight;
  const edition = editionFor(app, campaignOf(app.records, openFight));
  if (edition === encounter.edition || encounter.numbers.length || !combatants.every(isCharacter))
    return openFight;
  return { ...openFight, fight: withEncounter(openFight.fight, { edition }) };
}

/** Resolves to `{ openFight, stored }`: the fight ready to run, and what the disk holds of it. */
export async function readFight(app, id) {
  const [[encounter], combatants, storedSteps] = await app.records.read(({ asStored }) =>
    Promise.all([
      asStored.getMany('encounters', [id]),
      asStored.list('combatants', id),
      asStored.list('steps', id),
    ]),
  );
  const { fight, steps, outdated } = upgradeFight({ encounter, combatants, steps: storedSteps });
  // The next save then writes every row of an outdated fight, so old and new shapes never mix on disk.
  const stored = outdated ? { fight: { combatants }, steps: storedSteps } : { fight, steps };
  const ready = renumber(encounter.edition ? fight : await complete(app, fight, encounter.campaignId));
  return { openFight: { fight: ready, steps }, stored };
}

function rowChanges(collection, before, after, updatedAt) {
  const unchanged = new Set(before);
  const kept = new Set(after.map((row) => row.id));
  return [
    ...before.filter((row) => !kept.has(row.id)).map((row) => remove(collection, row.id)),
    ...after.filter((row) => !unchanged.has(row)).map((row) => put(collection, { ...row, updatedAt })),
  ];
}

/** The changes that take the disk from `stored` to `openFight`: the encounter, and only the rows that differ. */
export function fightChanges({ records, now }, stored, openFight) {
  const { fight, steps } = openFight;
  const old = records.get('encounters', fight.encounter.id);
  const updatedAt = stampAfter(old?.updatedAt, now());
  return [
    put('encounters', { ...fight.encounter, campaignId: campaignOf(records, openFight), updatedAt }),
    ...rowChanges('combatants', stored.fight.combatants, fight.combatants, updatedAt),
    ...rowChanges('steps', stored.steps, steps, updatedAt),
  ];
}

/** Drops the undo history of fights that ended over a week ago. */
export async function oldHistoryChanges({ records, now }, tx) {
  const cutoff = Date.parse(now()) - HISTORY_KEPT_MS;
  const changes = [];
  for (const { parentId, latest } of await tx.tally('steps')) {
    if (latest >= cutoff || records.get('encounters', parentId)?.status !== 'ended') continue;
    changes.push(...(await tx.list('steps', parentId)).map((step) => remove('steps', step.id)));
  }
  return changes;
}
