import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP, GUTTER, TOUCH } from '../../theme/metrics';

const Gap = () => <View style={styles.gap} />;
const byId = (row) => row.id;
const STAY_AT_TOP = { disabled: true };
/** How far past the screen rows are kept ready. It is FlashList's default on a phone, and half that in a browser. */
const DRAW_DISTANCE = 250;

/** The `keyExtractor` of search results. A search then puts new words in the same views, which stay in reading order. */
export const byPlace = (_, index) => String(index);

/** The `overrideProps` of a List of short rows, which then fills its first screen in fewer layouts. */
export const SHORT_ROWS = { initialDrawBatchSize: 10 };

/**
 * FlashList drops the layouts of a shorter list as it renders, and throws if one of those rows reports its size
 * before that render is committed.
 */
export function Cell({ ref, index, style, onLayout, children }) {
  const { getRef } = useFlashListContext();
  return (
    <View ref={ref} style={style} onLayout={(event) => getRef()?.getLayout(index) && onLayout(event)}>
      {children}
    </View>
  );
}

/**
 * A long list, drawn only where it shows. It goes in a Screen with `scroll={false}`.
 * It returns to its top whenever `topKey`, such as a search's text, changes. Until it is scrolled from there it holds
 * only a screenful, so a keystroke neither draws rows out of sight nor places thousands.
 */
export function List({ ref, topKey, data, ...props }) {
  const list = useRef(null);
  const shownKey = useRef(topKey);
  useImperativeHandle(ref, () => list.current, []);
  useLayoutEffect(() => {
    if (shownKey.current !== topKey && list.current.getAbsoluteLastScrollOffset() > 0) {
      list.current.scrollToTop({ animated: false });
    }
    shownKey.current = topKey;
  }, [topKey]);

  const [scrolledKey, setScrolledKey] = useState(undefined);
  if (scrolledKey !== undefined && scrolledKey !== topKey) setScrolledKey(undefined);
  const screenful = Math.ceil(useWindowDimensions().height / TOUCH);
  const isAtTop = scrolledKey !== topKey;
  const noteScroll = ({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolledKey(shownKey.current);

  return (
    <FlashList
      ref={list}
      data={isAtTop ? data.slice(0, screenful) : data}
      keyExtractor={byId}
      drawDistance={isAtTop ? 0 : DRAW_DISTANCE}
      onScroll={isAtTop ? noteScroll : undefined}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_AT_TOP}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: GAP },
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER },
});
