import { AccessibilityInfo, AppState } from 'react-native';

/** Calls back when the app stops being in front, which may be the last moment that it runs. */
export function onLeave(listener) {
  const subscription = AppState.addEventListener('change', (state) => state !== 'active' && listener());
  return () => subscription.remove();
}

export function onReturn(listener) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

async function nextTimer() {
  let stop;
  await new Promise((resolve) => {
    stop = onLeave(resolve);
    setTimeout(resolve, 0);
  });
  stop();
}

const SLICE_MS = 16;
let rested = 0;

/** Long work awaits this between its steps, so that taps and drawing get their turn. */
export async function yieldToUi() {
  if (performance.now() - rested < SLICE_MS) return;
  // Android pauses JavaScript timers in the background, but a call to a native module still resolves.
  await (AppState.currentState === 'active' ? nextTimer() : AccessibilityInfo.isReduceMotionEnabled());
  rested = performance.now();
}
