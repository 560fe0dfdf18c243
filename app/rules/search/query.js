import { fold } from '../text';

/** Spaces and punctuation. Every other sign, an emoji too, can be searched for. */
const SEPARATORS = /[\s!-/:-@[-`{-~¡-¿\u2010-\u205e\u2212\u3001\u3002]+/g;
/** One or two letters, or a number, would match inside too many words. */
const ONLY_AT_START = /^(?:[a-z\d]{1,2}|\d+)$/;

/** Of a pasted paragraph, this many words are enough to find it. */
const MOST_WORDS = 16;

/** The books spell as Americans do, and a game master's notes may not. */
const SPELLINGS = [
  ...['armor armour', 'color colour', 'honor honour', 'valor valour', 'favor favour', 'vigor vigour'],
  ...['rumor rumour', 'harbor harbour', 'glamor glamour', 'gray grey', 'mold mould', 'defense defence'],
  ...['specter spectre', 'scepter sceptre', 'saber sabre', 'center centre', 'paralyze paralyse'],
  ...['jewelry jewellery', 'traveler traveller', 'marvelous marvellous', 'artifact artefact'],
].flatMap((pair) => [pair.split(' '), pair.split(' ').reverse()]);

const PLURALS = [
  [/^(.{2,}[^s])s$/, '$1'],
  [/^(.+(?:[sxzo]|[cs]h))es$/, '$1'],
  [/^(.{2,})ies$/, '$1y'],
  [/^(.{2,})ves$/, '$1f'],
  [/^(.+i)ves$/, '$1fe'],
  [/^(.{2,})men$/, '$1man'],
];

/** Text as its folded words, with one space between them. */
export const plainWords = (text) => fold(text).replace(SEPARATORS, ' ').trim();

const singularsOf = (word) =>
  PLURALS.filter(([plural]) => plural.test(word)).map(([plural, singular]) => word.replace(plural, singular));

function sharedStart([first, ...others]) {
  let start = first;
  while (!others.every((other) => other.startsWith(start))) start = start.slice(0, -1);
  return start;
}

/**
 * One typed word. Each of its `spellings` may be unfinished, while its other `forms`, the singulars, match only
 * as whole words. Every form starts with `stem`, so a name without that needs no closer look.
 */
export function readWord(typed, corrections = []) {
  const respelt = SPELLINGS.filter(([from]) => typed.includes(from)).map(([from, to]) =>
    typed.replace(from, to),
  );
  const spellings = [typed, ...respelt, ...corrections];
  const forms = [...spellings, ...spellings.flatMap(singularsOf)];
  return {
    typed,
    spellings,
    forms,
    stem: sharedStart(forms),
    anywhere: !ONLY_AT_START.test(typed),
    asStart: spellings.map((spelling) => ` ${spelling}`),
    asWhole: forms.map((form) => ` ${form} `),
  };
}

/** What was typed, as a list of words. */
export const readQuery = (text) =>
  plainWords(text)
    .split(' ', MOST_WORDS)
    .filter(Boolean)
    .map((typed) => readWord(typed));
