/** The props of a view that a dialog, a sheet or another tab may be covering. */
export const covered = (hidden) => ({ 'aria-hidden': hidden });

/** Gives the function that returns the keyboard's focus to where it is now. A phone has none to return. */
export const rememberFocus = () => () => {};
