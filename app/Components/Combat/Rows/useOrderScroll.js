import { useEffect, useState } from 'react';
import { motionIsReduced } from '../../../theme/motion';

/** A row with nothing under its name. One that has not been drawn yet is taken to be this high. */
export const ROW_HEIGHT = 61;
/** How much of what follows a revealed row stays in sight. */
const LOOK_AHEAD = 64;
/** Long enough for the rows that an action changed to report their new heights. */
const LAYOUT_MS = 50;

function createOrderScroll() {
  const heights = new Map();
  let list, wantedId, timer, placed;
  let [scrolled, room] = [0, 0];

  function getItemLayout(ids, index) {
    if (placed?.ids !== ids) {
      const tops = [0];
      for (const id of ids) tops.push(tops.at(-1) + (heights.get(id) ?? ROW_HEIGHT));
      placed = { ids, tops };
    }
    const { tops } = placed;
    return { index, offset: tops[index], length: tops[index + 1] - tops[index] };
  }

  function placeOfWanted() {
    const index = list?.props.data.indexOf(wantedId) ?? -1;
    if (index < 0) return null;
    const { offset, length } = getItemLayout(list.props.data, index);
    return { top: offset - scrolled, bottom: offset + length - scrolled };
  }

  const isInSight = (row) => row && row.bottom > 0 && row.top < room;

  function scroll() {
    const row = placeOfWanted();
    if (!row || !room) return;
    const by = Math.min(row.top, Math.max(0, row.bottom + LOOK_AHEAD - room));
    if (Math.abs(by) < 1) return;
    scrolled += by;
    // A step to the next row glides. A leap, as to the top of a new round, is instant.
    list.scrollToOffset({ offset: scrolled, animated: Math.abs(by) < room && !motionIsReduced() });
  }

  function scrollAfter(ms) {
    clearTimeout(timer);
    timer = setTimeout(scroll, ms);
  }

  function reveal(id) {
    wantedId = id;
    scrollAfter(isInSight(placeOfWanted()) ? LAYOUT_MS : 0);
  }

  // A screen that is covered can report a height of 0.
  function measureRow(id, height) {
    if (!height || height === (heights.get(id) ?? ROW_HEIGHT)) return;
    const before = placeOfWanted();
    heights.set(id, height);
    placed = null;
    if (isInSight(before) && before.bottom !== placeOfWanted().bottom) scrollAfter(0);
  }

  function onLayout({ nativeEvent: { layout } }) {
    if (!layout.height) return;
    if (!room || (layout.height < room && isInSight(placeOfWanted()))) scrollAfter(0);
    room = layout.height;
  }

  const listProps = {
    ref: (given) => void (list = given),
    getItemLayout,
    onLayout,
    onScroll: ({ nativeEvent }) => void (scrolled = nativeEvent.contentOffset.y),
    onScrollBeginDrag: () => void (wantedId = undefined),
  };
  return { reveal, measureRow, listProps };
}

/**
 * The `listProps` of a FlatList of ids that scrolls to the active row on each turn (`tick`), and to the row that
 * opens a pad. It keeps that row in sight as heights change, until the user scrolls. Each row calls `measureRow`.
 */
export function useOrderScroll(activeId, tick, openerId) {
  const [scroll] = useState(createOrderScroll);
  const { reveal } = scroll;
  useEffect(() => reveal(activeId), [reveal, activeId, tick]);
  useEffect(() => {
    if (openerId) reveal(openerId);
  }, [reveal, openerId]);
  return scroll;
}
