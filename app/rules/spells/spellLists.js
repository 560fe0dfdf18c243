import { capitalised } from '../text';

const LEVEL = String.raw`(?:(\d)(?:st|nd|rd|th)?(?: ?[-–] ?(\d)(?:st|nd|rd|th))?[- ]level|level (\d))`;
/** What opens each group of a list: "At will:", "3/day each:", "2nd level (3 slots):". */
const GROUP = new RegExp(
  String.raw`\b(?:(?:(cantrips?)(?: ?\(at[- ]will\):?|:)|(?:at[- ]will|constant):)` +
    String.raw`|([1-9])e? ?(?:/|per) ?(?:day|week|(?:long |short )?rest)( each)?(?::|(?<=each) )` +
    String.raw`|${LEVEL} ?\((?:(\d+)(?: (\d)\w\w[- ]level)? ?slots?|at will)\):?)`,
  'gi',
);
const ITEM = /(?:\([^()]*\)|[^,;(])+/g;
const SPELL_NAME = /^[a-z][a-z'/ -]{1,39}$/i;
const CAST_LEVEL =
  /^(?:(?:cast )?(?:at|as an?) )?(?:level (\d)(?: version)?|(\d)(?:st|nd|rd|th)[- ]level(?: spell| version)?)$/i;
const SMALL_WORDS = ['and', 'from', 'of', 'or', 'the', 'to', 'with', 'without'];

const titleCase = (name) =>
  name.toLowerCase().replace(/[a-z']+/g, (word) => (SMALL_WORDS.includes(word) ? word : capitalised(word)));

/** "fireball (level 5 version)" as `{ name, castLevel, note }`, or null if it is no spell's name. */
export function readListedSpell(item) {
  const notes = (/\((.*)\)/.exec(item)?.[1] ?? '').split(/[,;] /).filter(Boolean);
  const name = item
    .replace(/\(.*\)|[†‡]/g, '')
    .trim()
    .replace(/^(?:and|or) /, '');
  if (!SPELL_NAME.test(name) || name.split(' ').length > 5) return null;
  const [, printed, ordinal] = notes.map((note) => CAST_LEVEL.exec(note)).find(Boolean) ?? [];
  const note = notes.filter((each) => !CAST_LEVEL.test(each)).join(', ');
  return { name: titleCase(name), castLevel: Number(printed ?? ordinal) || null, note };
}

/**
 * An unmarked spell list as `{ intro, spells, slots, unread }`. A spell is cast at will unless it has `perDay` or
 * `usesSlot`. `slots` is `[{ level, max }]`.
 */
export function readSpellList(text) {
  const groups = [...text.matchAll(GROUP)];
  const list = { intro: text.slice(0, groups[0]?.index), spells: [], slots: [], unread: [] };
  groups.forEach((group, at) => {
    const [opening, , perDay, each, from, to, printed, slots, slotLevel] = group;
    const body = text.slice(group.index + opening.length, groups[at + 1]?.index).trim();
    // A list ends with its line or its sentence, unless the line breaks after a comma.
    const [names, ...after] = body.replace(/,\s+/g, ', ').split(/\n|\.(?![^(]*\))/);
    const items = (names.replace(/ ?[•-]$/, '').match(ITEM) ?? []).filter((item) => item.trim());
    const spells = items.map(readListedSpell).filter(Boolean);
    const level = slots ? Number(slotLevel ?? to ?? from ?? printed) : null;
    list.spells.push(
      ...spells.map((spell) => ({
        ...spell,
        perDay: Number(perDay) || null,
        usesSlot: Boolean(slots),
        level,
      })),
    );
    if (slots) list.slots.push({ level, max: Number(slots) });
    // Without "each", several spells may be meant to share their uses.
    if (spells.length < items.length || (perDay && !each && spells.length > 1))
      list.unread.push(`${opening} ${names}`);
    list.unread.push(...after.map((words) => words.trim()).filter((words) => /\w/.test(words)));
  });
  return list;
}
