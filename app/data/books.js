import { logError } from '../platform/errorLog';
import { bookEntriesIn, bookEntryCopy, ENTRY_TYPES, isBookEntryId } from '../rules/books';
import { kindOfLibraryType } from '../rules/kinds';
import { put } from '../rules/records/changes';
import { upgradeRecord } from '../rules/records/upgrade';
import { weakMemo } from '../rules/weakMemo';
import { listBooks, listStoredIds, removeBooks, writeBook } from './books/bookFiles';
import { fromBook, openBookTable } from './books/bookTable';
import { createQueue } from './queue';

const NONE = [];

/** The whole entry in a `bookEntries` record. It serves as its row too. */
const entryOf = weakMemo((copy) => {
  const type = ENTRY_TYPES.find((each) => copy[each]);
  const { collection, library } = kindOfLibraryType(type);
  const record = upgradeRecord(collection, { ...copy[type], id: copy.id });
  return fromBook(library.toEntry(record), { id: copy.bookId, name: copy.bookName });
});

/** An entry that several books share is one row, the first's, with all their ids as its `sources`. */
function joinRows(tables) {
  if (tables.length === 1) return tables[0].rows;
  const rows = new Map();
  for (const row of tables.flatMap((table) => table.rows)) {
    const first = rows.get(row.id);
    rows.set(row.id, first ? { ...first, sources: [...(first.sources ?? [first.source]), row.source] } : row);
  }
  return [...rows.values()];
}

/**
 * The books that the user brought in, as a provider of the library. A `books` record says that a book is wanted,
 * and its files that it is here. An entry that some record uses is found without them, from its copy.
 */
export function createBooks({ records, files, now }) {
  const enqueue = createQueue();
  /** "type bookId" → its table, or null if the book's files are not here. */
  const tables = new Map();
  const loaded = new Map();
  const written = new Set();
  const lists = {};
  let here;

  const booksWith = (type) => records.all('books').filter((book) => book[`${type}s`] > 0);
  const tableOf = (type, book) => tables.get(`${type} ${book.id}`);
  const tableWith = (type, id) =>
    booksWith(type)
      .map((book) => tableOf(type, book))
      .find((table) => table?.find(id));

  function setHere(id, isHere) {
    here = new Set(here);
    here[isHere ? 'add' : 'delete'](id);
    for (const type of ENTRY_TYPES) tables.delete(`${type} ${id}`);
  }

  async function openTable(type, book) {
    try {
      return here.has(book.id) ? await openBookTable(files, book, type) : null;
    } catch (error) {
      // A damaged book must not take the bundled lists with it. As a missing one, it can be brought in again.
      logError(error, 'opening a book');
      setHere(book.id, false);
      return null;
    }
  }

  /** Runs work on the files in turn, and has screens look again. */
  const withFiles = (work) =>
    enqueue(async () => {
      here ??= await listBooks(files);
      await work?.();
      records.refresh();
    });

  async function loadList(type) {
    const unopened = () => booksWith(type).filter((book) => tableOf(type, book) === undefined);
    if (unopened().length === 0) return;
    await withFiles(async () => {
      for (const book of unopened()) tables.set(`${type} ${book.id}`, await openTable(type, book));
    });
  }

  function storedCopy(type, id) {
    const copy = records.get('bookEntries', id);
    return copy?.[type] ? copy : undefined;
  }

  async function copyOf(type, id) {
    if (storedCopy(type, id)) return storedCopy(type, id);
    await loadList(type);
    const table = tableWith(type, id);
    if (table && loaded.get(id)?.bookId !== table.book.id) {
      loaded.set(id, bookEntryCopy(table.book, type, await table.read(id)));
    }
    return table && loaded.get(id);
  }

  return {
    loadList,

    /** The rows of the books that are not `hidden`. */
    list(type, hidden) {
      const shown = booksWith(type).filter(({ id }) => !hidden.includes(id));
      const open = shown.map((book) => tableOf(type, book));
      if (open.length === 0) return NONE;
      if (open.includes(undefined)) return undefined;
      const known = lists[type]?.open;
      if (known?.length !== open.length || open.some((table, at) => table !== known[at])) {
        lists[type] = { open, rows: joinRows(open.filter(Boolean)) };
      }
      return lists[type].rows;
    },

    /** One book's rows, of the types that have been listed. */
    rowsOf: (book) => ENTRY_TYPES.flatMap((type) => tableOf(type, book)?.rows ?? NONE),

    find(type, id) {
      if (!isBookEntryId(id)) return undefined;
      const copy = storedCopy(type, id);
      return tableWith(type, id)?.find(id) ?? (copy && entryOf(copy));
    },

    async load(type, id) {
      const copy = isBookEntryId(id) ? await copyOf(type, id) : undefined;
      return copy && entryOf(copy);
    },

    /** The ids of the books whose files are on this phone, or undefined until `loadHere`. */
    here: () => here,
    loadHere: () => withFiles(),

    /** Writes a book's files. It shows once its record is stored. A failure leaves none of them. */
    write: (id, entries, step) =>
      withFiles(async () => {
        written.add(id);
        try {
          await writeBook(files, id, entries, step);
        } catch (error) {
          await removeBooks(files, (other) => other === id).catch((next) =>
            logError(next, 'removing a book'),
          );
          throw error;
        }
        setHere(id, true);
      }),

    /** The id of each book that has any file here, whole or not. */
    storedIds: () => enqueue(() => listStoredIds(files)),

    /** Deletes the files that no record wants, except the `spared` books' and those written since launch. */
    sweep: (spared) =>
      enqueue(async () => {
        const isUnwanted = (id) => !records.get('books', id) && !written.has(id) && !spared.includes(id);
        await removeBooks(files, isUnwanted);
        for (const id of here ?? []) if (isUnwanted(id)) setHere(id, false);
      }),

    /** The changes, and a copy of each book entry that they are the first to use. */
    async withCopies(changes) {
      if (records.all('books').length === 0) return changes;
      const used = changes.flatMap((change) => bookEntriesIn(change.record ?? change.fields ?? null));
      const copies = new Map();
      for (const { type, id } of used) {
        const copy = !copies.has(id) && !records.get('bookEntries', id) && (await copyOf(type, id));
        if (copy) copies.set(id, put('bookEntries', { ...copy, updatedAt: now() }));
      }
      return [...copies.values(), ...changes];
    },
  };
}
