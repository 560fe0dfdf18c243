export const SECTIONS = ['traits', 'actions', 'bonusActions', 'reactions', 'legendary', 'mythic', 'lair'];

/** The `{ name, text, section }` entries of the named sections, in order. */
export function entriesOf(block, sections) {
  return sections.flatMap((section) =>
    (block.sections?.[section] ?? []).map((entry) => ({ ...entry, section })),
  );
}

/** "The dragon uses one of the following breath weapons:", with each of those as an entry of its own. */
export const isHeading = ({ text }) =>
  /^[^\n]{0,300}\bone of the following [\w ]{1,30}[.:]$/.test(text.trim());

const BARE_LIMIT = /[\s,:–—-]+(?:recharges?\b|\d+ ?(?:\/|per |a ) ?(?:day|rest)\b).*$/i;

/** "Fire Breath (Recharge 5–6)" as "Fire Breath". */
export function shortName(name) {
  const short = name
    .replace(/\s+/g, ' ')
    .replace(/ ?[([].*$/, '')
    .replace(BARE_LIMIT, '')
    .replace(/[.: ]+$/, '');
  return short.trim() || name.trim();
}

/** The rows with "Bite", "Bite 2" and so on where a name comes more than once. */
export function withUniqueNames(rows) {
  const taken = new Set();
  return rows.map((row) => {
    let name = row.name;
    for (let copy = 2; taken.has(name); copy += 1) name = `${row.name} ${copy}`;
    taken.add(name);
    return { ...row, name };
  });
}
