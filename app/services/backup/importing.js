import { defaultSettings } from '../../data/records';
import { draftsOver, mergeWrites, replacement, takenRows, usualChoices } from '../../rules/backup/choices';
import { explained } from '../../rules/backup/failures';
import { eachList, LISTS } from '../../rules/backup/format';
import { planImport } from '../../rules/backup/plan';
import { keyOf } from '../../rules/kinds';
import { LAST_CHANGE } from '../../rules/kinds/deviceValue';
import { Refusal } from '../../rules/refusal';
import { COPIED, FOLDER, UNDO } from './deviceValues';
import { currentState } from './state';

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
async function merge(tx, { rows, now }, onProgress) {
  const { lists, replacedFights } = mergeWrites(rows, now);
  await erase(
    tx,
    'combatants',
    replacedFights.flatMap((fight) => fight.members),
  );
  for (const { record } of replacedFights) await erase(tx, 'steps', await tx.list('steps', record.id));
  await erase(tx, 'drafts', draftsOver(rows, await tx.list('drafts')));
  await store(tx, lists, onProgress);
}

/** Leaves exactly this data and these drafts. */
async function replace(tx, { data, drafts }, onProgress) {
  for (const name of [...LISTS, 'steps', 'drafts']) await tx.clear(name);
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

/** One transaction. The offer to undo it, `{ snapshot, reason }`, is stored with it, so neither exists without the other. */
const rewrite = (app, work, undo, keeping) =>
  explained('Nothing was changed.', () =>
    app.records.rewrite(async (tx) => {
      await work(tx);
      await tx.upsert('device', [{ id: UNDO, value: undo?.snapshot ? { ...undo, at: app.now() } : null }]);
    }, keeping),
  );

/** A new object after every change to backed-up data. */
const dataVersion = ({ records }) => records.get('device', LAST_CHANGE);

/** A backup beside this phone's data: `{ backup, reason, local, seen, plan, choices }`. */
export async function compareBackup(app, { backup, reason }, mode) {
  await app.records.flush();
  const seen = dataVersion(app);
  const { data: local } = await currentState(app);
  const plan = planImport(local, backup.data, mode);
  return { backup, reason, local, seen, plan, choices: usualChoices(plan) };
}

/** The same again, with the ticks that still apply. Undefined if the data has not changed. */
export async function compareAgain(app, pending) {
  if (pending.seen === dataVersion(app)) return undefined;
  const next = await compareBackup(app, pending, pending.plan.mode);
  for (const { id, status } of next.plan.rows.values()) {
    if (pending.plan.rows.get(id)?.status !== status) continue;
    if (pending.choices.has(id)) next.choices.add(id);
    else next.choices.delete(id);
  }
  return next;
}

/** Carries out what `compareBackup` gave. `snapshot` is the safety one, taken just before. */
export function applyImport(app, { backup, reason, plan, choices, seen }, snapshot, onProgress) {
  function work(tx) {
    if (seen !== dataVersion(app))
      throw new Refusal('Your data changed a moment ago. Check the list and try again.');
    return plan.mode === 'merge'
      ? merge(tx, { rows: takenRows(plan, choices), now: app.now() }, onProgress)
      : replace(tx, { data: replacement(plan), drafts: backup.drafts }, onProgress);
  }
  return rewrite(app, work, { snapshot, reason }, { source: reason, exact: plan.mode !== 'merge' });
}

/** Leaves exactly what a backup holds, with no offer to undo. */
export function restoreWhole(app, { data, drafts }, onProgress) {
  const plan = planImport(
    eachList(() => []),
    data,
    'replace',
  );
  return rewrite(app, (tx) => replace(tx, { data: replacement(plan), drafts }, onProgress), null, {
    source: 'undo',
  });
}

/** The snapshot is the way back. A copy of everything in Recently deleted would take as long again, and as much room. */
export const deleteAllData = (app, snapshot) =>
  rewrite(app, clearAll, { snapshot, reason: 'delete' }, { source: null });
