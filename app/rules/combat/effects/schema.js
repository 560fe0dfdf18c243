import * as v from 'valibot';
import { ABILITIES } from '../../abilities';
import { LIMITS } from '../../limits';
import { damagePart } from '../../records/diceFields';
import * as f from '../../records/fields';

export const conditionName = f.name('A condition', LIMITS.condition);

export const edge = f.oneOf('Edge', ['start', 'end']);

/** Runs out at one edge of the anchor's turn, in `round` or later. */
const timer = f.record({
  kind: f.oneOf('Duration', ['rounds', 'turn']),
  anchorId: f.id('Anchor'),
  edge,
  round: f.count('Round'),
});

/** What an effect does beyond giving its conditions. */
export const effectRules = f.record({
  /** Damage ends it, or only the sleep that came with it. */
  onDamage: v.optional(f.oneOf('On damage', ['ends', 'wakes'])),
  /** The condition that its others last only as long as: "while poisoned, the target is paralyzed". */
  hangsOn: v.optional(conditionName),
  endsOnAttack: v.optional(f.flag('Ends on an attack')),
  endsOnSpell: v.optional(f.flag('Ends on a spell')),
  stopsHealing: v.optional(f.flag('Stops healing')),
  acChange: v.optional(f.integer('AC change', -99, 99)),
  /** Takes the place of a lower AC, before any change. As read from a text, it still lacks the bearer's Dexterity. */
  baseAc: v.optional(f.integer('Base AC', 0, 199)),
  leastAc: v.optional(f.integer('Least AC', 0, 99)),
});

/** Repeated at the end of each of the bearer's turns, unless it says otherwise. */
const save = f.record({
  ability: f.orNull(f.oneOf('Ability', ABILITIES)),
  dc: f.orNull(f.integer('DC', 0, 99)),
  /** The round of the save that waits for an answer, and of the last one that got one. */
  dueRound: f.orNull(f.integer('Round', 0, 999_999)),
  failedRound: f.count('Round'),
  at: v.optional(f.oneOf('Turn', ['start', 'never'])),
  /** How it is rolled whenever the bearer takes damage, and how many of those saves wait for an answer. */
  onDamage: v.optional(f.oneOf('Roll', ['normal', 'advantage'])),
  hurts: v.optional(f.count('Saves')),
  once: v.optional(f.flag('Once')),
  /** What a failure turns the effect into, for how long, and whether the save goes on. */
  worsens: v.optional(
    f.record({
      conditions: f.listOf('Conditions', conditionName),
      rounds: v.optional(f.count('Rounds')),
      repeats: f.flag('Repeats'),
      rules: v.optional(effectRules),
    }),
  ),
});

/** Damage on later turns: those of the bearer, or of the one who caused it. */
const ongoing = f.record({
  parts: f.listOf('Damage', f.record(damagePart)),
  edge,
  of: f.oneOf('Turn', ['target', 'source']),
  once: f.flag('Once'),
  /** A success avoids the damage and ends the effect. */
  save: v.optional(f.record({ ability: f.oneOf('Ability', ABILITIES), dc: f.integer('DC', 0, 99) })),
});

export const effectSchema = f.record({
  /** Unique among one combatant's effects. */
  id: f.count('Effect'),
  /** The spell or action, if it has a name apart from its conditions. */
  name: f.line('Name'),
  /** Listed conditions, or any other words for a chip, such as Bless. */
  conditions: f.listOf('Conditions', conditionName),
  /** The levels of exhaustion that it gives. */
  level: v.nullish(f.integer('Exhaustion', 0, 6), 0),
  /** The combatant who caused it, and the id of their Concentrating effect if it ends with that. */
  byId: f.orNull(f.id('Source')),
  tiedTo: f.orNull(f.integer('Concentration', 0, Number.MAX_SAFE_INTEGER)),
  timer: f.orNull(timer),
  save: f.orNull(save),
  ongoing: v.optional(ongoing),
  rules: v.optional(effectRules),
  /** For concentration on a spell that is nothing but what it does to its targets, as Hold Person is. */
  endsWithTargets: v.optional(f.flag('Ends with its targets')),
  /** For a duration that outlasts any fight. A long rest outlasts 'hours'. */
  span: v.optional(f.oneOf('Span', ['hours', 'days'])),
});

export const BLANK_EFFECT = { name: '', level: 0, byId: null, tiedTo: null, timer: null, save: null };
