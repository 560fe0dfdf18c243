import { countsOf } from '../../rules/backup/format';
import { readSnapshotName, snapshotName } from '../../rules/backup/snapshots';
import { BUDGET_BYTES, thin } from '../../rules/backup/thinning';
import { writeVerified } from './codec';
import { bundled, piecesOf } from './pieces';

// These need no database, so recovery and migration can use them.

/** Where a new snapshot waits, as a bundle under its final name, until there is time to compress it. */
export const FRESH = 'fresh';
/** Android's backup leaves out 'overflow'. Pruning moves whatever an earlier release left in 'cachedOverflow'. */
const PLACES = [FRESH, 'snapshots', 'overflow', 'cachedOverflow'];
const UNFINISHED = 'unfinished';
/** About how many times smaller compressing makes a bundle. */
const SHRINKAGE = 2.5;

/** Newest first, whatever the clock said: `{ name, place, size, takenAt, reason, counts }`. */
export async function listSnapshots({ files }) {
  const found = new Map();
  for (const place of PLACES) {
    for (const { name, size } of await files.list(place)) {
      const snapshot = readSnapshotName(name);
      // A crash can leave one both fresh and compressed. It is then compressed again.
      if (snapshot && !found.has(name)) found.set(name, { ...snapshot, place, size });
    }
  }
  return [...found.values()].sort((a, b) => b.number - a.number || b.time - a.time);
}

async function removeIfThere(files, place, name) {
  if ((await files.list(place)).some((file) => file.name === name)) await files.remove(place, name);
}

/** The file gets its name only once it has been read back whole. */
async function store({ files, yieldToUi }, place, name, bytes) {
  const file = {
    write: () => files.write('snapshots', UNFINISHED, bytes),
    read: () => files.read('snapshots', UNFINISHED),
    remove: () => removeIfThere(files, 'snapshots', UNFINISHED),
  };
  await file.remove();
  await writeVerified(file, bytes, yieldToUi);
  await removeIfThere(files, place, name);
  await files.move('snapshots', UNFINISHED, place, name);
}

/** Takes what `dumpState` gave, and resolves to the new snapshot's name. */
export async function writeSnapshot(parts, state, reason) {
  const { lists, drafts, changedAt } = state;
  const number = ((await listSnapshots(parts))[0]?.number ?? 0) + 1;
  const takenAt = parts.now();
  const name = snapshotName({ takenAt, reason, changedAt, number, counts: countsOf(lists, 'count') });
  await store(parts, FRESH, name, bundled(piecesOf(state, { exportedAt: takenAt, drafts })));
  return name;
}

/** Puts the compressed form of a fresh snapshot in its place, unless it has been deleted meanwhile. */
export async function storeCompressed(parts, name, bytes) {
  if (!(await parts.files.list(FRESH)).some((file) => file.name === name)) return;
  await store(parts, 'snapshots', name, bytes);
  await parts.files.remove(FRESH, name);
}

/** Thins the snapshots by age, and keeps those that the system backup sees within its size limit. */
export async function pruneSnapshots({ files }, pinned) {
  const snapshots = await listSnapshots({ files });
  const settled = snapshots.map((one) =>
    one.place === FRESH ? { ...one, size: one.size / SHRINKAGE } : one,
  );
  const places = thin(settled, { pinned, room: BUDGET_BYTES - (await files.databaseBytes()) });
  for (const { name, place } of snapshots) {
    if (!places.has(name)) await files.remove(place, name);
    else if (place !== FRESH && places.get(name) !== place)
      await files.move(place, name, places.get(name), name);
  }
}

export async function eraseSnapshots({ files }) {
  for (const place of PLACES) {
    for (const { name } of await files.list(place)) {
      if (name === UNFINISHED || readSnapshotName(name)) await files.remove(place, name);
    }
  }
}
