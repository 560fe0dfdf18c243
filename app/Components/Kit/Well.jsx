import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, RADIUS } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { Cell, List, SHORT_ROWS } from './List';

/** The space between a well's side and its rows. */
export const WELL_INSET = 11;

const ground = { backgroundColor: colors.well, paddingHorizontal: WELL_INSET };
const line = { borderTopWidth: 1, borderTopColor: colors.raised };
const styles = StyleSheet.create({
  ground,
  well: { ...ground, borderRadius: RADIUS.frame, overflow: 'hidden' },
  // Each row's line lies over the foot of the row above, so the well clips the first, whichever child draws it.
  item: { ...line, marginTop: -1 },
  line,
  first: { borderTopLeftRadius: RADIUS.frame, borderTopRightRadius: RADIUS.frame },
  heading: { paddingTop: GAP },
  last: { borderBottomLeftRadius: RADIUS.frame, borderBottomRightRadius: RADIUS.frame },
});

const ItemStyle = createContext(styles.well);

/** The style of a row, for where it stands: in a `Well`, in a `WellList`, or alone. */
export const useItemStyle = () => useContext(ItemStyle);

/** One row of a well, laid out by the caller; `Row` is the usual one. Outside a well it is a well of its own. */
export function WellItem({ style, ...rest }) {
  return <View {...rest} style={[useItemStyle(), style]} />;
}

/** A few `Row`s or `WellItem`s in one dark well, with a line between them. */
export function Well({ style, children, ...rest }) {
  return (
    <View {...rest} style={[styles.well, style]}>
      <ItemStyle value={styles.item}>{children}</ItemStyle>
    </View>
  );
}

const ListRows = createContext([]);

const isInWell = (row) => row !== undefined && !row.isHeading;

function WellCell({ index, style, ...rest }) {
  const rows = useContext(ListRows);
  const look = isInWell(rows[index])
    ? [styles.ground, !isInWell(rows[index - 1]) && styles.first, !isInWell(rows[index + 1]) && styles.last]
    : index > 0 && styles.heading;
  return <Cell {...rest} index={index} style={[style, look]} />;
}

const Line = ({ leadingItem, trailingItem }) =>
  isInWell(leadingItem) && isInWell(trailingItem) ? <View style={styles.line} /> : null;

/** A `List` whose rows are in a dark well. Its header and footer are outside the well, as is a row that `isHeading`. */
export function WellList({ renderItem, ...list }) {
  return (
    <ListRows value={list.data}>
      <List
        CellRendererComponent={WellCell}
        ItemSeparatorComponent={Line}
        overrideProps={SHORT_ROWS}
        renderItem={(info) => <ItemStyle value={null}>{renderItem(info)}</ItemStyle>}
        {...list}
      />
    </ListRows>
  );
}
