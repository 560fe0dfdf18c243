import { COLLECTIONS, keyOf, parentOf } from '../kinds';
import { weakMemo } from '../weakMemo';

const BOOKKEEPING = ['id', 'createdAt', 'updatedAt', 'edits'];

export const recordId = (collection, key) => `${collection}:${key}`;

/** The same for a `{ collection, key }`, which `recordAt` gives back. */
export const idAt = ({ collection, key }) => recordId(collection, key);

export function recordAt(id) {
  const colon = id.indexOf(':');
  return { collection: id.slice(0, colon), key: id.slice(colon + 1) };
}

/** Whether a record of this kind can be deleted and restored by itself. A combatant goes only with its fight. */
export function standsAlone(collection) {
  const { local, loads } = COLLECTIONS[collection];
  return !local && loads !== 'never' && collection !== 'settings';
}

const fieldsOfKind = weakMemo(({ collection, schema, parent, unversioned = [] }) =>
  unversioned === true || !standsAlone(collection)
    ? []
    : Object.keys(schema.entries).filter(
        (field) => ![...BOOKKEEPING, ...unversioned, parent?.field].includes(field),
      ),
);

/** The fields whose earlier values History keeps. */
export const versionedFields = (collection) => fieldsOfKind(COLLECTIONS[collection]);

/** Whose History shows a record: its own or, for a row of its parent such as a character, the parent's. */
export function subjectOf(collection, record) {
  const { parent, type } = COLLECTIONS[collection];
  return parent && !type
    ? recordId(parent.collection, parentOf(collection, record))
    : recordId(collection, keyOf(collection, record));
}
