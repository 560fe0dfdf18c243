import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '../../theme/metrics';

const Gap = () => <View style={styles.gap} />;
const byId = (row) => row.id;
const STAY_AT_TOP = { disabled: true };

/** A long list, drawn only where it shows. It goes in a Screen with `scroll={false}`. */
export function List(props) {
  return (
    <FlashList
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
