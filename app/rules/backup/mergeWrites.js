import { equal } from '../equal';
import { recordId } from '../history/tracked';
import { relabelledLinks, renamesBetween } from '../items/holders';
import { keyOf, targetsOf } from '../kinds';
import { stampEdit } from '../records/edits';
import { isTaken, takenRows, takesFromFile } from './choices';
import { eachList } from './format';
import { combined } from './reconcile';

const partsOf = (fields) => fields.map(({ part }) => part);

/** A choice against the usual rule counts as an edit made now, so the copy turned down cannot win it back. */
function outcomeOf({ collection, mine, theirs, merged, fields }, choices, editor) {
  if (!mine) return theirs.record;
  const overruled = fields.filter(({ id, fromFile }) => choices.has(id) !== fromFile);
  if (overruled.length === 0) return merged;
  const chosen = partsOf(fields.filter(({ id }) => choices.has(id)));
  return {
    ...combined(collection, mine.record, theirs.record, (part) => chosen.includes(part)),
    ...stampEdit(merged, partsOf(overruled), editor),
  };
}

/** The record as it would be, had the file won the conflicts that it lost. Undefined if it lost none. */
function turnedDown({ collection, theirs, fields }, record, choices) {
  const lost = partsOf(fields.filter(({ id, conflict }) => conflict && !choices.has(id)));
  if (lost.length === 0) return undefined;
  const content = combined(collection, record, theirs.record, (part) => lost.includes(part));
  return { collection, key: keyOf(collection, record), record: content };
}

/** A row with nothing to take may still have learnt of edits, which spares a false conflict later. */
const onlyLearns = (row, choices) =>
  ['same', 'older'].includes(row.status) && !isTaken(row, choices) && !equal(row.merged, row.mine.record);

/** Whether the file's copy of a record still has a place (see `rules/history/deletions.js`) for its target. */
export function hasPlace({ rows }, { collection, key, target }) {
  const holder = rows.get(recordId(collection, key))?.theirs?.record;
  const isTarget = (one) => recordId(one.collection, one.key) === target;
  return Boolean(holder) && targetsOf(collection, holder).some(isTarget);
}

/** Whether this phone's copy of a fight holds play that the file's does not follow from. */
const holdsOwnPlay = ({ mine, fields }) =>
  !mine.record.disposable && fields.some(({ fromFile, conflict }) => conflict || !fromFile);

/** `lists.links`, with each holder under the name that the merge leaves their character. */
function withHoldersRenamed({ rows }, lists, editor) {
  const keyed = (name, records) => new Map(records.map((record) => [keyOf(name, record), record]));
  const side = (name, which) =>
    [...rows.values()].flatMap((row) => (row.collection === name && row[which]?.record) || []);
  const merged = (name) => [...keyed(name, [...side(name, 'mine'), ...lists[name]]).values()];
  const [links, characters] = [merged('links'), merged('characters')];
  const [mine, theirs] = ['mine', 'theirs'].map((which) =>
    renamesBetween(side('characters', which), characters),
  );
  // A line of holders uses the names of the side that it comes from.
  const isMine = (link) =>
    link.holder === rows.get(recordId('links', keyOf('links', link))).mine?.record.holder;
  const relabelled = relabelledLinks({ links, characters }, (link) => (isMine(link) ? mine : theirs));
  const stamped = relabelled.map((link) => ({ ...link, ...stampEdit(link, ['holder'], editor) }));
  return [...keyed('links', [...lists.links, ...stamped]).values()];
}

/**
 * What a merge writes: `lists` of records, the fights whose combatants and history make way, and for History,
 * the file's `losers` and this phone's `lostFights`. `editor` is `{ phone, now }`.
 */
export function mergeWrites(plan, choices, editor) {
  const writes = { lists: eachList(() => []), replacedFights: [], lostFights: [], losers: [] };
  for (const row of takenRows(plan, choices)) {
    const record = outcomeOf(row, choices, editor);
    writes.lists[row.collection].push(record);
    writes.losers.push(...[turnedDown(row, record, choices)].filter(Boolean));
    if (row.collection !== 'encounters' || !takesFromFile(row, choices)) continue;
    writes.lists.combatants.push(...row.theirs.members);
    if (row.mine) writes.replacedFights.push(row.mine);
    if (row.mine && holdsOwnPlay(row)) writes.lostFights.push(row.mine);
  }
  for (const row of plan.rows.values())
    if (onlyLearns(row, choices)) writes.lists[row.collection].push(row.merged);
  writes.lists.links = withHoldersRenamed(plan, writes.lists, editor);
  return writes;
}
