import { useEffect } from 'react';
import { onBack } from '../platform/back';

/** While there is a handler, Android's Back (Escape in a browser) calls it and goes no further. */
export function useBack(handler) {
  useEffect(() => (handler ? onBack(handler) : undefined), [handler]);
}
