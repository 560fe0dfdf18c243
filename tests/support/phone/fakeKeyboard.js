import { useSyncExternalStore } from 'react';
import { createStore } from '../../../app/store/createStore';

const HIDDEN = { isVisible: false, height: 0 };

/** The state that react-native-keyboard-controller reports. The library's own mock never changes it. */
const keyboard = createStore(HIDDEN);

export const showKeyboard = (height) => keyboard.set({ isVisible: true, height });
export const hideKeyboard = () => keyboard.set(HIDDEN);
export const useKeyboardState = (select) =>
  useSyncExternalStore(keyboard.subscribe, () => select(keyboard.get()));
