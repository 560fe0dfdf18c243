import * as f from '../records/fields';

const schema = f.record({
  id: f.id(),
  name: f.name(),
  monsters: f.count('Monsters'),
  items: f.count('Items'),
  spells: f.count('Spells'),
  updatedAt: f.updatedAt,
});

/** A large file that was brought in. Its entries are in files outside every backup, which holds only this. */
export const bookKind = { collection: 'books', schema, noun: 'book', plural: 'books', unversioned: true };

/** A copy of a book's entry that another record uses, under its library type, so that backups have it. */
export const bookEntryKindFor = (libraryKinds) => ({
  collection: 'bookEntries',
  schema: f.record({
    id: f.id(),
    name: f.name(),
    bookId: f.id('Book'),
    bookName: f.name('Book'),
    ...Object.fromEntries(libraryKinds.map((kind) => [kind.library.type, f.orNull(kind.schema)])),
    updatedAt: f.updatedAt,
  }),
  noun: 'book entry',
  plural: 'book entries',
  unversioned: true,
});
