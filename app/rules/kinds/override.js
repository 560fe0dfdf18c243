import * as f from '../records/fields';

const schema = f.record({ id: f.id(), edition: f.edition, updatedAt: f.updatedAt });

/** "Always use this edition" for a bundled entry, under its `pairId`. */
export const overrideKind = {
  collection: 'overrides',
  schema,
  noun: 'edition choice',
  plural: 'edition choices',
  unversioned: true,
};
