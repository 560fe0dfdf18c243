import * as v from 'valibot';
import { LIMITS } from '../limits';
import * as f from '../records/fields';
import { listReference } from '../records/references';

/** The part that a line of a group plays. Without these fields it is a foe, there from the start, under its usual name. */
export const groupLine = {
  qty: f.integer('Quantity', 1, LIMITS.quantity),
  name: v.optional(f.text('Name', LIMITS.name)),
  ally: v.optional(f.flag('Ally')),
  round: v.optional(f.integer('Round', 1, LIMITS.arrivalRound)),
};

const schema = f.record({
  id: f.id(),
  name: f.name(),
  /** With an `edition`, an entry stays in that edition whatever the campaign's. */
  entries: f.listOf(
    'Monsters',
    f.record({ monsterId: f.id('Monster'), ...groupLine, edition: v.optional(f.edition) }),
  ),
  bosses: f.listOf('Bosses', f.record({ bossId: f.id('Boss'), ...groupLine })),
  inLair: f.flag('In their lair'),
  tactics: f.text('Tactics'),
  /** A line for each thing. See `rules/wrapUp/loot.js`. */
  loot: f.text('Loot'),
  gold: f.gold,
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
