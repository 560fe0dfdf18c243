import { InteractionManager } from 'react-native';

const FRAME_MS = 16;

/**
 * A FlatList draws its next rows in an idle callback, which Chromium can withhold after a scroll, so that the
 * list seems to end early. Given a deadline, it uses a timer.
 */
export const prepareLists = () => InteractionManager.setDeadline(FRAME_MS);
