import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { announceLiveRegion } from '../../../platform/announce';
import { textOf } from './textOf';
import { Txt } from '../Txt';

/** Text that changes again within this time, as a count does while typing, is not spoken. */
const STEADY_MS = 250;

/** Has a phone's screen reader say `text` when it appears or changes, unless its screen is hidden. */
function useSpoken(text, quietAtFirst) {
  const navigation = useContext(NavigationContext);
  const unspoken = useRef(quietAtFirst ? text : null);
  useEffect(() => {
    if (text === unspoken.current) return undefined;
    unspoken.current = null;
    if (!text) return undefined;
    const timer = setTimeout(() => (navigation?.isFocused() ?? true) && announceLiveRegion(text), STEADY_MS);
    return () => clearTimeout(timer);
  }, [text, navigation]);
}

/**
 * A Txt that a screen reader says when it appears or changes. An `alert` is a failure. `quietAtFirst` is for what is
 * always on its screen, and matters only when it changes.
 */
export function LiveText({ alert, quietAtFirst, ...text }) {
  useSpoken(textOf(text.children), quietAtFirst);
  return <Txt role={alert ? 'alert' : 'status'} {...text} />;
}

/** The same for a view of several texts, whose words are given as `says`. Give it a new `key` to repeat them. */
export function LiveView({ says, quietAtFirst, ...view }) {
  useSpoken(says, quietAtFirst);
  return <View role="status" {...view} />;
}
