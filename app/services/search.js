import { lastChange } from '../rules/dates';
import { ruleEntries } from '../rules/reference';
import { RANK, searchKeys } from '../rules/search/match';
import { searchLists } from '../rules/search/search';
import { sortBy } from '../rules/text';
import { lazy } from '../rules/weakMemo';
import { browseEntries } from './browse';
import { editionFor } from './editions';
import { hubContents, lazyIndex, loadHub, loadSearchText } from './campaigns/hub';
import { LIBRARY_TYPES } from './kinds';
import { campaignsUsing } from './links';
import { loadNames, pageEntries } from './notes/names';

const CATALOGUES = { monster: 'Monsters', spell: 'Spells', item: 'Magic items' };
const NONE = [];

const campaignsIn = ({ records, now }, campaignId) =>
  campaignId
    ? [records.get('campaigns', campaignId)].filter(Boolean)
    : sortBy(records.all('campaigns'), (campaign) => -lastChange(campaign, now()));

const hubEntries = (app, campaignId) => [
  ...pageEntries(app, campaignId),
  ...Object.values(hubContents(app, campaignId)?.entries ?? {}).flat(),
];

/** Reads all that a search of one campaign, or with no `campaignId` of every campaign, looks through. */
export async function loadEverything(app, campaignId) {
  await Promise.all(Object.keys(CATALOGUES).map((type) => app.library.loadList(type)));
  for (const { id } of campaignsIn(app, campaignId)) {
    await Promise.all([loadHub(app, id), loadNames(app, id)]);
    await loadSearchText(app, hubEntries(app, id));
  }
}

/** Records such as parties, which no catalogue lists, that no campaign links either. */
const unlinkedEntries = (app) =>
  LIBRARY_TYPES.filter(({ library }) => !library).flatMap(({ type, collection }) =>
    (app.records.all(collection) ?? NONE)
      .filter(({ id }) => campaignsUsing(app, type, id).length === 0)
      .map((record) => ({
        entry: { type, id: record.id, name: record.name, record },
        text: '',
        ...searchKeys(record.name),
      })),
  );

/**
 * The lists that one search covers, as `{ id, type, title, entries() }`. A `type` is one of the library's, 'rule',
 * or 'record' for the user's own. Each list is built when first asked for, and is empty until it has loaded.
 */
export function searchSections(app, campaignId, edition = editionFor(app, campaignId)) {
  return [
    ...campaignsIn(app, campaignId).map(({ id, name }) => ({
      id,
      type: 'record',
      title: `In ${name}`,
      campaignId: id,
      entries: lazy(() => lazyIndex(app, hubEntries(app, id))()),
    })),
    ...Object.entries(CATALOGUES).map(([type, title]) => ({
      id: type,
      type,
      title,
      entries: () => browseEntries(app, type, edition) ?? NONE,
    })),
    { id: 'rule', type: 'rule', title: 'Rules', entries: () => ruleEntries(edition) },
    { id: 'unlinked', type: 'record', title: 'In no campaign', entries: lazy(() => unlinkedEntries(app)) },
  ];
}

/** A word in the user's own notes matters more than the same letters inside a monster's name. */
const rankOf = ({ type, best }) => (type === 'record' ? Math.min(best, RANK.WHOLE) : best);

/** The sections in which `text` finds something, each with the result of its search, the best match first. */
export function searchEverything(sections, text) {
  if (!text.trim()) return NONE;
  const results = searchLists(
    sections.map(({ entries }) => entries()),
    text,
  );
  return sections
    .map((section, at) => ({ ...section, ...results[at] }))
    .filter(({ found }) => found.length > 0)
    .sort((a, b) => a.corrected - b.corrected || rankOf(a) - rankOf(b));
}
