export const growsWithText = { fieldSizing: 'content' };
export const dragsByTouch = { touchAction: 'none', cursor: 'grab' };
export const drawnWhenSeen = { contentVisibility: 'auto', containIntrinsicHeight: 'auto 56px' };
/** A phone detaches a hidden tab. This does the same, and keeps its scroll position. */
export const notDrawn = { contentVisibility: 'hidden' };
/** `pointerEvents` is inherited, so changing it would restyle everything inside. */
export const outOfReach = { ...notDrawn, zIndex: -1 };
/** A flex column lays out every child again when one changes height. */
export const stackedRows = { display: 'block' };
/** For a view whose size does not come from its children: a change inside it lays out nothing around it. */
export const selfContained = { contain: 'strict' };
