import { strToU8 } from 'fflate';
import { defaultSettings } from '../../data/records';
import { draftsOver, replacement } from '../../rules/backup/choices';
import { copyOfFight } from '../../rules/backup/combatantIds';
import { explained } from '../../rules/backup/failures';
import { countsOf, eachList, LISTS, megabytes } from '../../rules/backup/format';
import { hasPlace, mergeWrites } from '../../rules/backup/mergeWrites';
import { planImport } from '../../rules/backup/plan';
import { keyOf } from '../../rules/kinds';
import { LAST_CHANGE, PHONE } from '../../rules/kinds/deviceValue';
import { LIMITS } from '../../rules/limits';
import { Refusal } from '../../rules/refusal';
import { logAs } from '../errors';
import { dataVersion } from './comparing';
import { COPIED, exportMemory, FOLDER, recallingExport, UNDO } from './deviceValues';
import { exportedChanges } from './exporting';
import { lastKnownExport } from './exportTime';

const RECORDS_A_STEP = 250;

const erase = (tx, collection, records) =>
  tx.delete(
    collection,
    records.map((record) => keyOf(collection, record)),
  );

async function store(tx, lists, onProgress) {
  const total = LISTS.reduce((sum, name) => sum + lists[name].length, 0);
  let done = 0;
  for (const name of LISTS) {
    for (let at = 0; at < lists[name].length; at += RECORDS_A_STEP) {
      const step = lists[name].slice(at, at + RECORDS_A_STEP);
      await tx.upsert(name, step);
      onProgress?.((done += step.length) / total);
    }
  }
}

/** About the size of these records in a backup file. */
async function bytesOf(records, yieldToUi) {
  let bytes = 0;
  for (let at = 0; at < records.length; at += RECORDS_A_STEP) {
    bytes += strToU8(JSON.stringify(records.slice(at, at + RECORDS_A_STEP))).length;
    await yieldToUi();
  }
  return bytes + records.length;
}

/** A merge must not leave more than an export can bring back. */
async function refuseOvergrowth({ yieldToUi }, local, lists) {
  const after = LISTS.flatMap((name) => {
    const written = new Set(lists[name].map((record) => keyOf(name, record)));
    return [...local[name].filter((record) => !written.has(keyOf(name, record))), ...lists[name]];
  });
  if ((await bytesOf(after, yieldToUi)) <= LIMITS.backupBytes) return;
  throw new Refusal(
    `Nothing was changed. Your data would pass ${megabytes(LIMITS.backupBytes)}, the most that a backup can hold. Untick some of it.`,
  );
}

async function merge(app, tx, history, { plan, choices, local }, onProgress) {
  const editor = { phone: app.records.phone(), now: app.now() };
  const { lists, replacedFights, lostFights, losers } = mergeWrites(plan, choices, editor);
  await refuseOvergrowth(app, local, lists);
  await erase(
    tx,
    'combatants',
    replacedFights.flatMap((fight) => fight.members),
  );
  for (const { record } of replacedFights) await erase(tx, 'steps', await tx.list('steps', record.id));
  await erase(tx, 'drafts', draftsOver(plan, choices, await tx.list('drafts')));
  await store(tx, lists, onProgress);
  for (const { collection, key, record } of losers) history.keepUnused(collection, key, record);
  for (const { encounter, combatants } of lostFights.map((fight) => copyOfFight(fight, app.newId))) {
    history.keepDeleted('encounters', encounter);
    for (const combatant of combatants) history.keepDeleted('combatants', combatant);
  }
}

/** Leaves exactly this data and these drafts. */
async function replace(tx, { data, drafts }, onProgress) {
  for (const name of [...LISTS, 'steps', 'drafts']) await tx.clear(name);
  // Edits from here on do not follow from those that this phone made before, so it takes a new name.
  await tx.delete('device', [PHONE]);
  await store(tx, data, onProgress);
  await tx.upsert('settings', [data.settings]);
  await tx.upsert('drafts', drafts);
}

