import { equal } from '../../rules/equal';
import { firstBurst, burstAfter } from '../../rules/history/bursts';
import { isWithin } from '../../rules/history/splice';
import { expanded } from '../../rules/history/thinning';
import { recordId, subjectOf, versionedFields } from '../../rules/history/tracked';
import { keyOf } from '../../rules/kinds';

/** A subject's versions, oldest first. */
export const readVersions = async (tx, subject) => expanded(await tx.list('versions', subject));

const newVersion = ({ newId, stamp }, collection, record, values) => ({
  id: newId(),
  subject: subjectOf(collection, record),
  collection,
  key: keyOf(collection, record),
  ...stamp,
  values,
});

/**
 * Stores the values that these changes replace. Only an edit joins a burst, or begins one.
 * Resolves to the bursts as they now stand, as [record id, burst or undefined].
 */
export async function keepReplaced(tx, changed, bursts, context) {
  const { at, source } = context.stamp;
  const versions = [];
  const next = [];
  for (const { collection, key, before, after } of changed) {
    if (versionedFields(collection).length === 0) continue;
    const id = recordId(collection, key);
    const earlier = source === 'edit' ? bursts.get(id) : undefined;
    let burst = after && !before ? firstBurst(at) : undefined;
    if (before && after) {
      const fields = versionedFields(collection).filter((field) => !equal(before[field], after[field]));
      if (fields.length === 0) continue;
      burst = burstAfter(earlier, { before, after, fields }, at, (values) =>
        newVersion(context, collection, after, values),
      );
      if (burst.version && burst.version !== earlier?.version) versions.push(burst.version);
    }
    next.push([id, source === 'edit' ? burst : undefined]);
  }
  if (versions.length > 0) await tx.upsert('versions', versions);
  return next;
}

/** Stores those values of each copy, `{ collection, record, current }`, that are neither current nor kept already. */
export async function keepUnused(tx, copies, context) {
  const holds = (known, value) => equal(known, value) || (known !== undefined && isWithin(value, known));
  for (const { collection, record, current } of copies) {
    const differing = versionedFields(collection).filter(
      (field) => (record[field] ?? '') !== '' && !equal(current[field], record[field]),
    );
    if (differing.length === 0) continue;
    const version = newVersion(context, collection, current, {});
    const kept = (await readVersions(tx, version.subject)).filter(({ key }) => key === version.key);
    const isNew = (field) => !kept.some(({ values }) => holds(values[field], record[field]));
    const values = Object.fromEntries(differing.filter(isNew).map((field) => [field, record[field]]));
    if (Object.keys(values).length > 0) await tx.upsert('versions', [{ ...version, values, unused: true }]);
  }
}
