import { StyleSheet } from 'react-native';

/** For each tone, the borders that are lit from the top left and the ledge that it stands on. */
export const bevels = (tones, ledge) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(tones).map(([name, tone]) => [
        name,
        {
          backgroundColor: tone.face[1],
          borderTopColor: tone.lit,
          borderLeftColor: tone.lit,
          borderRightColor: tone.edge,
          borderBottomColor: tone.edge,
          boxShadow: `0 ${ledge}px 0 ${tone.ledge}`,
        },
      ]),
    ),
  );
