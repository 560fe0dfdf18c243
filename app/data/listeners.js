import { logError } from '../platform/errorLog';

/** Subscribers to a change that has already happened. One that throws is logged, and stops neither the rest nor the caller. */
export function createListeners() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notify() {
      for (const listener of [...listeners]) {
        try {
          listener();
        } catch (error) {
          logError(error, 'showing a change');
        }
      }
    },
  };
}
