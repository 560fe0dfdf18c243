import { withRenamed } from '../rules/items/holders';
import { COLLECTIONS } from '../rules/kinds';
import { linkKey } from '../rules/kinds/link';
import { patch } from '../rules/records/changes';
import { checkForm } from '../rules/records/forms';
import { capitalised, dotted } from '../rules/text';
import { campaignsUsing, linksOf } from './links';

/** One of a hub's items, as a line of detail. */
export const describeItem = ({ record, link }) =>
  dotted(
    record ? capitalised(record.rarity) : `${link.entityId} is not in this app’s catalogue`,
    link.holder && `held by ${link.holder}`,
  );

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
