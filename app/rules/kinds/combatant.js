import * as v from 'valibot';
import { conditionName, edge, effectSchema } from '../combat/effects/schema';
import { upgradeToEffects } from '../combat/effects/upgrade';
import { LIMITS } from '../limits';
import { damagePart } from '../records/diceFields';
import * as f from '../records/fields';
import { bossKind } from './boss';
import { characterDefences, characterState } from './character';
import { tick } from './encounter';

const hitPoints = (label) => f.integer(label, 0, LIMITS.hitPoints);

/** Leaves room for a copy's number after the longest name. */
export const combatantName = f.name('Name', LIMITS.name + 10);

export const initiative = f.orNull(f.integer('Initiative', -99, 99));

const counter = f.record({
  kind: f.oneOf('Counter', ['legendary', 'resistance', 'daily', 'recharge', 'slot']),
  name: f.line('Name'),
  max: f.count('Uses'),
  used: f.count('Uses'),
  rechargeOn: f.orNull(f.integer('Recharge', 1, 6)),
  /** The uses that it has in its lair, where those differ. */
  lairMax: v.optional(f.count('Uses')),
  /** While it is in its lair, the uses that it has elsewhere. */
  usualMax: v.optional(f.count('Uses')),
  /** The once-a-round legendary actions among those spent. */
  taken: v.optional(v.array(f.line('Action'))),
  /** Of a spell slot. */
  level: v.optional(f.integer('Slot level', 1, 9)),
  /** When it was last spent or rolled for. */
  tick,
});

/** What a change of turn did to a combatant, so that Previous can take it back. */
const mark = v.variant(
  'kind',
  [
    f.record({
      kind: v.literal('lapse'),
      tick,
      anchorId: f.id('Anchor'),
      edge,
      at: f.count('Place'),
      effect: effectSchema,
    }),
    f.record({ kind: v.literal('refill'), tick, round: f.count('Round'), used: f.count('Uses') }),
  ],
  'A turn mark is not valid',
);

const defence = f.record({
  effect: f.oneOf('Defence', ['immune', 'resistant', 'vulnerable']),
  type: f.line('Damage type'),
  when: f.orNull(f.line('Condition')),
});

const attack = f.record({
  name: f.line('Name'),
  toHit: f.integer('To hit', -999, 999),
  spell: f.flag('Spell'),
  damage: f.listOf('Damage', f.record(damagePart)),
  extras: f.listOf(
    'Extra damage',
    f.record({
      ...damagePart,
      label: f.line('Label'),
      replaces: f.flag('Replaces'),
      doubles: f.flag('Doubles'),
    }),
  ),
});

const fromStatBlock = {
  attacks: f.listOf('Attacks', attack),
  counters: f.listOf('Counters', counter),
  defences: f.listOf('Defences', defence),
  conditionImmunities: f.listOf('Condition immunities', conditionName),
};

const ac = f.integer('AC', 0, 99);
const initBonus = f.integer('Initiative bonus', -99, 99);
const { maxHpChange, halvedBy, tempHp, exhaustion, successes, failures } = characterState;

const baseline = f.record({
  partyId: f.orNull(f.id('Party')),
  name: combatantName,
  ac,
  maxHp: hitPoints('Max HP'),
  initBonus,
  level: f.level,
  ...characterDefences,
  state: f.orNull(f.record(characterState)),
  /** The record has yet to hear what the fight did. */
  unsent: f.flag('Unsent'),
});

/** Another creature's form. See `rules/combat/forms.js`. */
const form = f.record({
  kind: f.oneOf('Form', ['pool', 'wild shape pool', 'polymorph', 'wild shape']),
  name: combatantName,
  sourceType: f.oneOf('Source', ['monster', 'boss']),
  sourceId: f.id('Source'),
  card: f.orNull(bossKind.schema),
  /** As for an effect: the caster, and the concentration that it ends with. */
  byId: effectSchema.entries.byId,
  tiedTo: effectSchema.entries.tiedTo,
  /** What exhaustion has taken off the form's own maximum. */
  halvedBy,
  own: f.record({
    ac,
    hp: hitPoints('HP'),
    maxHp: hitPoints('Max HP'),
    maxHpChange,
    tempHp,
    ...fromStatBlock,
  }),
});

const schema = f.record({
  id: f.id(),
  encounterId: f.id('Fight'),
  sourceType: f.oneOf('Source', ['character', 'monster', 'boss', 'manual']),
  sourceId: f.orNull(f.id('Source')),
  name: combatantName,
  initiative,
  initBonus,
  ac,
  hp: hitPoints('HP'),
  maxHp: hitPoints('Max HP'),
  tempHp: hitPoints('Temporary HP'),
  conditions: f.listOf('Conditions', conditionName),
  order: f.count('Order'),
  defeated: f.flag('Defeated'),
  /** Null follows `sourceType`. */
  side: f.orNull(f.oneOf('Side', ['ally', 'enemy'])),
  noHp: f.flag('No HP'),
  typed: f.flag('Typed initiative'),
  tiebreak: f.count('Tiebreak'),
  /** Set while its row is out of number order because someone put it there. */
  moved: f.orNull(f.oneOf('Moved', ['first', 'by hand'])),
  /** Those with the same number share a row and a turn. */
  mob: f.orNull(f.integer('Mob', 1, Number.MAX_SAFE_INTEGER)),
  losesTies: f.flag('Loses ties'),
  level: f.level,
  xp: f.count('XP'),
  hpChangedAt: f.orNull(f.instant('The HP change time')),
  maxHpChange,
  halvedBy,
  exhaustion,
  successes,
  failures,
  /** `conditions` and `exhaustion` follow from these. */
  effects: f.listOf('Effects', effectSchema),
  marks: f.listOf('Turn marks', mark),
  /** Concentration saves that wait for an answer. */
  concentrationDcs: f.listOf('Concentration saves', f.count('DC')),
  ...fromStatBlock,
  /** For a character: their record as this row last followed it. See `rules/combat/characters/`. */
  baseline: f.orNull(baseline),
  form: f.orNull(form),
  /** The reminders that were dealt with, and in which round. */
  handled: f.listOf('Reminders', f.record({ key: f.line('Reminder'), round: f.count('Round') })),
  /** The types of damage that it has taken before its turn in a round. */
  wounds: f.listOf('Wounds', f.record({ type: f.line('Damage type'), round: f.count('Round') })),
  inLair: f.flag('In lair'),
  /** What its `xp` gains while it is there. */
  lairXp: v.optional(f.count('XP')),
  /** The boss card as it was on joining. */
  card: f.orNull(bossKind.schema),
  updatedAt: f.updatedAt,
});

export const combatantKind = {
  collection: 'combatants',
  schema,
  noun: 'combatant',
  plural: 'combatants',
  parent: { collection: 'encounters', field: 'encounterId' },
  loads: 'never',
  upgrade: upgradeToEffects,
};
