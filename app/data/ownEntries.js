import { KINDS } from '../rules/kinds';
import { weakMemo } from '../rules/weakMemo';

const NONE = [];

const asOwn = (entry) => ({ ...entry, custom: true, source: 'custom', counterpartId: null });

function shelfOf({ collection, library: { toRow, toEntry } }) {
  const rowOf = weakMemo((indexRow) => asOwn(toRow(indexRow)));
  return {
    collection,
    rowOf,
    rowsOf: weakMemo((indexRows) => indexRows.map(rowOf)),
    entryOf: weakMemo((record) => asOwn(toEntry(record))),
  };
}

/** The user's own records of each kind that has a `library`, as a provider of the library. */
export function createOwnEntries(records) {
  const shelves = new Map(
    KINDS.filter((kind) => kind.library).map((kind) => [kind.library.type, shelfOf(kind)]),
  );
  return {
    loadList: (type) => shelves.has(type) && records.loadIndex(shelves.get(type).collection),
    list(type) {
      const shelf = shelves.get(type);
      if (!shelf) return NONE;
      const indexRows = records.all(shelf.collection);
      return indexRows && shelf.rowsOf(indexRows);
    },
    find(type, id) {
      const shelf = shelves.get(type);
      const indexRow = shelf && records.find(shelf.collection, id);
      return indexRow && shelf.rowOf(indexRow);
    },
    async load(type, id) {
      const shelf = shelves.get(type);
      const [record] = shelf ? await records.loadWhole(shelf.collection, [id]) : [];
      return record && shelf.entryOf(record);
    },
  };
}
