import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

/**
 * On iOS expo-linear-gradient is itself the box: it clips its shadow, a bevel's background is drawn over it,
 * and it takes no `aria-` props. So it goes inside a plain View, as it does on Android.
 */
export function Gradient({ colors, start, end, style, children, ...rest }) {
  const { borderRadius = 0, borderWidth = 0 } = StyleSheet.flatten(style) ?? {};
  const inner = { borderRadius: Math.max(0, borderRadius - borderWidth) };
  return (
    <View {...rest} style={style}>
      <LinearGradient colors={colors} start={start} end={end} style={[styles.fill, inner]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
