// Gestures need no root in a browser, so their library can load when a screen first uses it.
export { View as GestureRoot } from 'react-native';
