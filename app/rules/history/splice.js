/** A removal of this many characters is worth a version of its own, and so is one of half a shorter value. */
const MUCH = 20;
const LEAST = 4;

/** Any value as text, so that one measure serves names, notes and lists. */
const textOf = (value) => (typeof value === 'string' ? value : JSON.stringify(value ?? ''));

/** The greatest length up to `most` that `fits`. Comparing slices is far quicker than a loop without a JIT. */
function longest(most, fits) {
  let low = 0;
  for (let high = most; low < high;) {
    const middle = Math.ceil((low + high) / 2);
    if (fits(low, middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

const isLowSurrogate = (text, at) => (text.charCodeAt(at) & 0xfc00) === 0xdc00;

/** `text` as the `head` and `tail` characters of `base`, with `middle` between them. */
export function spliceOf(text, base) {
  const most = Math.min(text.length, base.length);
  const end = (whole, from, to) => whole.slice(whole.length - to, whole.length - from);
  let head = longest(most, (from, to) => text.slice(from, to) === base.slice(from, to));
  if (head > 0 && isLowSurrogate(text, head)) head -= 1;
  let tail = longest(most - head, (from, to) => end(text, from, to) === end(base, from, to));
  if (isLowSurrogate(text, text.length - tail)) tail -= 1;
  return { head, middle: text.slice(head, text.length - tail), tail };
}

export const applySplice = ({ head, middle, tail }, base) =>
  base.slice(0, head) + middle + base.slice(base.length - tail);

/** Whether `later` holds all of `value`, with at most one stretch added. A number or a choice is never part of another. */
export function isWithin(value, later) {
  const growable = typeof value === 'string' || Array.isArray(value);
  return growable && spliceOf(textOf(value), textOf(later)).middle === '';
}

export function removesMuch(before, after) {
  const text = textOf(before);
  const removed = spliceOf(text, textOf(after)).middle.length;
  return removed >= MUCH || (removed >= LEAST && removed * 2 >= text.length);
}
