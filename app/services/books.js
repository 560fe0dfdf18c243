import { remove, save } from '../rules/records/changes';
import { weakMemo } from '../rules/weakMemo';

const withoutKey = ({ records }, key) => records.settings().hiddenBooks.filter((other) => other !== key);

/** Takes a book, bundled or brought in, out of lists and searches, or puts it back. */
export const setBookHidden = (app, key, hidden) =>
  app.records.commit(() => [
    save('settings', { hiddenBooks: [...withoutKey(app, key), ...(hidden ? [key] : [])] }),
  ]);

/** What campaigns, groups and fights use from it stays. Resolves to the undo. */
export const removeBook = (app, id) =>
  app.records.commit(() => [remove('books', id), save('settings', { hiddenBooks: withoutKey(app, id) })]);

const absentFrom = weakMemo((here) => weakMemo((books) => books.filter(({ id }) => !here.has(id))));

/** The books that a restore named but could not bring with it. Undefined until `library.books.loadHere`. */
export function missingBooks({ records, library }) {
  const books = records.all('books');
  const here = library.books.here();
  if (books.length === 0) return books;
  return here && absentFrom(here)(books);
}

/** Deletes the files of books that are gone, unless Recently deleted can still bring them back. */
export async function sweepBooks({ records, library }) {
  if ((await library.books.storedIds()).every((id) => records.get('books', id))) return;
  const deletions = await records.read((tx) => tx.index('deletions'));
  await library.books.sweep(
    deletions.filter(({ collection }) => collection === 'books').map(({ key }) => key),
  );
}
