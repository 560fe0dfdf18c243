// Reads a campaign's NPCs and places. `services/notes/pages.js` changes them.
import { aboutOf, buildDirectory, otherNamesOf } from '../../rules/notes/names/directory';
import { vocabularyOf } from '../../rules/notes/names/mentions';
import { weakMemo } from '../../rules/weakMemo';

const directoryFor = weakMemo((notes) => weakMemo((records) => buildDirectory(notes, records)));

/** See `buildDirectory`. It is undefined until `loadNames`, and keeps its identity until a note or a page changes. */
export function directoryOf({ records }, campaignId) {
  const [notes, pages] = ['notes', 'pages'].map((collection) => records.children(collection, campaignId));
  return notes && pages && directoryFor(notes)(pages);
}

export const loadNames = ({ records }, campaignId) =>
  Promise.all(['notes', 'pages'].map((collection) => records.load(collection, campaignId)));

const SLICE_MS = 6;

/** Does in idle slices what the first page to open would otherwise wait for. It stops once not `isWanted()`. */
export async function indexNotes({ yieldToUi }, { notes }, isWanted) {
  let since = performance.now();
  for (const note of notes) {
    vocabularyOf(note);
    if (performance.now() - since < SLICE_MS) continue;
    await yieldToUi();
    if (!isWanted()) return;
    since = performance.now();
  }
}

const entriesIn = weakMemo((directory) =>
  directory.pages.map((page) => ({
    type: 'page',
    id: page.id,
    name: page.name,
    record: {
      field: page.field,
      about: aboutOf(directory, page),
      secret: page.record?.secret ?? '',
      aliases: otherNamesOf(page),
    },
  })),
);

const NONE = [];

/** Every page, stored or not, as an entry of a hub, for lists and searches. */
export function pageEntries(app, campaignId) {
  const directory = directoryOf(app, campaignId);
  return directory ? entriesIn(directory) : NONE;
}
