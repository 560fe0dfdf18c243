import { createRanker, formIn, RANK } from './match';
import { readQuery } from './query';
import { correctWords } from './spelling';

/** Equal matches go by their `standing`, from 0 to one less than this, and then keep their order. */
const STANDINGS = 3;

/** Gives a function that searches a list for these words. */
function createMatcher(words, ranked) {
  const rankOf = createRanker(words);
  const { NONE } = RANK;
  return (list) => {
    const tiers = [];
    let best = NONE;
    for (let at = 0; at < list.length; at += 1) {
      const keys = list[at];
      const rank = rankOf(keys);
      if (rank === NONE) continue;
      if (rank < best) best = rank;
      (tiers[ranked ? rank * STANDINGS + (keys.standing ?? 0) : 0] ??= []).push(keys);
    }
    return { found: [].concat(...tiers.filter(Boolean)), best, words, corrected: false };
  };
}

/**
 * Searches several lists, whose members have `searchKeys`, for every word of `text`. For each it gives what was
 * `found`, best first if `ranked`, with the `best` rank and the query's `words`. If no name in any list matches,
 * a list with no match at all is searched for the nearest spelling, and is then `corrected`.
 */
export function searchLists(lists, text, ranked = true) {
  const words = readQuery(text);
  if (words.length === 0) {
    return lists.map((list) => ({
      found: text.trim() ? [] : list,
      best: RANK.NONE,
      words,
      corrected: false,
    }));
  }
  const results = lists.map(createMatcher(words, ranked));
  if (results.some(({ best }) => best < RANK.IN_TEXT)) return results;
  return results.map((result, at) => {
    if (result.found.length > 0) return result;
    const near = createMatcher(correctWords(lists[at], words), ranked)(lists[at]);
    return near.found.length > 0 ? { ...near, corrected: true } : result;
  });
}

/** The same for one list. */
export const search = (list, text, ranked) => searchLists([list], text, ranked)[0];

/** The folded words by which something was found, as they stand in its text: "goblin" for a typed "goblins". */
export const matchedWords = ({ folded, key }, words) =>
  words.map((word) => formIn(folded || key, word)).filter(Boolean);
