import { compare, fold, hasWords, searchWords } from '../text';

// An entry is one line of a list: `row` in the edition in force, its `twin` in the other, and its search keys.

const keys = new WeakMap();

/** A row's folded name, with punctuation as spaces. Worked out once. */
function nameKey(row) {
  if (!keys.has(row)) keys.set(row, wordsOf(row.name).join(' '));
  return keys.get(row);
}

const wordsOf = (text) => searchWords(text.replace(/[-–—()/:.]/g, ' '));

export function toEntry(row, twin) {
  const name = nameKey(row);
  const alias = twin ? nameKey(twin) : name;
  return { id: row.id, row, twin, name, alias, thirdParty: /^(?!srd-).+:/.test(row.id) };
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

const inNameOrder = (a, b) => compare(a.name, b.name) || a.thirdParty - b.thirdParty;

/** Sorted by a facet, or with none by name. Entries without a value come last either way, and ties go by name. */
export function sortEntries(entries, facet, descending) {
  const sign = descending ? -1 : 1;
  if (!facet) return [...entries].sort((a, b) => sign * compare(a.name, b.name) || inNameOrder(a, b));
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

const [EXACT, PREFIX, WORD_START, ANYWHERE, NO_MATCH] = [0, 1, 2, 3, 4];

function matchOf(name, { words, phrase, starts }) {
  if (!hasWords(name, words)) return NO_MATCH;
  const atStarts = starts.every((start) => start(name));
  if (atStarts && name.length === phrase.length) return EXACT;
  if (name.startsWith(phrase)) return PREFIX;
  return atStarts ? WORD_START : ANYWHERE;
}

/**
 * The entries with every word of `query` in either edition's name. When `ranked`, exact names come first,
 * then prefixes, then the rest, each with the SRD first. Otherwise they keep their order.
 */
export function searchEntries(entries, query, ranked = true) {
  const words = wordsOf(query);
  if (words.length === 0) return entries;
  const starts = words.map((word) => {
    const later = ` ${word}`;
    return (name) => name.startsWith(word) || name.includes(later);
  });
  const wanted = { words, phrase: words.join(' '), starts };
  const ranks = Array.from({ length: NO_MATCH * 2 }, () => []);
  for (const entry of entries) {
    const own = matchOf(entry.name, wanted);
    const match = entry.alias === entry.name ? own : Math.min(own, matchOf(entry.alias, wanted));
    if (match !== NO_MATCH) ranks[ranked ? match * 2 + entry.thirdParty : 0].push(entry);
  }
  return [].concat(...ranks);
}

/** The values of a facet that occur in these entries, in either edition, in the facet's order. */
export function facetValues(entries, facet) {
  const rows = entries.flatMap(({ row, twin }) => (twin && facet.pinsEdition ? [row, twin] : [row]));
  const rankOf = facet.rankOf ?? fold;
  return [...new Set(rows.flatMap(facet.valuesOf))].sort((a, b) => compare(rankOf(a), rankOf(b)));
}
