import * as v from 'valibot';
import { ms, stampAfter } from '../dates';
import { COLLECTIONS } from '../kinds';

// What lets a merge work field by field. A record that has been changed carries `edits`:
// - `fields`: for each changed field (see `partOf`), its last edit as `[phone, tick, time]`. A phone's ticks only rise,
//   whatever its clock does, and `time` is what that clock said.
// - `seen`: for each phone, the highest tick that this copy has taken in.
// - `since`: the record's `updatedAt` before the first of these edits. Every other field dates from then.
// - `upTo`: the `updatedAt` that all this describes. A program that knows nothing of edits leaves it behind.
// Times are in milliseconds.

/** The one part of a kind that `mergesWhole`. */
export const WHOLE = '*';

/** What a field is merged as: itself, the group that its kind `mergesTogether`, or the whole record. */
export function partOf(collection, field) {
  const { mergesWhole, mergesTogether = {} } = COLLECTIONS[collection];
  if (mergesWhole) return WHOLE;
  return Object.keys(mergesTogether).find((group) => mergesTogether[group].includes(field)) ?? field;
}

const time = v.pipe(v.number(), v.safeInteger(), v.minValue(-8e15), v.maxValue(8e15));

export const editsSchema = v.object({
  since: time,
  upTo: time,
  seen: v.record(v.string(), time),
  fields: v.record(v.string(), v.strictTuple([v.string(), time, time])),
});

/** Whether a record knows when each of its fields changed. */
export const knowsEdits = (record) => record.edits?.upTo === ms(record.updatedAt);

export function editsOf(record) {
  const since = ms(record.updatedAt ?? record.createdAt);
  return knowsEdits(record) ? record.edits : { since, upTo: since, seen: {}, fields: {} };
}

/** `{ updatedAt, edits }` for a record once these fields of `old` have been changed on this phone. */
export function stampEdit(old, fields, { phone, now }) {
  const before = editsOf(old);
  const updatedAt = stampAfter(old.updatedAt, now);
  // Ticks follow the clock where they can, in case the system's backup has put one phone's id on two.
  const tick = Math.max(ms(now), (before.seen[phone] ?? 0) + 1);
  const changed = Object.fromEntries(fields.map((field) => [field, [phone, tick, ms(now)]]));
  return {
    updatedAt,
    edits: {
      since: before.since,
      upTo: ms(updatedAt),
      seen: { ...before.seen, [phone]: tick },
      fields: { ...before.fields, ...changed },
    },
  };
}

/** A record without what says when it changed. */
export const withoutStamps = ({ updatedAt: _, edits: __, ...content }) => content;
