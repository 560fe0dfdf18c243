import { remove, save } from '../rules/records/changes';

const withoutKey = ({ records }, key) => records.settings().hiddenBooks.filter((other) => other !== key);

/** Takes a book, bundled or brought in, out of lists and searches, or puts it back. */
export const setBookHidden = (app, key, hidden) =>
  app.records.commit(() => [
    save('settings', { hiddenBooks: [...withoutKey(app, key), ...(hidden ? [key] : [])] }),
  ]);

/** What campaigns, groups and fights use from it stays. Its files go at the next launch. Resolves to the undo. */
export const removeBook = (app, id) =>
  app.records.commit(() => [remove('books', id), save('settings', { hiddenBooks: withoutKey(app, id) })]);

/** The books that a restore named but could not bring with it. Undefined until `library.books.loadHere`. */
export function missingBooks({ records, library }) {
  const books = records.all('books');
  const here = library.books.here();
  if (books.length === 0) return books;
  return here && books.filter(({ id }) => !here.has(id));
}
