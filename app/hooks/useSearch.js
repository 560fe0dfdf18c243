import { useMemo, useState } from 'react';
import { fold, hasWords, searchWords } from '../rules/text';

/**
 * The `rows` whose `textOf(row)` holds every typed word, and `search`, the props of a SearchField.
 * `textOf` must keep its identity.
 */
export function useSearch(rows, textOf) {
  const [query, setQuery] = useState('');
  const folded = useMemo(() => rows.map((row) => fold(textOf(row))), [rows, textOf]);
  const found = useMemo(() => {
    const words = searchWords(query);
    return rows.filter((_, at) => hasWords(folded[at], words));
  }, [rows, folded, query]);
  return { found, search: { value: query, onChangeText: setQuery } };
}
