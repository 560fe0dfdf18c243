import { entryContextOf, placeChanges } from '../../data/history';
import { refile } from '../../data/history/deletions';
import { readDeletions, storedAmong } from '../../data/history/deletionStorage';
import { needsOf, ownerIdsOf, rowId, withoutTargets } from '../../rules/history/deletions';
import { idAt, recordAt, standsAlone } from '../../rules/history/tracked';
import { COLLECTIONS, keyOf, parentOf } from '../../rules/kinds';
import { discard, patch, put } from '../../rules/records/changes';
import { isNewDraft } from '../../rules/records/drafts';
import { Refusal } from '../../rules/refusal';
import { withPresentHolders } from './holders';

/** A deletion, after those of the deleted records that it cannot exist without, such as a note's campaign. */
async function withOwners(tx, deletion) {
  const [row] = deletion.rows;
  const owners = await readDeletions(tx, ownerIdsOf(row));
  const chain = [];
  for (const owner of owners) chain.push(...(await withOwners(tx, owner)));
  return [...chain, deletion];
}

/** Row id → row, for the rows that can come back: those that are not stored, and lack nothing that they need. */
async function returningRows(tx, deletions, isDeleted) {
  const rows = deletions.flatMap((deletion) => deletion.rows);
  const own = rows.filter(({ collection }) => standsAlone(collection));
  const stored = await storedAmong(tx, [...own.map(rowId).map(recordAt), ...rows.flatMap(needsOf)]);
  const present = new Set([...stored.keys(), ...deletions.map(({ id }) => id)]);
  const isMet = (need) => present.has(idAt(need)) || (need.mayBeElsewhere && !isDeleted(idAt(need)));
  const returning = new Map();
  for (const row of rows) {
    const lacking = needsOf(row).find((need) => !isMet(need));
    if (lacking && deletions.some(({ id }) => id === rowId(row))) {
      const { noun } = COLLECTIONS[lacking.collection];
      throw new Refusal(`Its ${noun} is gone for good, so it has nowhere to go. Open it to copy its text.`);
    }
    if (lacking || stored.has(rowId(row))) continue;
    present.add(rowId(row));
    returning.set(rowId(row), row);
  }
  return returning;
}

/** Where another row has taken a restored one's `order`, those from there on move down. */
async function makingRoom(tx, { collection, record }) {
  if (!COLLECTIONS[collection].parent || !Number.isInteger(record.order)) return [];
  const siblings = await tx.list(collection, parentOf(collection, record));
  if (!siblings.some(({ order }) => order === record.order)) return [];
  return siblings
    .filter(({ order }) => order >= record.order)
    .map((row) => patch(collection, keyOf(collection, row), { order: row.order + 1 }));
}

/** The id that a draft had set aside for its new record may have gone to another record since. */
const asRestored = ({ newId }, { collection, record }) =>
  put(collection, collection === 'drafts' && isNewDraft(record) ? { ...record, recordId: newId() } : record);

/** The changes that give these rows' holders the names that they have now. */
async function renamingHolders(tx, rows) {
  const links = rows.filter(({ collection }) => collection === 'links').map(({ record }) => record);
  return (await withPresentHolders(tx, links))
    .filter(({ holder }, at) => holder !== links[at].holder)
    .map((link) => patch('links', keyOf('links', link), { holder: link.holder }));
}

async function plan(app, tx, id) {
  const [asked] = await readDeletions(tx, [id]);
  if (!asked) throw new Refusal('That is no longer in Recently deleted.');
  const deletions = await withOwners(tx, asked);
  const deleted = new Set((await tx.index('deletions')).map((row) => row.id));
  for (const deletion of deletions) deleted.delete(deletion.id);
  const isDeleted = (target) => deleted.has(target);
  const returning = await returningRows(tx, deletions, isDeleted);

  // A group comes back without a boss that has been deleted since. That boss then has a place in it.
  const cut = new Map([...returning].map(([key, row]) => [key, withoutTargets(row, isDeleted)]));
  const waiting = [...cut.values()].flatMap(({ places }) => places);
  await refile(tx, { rows: [], places: waiting }, entryContextOf(app, 'restore'));
  // Any other deletion closes by itself, as its record is stored again.
  if (asked.collection === 'drafts') await tx.delete('deletions', [id]);

  const places = deletions.flatMap((deletion) => deletion.places).filter(({ target }) => !isDeleted(target));
  return [
    ...(await makingRoom(tx, asked.rows[0])),
    ...[...returning.values()].map((row) => asRestored(app, row)),
    ...(await renamingHolders(tx, [...returning.values()])),
    ...waiting.map(({ collection, key, left }) => patch(collection, key, left)),
    ...(await placeChanges(tx, places, new Map([...cut].map(([key, { record }]) => [key, record])))),
  ];
}

/** The plan, for `records.commit`, that brings back a deleted record with its place, and changes nothing else. */
export async function planRestore(app, id) {
  const { records } = app;
  await records.flush();
  // A restored draft takes the place of the one that is there now, which is kept in its turn.
  await records.commit(async (tx) => {
    const [row] = await tx.index('deletions', [id]);
    return row?.collection === 'drafts' ? [discard('drafts', row.key)] : [];
  });
  return (tx) => plan(app, tx, id);
}

export const restoreDeleted = async (app, id) =>
  void (await app.records.commit(await planRestore(app, id), { source: 'restore' }));
