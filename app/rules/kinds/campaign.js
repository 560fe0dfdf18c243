import { LIMITS } from '../limits';
import * as f from '../records/fields';

const schema = f.record({
  id: f.id(),
  name: f.name('Name', LIMITS.campaignName),
  editionOverride: f.orNull(f.edition),
  /** The linked party that Run takes, once the user has chosen one. */
  partyId: f.orNull(f.id('Party')),
  createdAt: f.createdAt,
  updatedAt: f.updatedAt,
});

export const campaignKind = {
  collection: 'campaigns',
  schema,
  noun: 'campaign',
  plural: 'campaigns',
  countPosition: 0,
};
