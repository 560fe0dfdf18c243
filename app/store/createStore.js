import { createListeners } from '../data/listeners';

/** A value that React can subscribe to. */
export function createStore(initial) {
  let state = initial;
  const { subscribe, notify } = createListeners();
  const set = (next) => {
    state = next;
    notify();
  };
  return { get: () => state, set, update: (fields) => set({ ...state, ...fields }), subscribe };
}
