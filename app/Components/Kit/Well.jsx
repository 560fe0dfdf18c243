import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { List, SHORT_ROWS } from './List';

/** The space between a well's side and its rows. */
export const WELL_INSET = 11;

const ground = { backgroundColor: colors.well, paddingHorizontal: WELL_INSET };
const styles = StyleSheet.create({
  ground,
  well: { ...ground, borderRadius: RADIUS.frame, overflow: 'hidden' },
  // This hides the line above the first row, whichever child turns out to draw one.
  rows: { marginTop: -1 },
  line: { borderTopWidth: 1, borderTopColor: colors.raised },
  first: { borderTopLeftRadius: RADIUS.frame, borderTopRightRadius: RADIUS.frame },
  last: { borderBottomLeftRadius: RADIUS.frame, borderBottomRightRadius: RADIUS.frame },
});

const ItemStyle = createContext(styles.well);

/** One row of a well, laid out by the caller; `Row` is the usual one. Outside a well it is a well of its own. */
export function WellItem({ style, ...rest }) {
  return <View {...rest} style={[useContext(ItemStyle), style]} />;
}

/** A few `Row`s or `WellItem`s in one dark well, with a line between them. */
export function Well({ style, children, ...rest }) {
  return (
    <View {...rest} style={[styles.well, style]}>
      <View style={styles.rows}>
        <ItemStyle value={styles.line}>{children}</ItemStyle>
      </View>
    </View>
  );
}

const LastIndex = createContext(0);

function Cell({ index, style, ...rest }) {
  const last = useContext(LastIndex);
  return (
    <View
      {...rest}
      style={[style, styles.ground, index === 0 && styles.first, index === last && styles.last]}
    />
  );
}

const Line = () => <View style={styles.line} />;

/** A `List` whose rows are in one dark well. Its header and footer are outside the well. */
export function WellList({ renderItem, ...list }) {
  return (
    <LastIndex value={list.data.length - 1}>
      <List
        CellRendererComponent={Cell}
        ItemSeparatorComponent={Line}
        overrideProps={SHORT_ROWS}
        renderItem={(info) => <ItemStyle value={null}>{renderItem(info)}</ItemStyle>}
        {...list}
      />
    </LastIndex>
  );
}
