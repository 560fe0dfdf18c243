import { useImperativeHandle, useRef } from 'react';
import { WellList } from '../Kit';
import { EntryRow } from './EntryRow';

/** A search then puts new words in the same views, which stay in reading order. */
const byPlace = (_, index) => String(index);

/** The list of found entries. Its ref has `toTop()`, and `describe` is that of each EntryRow. */
export function Results({ ref, found, header, empty, describe }) {
  const list = useRef(null);
  useImperativeHandle(ref, () => ({ toTop: () => list.current.scrollToTop({ animated: false }) }));
  return (
    <WellList
      ref={list}
      data={found}
      keyExtractor={byPlace}
      renderItem={({ item }) => <EntryRow row={item.row} describe={describe} />}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}
