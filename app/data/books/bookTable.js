import { indexFieldsOf, kindOfLibraryType } from '../../rules/kinds';
import { upgradeIndexRow, upgradeRecord } from '../../rules/records/upgrade';
import { readBookIndex, readBookRecord } from './bookFiles';

/** A row or a whole entry, as one of this book's. */
export const fromBook = (entry, { id, name }) => ({
  ...entry,
  source: id,
  bookName: name,
  counterpartId: null,
});

/** One book's entries of one type. The index is read now, and a record when it is asked for. */
export async function openBookTable(files, book, type) {
  const { collection, library } = kindOfLibraryType(type);
  const columns = await readBookIndex(files, book.id, type);
  const fields = indexFieldsOf(collection);
  const positions = new Map();
  const rows = columns.id.map((id, at) => {
    const stored = {};
    for (const field of fields) stored[field] = columns[field]?.[at];
    positions.set(id, at);
    return fromBook(library.toRow(upgradeIndexRow(collection, stored)), book);
  });
  return {
    book,
    rows,
    find: (id) => rows[positions.get(id)],
    read: async (id) =>
      upgradeRecord(collection, { ...(await readBookRecord(files, book.id, type, positions.get(id))), id }),
  };
}
