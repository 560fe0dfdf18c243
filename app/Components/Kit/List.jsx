import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { memo, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '../../theme/metrics';
import { useFromTop } from './useFromTop';

const Gap = () => <View style={styles.gap} />;
const byId = (row) => row.id;
const STAY_AT_TOP = { disabled: true };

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
 * It returns to its top whenever `topKey`, such as a search's text, changes.
 */
export const List = memo(function List({ ref, topKey, data, ...props }) {
  const list = useRef(null);
  useImperativeHandle(ref, () => list.current, []);
  const fromTop = useFromTop(list, topKey, data);
  return (
    <FlashList
      ref={list}
      keyExtractor={byId}
      {...fromTop}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_AT_TOP}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  gap: { height: GAP },
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER },
});
