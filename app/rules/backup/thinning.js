import { DAY, HOUR } from '../dates';
import { megabytes } from './format';
import { holdsRecords, isSafety } from './snapshots';

/** Android uploads nothing once an app passes 25 MB. */
export const BUDGET_BYTES = 20_000_000;
export const NEAR_BUDGET_BYTES = 16_000_000;

/** What to say once the database nears that limit. */
export const sizeWarning = (bytes) =>
  bytes >= NEAR_BUDGET_BYTES
    ? `Your data takes ${megabytes(bytes)}. Android stops backing up an app at 25 MB, without a warning, so export regularly.`
    : null;

/** How many snapshots taken by hand are kept, whatever the room. */
export const MANUAL_KEPT = 20;

/** The first snapshot of each of the latest periods that have one: a later mistake cannot displace it. */
function firstOfEach(newestFirst, period, count) {
  const firsts = new Map(newestFirst.map((snapshot) => [Math.floor(snapshot.time / period), snapshot]));
  return [...firsts.values()].slice(0, count);
}

/** Those from just before each run of destructive steps. */
const runStarts = (safety) =>
  safety.filter(({ time }, at) => !(Math.abs(time - safety[at + 1]?.time) < HOUR / 4));

/** The heads of all lists, then all their seconds, and so on. */
const interleaved = (lists) =>
  Array.from({ length: Math.max(...lists.map((list) => list.length)) }, (_, at) =>
    lists.map((list) => list[at]),
  ).flat();

/**
 * Where each snapshot belongs: name → 'snapshots' or 'overflow'. One that is left out is to be deleted.
 * `pinned` names those in use, and `room` is how many bytes the system backup can still take.
 */
export function thin(newestFirst, { pinned = [], room }) {
  const filled = newestFirst.filter(holdsRecords);
  const safety = filled.filter(isSafety);
  const automatic = filled.filter(({ reason }) => reason === 'daily' || reason === 'leaving');
  const months = firstOfEach(filled, 30 * DAY, 12);
  const lastQuarter = filled.slice(0, filled.indexOf(months.slice(0, 4).at(-1)) + 1);
  const largest = lastQuarter.reduce((best, one) => (one.size > best.size ? one : best), lastQuarter[0]);

  const essential = new Set([
    newestFirst.find(({ reason }) => reason === 'daily'),
    newestFirst.find(isSafety),
    ...newestFirst.filter(({ name }) => pinned.includes(name)),
    safety[0],
    // Deleting only shrinks the data, so the largest is from before any run of deletes.
    largest,
    ...months.slice(0, 2),
    ...newestFirst.filter(({ reason }) => reason === 'manual').slice(0, MANUAL_KEPT),
  ]);
  const wanted = interleaved([
    runStarts(safety).slice(0, 5),
    automatic.slice(0, 3),
    safety.slice(0, 10),
    firstOfEach(filled, DAY, 7),
    firstOfEach(safety, DAY, 7),
    firstOfEach(filled, 7 * DAY, 5),
    months,
    firstOfEach(filled, HOUR, 6),
  ]);

  const places = new Map();
  let left = room;
  for (const snapshot of new Set([...essential, ...wanted].filter(Boolean))) {
    if (snapshot.size <= left) {
      places.set(snapshot.name, 'snapshots');
      left -= snapshot.size;
    } else if (essential.has(snapshot)) places.set(snapshot.name, 'overflow');
  }
  return places;
}
