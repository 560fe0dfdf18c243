import { LIMITS } from '../limits';
import * as f from '../records/fields';

const schema = f.record({
  id: f.id(),
  partyId: f.id('Party'),
  name: f.name(),
  ac: f.armourClass,
  maxHp: f.maxHitPoints,
  initBonus: f.initiativeBonus,
  level: f.level,
  order: f.count('Order'),
  /** Null when unhurt. */
  currentHp: f.orNull(f.integer('Current HP', 0, LIMITS.hitPoints)),
  /** When `currentHp` last changed. A fight writes HP back only if this is as it was on joining. */
  hpChangedAt: f.orNull(f.instant('The HP change time')),
  updatedAt: f.updatedAt,
});

export const characterKind = {
  collection: 'characters',
  schema,
  noun: 'character',
  plural: 'characters',
  parent: { collection: 'parties', field: 'partyId' },
  unversioned: ['order', 'currentHp', 'hpChangedAt'],
};
