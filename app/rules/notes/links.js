import { DICE, parseDice } from '../dice';
import { sortBy } from '../text';
import { findNames, nameKey } from './names/matching';
import { wikiLinksIn } from './wikiLinks';

const DICE_IN_TEXT = new RegExp(`(?<![\\w/=#])${DICE}(?!\\w)`, 'gi');
/** With no count before it, "D12" is a room on a map. */
const LONE_DIE = /^d(?:2|3|4|6|8|10|12|20|100)\b/;

const diceIn = (text) =>
  [...text.matchAll(DICE_IN_TEXT)].flatMap(({ index, 0: typed }) => {
    const dice = (/^\d/.test(typed) || LONE_DIE.test(typed)) && parseDice(typed);
    return dice ? { start: index, end: index + typed.length, dice } : [];
  });

/**
 * What can be tapped in a note's text, in order: `{ start, end }` with `dice`, or with the `target` of a name in one of
 * the `tables`. A [[link]] also has its `name` and `text`, and no target if nothing has that name.
 */
export function linksIn(text, tables) {
  const targetOf = (key) => tables.map(({ names }) => names.get(key)?.target).find(Boolean);
  const typed = wikiLinksIn(text).map((link) => ({ ...link, target: targetOf(nameKey(link.name)) }));
  let done = 0;
  return sortBy([...typed, ...findNames(text, tables), ...diceIn(text)], ({ start }) => start).filter(
    (link) => {
      if (link.start < done) return false;
      done = link.end;
      return true;
    },
  );
}
