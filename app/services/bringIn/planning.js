import { ENTRY_TYPES } from '../../rules/books';
import { dayBeforeNotes, fillDays } from '../../rules/bringIn/adding/dating';
import { UNNAMED } from '../../rules/bringIn/records/monster';
import { nightOf } from '../../rules/dates';
import { belongsToCampaign, COLLECTIONS } from '../../rules/kinds';
import { linksLibraryEntries } from '../../rules/kinds/link';
import { fold } from '../../rules/text';
import { editionFor, monsterChoice } from '../editions';
import { findLink } from '../links';
import { noteId, placeFinds } from './campaigns';

// A row of a plan is `{ id, collection, name, find, doubts, campaigns }`, where `id` is its record's, with:
// - `status`: 'new', 'stored', or 'namesake' where the phone has a different record of that name.
// - `linkTo`: those of its campaigns that do not link it yet.
// - `canTake`: whether adding it would change anything, and `ticked`: whether it is added unless the user objects.
// - `needs`: the rows that it cannot do without.
// A group also has `members`, a note its `day`, and a book the one that it `replaces`.

const KEPT_BY_A_NEW_PRINTING = 0.9;

const idOf = (find, campaigns) =>
  belongsToCampaign(find.collection) ? noteId(find, campaigns[0]) : `in-${find.fingerprint}`;

const goesInCampaign = (find) => !find.book && COLLECTIONS[find.collection].inHub;

/** Gives the folded names that a new record would sit beside: in its campaign, or for an entry, in the Library. */
function createNeighbours(app) {
  const known = new Map();
  function list(collection, campaign) {
    const { type, parent } = COLLECTIONS[collection];
    if (parent) return app.records.children(collection, campaign.id) ?? [];
    return app.records.all(collection).filter(({ id }) => !campaign || findLink(app, campaign.id, type, id));
  }
  return ({ collection, type }, [first]) => {
    const campaign = type ? undefined : first;
    const key = `${collection} ${campaign?.id}`;
    if (!known.has(key))
      known.set(key, new Set(list(collection, campaign).map((each) => fold(each.name ?? each.title))));
    return known.get(key);
  };
}

function recordRow(app, find, { campaigns, match, neighbours }) {
  const { collection, name, doubts, standsAlone } = find;
  const { type, inHub, parent } = COLLECTIONS[collection];
  const id = match?.id ?? idOf(find, campaigns);
  const isStored = Boolean(match || app.records.find(collection, id));
  const hasNamesake = !find.embedded && name !== UNNAMED && neighbours(find, campaigns).has(fold(name));
  const status = isStored ? 'stored' : hasNamesake ? 'namesake' : 'new';
  const isLinked =
    standsAlone && inHub && !parent && (!match || linksLibraryEntries(COLLECTIONS[collection]));
  const linkTo = isLinked ? campaigns.filter((campaign) => !findLink(app, campaign.id, type, id)) : [];
  const canTake = !isStored || linkTo.length > 0;
  const ticked = standsAlone && status !== 'namesake';
  return {
    id,
    collection,
    name,
    find,
    doubts,
    campaigns: parent ? campaigns : linkTo,
    status,
    linkTo,
    canTake,
    ticked,
    needs: [],
  };
}

/** Two files called "Compendium" can share the SRD and little else, so one common entry proves nothing. */
function holdsMostOf({ books }, book, { entries }) {
  const names = new Set(entries.map(({ name }) => name));
  const rows = books.rowsOf(book);
  return rows.filter(({ name }) => names.has(name)).length > rows.length * KEPT_BY_A_NEW_PRINTING;
}

/** A book of the same name is an earlier printing if the file has nearly all of it, or a restore left only its name. */
function bookRow({ records, library }, find) {
  const { id } = find.record;
  const here = library.books.here();
  const stored = records.get('books', id);
  const isEarlier = (book) =>
    book.name === find.name && (!here.has(book.id) || holdsMostOf(library, book, find));
  const replaces = stored ? undefined : records.all('books').find(isEarlier);
  const isTaken = (name) => records.all('books').some((book) => book !== replaces && book.name === name);
  let name = stored?.name ?? find.name;
  for (let number = 2; !stored && isTaken(name); number += 1) name = `${find.name} (${number})`;
  const status = stored && here.has(id) ? 'stored' : 'new';
  const rest = { doubts: [], campaigns: [], linkTo: [], needs: [], ticked: true };
  return { id, collection: 'books', name, find, status, replaces, canTake: status === 'new', ...rest };
}

