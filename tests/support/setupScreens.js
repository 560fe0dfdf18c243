import { failOnConsole, failOnLoggedBugs } from './phone/phoneGuards';

failOnConsole();
failOnLoggedBugs();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The presets pass for Expo Go, and the product is the installed app.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  useKeyboardState: require('./phone/fakeKeyboard').useKeyboardState,
}));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));

// FlashList draws only what fits, and nothing has a size here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(2000),
    measureFirstChildLayout: sized(2000),
    measureItemLayout: sized(60),
  };
});
