import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';
import { BARS_HEIGHT } from '../../theme/metrics';

/**
 * What may lie below the first screenful. `top` is the least distance at which it can start, from the top of a screen's
 * content. If that is out of sight, and it is not needed `now`, it follows the first frame, in a render that a tap can
 * interrupt.
 */
export function Later({ top = Infinity, now = false, children }) {
  const { height } = useWindowDimensions();
  return useDeferredValue(true, now || top < height - BARS_HEIGHT) ? children : null;
}
