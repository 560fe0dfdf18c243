import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { findBlock, noteBlocks } from '../../rules/notes/reading';
import { GAP } from '../../theme/metrics';
import { type } from '../../theme/type';
import { Empty, Icon, List, Tap, TapArea, Txt } from '../Kit';
import { NoteBlock } from './NoteText';
import { useNoteLinks } from './useNoteLinks';

const LETTERS_IN_A_LINE = 46;
/** What stays in view above a match, and how far down a match is in view without any scrolling. */
const LINES_ABOVE = 3;
const LINES_IN_VIEW = 8;

const linesFor = (letters) => Math.floor(letters / LETTERS_IN_A_LINE);
const kindOf = ({ title }) => (title ? 'title' : 'text');

/** How to scroll a List to a match. Undefined if there is none, or if it shows already. */
function placeOf(blocks, match) {
  const found = findBlock(blocks, match);
  if (!found) return undefined;
  const inside = linesFor(found.offset);
  const above = blocks
    .slice(0, found.index)
    .reduce((sum, { text = '' }) => sum + 1 + text.split('\n').length + linesFor(text.length), inside);
  if (above < LINES_IN_VIEW) return undefined;
  return { index: found.index, viewOffset: (inside - LINES_ABOVE) * type.body.lineHeight, animated: false };
}

/** A note to read. `match` is what to open at (see `findBlock`), and `onEdit(block)` answers a tap on the text. */
export function NoteReader({ note, match, header, onEdit }) {
  const linksOf = useNoteLinks(note.campaignId);
  const blocks = noteBlocks(note);
  const list = useRef(null);

  function showMatch() {
    const place = placeOf(blocks, match);
    if (place) list.current.scrollToIndex(place);
  }

  const drawBlock = ({ item: block }) =>
    block.title ? (
      <Tap once label={`Edit ${block.title}`} onPress={() => onEdit(block)} style={styles.title}>
        <Txt kind="section" color="gold">
          {block.title}
        </Txt>
        <Icon name="pencil-outline" size={16} color="muted" />
      </Tap>
    ) : (
      <TapArea onPress={() => onEdit(block)} style={!block.runsOn && !block.first && styles.apart}>
        <NoteBlock block={block} linksOf={linksOf} words={match.words} />
      </TapArea>
    );

  return (
    <List
      ref={list}
      onLoad={showMatch}
      data={blocks}
      renderItem={drawBlock}
      getItemType={kindOf}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListEmptyComponent={<Empty icon="notebook" title="Nothing is written yet" text="Tap Edit to begin." />}
    />
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: 44, paddingTop: GAP },
  apart: { paddingTop: GAP },
});
