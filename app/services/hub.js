import { BOSS_SECTIONS } from '../rules/boss';
import { SECTIONS } from '../rules/campaigns';
import { showDate } from '../rules/dates';
import { latestPlanned, linesOf, newestFirst, NOTE_SECTIONS } from '../rules/notes';
import { gatherNames, mentions } from '../rules/notes/names';
import { LINKED } from '../rules/records/collections';
import { byName, capitalised, dotted, fold, hasWords, sortBy } from '../rules/text';
import { fightsOf, timeOf } from './campaignSummary';
import { editionFor, resolveEntry } from './editions';
import { itemRow } from './items';

/** The store replaces a record or list when it changes, so what is worked out from one holds for its life. */
function weakMemo(work) {
  const known = new WeakMap();
  return (source) => {
    if (!known.has(source)) known.set(source, work(source));
    return known.get(source);
  };
}

const noteEntry = weakMemo((note) => ({ type: 'note', id: note.id, name: note.title, record: note }));

const notesView = weakMemo((notes) => ({
  entries: newestFirst(notes).map(noteEntry),
  planned: latestPlanned(notes),
}));

const gathered = weakMemo((noteEntries) => {
  const notes = noteEntries.map(({ record }) => record).reverse();
  return { npcs: gatherNames(notes, 'npcs'), locations: gatherNames(notes, 'locations') };
});

/** The 'npcs' or 'locations' in a hub's notes. */
export const namesIn = (contents, field) => gathered(contents.entries.note)[field];

/** What a campaign links of one type, the most recently linked or changed first. */
function linkedEntries(app, campaignId, type) {
  const edition = editionFor(app, campaignId);
  const entries = app.records
    .children('links', campaignId)
    .filter((link) => link.entityType === type)
    .flatMap((link) => {
      const id = link.entityId;
      const record = type === 'item' ? itemRow(app, id, edition) : app.records.get(LINKED[type], id);
      // An item that this build's catalogue lacks keeps its row, so its holder and remark stay in reach.
      return record || type === 'item'
        ? [{ type, id, name: record?.name ?? 'Unknown item', record, link }]
        : [];
    });
  return sortBy(byName(entries), ({ link, record }) => -Math.max(timeOf(link), timeOf(record)));
}

/**
 * Everything that a hub shows, or undefined until its notes are loaded.
 * `entries` has, for each section's type, a list of `{ type, id, name, record, link }`.
 */
export function hubContents(app, campaignId) {
  const notes = app.records.children('notes', campaignId);
  if (!notes) return undefined;
  const { entries: noteEntries, planned } = notesView(notes);
  const entriesOf = (type) => (type === 'note' ? noteEntries : linkedEntries(app, campaignId, type));
  const underWay = fightsOf(app, campaignId).filter((fight) => fight.status === 'active');
  return {
    planned,
    entries: Object.fromEntries(SECTIONS.map(({ type }) => [type, entriesOf(type)])),
    fights: sortBy(underWay, (fight) => -timeOf(fight)),
  };
}

export const describeItem = ({ record, link }) =>
  dotted(
    record ? capitalised(record.rarity) : `${link.entityId} is not in this app’s catalogue`,
    link.holder && `held by ${link.holder}`,
  );

/** For each type, the text that a search covers besides the name. */
const TEXTS = {
  party: (app, { id }) => app.records.children('characters', id).map((character) => character.name),
  group(app, { record, link }) {
    const edition = editionFor(app, link.campaignId);
    return [
      ...record.entries.map(({ monsterId }) => resolveEntry(app, 'monster', monsterId, edition)?.name),
      ...record.bosses.map(({ bossId }) => app.records.get('bosses', bossId)?.name),
    ];
  },
  boss: (app, { record }) => [
    dotted(record.size, record.type, record.alignment),
    ...BOSS_SECTIONS.flatMap((list) => record[list].map(({ name, text }) => dotted(name, text))),
  ],
  item: (app, entry) => [
    describeItem(entry),
    entry.record?.type,
    entry.link.remark,
    entry.record?.description,
  ],
  note: (app, { record }) => [...NOTE_SECTIONS.map(({ key }) => record[key]), showDate(record.sessionDate)],
};

function searchable(app, entry) {
  const text = TEXTS[entry.type](app, entry).filter(Boolean).join('\n');
  return { entry, text, foldedName: fold(entry.name), folded: fold(`${entry.name}\n${text}`) };
}

const searchableNote = weakMemo((entry) => searchable(null, entry));

/** A function that gives these entries' search index, which it builds when first called. */
export function lazyIndex(app, entries) {
  const indexed = (entry) => (entry.type === 'note' ? searchableNote(entry) : searchable(app, entry));
  let index;
  return () => (index ??= entries.map(indexed));
}

/** The indexed entries that hold every word, those with them all in their name first. */
export function searchIndex(index, words) {
  const found = index.filter(({ folded }) => hasWords(folded, words));
  return sortBy(found, ({ foldedName }) => (hasWords(foldedName, words) ? 0 : 1));
}

/** The indexed notes that mention an NPC or a location, by its folded name. */
export const notesMentioning = (noteEntries, id) =>
  noteEntries
    .map(searchableNote)
    .filter(({ folded }) => folded.includes(id.split(' ')[0]) && mentions(folded, id));

export const linesMentioning = ({ text }, id) => linesOf(text).filter((line) => mentions(fold(line), id));
