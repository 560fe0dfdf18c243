import { memo, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { List } from '../Kit';

/** How far past its edges the list draws once it is scrolled. Until then, a keystroke pays only for what shows. */
const DRAW_AHEAD = 200;

/** Rows are keyed by place, so new results redraw the rows on screen and mount none. */
const byPlace = (_, at) => String(at);

/** Most keystrokes late in a word find the same entries again. */
const drawsTheSame = ({ found, ...before }, next) =>
  Object.keys(before).every((key) => before[key] === next[key]) &&
  found.length === next.found.length &&
  found.every((entry, at) => entry === next.found[at]);

/** The list of found entries. Its ref has `toTop()`. */
export const Results = memo(function Results({ ref, found, renderItem, header, empty }) {
  const list = useRef(null);
  const offset = useRef(0);
  const [scrolledThrough, setScrolledThrough] = useState(null);

  useImperativeHandle(ref, () => ({
    toTop: () => offset.current > 0 && list.current.scrollToOffset({ offset: 0, animated: false }),
  }));

  function onScroll({ nativeEvent }) {
    offset.current = nativeEvent.contentOffset.y;
    if (offset.current > 0) setScrolledThrough(found);
  }

  return (
    <List
      ref={list}
      data={found}
      renderItem={renderItem}
      keyExtractor={byPlace}
      keyboardDismissMode="on-drag"
      onScroll={onScroll}
      drawDistance={scrolledThrough === found ? DRAW_AHEAD : 0}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header ? <View>{header}</View> : null}
      ListEmptyComponent={empty}
    />
  );
}, drawsTheSame);
