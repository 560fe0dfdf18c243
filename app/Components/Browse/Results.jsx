import { memo, startTransition, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUTTER } from '../../theme/metrics';
import { EntryRow, useRowHeight } from './EntryRow';

/** Rows drawn past each edge once the list is scrolled. Until then, a keystroke pays only for what shows. */
const AHEAD = 8;
/** A scroll brings rows in this many at a time, so most of its frames draw nothing. */
const BATCH = 4;
/** The least that a title, the search field and the filters take of the window. */
const ABOVE = 170;

/**
 * The list of found entries, drawn only where it shows. Its ref has `toTop()`. Rows all have one height, so unlike
 * the Kit's List it measures nothing. `tone` and `describe` are those of each EntryRow.
 */
export const Results = memo(function Results({ ref, found, header, empty, ...look }) {
  const scroller = useRef(null);
  const headerHeight = useRef(0);
  const rowHeight = useRowHeight();
  const [room, setRoom] = useState(useWindowDimensions().height - ABOVE);
  const [topRow, setTopRow] = useState(null);
  const wantedRow = useRef(null);

  useImperativeHandle(ref, () => ({
    toTop() {
      if (wantedRow.current === null) return;
      scroller.current.scrollTo({ y: 0, animated: false });
      setTopRow((wantedRow.current = null));
    },
  }));

  function onScroll({ nativeEvent: { contentOffset } }) {
    const past = contentOffset.y - (header ? headerHeight.current : 0);
    const row = contentOffset.y > 0 ? BATCH * Math.round(past / rowHeight / BATCH) : null;
    if (row !== wantedRow.current) startTransition(() => setTopRow((wantedRow.current = row)));
  }

  const shown = Math.ceil(room / rowHeight);
  const [first, end] = topRow === null ? [0, shown] : [Math.max(0, topRow - AHEAD), topRow + shown + AHEAD];
  // Keyed by place: a search reuses the rows, and a scroll neither reorders them nor changes one under a finger.
  const drawRow = ({ row }, at) => (
    <EntryRow key={first + at} top={(first + at) * rowHeight} height={rowHeight} row={row} {...look} />
  );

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
      <View style={{ height: found.length * rowHeight }}>{found.slice(first, end).map(drawRow)}</View>
      {empty}
    </ScrollView>
  );
});

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER, paddingVertical: 4 } });
