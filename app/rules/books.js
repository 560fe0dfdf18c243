import { counted, dotted } from './text';

/** A file of more monsters, items and spells than this becomes a book. */
export const BOOK_ABOVE = 200;

export const ENTRY_TYPES = ['monster', 'item', 'spell'];

/** An entry's id comes from its content, so it is the same in any book and on any phone. */
export const bookEntryId = (type, fingerprint) => `book:${type}:${fingerprint}`;

export const isBookEntryId = (id) => typeof id === 'string' && id.startsWith('book:');

/** The book entries that a record names in any field, as `{ id, type }`. */
export const bookEntriesIn = (record) =>
  [...JSON.stringify(record).matchAll(/"(book:(monster|item|spell):[a-z\d]+)"/g)].map(([, id, type]) => ({
    id,
    type,
  }));

/** The `bookEntries` record for one of a book's entries. */
export const bookEntryCopy = (book, type, record) => ({
  id: record.id,
  name: record.name,
  bookId: book.id,
  bookName: book.name,
  [type]: record,
});

/** "408 monsters · 12 spells", for a book or a bundled source. */
export const describeBook = (book) =>
  dotted(...ENTRY_TYPES.map((type) => book[`${type}s`] > 0 && counted(book[`${type}s`], type)));
