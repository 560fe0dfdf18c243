// Both ways of writing come down to one list of `{ collection, key, before, after }`.
import { rowId } from '../../rules/history/deletions';
import { recordId, standsAlone } from '../../rules/history/tracked';
import { keyOf } from '../../rules/kinds';

/** For a commit, before its `writes` are stored. It reads nothing that `cache` can answer, so a fight's tap reads nothing. */
export async function changedByCommit(tx, cache, { writes, undo }) {
  const changed = [];
  const erased = new Map(undo.filter(({ op }) => op === 'put').map((row) => [rowId(row), row.record]));
  for (const [collection, rows] of writes) {
    const saved = standsAlone(collection) ? [...rows.keys()].filter((key) => rows.get(key)) : [];
    const unknown = saved.filter((key) => !cache.get(collection, key));
    const read = unknown.length > 0 ? await tx.getMany(collection, unknown) : [];
    const stored = new Map(read.map((record) => [keyOf(collection, record), record]));
    for (const key of saved) {
      changed.push({
        collection,
        key,
        before: cache.get(collection, key) ?? stored.get(key),
        after: rows.get(key),
      });
    }
    for (const [key, record] of rows) {
      if (!record) changed.push({ collection, key, before: erased.get(recordId(collection, key)) });
    }
  }
  return changed;
}

const UNWATCHED = ['device', 'settings', 'versions', 'deletions'];

/** For a rewrite: `tx` notes each record as it was before the first write to it, and `changed()` lists them. */
export function watching(tx) {
  const seen = new Map();
  const cleared = new Set();

  function noteOld(collection, records) {
    for (const before of records) {
      const key = keyOf(collection, before);
      const id = recordId(collection, key);
      if (!seen.has(id)) seen.set(id, { collection, key, before });
    }
  }

  async function note(collection, keys, records = []) {
    if (UNWATCHED.includes(collection)) return;
    const unseen = keys.filter((key) => !seen.has(recordId(collection, key)));
    // Overwriting a combatant or a draft keeps nothing, so what it was need not be read.
    const matters = !cleared.has(collection) && (records.length === 0 || standsAlone(collection));
    if (matters) noteOld(collection, await tx.getMany(collection, unseen));
    keys.forEach((key, at) => {
      const id = recordId(collection, key);
      seen.set(id, { collection, key, before: seen.get(id)?.before, after: records[at] });
    });
  }

  return {
    changed: () => [...seen.values()],
    tx: {
      ...tx,
      async upsert(collection, records) {
        const keys = records.map((record) => keyOf(collection, record));
        await note(collection, keys, records);
        return tx.upsert(collection, records);
      },
      async delete(collection, keys) {
        await note(collection, keys);
        return tx.delete(collection, keys);
      },
      async clear(collection) {
        if (!UNWATCHED.includes(collection)) {
          noteOld(collection, await tx.list(collection));
          for (const change of seen.values()) if (change.collection === collection) change.after = undefined;
          cleared.add(collection);
        }
        return tx.clear(collection);
      },
    },
  };
}
