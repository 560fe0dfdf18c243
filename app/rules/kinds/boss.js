import * as v from 'valibot';
import { ABILITIES } from '../abilities';
import { bossBlock, bossRow } from '../boss';
import { RATINGS } from '../crBands';
import { LIMITS } from '../limits';
import * as f from '../records/fields';

const entries = (label) => f.listOf(label, f.record({ name: f.line('Name'), text: f.text('Text') }));

const schema = f.record({
  id: f.id(),
  name: f.name(),
  size: f.line('Size'),
  type: f.line('Type'),
  alignment: f.line('Alignment'),
  ac: f.armourClass,
  /** For `hp` and `dpr`, 0 means not yet given, and `estimatedCr` is then empty. */
  hp: v.nullish(f.integer('HP', 0, LIMITS.hitPoints), 0),
  speed: f.line('Speed'),
  abilities: f.record(Object.fromEntries(ABILITIES.map((key) => [key, f.integer(key.toUpperCase(), 1, 30)]))),
  /** Null follows the Dexterity modifier. */
  initBonus: f.orNull(f.initiativeBonus),
  saves: f.line('Saves'),
  skills: f.line('Skills'),
  senses: f.line('Senses'),
  languages: f.line('Languages'),
  resistances: f.line('Resistances'),
  immunities: f.line('Immunities'),
  vulnerabilities: f.line('Vulnerabilities'),
  conditionImmunities: f.line('Condition immunities'),
  traits: entries('Traits'),
  actions: entries('Actions'),
  bonusActions: entries('Bonus actions'),
  reactions: entries('Reactions'),
  legendary: entries('Legendary actions'),
  /** Null means the usual three, if it has any legendary actions. */
  legendaryUses: f.orNull(f.integer('Legendary actions a round', 0, 10)),
  dpr: v.nullish(f.integer('Damage per round', 0, 9999), 0),
  attackBonus: f.orNull(f.integer('Attack bonus', -10, 30)),
  saveDc: f.orNull(f.integer('Save DC', 1, 40)),
  estimatedCr: v.nullish(f.oneOf('Estimated CR', ['', ...RATINGS]), ''),
  crOverride: f.orNull(f.oneOf('CR override', RATINGS)),
  editionOverride: f.orNull(f.edition),
  updatedAt: f.updatedAt,
});

export const bossKind = {
  collection: 'bosses',
  schema,
  noun: 'boss',
  plural: 'bosses',
  type: 'boss',
  inHub: true,
  countPosition: 3,
  index: [
    'name',
    'size',
    'type',
    'alignment',
    'ac',
    'hp',
    'dpr',
    'attackBonus',
    'saveDc',
    'estimatedCr',
    'crOverride',
    'editionOverride',
  ],
  library: {
    type: 'monster',
    toRow: (boss) => bossRow(boss, null),
    toEntry: (boss) => bossBlock(boss, null),
  },
};
