import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';

export const AppContext = createContext(null);

export const useApp = () => useContext(AppContext);

/** The app's one instance of a store. */
export const useSingleton = (create) => useApp().singleton(create);

/**
 * Follows a store, or the part that `read` returns, which must keep its identity while unchanged.
 * A hidden screen skips updates and catches up when shown, so a fight never pays for the other tabs.
 */
export function useStore(store, read) {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify) => {
      const stopFocus = navigation?.addListener('focus', notify);
      const stop = store.subscribe(() => (navigation?.isFocused() ?? true) && notify());
      return () => {
        stopFocus?.();
        stop();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, read ?? store.get);
}
