import { equal, pick } from '../equal';
import { COLLECTIONS, keyOf, parentOf } from '../kinds';
import { recordId } from './tracked';

// A deletion is `{ rows, places }`. `rows` are `{ collection, record }`: the deleted record, then what went with it.
// A place is where it was taken out of a record that stayed, such as a boss out of a group:
// `{ collection, key, target, before, left }`, with that record's fields before the delete and after it.

const NAMING_FIELDS = ['name', 'title', 'createdAt', 'entityType', 'entityId'];

export const rowId = ({ collection, record }) => recordId(collection, keyOf(collection, record));

/** The records without which this one cannot exist, as `{ collection, key, mayBeElsewhere }`. */
export function needsOf({ collection, record }) {
  const { parent, references = [] } = COLLECTIONS[collection];
  return [
    ...(parent ? [{ collection: parent.collection, key: parentOf(collection, record) }] : []),
    ...references
      .filter(({ required }) => required)
      .flatMap(({ to, idsIn, mayBeElsewhere }) =>
        idsIn(record).map((key) => ({ collection: to, key, mayBeElsewhere })),
      ),
  ];
}

/** The ids of the records that a row is deleted with. A draft goes with its record, or a new one with its campaign. */
export function ownerIdsOf(row) {
  if (row.collection !== 'drafts')
    return needsOf(row).map(({ collection, key }) => recordId(collection, key));
  return [row.record.id, row.record.id.replace(/^\w+:new:/, recordId('campaigns', ''))];
}

/** The places that a record has for each target that `isGone(id)`, and the record without them. */
export function withoutTargets({ collection, record: whole }, isGone) {
  let record = whole;
  const places = [];
  for (const { to, idsIn, without } of COLLECTIONS[collection].references ?? []) {
    for (const id of without ? new Set(idsIn(record)) : []) {
      const target = recordId(to, id);
      if (!isGone(target)) continue;
      const left = without(record, id);
      const before = pick(record, Object.keys(left));
      places.push({ collection, key: keyOf(collection, record), target, before, left });
      record = { ...record, ...left };
    }
  }
  return { record, places };
}

/** The fields that give a restored record its place back, and leave whatever has changed since as it is. */
export function fieldsWithPlace(current, { collection, target, before, left }) {
  if (withoutTargets({ collection, record: current }, (id) => id === target).places.length > 0) return {};
  const fields = {};
  for (const [field, was] of Object.entries(before)) {
    if (equal(current[field], left[field])) fields[field] = was;
    else if (Array.isArray(was)) {
      fields[field] = [...current[field]];
      was.forEach((entry, at) => {
        if (!left[field].some((stayed) => equal(stayed, entry))) fields[field].splice(at, 0, entry);
      });
    }
  }
  return fields;
}

/** What a list needs to name a deletion, and to say what it holds. */
export function summaryOf([{ collection, record }, ...others]) {
  const named = collection === 'drafts' ? record.values : record;
  const fields = [...NAMING_FIELDS, COLLECTIONS[collection].parent?.field];
  const counts = {};
  for (const row of others) counts[row.collection] = (counts[row.collection] ?? 0) + 1;
  const present = fields.filter((field) => typeof named[field] === 'string');
  return { collection, key: keyOf(collection, record), head: pick(named, present), counts };
}
