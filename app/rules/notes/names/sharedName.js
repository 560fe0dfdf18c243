// How much of a listed name players are shown. A line may run on into a remark with nothing to mark the place, so a
// word is kept only if there is reason to think that it belongs to the name.
import { fold } from '../../text';
import {
  ARTICLES,
  DECEITS,
  GIVEAWAYS,
  isCapitalised,
  PARTICLES,
  PEOPLES,
  PLAIN_NOUNS,
  TITLES,
} from './words';

const ENGLISH_ARTICLE = /^(?:the|an?)$/i;
/** Opens a remark. */
const CONNECTIVE =
  /^(?:the|an?|of|and|but|or|as|in|on|at|by|to|for|from|with|under|above|near|behind|not|his|her|their)$/;
const ADJECTIVE =
  /^\p{L}{3,}(?:(?<!r)ed|ing|ous|ish|ful)$|^(?:some|two|three|several|dark|hidden|broken|sunken|eyed|town|city|village)$/u;
const NUMERAL = /^[IVX]+$/;

const isShouted = (word) => /^\p{Lu}{3,}\W*$/u.test(word) && !NUMERAL.test(word);
const isPossessive = (word) => /['’]s$|s['’]$/.test(word);
const isParticle = (word) => PARTICLES.has(word.replace('’', "'"));
/** A compound counts as its last part: "half-orc", "one-eyed". */
const keyOf = (word) => fold(word.split('-').at(-1)).replace(/\W+$/, '');
const isAmong = (words, word) => words.has(keyOf(word)) || words.has(keyOf(word).replace(/s$/, ''));

/** Whether a name cannot end on this word: "The", "Old", "Hooded", "Hob's". */
const needsMore = (word) =>
  isPossessive(word) ||
  ADJECTIVE.test(keyOf(word)) ||
  [ARTICLES, TITLES, PEOPLES].some((set) => set.has(keyOf(word)));

/** In capitals, such a word is part of a place's name: "Temple of Elemental Evil". */
const givesAway = (word, field) => isAmong(GIVEAWAYS, word) && (field === 'npcs' || !isCapitalised(word));

/** "Jack the Ripper", "Road to Greyfen": capitals but for small words, and nothing that tells on it. */
const isProperName = (words, field) =>
  isCapitalised(words.at(-1)) &&
  words
    .slice(1)
    .every(
      (word) =>
        (isCapitalised(word) || isParticle(word) || CONNECTIVE.test(word)) &&
        !(isPossessive(word) || isShouted(word) || givesAway(word, field)),
    );

/** "wave echo cave": plain words that end on a kind of place. */
const isPlainPlace = (words) =>
  isAmong(PLAIN_NOUNS, words.at(-1)) &&
  !words
    .slice(1)
    .some(
      (word) =>
        CONNECTIVE.test(word) || isPossessive(word) || /[^s]s$|ed$/.test(word) || isAmong(GIVEAWAYS, word),
    );

/** How many words, from `at`, carry the name on. */
function stepAt(words, at, { field, isDivided }) {
  const [before, word] = [words[at - 1], words[at]];
  const isUnfinished = words.slice(0, at).every(needsMore) || isPossessive(before);
  if (givesAway(word, field))
    return ENGLISH_ARTICLE.test(before) || (isUnfinished && isCapitalised(word)) ? 1 : 0;
  // A person's epithet can be the secret, whatever its case.
  if (field === 'npcs' && ENGLISH_ARTICLE.test(word)) return 0;
  if (isCapitalised(word)) return isShouted(word) && !isShouted(before) ? 0 : 1;
  if (isParticle(word)) {
    const next = words.findIndex((each, place) => place > at && !isParticle(each));
    const joins =
      next > 0 &&
      !ENGLISH_ARTICLE.test(word) &&
      (isCapitalised(words[next]) || (isUnfinished && isAmong(PLAIN_NOUNS, words[next]))) &&
      !givesAway(words[next], field);
    return joins ? next - at + 1 : 0;
  }
  if (CONNECTIVE.test(word) || (isPossessive(word) && !isUnfinished)) return 0;
  return isUnfinished || isDivided || isAmong(PLAIN_NOUNS, word) ? 1 : 0;
}

/** "Ysolde" for "The traitor Ysolde". */
function withoutOpeningDeceit(words) {
  const at = ENGLISH_ARTICLE.test(words[0]) ? 1 : 0;
  const isRemark =
    at < words.length - 1 && isAmong(DECEITS, words[at]) && (at === 0 || !isCapitalised(words[at]));
  return isRemark ? withoutOpeningDeceit(words.slice(at + 1)) : words;
}

/** The part of an entry's name that is surely a name: "Ysolde" for "Ysolde the lich's spy". It can be blank. */
export function sharedName({ name, isDivided }, field) {
  const typed = name.split(' ');
  const words = field === 'npcs' ? withoutOpeningDeceit(typed) : typed;
  if (words.length === 1) return isAmong(GIVEAWAYS, words[0]) && !isDivided ? '' : words[0];
  if ((isDivided && isProperName(words, field)) || (field === 'locations' && isPlainPlace(words)))
    return words.join(' ');
  let length = 1;
  for (let step = 1; step > 0 && length < words.length; length += step) {
    step = stepAt(words, length, { field, isDivided });
  }
  const isLeftHanging = length < words.length && isPossessive(words[length - 1]);
  return isLeftHanging ? '' : words.slice(0, length).join(' ');
}
