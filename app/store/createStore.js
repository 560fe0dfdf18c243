/** A value that React can subscribe to. */
export function createStore(initial) {
  let state = initial;
  const listeners = new Set();
  const set = (next) => {
    state = next;
    for (const listener of [...listeners]) listener();
  };
  return {
    get: () => state,
    set,
    update: (fields) => set({ ...state, ...fields }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
