import { unfold } from '../../rules/browse/variants';
import { byPlace, WellList } from '../Kit';
import { useLines } from './useLines';

/** The list of found `lines`. `describe` is that of each EntryRow, and `topKey` that of a List. */
export function Results({ lines, topKey, header, empty, describe }) {
  const { openIds, drawLine } = useLines();
  return (
    <WellList
      data={unfold(lines, openIds)}
      topKey={topKey}
      keyExtractor={byPlace}
      renderItem={({ item }) => drawLine(item, describe)}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}
