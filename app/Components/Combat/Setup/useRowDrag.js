import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { dragListProps, refreshRowsInView } from '../../../platform/ui/dragList';

/** Further than a phone's list needs to begin scrolling (8 to 10 points), or the drag would take every swipe. */
const ACTIVATION_DISTANCE = 20;
/** Screenfuls kept drawn. A row that stops being drawn while it is dragged can never be dropped. */
const WINDOW = { resting: 5, dragging: 101 };
/** Long enough for the UI thread to see one value before it is given the next. */
const FEW_FRAMES_MS = 50;

function createRowDrag(onMove, setDragging) {
  let values;
  let lifted = false;
  const isPanning = () => values.panGestureState.get() === State.ACTIVE;

  function onDragBegin() {
    lifted = true;
    // The list keeps the distance of a swipe that dragged nothing, and would lift the row that far away.
    if (!isPanning()) values.touchTranslate.set(0);
    refreshRowsInView(values);
    setDragging(true);
  }

  function onDragEnd({ data, from, to }) {
    if (lifted && from !== to && data[to]) onMove(data[to].id, to);
    lifted = false;
    setDragging(false);
  }

  // draggable-flatlist has no cancel. It puts an unmoved row down when it sees a touch end, which it misses
  // if scrolling takes the touch, or if the finger is up before the row has been lifted.
  function settle() {
    if (!lifted || isPanning() || values.disabled.get()) return;
    lifted = false;
    values.isTouchActiveNative.set(true);
    setTimeout(() => lifted || values.isTouchActiveNative.set(false), FEW_FRAMES_MS);
  }

  return {
    settle,
    listProps: {
      ...dragListProps,
      activationDistance: ACTIVATION_DISTANCE,
      onAnimValInit: (given) => void (values = given),
      onViewableItemsChanged: () => refreshRowsInView(values),
      onScrollBeginDrag: settle,
      onDragBegin,
      onDragEnd,
    },
  };
}

/**
 * The `listProps` of a DraggableFlatList that calls `onMove(id, to)` for a drop in a new place, and `settle`,
 * which puts a lifted row back. Only the first `onMove` is used.
 */
export function useRowDrag(onMove) {
  const [dragging, setDragging] = useState(false);
  const [{ settle, listProps }] = useState(() => createRowDrag(onMove, setDragging));
  return { settle, listProps: { ...listProps, windowSize: dragging ? WINDOW.dragging : WINDOW.resting } };
}
