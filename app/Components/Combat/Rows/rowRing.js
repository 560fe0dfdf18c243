import { StyleSheet } from 'react-native';
import { colors } from '../../../theme/palette';

const ring = (color) => ({ borderColor: color, boxShadow: `0 0 0 1px ${color}` });

/** `room` goes around a combatant's Frame, for its ledge and ring. The ring is a shadow, so lighting it moves nothing. */
export const rowRing = StyleSheet.create({
  room: { padding: 2, paddingBottom: 5 },
  active: ring(colors.gold),
  marked: ring(colors.link),
});
