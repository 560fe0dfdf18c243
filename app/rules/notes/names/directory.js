// A campaign's NPCs and places. Each has a page, which is made from the notes and stored only once the user adds to it.
import { newestFirst, NOTE_SECTIONS } from '../../notes';
import { sortBy } from '../../text';
import { weakMemo } from '../../weakMemo';
import { entriesOf } from '../entries';
import { addName, createNameTable, nameKey, shortKeys } from './matching';

const NAME_FIELDS = NOTE_SECTIONS.filter(({ names }) => names).map(({ key }) => key);

/** Leads to a page for as long as it has that name, stored or not. */
export const handleOf = (field, name) => `${field} ${nameKey(name)}`;

function spelling(field, name) {
  const key = nameKey(name);
  return { field, name, key, handle: `${field} ${key}`, shorts: shortKeys(name, field === 'npcs') };
}

/** A note's entries, each with its spelling. */
export const listedIn = weakMemo((note) =>
  NAME_FIELDS.flatMap((field) =>
    entriesOf(note[field], field).map((entry) => ({ ...entry, ...spelling(field, entry.name) })),
  ),
);

const spellingsOf = weakMemo(({ field, name, aliases }) =>
  [name, ...aliases].map((each) => spelling(field, each)),
);

/** Each name in the notes once, in its newest spelling. */
function gather(notes) {
  const found = new Map();
  for (const note of notes) {
    for (const entry of listedIn(note)) if (!found.has(entry.handle)) found.set(entry.handle, entry);
  }
  return [...found.values()];
}

/**
 * Gives the `pages`, as `{ id, field, name, record, spellings, keys }`, where `record` is the stored page, if any.
 * `pageAt(id)` also takes a handle. `table` finds them in text, and `notes` are newest first.
 * "Ysolde" joins the page of "Captain Ysolde", unless she has a stored page or could be someone else too.
 */
export function buildDirectory(unsorted, records) {
  const notes = newestFirst(unsorted);
  const pages = [];
  const owners = new Map();
  /** Null where a short name could be either of two. */
  const shortOwners = new Map();

  function open(id, { field, name }, record) {
    pages.push({ id, field, name, record, spellings: [], keys: [] });
    return pages.at(-1);
  }

  function give(page, spelt) {
    if (owners.has(spelt.handle)) return;
    owners.set(spelt.handle, page);
    page.spellings.push(spelt);
    page.keys.push(spelt.key, ...spelt.shorts);
    for (const short of spelt.shorts) {
      const handle = `${page.field} ${short}`;
      shortOwners.set(handle, [undefined, page].includes(shortOwners.get(handle)) ? page : null);
    }
  }

  const stored = sortBy(records, ({ id }) => id).map((record) => open(record.id, record, record));
  for (const page of stored) give(page, spellingsOf(page.record)[0]);
  for (const page of stored) for (const spelt of spellingsOf(page.record)) give(page, spelt);
  for (const entry of sortBy(gather(notes), ({ key }) => -key.length)) {
    if (!owners.has(entry.handle)) give(shortOwners.get(entry.handle) ?? open(entry.handle, entry), entry);
  }

  const table = createNameTable();
  for (const target of pages) {
    for (const { key, name } of target.spellings)
      addName(table, key, { target, loose: name === name.toLowerCase() });
  }
  for (const [handle, target] of shortOwners) {
    if (target) addName(table, handle.slice(target.field.length + 1), { target, short: true });
  }
  const byId = new Map(stored.map((page) => [page.id, page]));
  return { pages, notes, table, pageAt: (id) => byId.get(id) ?? owners.get(id) };
}

const firstDescriptions = weakMemo(({ notes, pageAt }) => {
  const first = new Map();
  for (const note of notes) {
    for (const { handle, description } of listedIn(note).toReversed()) {
      if (description) first.set(pageAt(handle), description);
    }
  }
  return first;
});

/** Who or what it is: the page's own words, or else how the notes first described it. */
export const aboutOf = (directory, page) =>
  page.record?.about.trim() || (firstDescriptions(directory).get(page) ?? '');

/** What else it is called. */
export const otherNamesOf = (page) =>
  page.spellings.map(({ name }) => name).filter((name) => name !== page.name);
