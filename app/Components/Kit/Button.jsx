import { StyleSheet } from 'react-native';
import { Gradient } from '../../platform/ui/Gradient';
import { DISPLAY_GROWTH, RADIUS, TOUCH } from '../../theme/metrics';
import { buttons } from '../../theme/palette';
import { bevels } from './bevel';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

/**
 * Tones: `plain`, `primary`, `danger`, `heal`. `large` is a screen's main action; `grow` shares a row;
 * `tight` fits several in one. `caption` is small print after the title.
 */
export function Button({ title, label, icon, caption, tight, tone = 'plain', large, grow, style, ...rest }) {
  'use memo';
  const { face, text } = buttons[tone];
  const iconSize = title ? 18 : 22;
  return (
    <Tap
      label={label ?? title}
      spoken={caption && [label ?? title, caption]}
      {...rest}
      style={[styles.button, grow && { flex: Number(grow) }, style]}
      pressedStyle={styles.sunk}
    >
      <Gradient
        colors={face}
        style={[styles.face, tones[tone], large && styles.large, tight && styles.tight]}
      >
        {icon ? <Icon name={icon} size={iconSize} color={text} /> : null}
        {title ? (
          <Txt
            kind={large ? 'heading' : 'label'}
            color={text}
            center
            lines={2}
            maxFontSizeMultiplier={DISPLAY_GROWTH}
            style={styles.title}
          >
            {title}
          </Txt>
        ) : null}
        {caption ? (
          <Txt
            kind="tiny"
            color={text}
            lines={2}
            maxFontSizeMultiplier={DISPLAY_GROWTH}
            style={styles.caption}
          >
            {caption}
          </Txt>
        ) : null}
      </Gradient>
    </Tap>
  );
}

export function IconButton({ icon, color = 'text', size = 24, style, ...rest }) {
  'use memo';
  return (
    <Tap {...rest} style={[styles.bare, style]}>
      <Icon name={icon} size={size} color={color} />
    </Tap>
  );
}

export function LinkButton({ title, label, color = 'link', style, ...rest }) {
  return (
    <Tap label={label ?? title} {...rest} style={[styles.bare, styles.link, style]}>
      <Txt kind="strong" color={color} maxFontSizeMultiplier={DISPLAY_GROWTH}>
        {title}
      </Txt>
    </Tap>
  );
}

const tones = bevels(buttons, 3);
const styles = StyleSheet.create({
  button: { minWidth: TOUCH, minHeight: TOUCH, paddingBottom: 3 },
  sunk: { transform: [{ translateY: 2 }, { scale: 0.96 }] },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 9,
    borderWidth: 2,
    borderRadius: RADIUS.button,
  },
  large: { minHeight: 51 },
  tight: { paddingHorizontal: 2 },
  title: { flexShrink: 1 },
  caption: { flexShrink: 1000, minWidth: 0, paddingLeft: 3 },
  bare: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
  link: { paddingHorizontal: 8 },
});
