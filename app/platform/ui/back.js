import { BackHandler } from 'react-native';

/** The handler added last hears Back first. Returns the way to remove it. */
export function onBack(handler) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => subscription.remove();
}
