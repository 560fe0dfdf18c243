import { useState, useSyncExternalStore } from 'react';
import { equal } from '../rules/equal';

function createKeeper() {
  let kept;
  return (value) => (equal(kept, value) ? kept : (kept = value));
}

/**
 * Follows plain data that `read()` works out from any of `stores`, also in a hidden screen.
 * Only a different result re-renders.
 */
export function useFollowed(stores, read) {
  const [keep] = useState(createKeeper);
  const subscribe = (notify) => {
    const stops = stores.map((store) => store.subscribe(notify));
    return () => stops.forEach((stop) => stop());
  };
  return useSyncExternalStore(subscribe, () => keep(read()));
}
