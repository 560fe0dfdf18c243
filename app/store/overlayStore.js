import { createStore } from './createStore';

/** The open dialogs and sheets, lowest first. */
export function createOverlayStore() {
  const store = createStore([]);
  let opened = 0;
  return {
    ...store,
    /** Draws `<Component {...props} close />` over the app. Resolves to what `close` is given. */
    open: (Component, props) =>
      new Promise((resolve) => {
        const key = ++opened;
        const close = (result) => {
          store.set(store.get().filter((overlay) => overlay.key !== key));
          resolve(result);
        };
        // A double tap opens one dialog, not two.
        if (store.get().at(-1)?.Component === Component) resolve(undefined);
        else store.set([...store.get(), { key, Component, props, close }]);
      }),
  };
}

/** Whether the tabs have stepped aside for the keypad. */
export const createTabsHiddenStore = () => createStore(false);
