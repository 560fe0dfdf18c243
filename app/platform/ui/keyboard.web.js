import { ScrollView } from 'react-native';

// A browser makes room for its keyboard, and scrolls to the cursor, by itself.
export { Fragment as KeyboardProvider } from 'react';
export { View as AboveKeyboard } from 'react-native';

export const useKeyboardShown = () => false;

export const FieldScroll = ({ clearance, ...scroll }) => <ScrollView {...scroll} />;
