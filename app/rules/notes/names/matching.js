// Finds names in text. It looks each word up in a table, so its cost does not grow with the number of names.
import { fold } from '../../text';
import { EVERYDAY, MONTH, TITLES } from './words';

/** A word, or one character of a script that joins its words or their endings: Thai, Japanese, Chinese, Korean. */
const WORD =
  /[0-9A-Za-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u060b\u0620-\u06d3\u06d5-\u0963\u0966-\u0dff\u0f00-\u1fff]+|[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;
const SHORTEST_IN_LOWER_CASE = 5;

const foldWord = (word) => (/[^ -~]/.test(word) ? fold(word) : word.toLowerCase());
const endOf = (word) => word.index + word[0].length;
const isLowerCase = (word) => word[0] !== word[0].toUpperCase();

/** What a word adds to a key. Spaces, hyphens and apostrophes before it are all alike; other marks must match. */
function joined(text, before, word) {
  const gap = text.slice(endOf(before), word.index);
  return ` ${gap === ' ' ? '' : gap.replace(/[ \t\u00a0'’–-]/g, '')}${foldWord(word[0])}`;
}

/** What two spellings of one name share. */
export const nameKey = (name) =>
  [...name.matchAll(WORD)]
    .map((word, at, words) => (at ? joined(name, words[at - 1], word) : foldWord(word[0])))
    .join('') || fold(name);

/** The folded words of any text. It can only hold a name whose words are all among them. */
export const wordsIn = (text) =>
  fold(text.replace(/['’‘`]/g, ' '))
    .normalize('NFC')
    .match(WORD) ?? [];

/** The keys of what else a name is called: without "The" and, for a `person`, without a title or a surname. */
export function shortKeys(name, person) {
  const words = name.split(' ');
  if (words.length === 1) return [];
  const start = words.findIndex((word) => (person ? !TITLES.has(nameKey(word)) : nameKey(word) !== 'the'));
  const rest = words.slice(start);
  if (start < 0) return nameKey(words[0]) === 'the' ? [nameKey(words.slice(1).join(' '))] : [];
  const [first, last] = [nameKey(rest[0]), nameKey(rest.at(-1))];
  const isFullName =
    person && rest.length > 1 && ![rest[0], rest.at(-1)].some(isLowerCase) && !TITLES.has(last);
  return [
    ...(start > 0 ? [nameKey(rest.join(' '))] : []),
    ...(isFullName && first.length > 2 ? [first] : []),
  ];
}

export const createNameTable = () => ({ names: new Map(), mostWords: new Map() });

/** The first target given for a key keeps it. A `short` one is part of a name, and a `loose` one was typed in lower case. */
export function addName({ names, mostWords }, key, name) {
  if (names.has(key)) return;
  const words = key.split(' ');
  names.set(key, name);
  mostWords.set(words[0], Math.max(words.length, mostWords.get(words[0]) ?? 0));
}

/** A table of things that have a `name`. */
export function tableOf(targets) {
  const table = createNameTable();
  for (const target of targets) addName(table, nameKey(target.name), { target });
  for (const target of targets) {
    for (const key of shortKeys(target.name)) addName(table, key, { target, short: true });
  }
  return table;
}

const BEFORE_A_MONTH = /(?:\d(?:st|nd|rd|th)?(?: of)?|\b(?:in|since|until|last|next|early|late))[ -]$/i;
const AFTER_A_MONTH = /^\.?[ -](?:\d{4}|\d\d?(?:st|nd|rd|th)\b|\d\d?(?! ?[a-z\d]))/;
const AFTER_A_VERB = /^ (?:I|you|he|she|it|we|they|the|this|that|there|be|need)\b/;

/** Whether a single word is the name, and not "we will", "Will they?", "3 Jan" or "Don’t". */
function isMeant(text, word, key, { short, loose }) {
  const after = text.slice(endOf(word), endOf(word) + 12);
  if (isLowerCase(word[0]) && (EVERYDAY.has(key) || (!loose && key.length < SHORTEST_IN_LOWER_CASE)))
    return false;
  if (/^['’]t\b/.test(after) || (short && /^ [A-Z][a-z]/.test(after))) return false;
  const before = text.slice(Math.max(0, word.index - 12), word.index);
  if (MONTH.test(key) && (BEFORE_A_MONTH.test(before) || AFTER_A_MONTH.test(after))) return false;
  return !(['will', 'may'].includes(key) && !/[a-z,] $/i.test(before) && AFTER_A_VERB.test(after));
}

/** The longest name that starts at a word, as `{ to, name }`, where `to` is its last word. */
function nameAt(text, words, at, tables) {
  const first = foldWord(words[at][0]);
  let best;
  for (const { names, mostWords } of tables) {
    const limit = Math.min(words.length, at + (mostWords.get(first) ?? 0));
    for (let to = at, key = first; to < limit; to += 1) {
      if (to > at) key += joined(text, words[to - 1], words[to]);
      const name = names.get(key);
      const beats = name && (!best || to > best.to || (to === best.to && best.name.short && !name.short));
      if (beats && (to > at || isMeant(text, words[at], key, name))) best = { to, name };
    }
  }
  return best;
}

/** The names of these tables in a text, in order, as `{ start, end, target }`. The longest wins, then the first table. */
export function findNames(text, tables) {
  const words = [...text.matchAll(WORD)];
  const found = [];
  for (let at = 0; at < words.length; at += 1) {
    const best = nameAt(text, words, at, tables);
    if (!best) continue;
    const next = { start: words[at].index, end: endOf(words[best.to]), target: best.name.target };
    const last = found.at(-1);
    if (!last || last.end <= next.start) found.push(next);
    else if (next.end - next.start > last.end - last.start) found[found.length - 1] = next;
  }
  return found;
}