/** Leaves a fresh install, but for the choice of backup folder. */
async function clearAll(tx) {
  await replace(tx, { data: { ...eachList(() => []), settings: defaultSettings() }, drafts: [] });
  const values = await tx.list('device');
  await erase(
    tx,
    'device',
    values.filter(({ id }) => id !== FOLDER && id !== COPIED),
  );
}

const offerToUndo = (app, snapshot, reason) =>
  snapshot ? { snapshot, reason, at: app.now(), exports: exportMemory(app) } : null;

/** One transaction. `work` resolves to the offer to undo it, which is stored with it, so neither exists without the other. */
const rewrite = (app, work, keeping) =>
  explained('Nothing was changed.', () =>
    app.records.rewrite(async (tx, history) => {
      const offer = await work(tx, history);
      await tx.upsert('device', [{ id: UNDO, value: offer ?? null }]);
    }, keeping),
  );

/** After an import that leaves nothing but what the file holds, that file is this phone's last export. */
function noteFileAsExport({ records }, { backup, reason, plan, local }) {
  if (reason !== 'import' || (plan.mode === 'merge' && countsOf(local).some(Boolean))) return undefined;
  const holds = {
    exportedAt: backup.exportedAt,
    changedAt: records.device(LAST_CHANGE),
    settings: records.settings(),
  };
  return records.commit(exportedChanges(holds)).catch(logAs('recording an export'));
}

/** Carries out what `compareBackup` gave. `snapshot` is the safety one, taken just before. */
export async function applyImport(app, pending, snapshot, onProgress) {
  const { backup, reason, plan, seen } = pending;
  async function work(tx, history) {
    if (seen !== dataVersion(app))
      throw new Refusal('Your data changed a moment ago. Check the list and try again.');
    if (plan.mode === 'merge') await merge(app, tx, history, pending, onProgress);
    else await replace(tx, { data: replacement(plan), drafts: backup.drafts }, onProgress);
    return offerToUndo(app, snapshot, reason);
  }
  // A place that the other phone lacks would be an edit, and merging both ways would leave the two apart.
  const regains = (place) => plan.mode === 'merge' && (reason === 'restore' || hasPlace(plan, place));
  await rewrite(app, work, { source: reason, regains });
  await noteFileAsExport(app, pending);
}

/** Leaves exactly what a backup holds, with no offer to undo. */
function restoreWhole(app, { data, drafts }, onProgress) {
  const plan = planImport(
    eachList(() => []),
    data,
    'replace',
  );
  return rewrite(app, (tx) => replace(tx, { data: replacement(plan), drafts }, onProgress), {
    source: 'undo',
  });
}

/** Fills the new database of a recovery from a snapshot, or from a file that `isExport`. */
export async function recoverFrom(app, backup, isExport) {
  const { data } = backup;
  const lastExportAt = await lastKnownExport(app, backup, isExport).catch(logAs('reading the last export'));
  const settings = { ...data.settings, ...(lastExportAt && { lastExportAt }) };
  await restoreWhole(app, { ...backup, data: { ...data, settings } });
}

/** Goes back to the safety snapshot `backup`, and to what was known of its exports. */
export async function undoRewrite(app, backup, onProgress) {
  const { records } = app;
  const exports = records.device(UNDO)?.exports;
  await restoreWhole(app, backup, onProgress);
  await records.commit(recallingExport(records, exports)).catch(logAs('recording an export'));
}

async function isEmpty(tx) {
  for (const name of [...LISTS, 'drafts']) if ((await tx.tally(name)).length > 0) return false;
  return true;
}

/** The snapshot is the way back. A copy of everything in Recently deleted would take as long again, and as much room. */
export function deleteAllData(app, snapshot) {
  async function work(tx) {
    const earlier = app.records.device(UNDO);
    // With nothing to delete, Undo must still lead back to the data.
    const offer = earlier && (await isEmpty(tx)) ? earlier : offerToUndo(app, snapshot, 'delete');
    await clearAll(tx);
    return offer;
  }
  return rewrite(app, work, { source: null });
}
