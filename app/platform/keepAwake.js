import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on, if the system allows it, until the function returned is called. */
export function keepAwake() {
  const held = activateKeepAwakeAsync();
  held.catch(() => {});
  return () => void held.then(() => deactivateKeepAwake()).catch(() => {});
}
