// Settles two copies of one record. A copy is `{ record, members, time }`; only a fight has members.
import { isFarAhead, ms } from '../dates';
import { equal } from '../equal';
import { editsOf, knowsEdits, partOf, WHOLE, withoutStamps } from '../records/edits';
import { compare } from '../text';

/** Stands for a phone in the edit of a field that is unchanged `since` the record's first known state. */
const BEFORE_EDITS = '';

const editOf = ({ fields, since }, part) =>
  Object.hasOwn(fields, part) ? fields[part] : [BEFORE_EDITS, since, since];

const hasSeen = ({ seen, since }, [phone, tick]) => (phone === BEFORE_EDITS ? since : seen[phone]) >= tick;

const isLater = ([phone, tick, time], [otherPhone, otherTick, otherTime]) =>
  (time - otherTime || compare(phone, otherPhone) || tick - otherTick) > 0;

/** An edit made on top of the other wins, whatever the clocks said. Only a true conflict goes by the time. */
function verdictOn(part, mine, theirs, { now, exportedAt }) {
  const [myEdit, theirEdit] = [editOf(mine, part), editOf(theirs, part)];
  const [iSaw, theySaw] = [hasSeen(mine, theirEdit), hasSeen(theirs, myEdit)];
  if (iSaw !== theySaw) return { fromFile: theySaw };
  if (iSaw) return { fromFile: isLater(theirEdit, myEdit) };
  // A time that has not come yet is from a wrong clock.
  const myClockWrong = isFarAhead(myEdit[2], now);
  const theirClockWrong = isFarAhead(theirEdit[2], now) || isFarAhead(theirEdit[2], exportedAt);
  return {
    fromFile: myClockWrong === theirClockWrong ? isLater(theirEdit, myEdit) : myClockWrong,
    conflict: true,
  };
}

const fieldsOf = (...records) => [
  ...new Set(records.flatMap((record) => Object.keys(withoutStamps(record)))),
];

/** A record's content, with each part from the file's copy if `isFromFile(part)`. */
export function combined(collection, mine, theirs, isFromFile) {
  const source = (field) => (isFromFile(partOf(collection, field)) ? theirs : mine);
  const entries = fieldsOf(mine, theirs).map((field) => [field, source(field)[field]]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

const rosterOf = ({ members }) => members.map(withoutStamps).sort((a, b) => compare(a.id, b.id));

function differingParts(collection, mine, theirs) {
  const parts = fieldsOf(mine.record, theirs.record)
    .filter((field) => !equal(mine.record[field], theirs.record[field]))
    .map((field) => partOf(collection, field));
  return [...new Set(equal(rosterOf(mine), rosterOf(theirs)) ? parts : [WHOLE])];
}

function byField(collection, mine, theirs, clocks) {
  const [myEdits, theirEdits] = [mine.record.edits, theirs.record.edits];
  const verdict = (part) => verdictOn(part, myEdits, theirEdits, clocks);
  const isFromFile = (part) => verdict(part).fromFile;

  const seen = { ...myEdits.seen };
  for (const [phone, tick] of Object.entries(theirEdits.seen))
    seen[phone] = Math.max(tick, seen[phone] ?? tick);
  const fields = Object.keys({ ...myEdits.fields, ...theirEdits.fields })
    .map((part) => [part, editOf(isFromFile(part) ? theirEdits : myEdits, part)])
    .filter(([, [phone]]) => phone !== BEFORE_EDITS);
  const edits = {
    since: Math.max(myEdits.since, theirEdits.since),
    seen,
    fields: Object.fromEntries(fields),
  };

  // The time is that of the copy that already has every winning edit, or else the later one's.
  const copies = [mine.record, theirs.record].sort((a, b) => b.edits.upTo - a.edits.upTo);
  const { updatedAt } = copies.find((record) => equal(record.edits.fields, edits.fields)) ?? copies[0];
  const content = combined(collection, mine.record, theirs.record, isFromFile);
  return { verdict, record: { ...content, updatedAt, edits: { ...edits, upTo: ms(updatedAt) } } };
}

/** Whether one copy was edited from the other, or from something later. */
const descends = (one, other) => knowsEdits(one.record) && editsOf(one.record).since >= other.time;

function asWhole(mine, theirs) {
  const fromFile = descends(theirs, mine) || (!descends(mine, theirs) && theirs.time > mine.time);
  return { verdict: () => ({ fromFile }), record: (fromFile ? theirs : mine).record, newer: fromFile };
}

/**
 * Newer wins: field by field where both copies know their edits, and otherwise as a whole, a tie keeping `mine`.
 * Returns `{ status, parts, merged }`. `parts` are those that differ, each `{ part, fromFile, conflict }`,
 * and `merged` is the record to keep.
 */
export function reconcile(collection, mine, theirs, clocks) {
  const { verdict, record, newer } =
    knowsEdits(mine.record) && knowsEdits(theirs.record)
      ? byField(collection, mine, theirs, clocks)
      : asWhole(mine, theirs);
  const parts = differingParts(collection, mine, theirs).map((part) => ({ part, ...verdict(part) }));
  let status = parts.length > 0 ? 'older' : 'same';
  if (newer || parts.some(({ fromFile }) => fromFile)) status = 'newer';
  if (parts.some(({ conflict }) => conflict)) status = 'both';
  return { status, parts, merged: record };
}
