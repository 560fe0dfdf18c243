import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

const QUIET_MS = 400;

/**
 * The gesture and animation libraries are slow to start, so rows begin without them.
 * Returns `Swipe`, once it is ready, and the props that let the list's view report touches.
 * Rows are made anew inside it, which would lose a tap, so it arrives only while no finger is down.
 */
export function useLateSwipe(wanted) {
  const [Swipe, setSwipe] = useState(null);
  const touch = useRef({ down: false });
  const waiting = wanted && !Swipe;

  useFocusEffect(
    useCallback(() => {
      if (!waiting) return undefined;
      let timer;
      let stopped = false;
      const whenQuiet = (next) => {
        const last = touch.current;
        timer = setTimeout(() => (last.down || last !== touch.current ? whenQuiet(next) : next()), QUIET_MS);
      };
      const arrive = ({ SwipeToDelete }) => stopped || whenQuiet(() => setSwipe(() => SwipeToDelete));
      // If it cannot load, each row's menu still has Delete.
      whenQuiet(() => import('../gestures').then(arrive, () => {}));
      return () => {
        stopped = true;
        clearTimeout(timer);
        touch.current.down = false;
      };
    }, [waiting]),
  );

  function press() {
    touch.current = { down: true };
  }
  function lift() {
    touch.current = { down: false };
  }
  return [Swipe, { onTouchStart: press, onTouchEnd: lift, onTouchCancel: lift }];
}
