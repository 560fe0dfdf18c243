import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { onBack } from '../platform/ui/back';

const listen = (handler) => (handler ? onBack(handler) : undefined);

/** While there is a handler, Android's Back (Escape in a browser) calls it and goes no further. */
export const useBack = (handler) => useEffect(() => listen(handler), [handler]);

/** The same for a part of a screen, which lets go of Back while another screen is in front. */
export const useScreenBack = (handler) => useFocusEffect(useCallback(() => listen(handler), [handler]));
