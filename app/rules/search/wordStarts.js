// Runs on every note for every keystroke, so most of the scan is left to String.indexOf.
import { fold } from '../text';

/** Latin, Greek, Cyrillic and Armenian end here. Later scripts join articles to a word, or have no spaces. */
const SPACED_SCRIPTS_END = 0x590;
const LETTER = /\p{L}/u;
const AFTER_APOSTROPHE = /['’‘`][^\s!-@]{3,}/g;

function isInWord(folded, at) {
  const code = folded.charCodeAt(at);
  if (code < 128) return (code >= 97 && code <= 122) || (code >= 48 && code <= 57);
  return code < SPACED_SCRIPTS_END && LETTER.test(folded[at]);
}

/** Where a word of the `folded` text next starts with `part`, or with `whole` is just that. -1 if none does. */
export function indexOfWord(folded, part, whole = false, from = 0) {
  let at = folded.indexOf(part, from);
  if (at < 0 || !isInWord(part, 0)) return at;
  while (at >= 0 && (isInWord(folded, at - 1) || (whole && isInWord(folded, at + part.length)))) {
    at = folded.indexOf(part, at + 1);
  }
  return at;
}

/** The words that folding joins to the one before, such as "brien" of "O’Brien", folded and with spaces between. */
export const elidedWords = (text) => fold(text.match(AFTER_APOSTROPHE)?.join(' ') ?? '');
