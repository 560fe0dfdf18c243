/** In a browser, the list's own scroll gesture would take the touch that starts a drag. */
export const dragListProps = { enabled: false };
