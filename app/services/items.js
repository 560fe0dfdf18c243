import {
  disguiseOf,
  hasCurse,
  unidentified,
  withInnocentName,
  withOpenHeading,
} from '../rules/items/itemCard';
import { COLLECTIONS } from '../rules/kinds';
import { patch } from '../rules/records/changes';
import { checkForm } from '../rules/records/forms';
import { capitalised, dotted, fold, sortBy } from '../rules/text';

/** One of a hub's items, as a line of detail. */
export const describeItem = ({ record, link }) =>
  dotted(
    record ? capitalised(record.rarity) : `${link.entityId} is not in this app’s catalogue`,
    link.holder && `held by ${link.holder}`,
  );

/** What an item seems to be: itself, or the whole item that it passes for, from its own book or edition if it can be. */
export async function guiseOf({ library }, item) {
  const disguise = disguiseOf(item);
  if (!disguise) return item;
  const name = fold(disguise.posesAs ?? '');
  await library.loadList('item');
  const namesakes = library.list('item').filter((row) => row.id !== item.id && fold(row.name) === name);
  const [row] = sortBy(
    namesakes,
    (each) => Number(each.source !== item.source) + Number(each.edition !== item.edition),
  );
  if (row) return library.load('item', row.id);
  return disguise.isSure ? unidentified(item) : item;
}

/** What players are told that an item is called, which is the name on its card. */
export async function nameForPlayers(app, item) {
  const seen = withOpenHeading(await guiseOf(app, item));
  return (hasCurse(seen) ? withInnocentName(seen) : seen).name;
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
