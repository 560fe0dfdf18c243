import { equal } from '../equal';
import { recordId, versionedFields } from './tracked';

const differing = (collection, values, other) =>
  versionedFields(collection).filter(
    (field) => field in values && !equal(values[field], other[field] ?? null),
  );

/**
 * Earlier `values` of a record, as History shows them: `changes` from them to `after`, each `{ field, before, after,
 * isCurrent }`, and `whole`, the fields that would make the `current` record what it then was.
 */
export function comparison(collection, values, { after, current }) {
  const then = { ...after, ...values };
  return {
    changes: differing(collection, values, after).map((field) => ({
      field,
      before: values[field],
      after: after[field] ?? null,
      isCurrent: equal(values[field], current[field] ?? null),
    })),
    whole: Object.fromEntries(differing(collection, then, current).map((field) => [field, then[field]])),
  };
}

/** Versions, newest first, each with its `comparison`. `records` has the current ones by record id. */
export function timeline(versions, records) {
  const states = new Map(records);
  return versions.toReversed().flatMap(({ values, ...version }) => {
    const id = recordId(version.collection, version.key);
    const current = records.get(id);
    if (!current) return [];
    // A copy that was turned down never stood in the record, so the line of changes passes it by.
    const after = version.unused ? current : states.get(id);
    if (!version.unused) states.set(id, { ...after, ...values });
    const entry = { ...version, ...comparison(version.collection, values, { after, current }) };
    return entry.changes.length > 0 ? entry : [];
  });
}
