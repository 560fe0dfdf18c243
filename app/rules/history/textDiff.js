import { diffArrays } from 'diff';

/** The search is quadratic in this. Past it, the whole changed stretch shows as removed and then added. */
const MOST_EDITS = 150;
const CONTEXT_WORDS = 12;

const wordsOf = (text) => text.match(/\s*\S+|\s+/g) ?? [];

/** Unchanged words, cut down to those next to a change. */
function context(words, isFirst, isLast) {
  if (words.length <= 3 * CONTEXT_WORDS) return words.join('');
  const start = isFirst ? '' : `${words.slice(0, CONTEXT_WORDS).join('')} `;
  return `${start}…${isLast ? '' : words.slice(-CONTEXT_WORDS).join('')}`;
}

/** How one text became another, word by word: `{ text, removed, added }` pieces in reading order. */
export function textDiff(before, after) {
  const [old, next] = [wordsOf(before), wordsOf(after)];
  const most = Math.min(old.length, next.length);
  let [head, tail] = [0, 0];
  while (head < most && old[head] === next[head]) head += 1;
  while (tail < most - head && old.at(-1 - tail) === next.at(-1 - tail)) tail += 1;
  const [was, is] = [old, next].map((words) => words.slice(head, words.length - tail));
  const changed = diffArrays(was, is, { maxEditLength: MOST_EDITS }) ?? [
    { value: was, removed: true },
    { value: is, added: true },
  ];
  const pieces = [{ value: old.slice(0, head) }, ...changed, { value: old.slice(old.length - tail) }].filter(
    ({ value }) => value.length > 0,
  );
  return pieces.map(({ value, removed = false, added = false }, at) => ({
    text: removed || added ? value.join('') : context(value, at === 0, at === pieces.length - 1),
    removed,
    added,
  }));
}
