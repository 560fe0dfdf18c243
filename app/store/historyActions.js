// The use cases of `services/history/` that also need a store.
import { whyFailed } from '../rules/backup/failures';
import { reportError } from '../services/errors';
import { planRestore, restoreDeleted } from '../services/history/restoring';
import { eraseVersions } from '../services/history/tidying';
import { compareWithCopies } from '../services/history/versions';
import { createFightStore } from './fightStore';
import { createSnapshotStore } from './snapshotStore';

/** Takes a row of `listDeleted`. A restored fight may be the one that the Combat tab should show. */
export async function restoreFromDeleted(app, { id, collection }) {
  if (collection !== 'encounters') return restoreDeleted(app, id);
  // The plan saves the open fight first, so it can't be made inside the fight store's own queue.
  const plan = await planRestore(app, id);
  return void (await app.singleton(createFightStore).switchOver(() => plan));
}

/** `listOf(collection)` for one snapshot. Unpacking takes a while, so it reads each collection once. */
export function snapshotReader(app, name) {
  const lists = {};
  return (collection) => (lists[collection] ??= app.singleton(createSnapshotStore).list(name, collection));
}

/** Resolves to `{ entries }` as `compareWithCopies` gives them, or to `{ failure }` if the snapshot won't open. */
export async function compareWithSnapshot(app, listOf, collection, key) {
  try {
    return { entries: await compareWithCopies(app, collection, key, listOf) };
  } catch (error) {
    reportError(error, 'reading a snapshot');
    return { failure: `Couldn’t read this snapshot. ${whyFailed(error)}` };
  }
}

export async function eraseHistoryAndSnapshots(app) {
  // The files go first, which makes room for the rest on a full disk.
  await app.singleton(createSnapshotStore).eraseAll();
  await eraseVersions(app);
}
