/**
 * The repository has two forms with one contract:
 *   list(collection, parentId?)   records; those of one parent come oldest first
 *   get(collection, key)          a record or undefined
 *   upsert(collection, records)
 *   delete(collection, keys)
 *   tally(collection)             [{ parentId, count, latest }], without reading the records
 *   transaction(work)             all of `work` is stored, or none. It is given the methods above, and:
 *     clear(collection)             deletes every record
 *     listEach(collections)         several lists in one read
 *     getMany(collection, keys)     the records that exist under these keys
 *     index(collection, keys?)      the index fields of a large kind's records
 *     dump(collection)              its records as stored, unparsed, for a backup (see `dump.js`)
 *     asStored                      the same methods, without the upgrade
 * Every record that is read is upgraded to today's shape. Calls run one at a time, in the order they were made.
 */
export { createMemoryRepository } from './repository/memory';
export { NewerDatabase } from './repository/migrations';
export { openSqliteRepository } from './repository/sqlite';
