import { lastChange } from '../../rules/dates';
import { HUB_KINDS, LINKABLE_KINDS, targetsOf } from '../../rules/kinds';
import { latestPlanned } from '../../rules/notes';
import { searchKeys } from '../../rules/search/match';
import { byName, sortBy } from '../../rules/text';
import { lazy, weakMemo } from '../../rules/weakMemo';
import { linksOf } from '../links';
import { directoryOf } from '../notes/names';
import { summariseRecord } from '../records';
import { fightsOf } from './campaignSummary';
import { editionFor, resolveEntry } from '../editions';
import { HUB_SECTIONS, RECORD_TYPES } from '../kinds';

const plannedNote = weakMemo(latestPlanned);

/** What a campaign links of one kind, in the kind's own order, or else most recently linked or changed first. */
function linkedEntries(app, campaignId, { type, collection, noun, sortLinked }) {
  const edition = editionFor(app, campaignId);
  const entries = linksOf(app, campaignId, type).flatMap((link) => {
    const [{ key: id, mustExist }] = targetsOf('links', link);
    const record = mustExist ? app.records.find(collection, id) : resolveEntry(app, type, id, edition);
    // An entry that this phone's library lacks keeps its row, so its holder and remark stay in reach.
    return record || !mustExist ? [{ type, id, name: record?.name ?? `Unknown ${noun}`, record, link }] : [];
  });
  if (sortLinked) return sortLinked(entries);
  const now = app.now();
  return sortBy(
    byName(entries),
    ({ link, record }) => -Math.max(lastChange(link, now), lastChange(record, now)),
  );
}

/** For a kind that a campaign owns, turns its records into entries. Each keeps its identity while its record does. */
const ownedEntries = weakMemo(({ type, sort }) => {
  const entryOf = weakMemo((record) => ({ type, id: record.id, name: record.name ?? record.title, record }));
  return weakMemo((records) => sort(records).map(entryOf));
});

const OWNED = HUB_KINDS.filter((kind) => kind.parent).map((kind) => kind.collection);

/** Finding the names in more notes than this takes over a frame, so such a hub opens first and links them after. */
const FEW_NOTES = 100;

function neededToOpen(records, campaignId) {
  const notes = records.tally('notes').get(campaignId)?.count ?? 0;
  return notes <= FEW_NOTES ? [...OWNED, 'pages'] : OWNED;
}

export const isHubLoaded = ({ records }, campaignId) =>
  neededToOpen(records, campaignId).every((collection) => records.children(collection, campaignId));

export const loadHub = ({ records }, campaignId) =>
  Promise.all(neededToOpen(records, campaignId).map((collection) => records.load(collection, campaignId)));

/** Does ahead of time the slow part of opening a hub: reading the notes, the names in them, and the library's index. */
export async function prepareHub(app, campaignId) {
  await loadHub(app, campaignId);
  directoryOf(app, campaignId);
  const [next] = hubContents(app, campaignId).entries.group;
  if (next) summariseRecord(app, 'group', next.id, campaignId);
}

/**
 * Everything that a hub shows, or undefined until its notes are loaded, as `loadHub` does.
 * `entries` has, for each section's type, a list of `{ type, id, name, record, link }`.
 */
export function hubContents(app, campaignId) {
  if (!OWNED.every((collection) => app.records.children(collection, campaignId))) return undefined;
  const entriesOf = (section) =>
    section.parent
      ? ownedEntries(section)(app.records.children(section.collection, campaignId))
      : linkedEntries(app, campaignId, section);
  const underWay = fightsOf(app, campaignId).filter((fight) => fight.status === 'active');
  return {
    planned: plannedNote(app.records.children('notes', campaignId)),
    entries: Object.fromEntries(HUB_SECTIONS.map((section) => [section.type, entriesOf(section)])),
    fights: sortBy(underWay, (fight) => -lastChange(fight, app.now())),
  };
}

function searchable(app, entry) {
  const text = RECORD_TYPES[entry.type].searchText(app, entry).filter(Boolean).join('\n');
  return { entry, text, ...searchKeys(entry.name, text || entry.name) };
}

/** An entry that is not linked takes its text from its own record alone, so that can be kept. */
const searchableOwned = weakMemo((entry) => searchable(null, entry));

/** A search covers the whole text of large records, which is not in memory until this has read it. */
export const loadSearchText = ({ records }, entries) =>
  Promise.all(
    LINKABLE_KINDS.map(({ type, collection }) =>
      records.loadWhole(
        collection,
        entries
          .filter((entry) => entry.type === type && records.find(collection, entry.id))
          .map(({ id }) => id),
      ),
    ),
  );

/** A function that gives these entries' search index, which it builds when first called. */
export function lazyIndex(app, entries) {
  const indexed = (entry) => (entry.link ? searchable(app, entry) : searchableOwned(entry));
  return lazy(() => entries.map(indexed));
}
