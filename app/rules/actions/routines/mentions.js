// Finds the actions that a Multiattack or a legendary action names, and writes each as "<place in refs>".
import { plainOf } from '../sentences';

const WORD = /[\p{L}\d'<>]+|[,:;()]/gu;
const CAST =
  /\b(?:its )?[Ss]pellcasting to cast ([A-Z][\w'/]*(?:(?: of| from| with)? [A-Z][\w']*)*)(?: \(level (\d) version\))?/g;
const ONE_OF =
  /<\d+>(?:(?:, (?:its )?<\d+>)*,? (?:and )?or (?:with )?(?:its |an? )?(?:use of )?<\d+>)+|<\d+>(?:, <\d+>)*,? and <\d+>(?= in any combination)/g;
/** A typed "2x Claw" or "Claw ×2". */
const TIMES = /\b(\d) ?[x×](?![a-z])|(?<![a-z])[x×] ?(\d)\b/gi;
const LONGEST_NAME = 6;
const NO_NAMES = ['attack', 'weapon', 'one', 'two', 'melee', 'ranged', 'form', 'spell'];

const stem = (word) =>
  word
    .replace(/'s?$/, '')
    .replace(/ves$/, 'f')
    .replace(/e?s$|e$/, '');
const keyOf = (words) => words.map(stem).join('');

/** Each name's place in `menu`. Its first or last word stands for it too, where no other name has that word. */
function placesByName(menu) {
  const names = menu.map(({ name }) => plainOf(name).match(WORD) ?? []);
  const places = new Map();
  names.forEach((words, at) => {
    for (const word of words.length > 1 ? [words[0], words.at(-1)] : []) {
      const isUnique = names.filter((other) => other.some((each) => stem(each) === stem(word))).length === 1;
      if (isUnique && word.length > 2 && word !== 'the' && !NO_NAMES.includes(word))
        places.set(stem(word), at);
    }
  });
  names.toReversed().forEach((words, back) => places.set(keyOf(words), names.length - 1 - back));
  for (const word of NO_NAMES) places.delete(stem(word));
  return places;
}

/**
 * For a `menu` of actions, gives `refs` and `mark(sentence)`. That returns the plain sentence with "<2>" for each
 * action that it names, and "<2|3>" for a choice between them.
 */
export function createMentions(menu) {
  const refs = menu.map(({ name }) => ({ action: name }));
  const places = placesByName(menu);
  const casting = refs.find(({ action }) => /spellcasting/i.test(action));

  function markSpell(words, spell, level) {
    return casting
      ? `<${refs.push({ ...casting, spell, ...(level && { castLevel: Number(level) }) }) - 1}>`
      : words;
  }

  function mark(sentence) {
    const spelled = sentence
      .replace(CAST, markSpell)
      .replace(/\([A-C]\) /g, '')
      .replace(TIMES, ' $1$2 ');
    const words = plainOf(spelled).match(WORD) ?? [];
    const stems = words.map(stem);
    const marked = [];
    for (let at = 0; at < words.length; at += 1) {
      let found = null;
      for (let end = at, key = ''; end < Math.min(words.length, at + LONGEST_NAME); end += 1) {
        key += stems[end];
        if (places.has(key)) found = { end, place: places.get(key) };
      }
      marked.push(found ? `<${found.place}>` : words[at]);
      at = found?.end ?? at;
    }
    return marked
      .join(' ')
      .replace(/ (?=[,:;)])|(?<=\() /g, '')
      .replace(ONE_OF, (list) => `<${list.match(/\d+/g).join('|')}>`);
  }

  return { refs, mark };
}
