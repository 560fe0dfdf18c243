// A change is data. `records.commit` applies a list of them as one transaction.

/** Adds a record, or merges these fields into the stored one. `updatedAt` moves only if a field does. */
export const save = (collection, record) => ({ op: 'save', collection, record });

/** Like `save`, but does nothing if the record is gone. */
export const patch = (collection, key, fields) => ({ op: 'patch', collection, key, fields });

/** Stores a record exactly as given, `updatedAt` included. Over one that `mergesWhole`, it counts as an edit. */
export const put = (collection, record) => ({ op: 'put', collection, record });

/** Deletes a record, its draft and its children, and takes it out of whatever refers to it. */
export const remove = (collection, key) => ({ op: 'remove', collection, key });

/** Remembers a value on this phone only. */
export const setDeviceValue = (id, value) => save('device', { id, value });
