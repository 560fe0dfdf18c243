export const growsWithText = { fieldSizing: 'content' };
export const dragsByTouch = { touchAction: 'none', cursor: 'grab' };
