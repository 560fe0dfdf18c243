import { memo, useContext } from 'react';
import { Text } from 'react-native';
import { nameGrowth, ScaleContext, SMALLEST_TEXT, TEXT_GROWTH } from '../../theme/metrics';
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
  const { children } = rest;
  const look = lookOf(kind, color, useContext(ScaleContext), center);
  const growth = kind === 'name' && typeof children === 'string' ? nameGrowth(children) : TEXT_GROWTH;
  return (
    <Text
      numberOfLines={lines}
      maxFontSizeMultiplier={growth}
      {...rest}
      style={style ? [look, style] : look}
    />
  );
});
