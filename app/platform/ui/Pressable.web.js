import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const LONG_PRESS_MS = 500;
/** A finger that has moved further than this is scrolling or dragging. */
const SLIP = 10;

/** Only a real <button> is clicked by these keys without help. */
function clickByKey(event) {
  const { target, currentTarget, key } = event;
  if (target !== currentTarget || target.tagName === 'BUTTON' || ![' ', 'Enter'].includes(key)) return;
  event.preventDefault();
  target.click();
}

/**
 * Acts as the finger lifts and leaves the focus where it is, as a phone does. react-native-web's waits for
 * the mouse events that a browser makes up after a touch. A mouse or a keyboard still acts by clicking.
 */
export function Pressable({ onPress, onPressIn, onLongPress, disabled, style, ...rest }) {
  const [pressed, setPressed] = useState(false);
  const press = useRef({});

  function begin({ button, pageX, pageY }) {
    if (button || disabled) return;
    const hold = () => {
      press.current.held = true;
      onLongPress();
    };
    press.current = { pageX, pageY, live: true, timer: onLongPress && setTimeout(hold, LONG_PRESS_MS) };
    setPressed(true);
    onPressIn?.();
  }
  function release() {
    clearTimeout(press.current.timer);
    setPressed(false);
  }
  function abandon() {
    release();
    press.current.live = false;
  }
  function move({ pageX, pageY }) {
    const from = press.current;
    if (from.live && Math.hypot(pageX - from.pageX, pageY - from.pageY) > SLIP) abandon();
  }
  function finish(event, nativeEvent) {
    const { held } = press.current;
    release();
    press.current = {};
    if (event.isDefaultPrevented()) return;
    event.preventDefault();
    if (!held && !disabled) onPress({ nativeEvent });
  }
  // A touch that cannot be cancelled is one that stopped a scroll.
  const lift = (event) =>
    press.current.live && event.cancelable ? finish(event, event.changedTouches[0]) : abandon();
  function click(event) {
    // A touch whose control went away under it ends as a click on whatever took its place.
    const beganElsewhere = event.nativeEvent.pointerType === 'touch' && !('live' in press.current);
    if (!beganElsewhere) finish(event, event.nativeEvent);
  }

  return (
    <View
      {...rest}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      onPointerDown={begin}
      onPointerMove={move}
      onPointerCancel={abandon}
      onMouseLeave={abandon}
      onTouchEnd={lift}
      onClick={click}
      onKeyDown={clickByKey}
      style={[!disabled && styles.live, style({ pressed })]}
    />
  );
}

const styles = StyleSheet.create({ live: { cursor: 'pointer', touchAction: 'manipulation' } });
