/**
 * The repository has two forms with one contract:
 *   list(collection, parentId?)   records, oldest first
 *   get(collection, key)          a record or undefined
 *   upsert(collection, records)
 *   delete(collection, keys)
 *   clear(collection)             deletes every record; only inside a transaction
 *   tally(collection)             [{ parentId, count, latest }], without reading the records
 *   transaction(work)             gives `work` the methods above; all of it is stored, or none
 * Calls run one at a time, in the order they were made.
 */
export { createMemoryRepository } from './repository/memory';
export { NewerDatabase } from './repository/migrations';
export { openSqliteRepository } from './repository/sqlite';
