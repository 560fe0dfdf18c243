export const growsWithText = { fieldSizing: 'content' };
export const dragsByTouch = { touchAction: 'none', cursor: 'grab' };
export const drawnWhenSeen = { contentVisibility: 'auto', containIntrinsicHeight: 'auto 56px' };
