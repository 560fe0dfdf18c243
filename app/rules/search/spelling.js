import SearchableMap from 'minisearch/SearchableMap';
import { weakMemo } from '../weakMemo';
import { createRanker, RANK } from './match';
import { readWord } from './query';

const CORRECTABLE = /^\p{L}{4,24}$/u;
/** From this length, an unfinished word is corrected too, and from the next, two slips are. */
const [UNFINISHED_FROM, TWO_SLIPS_FROM] = [5, 6];

const vocabularies = weakMemo(() => new Map());

/**
 * The words of these names that start with `letter`, and their longer beginnings, each with whether it is whole.
 * One letter is indexed at a time, since every word of a large bestiary would stall a keystroke.
 */
function vocabularyOf(list, letter) {
  const known = vocabularies(list);
  if (known.has(letter)) return known.get(letter);
  const opening = ` ${letter}`;
  const words = new Set();
  for (const { key, alias } of list) {
    const name = alias ? key + alias.key : key;
    for (let at = name.indexOf(opening); at >= 0; at = name.indexOf(opening, at + 1)) {
      words.add(name.slice(at + 1, name.indexOf(' ', at + 1)));
    }
  }
  const vocabulary = new SearchableMap();
  for (const word of words) {
    for (let length = UNFINISHED_FROM; length < word.length; length += 1) {
      const start = word.slice(0, length);
      if (!words.has(start)) vocabulary.set(start, false);
    }
    vocabulary.set(word, true);
  }
  known.set(letter, vocabulary);
  return vocabulary;
}

const swapsOf = (word) =>
  [...word.slice(2)].map((_, at) => word.slice(0, at + 1) + word[at + 2] + word[at + 1] + word.slice(at + 3));

function nearestTo(typed, vocabulary) {
  const swapped = swapsOf(typed).filter((word) => vocabulary.get(word));
  const near = [...vocabulary.fuzzyGet(typed, typed.length < TWO_SLIPS_FROM ? 1 : 2)];
  const at = (slips, whole) =>
    near.filter(([, found]) => found[0] === whole && found[1] === slips).map(([word]) => word);
  const unfinished = typed.length < UNFINISHED_FROM ? [] : at(1, false);
  return [[...swapped, ...at(1, true)], unfinished, at(2, true)].find((words) => words.length) ?? [];
}

/** The query's words, where each that occurs nowhere in `list` also stands for the nearest words of its names. */
export function correctWords(list, words) {
  return words.map((word) => {
    const rankOf = createRanker([word]);
    const isKnown = () => words.length > 1 && list.some((keys) => rankOf(keys) < RANK.NONE);
    if (!CORRECTABLE.test(word.typed) || isKnown()) return word;
    const vocabulary = vocabularyOf(list, word.typed[0]);
    const forms = word.forms.filter((form) => CORRECTABLE.test(form));
    return readWord(
      word.typed,
      forms.map((form) => nearestTo(form, vocabulary)).find((near) => near.length),
    );
  });
}
