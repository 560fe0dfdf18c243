export const growsWithText = { fieldSizing: 'content' };
export const dragsByTouch = { touchAction: 'none', cursor: 'grab' };
/** A phone detaches a hidden tab. This hides it too, and keeps its layout and scroll position. */
export const notDrawn = { contentVisibility: 'hidden' };
