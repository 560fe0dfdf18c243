import { createQueue } from '../data/queue';
import { whyFailed } from '../rules/backup/failures';
import { Refusal } from '../rules/refusal';
import { compress } from '../services/backup/codec';
import { storeDeviceValue, UNDO } from '../services/backup/deviceValues';
import { keepExportTime } from '../services/backup/exportTime';
import { copyToFolder } from '../services/backup/folder';
import { unbundled } from '../services/backup/pieces';
import { listInSnapshot, openSnapshot } from '../services/backup/reading';
import { eraseSnapshots, FRESH, listSnapshots, storeCompressed } from '../services/backup/snapshots';
import { freeRoom, takeSnapshot, takeSnapshotIfDue } from '../services/backup/snapshotting';
import { logAs, reportError } from '../services/errors';
import { createStore } from './createStore';
import { createUnsavedWorkStore } from './unsavedWorkStore';

/**
 * The snapshots on this phone (undefined until listed), and what last went wrong. One job at a time touches
 * the files. Compressing is slow, so it runs beside that queue, and nobody waits for it.
 */
export function createSnapshotStore(app) {
  const { files } = app;
  const store = createStore({ snapshots: undefined, databaseBytes: 0, failure: null, folderFailure: null });
  const enqueue = createQueue();
  const inBackground = createQueue();
  let lastTaken;

  async function refresh() {
    store.update({ snapshots: await listSnapshots(app), databaseBytes: await files.databaseBytes() });
  }

  const unsaved = () => app.singleton(createUnsavedWorkStore).values();

  function taken(name) {
    if (!name) return;
    lastTaken = name;
    store.update({ failure: null });
  }

  function report(error) {
    reportError(error, 'taking a snapshot');
    store.update({ failure: `The last snapshot failed. ${whyFailed(error)}` });
  }

  const read = (name) =>
    enqueue(async () => {
      const snapshot = (await listSnapshots(app)).find((one) => one.name === name);
      if (!snapshot) throw new Refusal('That snapshot is no longer on this phone.');
      return files.read(snapshot.place, name);
    });

  async function compressOne(name) {
    const bytes = await compress(unbundled(await read(name)), app.yieldToUi);
    await enqueue(() => storeCompressed(app, name, bytes));
  }

  /** One that fails stays as it is, and still opens. */
  async function compressFresh() {
    for (const { name, place } of await enqueue(() => listSnapshots(app))) {
      if (place === FRESH) await compressOne(name).catch(logAs('compressing a snapshot'));
    }
  }

  /** Takes an automatic snapshot if one is due, compresses, prunes, and feeds the chosen folder. */
  async function maintain({ leaving = false } = {}) {
    await enqueue(() => takeSnapshotIfDue(app, leaving, unsaved)).then(taken, report);
    await enqueue(() => keepExportTime(app)).catch(logAs('recording an export'));
    await inBackground(compressFresh);
    await enqueue(async () => {
      await freeRoom(app, lastTaken);
      await refresh();
      store.update({ folderFailure: await copyToFolder(app, store.get().snapshots) });
    });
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

    /** A failure goes in the state. */
    maintain: (options) => maintain(options).catch(report),

    /** A snapshot as a validated backup. This and the next refuse if it is gone. */
    open: async (name, onProgress) => openSnapshot(app, await read(name), onProgress),
    list: async (name, collection, onProgress) =>
      listInSnapshot(app, await read(name), collection, onProgress),

    /** Erases every snapshot, and with them the offer to undo an import. */
    eraseAll: () =>
      enqueue(async () => {
        await eraseSnapshots(app).finally(refresh);
        await storeDeviceValue(app, UNDO, null);
      }),
  };
}
