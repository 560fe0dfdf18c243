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
  return store;
}
