import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../../theme/metrics';
import { colors } from '../../../theme/palette';
import { Icon } from '../Icon';
import { Inline } from '../Layout';
import { Txt } from '../Txt';

/** A card round what only the game master may read. */
export const Secret = ({ children }) => (
  <View style={styles.card}>
    <Inline style={styles.label}>
      <Icon name="eye-off-outline" size={18} color="arcane" />
      <Txt kind="small" color="arcane">
        Secret · never shared
      </Txt>
    </Inline>
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingHorizontal: 11,
    paddingVertical: 8,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.frame,
    borderColor: colors.arcane,
  },
  label: { gap: 6 },
});
