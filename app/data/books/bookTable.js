import { indexFieldsOf, kindOfLibraryType } from '../../rules/kinds';
import { upgradeIndexRow, upgradeRecord } from '../../rules/records/upgrade';
import { readBookIndex, readBookRecord } from './bookFiles';

/** Marks a new row or whole entry as one of this book's, in place, since a book has thousands. */
export const fromBook = (entry, { id, name }) =>
  Object.assign(entry, { source: id, bookName: name, counterpartId: null });

/** One book's entries of one type. The index is read now, and a record when it is asked for. */
export async function openBookTable(files, book, type) {
  const { collection, library } = kindOfLibraryType(type);
  const columns = await readBookIndex(files, book.id, type);
  const fields = indexFieldsOf(collection);
  const defaults = upgradeIndexRow(collection, Object.fromEntries(fields.map((field) => [field, null])));
  const positions = new Map();
  const rows = columns.id.map((id, at) => {
    const stored = {};
    for (const field of fields) stored[field] = columns[field]?.[at] ?? defaults[field];
    positions.set(id, at);
    return fromBook(library.toRow(stored), book);
  });
  return {
    book,
    rows,
    find: (id) => rows[positions.get(id)],
    read: async (id) =>
      upgradeRecord(collection, { ...(await readBookRecord(files, book.id, type, positions.get(id))), id }),
  };
}
