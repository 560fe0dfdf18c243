import { memo } from 'react';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Text } from 'react-native';
import { colors } from '../../theme/palette';
import { styleCache } from '../../theme/styleCache';

const [fontFamily] = Object.keys(MaterialCommunityIcons.font);

const inkOf = styleCache((color) => ({
  fontFamily,
  color: colors[color],
}));

const lookOf = styleCache((size, color) => ({
  fontFamily,
  fontSize: size,
  lineHeight: size,
  width: size,
  color: colors[color],
  userSelect: 'none',
  flexShrink: 0,
}));

const glyphOf = (name) => String.fromCodePoint(MaterialCommunityIcons.glyphMap[name]);

/** Decoration only: the control around it carries the name. The font is loaded at launch. */
export const Icon = memo(function Icon({ name, size = 22, color = 'text' }) {
  return (
    <Text aria-hidden allowFontScaling={false} style={lookOf(size, color)}>
      {glyphOf(name)}
    </Text>
  );
});

/** An icon within a Txt, whose size and line height it takes. */
export const InlineIcon = ({ name, color = 'text' }) => (
  <Text aria-hidden style={inkOf(color)}>
    {glyphOf(name)}
  </Text>
);
