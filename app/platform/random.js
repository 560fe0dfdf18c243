import { getRandomValues, randomUUID } from 'expo-crypto';

export const randomWord = () => getRandomValues(new Uint32Array(1))[0];

export const newId = () => randomUUID();
