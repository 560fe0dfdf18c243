import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Room under the cursor for a field's error. */
const MARGIN = 32;

export const useKeyboardShown = () => useKeyboardState((keyboard) => keyboard.isVisible);

/** A view that ends where the keyboard begins. */
export const AboveKeyboard = (view) => <KeyboardAvoidingView behavior="padding" {...view} />;

/**
 * A ScrollView inside `AboveKeyboard` that keeps the cursor in sight. `clearance` is the height of whatever lies
 * between it and the keyboard.
 */
export function FieldScroll({ clearance = 0, ...scroll }) {
  const height = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return (
    <KeyboardAwareScrollView
      // The other mode adds a view that grows, which would stretch a dialog to the full height.
      mode="layout"
      // `AboveKeyboard` has made room for the keyboard already.
      extraKeyboardSpace={-height}
      bottomOffset={clearance + MARGIN}
      disableScrollOnKeyboardHide
      {...scroll}
    />
  );
}
