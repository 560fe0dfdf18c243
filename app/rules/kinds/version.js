import * as f from '../records/fields';

/**
 * One line of History: `{ subject, collection, key, at, dayOfUse, source, values }`.
 * `values` are the fields that a change replaced or, if `unused`, those of a copy that was turned down.
 * An old version may hold a long value in `splices` instead. See `rules/history/`.
 */
export const versionKind = {
  collection: 'versions',
  schema: f.localRecord,
  listedBy: 'subject',
  loads: 'never',
  local: true,
};
