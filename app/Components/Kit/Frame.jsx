import { StyleSheet } from 'react-native';
import { Gradient } from '../../platform/ui/Gradient';
import { RADIUS } from '../../theme/metrics';
import { frames } from '../../theme/palette';
import { bevels } from './bevel';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A bevelled panel. Tones: `ally`, `foe`, `wood` (notes and items), `dim`. */
export function Frame({ tone = 'ally', padded, style, ...rest }) {
  return (
    <Gradient
      colors={frames[tone].face}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      {...rest}
      style={[styles.frame, tones[tone], padded && styles.padded, style]}
    />
  );
}

const tones = bevels(frames, 3);
const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.frame },
  padded: { padding: 12, gap: 6 },
});
