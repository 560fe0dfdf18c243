import * as v from 'valibot';
import { LIMITS } from '../limits';
import * as f from '../records/fields';
import { listReference } from '../records/references';

const quantity = f.integer('Quantity', 1, LIMITS.quantity);

const schema = f.record({
  id: f.id(),
  name: f.name(),
  /** With an `edition`, an entry stays in that edition whatever the campaign's. */
  entries: f.listOf(
    'Monsters',
    f.record({ monsterId: f.id('Monster'), qty: quantity, edition: v.optional(f.edition) }),
  ),
  bosses: f.listOf('Bosses', f.record({ bossId: f.id('Boss'), qty: quantity })),
  tactics: f.text('Tactics'),
  loot: f.text('Loot'),
  updatedAt: f.updatedAt,
});

export const groupKind = {
  collection: 'groups',
  schema,
  noun: 'group',
  plural: 'groups',
  type: 'group',
  inHub: true,
  countPosition: 2,
  references: [listReference('bosses', { list: 'bosses', field: 'bossId' })],
};
