import { createBooks } from './data/books';
import { createLibrary } from './data/library';
import { openRecords } from './data/records';

/** Everything that services and stores work with. The clock, ids, dice and files are passed in. */
export async function createApp({ repository, content, now, newId, die, files, yieldToUi }) {
  const made = new Map();
  const records = await openRecords(repository, now, newId);
  const books = createBooks({ records, files, now });
  /** A book is in no backup, so whatever starts to use one of its entries stores a copy in the same transaction. */
  const commit = (plan, ...options) =>
    records.commit(
      async (tx) => books.withCopies(typeof plan === 'function' ? await plan(tx) : plan),
      ...options,
    );
  const app = {
    records: { ...records, commit },
    library: createLibrary(content, records, books),
    now,
    newId,
    die,
    files,
    yieldToUi,
    /** This app's one instance of a store, made when first asked for. */
    singleton(create) {
      if (!made.has(create)) made.set(create, create(app));
      return made.get(create);
    },
  };
  return app;
}
