import { toEntry } from '../rules/browse/entries';
import { ITEM_TYPES } from '../rules/items';
import { patch, save } from '../rules/records/changes';
import { checkForm } from '../rules/records/forms';
import { customItem, link } from '../rules/records/schemas';
import { fold } from '../rules/text';
import { bundledEntries } from './browse';
import { resolveEntry } from './editions';
import { linkOnCreate } from './links';

const customRows = new WeakMap();

const listedType = (type) => ITEM_TYPES.find((listed) => fold(listed) === fold(type)) ?? type;

/** A custom item in a bundled one's shape, with no edition. It keeps its identity while the record does. */
function customRow(record) {
  if (!customRows.has(record)) {
    const shape = { custom: true, source: 'custom', edition: null, counterpartId: null, typeNote: '' };
    customRows.set(record, { ...record, ...shape, type: listedType(record.type) });
  }
  return customRows.get(record);
}

/** The row of a custom item, or of a bundled one where `edition` is in force. Undefined if there is neither. */
export function itemRow(app, id, edition) {
  const record = app.records.get('customItems', id);
  return record ? customRow(record) : resolveEntry(app, 'item', id, edition);
}

export const itemEntries = (app, edition) => [
  ...app.records.all('customItems').map((record) => toEntry(customRow(record))),
  ...bundledEntries(app, 'item', edition),
];

export const customItemForm = {
  collection: 'customItems',

  toValues({ records }, { id }) {
    const stored = records.get('customItems', id);
    return {
      name: stored?.name ?? '',
      type: stored?.type ?? 'Wondrous Item',
      rarity: stored?.rarity ?? 'uncommon',
      attunement: stored?.attunement ?? false,
      attunementNote: stored?.attunementNote ?? '',
      description: stored?.description ?? '',
    };
  },

  validate: (values) =>
    checkForm(customItem, { ...values, attunementNote: values.attunementNote.trim() || null }),

  toChanges: (app, fields, target) => [
    save('customItems', { ...fields, id: target.id }),
    ...linkOnCreate(app, target, 'item'),
  ],
};

/** Who holds a linked item, and the private remark. Its target's `id` is the link's key. */
export const holdingForm = {
  collection: 'links',

  toValues({ records }, { id }) {
    const { holder, remark } = records.get('links', id);
    return { holder, remark };
  },

  validate({ holder, remark }) {
    const values = { entityType: 'item', entityId: 'any', holder: holder.trim(), remark };
    const { value, errors } = checkForm(link, values);
    return errors ? { errors } : { value: { holder: value.holder, remark: value.remark } };
  },

  toChanges: (_, fields, { id }) => [patch('links', id, fields)],
};
