import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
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
  last: { borderBottomLeftRadius: RADIUS.frame, borderBottomRightRadius: RADIUS.frame },
});

export const ItemStyle = createContext(styles.well);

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

/** The style of one row of a well that is drawn a row at a time. */
export const wellSlice = (isFirst, isLast) => [styles.ground, isFirst && styles.first, isLast && styles.last];

const LastIndex = createContext(0);

function WellCell({ style, ...cell }) {
  const last = useContext(LastIndex);
  return <Cell {...cell} style={[style, wellSlice(cell.index === 0, cell.index === last)]} />;
}

const Line = () => <View style={styles.line} />;

/** A `List` whose rows are in one dark well. Its header and footer are outside the well. */
export function WellList({ renderItem, ...list }) {
  return (
    <LastIndex value={list.data.length - 1}>
      <List
        CellRendererComponent={WellCell}
        ItemSeparatorComponent={Line}
        overrideProps={SHORT_ROWS}
        renderItem={(info) => <ItemStyle value={null}>{renderItem(info)}</ItemStyle>}
        {...list}
      />
    </LastIndex>
  );
}
