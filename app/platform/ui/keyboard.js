import { useEffect, useRef, useSyncExternalStore } from 'react';
import { Keyboard, TextInput } from 'react-native';

/** Room under a field for its error. */
const MARGIN = 32;

function listen(events, listener) {
  const subscriptions = events.map((event) => Keyboard.addListener(event, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

let shown = false;

/** Only iOS tells of the keyboard before it moves. */
function follow(notify) {
  const become = (value) => () => {
    shown = value;
    notify();
  };
  const stops = [
    listen(['keyboardWillShow', 'keyboardDidShow'], become(true)),
    listen(['keyboardWillHide', 'keyboardDidHide'], become(false)),
  ];
  return () => stops.forEach((stop) => stop());
}

export const useKeyboardShown = () => useSyncExternalStore(follow, () => shown);

function revealField(scroller, onlyIfPartlyShown) {
  const field = TextInput.State.currentlyFocusedInput();
  if (!field || !scroller?.contains(field)) return;
  const { top, bottom } = field.getBoundingClientRect();
  const edge = scroller.getBoundingClientRect().bottom;
  if (bottom + MARGIN <= edge || (onlyIfPartlyShown && top > edge)) return;
  scroller.scrollTo({ y: scroller.scrollTop + bottom + MARGIN - edge });
}

/**
 * The props that make a ScrollView keep its focused field in sight, when the keyboard opens and as the field grows.
 * iOS leaves a multiline field under the keyboard.
 */
export function useFieldInSight(givenRef) {
  const ownRef = useRef(null);
  const ref = givenRef ?? ownRef;
  useEffect(() => listen(['keyboardDidShow'], () => revealField(ref.current)), [ref]);
  return { ref, onContentSizeChange: () => revealField(ref.current, true) };
}
