// A change is data. `records.commit` applies a list of them as one transaction.

/** Adds a record, or merges these fields into the stored one. `updatedAt` moves only if a field does. */
export const save = (collection, record) => ({ op: 'save', collection, record });

/** Like `save`, but does nothing if the record is gone. */
export const patch = (collection, key, fields) => ({ op: 'patch', collection, key, fields });

/** Stores a record exactly as given, `updatedAt` included. Over one that `mergesWhole`, it counts as an edit. */
export const put = (collection, record) => ({ op: 'put', collection, record });

/**
 * Deletes a record, its draft and its children, and takes it out of whatever refers to it.
 * It goes to Recently deleted, unless it is of a `local` kind or part of a fight.
 */
export const remove = (collection, key) => ({ op: 'remove', collection, key });

/** Like `remove`, for a draft that the user gives up. It goes to Recently deleted too. */
export const discard = (collection, key) => ({ ...remove(collection, key), keep: true });

/** Like `remove`, for what the app made and the user never touched. Nothing is kept. */
export const drop = (collection, key) => ({ ...remove(collection, key), keep: false });

/** Remembers a value on this phone only. */
export const setDeviceValue = (id, value) => save('device', { id, value });
