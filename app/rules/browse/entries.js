import { searchKeys } from '../search/match';
import { compare, fold } from '../text';
import { weakMemo } from '../weakMemo';

const keysOf = weakMemo((row) => searchKeys(row.name));

function standingOf({ custom, id, edition }, inForce) {
  if (custom) return 0;
  if (!id.startsWith('srd-')) return 2;
  return edition === inForce ? 0 : 1;
}

/**
 * One line of a list: `row` in the `edition` in force, its `twin` in the other, and the search keys of both.
 * Among equal matches, its `standing` puts the user's own and that edition's SRD first, and other books last.
 */
export function toEntry(row, twin, edition) {
  const { key, squeezed, folded } = keysOf(row);
  const alias = twin && twin.name !== row.name ? keysOf(twin) : null;
  return {
    id: row.id,
    row,
    twin,
    key,
    squeezed,
    folded,
    alias,
    standing: twin ? 0 : standingOf(row, edition),
  };
}

const passes = (row, facets, chosen) =>
  facets.every((facet) => facet.valuesOf(row).some((value) => chosen[facet.key].includes(value)));

/**
 * The entries that have one of the `chosen` values of every facet that has any.
 * Asking for a book or an edition shows a paired entry as that book has it.
 */
export function filterEntries(entries, facets, chosen) {
  const active = facets.filter((facet) => chosen[facet.key]?.length);
  if (active.length === 0) return entries;
  const pinning = active.filter((facet) => facet.pinsEdition);
  return entries
    .map((entry) =>
      entry.twin && !passes(entry.row, pinning, chosen) ? toEntry(entry.twin, entry.row) : entry,
    )
    .filter((entry) => passes(entry.row, active, chosen));
}

const inNameOrder = (a, b) => compare(a.key, b.key) || a.standing - b.standing;

/** Sorted by a facet, or with none by name. Entries without a value come last either way, and ties go by name. */
export function sortEntries(entries, facet, descending) {
  const sign = descending ? -1 : 1;
  if (!facet) return [...entries].sort((a, b) => sign * compare(a.key, b.key) || inNameOrder(a, b));
  return entries
    .map((entry) => ({ entry, rank: facet.sortKey(entry.row) }))
    .sort(
      (a, b) =>
        (a.rank === null) - (b.rank === null) ||
        sign * compare(a.rank, b.rank) ||
        inNameOrder(a.entry, b.entry),
    )
    .map(({ entry }) => entry);
}

/** The values of a facet that occur in these entries, in either edition, in the facet's order. */
export function facetValues(entries, facet) {
  const rows = entries.flatMap(({ row, twin }) => (twin && facet.pinsEdition ? [row, twin] : [row]));
  const rankOf = facet.rankOf ?? fold;
  return [...new Set(rows.flatMap(facet.valuesOf))].sort((a, b) => compare(rankOf(a), rankOf(b)));
}
