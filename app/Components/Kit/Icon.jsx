import { memo } from 'react';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, Text } from 'react-native';
import { colors } from '../../theme/palette';

/** Decoration only: the control around it carries the name. The font is loaded at launch. */
export const Icon = memo(function Icon({ name, size = 22, color = 'text' }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, lineHeight: size, width: size, color: colors[color] }]}
    >
      {String.fromCodePoint(MaterialCommunityIcons.glyphMap[name])}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Object.keys(MaterialCommunityIcons.font)[0], userSelect: 'none', flexShrink: 0 },
});
