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

/** A linked item can be a bundled one, or come from a book that this phone lacks. A linked monster is always a boss. */
export const linksLibraryEntries = ({ type, library }) => library?.type === type;

const referenceTo = (kind) => ({
  ...requiredReference(kind.collection, (link) => link.entityType === kind.type && link.entityId),
  mayBeElsewhere: linksLibraryEntries(kind),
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
