import { memo } from 'react';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Text } from 'react-native';
import { colors } from '../../theme/palette';
import { styleCache } from '../../theme/styleCache';

const lookOf = styleCache((size, color) => ({
  fontFamily: Object.keys(MaterialCommunityIcons.font)[0],
  fontSize: size,
  lineHeight: size,
  width: size,
  color: colors[color],
  userSelect: 'none',
  flexShrink: 0,
}));

/** Decoration only: the control around it carries the name. The font is loaded at launch. */
export const Icon = memo(function Icon({ name, size = 22, color = 'text' }) {
  return (
    <Text aria-hidden allowFontScaling={false} style={lookOf(size, color)}>
      {String.fromCodePoint(MaterialCommunityIcons.glyphMap[name])}
    </Text>
  );
});
