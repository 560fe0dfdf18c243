import { datedFightName, nameOf } from '../../rules/backup/labels';
import { ENTRY_TYPES } from '../../rules/books';
import { isIdField } from '../../rules/history/wording';
import { COLLECTIONS, KINDS } from '../../rules/kinds';
import { capitalised } from '../../rules/text';

const NAMED_KINDS = KINDS.filter((kind) => kind.type || kind.collection === 'campaigns');

function idsIn(value, field = '') {
  if (typeof value === 'string') return isIdField(field) ? [value] : [];
  if (!value || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, inner]) => idsIn(inner, Array.isArray(value) ? field : key));
}

/** Resolves to `nameOfId(id)` for every id in `values`, whether its record is stored, deleted or bundled. */
export async function namesIn({ library }, tx, values) {
  const ids = [...new Set(idsIn(values))];
  const names = new Map();
  for (const { key, head } of ids.length > 0 ? await tx.index('deletions') : []) names.set(key, nameOf(head));
  for (const { collection } of NAMED_KINDS) {
    for (const record of await tx.getMany(collection, ids)) names.set(record.id, nameOf(record));
  }
  const bundled = (id) => ENTRY_TYPES.reduce((row, type) => row ?? library.find(type, id), undefined);
  return (id) => names.get(id) ?? bundled(id)?.name ?? 'Unknown';
}

/** What the user calls a record. A link, or an edition choice, goes by the entry that it is about. */
export function titleOf(collection, record, nameOfId) {
  if (collection === 'encounters') return datedFightName(record);
  if (collection === 'drafts') return nameOf(record) ?? 'Untitled';
  const about = record.entityId ?? (collection === 'overrides' && record.id);
  return nameOf(record) ?? (about ? nameOfId(about) : capitalised(COLLECTIONS[collection].noun));
}
