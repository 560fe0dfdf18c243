import { unfold } from '../../rules/browse/variants';
import { byPlace, WellList } from '../Kit';
import { drawLine, useFolding } from './lines';

/** The list of found `lines`. `describe` is that of each EntryRow, and `topKey` that of a List. */
export function Results({ lines, topKey, header, empty, describe }) {
  const folding = useFolding();
  return (
    <WellList
      data={unfold(lines, folding.openIds)}
      topKey={topKey}
      keyExtractor={byPlace}
      renderItem={({ item }) => drawLine(item, describe, folding)}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}
