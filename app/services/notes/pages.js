// Changes to the pages of NPCs and places. Each takes a page's id or handle, and stores the page if it was not yet.
import { fingerprintOf } from '../../rules/bringIn/adding/fingerprint';
import { pick } from '../../rules/equal';
import { isBlank, withParagraph } from '../../rules/notes';
import { aboutOf, handleOf } from '../../rules/notes/names/directory';
import { nameKey } from '../../rules/notes/names/matching';
import { patch, remove, save } from '../../rules/records/changes';
import { name as nameSchema } from '../../rules/records/fields';
import { parseOrThrow } from '../../rules/records/forms';
import { Refusal } from '../../rules/refusal';
import { editionFor, monsterChoice, resolveEntry } from '../editions';
import { directoryOf, loadNames } from './names';

const NO_STAT_BLOCK = { monsterId: null, edition: null, bossId: null };

/** The id comes from the name, so that two phones that each add to one NPC make one page. */
function newRecord({ records }, campaignId, field, name) {
  let id = handleOf(field, name);
  do id = `page-${fingerprintOf([campaignId, id])}`;
  while (records.get('pages', id));
  return { id, campaignId, field, name, aliases: [], about: '', secret: '', ...NO_STAT_BLOCK };
}

/** Commits `plan(find, directory)`, where `find(id)` gives a `page` and its `record`. Resolves to the undo. */
async function change(app, campaignId, plan) {
  await app.records.flush();
  await loadNames(app, campaignId);
  return app.records.commit(() => {
    const directory = directoryOf(app, campaignId);
    function find(id) {
      const page = directory.pageAt(id);
      if (!page) throw new Refusal('That page is gone.');
      return { page, record: page.record ?? newRecord(app, campaignId, page.field, page.name) };
    }
    return plan(find, directory);
  });
}

/** Each name once, and not the page's own. */
function aliasesFor(name, others) {
  const byKey = new Map(others.map((other) => [nameKey(other), other]));
  byKey.delete(nameKey(name));
  return [...byKey.values()];
}

const namesOf = ({ spellings }) => spellings.map(({ name }) => name);

/** A page for a name that has none, or that shares another's only by being short for it. Resolves to its id. */
export async function createPage(app, campaignId, field, typed) {
  const name = parseOrThrow(nameSchema(), typed);
  await change(app, campaignId, (_, { pageAt }) => {
    const owner = pageAt(handleOf(field, name));
    if (owner && nameKey(owner.name) === nameKey(name)) return [];
    const left =
      owner?.record && patch('pages', owner.id, { aliases: aliasesFor(name, owner.record.aliases) });
    return [save('pages', newRecord(app, campaignId, field, name)), ...(left ? [left] : [])];
  });
  return directoryOf(app, campaignId).pageAt(handleOf(field, name)).id;
}

/** Stores a page as it reads now, for its editor. Resolves to the stored id. */
export async function storePage(app, campaignId, id) {
  await change(app, campaignId, (find, directory) => {
    const { page, record } = find(id);
    const aliases = aliasesFor(page.name, [...record.aliases, ...namesOf(page)]);
    return [
      save('pages', {
        ...record,
        aliases,
        about: isBlank(record.about) ? aboutOf(directory, page) : record.about,
      }),
    ];
  });
  return directoryOf(app, campaignId).pageAt(id).id;
}

/** The notes keep their words, so the old name stays as another name. */
export const renamePage = (app, campaignId, id, typed) =>
  change(app, campaignId, (find, { pageAt }) => {
    const name = parseOrThrow(nameSchema(), typed);
    const { page, record } = find(id);
    const owner = pageAt(handleOf(page.field, name));
    if (owner && owner !== page)
      throw new Refusal(`“${owner.name}” has that name. Use Merge to make them one.`);
    return [
      save('pages', { ...record, name, aliases: aliasesFor(name, [...record.aliases, ...namesOf(page)]) }),
    ];
  });

const both = (kept, added) => (isBlank(added) || kept.includes(added) ? kept : withParagraph(kept, added));

/** The page `id` takes in all that `otherId` has. It keeps its own name and, if it has one, its stat block. */
export const mergePages = (app, campaignId, id, otherId) =>
  change(app, campaignId, (find, directory) => {
    const [kept, other] = [find(id), find(otherId)];
    if (kept.page === other.page) return [];
    const { record } = kept;
    const isDescribed = !isBlank(record.about + other.record.about);
    const merged = {
      ...record,
      ...(!record.monsterId && !record.bossId && pick(other.record, Object.keys(NO_STAT_BLOCK))),
      aliases: aliasesFor(
        record.name,
        [kept, other].flatMap(({ page }) => [page.name, ...namesOf(page)]),
      ),
      about: isDescribed ? both(aboutOf(directory, kept.page), other.record.about) : '',
      secret: both(record.secret, other.record.secret),
    };
    return [save('pages', merged), remove('pages', other.record.id)];
  });

/** `row` is one of the library's monsters, which may be a boss, or null for none. */
export const setStatBlock = (app, campaignId, id, row) =>
  change(app, campaignId, (find) => {
    const chosen =
      row && (row.custom ? { bossId: row.id } : monsterChoice(app, row, editionFor(app, campaignId)));
    return [save('pages', { ...find(id).record, ...NO_STAT_BLOCK, ...chosen })];
  });

/** The library's row for what a stored page fights as. A boss's needs `records.loadWhole` first. */
export const statBlockOf = (app, { campaignId, monsterId, bossId, edition }) =>
  resolveEntry(app, 'monster', bossId ?? monsterId, editionFor(app, campaignId), edition);

/** What the notes say stays, and makes the page anew. */
export const deletePage = (app, campaignId, id) => change(app, campaignId, () => [remove('pages', id)]);
