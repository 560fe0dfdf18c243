import { useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { TOUCH } from '../../theme/metrics';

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

  const [scrolledKey, setScrolledKey] = useState(undefined);
  if (scrolledKey !== undefined && scrolledKey !== topKey) setScrolledKey(undefined);
  const onScroll = ({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolledKey(shownKey.current);
  const screenful = Math.ceil(useWindowDimensions().height / TOUCH);

  return scrolledKey === topKey ? { data } : { data: data.slice(0, screenful), drawDistance: 0, onScroll };
}
