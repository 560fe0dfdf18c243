import { counted, dotted } from './text';

/** The hub's sections, in order. `type` is a link's `entityType`, or 'note'. */
export const SECTIONS = [
  { type: 'party', title: 'Parties' },
  { type: 'group', title: 'Groups' },
  { type: 'boss', title: 'Bosses' },
  { type: 'note', title: 'Notes' },
  { type: 'item', title: 'Items' },
];

/** "1 party · 2 groups · 12 notes", from a count for each type. */
export const describeCounts = (counts) =>
  dotted(
    ...SECTIONS.map(({ type, title }) => counts[type] && counted(counts[type], type, title.toLowerCase())),
  );

/** What deleting a campaign takes and what it leaves. */
export function describeDelete({ name, counts, fights, drafts }) {
  const { note: notes, ...linked } = counts;
  const stays = [describeCounts(linked).replaceAll(' · ', ', '), fights && counted(fights, 'fight')];
  const kept = stays.filter(Boolean).join(', ');
  return [
    notes
      ? `“${name}” and its ${counted(notes, 'note')} will be deleted.`
      : `“${name}” will be deleted. It has no notes.`,
    drafts && `${counted(drafts, 'unfinished draft')} will go with it.`,
    kept && `Kept, but no longer linked to it: ${kept}.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
