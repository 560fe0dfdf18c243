import { AppState } from 'react-native';

/** Calls back when the app stops being in front, which may be the last moment that it runs. */
export function onLeave(listener) {
  const subscription = AppState.addEventListener('change', (state) => state !== 'active' && listener());
  return () => subscription.remove();
}

const SLICE_MS = 16;
let rested = 0;

/**
 * Long work awaits this between its steps, so that taps and drawing get their turn.
 * It never waits behind another app, where Android stops timers.
 */
export async function breathe() {
  if (Math.abs(Date.now() - rested) < SLICE_MS || AppState.currentState !== 'active') return;
  let stop;
  await new Promise((resolve) => {
    stop = onLeave(resolve);
    setTimeout(resolve, 0);
  });
  stop();
  rested = Date.now();
}
