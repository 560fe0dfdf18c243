import { memo, useContext } from 'react';
import { Text } from 'react-native';
import { ScaleContext, SMALLEST_TEXT } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { styleCache } from '../../theme/styleCache';
import { type } from '../../theme/type';

const lookOf = styleCache((kind, color, scale, center) => ({
  fontFamily: type[kind].fontFamily,
  fontSize: Math.max(SMALLEST_TEXT, Math.round(type[kind].fontSize * scale)),
  lineHeight: Math.round(type[kind].lineHeight * scale),
  color: colors[color],
  ...(center && { textAlign: 'center' }),
}));

/** All text. `kind` is a key of the theme's `type`, `color` a key of its `colors`, `lines` a limit. */
export const Txt = memo(function Txt({ kind = 'body', color = 'text', lines, center, style, ...rest }) {
  const look = lookOf(kind, color, useContext(ScaleContext), center);
  return (
    <Text numberOfLines={lines} maxFontSizeMultiplier={1.6} {...rest} style={style ? [look, style] : look} />
  );
});
