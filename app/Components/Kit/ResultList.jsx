import { useFlashListContext } from '@shopify/flash-list';
import { createContext, memo, useContext, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { Cell, List, SHORT_ROWS } from './List';
import { useFromTop } from './useFromTop';
import { ItemStyle, WELL_INSET, wellSlice } from './Well';

// FlashList is given only the numbers of the places, and each place reads its own line from a context. A keystroke then
// puts new words in the same rows, which stay in reading order, and draws none of the views round them.

const [HEADING, ROW] = ['h', 'r'];
/** A letter for each line. As a string, it is the same context value until a well starts or ends somewhere else. */
const Shape = createContext('');
const Contents = createContext(null);
const CellRef = createContext(null);

function Place({ index }) {
  const contents = useContext(Contents);
  const cell = useContext(CellRef);
  const { getRef, layout } = useFlashListContext();
  // New words may change the row's height. FlashList must then move the rows below before they are painted.
  const measured = useRef(contents);
  useLayoutEffect(() => {
    if (measured.current === contents) return;
    measured.current = contents;
    const isSameHeight = Math.abs(cell.current?.offsetHeight - getRef()?.getLayout(index)?.height) <= 1;
    if (!isSameHeight) layout();
  }, [contents, cell, index, getRef, layout]);
  const line = contents.lines[index];
  return <ItemStyle value={styles.item}>{line && contents.drawLine(line)}</ItemStyle>;
}

const drawPlace = ({ item }) => <Place index={item} />;

function PlaceCell(cell) {
  const shape = useContext(Shape);
  const [before, here, after] = [-1, 0, 1].map((by) => shape[cell.index + by] === ROW);
  return <ShapedCell {...cell} isRow={here} isFirst={!before} isLast={!after} />;
}

const ShapedCell = memo(function ShapedCell({ isRow, isFirst, isLast, style, children, ...cell }) {
  const look = isRow ? [wellSlice(isFirst, isLast), styles.row] : cell.index > 0 && styles.heading;
  return (
    <Cell {...cell} style={[style, look]}>
      <CellRef value={cell.ref}>{children}</CellRef>
      {isRow && !isLast ? <View style={styles.line} /> : null}
    </Cell>
  );
});

/**
 * A `List` of what a search found, in dark wells. `drawLine(line)` gives a Row, with any buttons beside it and not in
 * it, or for a line that `isHeading`, what goes above the next well.
 */
export function ResultList({ lines, drawLine, topKey, ...props }) {
  const list = useRef(null);
  const { data: held, ...fromTop } = useFromTop(list, topKey, lines);
  const shape = held.map((line) => (line.isHeading ? HEADING : ROW)).join('');
  const count = held.length;
  const places = useMemo(() => Array.from({ length: count }, (_, at) => at), [count]);
  return (
    <Contents value={{ lines, drawLine }}>
      <Shape value={shape}>
        <List
          ref={list}
          data={places}
          keyExtractor={String}
          renderItem={drawPlace}
          CellRendererComponent={PlaceCell}
          ItemSeparatorComponent={null}
          overrideProps={SHORT_ROWS}
          keyboardDismissMode="on-drag"
          {...fromTop}
          {...props}
        />
      </Shape>
    </Contents>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  item: { flex: 1 },
  line: {
    position: 'absolute',
    left: WELL_INSET,
    right: WELL_INSET,
    bottom: 0,
    height: 1,
    backgroundColor: colors.raised,
  },
});
