import { Pressable } from 'react-native';

/**
 * Text that answers a tap outside its links. A screen reader sees only the text and the links, so it needs a
 * button that does the same.
 */
export const TapArea = (area) => <Pressable accessible={false} tabIndex={-1} {...area} />;
