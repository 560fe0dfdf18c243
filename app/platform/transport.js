/** Gives `{ play, pause, replace }` for an expo-audio player. A phone's player takes them at any time. */
export const transportOf = (player) => player;
