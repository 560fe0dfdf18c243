import { pageKind } from '../../rules/kinds/page';
import { save } from '../../rules/records/changes';
import { checkForm } from '../../rules/records/forms';
import { capitalised, splitList } from '../../rules/text';
import { PAGE_LOOKS } from './pageLooks';

const BLANK = { name: '', aliases: [], about: '', secret: '' };

/** The campaign's pages must be loaded before this opens. */
export const pageForm = {
  collection: 'pages',
  appendable: ['about', 'secret', 'aliases'],

  toValues({ records }, { id }) {
    const { name, aliases, about, secret } = records.get('pages', id) ?? BLANK;
    return { name, aliases: aliases.join('\n'), about, secret };
  },

  validate(values) {
    // One name a line, since a name may hold a comma.
    const { value, errors } = checkForm(pageKind.schema, {
      ...values,
      aliases: splitList(values.aliases, '\n'),
    });
    if (value) return { value };
    return {
      errors: Object.fromEntries(Object.entries(errors).map(([path, text]) => [path.split('.')[0], text])),
    };
  },

  toChanges: (_, fields, { id, campaignId, isNew }) => [
    save('pages', { ...fields, id, ...(isNew && { campaignId }) }),
  ],
};

export const pageType = {
  kind: pageKind,
  form: pageForm,
  icon: 'account-search',
  editor: 'PageEditor',
  viewer: 'Page',
  caption: (page) => capitalised(PAGE_LOOKS[page.field].noun),
  searchText: (_, { record }) => [record.about, record.secret, ...record.aliases],
};
