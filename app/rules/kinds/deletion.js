import * as v from 'valibot';
import * as f from '../records/fields';

/** What the list shows, without reading the deleted records. `head` has those fields of the record that name it. */
const LISTED = ['collection', 'key', 'at', 'dayOfUse', 'source', 'head', 'counts'];

/** One line of Recently deleted: a record, with all that went with it. See `rules/history/deletions.js`. */
export const deletionKind = {
  collection: 'deletions',
  schema: f.record({
    ...f.localRecord.entries,
    ...Object.fromEntries(LISTED.map((field) => [field, v.any()])),
  }),
  index: LISTED,
  loads: 'never',
  local: true,
};
