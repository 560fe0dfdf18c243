import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { logError } from './errorLog';

/** Keeps the splash up until the fonts are in. Without them the app still runs, in the system's type. */
export function prepareLaunch(fonts) {
  preventAutoHideAsync();
  return loadAsync(fonts).catch((error) => logError(error, 'loading the fonts'));
}

export const finishLaunch = () => hide();
