/** A phone needs no styles for these; see the web twin. */
export const growsWithText = {};
export const dragsByTouch = {};
export const drawnWhenSeen = {};
export const notDrawn = {};
export const stackedRows = {};
export const selfContained = {};
