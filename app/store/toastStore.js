import { createStore } from './createStore';

/** The one message that follows an action: `{ text, tone, action: { label, run } }`, or null. */
export function createToastStore({ records }) {
  const store = createStore(null);
  let epoch = records.epoch();
  // An Undo from before an import would write old data back.
  records.subscribe(() => {
    if (epoch !== records.epoch()) store.set(null);
    epoch = records.epoch();
  });

  let count = 0;
  const isCurrent = (id) => store.get()?.id === id;
  return {
    ...store,
    set: (toast) => store.set(toast && { ...toast, id: ++count }),
    /** Ties a message to the screen that has shown it. */
    pin: (id, screenKey) => isCurrent(id) && store.update({ screenKey }),
    dismiss: (id) => isCurrent(id) && store.set(null),
  };
}
