import { isWithin } from '../history/splice';
import { idsOf } from '../lists';
import { rowId } from './plan';

// A merge's choices are the set of ids that are ticked: of rows, and of the fields to take from the file.

const isOffered = ({ status }) => ['new', 'newer', 'both'].includes(status);

/** What ticking a row takes. From an older copy, that leaves out the fields that have only been added to since. */
function usualFields(row) {
  if (isOffered(row)) return row.fields.filter(({ fromFile }) => fromFile);
  const lost = row.fields.filter(({ part }) => !isWithin(row.theirs.record[part], row.mine.record[part]));
  return lost.length > 0 ? lost : row.fields;
}

export const usualChoices = ({ rows }) =>
  new Set(idsOf([...rows.values()].filter(isOffered).flatMap((row) => [row, ...usualFields(row)])));

/** A ticked row still waits for what it needs, so no choice can leave an orphan. */
export const isTaken = (row, choices) => choices.has(row.id) && row.needs.every(({ id }) => choices.has(id));

/** A parent takes its children along either way. Ticking a row also ticks what it needs. */
export function toggled(choices, row) {
  const next = new Set(choices);
  const family = [row, ...row.children];
  if (isTaken(row, choices)) idsOf([...family, ...row.fields]).forEach((id) => next.delete(id));
  else idsOf([...family, ...row.needs, ...usualFields(row)]).forEach((id) => next.add(id));
  return next;
}

/** Ticks these rows as usual, and leaves the fields of those that are ticked already as they were chosen. */
export function withAllTicked(choices, rows) {
  const added = rows.flatMap((row) => [
    row,
    ...row.children,
    ...(choices.has(row.id) ? [] : usualFields(row)),
  ]);
  return new Set([...choices, ...idsOf(added)]);
}

/** A row is ticked while any of its fields is. A conflict stays ticked, since keeping yours settles it too. */
export function toggledField(choices, { id, row }) {
  const next = new Set(choices);
  if (!next.delete(id)) idsOf([{ id }, row, ...row.needs]).forEach((one) => next.add(one));
  else if (row.status !== 'both' && !row.fields.some((field) => next.has(field.id))) next.delete(row.id);
  return next;
}

export const takenRows = ({ rows }, choices) =>
  [...rows.values()].filter((row) => row.theirs && isTaken(row, choices));

/** Whether taking a row brings anything from the file. */
export const takesFromFile = (row, choices) =>
  row.fields.length === 0 || row.fields.some(({ id }) => choices.has(id));

/**
 * The drafts that would hide what a merge brings: those with no `base` to tell it from typing.
 * A party's form holds its characters too.
 */
export function draftsOver(plan, choices, drafts) {
  const ids = new Set(
    takenRows(plan, choices)
      .filter((row) => takesFromFile(row, choices))
      .map(({ id, collection, theirs }) =>
        collection === 'characters' ? rowId('parties', theirs.record.partyId) : id,
      ),
  );
  return drafts.filter((draft) => !draft.base && ids.has(draft.id));
}

/** What a replace leaves: the file, less its skipped links. */
export function replacement({ file, skipped }) {
  const dropped = new Set(skipped);
  return { ...file, links: file.links.filter((link) => !dropped.has(link)) };
}
