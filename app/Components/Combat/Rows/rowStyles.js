import { StyleSheet } from 'react-native';
import { gradientStyle } from '../../../platform/ui/gradientStyle';
import { RADIUS } from '../../../theme/metrics';
import { colors, frames } from '../../../theme/palette';
import { styleCache } from '../../../theme/styleCache';

/**
 * A row of the order, which looks like a Frame of that `tone`. Its ring is gold if it is `active` and blue if it is
 * `marked`. The ring is a shadow, so lighting it moves nothing.
 */
export const rowLook = styleCache((tone, active, marked) => {
  const { face, edge, ledge } = frames[tone];
  const ring = marked ? colors.link : active && colors.gold;
  return {
    ...gradientStyle(face),
    backgroundColor: face[1],
    borderWidth: 1,
    borderRadius: RADIUS.frame,
    borderColor: ring || edge,
    boxShadow: ring ? `0 0 0 1px ${ring}` : `0 3px 0 ${ledge}`,
    margin: 2,
    marginBottom: 5,
  };
});

export const rowStyles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 5, paddingHorizontal: 8, paddingBottom: 6 },
});
