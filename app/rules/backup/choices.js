import { stampAfter } from '../dates';
import { listsOf, rowId } from './plan';

// A merge's choices are the set of row ids that are ticked.

const isOffered = ({ status }) => status === 'new' || status === 'newer';

export const usualChoices = ({ rows }) => new Set([...rows.values()].filter(isOffered).map((row) => row.id));

/** A ticked row still waits for what it needs, so no choice can leave an orphan. */
export const isTaken = (row, choices) => choices.has(row.id) && row.needs.every(({ id }) => choices.has(id));

/** A parent takes its children along either way. Ticking a row also ticks what it needs. */
export function toggled(choices, row) {
  const next = new Set(choices);
  const family = [row, ...row.children];
  if (isTaken(row, choices)) family.forEach(({ id }) => next.delete(id));
  else [...family, ...row.needs].forEach(({ id }) => next.add(id));
  return next;
}

export const takenRows = ({ rows }, choices) =>
  [...rows.values()].filter((row) => row.theirs && isTaken(row, choices));

/** The drafts that would hide these rows' new contents. A party's form holds its characters too. */
export function draftsOver(rows, drafts) {
  const ids = new Set(
    rows.map(({ id, collection, theirs }) =>
      collection === 'characters' ? rowId('parties', theirs.record.partyId) : id,
    ),
  );
  return drafts.filter((draft) => ids.has(draft.id));
}

/** An older copy that the user chose is stamped now, so the copy that they turned down cannot win it back. */
function incoming({ status, mine, theirs }, now) {
  if (status !== 'older') return theirs;
  const updatedAt = stampAfter(new Date(mine.time).toISOString(), now);
  return { ...theirs, record: { ...theirs.record, updatedAt } };
}

/** What a merge writes: `lists` of records, and the fights whose combatants and history make way. */
export const mergeWrites = (rows, now) => ({
  lists: listsOf(rows.map((row) => incoming(row, now))),
  replacedFights: rows.filter((row) => row.collection === 'encounters' && row.mine).map((row) => row.mine),
});

/** What a replace leaves: the file, less its skipped links. */
export function replacement({ file, skipped }) {
  const dropped = new Set(skipped);
  return { ...file, links: file.links.filter((link) => !dropped.has(link)) };
}
