import { ms } from '../dates';
import { equal } from '../equal';
import { COLLECTIONS, keyOf, kindOfType, parentOf, targetsOf } from '../kinds';
import { draftIdOf } from '../records/drafts';
import { compare } from '../text';
import { withOwnCombatantIds } from './combatantIds';
import { eachList, LISTS } from './format';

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

const unstamped = (record) => ({ ...record, updatedAt: null });
const contentOf = ({ record, members }) =>
  [record, ...[...members].sort((a, b) => compare(a.id, b.id))].map(unstamped);

function statusOf(mine, theirs) {
  if (!mine) return 'new';
  if (!theirs) return 'absent';
  if (theirs.time > mine.time) return 'newer';
  return equal(contentOf(mine), contentOf(theirs)) ? 'same' : 'older';
}

function parentIdOf({ collection, record }) {
  const { parent } = COLLECTIONS[collection];
  return parent && rowId(parent.collection, parentOf(collection, record));
}

export const targetIdOf = (link) => rowId(kindOfType(link.entityType).collection, link.entityId);

/**
 * Compares a file's data with this phone's, for 'merge' or 'replace'. Returns `{ mode, rows, skipped, file }`.
 * `rows` maps an id to `{ id, collection, mine, theirs, status, needs, under, children }`, parents first.
 * - `status` is how the file's copy stands: 'new', 'newer', 'older' (a tie too), 'same' or 'absent'.
 * - `needs` are the new rows that it cannot be added without.
 * - `under` is its parent, where both are new or both absent.
 * `skipped` are the file's links that would point at nothing.
 */
export function planImport(local, file, mode) {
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
      rows.set(id, { ...row, status: statusOf(row.mine, row.theirs) });
    }
  }
  for (const row of rows.values()) {
    const unit = row.theirs ?? row.mine;
    const parent = rows.get(parentIdOf(unit));
    const target = row.collection === 'links' && rows.get(targetIdOf(unit.record));
    row.needs = [parent, target].filter((needed) => needed?.status === 'new');
    if (parent?.status === row.status && ['new', 'absent'].includes(row.status)) {
      row.under = parent;
      parent.children.push(row);
    }
  }
  return { mode, rows, skipped, file };
}

/** The records of these units, as a backup's lists. */
export function listsOf(units) {
  const lists = eachList(() => []);
  for (const { collection, record, members } of units) {
    lists[collection].push(record);
    lists.combatants.push(...members);
  }
  return lists;
}
