import { describeError } from './describeError';

const PLACE = 'logs';
const NAME = 'errors.txt';
const ENTRIES_KEPT = 50;

let entries = [];
let files = null;
let writing = false;
const listeners = new Set();

/** Starts at once, as the app may be about to stop. A log that cannot be written stays in memory for the next try. */
async function persist() {
  if (!files || writing) return;
  writing = true;
  for (let written; written !== entries;) {
    written = entries;
    await files.write(PLACE, NAME, new TextEncoder().encode(written.join('\n\n'))).catch(() => {});
  }
  writing = false;
}

function setEntries(next) {
  entries = next.slice(0, ENTRIES_KEPT);
  // Later, because an error can be logged while React is drawing.
  Promise.resolve().then(() => listeners.forEach((listener) => listener()));
}

const withoutTime = (entry) => entry.slice(entry.indexOf(' '));

/** Keeps an unexpected error. `doing` is fixed text that says where. A repeat replaces its earlier entry. */
export function logError(error, doing) {
  const entry = `${new Date().toISOString()} ${doing}\n${describeError(error)}`;
  setEntries([entry, ...entries.filter((earlier) => withoutTime(earlier) !== withoutTime(entry))]);
  persist();
}

/** The log's entries, newest first. It is a file of its own, since the database may be what failed. */
export const errorLog = {
  get: () => entries,

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  clear() {
    setEntries([]);
    return persist();
  },

  /** Reads what earlier launches left in `deviceFiles`, and keeps the log there from now on. */
  async keepIn(deviceFiles) {
    // There is no file until the first error.
    const earlier = await deviceFiles.read(PLACE, NAME).then(
      (bytes) => new TextDecoder().decode(bytes),
      () => '',
    );
    const unwritten = entries.length > 0;
    files = deviceFiles;
    setEntries([...entries, ...earlier.split('\n\n').filter(Boolean)]);
    if (unwritten) await persist();
  },
};
