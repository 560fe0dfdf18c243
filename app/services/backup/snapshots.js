import { countsOf, envelope } from '../../rules/backup/format';
import { readSnapshotName, snapshotName } from '../../rules/backup/snapshots';
import { BUDGET_BYTES, thin } from '../../rules/backup/thinning';
import { stampAfter } from '../../rules/dates';
import { compress, writeVerified } from './codec';

// These need no database, so recovery and migration can use them.

const PLACES = ['snapshots', 'overflow'];
const UNFINISHED = 'unfinished';

/** Newest first: `{ name, place, size, takenAt, reason, counts }`. */
export async function listSnapshots({ files }) {
  const found = [];
  for (const place of PLACES) {
    for (const { name, size } of await files.list(place)) {
      const snapshot = readSnapshotName(name);
      if (snapshot) found.push({ ...snapshot, place, size });
    }
  }
  return found.sort((a, b) => b.time - a.time);
}

/** Resolves to the new snapshot's name. It gets that name only once it has been read back whole. */
export async function writeSnapshot({ files, now, yieldToUi }, { data, drafts, changedAt }, reason) {
  const names = new Set((await listSnapshots({ files })).map((snapshot) => snapshot.name));
  const nameAt = (takenAt) => snapshotName({ takenAt, reason, changedAt, counts: countsOf(data) });
  let takenAt = now();
  while (names.has(nameAt(takenAt))) takenAt = stampAfter(takenAt, takenAt);

  const bytes = await compress({ ...envelope(data, takenAt), drafts }, yieldToUi);
  const file = {
    write: () => files.write('snapshots', UNFINISHED, bytes),
    read: () => files.read('snapshots', UNFINISHED),
    remove: () => files.remove('snapshots', UNFINISHED),
  };
  if ((await files.list('snapshots')).some(({ name }) => name === UNFINISHED)) await file.remove();
  await writeVerified(file, bytes);
  await files.move('snapshots', UNFINISHED, 'snapshots', nameAt(takenAt));
  return nameAt(takenAt);
}

/** Thins the snapshots by age, and keeps those that the system backup sees within its size limit. */
export async function pruneSnapshots({ files }, pinned) {
  const snapshots = await listSnapshots({ files });
  const places = thin(snapshots, { pinned, room: BUDGET_BYTES - (await files.databaseBytes()) });
  for (const { name, place } of snapshots) {
    if (!places.has(name)) await files.remove(place, name);
    else if (places.get(name) !== place) await files.move(place, name, places.get(name), name);
  }
}
