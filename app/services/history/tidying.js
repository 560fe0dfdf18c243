import { equal } from '../../rules/equal';
import { rowId } from '../../rules/history/deletions';
import { DAYS_OF_USE, daysBetween, isOlderThan, KEPT_DAYS, usageAfter } from '../../rules/history/expiry';
import { thinned } from '../../rules/history/thinning';
import { recordId } from '../../rules/history/tracked';
import { COLLECTIONS } from '../../rules/kinds';
import { idsOf } from '../../rules/lists';
import { setDeviceValue } from '../../rules/records/changes';

/** Deletes these deletions for good, with the history of the records in them. */
async function forget(tx, deletions) {
  if (deletions.length === 0) return;
  const rows = deletions.flatMap((deletion) => deletion.rows);
  const gone = new Set(rows.filter(({ collection }) => COLLECTIONS[collection]).map(rowId));
  const versions = await tx.list('versions');
  await tx.delete('versions', idsOf(versions.filter((one) => gone.has(recordId(one.collection, one.key)))));
  await tx.delete('deletions', idsOf(deletions));
}

async function thinVersions(tx, use) {
  const stored = await tx.list('versions');
  const kept = thinned(stored, use);
  const before = new Map(stored.map((version) => [version.id, version]));
  const changed = kept.filter((version) => !equal(version, before.get(version.id)));
  for (const { id } of kept) before.delete(id);
  await tx.delete('versions', [...before.keys()]);
  await tx.upsert('versions', changed);
}

/** Once a day: thins History, and lets go of what was deleted over 90 days ago. */
export async function tidyHistory({ records, now }) {
  const last = records.device(DAYS_OF_USE);
  if (last && daysBetween(last.at, now()) < 1) return;
  await records.commit(async (tx) => {
    const use = usageAfter(last, now());
    const expired = (await tx.index('deletions')).filter((row) => isOlderThan(KEPT_DAYS, row, use));
    await forget(tx, await tx.getMany('deletions', idsOf(expired)));
    await thinVersions(tx, use);
    return [setDeviceValue(DAYS_OF_USE, use)];
  });
}

export const emptyDeleted = ({ records }) =>
  records.commit(async (tx) => {
    await forget(tx, await tx.list('deletions'));
    return [];
  });

export async function eraseVersions({ records }) {
  // This ends each burst of editing, which would otherwise store its version again.
  await records.flush();
  await records.commit(async (tx) => {
    await tx.clear('versions');
    return [];
  });
}
