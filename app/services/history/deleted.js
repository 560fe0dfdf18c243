import { entryContextOf } from '../../data/history';
import { refile } from '../../data/history/deletions';
import { readDeletions } from '../../data/history/deletionStorage';
import { countOf } from '../../rules/backup/format';
import { standsAlone, versionedFields } from '../../rules/history/tracked';
import { showValue } from '../../rules/history/wording';
import { COLLECTIONS } from '../../rules/kinds';
import { fieldLabel } from '../../rules/records/labels';
import { capitalised } from '../../rules/text';
import { RECORD_TYPES } from '../kinds';
import { namesIn, titleOf } from './names';

const ICONS = {
  campaigns: 'map-outline',
  characters: 'account',
  encounters: 'sword-cross',
  links: 'link-variant-off',
  drafts: 'pencil',
};

/** The collection whose form a draft was typed in. */
const draftedIn = (draftId) => draftId.slice(0, draftId.indexOf(':'));

function whatItWas({ collection, key, head, counts }, nameOfId) {
  if (collection === 'drafts') return `Unfinished ${COLLECTIONS[draftedIn(key)].noun}`;
  const { noun, parent } = COLLECTIONS[collection];
  const owner = parent && nameOfId(head[parent.field]);
  if (collection === 'links') return `Unlinked from ${owner}`;
  const contents = Object.entries(counts)
    .filter(([name]) => COLLECTIONS[name] && !COLLECTIONS[name].local)
    .map(([name, count]) => countOf(name, count));
  return [capitalised(noun), owner && `in ${owner}`, contents.length > 0 && `with ${contents.join(', ')}`]
    .filter(Boolean)
    .join(' ');
}

/** Puts a copy of a draft in Recently deleted, for a row that is about to leave it. */
export const keepDeletedDraft = (app, record) =>
  app.records.commit(async (tx) => {
    await refile(tx, { rows: [{ collection: 'drafts', record }], places: [] }, entryContextOf(app, 'edit'));
    return [];
  });

/** Recently deleted, latest first: `{ id, collection, at, source, icon, title, detail }`. */
export const listDeleted = (app) =>
  app.records.read(async (tx) => {
    const rows = (await tx.index('deletions')).filter(({ collection }) => COLLECTIONS[collection]);
    const nameOfId = await namesIn(
      app,
      tx,
      rows.map(({ head }) => head),
    );
    return rows.reverse().map((row) => {
      const { id, collection, key, at, source, head } = row;
      return {
        ...{ id, collection, at, source },
        icon: RECORD_TYPES[COLLECTIONS[collection].type]?.icon ?? ICONS[collection] ?? 'delete-outline',
        title: titleOf(collection, { ...head, id: key }, nameOfId),
        detail: whatItWas(row, nameOfId),
      };
    });
  });

function fieldsOf({ collection, record }) {
  if (collection !== 'drafts')
    return versionedFields(collection).map((field) => [collection, field, record[field]]);
  return Object.entries(record.values).map(([field, value]) => [draftedIn(record.id), field, value]);
}

/** What a deletion holds, to read before restoring it: `{ label, text }` for its fields, then for what went with it. */
export const readDeleted = (app, id) =>
  app.records.read(async (tx) => {
    const [deletion] = await readDeletions(tx, [id]);
    if (!deletion) return [];
    const [first, ...others] = deletion.rows;
    const listed = others.filter(({ collection }) => !COLLECTIONS[collection].local);
    const links = listed.filter(({ collection }) => standsAlone(collection)).map(({ record }) => record);
    const nameOfId = await namesIn(app, tx, [first.record, links]);
    const fields = fieldsOf(first).map(([collection, field, value]) => ({
      label: fieldLabel(collection, field),
      text: showValue(field, value, nameOfId),
    }));
    // A record's own links are told apart by their campaigns, and a campaign's by what they link.
    const nameOfRow = ({ collection, record }) =>
      record.entityId === deletion.key ? nameOfId(record.campaignId) : titleOf(collection, record, nameOfId);
    const lists = [...new Set(listed.map(({ collection }) => collection))].map((name) => ({
      label: capitalised(COLLECTIONS[name].plural),
      text: listed
        .filter(({ collection }) => collection === name)
        .map(nameOfRow)
        .join('\n'),
    }));
    return [...fields, ...lists].filter(({ text }) => text.trim());
  });
