import { changedKeys, pick } from '../../rules/equal';
import { relabelledLinks, renamesBetween } from '../../rules/items/holders';
import { childKindsOf, COLLECTIONS, keyOf, parentOf, referencesTo } from '../../rules/kinds';
import { patch, put, remove } from '../../rules/records/changes';
import { draftIdOf } from '../../rules/records/drafts';
import { partOf, stampEdit, withoutStamps } from '../../rules/records/edits';
import { parseOrThrow } from '../../rules/records/forms';
import { upgradeRecord } from '../../rules/records/upgrade';
import { Refusal } from '../../rules/refusal';

const valid = (collection, record) => parseOrThrow(COLLECTIONS[collection].schema, record);

/**
 * Works out what a list of changes comes to, without writing.
 * `read(collection, key)` and `list(collection, parentId?)` give what is stored.
 * Returns `writes` (collection → key → record, or null for a delete) and the changes that undo them.
 * Each of those says what was `left`, so that `takeBack` can tell whether it has changed since.
 */
export async function planWrites(changes, { read, list, now, phone }) {
  const writes = new Map();
  const undo = [];

  const write = (collection, key, record) => {
    if (!writes.has(collection)) writes.set(collection, new Map());
    writes.get(collection).set(key, record);
  };
  const current = async (collection, key) =>
    writes.get(collection)?.has(key) ? writes.get(collection).get(key) : read(collection, key);

  /** The stored records, as the changes so far have left them. */
  async function currentList(collection, parentId) {
    const stored = await list(collection, parentId);
    const written = writes.get(collection);
    if (!written) return stored;
    const latest = (record, key = keyOf(collection, record)) =>
      written.has(key) ? written.get(key) : record;
    return stored.map((record) => latest(record)).filter(Boolean);
  }

  /** A record that two phones can each make starts as an edit of a blank one, so neither's blanks win a merge. */
  function firstStamps(collection, record) {
    if (!COLLECTIONS[collection].madeAnywhere) return { updatedAt: now };
    return stamps(collection, {}, changedKeys(upgradeRecord(collection, {}), record));
  }

  function stamps(collection, old, changed) {
    const parts = changed.map((field) => partOf(collection, field));
    const { updatedAt, edits } = stampEdit(old, parts, { phone, now });
    return COLLECTIONS[collection].local || collection === 'settings' ? { updatedAt } : { updatedAt, edits };
  }

  async function mergeRecord(collection, key, fields, old) {
    const next = valid(collection, withoutStamps({ ...old, ...fields }));
    const changed = old && changedKeys(old, next);
    if (changed?.length === 0) return;
    write(collection, key, {
      ...next,
      ...(old ? stamps(collection, old, changed) : firstStamps(collection, next)),
    });
    const left = old ? pick(next, changed) : next;
    undo.push({ ...(old ? patch(collection, key, pick(old, changed)) : remove(collection, key)), left });
  }

  async function erase(collection, key, old) {
    write(collection, key, null);
    undo.push({ ...put(collection, old), left: null });
    const draft = await current('drafts', draftIdOf(collection, key));
    if (draft) await erase('drafts', draft.id, draft);
    for (const { collection: name } of childKindsOf(collection)) {
      for (const child of await currentList(name, key)) await erase(name, keyOf(name, child), child);
    }
    for (const reference of referencesTo(collection)) await detach(reference, key);
  }

  /** Takes a deleted record out of the records and drafts that refer to it. */
  async function detach({ collection, idsIn, required, without }, id) {
    const refers = (record) => idsIn(record).includes(id);
    for (const record of (await currentList(collection)).filter(refers)) {
      const key = keyOf(collection, record);
      await (required
        ? erase(collection, key, record)
        : mergeRecord(collection, key, without(record, id), record));
    }
    if (required) return;
    for (const draft of await currentList('drafts')) {
      if (!draft.id.startsWith(draftIdOf(collection, '')) || !refers(draft.values)) continue;
      await mergeRecord(
        'drafts',
        draft.id,
        { values: { ...draft.values, ...without(draft.values, id) } },
        draft,
      );
    }
  }

  /** Renamed characters keep what they hold. Holders that these changes set, as an undo does, are right already. */
  async function carryRenames() {
    const written = [...(writes.get('characters')?.values() ?? [])].filter(Boolean);
    const stored = await Promise.all(written.map(({ id }) => read('characters', id)));
    const renames = renamesBetween(stored.filter(Boolean), written);
    if (renames.length === 0) return;
    const [links, characters] = [await currentList('links'), await currentList('characters')];
    for (const link of relabelledLinks({ links, characters }, () => renames)) {
      const key = keyOf('links', link);
      const old = await current('links', key);
      if (old.holder === (await read('links', key))?.holder) await mergeRecord('links', key, link, old);
    }
  }

  for (const { op, collection, record, fields, key = keyOf(collection, record) } of changes) {
    if (op === 'put') {
      const replaced = COLLECTIONS[collection].mergesWhole && (await current(collection, key));
      write(collection, key, {
        ...valid(collection, record),
        ...(replaced && stamps(collection, replaced, ['id'])),
      });
      continue;
    }
    const old = await current(collection, key);
    if (op === 'remove') {
      if (old) await erase(collection, key, old);
    } else if (op === 'save' || old) {
      await mergeRecord(collection, key, record ?? fields, old);
    }
  }
  await carryRenames();

  for (const [collection, rows] of writes) {
    const { parent } = COLLECTIONS[collection];
    for (const record of parent ? rows.values() : []) {
      if (record && !(await current(parent.collection, parentOf(collection, record)))) {
        throw new Refusal(`Couldn’t save: its ${COLLECTIONS[parent.collection].noun} has been deleted.`);
      }
    }
  }

  return { writes, undo: undo.reverse() };
}

export async function storeWrites(tx, writes) {
  for (const [collection, rows] of writes) {
    await tx.delete(
      collection,
      [...rows.keys()].filter((key) => !rows.get(key)),
    );
    await tx.upsert(collection, [...rows.values()].filter(Boolean));
  }
}
