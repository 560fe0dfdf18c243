import { StyleSheet } from 'react-native';

/** Makes each style that `make` gives only once, so that it keeps its identity. */
export function styleCache(make) {
  const made = new Map();
  return (...args) => {
    const key = args.join();
    if (!made.has(key)) made.set(key, StyleSheet.create({ style: make(...args) }).style);
    return made.get(key);
  };
}
