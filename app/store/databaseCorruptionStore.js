import { createStore } from './createStore';

/** Set to an error when the running app finds its database damaged. Root then shows recovery. */
export const createDatabaseCorruptionStore = () => createStore(null);
