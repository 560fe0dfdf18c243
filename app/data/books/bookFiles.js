import { strFromU8, strToU8 } from 'fflate';
import { ENTRY_TYPES } from '../../rules/books';

// A book is files in the place 'books', which Android's backup leaves out. For each type it has an index and
// numbered shards of one JSON record a line. An empty marker is written last, so half a book counts as none.

const PLACE = 'books';
const SHARD_SIZE = 128;
const MARKER = 'complete';
const LINE_BREAK = 10;

const bookIdOf = (fileName) => fileName.split('.')[0];

function joinLines(lines) {
  const bytes = new Uint8Array(lines.reduce((sum, line) => sum + line.length + 1, 0));
  let at = 0;
  for (const line of lines) {
    bytes.set(line, at);
    bytes[at + line.length] = LINE_BREAK;
    at += line.length + 1;
  }
  return bytes;
}

/**
 * `entries` are `{ type, indexRow, bytes }`, with each record as UTF-8 JSON. `step(fraction)` is awaited
 * between files, and stops the work by rejecting.
 */
export async function writeBook(files, id, entries, step) {
  let done = 0;
  for (const type of ENTRY_TYPES) {
    const own = entries.filter((entry) => entry.type === type);
    for (let at = 0; at < own.length; at += SHARD_SIZE) {
      const lines = own.slice(at, at + SHARD_SIZE).map(({ bytes }) => bytes);
      await files.write(PLACE, `${id}.${type}.${at / SHARD_SIZE}`, joinLines(lines));
      await step((done += lines.length) / entries.length);
    }
    const fields = Object.keys(own[0]?.indexRow ?? { id: null });
    const columns = fields.map((field) => [field, own.map(({ indexRow }) => indexRow[field])]);
    await files.write(PLACE, `${id}.${type}`, strToU8(JSON.stringify(Object.fromEntries(columns))));
  }
  await files.write(PLACE, `${id}.${MARKER}`, new Uint8Array());
}

/** The ids of the books that are whole on this phone. */
export async function listBooks(files) {
  const names = (await files.list(PLACE)).map(({ name }) => name);
  return new Set(names.filter((name) => name.endsWith(`.${MARKER}`)).map(bookIdOf));
}

export const listStoredIds = async (files) => [
  ...new Set((await files.list(PLACE)).map(({ name }) => bookIdOf(name))),
];

/** A list of values for each index field. */
export const readBookIndex = async (files, id, type) =>
  JSON.parse(strFromU8(await files.read(PLACE, `${id}.${type}`)));

/** The record at a position of the index. */
export async function readBookRecord(files, id, type, position) {
  const shard = await files.read(PLACE, `${id}.${type}.${Math.floor(position / SHARD_SIZE)}`);
  let from = 0;
  for (let line = 0; line < position % SHARD_SIZE; line += 1) from = shard.indexOf(LINE_BREAK, from) + 1;
  return JSON.parse(strFromU8(shard.subarray(from, shard.indexOf(LINE_BREAK, from))));
}

/** Deletes the files of each book that `isUnwanted(id)` names, markers first. */
export async function removeBooks(files, isUnwanted) {
  const names = (await files.list(PLACE))
    .map(({ name }) => name)
    .filter((name) => isUnwanted(bookIdOf(name)));
  const isMarker = (name) => name.endsWith(`.${MARKER}`);
  for (const name of [...names.filter(isMarker), ...names.filter((each) => !isMarker(each))]) {
    await files.remove(PLACE, name);
  }
}
