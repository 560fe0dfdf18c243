import { byPlace, WellList } from '../Kit';
import { ListLine, useFolding } from './ListLine';

/** The list of found `lines`. `describe` is that of each EntryRow, and `topKey` that of a List. */
export function Results({ lines, topKey, header, empty, describe }) {
  const { shown, folding } = useFolding();
  return (
    <WellList
      data={shown(lines)}
      topKey={topKey}
      keyExtractor={byPlace}
      renderItem={({ item }) => <ListLine line={item} describe={describe} folding={folding} />}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}
