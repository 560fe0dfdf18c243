import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on, if the system allows it, until the function returned is called. */
export function keepAwake() {
  // Its own tag, since an earlier hold may be let go after this one is taken.
  const tag = `hold ${++holds}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
