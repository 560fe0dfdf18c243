import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '../../theme/metrics';

const Gap = () => <View style={styles.gap} />;
const byId = (row) => row.id;
const STAY_AT_TOP = { disabled: true };

/**
 * A long list, drawn only where it shows. It goes in a Screen with `scroll={false}`.
 * It returns to its top whenever `topKey`, such as a search's text, changes.
 */
export function List({ ref, topKey, ...props }) {
  const list = useRef(null);
  const shownKey = useRef(topKey);
  useImperativeHandle(ref, () => list.current, []);
  useLayoutEffect(() => {
    if (shownKey.current !== topKey) list.current.scrollToTop({ animated: false });
    shownKey.current = topKey;
  }, [topKey]);
  return (
    <FlashList
      ref={list}
      keyExtractor={byId}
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
