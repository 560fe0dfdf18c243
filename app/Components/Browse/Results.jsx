import { memo, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUTTER } from '../../theme/metrics';
import { useRowHeight } from './EntryRow';

/** Rows drawn past each edge once the list is scrolled. Until then, a keystroke pays only for what shows. */
const AHEAD = 8;

const Place = memo(function Place({ top, height, item, renderItem }) {
  return <View style={[styles.place, { top, height }]}>{renderItem({ item })}</View>;
});

/**
 * The list of found entries, drawn only where it shows. Its ref has `toTop()`. Rows all have one height, so unlike
 * the Kit's List it measures nothing, and a keystroke or a scroll redraws only the rows that change.
 */
export const Results = memo(function Results({ ref, found, renderItem, header, empty }) {
  const scroller = useRef(null);
  const headerHeight = useRef(0);
  const rowHeight = useRowHeight();
  const [room, setRoom] = useState(useWindowDimensions().height);
  const [topRow, setTopRow] = useState(null);

  useImperativeHandle(ref, () => ({
    toTop() {
      if (topRow === null) return;
      scroller.current.scrollTo({ y: 0, animated: false });
      setTopRow(null);
    },
  }));

  function onScroll({ nativeEvent: { contentOffset } }) {
    const past = contentOffset.y - (header ? headerHeight.current : 0);
    setTopRow(contentOffset.y > 0 ? Math.floor(past / rowHeight) : null);
  }

  const slots = Math.ceil(room / rowHeight) + (topRow === null ? 0 : 2 * AHEAD);
  const first = Math.max(0, Math.min((topRow ?? 0) - AHEAD, found.length - slots));
  const drawn = found.slice(first, first + slots);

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
        {drawn.map((item, at) => (
          <Place
            key={(first + at) % slots}
            top={(first + at) * rowHeight}
            height={rowHeight}
            item={item}
            renderItem={renderItem}
          />
        ))}
      </View>
      {empty}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: 4 },
  place: { position: 'absolute', left: 0, right: 0 },
});
