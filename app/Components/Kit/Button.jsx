import { StyleSheet } from 'react-native';
import { gradientStyle } from '../../platform/ui/gradientStyle';
import { DISPLAY_GROWTH, LARGE_BUTTON, RADIUS, TOUCH } from '../../theme/metrics';
import { buttons } from '../../theme/palette';
import { styleCache } from '../../theme/styleCache';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

const HIGHLIGHT = 2;
const LEDGE = 3;

/**
 * Tones: `plain`, `primary` (one a screen), `danger`, `heal`. `large` is a screen's main action; `grow` shares a row;
 * `tight` fits several in one. Small print goes after the title as `caption`, or, with no icon, under it as `detail`.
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
  const { text } = buttons[shownTone];
  const kind = large ? 'heading' : 'label';
  const print = { color: text, center: true, lines: 2, maxFontSizeMultiplier: DISPLAY_GROWTH };
  return (
    <Tap
      label={label ?? title}
      spoken={caption || detail ? [label ?? title, caption, detail] : undefined}
      {...rest}
      style={[faceOf(shownTone, large, tight, Boolean(detail), grow), style]}
      pressedStyle={styles.sunk}
    >
      {icon ? <Icon name={icon} size={title ? 18 : 22} color={text} /> : null}
      {title ? (
        <Txt kind={kind} {...print} style={styles.shrink}>
          {title}
          {mark ? (
            <Txt kind={kind} color="gold" maxFontSizeMultiplier={DISPLAY_GROWTH}>{` ${mark}`}</Txt>
          ) : null}
        </Txt>
      ) : null}
      {detail ? (
        <Txt kind="tiny" {...print}>
          {detail}
        </Txt>
      ) : null}
      {caption ? (
        <Txt kind="tiny" {...print} center={false} style={styles.caption}>
          {caption}
        </Txt>
      ) : null}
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

const faceOf = styleCache((tone, large, tight, stacked, grow) => {
  const { face, lit, ledge } = buttons[tone];
  const margin = stacked ? 5 : 0;
  return {
    ...gradientStyle(face),
    backgroundColor: face[1],
    // Shadows taper round the corners. Borders of two colours would meet there in a stub.
    boxShadow: `inset 0 ${HIGHLIGHT}px 0 ${lit}, inset 0 -${LEDGE}px 0 ${ledge}`,
    borderRadius: RADIUS.button,
    minWidth: TOUCH,
    minHeight: large ? LARGE_BUTTON : TOUCH,
    paddingTop: HIGHLIGHT + margin,
    paddingBottom: LEDGE + margin,
    paddingHorizontal: tight ? 4 : 11,
    alignItems: 'center',
    justifyContent: 'center',
    ...(!stacked && { flexDirection: 'row', gap: 5 }),
    ...(grow && { flex: Number(grow) }),
  };
});
const styles = StyleSheet.create({
  sunk: { transform: [{ translateY: 2 }, { scale: 0.96 }] },
  shrink: { flexShrink: 1 },
  caption: { flexShrink: 1000, minWidth: 0, paddingLeft: 3 },
  bare: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
  link: { paddingHorizontal: 8 },
});
