import { memo, useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { ScaleContext, SMALLEST_TEXT } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { type } from '../../theme/type';

const scaled = ({ fontSize, lineHeight }, scale) => ({
  fontSize: Math.max(SMALLEST_TEXT, Math.round(fontSize * scale)),
  lineHeight: Math.round(lineHeight * scale),
});

/** All text. `kind` is a key of the theme's `type`, `color` a key of its `colors`, `lines` a limit. */
export const Txt = memo(function Txt({ kind = 'body', color = 'text', lines, center, style, ...rest }) {
  const scale = useContext(ScaleContext);
  return (
    <Text
      numberOfLines={lines}
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[
        kinds[kind],
        inks[color],
        scale !== 1 && scaled(type[kind], scale),
        center && styles.center,
        style,
      ]}
    />
  );
});

const kinds = StyleSheet.create({ ...type });
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([key, color]) => [key, { color }])),
);
const styles = StyleSheet.create({ center: { textAlign: 'center' } });
