import { grouped } from './text';

const UNCHANGED =
  /(folk|fish|kin|spawn|sheep|deer|elk|moose|drow|duergar|sahuagin|merrow|svirfneblin|oni|dead|infantry|armou?r|[^sua]s)$/i;

/** The first ending that fits is taken. */
const ENDINGS = [
  [/(wol|dwar|el|hal|lea|cal)f$/i, '$1ves'],
  [/(thie)f$/i, '$1ves'],
  [/(sta)ff$/i, '$1ves'],
  [/(kni)fe$/i, '$1ves'],
  [/\b(ox)$/i, '$1en'],
  [/\b([ml])ouse$/i, '$1ice'],
  [/(succub|incub)us$/i, '$1i'],
  [/(sha|hu|cai|talis)man$/i, '$&s'],
  [/(m)an$/i, '$1en'],
  [/([^aeiou])y$/i, '$1ies'],
  [/(s|x|z|ch|sh)$/i, '$1es'],
  [/[a-z]$/i, '$&s'],
];

/** The noun ends where a qualifier starts: "Swarm of Rats", "Vampire (Mist Form)", "Shield, +1". */
const QUALIFIER = / (?:of|in|with|the) |,| \(| \+/;

/** The English plural of a creature's or an item's name. */
export function pluralOf(name) {
  const end = QUALIFIER.exec(name)?.index ?? name.length;
  const noun = name.slice(0, end);
  const ending = !UNCHANGED.test(noun) && ENDINGS.find(([pattern]) => pattern.test(noun));
  return ending ? noun.replace(...ending) + name.slice(end) : name;
}

/** "6 Scouts", or for one, the name alone. */
export const countedAs = (count, name) => (count === 1 ? name : `${grouped(count)} ${pluralOf(name)}`);
