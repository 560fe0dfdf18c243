const count = (text, letters) => text.match(letters)?.length ?? 0;

/** About how wide text is drawn, in widths of an "o". */
export const widthOf = (text) =>
  text.length +
  0.3 * count(text, /[A-Z]/g) +
  0.6 * count(text, /[mwMW@%—]/g) +
  0.8 * count(text, /[\u2100-\ud7ff\ue000-\uffff]/g) -
  0.4 * count(text, /[ijlrtfI.,:;'’ ]/g);
