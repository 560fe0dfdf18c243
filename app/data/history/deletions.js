import { ownerIdsOf, rowId, withoutTargets } from '../../rules/history/deletions';
import { idAt, recordAt, standsAlone } from '../../rules/history/tracked';
import { keyOf } from '../../rules/kinds';
import { readDeletions, storedAmong, writeDeletions } from './deletionStorage';

const keyed = ({ collection, record }) => ({ collection, key: keyOf(collection, record) });

/**
 * Puts each row with the deleted record that it depends on, or else in a deletion of its own if `isKept(row)`.
 * A place waits with whichever of its two records is deleted. `earlier` are the deletions that may be added to.
 */
function assignToDeletions({ rows, places }, earlier, isKept, newDeletion) {
  const rowsById = new Map(rows.map((row) => [rowId(row), row]));
  const open = new Map(earlier.map((deletion) => [deletion.id, deletion]));
  const homes = new Map();

  function homeOf(id) {
    const row = rowsById.get(id);
    if (!row) return open.get(id);
    if (!homes.has(id)) {
      const home = ownerIdsOf(row).map(homeOf).find(Boolean) ?? (isKept(row) ? newDeletion(row) : undefined);
      home?.rows.push(row);
      homes.set(id, home);
    }
    return homes.get(id);
  }

  const changed = new Set(rows.map((row) => homeOf(rowId(row))));
  for (const place of places) {
    const home = homeOf(place.target) ?? homeOf(idAt(place));
    home?.places.push(place);
    changed.add(home);
  }
  return [...changed].filter(Boolean);
}

/** A discarded draft's id is used again by the next draft, so its deletion has an id of its own. */
const deletionMaker =
  ({ newId, stamp }) =>
  (row) => ({ id: row.collection === 'drafts' ? newId() : rowId(row), ...stamp, rows: [], places: [] });

/** Stores what a transaction removed in Recently deleted. `keeps` has the id of each record whose change said whether to keep it. */
export async function keepRemoved(tx, changed, keeps, context) {
  const rows = changed
    .filter(({ before, after }) => before && !after)
    .map(({ collection, before }) => ({ collection, record: before }));
  const isKept = (row) => keeps.get(rowId(row)) ?? standsAlone(row.collection);
  if (!rows.some(isKept)) return;
  const removed = new Set(rows.map(rowId));
  const places = changed
    .filter(({ before, after }) => before && after)
    .flatMap(
      ({ collection, before }) =>
        withoutTargets({ collection, record: before }, (id) => removed.has(id)).places,
    );
  await writeDeletions(tx, assignToDeletions({ rows, places }, [], isKept, deletionMaker(context)));
}

/**
 * Closes the deletions of records that are back, however they came. What did not come back with one stays
 * in Recently deleted. Resolves to `{ copies, places }`: the deleted copies of the records that now exist,
 * each with its `current` record, and the places whose two records both do.
 */
export async function closeDeletions(tx, ids, context) {
  const closed = await readDeletions(tx, ids);
  if (closed.length === 0) return { copies: [], places: [] };
  await tx.delete(
    'deletions',
    closed.map(({ id }) => id),
  );
  const rows = closed
    .flatMap((deletion) => deletion.rows)
    .filter(({ collection }) => standsAlone(collection) || collection === 'drafts');
  const places = closed.flatMap((deletion) => deletion.places);
  const stored = await storedAmong(tx, [
    ...rows.map(keyed),
    ...places,
    ...places.map(({ target }) => recordAt(target)),
  ]);
  const left = rows.filter((row) => !stored.has(rowId(row)));
  await refile(tx, { rows: left, places }, context);
  return {
    copies: rows.flatMap((row) =>
      stored.has(rowId(row)) ? { ...row, current: stored.get(rowId(row)) } : [],
    ),
    places: places.filter((place) => stored.has(idAt(place)) && stored.has(place.target)),
  };
}

/** Hands rows and places to the deletions that they now wait for. */
export async function refile(tx, { rows, places }, context) {
  const awaited = [...rows.flatMap(ownerIdsOf), ...places.flatMap((place) => [place.target, idAt(place)])];
  const earlier = await readDeletions(tx, [...new Set(awaited)]);
  await writeDeletions(
    tx,
    assignToDeletions({ rows, places }, earlier, () => true, deletionMaker(context)),
  );
}
