import { HUB_KINDS, LINKABLE_KINDS } from './kinds';
import { counted } from './text';

const listCounts = (kinds, counts) =>
  kinds
    .filter(({ type }) => counts[type])
    .map(({ type, noun, plural }) => counted(counts[type], noun, plural));

/** What deleting a campaign takes and what it leaves, from a count for each of the hub's types. */
export function describeDelete({ name, counts, fights, drafts }) {
  const owned = listCounts(
    HUB_KINDS.filter((kind) => kind.parent),
    counts,
  ).join(', ');
  const stays = [...listCounts(LINKABLE_KINDS, counts), fights && counted(fights, 'fight')];
  const kept = stays.filter(Boolean).join(', ');
  return [
    owned ? `“${name}” and its ${owned} will be deleted.` : `“${name}” will be deleted. It has no notes.`,
    drafts && `${counted(drafts, 'unfinished draft')} will go with it.`,
    kept && `Kept, but no longer linked to it: ${kept}.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
