import { StyleSheet, View } from 'react-native';
import { GAP } from '../../theme/metrics';
import { IconButton } from './Button';
import { Tick } from './Choices';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { textOf } from './Text/textOf';
import { Txt } from './Txt';
import { useItemStyle, WELL_INSET } from './Well';

/** An icon button at the end of a Row. Its touch target reaches the well's side. */
export const RowAction = (button) => <IconButton color="link" {...button} style={styles.action} />;

/**
 * A row of a well, read out whole. It opens with an `icon` or any `lead`, such as a Medallion, and `checked` (true or
 * false) makes it a checkbox. `detail` goes under the title; `overline`, such as a date, goes over it and sets the
 * title as reading text. `badge` and `chevron` are inside the tappable part, children (buttons) are beside it, and
 * `onMenu` adds "More for <title>".
 */
export function Row({
  lead,
  icon,
  iconColor = 'gold',
  overline,
  title,
  titleKind,
  titleLines = 3,
  detail,
  detailLines = 3,
  badge,
  chevron,
  checked,
  onMenu,
  children,
  ...tap
}) {
  const toggle = checked === undefined ? null : { role: 'checkbox', 'aria-checked': checked };
  const name = textOf(title);
  const Body = tap.onPress ? Tap : View;
  const bodyProps = tap.onPress && {
    label: name,
    spoken: tap.spoken ?? [tap.label ?? name, textOf(overline), textOf(detail), textOf(badge)],
    ...toggle,
    ...tap,
  };
  const itemStyle = useItemStyle();
  const isWhole = !children && !onMenu;
  const body = (
    <Body {...bodyProps} style={[styles.body, isWhole ? itemStyle : styles.fill]}>
      {toggle ? <Tick checked={checked} /> : null}
      {lead}
      {icon ? <Icon name={icon} size={20} color={iconColor} /> : null}
      <View style={styles.fill}>
        {overline ? (
          <Txt kind="small" color="muted" lines={1}>
            {overline}
          </Txt>
        ) : null}
        <Txt kind={titleKind ?? (overline ? 'body' : 'name')} lines={titleLines}>
          {title}
        </Txt>
        {detail ? (
          <Txt kind="small" color="muted" lines={detailLines}>
            {detail}
          </Txt>
        ) : null}
      </View>
      {badge}
      {chevron ? <Icon name="chevron-right" color="muted" /> : null}
    </Body>
  );
  if (isWhole) return body;
  return (
    <View style={[itemStyle, styles.row]}>
      {body}
      {children}
      {onMenu ? (
        <IconButton
          icon="dots-vertical"
          color="muted"
          label={`More for ${name}`}
          onPress={onMenu}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  body: { flexDirection: 'row', alignItems: 'center', gap: 9, minHeight: 56, paddingVertical: 7 },
  fill: { flex: 1 },
  action: { marginLeft: -GAP, marginRight: -WELL_INSET },
});
