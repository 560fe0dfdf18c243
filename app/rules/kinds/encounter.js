import * as v from 'valibot';
import * as f from '../records/fields';
import { optionalReference } from '../records/references';
import { groupLine } from './group';

/** Counts the places that the turn has moved along the order, less those that it has moved back. */
export const tick = v.nullish(f.integer('Tick', -Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER), 0);

const departed = f.record({ name: f.line('Name'), xp: f.count('XP') });

/** A line of a group that has yet to arrive. Its `monsterId` may be a boss's, and `xp` is that of one. */
const wave = f.record({
  id: f.id(),
  monsterId: f.id('Monster'),
  edition: v.optional(f.edition),
  ...groupLine,
  name: f.name(),
  round: f.count('Round'),
  inLair: f.flag('In lair'),
  xp: f.count('XP'),
});

const schema = f.record({
  id: f.id(),
  campaignId: f.orNull(f.id('Campaign')),
  status: f.oneOf('Status', ['setup', 'active', 'ended']),
  round: f.integer('Round', 1, 999_999),
  turnIndex: f.integer('Turn', 0, 999_999),
  /** Whose turn it is. Where a file has none, `turnIndex` decides. */
  activeId: f.orNull(f.id('Active combatant')),
  tick,
  name: f.line('Name'),
  edition: f.orNull(f.edition),
  partyId: f.orNull(f.id('Party')),
  /** Characters of that party who were taken out of the setup, and so do not come back by themselves. */
  leftOut: f.listOf('Characters left out', f.id('Character')),
  /** See `rules/combat/order/playOrder.js`. */
  roundOrders: f.listOf(
    'Round orders',
    f.record({ round: f.count('Round'), ids: f.listOf('Turns', f.id()) }),
  ),
  /** The highest number given to each name, so none is reused. */
  numbers: f.listOf('Numbers', f.record({ name: f.line('Name'), last: f.count('Number') })),
  /** Defeated enemies that were then removed. They still count in the summary. */
  cleared: f.listOf('Cleared enemies', departed),
  /** Enemies that were removed while they still stood. */
  fled: f.listOf('Enemies who left', departed),
  /** The group, boss or party whose Run made it. */
  sourceId: f.orNull(f.id('Source')),
  /** The groups in it, which give its tactics and loot. */
  groupIds: f.listOf('Groups', f.id('Group')),
  waves: f.listOf('Later arrivals', wave),
  endedAt: f.orNull(f.instant('The end time')),
  /** Its rewards have been handed out. Reopening clears this, and keeps what was awarded, so none is given twice. */
  wrappedUp: f.flag('Wrapped up'),
  awardedXp: f.orNull(f.integer('Awarded XP', 0, Number.MAX_SAFE_INTEGER)),
  /** Its groups' gold, and their things by `text`, that have been handed out. */
  awardedLoot: f.orNull(
    f.record({ gold: f.count('Awarded gold'), things: f.listOf('Awarded loot', f.text('Loot')) }),
  ),
  /** The line that wrapping it up put in the note. */
  noted: f.text('Summary'),
  /** A setup as Run or End made it. Until someone changes it, the next Run may replace it. */
  disposable: f.flag('Disposable'),
  /** The fight that End opened after this one. */
  followedBy: f.orNull(f.id('Next fight')),
  createdAt: f.createdAt,
  updatedAt: f.updatedAt,
});

export const encounterKind = {
  collection: 'encounters',
  schema,
  noun: 'fight',
  plural: 'fights',
  countPosition: 6,
  mergesWhole: true,
  unversioned: true,
  references: [optionalReference('campaigns', 'campaignId')],
  upgrade(stored) {
    const { manualOrder, ...rest } = stored;
    return manualOrder === undefined ? stored : rest;
  },
};
