import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { rowId, summaryOf } from '../../rules/history/deletions';
import { COLLECTIONS } from '../../rules/kinds';
import { upgradeRecord } from '../../rules/records/upgrade';

/** A fight's combatants are stored deflated, so deleting fights must not make them six times the size. */
const isBulky = ({ collection }) => COLLECTIONS[collection].loads === 'never';

const pack = (rows) => btoa(strFromU8(deflateSync(strToU8(JSON.stringify(rows)), { level: 1 }), true));
const unpack = (text) => JSON.parse(strFromU8(inflateSync(strToU8(atob(text), true))));

/** The deletions that there are under these ids, with their rows in today's shape. */
export async function readDeletions(tx, ids) {
  return (await tx.getMany('deletions', ids)).map(({ rows, packed, ...rest }) => ({
    ...rest,
    rows: [...rows, ...(packed ? unpack(packed) : [])]
      .filter(({ collection }) => COLLECTIONS[collection])
      .map(({ collection, record }) => ({ collection, record: upgradeRecord(collection, record) })),
  }));
}

export const writeDeletions = (tx, deletions) =>
  tx.upsert(
    'deletions',
    deletions.map(({ rows, ...rest }) => ({
      ...rest,
      ...summaryOf(rows),
      rows: rows.filter((row) => !isBulky(row)),
      packed: rows.some(isBulky) ? pack(rows.filter(isBulky)) : undefined,
    })),
  );

/** Row id → record, for those of `{ collection, key }` that are stored. One read for each collection. */
export async function storedAmong(tx, wanted) {
  const keys = new Map();
  for (const { collection, key } of wanted)
    keys.set(collection, (keys.get(collection) ?? new Set()).add(key));
  const found = new Map();
  for (const [collection, some] of keys) {
    for (const record of await tx.getMany(collection, [...some]))
      found.set(rowId({ collection, record }), record);
  }
  return found;
}
