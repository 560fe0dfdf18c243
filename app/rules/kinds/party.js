import * as f from '../records/fields';

const schema = f.record({
  id: f.id(),
  name: f.name(),
  gold: f.gold,
  /** It gains levels by milestone, and counts no XP. */
  milestones: f.flag('Milestones'),
  createdAt: f.createdAt,
  updatedAt: f.updatedAt,
});

export const partyKind = {
  collection: 'parties',
  schema,
  noun: 'party',
  plural: 'parties',
  type: 'party',
  inHub: true,
  countPosition: 1,
};
