import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { opening } from '../../rules/excerpt';
import { Frame, Icon, IconButton, Tap, Txt } from '../Kit';

const LINES_SHOWN = 3;

/** A note's next-session plans. A tap unfolds them; `onOpen` adds a button that leads to the note. */
export function PlansCard({ heading, note, onOpen }) {
  const [unfolded, setUnfolded] = useState(false);
  return (
    <Frame tone="wood" style={styles.card}>
      <Tap role="button" aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)} style={styles.body}>
        <View style={styles.words}>
          <Txt kind="small" color="gold" lines={unfolded ? undefined : 1}>
            {heading} · from “{note.title}”
          </Txt>
          <Txt lines={unfolded ? undefined : LINES_SHOWN}>
            {unfolded ? note.plans.trim() : opening(note.plans)}
          </Txt>
        </View>
        {onOpen ? null : <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} />}
      </Tap>
      {onOpen ? (
        <IconButton icon="chevron-right" label="Open the note with these plans" once onPress={onOpen} />
      ) : null}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 8,
  },
  words: { flex: 1 },
});
