import { weakMemo } from '../rules/weakMemo';
import { createCatalogue } from './catalogue';
import { createOwnEntries } from './ownEntries';

const asSource = ({ id, name, monsters, items, spells }) => ({
  key: id,
  title: name,
  short: name,
  monsters,
  items,
  spells,
  broughtIn: true,
});

/**
 * Every 'monster', 'item' or 'spell' in one shape: bundled, from a book that was brought in, or the user's own.
 * A row has the index fields, and an own one is `custom`. A provider has `list(type, hidden)`, `find` and `load`,
 * and `loadList` if its rows must be read first.
 */
export function createLibrary(content, records, books) {
  const providers = [createOwnEntries(records), createCatalogue(content), books];
  const joined = {};

  const hidden = () => records.settings().hiddenBooks;
  const sourcesWith = weakMemo((stored) => [...content.sources, ...stored.map(asSource)]);
  const providerOf = (type, id) => providers.find((provider) => provider.find(type, id, hidden()));

  return {
    isStarter: content.kind === 'starter',
    /** The bundled books and those brought in, hidden or not. It keeps its identity until one comes or goes. */
    get sources() {
      return sourcesWith(records.all('books'));
    },
    loadAttribution: async () => (await content.attribution()).default,
    books,

    loadList: (type) => Promise.all(providers.map((provider) => provider.loadList?.(type))),

    /**
     * Every row but those of hidden books, or undefined until `loadList` is done.
     * It keeps its identity until one of them changes.
     */
    list(type) {
      const lists = providers.map((provider) => provider.list(type, hidden()));
      if (!lists.every(Boolean)) return undefined;
      if (lists.some((list, at) => list !== joined[type]?.lists[at])) {
        joined[type] = { lists, rows: [].concat(...lists) };
      }
      return joined[type].rows;
    },

    /**
     * A row at once, even of a hidden book. One that is not bundled is found if it has been listed or loaded,
     * or if another record refers to it.
     */
    find: (type, id) => providerOf(type, id)?.find(type, id, hidden()),

    /** The whole entry, or undefined. */
    async load(type, id) {
      const known = providerOf(type, id);
      const entries = await Promise.all((known ? [known] : providers).map((each) => each.load(type, id)));
      return entries.find(Boolean);
    },
  };
}
