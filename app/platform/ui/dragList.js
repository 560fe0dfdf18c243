// What the drag list needs in a browser; see the web twin.
export const dragListStyle = null;
export const dragListProps = null;

export function refreshRowsInView() {}
