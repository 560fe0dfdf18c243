import { useState } from 'react';

/**
 * The list expects rows to be measured within its content, but a browser subtracts how far the list has
 * scrolled. It does not when the scrolling element is no offset parent.
 */
export const dragListStyle = { position: 'static', transform: 'none' };

function createDragListProps() {
  let values;
  // A browser reports no layout for a row that only moved, so after a sort the list is wrong about which
  // rows are in view, and would ignore the others during a drag.
  function countEveryRow() {
    if (!values) return;
    values.viewableIndexMin.value = 0;
    values.viewableIndexMax.value = Infinity;
  }
  return {
    // The list's own scroll gesture would take the touch that starts a drag.
    enabled: false,
    onAnimValInit: (given) => void (values = given),
    onDragBegin: countEveryRow,
    onViewableItemsChanged: countEveryRow,
  };
}

export const useDragListProps = () => useState(createDragListProps)[0];
