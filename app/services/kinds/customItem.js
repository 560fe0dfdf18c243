import { customItemKind } from '../../rules/kinds/customItem';
import { save } from '../../rules/records/changes';
import { checkForm } from '../../rules/records/forms';
import { capitalised, dotted } from '../../rules/text';
import { describeItem } from '../items';
import { linkOnCreate } from '../links';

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
    checkForm(customItemKind.schema, { ...values, attunementNote: values.attunementNote.trim() || null }),

  toChanges: (app, fields, target) => [
    save('customItems', { ...fields, id: target.id }),
    ...linkOnCreate(app, target, 'item'),
  ],
};

export const customItemType = {
  kind: customItemKind,
  form: customItemForm,
  ownNoun: 'custom item',
  ownPlural: 'custom items',
  icon: 'treasure-chest',
  editor: 'ItemEditor',
  viewer: 'ItemDetail',
  about: 'A magic item of your own can be linked and shared like any other.',
  hint: 'Keep track of magic items and who holds them.',

  summary: (_, item) => ({ facts: dotted(capitalised(item.rarity), item.type) }),

  searchText: ({ records }, entry) => [
    describeItem(entry),
    entry.record?.type,
    entry.link.remark,
    records.get('customItems', entry.id)?.description,
  ],
};
