import { createStore } from './createStore';

/** The backup job or deletion that the user is waiting for: `{ title, percent }`, or null. */
export function createProgressStore() {
  const store = createStore(null);
  return {
    ...store,
    /** Blocks the screen while `work(report)` runs. It may report a fraction from 0 to 1. */
    async during(title, work) {
      store.set({ title });
      try {
        return await work((fraction) => {
          const percent = Math.floor(fraction * 20) * 5;
          if (percent !== store.get()?.percent) store.set({ title, percent });
        });
      } finally {
        store.set(null);
      }
    },
  };
}
