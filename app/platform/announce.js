import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this. Without `queue`, VoiceOver would cut off what it is saying. */
export const announce = (text) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });

/** For text on screen with the role `alert` or `status`, which phones do not speak. */
export const announceLiveRegion = announce;
