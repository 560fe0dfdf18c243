import { useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { TOUCH } from '../../theme/metrics';

/** How far past the screen rows are kept ready. It is FlashList's default on a phone, and half that in a browser. */
const DRAW_DISTANCE = 250;
/** For each such distance scrolled, that reach grows by half as much, so that no one frame makes all the spare rows. */
const STEP = 50;

/**
 * Props for the List in `ref`, which return it to its top whenever `topKey` changes. Until it is scrolled from there it
 * holds only a screenful of its `data`, so a keystroke neither draws rows out of sight nor places thousands.
 */
export function useFromTop(ref, topKey, data) {
  const shownKey = useRef(topKey);
  useLayoutEffect(() => {
    if (shownKey.current !== topKey && ref.current.getAbsoluteLastScrollOffset() > 0) {
      ref.current.scrollToTop({ animated: false });
    }
    shownKey.current = topKey;
  }, [ref, topKey]);

  const [scrolled, setScrolled] = useState(null);
  if (scrolled && scrolled.topKey !== topKey) setScrolled(null);
  const ready = topKey === undefined ? DRAW_DISTANCE : (scrolled?.ready ?? 0);
  function onScroll({ nativeEvent }) {
    const wanted = Math.min(DRAW_DISTANCE, Math.ceil(nativeEvent.contentOffset.y / STEP) * (STEP / 2));
    if (wanted > ready) setScrolled({ topKey: shownKey.current, ready: wanted });
  }

  const screenful = Math.ceil(useWindowDimensions().height / TOUCH);
  return { data: ready ? data : data.slice(0, screenful), drawDistance: ready, onScroll };
}
