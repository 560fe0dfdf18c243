// Runs for every name on every keystroke, on an engine with no JIT: hence plain loops over String.includes.
import { fold } from '../text';
import { plainWords } from './query';
import { elidedWords, indexOfWord } from './wordStarts';

/** How well something matches, best first. LEADS means that the name starts with the query. */
export const RANK = {
  EXACT: 0,
  LEADS_WHOLE: 1,
  LEADS: 2,
  WHOLE: 3,
  STARTS: 4,
  INSIDE: 5,
  IN_TEXT: 6,
  NONE: 7,
};
const { EXACT, LEADS_WHOLE, LEADS, WHOLE, STARTS, INSIDE, IN_TEXT, NONE } = RANK;

const squeeze = (text) => text.replaceAll(' ', '');

/** What a search reads of a name: " hell hound " and "hellhound". With `text`, that is searched too. */
export function searchKeys(name, text) {
  const words = plainWords(name);
  const folded = text ? fold(`${name}\n${text}\n${elidedWords(text)}`) : '';
  return { key: ` ${words} `, squeezed: squeeze(words), folded };
}

function hasAny(text, parts) {
  for (let at = 0; at < parts.length; at += 1) if (text.includes(parts[at])) return true;
  return false;
}

/** "hellhound" in " greater hell hound ". */
function matchAcrossWords(key, { spellings, forms }) {
  const words = key.trim().split(' ');
  let best = NONE;
  for (let first = 0; first < words.length - 1; first += 1) {
    let run = words[first];
    for (const word of words.slice(first + 1)) {
      run += word;
      if (forms.includes(run)) return WHOLE;
      if (spellings.some((spelling) => run.startsWith(spelling))) best = STARTS;
    }
  }
  return best;
}

function matchInName({ key, squeezed }, word) {
  if (hasAny(key, word.asWhole)) return WHOLE;
  if (hasAny(key, word.asStart)) return STARTS;
  if (!word.anywhere || !hasAny(squeezed, word.forms)) return NONE;
  return hasAny(key, word.spellings) ? INSIDE : matchAcrossWords(key, word);
}

/** The form of a word that starts a word of the folded text, or undefined. */
export function formIn(folded, { spellings, forms }) {
  for (let at = 0; at < forms.length; at += 1) {
    if (indexOfWord(folded, forms[at], at >= spellings.length) >= 0) return forms[at];
  }
  return undefined;
}

function rankText(keys, words) {
  for (let at = 0; at < words.length; at += 1) {
    if (formIn(keys.folded, words[at])) continue;
    if (words.length === 1 || matchInName(keys, words[at]) === NONE) return NONE;
  }
  return IN_TEXT;
}

function rankName(name, words, joined) {
  let worst = WHOLE;
  for (let at = 0; at < words.length && worst < NONE; at += 1) {
    const match = matchInName(name, words[at]);
    if (match > worst) worst = match;
  }
  if (worst === NONE) return NONE;
  if (joined.includes(name.squeezed)) return EXACT;
  if (worst === INSIDE) return INSIDE;
  if (worst === WHOLE && words.length > 1 && name.key.split(' ').length - 2 === words.length) return EXACT;
  if (!name.squeezed.startsWith(words[0].stem)) return worst;
  return worst === WHOLE ? LEADS_WHOLE : LEADS;
}

/** Gives `rankOf(keys)` for a query's words. The keys may have an `alias`, the keys of another name. */
export function createRanker(words) {
  const opening = words
    .slice(0, -1)
    .map(({ typed }) => typed)
    .join('');
  const joined = words.at(-1).forms.map((form) => opening + form);
  const longest = words.reduce((most, word) => (word.stem.length > most.stem.length ? word : most));
  const [field, needle] = longest.anywhere ? ['squeezed', longest.stem] : ['key', ` ${longest.stem}`];

  return function rankOf(keys) {
    const own = keys[field].includes(needle) ? rankName(keys, words, joined) : NONE;
    if (keys.alias) return Math.min(own, rankOf(keys.alias));
    return own < NONE || !keys.folded ? own : rankText(keys, words);
  };
}
