import { customItemEntry, RARITIES } from '../items';
import * as f from '../records/fields';

const schema = f.record({
  id: f.id(),
  name: f.name(),
  type: f.name('Type'),
  rarity: f.oneOf('Rarity', RARITIES),
  attunement: f.flag('Attunement'),
  attunementNote: f.orNull(f.line('Attunement note')),
  description: f.text('Description'),
  /** Only where the file that it came from said so. A compendium can hold one name in both editions. */
  edition: f.orNull(f.edition),
  updatedAt: f.updatedAt,
});

export const customItemKind = {
  collection: 'customItems',
  schema,
  noun: 'item',
  plural: 'items',
  type: 'item',
  inHub: true,
  countPosition: 5,
  index: ['name', 'type', 'rarity', 'attunement', 'edition'],
  library: { type: 'item', toRow: customItemEntry, toEntry: customItemEntry, hasVariants: true },
};
