import { readVersions } from '../../data/history/versions';
import { rowId } from '../../rules/history/deletions';
import { comparison, timeline } from '../../rules/history/timeline';
import { recordId, subjectOf, versionedFields } from '../../rules/history/tracked';
import { describeChange, showValue } from '../../rules/history/wording';
import { childKindsOf, COLLECTIONS, keyOf } from '../../rules/kinds';
import { patch } from '../../rules/records/changes';
import { fieldLabel } from '../../rules/records/labels';
import { Refusal } from '../../rules/refusal';
import { withPresentHolders } from './holders';
import { namesIn, titleOf } from './names';

/** A record and the rows that share its History, such as a party's characters, as `{ collection, record }`. */
async function familyOf(tx, collection, key) {
  const record = await tx.get(collection, key);
  if (!record) return [];
  const family = [{ collection, record }];
  for (const kind of childKindsOf(collection)) {
    if (kind.type || versionedFields(kind.collection).length === 0) continue;
    for (const row of await tx.list(kind.collection, key))
      family.push({ collection: kind.collection, record: row });
  }
  return family;
}

/** Adds what a screen shows: each change's `label`, `summary` and `text`, and the `rowName` of a row of the record. */
async function described(app, tx, entries, family) {
  const values = entries.flatMap(({ changes }) =>
    changes.map(({ field, before, after }) => ({ [field]: [before, after] })),
  );
  const nameOfId = await namesIn(app, tx, [values, family.map(({ record }) => record.entityId && record)]);
  const titles = new Map(family.map((row) => [rowId(row), titleOf(row.collection, row.record, nameOfId)]));
  const describe = (collection, change) => {
    const [before, after] = [change.before, change.after].map((value) =>
      showValue(change.field, value, nameOfId),
    );
    const label = fieldLabel(collection, change.field);
    const summary = describeChange({ label, before, after, isList: Array.isArray(change.before) });
    return { ...change, label, summary, text: { before, after } };
  };
  const own = rowId(family[0]);
  return {
    title: titles.get(own),
    entries: entries.map((entry) => {
      const id = recordId(entry.collection, entry.key);
      const changes = entry.changes.map((change) => describe(entry.collection, change));
      return { ...entry, changes, rowName: id === own ? undefined : titles.get(id) };
    }),
  };
}

/** `{ title, createdAt, entries }`, newest first, or null if the record is gone. See `timeline` for an entry. */
export async function loadHistory(app, collection, key) {
  await app.records.flush();
  return app.records.read(async (tx) => {
    const family = await familyOf(tx, collection, key);
    if (family.length === 0) return null;
    const [{ record }] = family;
    const versions = await readVersions(tx, subjectOf(collection, record));
    const entries = timeline(versions, new Map(family.map((row) => [rowId(row), row.record])));
    return { ...(await described(app, tx, entries, family)), createdAt: record.createdAt };
  });
}

/**
 * The same entries for how a record has changed since a snapshot, or null if that does not hold it.
 * `listOf(collection)` resolves to the snapshot's records.
 */
export async function compareWithCopies(app, collection, key, listOf) {
  const family = await app.records.read((tx) => familyOf(tx, collection, key));
  if (family.length === 0) return null;
  const copies = new Map();
  for (const name of new Set(family.map((row) => row.collection))) {
    for (const record of await listOf(name)) copies.set(rowId({ collection: name, record }), record);
  }
  const entries = [];
  for (const row of family) {
    const about = { id: rowId(row), collection: row.collection, key: keyOf(row.collection, row.record) };
    const copy = copies.get(about.id);
    if (!copy && row === family[0]) return null;
    const compared = copy && comparison(row.collection, copy, { after: row.record, current: row.record });
    if (compared?.changes.length > 0) entries.push({ ...about, ...compared });
  }
  return (await app.records.read((tx) => described(app, tx, entries, family))).entries;
}

/** Puts earlier values in a record. What they replace goes to History in its turn. Resolves to the undo. */
export async function restoreFields({ records }, collection, key, values) {
  await records.flush();
  return records.commit(
    async (tx) => {
      const record = await tx.get(collection, key);
      if (!record) throw new Refusal(`That ${COLLECTIONS[collection].noun} has been deleted.`);
      if (!values.holder) return [patch(collection, key, values)];
      const [{ holder }] = await withPresentHolders(tx, [{ ...record, ...values }]);
      return [patch(collection, key, { ...values, holder })];
    },
    { source: 'restore' },
  );
}
