import { ScrollView, StyleSheet, View } from 'react-native';
import { TOUCH } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

/** A small pill of text that is not tappable. */
export function Badge({ text, color = 'gold', label }) {
  return (
    <View style={styles.badge}>
      <Txt kind="tiny" color={color} lines={1} aria-label={label}>
        {text}
      </Txt>
    </View>
  );
}

/** A tappable pill. With `selected` (true or false) it is a toggle. */
export function Chip({ text, label, icon, selected, color = 'text', ...rest }) {
  const ink = selected ? 'ink' : color;
  const toggle = selected === undefined ? null : { role: 'checkbox', 'aria-checked': selected };
  return (
    <Tap label={label ?? text} {...toggle} {...rest} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon ? <Icon name={icon} size={16} color={ink} /> : null}
        <Txt kind="small" color={ink} lines={1} style={styles.text}>
          {text}
        </Txt>
      </View>
    </Tap>
  );
}

/** Chips that wrap, or with `scroll`, stay on one line. */
export function Chips({ scroll, children }) {
  if (!scroll) return <View style={styles.wrap}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const pill = { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.well };
const styles = StyleSheet.create({
  badge: { ...pill, borderRadius: 12, paddingHorizontal: 8, paddingVertical: 2, maxWidth: '100%' },
  target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    ...pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 34,
    borderRadius: 11,
    paddingHorizontal: 10,
  },
  selected: { backgroundColor: colors.gold, borderColor: colors.gold },
  text: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  strip: { flexGrow: 0, flexShrink: 0 },
  line: { gap: 6, alignItems: 'center' },
});
