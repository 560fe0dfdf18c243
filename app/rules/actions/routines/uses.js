// Reads a list such as "one <0> attack and two <1> attacks, or three <2> attacks", as mentions.js marks it.
// A word that is not expected makes the whole list unread.
import { NUMBER, numberOf, pattern } from '../words';

const FILLER = new Set(
  (
    'it its the can may then also either make makes making attack attacks use uses using with to of in any combination ' +
    'times other weapon additional throws fires does'
  ).split(' '),
);
const COUNTS = new Map(Object.entries({ a: 1, an: 1, once: 1, twice: 2, thrice: 3 }));
const IS_NUMBER = pattern`^${NUMBER}$`;
const TOTAL = pattern`^([^<]*?)\b(${NUMBER}) (?:melee |ranged |weapon )*attacks[:;,] (?=.*\b(?:${NUMBER}|once|twice))`;
const VERB = /\b(?:makes?|uses?|throws|fires|attacks (?:once|twice|with|\w+ times))\b/;

const sum = (uses) => uses.reduce((total, { count }) => total + count, 0);

/** The attacks that "two melee attacks" may be: those of that range that the creature cannot run out of. */
export function attacksOf({ menu, refs }, range) {
  const fits = ({ attack, isLimited }) =>
    attack && !isLimited && (!range || [range, 'either'].includes(attack.range));
  return refs.filter((_, at) => menu[at] && fits(menu[at]));
}

/** One item as `{ count, named, range }`, each undefined where it is not said. Null if it holds other words. */
export function readItem(text, { refs, nameWords }) {
  const counts = [];
  const named = [];
  const ranges = [];
  for (const word of text.split(' ').filter(Boolean)) {
    if (word.startsWith('<')) named.push(word.match(/\d+/g)?.map((at) => refs[at]));
    else if (COUNTS.has(word) || IS_NUMBER.test(word)) counts.push(COUNTS.get(word) ?? numberOf(word));
    else if (word === 'melee' || word === 'ranged') ranges.push(word);
    else if (!FILLER.has(word) && !nameWords.includes(word)) return null;
  }
  const isClear = counts.length < 2 && named.length < 2 && named.every((some) => some?.every(Boolean));
  return isClear && counts[0] !== 0
    ? { count: counts[0], named: named[0], range: ranges.length === 1 ? ranges[0] : undefined }
    : null;
}

function readUses(text, scope) {
  const uses = [];
  for (const words of text.split(/,? (?:and|plus|followed by) |[,;] | then (?=makes|uses)/)) {
    const item = readItem(words, scope);
    if (!item) return null;
    if (!item.named && !item.count && !/\battacks?\b/.test(words)) continue;
    const from = item.named ?? (/\battacks?\b/.test(words) ? attacksOf(scope, item.range) : []);
    // "Two attacks with its sword and dagger" does not say how many each has.
    const isUnclear = !item.count && uses.at(-1)?.count > 1 && /\battacks\b/.test(text) && !VERB.test(words);
    if (from.length === 0 || isUnclear) return null;
    uses.push({ count: item.count ?? 1, from });
  }
  return uses.length > 0 ? uses : null;
}

/** Each way to take the list, as a list of `{ count, from }`. Null if that is not certain. */
export function readAlternatives(marked, scope) {
  const text = marked.replace(/(?<=attacks), (?=(?:either )?(?:using|with) (?:its )?<)| up to /g, ' ');
  const [opening, lead, stated] = TOTAL.exec(text) ?? [''];
  if (opening && !readItem(lead, scope)) return null;
  const list = text.slice(opening.length).replace('melee or ranged', 'melee ranged');
  const [, shared, choice = list] =
    /^(.*<.*?),? and (?:then )?(?:\w+ )?either (.*\bor\b.*)$/.exec(list) ?? [];
  const pieces = choice.split(/(?<=[,;]) or | or /).map((piece) => piece.replace(/[,;]$/, ''));
  const [first, ...others] = pieces.map((piece) =>
    readUses(shared ? `${shared} and ${piece}` : piece, scope),
  );
  if (!first || others.includes(null)) return null;

  // "A and B or C" may offer C for both, or for B alone. A stated total, a comma or a verb tells which.
  const total = stated && numberOf(stated);
  const isWhole = (uses, at) =>
    total
      ? sum(uses) === total
      : first.length === 1 ||
        uses.length > 1 ||
        /[,;] or /.test(choice) ||
        VERB.test(pieces[at + 1]) ||
        sum(uses) >= sum(first);
  const all = [
    first,
    ...others.map((uses, at) => (isWhole(uses, at) ? uses : total && [...first.slice(0, -1), ...uses])),
  ];
  return all.every((uses) => uses && (!total || sum(uses) === total)) ? all : null;
}
