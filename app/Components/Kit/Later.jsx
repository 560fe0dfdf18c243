import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';

/** The least that a screen's header, its footer and the tab bar take from the window's height. */
const BARS = 180;

/**
 * What may lie below the first screenful. `top` is the least distance at which it can start, from the top of a screen's
 * content. If that is out of sight, and it is not needed `now`, it follows the first frame, in a render that a tap can
 * interrupt.
 */
export function Later({ top = Infinity, now = false, children }) {
  const { height } = useWindowDimensions();
  return useDeferredValue(true, now || top < height - BARS) ? children : null;
}
