import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../platform/ui/Gradient';
import { DISPLAY_GROWTH, RADIUS, TOUCH } from '../../theme/metrics';
import { buttons } from '../../theme/palette';
import { styleCache } from '../../theme/styleCache';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

const HIGHLIGHT = 2;
const LEDGE = 3;

/**
 * Tones: `plain`, `primary` (one a screen), `danger`, `heal`. `large` is a screen's main action; `grow` shares a row;
 * `tight` fits several in one. Small print goes after the title as `caption`, or under it as `detail`.
 * `mark` is a gold sign after the title, such as the uses left.
 */
export function Button({
  title,
  label,
  icon,
  mark,
  caption,
  detail,
  tight,
  tone = 'plain',
  large,
  grow,
  style,
  ...rest
}) {
  // Dimmed gold is muddy, and would still draw the eye.
  const shownTone = rest.disabled ? 'plain' : tone;
  const { face, text } = buttons[shownTone];
  const kind = large ? 'heading' : 'label';
  const print = { color: text, center: true, lines: 2, maxFontSizeMultiplier: DISPLAY_GROWTH };
  const heading = title ? (
    <Txt kind={kind} {...print} style={styles.shrink}>
      {title}
      {mark ? <Txt kind={kind} color="gold" maxFontSizeMultiplier={DISPLAY_GROWTH}>{` ${mark}`}</Txt> : null}
    </Txt>
  ) : null;
  return (
    <Tap
      label={label ?? title}
      spoken={caption || detail ? [label ?? title, caption, detail] : undefined}
      {...rest}
      style={[styles.button, grow && { flex: Number(grow) }, style]}
      pressedStyle={styles.sunk}
    >
      <Gradient
        colors={face}
        style={[styles.face, bevelOf(shownTone), large && styles.large, tight && styles.tight]}
      >
        {icon ? <Icon name={icon} size={title ? 18 : 22} color={text} /> : null}
        {detail ? (
          <View style={styles.lines}>
            {heading}
            <Txt kind="tiny" {...print}>
              {detail}
            </Txt>
          </View>
        ) : (
          heading
        )}
        {caption ? (
          <Txt kind="tiny" {...print} center={false} style={styles.caption}>
            {caption}
          </Txt>
        ) : null}
      </Gradient>
    </Tap>
  );
}

export function IconButton({ icon, color = 'text', size = 24, style, ...rest }) {
  return (
    <Tap {...rest} style={[styles.bare, style]}>
      <Icon name={icon} size={size} color={color} />
    </Tap>
  );
}

export function LinkButton({ title, label, color = 'link', style, ...rest }) {
  return (
    <Tap label={label ?? title} {...rest} style={[styles.bare, styles.link, style]}>
      <Txt color={color} maxFontSizeMultiplier={DISPLAY_GROWTH}>
        {title}
      </Txt>
    </Tap>
  );
}

// Both are shadows, which taper round the corners. Borders of two colours would meet there in a stub.
const bevelOf = styleCache((tone) => ({
  backgroundColor: buttons[tone].face[1],
  boxShadow: `0 -${HIGHLIGHT}px 0 ${buttons[tone].lit}, 0 ${LEDGE}px 0 ${buttons[tone].ledge}`,
}));
const styles = StyleSheet.create({
  button: { minWidth: TOUCH, minHeight: TOUCH, paddingTop: HIGHLIGHT, paddingBottom: LEDGE },
  sunk: { transform: [{ translateY: 2 }, { scale: 0.96 }] },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 11,
    borderRadius: RADIUS.button,
  },
  large: { minHeight: 49 },
  tight: { paddingHorizontal: 4 },
  shrink: { flexShrink: 1 },
  lines: { flexShrink: 1, paddingVertical: 5 },
  caption: { flexShrink: 1000, minWidth: 0, paddingLeft: 3 },
  bare: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
  link: { paddingHorizontal: 8 },
});
