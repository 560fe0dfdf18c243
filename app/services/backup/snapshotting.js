import { countsOf } from '../../rules/backup/format';
import { dueReason } from '../../rules/backup/snapshots';
import { LAST_CHANGE } from '../../rules/kinds/deviceValue';
import { logAs } from '../errors';
import { UNDO } from './deviceValues';
import { stowOldDatabases } from './recovery';
import { listSnapshots, pruneSnapshots, writeSnapshot } from './snapshots';
import { currentDump, dumpState } from './state';

/** Resolves to the new snapshot's name. `unsaved()` gives the drafts that the disk refused, which it keeps too. */
export async function takeSnapshot(app, reason, unsaved, state) {
  const { drafts, ...rest } = state ?? (await currentDump(app));
  return writeSnapshot(app, { ...rest, drafts: [...drafts, ...unsaved()] }, reason);
}

/** The same for an automatic one. Undefined if none is due. */
export async function takeSnapshotIfDue(app, leaving, unsaved) {
  const changedAt = app.records.device(LAST_CHANGE);
  const reason = dueReason(await listSnapshots(app), { now: app.now(), changedAt, leaving });
  if (!reason) return undefined;
  // Saving the editors first would store a name or number that is half typed.
  const state = await app.records.read(dumpState);
  // An empty snapshot would only take the place of the last good daily one.
  return countsOf(state.lists, 'count').some(Boolean) ? takeSnapshot(app, reason, unsaved, state) : undefined;
}

/** If this fails there are only more files than needed, and the next snapshot tries again. */
export async function freeRoom(app, lastTaken) {
  await stowOldDatabases(app).catch(logAs('moving old databases'));
  await pruneSnapshots(app, [lastTaken, app.records.device(UNDO)?.snapshot]).catch(
    logAs('pruning snapshots'),
  );
}
