import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

/** Expo Go on Android has its own manifest, and lets a project read only the project's own folders. */
export const inAndroidExpoGo = () => Platform.OS === 'android' && isRunningInExpoGo();
