import { diffArrays } from 'diff';

/** The search is quadratic in this. Past it, the whole changed stretch shows as removed and then added. */
const MOST_EDITS = 150;
const CONTEXT_WORDS = 12;

/** Each word with the space before it. Words are compared without that. */
const wordsOf = (text) => text.trimEnd().match(/\s*\S+/g) ?? [];
const bare = (word) => word.trimStart();

/** Runs of `{ count, removed, added }`. */
function runsBetween(old, next) {
  const most = Math.min(old.length, next.length);
  let [head, tail] = [0, 0];
  while (head < most && old[head] === next[head]) head += 1;
  while (tail < most - head && old.at(-1 - tail) === next.at(-1 - tail)) tail += 1;
  const [was, is] = [old, next].map((words) => words.slice(head, words.length - tail));
  const changed = diffArrays(was, is, { maxEditLength: MOST_EDITS }) ?? [
    { count: was.length, removed: true },
    { count: is.length, added: true },
  ];
  return [{ count: head }, ...changed, { count: tail }].filter(({ count }) => count > 0);
}

/** Unchanged words, cut down to those next to a change. */
function context(words, isFirst, isLast) {
  if (words.length <= 3 * CONTEXT_WORDS) return words.join('');
  const start = isFirst ? '' : `${words.slice(0, CONTEXT_WORDS).join('')} `;
  return `${start}…${isLast ? '' : words.slice(-CONTEXT_WORDS).join('')}`;
}

/** How one text became another, word by word: `{ gap, text, removed, added }` pieces, each after its `gap` of space. */
export function textDiff(before, after) {
  const [old, next] = [wordsOf(before), wordsOf(after)];
  const runs = runsBetween(old.map(bare), next.map(bare));
  return runs.map(({ count, removed = false, added = false }, at) => {
    const [was, is] = [old.splice(0, added ? 0 : count), next.splice(0, removed ? 0 : count)];
    const gapOf = ([word = '']) => /^\s*/.exec(word)[0];
    const text = removed || added ? [...was, ...is].join('') : context(is, at === 0, at === runs.length - 1);
    return { gap: at === 0 ? '' : gapOf(is) || gapOf(was) || ' ', text: bare(text), removed, added };
  });
}
