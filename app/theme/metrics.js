import { createContext } from 'react';

export const TOUCH = 44;
export const LARGE_BUTTON = 54;
export const GUTTER = 12;
export const GAP = 8;
export const RADIUS = { frame: 12, button: 14, sheet: 22 };
/** On a tablet, content keeps to a column of this width. */
export const COLUMN = 720;
/** The least that a screen's header, its footer and the tab bar take from the window's height. */
export const BARS_HEIGHT = 180;
export const SMALLEST_TEXT = 12;
/** How far the system's text size may enlarge text. */
export const TEXT_GROWTH = 1.6;
/** How far the system's text size may enlarge a button or a title, which start large and have a fixed width. */
export const DISPLAY_GROWTH = 1.25;

/** A name in a crowded row has room for about this many letters on a line, at the usual text size. */
const NAME_LETTERS = 19;
const LONG_WORDS = /[^\s-]{12,}/g;

/** How far a name may be enlarged before its longest word would break across lines. */
export function nameGrowth(name) {
  const words = name.match(LONG_WORDS);
  return words ? Math.max(1, NAME_LETTERS / Math.max(...words.map(({ length }) => length))) : TEXT_GROWTH;
}

/** Type follows the window, measured against a 390×844 phone. */
export const scaleFor = ({ width, height }) =>
  Math.round(Math.min(1.2, Math.max(0.9, Math.min(width, height) / 390)) * 20) / 20;

export const ScaleContext = createContext(1);
