import { useMemo, useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { byName, fold, hasWords, searchWords } from '../../rules/text';

/** A collection in name order, narrowed by a search. `search` is the props of a SearchField. */
export function useNameSearch(collection) {
  const all = useRecords(collection);
  const [query, setQuery] = useState('');
  const indexed = useMemo(() => byName(all).map((record) => [fold(record.name), record]), [all]);
  const found = useMemo(() => {
    const words = searchWords(query);
    return indexed.filter(([name]) => hasWords(name, words)).map(([, record]) => record);
  }, [indexed, query]);
  return { all, found, search: { value: query, onChangeText: setQuery } };
}
