/** A phone needs no styles for most of these; see the web twin. */
export const growsWithText = {};
export const dragsByTouch = {};
export const drawnWhenSeen = {};
export const notDrawn = {};
export const outOfReach = { pointerEvents: 'none' };
export const stackedRows = {};
export const selfContained = {};
