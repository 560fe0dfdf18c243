import * as v from 'valibot';
import { COLLECTIONS } from '../kinds';
import { weakMemo } from '../weakMemo';

// Parsing would fill in defaults too, but it is slower, and it would refuse a stored value that a later limit excludes.

function objectFiller({ entries }) {
  const fields = Object.entries(entries);
  const defaulted = fields.filter(([, schema]) => schema.default !== undefined).map(([key]) => key);
  const nested = fields.map(([key, schema]) => ({ key, fill: fillerOf(schema) })).filter(({ fill }) => fill);
  return (stored) => {
    let added = null;
    for (const key of defaulted) {
      if (stored[key] === undefined) (added ??= {})[key] = v.getDefault(entries[key]);
    }
    for (const { key, fill } of nested) {
      const filled = stored[key] && fill(stored[key]);
      if (filled !== stored[key]) (added ??= {})[key] = filled;
    }
    return added ? { ...stored, ...added } : stored;
  };
}

function listFiller({ item }) {
  const fill = fillerOf(item);
  if (!fill) return null;
  return (stored) => {
    const filled = stored.map((each) => each && fill(each));
    return filled.some((each, at) => each !== stored[at]) ? filled : stored;
  };
}

const variantFiller =
  ({ key, options }) =>
  (stored) => {
    const option = options.find(({ entries }) => v.is(entries[key], stored[key]));
    return option ? fillerOf(option)(stored) : stored;
  };

/** A function that adds a schema's missing defaults at every depth, or null where it has no fields. */
const fillerOf = weakMemo((schema) => {
  if (schema.wrapped) return fillerOf(schema.wrapped);
  if (schema.entries) return objectFiller(schema);
  if (schema.item) return listFiller(schema);
  return schema.type === 'variant' ? variantFiller(schema) : null;
});

/** A record stored by any release, in today's shape. One that is up to date keeps its identity. */
export function upgradeRecord(collection, stored) {
  const { schema, upgrade } = COLLECTIONS[collection];
  return fillerOf(schema)(upgrade ? upgrade(stored) : stored);
}

/** The same for an index row, in which a field that was never stored is null. */
export function upgradeIndexRow(collection, row) {
  const { entries } = COLLECTIONS[collection].schema;
  const upgraded = { ...row };
  for (const field in row) upgraded[field] ??= v.getDefault(entries[field]);
  return upgraded;
}
