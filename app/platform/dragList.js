/** Extra props for the drag list; see the web twin. */
export const dragListProps = {};
