import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { COLLECTIONS, KINDS } from '../kinds';
import { counted, dotted, sortBy } from '../text';

export const FORMAT = 'gm-toolkit-backup';
export const VERSION = 1;

/** The collections that a backup holds as lists, parents first. `settings` is its one single record. */
export const LISTS = Object.keys(COLLECTIONS).filter(
  (name) => !COLLECTIONS[name].local && name !== 'settings',
);

export const eachList = (make) => Object.fromEntries(LISTS.map((name) => [name, make(name)]));

export const envelope = (data, exportedAt) => ({ format: FORMAT, version: VERSION, exportedAt, data });

export const backupName = (instant) => `${FORMAT}-${format(parseISO(instant), 'yyyy-MM-dd-HHmmss')}.json`;

/** What a summary counts. A snapshot's name holds the counts in this order, so a kind's position never changes. */
const SUMMED = sortBy(
  KINDS.filter((kind) => kind.countPosition !== undefined),
  (kind) => kind.countPosition,
).map((kind) => kind.collection);

export const countOf = (collection, count) =>
  counted(count, COLLECTIONS[collection].noun, COLLECTIONS[collection].plural);

export const countsOf = (data) => SUMMED.map((name) => data[name].length);

export const describeCounts = (counts) =>
  dotted(...SUMMED.map((name, at) => counts[at] > 0 && countOf(name, counts[at]).replace(' ', '\u00a0'))) ||
  'No records';

export const megabytes = (bytes) => `${Math.round(bytes / 100_000) / 10} MB`;

/** A backup's JSON in pieces, one record a line, so that a large one can be written a little at a time. */
export function* jsonPieces({ data: { settings, ...lists }, ...head }) {
  yield `${JSON.stringify(head).slice(0, -1)},"data":{`;
  for (const [name, records] of Object.entries(lists)) {
    yield `\n"${name}":[`;
    for (let at = 0; at < records.length; at += 1) yield `${at ? ',' : ''}\n${JSON.stringify(records[at])}`;
    yield '],';
  }
  yield `\n"settings":${JSON.stringify(settings)}}}\n`;
}
