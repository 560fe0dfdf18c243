import { useMemo, useState } from 'react';
import { filterEntries, sortEntries } from '../../rules/browse/entries';
import { facetsOf } from '../../rules/browse/facets';
import { search } from '../../rules/search/search';
import { browseEntries } from '../../services/browse';
import { useOnDemand, useRecordStore } from '../useRecords';

const BY_NAME = { key: 'name', descending: false };
const NO_FILTERS = {};
const NO_ENTRIES = [];

const loadList = ({ library }, type) => library.loadList(type);

/**
 * A searched, sorted and filtered list of one of the library's types.
 * Each step is kept, so a keystroke only searches.
 * Matches are ranked until the user chooses an order.
 */
export function useBrowse(type, edition, firstQuery) {
  const sources = useRecordStore((_, { library }) => library.sources);
  const facets = useMemo(() => facetsOf(type, sources), [type, sources]);
  const loaded = useOnDemand((_, app) => browseEntries(app, type, edition), loadList, type);
  const [query, setQuery] = useState(firstQuery ?? '');
  const [sort, setSort] = useState(BY_NAME);
  const [chosen, setChosen] = useState(NO_FILTERS);

  const all = loaded ?? NO_ENTRIES;
  const sortFacet = facets.find((facet) => facet.key === sort.key);
  const ranked = !sortFacet && !sort.descending;
  const listed = useMemo(() => {
    const kept = filterEntries(all, facets, chosen);
    return ranked && kept === all ? all : sortEntries(kept, sortFacet, sort.descending);
  }, [all, facets, chosen, ranked, sortFacet, sort.descending]);
  const { found, corrected } = useMemo(() => search(listed, query, ranked), [listed, query, ranked]);

  return {
    type,
    loading: !loaded,
    all,
    found,
    corrected,
    facets,
    query,
    setQuery,
    sort,
    sortFacet,
    setSort,
    chosen,
    setChosen,
    filtered: Object.values(chosen).some((values) => values.length),
    clearFilters: () => setChosen(NO_FILTERS),
  };
}
