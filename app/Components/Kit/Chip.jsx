import { StyleSheet, View } from 'react-native';
import { DISPLAY_GROWTH, RADIUS, TOUCH } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

/** A small pill of text that is not tappable. */
export function Badge({ text, color = 'gold', label }) {
  return (
    <Txt kind="tiny" color={color} lines={1} aria-label={label} style={styles.badge}>
      {text}
    </Txt>
  );
}

/**
 * A tappable pill. With `selected` (true or false) it is a toggle, whose rim is thick and gold when chosen.
 * `mark` is a gold sign after the text, such as ×2. `detail` is a second line, and `large` gives a chip of one
 * line the same height. `grow` shares a row.
 */
export function Chip({
  text,
  label,
  icon,
  mark,
  detail,
  large,
  grow,
  selected,
  color = 'text',
  iconColor,
  ...rest
}) {
  const toggle = selected === undefined ? null : { role: 'checkbox', 'aria-checked': selected };
  const tall = Boolean(large || detail);
  // Tall chips share a row, as buttons do, so they grow no more than buttons.
  const print = tall ? { kind: 'smallStrong', maxFontSizeMultiplier: DISPLAY_GROWTH } : { kind: 'small' };
  const firstLine = (
    <>
      {icon ? <Icon name={icon} size={16} color={iconColor ?? color} /> : null}
      {text ? (
        <Txt {...print} color={color} center lines={large ? 2 : 1} style={styles.text}>
          {text}
        </Txt>
      ) : null}
      {mark ? (
        <Txt {...print} color="gold">
          {mark}
        </Txt>
      ) : null}
    </>
  );
  const pill = [styles.chip, !detail && styles.firstLine, selected && styles.selected];
  return (
    <Tap
      label={label ?? text}
      spoken={mark || detail ? [label ?? text, mark, detail] : undefined}
      {...toggle}
      {...rest}
      style={[tall && pill, styles.target, grow && styles.grow]}
    >
      {tall && !detail ? firstLine : <View style={tall ? styles.firstLine : pill}>{firstLine}</View>}
      {detail ? (
        <Txt {...print} kind="small" color="muted" center lines={2}>
          {detail}
        </Txt>
      ) : null}
    </Tap>
  );
}

/** Chips that wrap. `large` is for chips that fill their touch target. */
export const Chips = ({ large, children }) => (
  <View style={[styles.wrap, large && styles.spaced]}>{children}</View>
);

const rim = { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.well };
const styles = StyleSheet.create({
  badge: {
    flexShrink: 0,
    ...rim,
    borderRadius: 12,
    paddingHorizontal: 8,
    paddingVertical: 2,
    maxWidth: '100%',
  },
  target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', justifyContent: 'center' },
  grow: { flexGrow: 1, flexShrink: 1 },
  chip: {
    ...rim,
    minHeight: 34,
    borderRadius: RADIUS.frame,
    paddingHorizontal: 9,
    paddingVertical: 2,
  },
  // The padding gives up what the rim takes, so choosing a chip moves nothing.
  selected: { borderWidth: 2, borderColor: colors.gold, paddingHorizontal: 8, paddingVertical: 1 },
  firstLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  text: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  spaced: { rowGap: 6 },
});
