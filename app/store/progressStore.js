import { createStore } from './createStore';

/** The backup job or deletion that the user is waiting for: `{ title, percent, cancel }`, or null. */
export function createProgressStore() {
  const store = createStore(null);
  return {
    ...store,
    /** Blocks the screen while `work(report)` runs. It may report a fraction from 0 to 1. `cancel` adds that button. */
    async during(title, work, cancel) {
      store.set({ title, cancel });
      try {
        return await work((fraction) => {
          const percent = Math.floor(fraction * 20) * 5;
          if (percent !== store.get()?.percent) store.set({ title, percent, cancel });
        });
      } finally {
        store.set(null);
      }
    },
  };
}
