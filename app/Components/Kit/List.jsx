import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { memo, useDeferredValue, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '../../theme/metrics';

const Gap = () => <View style={styles.gap} />;
const byId = (row) => row.id;
const STAY_AT_TOP = { disabled: true };
/** How far past the screen rows are kept ready. It is FlashList's default on a phone, and half that in a browser. */
const DRAW_DISTANCE = 250;
const LEAST_ROW_HEIGHT = 56;

/** The `keyExtractor` of search results. A search then puts new words in the same views, which stay in reading order. */
export const byPlace = (_, index) => String(index);

/** The `overrideProps` of a List of short rows, which then fills its first screen in fewer layouts. */
export const SHORT_ROWS = { initialDrawBatchSize: 10 };

/**
 * FlashList drops the layouts of a shorter list as it renders, and throws if one of those rows reports its size
 * before that render is committed.
 */
function Cell({ ref, index, style, onLayout, children }) {
  const { getRef } = useFlashListContext();
  return (
    <View ref={ref} style={style} onLayout={(event) => getRef()?.getLayout(index) && onLayout(event)}>
      {children}
    </View>
  );
}

/** Goes on showing its last children while it is `held`. */
const Holdable = memo(
  function Holdable({ children }) {
    return children;
  },
  (_, { held }) => held,
);

/**
 * A long list, drawn only where it shows. It goes in a Screen with `scroll={false}`.
 * It returns to its top whenever `topKey`, such as a search's text, changes. The rows below the screen then follow
 * the first frame, in a render that the next keystroke can interrupt.
 */
export function List({ ref, topKey, renderItem, ...props }) {
  const list = useRef(null);
  const shownKey = useRef(topKey);
  useImperativeHandle(ref, () => list.current, []);
  useLayoutEffect(() => {
    if (shownKey.current !== topKey) list.current.scrollToTop({ animated: false });
    shownKey.current = topKey;
  }, [topKey]);
  const isNew = useDeferredValue(topKey) !== topKey;
  const isBelow = ({ index }) => index * LEAST_ROW_HEIGHT >= list.current.getWindowSize().height;
  const renderHoldable = (info) => <Holdable held={isNew && isBelow(info)}>{renderItem(info)}</Holdable>;
  return (
    <FlashList
      ref={list}
      keyExtractor={byId}
      renderItem={topKey === undefined ? renderItem : renderHoldable}
      drawDistance={DRAW_DISTANCE}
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
