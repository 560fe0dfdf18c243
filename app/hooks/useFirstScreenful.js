import { useDeferredValue } from 'react';

/** The first `count` rows at once. The rest follow in a render that a tap can interrupt. */
export function useFirstScreenful(rows, count) {
  const whole = useDeferredValue(true, rows.length <= count);
  return whole ? rows : rows.slice(0, count);
}
