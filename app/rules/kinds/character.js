import * as v from 'valibot';
import { conditionName, effectRules } from '../combat/effects/schema';
import { LIMITS } from '../limits';
import * as f from '../records/fields';
import { listReference } from '../records/references';

const upTo = (label, max) => v.nullish(f.integer(label, 0, max), 0);

/** What play has done to a character. A combatant has these fields too, or their like. */
export const characterState = {
  /** Null when unhurt. */
  currentHp: f.orNull(f.integer('Current HP', 0, LIMITS.hitPoints)),
  tempHp: upTo('Temporary HP', LIMITS.hitPoints),
  /** How far a drain or a spell has moved the maximum from that on the sheet. */
  maxHpChange: v.nullish(f.integer('The change of max HP', -LIMITS.hitPoints, LIMITS.hitPoints), 0),
  exhaustion: upTo('Exhaustion', 6),
  /** How much of `maxHpChange` exhaustion took, and gives back when it eases. */
  halvedBy: upTo('The halving of max HP', LIMITS.hitPoints),
  /** See `rules/combat/effects/lasting.js`. */
  lasting: f.listOf(
    'Lasting conditions',
    f.record({ name: conditionName, untilRest: f.flag('Until a rest'), rules: v.optional(effectRules) }),
  ),
  /** Three is stable. */
  successes: upTo('Death save successes', 3),
  failures: upTo('Death save failures', 3),
  dead: f.flag('Dead'),
};

/** Damage types, and among the immunities, conditions too. */
export const characterDefences = {
  resistances: f.listOf('Resistances', f.line('Resistance')),
  immunities: f.listOf('Immunities', f.line('Immunity')),
};

/** A creature that fights beside a character, or a form that they take. It has a `monsterId` or a `bossId`. */
const companion = f.record({
  monsterId: v.optional(f.id('Monster')),
  bossId: v.optional(f.id('Boss')),
  edition: v.optional(f.edition),
  name: f.text('Name', LIMITS.name),
  kind: f.oneOf('Kind', ['companion', 'wild shape', 'polymorph']),
});

const schema = f.record({
  id: f.id(),
  partyId: f.id('Party'),
  name: f.name(),
  ac: f.armourClass,
  maxHp: f.maxHitPoints,
  initBonus: f.initiativeBonus,
  level: f.level,
  spellDc: f.orNull(f.integer('Spell DC', 1, 40)),
  perception: f.orNull(f.integer('Passive Perception', 1, 50)),
  /** The running total. Null is the least that their level needs. */
  xp: f.xp,
  notes: f.text('Notes'),
  companions: f.listOf('Companions and forms', companion),
  order: f.count('Order'),
  ...characterState,
  ...characterDefences,
  /** When the state last changed. A fight from the first release has no other way to tell. */
  hpChangedAt: f.orNull(f.instant('The HP change time')),
  updatedAt: f.updatedAt,
});

export const characterKind = {
  collection: 'characters',
  schema,
  noun: 'character',
  plural: 'characters',
  parent: { collection: 'parties', field: 'partyId' },
  references: [listReference('bosses', { list: 'companions', field: 'bossId' })],
  mergesTogether: { state: ['hpChangedAt', ...Object.keys(characterState)] },
  unversioned: ['order', 'hpChangedAt', ...Object.keys(characterState)],
};
