import { StyleSheet } from 'react-native';
import { Pressable } from '../../platform/ui/Pressable';

const ECHO_MS = 350;
const ECHO_DISTANCE = 20;
let guarded = null;

/** Whether this press is the second half of a double tap on a `once` control. */
function isEcho(event, once) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  const time = performance.now();
  if (guarded && time - guarded.time < ECHO_MS && Math.hypot(x - guarded.x, y - guarded.y) < ECHO_DISTANCE) {
    return true;
  }
  guarded = once && (x || y) ? { x, y, time } : null;
  return false;
}

/**
 * Anything tappable. `label` is its name. One that shows more words than that gives them all, in order,
 * as `spoken`: a screen reader says those, and tests still find it by `label`. After a `once` control,
 * the second half of a double tap is ignored, even if another control has moved under the finger.
 */
export function Tap({
  label,
  spoken,
  role = 'button',
  once,
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...rest
}) {
  return (
    <Pressable
      role={role}
      aria-label={spoken ? spoken.filter(Boolean).join(', ') : label}
      testID={spoken ? label : undefined}
      {...rest}
      onPress={(event) => isEcho(event, once) || onPress?.()}
      style={({ pressed }) => [styles.tap, style, pressed && pressedStyle, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  tap: { userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
