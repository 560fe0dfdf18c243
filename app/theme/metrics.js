import { createContext } from 'react';

export const TOUCH = 44;
export const GUTTER = 12;
export const GAP = 8;
export const RADIUS = { frame: 12, button: 14, sheet: 22 };
/** On a tablet, content keeps to a column of this width. */
export const COLUMN = 720;
export const SMALLEST_TEXT = 12;
/** How far the system's text size may enlarge a button or a title, which start large and have a fixed width. */
export const DISPLAY_GROWTH = 1.25;

/** Type follows the window, measured against a 390×844 phone. */
export const scaleFor = ({ width, height }) =>
  Math.round(Math.min(1.2, Math.max(0.9, Math.min(width, height) / 390)) * 20) / 20;

export const ScaleContext = createContext(1);
