/** A browser makes room for its keyboard, and scrolls to the focused field, by itself. */
export const useKeyboardShown = () => false;

export const useFieldInSight = (ref) => ({ ref });
