import { equal, pick } from '../rules/equal';
import { COLLECTIONS, keyOf, targetsOf } from '../rules/kinds';
import { draftIdOf } from '../rules/records/drafts';

/** Whether a record is still as the undone change `left` it: with those fields, or for null, gone. */
async function isAsLeft(tx, { op, collection, record, left, key = keyOf(collection, record) }) {
  if (left === undefined || collection === 'device') return true;
  if (op === 'remove' && (await tx.get('drafts', draftIdOf(collection, key)))) return false;
  const stored = await tx.get(collection, key);
  return !stored || (left !== null && equal(pick(stored, Object.keys(left)), left));
}

/**
 * Commits the changes that undo an earlier commit, except where that would overwrite later work or leave
 * a link to nothing. Resolves to whether all of them were.
 */
export async function takeBack({ records }, undo) {
  const safe = [];
  const puts = undo.filter(({ op }) => op === 'put');
  const returning = new Set(puts.map(({ collection, record }) => `${collection} ${record.id}`));

  async function isSafe(tx, change) {
    const { op, collection, record } = change;
    const needed = op === 'put' ? targetsOf(collection, record).filter(({ mustExist }) => mustExist) : [];
    for (const { collection: to, key } of needed) {
      if (!returning.has(`${to} ${key}`) && !(await tx.get(to, key))) return false;
    }
    // A child cannot have changed while its parent was gone.
    const { parent } = COLLECTIONS[collection];
    if (op === 'put' && parent && returning.has(`${parent.collection} ${record[parent.field]}`)) return true;
    return isAsLeft(tx, change);
  }

  await records.flush();
  await records.commit(async (tx) => {
    for (const change of undo) if (await isSafe(tx, change)) safe.push(change);
    return safe;
  });
  return safe.length === undo.length;
}
