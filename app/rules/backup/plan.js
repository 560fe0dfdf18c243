import { bookEntriesIn } from '../books';
import { ms } from '../dates';
import { COLLECTIONS, keyOf, kindOfType, parentOf, targetsOf } from '../kinds';
import { draftIdOf } from '../records/drafts';
import { withOwnCombatantIds } from './combatantIds';
import { LISTS } from './format';
import { reconcile } from './reconcile';

/** What is compared one by one. Combatants go with their fight. */
const UNITS = LISTS.filter((name) => name !== 'combatants');

/** A row has the id of its record's draft, if that has one. */
export const rowId = draftIdOf;

const timeOf = (record) => ms(record.updatedAt ?? record.createdAt);

/** Row id → `{ collection, record, members, time }`. */
function unitsOf(data) {
  const units = new Map();
  for (const collection of UNITS) {
    for (const record of data[collection]) {
      units.set(rowId(collection, keyOf(collection, record)), {
        collection,
        record,
        members: [],
        time: timeOf(record),
      });
    }
  }
  for (const combatant of data.combatants) {
    const fight = units.get(rowId('encounters', combatant.encounterId));
    fight?.members.push(combatant);
    if (fight) fight.time = Math.max(fight.time, timeOf(combatant));
  }
  return units;
}

/** A setup that nobody touched, or that is empty, was most likely discarded here. */
const isUnusedSetup = ({ collection, record, members }) =>
  collection === 'encounters' && record.status === 'setup' && (record.disposable || members.length === 0);

function standing({ collection, mine, theirs }, mode, clocks) {
  if (!mine) return { status: mode === 'merge' && isUnusedSetup(theirs) ? 'unused' : 'new' };
  if (!theirs) return { status: 'absent' };
  const settled = reconcile(collection, mine, theirs, clocks);
  if (mode === 'merge') return settled;
  const losesWork = settled.parts.some(({ fromFile, conflict }) => conflict || !fromFile);
  return { ...settled, status: losesWork ? 'older' : settled.status };
}

function parentIdOf({ collection, record }) {
  const { parent } = COLLECTIONS[collection];
  return parent && rowId(parent.collection, parentOf(collection, record));
}

export const targetIdOf = (link) => rowId(kindOfType(link.entityType).collection, link.entityId);

/**
 * Compares a file's data with this phone's, for 'merge' or 'replace'. Returns `{ mode, rows, skipped, file }`.
 * `rows` maps an id to `{ id, collection, mine, theirs, status, fields, merged, deleted, needs, under, children }`,
 * parents first.
 * - `status` is how the file's copy stands: 'new', 'newer', 'older' (a tie too), 'same' or 'absent'.
 *   A merge also has 'both', for a conflict, and 'unused', for a new setup that holds no work.
 * - `fields` are the parts in which two copies differ, `{ id, row, part, fromFile, conflict }`, and `merged` is
 *   the record that the usual rule makes of them.
 * - `deleted` says that a new record is one that was deleted here. `deleted` in the options has their row ids.
 * - `needs` are the new rows that it cannot be added without.
 * - `under` is its parent, where both are new or both absent.
 * `skipped` are the file's links that would point at nothing.
 */
export function planImport(local, file, mode, { deleted = new Set(), ...clocks } = {}) {
  const mine = unitsOf(local);
  const theirs = unitsOf(mode === 'merge' ? withOwnCombatantIds(file, local) : file);
  const willExist = (id) => theirs.has(id) || (mode === 'merge' && mine.has(id));
  const skipped = [];
  for (const [id, unit] of theirs) {
    if (unit.collection !== 'links') continue;
    const needed = targetsOf('links', unit.record).filter((target) => target.mustExist);
    const leads = needed.every(({ collection, key }) => willExist(rowId(collection, key)));
    if (leads && willExist(parentIdOf(unit))) continue;
    skipped.push(unit.record);
    theirs.delete(id);
  }

  const rows = new Map();
  const ids = [...new Set([...theirs.keys(), ...mine.keys()])];
  for (const collection of UNITS) {
    for (const id of ids.filter((one) => one.startsWith(rowId(collection, '')))) {
      const row = { id, collection, mine: mine.get(id), theirs: theirs.get(id), children: [] };
      const { parts = [], ...settled } = standing(row, mode, clocks);
      const fields = parts.map((one) => ({ ...one, id: `${id}\n${one.part}`, row }));
      rows.set(id, Object.assign(row, settled, { fields, deleted: !row.mine && deleted.has(id) }));
    }
  }
  for (const row of rows.values()) {
    const unit = row.theirs ?? row.mine;
    const parent = rows.get(parentIdOf(unit));
    const target = row.collection === 'links' && rows.get(targetIdOf(unit.record));
    const used = row.theirs && file.bookEntries?.length > 0 ? bookEntriesIn(unit.record) : [];
    const copies = used.map(({ id }) => rows.get(rowId('bookEntries', id))).filter((copy) => copy !== row);
    row.needs = [parent, target, ...copies].filter((needed) => needed?.status === 'new');
    if (parent?.status === row.status && ['new', 'absent'].includes(row.status)) {
      row.under = parent;
      row.deleted ||= parent.deleted;
      parent.children.push(row);
    }
  }
  return { mode, rows, skipped, file };
}