/** Says which record each member of a group is: a boss card from the files, or an entry of the library. */
function resolveMembers(app, group, { finds, matches }, rowOf) {
  const edition = group.campaigns[0]?.editionOverride ?? editionFor(app, null);
  const inFiles = (name) => finds.find((find) => find.type === 'monster' && fold(find.name) === fold(name));
  group.members = group.find.members.map(({ qty, ...given }) => {
    const monster = given.monster ?? inFiles(given.name);
    const name = monster?.name ?? given.name;
    const namesakes = monster ? [] : matches.get(name);
    const match = matches.get(monster) ?? namesakes.find((row) => row.edition === edition) ?? namesakes[0];
    const monsterId = match?.id ?? (monster?.book && monster.indexRow.id);
    const card = monsterId ? undefined : rowOf.get(monster);
    if (card && card.status !== 'stored' && group.status !== 'stored') group.needs.push(card);
    if (!card && !monsterId)
      group.doubts = [
        ...group.doubts,
        `No stat block was found for ${name}, so it is only named in the tactics.`,
      ];
    // A copy was matched figure for figure, so the campaign's edition must not swap it for its counterpart.
    const pin = matches.has(monster) ? monsterChoice(app, match, edition).edition : undefined;
    return { name, qty, monster, monsterId, bossId: card?.id, edition: pin };
  });
}

function dateNotes({ records, now }, rows) {
  const notes = rows.filter(({ collection }) => collection === 'notes');
  for (const id of new Set(notes.map(({ campaigns }) => campaigns[0].id))) {
    const own = notes.filter(({ campaigns }) => campaigns[0].id === id);
    const known = own.map(
      (row) =>
        records.get('notes', row.id)?.sessionDate ??
        (row.find.undated ? undefined : row.find.record.sessionDate),
    );
    const days = fillDays(known, dayBeforeNotes(records.children('notes', id) ?? [], nightOf(now())));
    own.forEach((row, at) => (row.day = days[at]));
  }
}

async function loadWhatIsCompared({ records, library }, finds, campaignsOf) {
  const collections = new Set(finds.map(({ collection }) => collection));
  for (const collection of collections) {
    const { index, loads } = COLLECTIONS[collection];
    if (index) await records.loadIndex(collection);
    if (loads !== 'byParent') continue;
    const campaigns = finds.filter((find) => find.collection === collection).flatMap(campaignsOf);
    for (const { id, isNew } of new Set(campaigns)) if (!isNew) await records.load(collection, id);
  }
  if (!collections.has('books')) return;
  await library.books.loadHere();
  for (const type of ENTRY_TYPES) await library.books.loadList(type);
}

/** Sets what was `parsed` beside what the phone has. Resolves to `{ campaignId, campaigns, rows, skipped }`. */
export async function planBringIn(app, parsed, campaignId) {
  await app.records.flush();
  const campaignsOf = await placeFinds(app, parsed, campaignId);
  await loadWhatIsCompared(app, parsed.finds, campaignsOf);
  const neighbours = createNeighbours(app);
  const rowOf = new Map();
  for (const find of parsed.finds) {
    const match = parsed.matches.get(find);
    if (find.collection === 'books') rowOf.set(find, bookRow(app, find));
    else if (!find.book)
      rowOf.set(find, recordRow(app, find, { campaigns: campaignsOf(find), match, neighbours }));
  }
  // Several copies can equal one entry of the library.
  const rows = [...rowOf.values()].filter(createFirstOfEach());
  for (const row of rows) if (row.find.members) resolveMembers(app, row, parsed, rowOf);
  dateNotes(app, rows);
  const campaigns = [...new Set(parsed.finds.filter(goesInCampaign).flatMap(campaignsOf))];
  return { campaignId, campaigns, rows, skipped: parsed.skipped };
}

function createFirstOfEach() {
  const seen = new Set();
  return ({ id, linkTo }) => {
    const key = [id, ...linkTo.map((campaign) => campaign.id)].join();
    return !seen.has(key) && seen.add(key);
  };
}
