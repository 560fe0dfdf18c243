/**
 * The list expects rows to be measured within its content, but a browser subtracts how far the list has
 * scrolled. It does not when the scrolling element is no offset parent.
 */
export const dragListStyle = { position: 'static', transform: 'none' };

/** The list's own scroll gesture would take the touch that starts a drag. */
export const dragListProps = { enabled: false };

/**
 * A browser reports no layout for a row that only moved, so after a sort the list is wrong about which rows are
 * in view, and would ignore the others during a drag. `values` are the list's animated values.
 */
export function refreshRowsInView(values) {
  values?.viewableIndexMin.set(0);
  values?.viewableIndexMax.set(Infinity);
}
