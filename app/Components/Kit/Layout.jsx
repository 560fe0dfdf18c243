import { StyleSheet, View } from 'react-native';
import { GAP, TOUCH } from '../../theme/metrics';
import { Button, IconButton, LinkButton } from './Button';
import { Frame } from './Frame';
import { Icon } from './Icon';
import { LiveText } from './Text/Live';
import { Txt } from './Txt';

/** Children side by side. `top` aligns fields whose errors may differ in height. */
export const Inline = ({ top, wrap, style, ...rest }) => (
  <View {...rest} style={[styles.inline, top && styles.top, wrap && styles.wrap, style]} />
);

/** Children one above another. `grow` takes the rest of a row or column. */
export const Stack = ({ grow, style, ...rest }) => (
  <View {...rest} style={[styles.stack, grow && styles.grow, style]} />
);

/** A title longer than this wraps beside its links. A shorter one stays whole, and the links go under it if need be. */
const LONG_TITLE = 24;

/** A section's title and count, with its LinkButtons as children. */
export function SectionHeader({ title, count, children }) {
  return (
    <View style={styles.section}>
      <Txt
        kind="section"
        role="heading"
        style={title.length > LONG_TITLE ? styles.longTitle : !count && styles.fill}
      >
        {title}
      </Txt>
      {count ? (
        <Txt kind="small" color="muted" style={styles.fill}>
          {count}
        </Txt>
      ) : null}
      {children ? <View style={styles.links}>{children}</View> : null}
    </View>
  );
}

/** Says why there is nothing here, and what to do next. `action` is `{ title, onPress }`. */
export function Empty({ icon, title, text, action }) {
  return (
    <View style={styles.empty}>
      {icon ? <Icon name={icon} size={56} color="gold" /> : null}
      <Txt kind="heading" center>
        {title}
      </Txt>
      {text ? (
        <Txt color="muted" center>
          {text}
        </Txt>
      ) : null}
      {action ? <Button tone="primary" {...action} /> : null}
    </View>
  );
}

/** A message longer than this takes the whole width, with its actions under it. */
const LONG_MESSAGE = 48;

/** An inline message, which is also spoken. `danger` is a failure. `actions` are `{ title, onPress }`. */
export function Notice({ text, danger, actions = [], onDismiss }) {
  if (!text) return null;
  return (
    <Frame tone={danger ? 'foe' : 'wood'} style={styles.notice}>
      <Icon name={danger ? 'alert-circle' : 'information'} size={20} color={danger ? 'danger' : 'gold'} />
      <LiveText
        kind="small"
        alert={danger}
        style={[styles.words, text.length > LONG_MESSAGE && styles.longWords]}
      >
        {text}
      </LiveText>
      {actions.length ? (
        <View style={styles.choices}>
          {actions.map((action) => (
            <LinkButton key={action.title} color="gold" {...action} />
          ))}
        </View>
      ) : null}
      {onDismiss ? (
        <IconButton
          icon="close"
          size={20}
          label="Dismiss the message"
          once
          onPress={onDismiss}
          style={styles.dismiss}
        />
      ) : null}
    </Frame>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
  stack: { gap: GAP },
  grow: { flex: 1, minWidth: 0 },
  longTitle: { flexGrow: 1000, flexBasis: '55%', paddingVertical: 4 },
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: GAP,
    minHeight: TOUCH,
  },
  fill: { flexGrow: 1 },
  links: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -GAP },
  empty: { alignItems: 'center', gap: 12, paddingVertical: 40, paddingHorizontal: 20 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP,
    paddingLeft: 10,
    paddingRight: 6,
    minHeight: TOUCH,
  },
  dismiss: { marginLeft: -GAP, marginRight: -6 },
  words: { flex: 1, minWidth: '36%', paddingVertical: 8 },
  longWords: { minWidth: '48%' },
});
