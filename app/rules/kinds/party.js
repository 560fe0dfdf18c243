import * as f from '../records/fields';

const schema = f.record({ id: f.id(), name: f.name(), createdAt: f.createdAt, updatedAt: f.updatedAt });

export const partyKind = {
  collection: 'parties',
  schema,
  noun: 'party',
  plural: 'parties',
  type: 'party',
  inHub: true,
  countPosition: 1,
};
