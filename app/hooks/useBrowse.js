import { useMemo, useState } from 'react';
import { filterEntries, searchEntries, sortEntries } from '../rules/browse/entries';
import { useApp } from './useApp';
import { useRecords } from './useRecords';

const BY_NAME = { key: 'name', descending: false };
const NO_FILTERS = {};

/**
 * A searched, sorted and filtered list of `entriesOf(app, edition)`. Each step is kept, so a keystroke only searches.
 * Matches are ranked until the user chooses an order.
 */
export function useBrowse(entriesOf, edition, facets) {
  const app = useApp();
  const overrides = useRecords('overrides');
  const customItems = useRecords('customItems');
  const [query, setQuery] = useState('');
  const [sort, setSort] = useState(BY_NAME);
  const [chosen, setChosen] = useState(NO_FILTERS);

  // eslint-disable-next-line react-hooks/exhaustive-deps -- `entriesOf` reads both collections through `app`.
  const all = useMemo(() => entriesOf(app, edition), [entriesOf, app, edition, overrides, customItems]);
  const sortFacet = facets.find((facet) => facet.key === sort.key);
  const listed = useMemo(
    () => sortEntries(filterEntries(all, facets, chosen), sortFacet, sort.descending),
    [all, facets, chosen, sortFacet, sort.descending],
  );
  const ranked = !sortFacet && !sort.descending;
  const found = useMemo(() => searchEntries(listed, query, ranked), [listed, query, ranked]);

  return {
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
