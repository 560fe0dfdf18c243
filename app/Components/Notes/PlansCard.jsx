import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { blocksOf, openingBlocks } from '../../rules/notes/reading';
import { Frame, Icon, IconButton, Stack, Tap, Txt } from '../Kit';
import { NoteBlock } from './NoteText';
import { useNoteLinks } from './useNoteLinks';

/** A note's next-session plans, with their links. Long ones unfold; `onOpen` adds a button that leads to the note. */
export function PlansCard({ heading, note, onOpen }) {
  const [unfolded, setUnfolded] = useState(false);
  const linksOf = useNoteLinks(note.campaignId);
  const opening = openingBlocks(note.plans);
  const title = (
    <Txt kind="small" color="gold" lines={unfolded ? undefined : 1} style={styles.heading}>
      {heading} · from “{note.title}”
    </Txt>
  );
  return (
    <Frame tone="wood">
      <View style={styles.top}>
        {opening.isCut ? (
          <Tap aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)} style={styles.title}>
            {title}
            <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} color="gold" />
          </Tap>
        ) : (
          <View style={styles.title}>{title}</View>
        )}
        {onOpen ? (
          <IconButton icon="chevron-right" label="Open the note with these plans" once onPress={onOpen} />
        ) : null}
      </View>
      <Stack style={styles.plans}>
        {(unfolded ? blocksOf(note.plans) : opening.blocks).map((block, at) => (
          <NoteBlock key={at} block={block} linksOf={linksOf} />
        ))}
      </Stack>
    </Frame>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row' },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    paddingLeft: 12,
    paddingRight: 8,
  },
  heading: { flexShrink: 1 },
  plans: { marginTop: -6, paddingHorizontal: 12, paddingBottom: 10, pointerEvents: 'box-none' },
});
