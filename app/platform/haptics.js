import { selectionAsync } from 'expo-haptics';

/** A light tick under the thumb. A phone with no vibration motor rejects, which is no error. */
export const hapticTick = () => void selectionAsync().catch(() => {});
