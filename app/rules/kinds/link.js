import * as f from '../records/fields';
import { requiredReference } from '../records/references';

export const linkKey = (link) => `${link.campaignId}|${link.entityType}|${link.entityId}`;

const schemaFor = (types) =>
  f.record({
    campaignId: f.id('Campaign'),
    entityType: f.oneOf('Link type', types),
    entityId: f.id('Linked id'),
    /** Who holds an item, and how many: "Aria ×2, Borin". See `rules/items/holders.js`. */
    holder: f.line('Holder'),
    remark: f.text('Remark'),
    /** Its place among the campaign's links of that type. */
    order: f.orNull(f.integer('Order', 0, Number.MAX_SAFE_INTEGER)),
    /** Of a group: it has been run in this campaign. */
    played: f.flag('Played'),
    updatedAt: f.updatedAt,
  });

const referenceTo = ({ collection, type, library }) => ({
  ...requiredReference(collection, (link) => link.entityType === type && link.entityId),
  // A linked item can be a bundled one, or come from a book that this phone lacks.
  mayBeElsewhere: library?.type === type,
});

/** A campaign's link to a record of one of the `linkable` kinds. */
export const linkKindFor = (linkable) => ({
  collection: 'links',
  schema: schemaFor(linkable.map((kind) => kind.type)),
  noun: 'link',
  plural: 'links',
  key: linkKey,
  unversioned: ['entityType', 'entityId', 'order'],
  parent: { collection: 'campaigns', field: 'campaignId' },
  references: linkable.map(referenceTo),
});
