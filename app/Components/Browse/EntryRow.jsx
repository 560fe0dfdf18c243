import { createContext, memo, useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useApp } from '../../hooks/useApp';
import { sourceOf } from '../../services/browse';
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

const Content = createContext(null);

const Part = ({ name }) => useContext(Content)[name];

const Body = (props) => <Tap {...useContext(Content).tap} {...props} />;

function EditionBadge() {
  const { only } = useContext(Content);
  return (
    <Txt kind="tiny" color="gold" style={only ? styles.badge : styles.absent}>
      {only}
    </Txt>
  );
}

const Shell = memo(function Shell({ tone, top, height }) {
  return (
    <View style={[styles.place, { top, height }]}>
      <Frame tone={tone} style={styles.row}>
        <Body style={styles.body}>
          <Part name="lead" />
          <View style={styles.words}>
            <Txt kind="name" lines={1}>
              <Part name="name" />
            </Txt>
            <Txt kind="small" color="muted" lines={1}>
              <Part name="detail" />
            </Txt>
          </View>
          <View style={styles.origin}>
            <EditionBadge />
            <Txt kind="tiny" color="muted">
              <Part name="source" />
            </Txt>
          </View>
        </Body>
        <Part name="action" />
      </Frame>
    </View>
  );
});

/**
 * A catalogue row. Its views are drawn once, and a search only puts another entry's words in them.
 * `describe(row)` gives its `detail`, a `lead` before the words, an `action` beside them, and the props of its Tap.
 */
export const EntryRow = memo(function EntryRow({ row, describe, ...shell }) {
  const source = sourceOf(useApp(), row).short;
  const { detail, lead, action, ...rest } = describe(row);
  const [name, only] = [row.name, soleEdition(row)];
  const tap = { label: `${name}, ${source}`, spoken: [name, detail, only, source], ...rest };
  return (
    <Content value={{ name, detail, only, source, lead, action, tap }}>
      <Shell {...shell} />
    </Content>
  );
});

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 0, right: 0 },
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
