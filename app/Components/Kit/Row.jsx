import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../theme/metrics';
import { IconButton } from './Button';
import { Tick } from './Choices';
import { Frame } from './Frame';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

/** The text of a detail line or a Badge. */
const wordsOf = (node) =>
  Children.toArray(node)
    .map((part) => (part.props ? wordsOf(part.props.text ?? part.props.children) : part))
    .join('');

/**
 * A framed list row, read out whole. `checked` (true or false) makes it a checkbox.
 * `badge` sits inside the tappable part, children (buttons) beside it, and `onMenu` adds "More for <title>".
 */
export function Row({
  tone,
  icon,
  title,
  detail,
  detailLines = 2,
  badge,
  checked,
  onMenu,
  children,
  ...tap
}) {
  const toggle = checked === undefined ? null : { role: 'checkbox', 'aria-checked': checked };
  const Body = tap.onPress ? Tap : View;
  const bodyProps = tap.onPress && {
    label: title,
    spoken: [tap.label ?? title, wordsOf(detail), wordsOf(badge)],
    ...toggle,
    ...tap,
  };
  return (
    <Frame tone={tone} style={[styles.row, Boolean(children) && !onMenu && styles.inset]}>
      <Body {...bodyProps} style={styles.body}>
        {toggle ? <Tick checked={checked} /> : null}
        {icon ? <Icon name={icon} size={24} color="gold" /> : null}
        <View style={styles.words}>
          <Txt kind="name" lines={2}>
            {title}
          </Txt>
          {detail ? (
            <Txt kind="small" color="muted" lines={detailLines}>
              {detail}
            </Txt>
          ) : null}
        </View>
        {badge}
      </Body>
      {children}
      {onMenu ? (
        <IconButton icon="dots-vertical" color="muted" label={`More for ${title}`} onPress={onMenu} />
      ) : null}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  inset: { paddingRight: GAP },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingVertical: 7,
    paddingLeft: 12,
    paddingRight: 10,
  },
  words: { flex: 1 },
});
