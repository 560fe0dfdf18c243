import { StyleSheet } from 'react-native';
import { textDiff } from '../../rules/history/textDiff';
import { Txt, WellItem } from '../Kit';

function spoken({ text, removed, added }) {
  if (removed) return ` Removed: ${text.trim()}. `;
  return added ? ` Added: ${text.trim()}. ` : text;
}

/** A text with what a change removed struck out, and what it added underlined. */
export function ChangedText({ before, after }) {
  const pieces = textDiff(before, after);
  return (
    <WellItem accessible role="group" aria-label={pieces.map(spoken).join('')} style={styles.well}>
      <Txt>
        {pieces.map(({ text, removed, added }, at) => {
          if (!removed && !added) return text;
          // A word that takes the place of the first has no space of its own before it.
          const gap = /^\s*/.exec(text)[0] || (at > 0 ? ' ' : '');
          return [
            gap,
            <Txt key={at} color={removed ? 'danger' : 'heal'} style={removed ? styles.removed : styles.added}>
              {text.trimStart()}
            </Txt>,
          ];
        })}
      </Txt>
    </WellItem>
  );
}

const styles = StyleSheet.create({
  well: { paddingVertical: 9 },
  removed: { textDecorationLine: 'line-through' },
  added: { textDecorationLine: 'underline' },
});
