import { showDateTime } from '../dates';
import { COLLECTIONS } from '../kinds';

const SHOWN = 60;

/** A value from a file, short enough for a message. */
export const quoted = (text) => `“${text.length > SHOWN ? `${text.slice(0, SHOWN)}…` : text}”`;

/** "A, B and C". */
export const listed = (parts) => [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');

/** What the user calls a record, if it has a name. It may not be valid yet. */
export const nameOf = (record) =>
  [record?.name, record?.title].find((name) => typeof name === 'string' && name.trim());

export const datedFightName = (fight) => nameOf(fight) ?? `Fight of ${showDateTime(fight.createdAt)}`;

/** Points to one entry of a file's list, such as: character “Aria”. */
export function pointTo(collection, record, at) {
  const name = nameOf(record);
  return `${COLLECTIONS[collection].noun} ${name ? quoted(name) : `number ${at + 1}`}`;
}
