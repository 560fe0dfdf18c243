// A group's loot is text, one thing a line: "2 Potions of Healing", "120 gp", "A map: leads to the vault".
import { readCountAfter } from '../items/holders';
import { linesOf, LIST_MARK } from '../markdown/lines';
import { withoutSecrets } from '../notes/secrets';
import { countedAs, pluralOf } from '../plural';
import { fold, readInteger } from '../text';

const GOLD = /^(\d[\d,]{0,10})\s*(?:gp|gold(?: pieces?| coins?)?)$/i;
const HOLDS = /^(.+?) (?:with|of|holding|containing) (\d.*)$/i;
const COUNT_BEFORE = /^(?:(\d{1,4})\s*[×x]?\s+|(?:an?|the)\s+)(.+)$/i;
/** What follows a colon or a dash, or stands in brackets, is the game master's remark. */
const REMARK = /\s*(?::|\s[-–—]\s|—).*$|\s*\([^)]*\)/g;

/** Gives `find(name)`: the first of `items` with that name or plural. */
export function itemFinder(items) {
  const byName = new Map();
  for (const item of items.toReversed())
    byName.set(fold(pluralOf(item.name)), item).set(fold(item.name), item);
  return (name) => byName.get(fold(name));
}

function readCount(text) {
  const [, qty = 1, name] = COUNT_BEFORE.exec(text) ?? [];
  return name ? { name, qty: Number(qty) } : readCountAfter(text);
}

/** `{ gold }`, `{ item, qty, text }`, or undefined if the words name neither. */
function recognise(words, findItem) {
  const gold = readInteger(GOLD.exec(words)?.[1] ?? '');
  if (gold) return { gold };
  const { name, qty } = findItem(words) ? { name: words, qty: 1 } : readCount(words);
  const item = qty > 0 && findItem(name);
  return item ? { item, qty, text: countedAs(qty, item.name) } : undefined;
}

function readLine(line, findItem) {
  const whole = line.replace(LIST_MARK, '').trim().replace(/\.$/, '');
  const open = whole.replace(REMARK, '');
  const beforeColon = whole.split(/:|\s[-–—]\s/)[0].trim();
  const known = [whole, beforeColon, open].reduce(
    (found, words) => found ?? recognise(words, findItem),
    undefined,
  );
  if (known) return [known];
  const [, container, contents] = HOLDS.exec(open) ?? [];
  if (container && GOLD.test(contents))
    return [...readLine(container, findItem), ...readLine(contents, findItem)];
  const pieces = open.split(/[,;]\s+(?:and\s+)?/);
  const isList = pieces.some((piece) => recognise(piece, findItem));
  return (isList ? pieces : [open])
    .filter(Boolean)
    .map((text) => recognise(text, findItem) ?? { text, qty: 1 });
}

/**
 * The `gold` in a text, and its other `things` as `{ text, qty, item }`, where `item` is what `findItem` knows
 * the thing as, if anything. No secret or remark is in any `text`.
 */
export function readLoot(text, findItem) {
  const read = linesOf(withoutSecrets(text)).flatMap((line) => readLine(line, findItem));
  return {
    gold: read.reduce((sum, { gold = 0 }) => sum + gold, 0),
    things: read.filter((thing) => !thing.gold),
  };
}

/** In lower case only: "The Sword That Was Broken" is a name. */
const RUNS_ON = /,?\s+(?:that|which|who|but|secretly|actually|really|is|are|was|cursed (?:by|to|with))\b.*$/;
/** "Star-forged" and "forged in dragonfire" say how it was made. */
const TELLING =
  /\b(?:(an?) )?(?:\w+-cursed|booby-trapped|(?<!-)(?:cursed|trapped|poisoned|fake|forged(?! (?:in|by|from|of)\b)|counterfeit))\b,?\s*(?=(\w?))/gi;

/** A thing's words without what only the game master knows: "A map" for "A forged map that leads to a trap". */
export function withoutGiveaway(text) {
  const article = (_, typed, next) => (typed ? `${typed[0]}${/[aeiou]/i.test(next) ? 'n' : ''} ` : '');
  return (
    text
      .replace(RUNS_ON, '')
      .replace(TELLING, article)
      .replace(/[\s,]+$/, '') || 'Something'
  );
}

/** `qty` dealt out among `names` as evenly as it goes, as `{ name, qty }`. */
export const dealtOut = (qty, names) =>
  names.map((name, at) => ({
    name,
    qty: Math.floor(qty / names.length) + (at < qty % names.length ? 1 : 0),
  }));

/** What is left of a hoard, `{ gold, things }`, once an encounter's `awardedLoot` is taken out. */
export function unawarded({ gold, things }, awarded) {
  const left = [...things];
  for (const text of awarded?.things ?? []) {
    const at = left.findIndex((thing) => thing.text === text);
    if (at >= 0) left.splice(at, 1);
  }
  return { gold: Math.max(0, gold - (awarded?.gold ?? 0)), things: left };
}
