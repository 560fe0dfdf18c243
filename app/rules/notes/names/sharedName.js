// How much of a listed name players are shown. A line may run on into a remark with nothing to mark the place, so a
// word is kept only if there is reason to think that it belongs to the name.
import { fold } from '../../text';
import { GIVEAWAYS, PLAIN_NOUNS, TITLES } from './words';

const ARTICLE = /^(?:the|an?)$/i;
/** Joins two parts of one proper name: "Hob of the Marsh". */
const PARTICLE = /^(?:of|the|de|du|la|le|van|von|der|al|el|bin|ibn|and|&|in|on|at)$/;
/** Opens a remark. */
const CONNECTIVE =
  /^(?:the|an?|of|and|but|or|as|in|on|at|by|to|for|from|with|under|above|near|behind|not|his|her|their)$/;
const ADJECTIVE =
  /^\p{L}{3,}(?:(?<!r)ed|ing|ous|ish|ful)$|^(?:some|two|three|several|dark|hidden|broken|sunken|town|city|village)$/u;
const NUMERAL = /^[IVX]+$/;

const isLowerCase = (word) => /^["“‘']?\p{Ll}/u.test(word);
const isShouted = (word) => /^\p{Lu}{3,}\W*$/u.test(word) && !NUMERAL.test(word);
const keyOf = (word) => fold(word).replace(/\W+$/, '');
const isAmong = (words, word) => words.has(keyOf(word)) || words.has(keyOf(word).replace(/s$/, ''));

/** Whether a name cannot end on this word: "The", "Old", "Hooded", "Hob's". */
const needsMore = (word) =>
  ARTICLE.test(word) || /['’]s$/.test(word) || ADJECTIVE.test(keyOf(word)) || TITLES.has(keyOf(word));

/** How many words, from `at`, carry the name on. */
function stepAt(words, at, { field, isDivided }) {
  const [before, word] = [words[at - 1], words[at]];
  const isUnfinished = words.slice(0, at).every(needsMore) || /['’]s$/.test(before);
  if (isAmong(GIVEAWAYS, word)) return isUnfinished ? 1 : 0;
  // A person's epithet can be the secret, whatever its case.
  if (field === 'npcs' && ARTICLE.test(word)) return 0;
  if (!isLowerCase(word)) return isShouted(word) && !isShouted(before) ? 0 : 1;
  if (PARTICLE.test(word)) {
    const next = words.findIndex((each, place) => place > at && !PARTICLE.test(each));
    const joins =
      next > 0 &&
      !ARTICLE.test(word) &&
      (!isLowerCase(words[next]) || (isUnfinished && isAmong(PLAIN_NOUNS, words[next]))) &&
      !isAmong(GIVEAWAYS, words[next]);
    return joins ? next - at + 1 : 0;
  }
  if (CONNECTIVE.test(word) || (/['’]s$/.test(word) && !isUnfinished)) return 0;
  return isUnfinished || isDivided || isAmong(PLAIN_NOUNS, word) ? 1 : 0;
}

/** The start of an entry's name that is surely a name: "Ysolde" for "Ysolde the lich's spy". It can be blank. */
export function sharedName({ name, isDivided }, field) {
  const words = name.split(' ');
  if (words.length === 1) return isAmong(GIVEAWAYS, name) && !isDivided ? '' : name;
  let length = 1;
  for (let step = 1; step > 0 && length < words.length; length += step) {
    step = stepAt(words, length, { field, isDivided });
  }
  return words.slice(0, length).join(' ');
}
