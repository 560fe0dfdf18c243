import { LIST_MARK } from '../markdown/lines';
import { fold } from '../text';
import { elidedWords, indexOfWord } from './wordStarts';

const LEAD = 24;
const LENGTH = 140;
const MOST_HITS = 20;
/** Any sign that may not fold to exactly one. */
const CHANGES_LENGTH = /[^ -~]|['`]/;

/** The longest start of `text` that folds to at most `length` characters. Folding drops some and splits others. */
function unfoldedLength(text, length) {
  if (!CHANGES_LENGTH.test(text.slice(0, length + 1))) return Math.min(length, text.length);
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fold(text.slice(0, middle)).length <= length) low = middle;
    else high = middle - 1;
  }
  return low;
}

const splitsPair = (text, at) => /[\udc00-\udfff]/.test(text[at] ?? '');

/** The part of a line around a place in it, starting at a word where it can. */
function around(line, at) {
  let start = Math.max(0, at - LEAD);
  if (start > 0) start += line.slice(start, at).indexOf(' ') + 1;
  if (splitsPair(line, start)) start -= 1;
  const end = start + LENGTH + Number(splitsPair(line, start + LENGTH));
  return `${start > 0 ? '…' : ''}${line.slice(start, end)}${end < line.length ? '…' : ''}`;
}

/** Where a search finds a word in `text`, as the `[start, length]` of each place in its `folded` form. */
function placesOf(text, folded, word) {
  const isElided = indexOfWord(elidedWords(text), word) >= 0;
  const next = (from) => (isElided ? folded.indexOf(word, from) : indexOfWord(folded, word, false, from));
  const places = [];
  for (let at = next(0); at >= 0 && word && places.length < MOST_HITS; at = next(at + word.length)) {
    places.push([at, word.length]);
  }
  return places;
}

const inOrder = (places) => places.sort((a, b) => a[0] - b[0]);

/**
 * The line that holds the most of these folded words, without its bullet and shortened to the part that matters,
 * as `{ text, hit }` pieces. Undefined if no line holds any.
 */
export function matchingLine(lines, words) {
  let best = { places: [] };
  for (const whole of lines) {
    const line = whole.replace(LIST_MARK, '');
    const folded = fold(line);
    const places = inOrder(words.flatMap((word) => placesOf(line, folded, word).slice(0, 1)));
    if (places.length > best.places.length) best = { line, places };
    if (places.length === words.length) break;
  }
  if (best.places.length === 0) return undefined;

  return withHits(around(best.line, unfoldedLength(best.line, best.places[0][0])).trim(), words);
}

/** Text as `{ text, hit }` pieces, with a hit wherever one of these folded words stands. */
export function withHits(text, words) {
  const folded = fold(text);
  const places = inOrder(words.flatMap((word) => placesOf(text, folded, word)));
  const pieces = [];
  let done = 0;
  for (const [at, length] of places.slice(0, MOST_HITS)) {
    const [start, end] = [Math.max(done, unfoldedLength(text, at)), unfoldedLength(text, at + length)];
    if (end <= start) continue;
    pieces.push({ text: text.slice(done, start) }, { text: text.slice(start, end), hit: true });
    done = end;
  }
  return [...pieces, { text: text.slice(done) }].filter((piece) => piece.text);
}

/** The part of a line around the hit from `start` to `end`, as such pieces. */
export function excerptAt(line, start, end) {
  const lead = around(line.slice(0, start), start);
  const rest = around(line.slice(end), 0);
  return [{ text: lead }, { text: line.slice(start, end), hit: true }, { text: rest }];
}

/** The start of a long text, for a place that shows only a few lines of it. */
export const opening = (text) => around(text.trimStart(), 0).trimEnd();
