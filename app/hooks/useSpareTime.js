import { useEffect } from 'react';

const BETWEEN_MS = 100;

/** Does `chores` one at a time while the user is still choosing where to go. The list must keep its identity. */
export function useSpareTime(chores) {
  useEffect(() => {
    let timer;
    const queue = (at) => {
      if (at === chores.length) return;
      timer = setTimeout(() => {
        chores[at]();
        queue(at + 1);
      }, BETWEEN_MS);
    };
    queue(0);
    return () => clearTimeout(timer);
  }, [chores]);
}
