import { StyleSheet } from 'react-native';
import { Gradient } from '../../platform/ui/Gradient';
import { RADIUS } from '../../theme/metrics';
import { frames } from '../../theme/palette';
import { styleCache } from '../../theme/styleCache';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A raised panel. Tones: `ally`, `foe` (in a fight), `wood` (notes and items), `dim`. */
export function Frame({ tone = 'ally', padded, style, ...rest }) {
  return (
    <Gradient
      colors={frames[tone].face}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      {...rest}
      style={[styles.frame, rimOf(tone), padded && styles.padded, style]}
    />
  );
}

const rimOf = styleCache((tone) => ({
  backgroundColor: frames[tone].face[1],
  borderColor: frames[tone].edge,
  boxShadow: `0 3px 0 ${frames[tone].ledge}`,
}));
const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.frame },
  padded: { padding: 12, gap: 6 },
});
