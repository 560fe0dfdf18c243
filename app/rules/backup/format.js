import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { fileName } from '../fileName';
import { COLLECTIONS, KINDS } from '../kinds';
import { counted, dotted, sortBy } from '../text';

export const FORMAT = 'gm-toolkit-backup';
export const VERSION = 1;

/** The collections that a backup holds as lists, parents first. `settings` is its one single record. */
export const LISTS = Object.keys(COLLECTIONS).filter(
  (name) => !COLLECTIONS[name].local && name !== 'settings',
);

export const eachList = (make) => Object.fromEntries(LISTS.map((name) => [name, make(name)]));

export function backupName(instant, campaign) {
  const time = format(parseISO(instant), 'yyyy-MM-dd-HHmmss');
  return `${FORMAT}-${campaign ? fileName(campaign, '-') : ''}${time}.json`;
}

/** What a summary counts. A snapshot's name holds the counts in this order, so a kind's position never changes. */
const SUMMED = sortBy(
  KINDS.filter((kind) => kind.countPosition !== undefined),
  (kind) => kind.countPosition,
).map((kind) => kind.collection);

export const countOf = (collection, count) =>
  counted(count, COLLECTIONS[collection].noun, COLLECTIONS[collection].plural);

/** `size` is the property in which each list has its count. */
export const countsOf = (lists, size = 'length') => SUMMED.map((name) => lists[name][size]);

export const describeCounts = (counts) =>
  dotted(...SUMMED.map((name, at) => counts[at] > 0 && countOf(name, counts[at]).replace(' ', '\u00a0'))) ||
  'No records';

export const megabytes = (bytes) => `${Math.round(bytes / 100_000) / 10} MB`;
