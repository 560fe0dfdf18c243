import { createStore } from './createStore';

const RETRY_MS = 5000;

/**
 * Typed work that the disk refused, by draft id. The state is why, or null once everything has been stored.
 * It is tried again every few seconds, and before anything that needs editors saved, such as an export.
 */
export function createUnsavedWorkStore({ records }) {
  const store = createStore(null);
  const waiting = new Map();

  async function retry() {
    for (const { save } of [...waiting.values()]) await save();
  }
  records.holdUnsaved(retry);

  return {
    get: store.get,
    subscribe: store.subscribe,
    retry,
    draft: (id) => waiting.get(id)?.draft,
    values: () => [...waiting.values()].map(({ draft }) => draft),

    /** `save()` tries the write again, and never rejects. */
    keep(draft, failure, save) {
      waiting.set(draft.id, { draft, save });
      store.set(failure);
    },

    delete(id) {
      if (waiting.delete(id) && waiting.size === 0) store.set(null);
    },

    /** Returns the way to stop. */
    startRetrying() {
      let timer = null;
      const stop = store.subscribe(() => {
        clearTimeout(timer);
        if (store.get()) timer = setTimeout(retry, RETRY_MS);
      });
      return () => {
        stop();
        clearTimeout(timer);
      };
    },
  };
}
