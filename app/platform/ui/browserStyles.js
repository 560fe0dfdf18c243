// A phone does these by itself; see the web twin.
export const growsWithText = {};
export const dragsByTouch = {};
