import { memo, useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP, ScaleContext } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { type } from '../../theme/type';
import { Frame, Tap, Txt } from '../Kit';

/** The badge of a bundled entry that exists in one edition only. */
export const soleEdition = (row) => (row.edition && !row.counterpartId ? row.edition : '');

/** A row's height with its border and the gap below, grown to fit large text. No text grows past 1.6 times. */
export function useRowHeight() {
  const growth = useContext(ScaleContext) * Math.min(1.6, useWindowDimensions().fontScale);
  return Math.max(60, Math.ceil((type.name.lineHeight + type.small.lineHeight) * growth) + 14) + GAP;
}

const Origin = memo(function Origin({ only, source }) {
  return (
    <View style={styles.origin}>
      <Txt kind="tiny" color="gold" style={only ? styles.badge : styles.absent}>
        {only}
      </Txt>
      <Txt kind="tiny" color="muted">
        {source}
      </Txt>
    </View>
  );
});

/**
 * A catalogue row. Every row has the same views and the same height, so a search or a scroll changes only text.
 * `lead` goes before the words, and children beside the tappable part.
 */
export function EntryRow({ tone, row, detail, source, lead, children, ...tap }) {
  'use memo';
  return (
    <Frame tone={tone} style={styles.row}>
      <Tap
        label={`${row.name}, ${source}`}
        spoken={[row.name, detail, soleEdition(row), source]}
        {...tap}
        style={styles.body}
      >
        {lead}
        <View style={styles.words}>
          <Txt kind="name" lines={1}>
            {row.name}
          </Txt>
          <Txt kind="small" color="muted" lines={1}>
            {detail}
          </Txt>
        </View>
        <Origin only={soleEdition(row)} source={source} />
      </Tap>
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', marginBottom: GAP },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    alignSelf: 'stretch',
    paddingHorizontal: 10,
  },
  words: { flex: 1 },
  origin: { alignItems: 'flex-end', gap: 1 },
  badge: { paddingHorizontal: 6, borderRadius: 9, overflow: 'hidden', backgroundColor: colors.shade },
  absent: { display: 'none' },
});
