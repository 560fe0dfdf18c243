import { useEffect, useState } from 'react';
import { motionIsReduced } from '../../../theme/motion';

/** How much of what follows a revealed row stays in sight. */
const LOOK_AHEAD = 64;

function createReveal() {
  let list, wantedId;
  let lastHeight = 0;

  function placeOfWanted() {
    const index = list?.props.data.findIndex((row) => row.id === wantedId);
    const layout = list?.getLayout(index);
    if (!layout) return null;
    const top = layout.y - list.getAbsoluteLastScrollOffset();
    return { index, top, bottom: top + layout.height };
  }

  function scroll() {
    const row = placeOfWanted();
    if (!row) return;
    const { index, top, bottom } = row;
    const { height } = list.getWindowSize();
    const overflow = bottom + LOOK_AHEAD - height;
    const by = Math.min(top, Math.max(0, overflow));
    if (Math.abs(by) < 1) return;
    // A step to the next row glides. A leap, as to the top of a new round, is instant, and goes by index
    // because the heights of the rows on the way are only estimates.
    if (Math.abs(by) < height)
      list.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + by, animated: !motionIsReduced() });
    else list.scrollToIndex({ index, animated: false });
  }

  function reveal(id) {
    wantedId = id;
    // The active row grows, and a scroll before the next frame would stop at the list's old end.
    requestAnimationFrame(scroll);
  }

  function onLayout({ nativeEvent: { layout } }) {
    const row = placeOfWanted();
    const wasInSight = row && row.bottom > 0 && row.top < lastHeight;
    if (layout.height < lastHeight && wasInSight) reveal(wantedId);
    lastHeight = layout.height;
  }

  return { reveal, listProps: { ref: (given) => void (list = given), onLayout } };
}

/**
 * The props of a List that scrolls to the active row on each turn (`tick`), again once its stat block `isRead` and
 * it has grown buttons, and to the row that opens a pad.
 */
export function useReveal({ activeId, tick, isRead }, openerId) {
  const [{ reveal, listProps }] = useState(createReveal);
  useEffect(() => reveal(activeId), [reveal, activeId, tick, isRead]);
  useEffect(() => {
    if (openerId) reveal(openerId);
  }, [reveal, openerId]);
  return listProps;
}
