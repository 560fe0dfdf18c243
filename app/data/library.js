import { createCatalogue } from './catalogue';
import { createOwnEntries } from './ownEntries';

/**
 * Every 'monster', 'item' or 'spell', bundled or the user's own, in one shape. A row has the index fields,
 * and an own one is `custom`. A provider has `list`, `find` and `load`, and `loadList` if its rows must be read first.
 */
export function createLibrary(content, records) {
  const providers = [createOwnEntries(records), createCatalogue(content)];
  const joined = {};

  const providerOf = (type, id) => providers.find((provider) => provider.find(type, id));

  return {
    isStarter: content.kind === 'starter',
    /** The bundled books. */
    sources: content.sources,
    loadAttribution: async () => (await content.attribution()).default,

    loadList: (type) => Promise.all(providers.map((provider) => provider.loadList?.(type))),

    /** Every row, or undefined until `loadList` is done. It keeps its identity until one of them changes. */
    list(type) {
      const lists = providers.map((provider) => provider.list(type));
      if (!lists.every(Boolean)) return undefined;
      if (lists.some((list, at) => list !== joined[type]?.lists[at])) {
        joined[type] = { lists, rows: [].concat(...lists) };
      }
      return joined[type].rows;
    },

    /** A row at once. An own one is found if it has been listed or loaded, or if another record refers to it. */
    find: (type, id) => providerOf(type, id)?.find(type, id),

    /** The whole entry, or undefined. */
    async load(type, id) {
      const known = providerOf(type, id);
      const entries = await Promise.all((known ? [known] : providers).map((each) => each.load(type, id)));
      return entries.find(Boolean);
    },
  };
}
