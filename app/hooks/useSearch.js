import { useMemo, useState } from 'react';
import { searchKeys } from '../rules/search/match';
import { search } from '../rules/search/search';

/**
 * The `rows` that match what is typed, best first, and `search`, the props of a SearchField. Each is found by
 * `nameOf(row)`, and after those by `textOf(row)` if that is given. Give the List `search.value` as its `topKey`.
 */
export function useSearch(rows, nameOf, textOf) {
  const [query, setQuery] = useState('');
  // The compiler would redo this with each search, since it cannot tell that `search` leaves its list alone.
  const keyed = useMemo(
    () => rows.map((row) => ({ row, ...searchKeys(nameOf(row), textOf?.(row)) })),
    [rows, nameOf, textOf],
  );
  const found = search(keyed, query).found.map(({ row }) => row);
  return { found, search: { value: query, onChangeText: setQuery } };
}
