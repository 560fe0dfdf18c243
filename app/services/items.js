import { COLLECTIONS } from '../rules/kinds';
import { patch } from '../rules/records/changes';
import { checkForm } from '../rules/records/forms';
import { capitalised, dotted } from '../rules/text';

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
