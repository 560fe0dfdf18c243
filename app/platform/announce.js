import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this. */
export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);
