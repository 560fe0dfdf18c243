import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '../../theme/metrics';
import { Frame, Icon, Tap, Txt } from '../Kit';

/** A panel that opens from its title. Each opens alone, so nothing above the finger moves. */
export function Accordion({ icon, title, children }) {
  const [open, setOpen] = useState(false);
  return (
    <Frame>
      <Tap label={title} aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        {icon ? <Icon name={icon} color="gold" /> : null}
        <Txt kind="name" style={styles.title}>
          {title}
        </Txt>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Tap>
      {open ? <View style={styles.body}>{children}</View> : null}
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 48, paddingHorizontal: GUTTER },
  title: { flex: 1, paddingVertical: GAP },
  body: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
