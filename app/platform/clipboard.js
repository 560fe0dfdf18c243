import { getStringAsync, setStringAsync } from 'expo-clipboard';

/** Empty if there is no text, or if the user refuses iOS's question. */
export const readClipboard = () => getStringAsync();

export const copyText = (text) => setStringAsync(text);
