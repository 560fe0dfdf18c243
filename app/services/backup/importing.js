import { draftsOver, mergeWrites } from '../../rules/backup/choices';
import { eachList, LISTS } from '../../rules/backup/format';
import { keyOf } from '../../rules/records/collections';
import { COPIED, FOLDER, UNDO } from './deviceValues';
import { defaultSettings } from './state';

// Each of these is the whole of one transaction's work, on the raw tables.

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

/** Adds and overwrites the plan's taken `rows`. */
export async function merge(tx, { rows, now }, onProgress) {
  const { lists, replacedFights } = mergeWrites(rows, now);
  for (const { record, members } of replacedFights) {
    await erase(tx, 'combatants', members);
    await erase(tx, 'steps', await tx.list('steps', record.id));
  }
  await erase(tx, 'drafts', draftsOver(rows, await tx.list('drafts')));
  await store(tx, lists, onProgress);
}

/** Leaves exactly this data and these drafts. */
export async function replace(tx, { data, drafts }, onProgress) {
  for (const name of [...LISTS, 'steps', 'drafts']) await tx.clear(name);
  await store(tx, data, onProgress);
  await tx.upsert('settings', [data.settings]);
  await tx.upsert('drafts', drafts);
}

/** Leaves a fresh install, but for the choice of backup folder. */
export async function deleteAll(tx) {
  await replace(tx, { data: { ...eachList(() => []), settings: defaultSettings() }, drafts: [] });
  const remembered = await tx.list('device');
  await erase(
    tx,
    'device',
    remembered.filter(({ id }) => id !== FOLDER && id !== COPIED),
  );
}

/** Stored with the change that it undoes, so neither can exist without the other. Null offers no undo. */
export const offerUndo = (tx, value) => tx.upsert('device', [{ id: UNDO, value }]);
