import { useDeferredValue } from 'react';

/** What lies below the first screenful. It follows the first frame, in a render that a tap can interrupt. */
export const Later = ({ children }) => (useDeferredValue(true, false) ? children : null);
