import { missingBooks } from '../../services/books';
import { useOnDemand } from '../useRecords';

const NONE = [];

const loadHere = ({ library }) => library.books.loadHere();

/** The books that a backup named, and whose files are not on this phone. */
export const useMissingBooks = () => useOnDemand((_, app) => missingBooks(app), loadHere) ?? NONE;
