// The books list a magic weapon once for each weapon that it can be. A list shows those as one family.
import { kindOfLibraryType } from '../kinds';
import { plainWords } from '../search/query';
import { weakMemo } from '../weakMemo';

/** Fewer names than this, as when several books have one item, are quicker to choose from than to unfold. */
const SMALLEST_FAMILY = 3;

const GEAR = {
  Weapon:
    'battleaxe|blowgun|club|(?:hand |heavy |light )?crossbow(?: hand| heavy| light)?|dagger|dart|flail|glaive|' +
    'greataxe|greatclub|greatsword|halberd|handaxe|javelin|lance|light hammer|longbow|longsword|mace|maul|' +
    'morningstar|musket|net|pike|pistol|quarterstaff|rapier|scimitar|shortbow|shortsword|sickle|sling|spear|' +
    'trident|war pick|warhammer|whip',
  Armor:
    '(?:breastplate|chain mail|chain shirt|half plate|hide|(?:studded )?leather|padded|plate|ring mail|' +
    'scale mail|splint)(?: armor)?',
};
const GEAR_PATTERNS = new Map(
  Object.entries(GEAR).map(([type, names]) => [
    type,
    new RegExp(`^(?:${names})(?= of |$)| (?:${names})$`, 'i'),
  ]),
);
const ANY_GEAR = /^(?:weapon|sword|armor) (?=of )| (?:weapon|sword|armor)$/;
const VARIANT_MARK = /(?:,? \+\d)?(?: \([^()]*\))?$/;

/** "Flame Tongue (Rapier)" and "Flame Tongue Club" share a `key`. `plain` says that the name had no weapon in it. */
const familyOf = weakMemo(({ key, row: { name, type } }) => {
  const base = name.replace(VARIANT_MARK, '') || name;
  const found = GEAR_PATTERNS.get(type)?.exec(base);
  const gear = found?.[0] === base ? null : found;
  const rest = gear ? base.replace(gear[0], '').trim() : base;
  const words = rest === name ? key.trim() : plainWords(rest);
  return {
    key: `${type}:${words.replace(ANY_GEAR, '')}`,
    title: !gear ? base : gear.index === 0 ? `${type} ${rest}` : `${rest} ${type}`,
    plain: !gear,
  };
});

const isFamily = (members) =>
  members.length >= SMALLEST_FAMILY && new Set(members.map(({ key }) => key)).size >= SMALLEST_FAMILY;

function toFamily(key, members) {
  const names = members.map(familyOf);
  const { title } = names.find(({ plain }) => plain) ?? names[0];
  return { id: key, title, members: [...members].sort((a, b) => a.standing - b.standing) };
}

/**
 * Item entries with each family as one `{ id, title, members }`, where its first member stood. Its members are in
 * the order of their standing, so the edition in force comes first. The user's own items are never folded.
 */
export function foldVariants(entries) {
  const keys = entries.map((entry) => (entry.row.custom ? entry.id : familyOf(entry).key));
  const families = new Map();
  keys.forEach((key, at) => (families.get(key) ?? families.set(key, []).get(key)).push(entries[at]));
  for (const [key, members] of families) if (!isFamily(members)) families.delete(key);
  return entries.flatMap((entry, at) => {
    const members = families.get(keys[at]);
    if (!members) return entry;
    return members[0] === entry ? toFamily(keys[at], members) : [];
  });
}

/** The lines that show the `found` entries of a library type, where an item's variants are one until it is opened. */
export const foldedLines = (type, found) =>
  kindOfLibraryType(type)?.library.hasVariants ? foldVariants(found) : found;

/** The lines of a list, with the members of each family in `openIds` after it. */
export const unfold = (lines, openIds) =>
  openIds.length
    ? lines.flatMap((line) => (openIds.includes(line.id) ? [line, ...line.members] : line))
    : lines;
