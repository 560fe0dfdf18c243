import { StyleSheet } from 'react-native';
import { RADIUS } from '../../../theme/metrics';
import { colors } from '../../../theme/palette';

/** The ring around a combatant's row. It always takes its space, so lighting it moves nothing. */
export const rowRing = StyleSheet.create({
  ring: {
    borderWidth: 2,
    borderColor: colors.clear,
    borderRadius: RADIUS.frame + 2,
    paddingBottom: 2,
    marginBottom: 1,
  },
  active: { borderColor: colors.gold },
  marked: { borderColor: colors.link },
});
