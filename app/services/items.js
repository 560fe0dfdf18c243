import { withRenamed } from '../rules/items/holders';
import { disguiseOf, unidentified } from '../rules/items/itemCard';
import { COLLECTIONS } from '../rules/kinds';
import { linkKey } from '../rules/kinds/link';
import { patch } from '../rules/records/changes';
import { checkForm } from '../rules/records/forms';
import { capitalised, dotted, fold, sortBy } from '../rules/text';
import { campaignsUsing, linksOf } from './links';

/** One of a hub's items, as a line of detail. */
export const describeItem = ({ record, link }) =>
  dotted(
    record ? capitalised(record.rarity) : `${link.entityId} is not in this app’s catalogue`,
    link.holder && `held by ${link.holder}`,
  );

/** The whole item that a disguised one passes for, from its own book or edition if it can be. */
export async function guiseOf({ library }, item) {
  const name = fold(disguiseOf(item).posesAs ?? '');
  await library.loadList('item');
  const namesakes = library.list('item').filter((row) => row.id !== item.id && fold(row.name) === name);
  const [row] = sortBy(
    namesakes,
    (each) => Number(each.source !== item.source) + Number(each.edition !== item.edition),
  );
  return row ? library.load('item', row.id) : unidentified(item);
}

/** Who holds a linked item, and the private remark. Its target's `id` is the link's key. */
export const holdingForm = {
  collection: 'links',

  toValues({ records }, { id }) {
    const { holder, remark } = records.get('links', id);
    return { holder, remark };
  },

  validate({ holder, remark }) {
    const values = { entityType: 'item', entityId: 'any', holder: holder.trim(), remark };
    const { value, errors } = checkForm(COLLECTIONS.links.schema, values);
    return errors ? { errors } : { value: { holder: value.holder, remark: value.remark } };
  },

  toChanges: (_, fields, { id }) => [patch('links', id, fields)],
};

/** The changes that keep a party's items with them once its `characters` are stored under these names. */
export function renamingHolders(app, partyId, characters) {
  const renames = characters
    .map(({ id, name }) => ({ from: app.records.get('characters', id)?.name ?? name, to: name }))
    .filter(({ from, to }) => from !== to);
  if (renames.length === 0) return [];
  return campaignsUsing(app, 'party', partyId)
    .flatMap(({ id }) => linksOf(app, id, 'item'))
    .map((link) => patch('links', linkKey(link), { holder: withRenamed(link.holder, renames) }));
}
