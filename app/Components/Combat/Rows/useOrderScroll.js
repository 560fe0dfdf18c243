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
  let list, wantedId, timer, placed, destination, hasLeapt;
  let [order, scrolled, room] = [[], 0, 0];

  /** On its way to a `destination`, the list is taken to be there already. */
  const position = () => destination ?? scrolled;

  function getItemLayout(ids, index) {
    if (placed?.ids !== ids) {
      const tops = [0];
      for (const id of ids) tops.push(tops.at(-1) + (heights.get(id) ?? ROW_HEIGHT));
      placed = { ids, tops };
    }
    const { tops } = placed;
    return { index, offset: tops[index], length: tops[index + 1] - tops[index] };
  }

  function placeOf(id) {
    const index = order.indexOf(id);
    if (index < 0) return null;
    const { offset, length } = getItemLayout(order, index);
    const top = offset - position();
    return { top, bottom: top + length };
  }

  function isInSight(id) {
    const row = placeOf(id);
    return row && row.bottom > 0 && row.top < room;
  }

  function scroll() {
    const row = placeOf(wantedId);
    if (!list || !row || !room) return;
    // It scrolls even by 0: the list reports late, and may be moving, or have stopped short at its old end.
    const by = Math.min(row.top, Math.max(0, row.bottom + LOOK_AHEAD - room));
    destination = position() + by;
    // A step to the next row glides. A leap, as to the top of a new round, is instant, and so is putting it
    // right once the rows there have been measured.
    hasLeapt ||= Math.abs(by) >= room;
    list.scrollToOffset({ offset: destination, animated: !hasLeapt && !motionIsReduced() });
  }

  function scrollAfter(ms) {
    clearTimeout(timer);
    timer = setTimeout(scroll, ms);
  }

  function reveal(id) {
    wantedId = id;
    hasLeapt = false;
    scrollAfter(isInSight(id) ? LAYOUT_MS : 0);
  }

  /** Takes the list's `ids`. Rows that come or go above `keptId` must not push it out of sight. */
  function setOrder(ids, keptId) {
    const isPushed = isInSight(keptId) && ids.indexOf(keptId) !== order.indexOf(keptId);
    order = ids;
    if (isPushed) reveal(keptId);
  }

  // A screen that is covered can report a height of 0.
  function measureRow(id, height) {
    if (!height || height === (heights.get(id) ?? ROW_HEIGHT)) return;
    if (isInSight(wantedId) && order.indexOf(id) <= order.indexOf(wantedId)) scrollAfter(0);
    heights.set(id, height);
    placed = null;
  }

  function onLayout({ nativeEvent: { layout } }) {
    if (!layout.height) return;
    if (!room || (layout.height < room && isInSight(wantedId))) scrollAfter(0);
    room = layout.height;
  }

  function onScroll({ nativeEvent: { contentOffset } }) {
    const [was, left] = [scrolled, contentOffset.y].map((y) => Math.abs(position() - y));
    // It has arrived, or something else is moving it.
    if (left < 1 || left > was) destination = undefined;
    scrolled = contentOffset.y;
  }

  const listProps = {
    ref: (given) => void (list = given),
    getItemLayout,
    onLayout,
    onScroll,
    onScrollBeginDrag: () => void (wantedId = destination = undefined),
  };
  return { reveal, setOrder, measureRow, listProps };
}

/**
 * The `listProps` of a FlatList of `ids` that scrolls to the active row on each turn (`tick`), and to the row that
 * opens a pad. It keeps that row in sight as heights and the order change, until the user scrolls. Each row calls `measureRow`.
 */
export function useOrderScroll(ids, activeId, tick, openerId) {
  const [scroll] = useState(createOrderScroll);
  const { reveal, setOrder } = scroll;
  useEffect(() => setOrder(ids, openerId ?? activeId), [setOrder, ids, openerId, activeId]);
  useEffect(() => reveal(activeId), [reveal, activeId, tick]);
  useEffect(() => {
    if (openerId) reveal(openerId);
  }, [reveal, openerId]);
  return scroll;
}
