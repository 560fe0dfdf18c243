import { memo, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from '../../hooks/useApp';
import { createStore } from '../../store/createStore';
import { GUTTER } from '../../theme/metrics';
import { EntryRow, useRowHeight } from './EntryRow';

/** Rows drawn past each edge once the list is scrolled. Until then, a keystroke pays only for what shows. */
const AHEAD = 8;
/** The least that a title, the search field and the filters take of the window. */
const ABOVE = 170;

function Rows({ found, room, rowHeight, topRowStore, ...look }) {
  const topRow = useStore(topRowStore);
  const slots = Math.ceil(room / rowHeight) + (topRow === null ? 0 : 2 * AHEAD);
  const first = Math.max(0, Math.min((topRow ?? 0) - AHEAD, found.length - slots));
  // Keyed by place: a search reuses the rows, and a scroll neither reorders them nor changes one under a finger.
  return found
    .slice(first, first + slots)
    .map(({ row }, at) => (
      <EntryRow key={first + at} top={(first + at) * rowHeight} height={rowHeight} row={row} {...look} />
    ));
}

/**
 * The list of found entries, drawn only where it shows. Its ref has `toTop()`. Rows all have one height, so unlike
 * the Kit's List it measures nothing. `tone` and `describe` are those of each EntryRow.
 */
export const Results = memo(function Results({ ref, found, header, empty, ...look }) {
  const scroller = useRef(null);
  const headerHeight = useRef(0);
  const rowHeight = useRowHeight();
  const [room, setRoom] = useState(useWindowDimensions().height - ABOVE);
  const [topRowStore] = useState(() => createStore(null));

  useImperativeHandle(ref, () => ({
    toTop() {
      if (topRowStore.get() === null) return;
      scroller.current.scrollTo({ y: 0, animated: false });
      topRowStore.set(null);
    },
  }));

  function onScroll({ nativeEvent: { contentOffset } }) {
    const past = contentOffset.y - (header ? headerHeight.current : 0);
    topRowStore.set(contentOffset.y > 0 ? Math.floor(past / rowHeight) : null);
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEventThrottle={16}
      onScroll={onScroll}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height && setRoom(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
    >
      {header ? (
        <View onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}>
          {header}
        </View>
      ) : null}
      <View style={{ height: found.length * rowHeight }}>
        <Rows found={found} room={room} rowHeight={rowHeight} topRowStore={topRowStore} {...look} />
      </View>
      {empty}
    </ScrollView>
  );
});

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER, paddingVertical: 4 } });
