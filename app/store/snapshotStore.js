import { createQueue } from '../data/queue';
import { whyFailed } from '../rules/backup/failures';
import { copyToFolder } from '../services/backup/folder';
import { listSnapshots } from '../services/backup/snapshots';
import { freeRoom, takeSnapshot, takeSnapshotIfDue } from '../services/backup/snapshotting';
import { reportError } from '../services/errors';
import { createStore } from './createStore';
import { createStrandedWork } from './strandedWorkStore';

/** The snapshots on this phone (undefined until listed), and what last went wrong. One job runs at a time. */
export function createSnapshotStore(app) {
  const { files } = app;
  const store = createStore({ snapshots: undefined, databaseBytes: 0, failure: null, folderFailure: null });
  const enqueue = createQueue();
  let lastTaken;

  async function refresh() {
    store.update({ snapshots: await listSnapshots(app), databaseBytes: await files.databaseBytes() });
  }

  const unsaved = () => app.singleton(createStrandedWork).values();

  function taken(name) {
    if (!name) return;
    lastTaken = name;
    store.update({ failure: null });
  }

  function report(error) {
    reportError(error, 'taking a snapshot');
    store.update({ failure: `The last snapshot failed. ${whyFailed(error)}` });
  }

  return {
    get: store.get,
    subscribe: store.subscribe,
    refresh: () => enqueue(refresh).catch(report),

    /** Resolves to the new snapshot's name, or rejects. */
    take: (reason) =>
      enqueue(async () => {
        const name = await takeSnapshot(app, reason, unsaved);
        taken(name);
        await freeRoom(app, lastTaken);
        await refresh().catch(report);
        return name;
      }),

    /** Takes an automatic snapshot if one is due, prunes, and feeds the chosen folder. A failure goes in the state. */
    maintain: ({ leaving = false } = {}) =>
      enqueue(async () => {
        await takeSnapshotIfDue(app, leaving, unsaved).then(taken, report);
        await freeRoom(app, lastTaken);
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
