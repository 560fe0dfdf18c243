import { whyFailed } from '../rules/backup/failures';
import { countsOf } from '../rules/backup/format';
import { dueReason } from '../rules/backup/snapshots';
import { LAST_CHANGE } from '../rules/records/collections';
import { copyToFolder } from '../services/backup/folder';
import { UNDO } from '../services/backup/deviceValues';
import { stowOldDatabases } from '../services/backup/recovery';
import { listSnapshots, pruneSnapshots, writeSnapshot } from '../services/backup/snapshots';
import { currentState } from '../services/backup/state';
import { createQueue } from '../data/repository/queue';
import { createStore } from './createStore';
import { createStrandedWork } from './editorStore';

/** The snapshots on this phone (undefined until listed), and what last went wrong. One job runs at a time. */
export function createSnapshotStore(app) {
  const { files, records } = app;
  const store = createStore({ snapshots: undefined, databaseBytes: 0, failure: null, folderFailure: null });
  const enqueue = createQueue();
  let lastTaken;

  async function refresh() {
    store.update({ snapshots: await listSnapshots(app), databaseBytes: await files.databaseBytes() });
  }

  /** If this fails there are only more snapshots than needed, and the next one tries again. */
  async function prune() {
    await stowOldDatabases(app).catch(() => {});
    await pruneSnapshots(app, [lastTaken, records.device(UNDO)?.snapshot]).catch(() => {});
  }

  async function write(state, reason) {
    const drafts = [...state.drafts, ...app.singleton(createStrandedWork).values()];
    lastTaken = await writeSnapshot(app, { ...state, drafts }, reason);
    store.update({ failure: null });
    return lastTaken;
  }

  async function takeIfDue(leaving) {
    const changedAt = records.device(LAST_CHANGE);
    const reason = dueReason(await listSnapshots(app), { now: app.now(), changedAt, leaving });
    if (!reason) return;
    const state = await currentState(app);
    // An empty snapshot would only take the place of the last good daily one.
    if (countsOf(state.data).some(Boolean)) await write(state, reason);
  }

  const report = (error) => store.update({ failure: `The last snapshot failed. ${whyFailed(error)}` });

  return {
    get: store.get,
    subscribe: store.subscribe,
    refresh: () => enqueue(refresh).catch(report),

    /** Resolves to the new snapshot's name, or rejects. */
    take: (reason) =>
      enqueue(async () => {
        const name = await write(await currentState(app), reason);
        await prune();
        await refresh().catch(report);
        return name;
      }),

    /** Takes an automatic snapshot if one is due, prunes, and feeds the chosen folder. A failure goes in the state. */
    maintain: ({ leaving = false } = {}) =>
      enqueue(async () => {
        await takeIfDue(leaving).catch(report);
        await prune();
        await refresh();
        store.update({ folderFailure: await copyToFolder(app, store.get().snapshots) });
      }).catch(report),

    /** A snapshot's bytes, or undefined if it is gone. */
    read: (name) =>
      enqueue(async () => {
        const snapshot = (await listSnapshots(app)).find((one) => one.name === name);
        return snapshot && files.read(snapshot.place, name);
      }),
  };
}
