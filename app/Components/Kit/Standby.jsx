import { createContext, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { outOfReach } from '../../platform/ui/browserStyles';

/** A ref to whether the Standby around a control is hidden. A keyboard, or a finger already down, still reaches it. */
export const HiddenContext = createContext({ current: false });

/**
 * A full-width view at the foot of its parent that comes and goes often. While `hidden` it takes no room but stays
 * laid out, so it returns at once. With `display: 'none'` it would be built again each time.
 */
export function Standby({ hidden, style, ...rest }) {
  const hiddenRef = useRef(hidden);
  useLayoutEffect(() => {
    hiddenRef.current = hidden;
  }, [hidden]);
  return (
    <HiddenContext value={hiddenRef}>
      <View {...rest} collapsable={false} aria-hidden={hidden} style={[style, hidden && styles.hidden]} />
    </HiddenContext>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', left: 0, right: 0, bottom: 0, opacity: 0, ...outOfReach },
});
