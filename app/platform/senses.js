import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

/** A light tick under the thumb, on phones that can. */
export const tick = () => void selectionAsync().catch(() => {});

/** Tells a screen reader. */
export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);
