import { useDeferredValue } from 'react';

/** What lies below the first screenful. Unless needed `now`, it follows the first frame, in a render that a tap can interrupt. */
export const Later = ({ now = false, children }) => (useDeferredValue(true, now) ? children : null);
