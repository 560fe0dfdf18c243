import { StyleSheet } from 'react-native';
import { textDiff } from '../../rules/history/textDiff';
import { Txt, WellItem } from '../Kit';

function spoken({ text, removed, added }) {
  if (removed) return `Removed: ${text}.`;
  return added ? `Added: ${text}.` : text;
}

function drawn({ text, removed, added }, key) {
  if (!removed && !added) return text;
  return (
    <Txt key={key} color={removed ? 'danger' : 'heal'} style={removed ? styles.removed : styles.added}>
      {text}
    </Txt>
  );
}

/** A text with what a change removed struck out, and what it added underlined. */
export function ChangedText({ before, after }) {
  const pieces = textDiff(before, after);
  return (
    <WellItem accessible role="group" aria-label={pieces.map(spoken).join(' ')} style={styles.well}>
      <Txt>{pieces.flatMap((piece, at) => [piece.gap, drawn(piece, at)])}</Txt>
    </WellItem>
  );
}

const styles = StyleSheet.create({
  well: { paddingVertical: 9 },
  removed: { textDecorationLine: 'line-through' },
  added: { textDecorationLine: 'underline' },
});
