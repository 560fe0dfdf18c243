import { AppState } from 'react-native';

/** Calls back when the app stops being in front, which may be the last moment that it runs. */
export function onLeave(listener) {
  const subscription = AppState.addEventListener('change', (state) => state !== 'active' && listener());
  return () => subscription.remove();
}
