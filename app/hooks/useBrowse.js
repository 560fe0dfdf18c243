import { useMemo, useState } from 'react';
import { filterEntries, searchEntries, sortEntries } from '../rules/browse/entries';
import { facetsOf } from '../rules/browse/facets';
import { browseEntries } from '../services/browse';
import { useBuilt } from './useDerived';
import { useOnDemand, useRecordStore } from './useRecords';

const BY_NAME = { key: 'name', descending: false };
const NO_FILTERS = {};
const NO_ROWS = [];

const loadList = ({ library }, type) => library.loadList(type);

/**
 * A searched, sorted and filtered list of one of the library's types.
 * Each step is kept, so a keystroke only searches.
 * Matches are ranked until the user chooses an order.
 */
export function useBrowse(type, edition, firstQuery = '') {
  const sources = useRecordStore((_, { library }) => library.sources);
  const facets = useMemo(() => facetsOf(type, sources), [type, sources]);
  const rows = useOnDemand((_, { library }) => library.list(type), loadList, type);
  const [query, setQuery] = useState(firstQuery);
  const [sort, setSort] = useState(BY_NAME);
  const [chosen, setChosen] = useState(NO_FILTERS);

  const all = useBuilt(
    (app) => browseEntries(app, type, rows ?? NO_ROWS, edition),
    (records) => records.all('overrides'),
  );
  const sortFacet = facets.find((facet) => facet.key === sort.key);
  const listed = useMemo(
    () => sortEntries(filterEntries(all, facets, chosen), sortFacet, sort.descending),
    [all, facets, chosen, sortFacet, sort.descending],
  );
  const ranked = !sortFacet && !sort.descending;
  const found = useMemo(() => searchEntries(listed, query, ranked), [listed, query, ranked]);

  return {
    loading: !rows,
    all,
    found,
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
