// Who holds a campaign's item is one line of text, as people type it: "Aria ×2, Borin".
import { partyKind } from '../kinds/party';
import { fold, splitList } from '../text';

export const MOST_HELD = 9999;

const COUNT_AFTER = /^(.+?)(?:\s*×\s*|\s+x\s*|\s*\()(\d{1,4})\)?$/i;

/** "Aria ×2", "Aria x2" or "Aria (2)" as `{ name, qty }`. */
export function readCountAfter(text) {
  const [, name = text, qty = 1] = COUNT_AFTER.exec(text) ?? [];
  return { name, qty: Number(qty) };
}

export const holdersIn = (text) => splitList(text, ',').map(readCountAfter);

export const showHolders = (holders) =>
  holders.map(({ name, qty }) => (qty === 1 ? name : `${name} ×${qty}`)).join(', ');

/** A comma would make two holders of "Aria, the Bold". */
const asHolder = (name) => name.replace(/\s*,\s*/g, ' ');

const isHolder = (name) => (holder) => fold(holder.name) === fold(asHolder(name));

export const heldBy = (text, name) => holdersIn(text).find(isHolder(name))?.qty ?? 0;

/** The line with one holder's count set. Everyone else keeps what they have. */
export function withHeld(text, name, qty) {
  const holders = holdersIn(text);
  const held = holders.find(isHolder(name)) ?? { name: asHolder(name) };
  const all = holders.includes(held) ? holders : [...holders, held];
  const counted = all.map((each) => (each === held ? { ...held, qty: Math.min(qty, MOST_HELD) } : each));
  return showHolders(counted.filter((each) => each.qty > 0));
}

/** The line after each of `shares`, which are `{ name, qty }`, has been handed over. */
export const withGiven = (text, shares) =>
  shares.reduce((line, { name, qty }) => withHeld(line, name, heldBy(line, name) + qty), text);

/** The line with each holder of `renames`, which are `{ from, to }`, under their new name. */
function withRenamed(text, renames) {
  const holders = holdersIn(text);
  const renameOf = (holder) => renames.find(({ from }) => isHolder(from)(holder));
  if (!holders.some(renameOf)) return text;
  return withGiven(
    '',
    holders.map((holder) => ({ ...holder, name: renameOf(holder)?.to ?? holder.name })),
  );
}

/** Those of `characters` whose parties the campaign links. */
function castOf(campaignId, { links, characters }) {
  const parties = links.filter(
    (link) => link.campaignId === campaignId && link.entityType === partyKind.type,
  );
  return characters.filter(({ partyId }) => parties.some(({ entityId }) => entityId === partyId));
}

/** A name that another character goes by is left alone, since two people's things could not be parted again. */
function unambiguous(renames, cast) {
  const inCast = renames.filter(({ id }) => cast.some((character) => character.id === id));
  const others = cast.filter((character) => !inCast.some(({ id }) => id === character.id));
  const isTaken = (name) => others.some((other) => isHolder(name)({ name: asHolder(other.name) }));
  return inCast.filter(({ from, to }) => !isTaken(from) && !isTaken(to));
}

/**
 * Those of `links` whose holders change when characters are renamed, with their new `holder`. `characters` have their
 * new names. `renamesFor(link)` gives `{ id, from, to }`, which counts in the campaigns that link that character's party.
 */
export function relabelledLinks({ links, characters }, renamesFor) {
  return links.flatMap((link) => {
    const renames = link.holder ? renamesFor(link) : [];
    if (renames.length === 0) return [];
    const holder = withRenamed(
      link.holder,
      unambiguous(renames, castOf(link.campaignId, { links, characters })),
    );
    return holder === link.holder ? [] : { ...link, holder };
  });
}

/** The renames that turn the characters of `before` into those of `after`. */
export function renamesBetween(before, after) {
  const names = new Map(before.map(({ id, name }) => [id, name]));
  return after
    .map(({ id, name }) => ({ id, from: names.get(id) ?? name, to: name }))
    .filter(({ from, to }) => from !== to);
}

/** A link's holders under today's names. `formerNames` are `{ id, name }`, and one that is in use again is left alone. */
export function presentHolder(link, { links, characters, formerNames }) {
  const cast = castOf(link.campaignId, { links, characters });
  const renames = formerNames
    .flatMap((former) => renamesBetween([former], cast))
    .filter((rename) => unambiguous([rename], cast).length > 0);
  return withRenamed(link.holder, renames);
}
