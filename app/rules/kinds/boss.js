import * as v from 'valibot';
import { ABILITIES } from '../abilities';
import { bossBlock, bossRow } from '../boss';
import { RATINGS } from '../boss/crBands';
import { LIMITS } from '../limits';
import * as f from '../records/fields';

const entries = (label) => f.listOf(label, f.record({ name: f.line('Name'), text: f.text('Text') }));

/** For `hp` and `dpr`, 0 means not yet given, and `estimatedCr` is then empty. */
const ratedFigures = {
  ac: f.armourClass,
  hp: v.nullish(f.integer('HP', 0, LIMITS.hitPoints), 0),
  dpr: v.nullish(f.integer('Damage per round', 0, 9999), 0),
  attackBonus: f.orNull(f.integer('Attack bonus', -10, 30)),
  saveDc: f.orNull(f.integer('Save DC', 1, 40)),
};

const schema = f.record({
  id: f.id(),
  name: f.name(),
  size: f.line('Size'),
  type: f.line('Type'),
  subtype: f.line('Tags'),
  alignment: f.line('Alignment'),
  habitats: f.listOf('Habitats', f.name('Habitat')),
  ...ratedFigures,
  acNote: f.line('AC note'),
  hpDice: f.line('Hit dice'),
  speed: f.line('Speed'),
  abilities: f.record(Object.fromEntries(ABILITIES.map((key) => [key, f.integer(key.toUpperCase(), 1, 30)]))),
  /** Null follows the Dexterity modifier, plus `initExtra`, such as a copied monster's proficiency. */
  initBonus: f.orNull(f.initiativeBonus),
  initExtra: f.orNull(f.integer('Extra initiative', -20, 30)),
  saves: f.line('Saves'),
  skills: f.line('Skills'),
  senses: f.line('Senses'),
  languages: f.line('Languages'),
  gear: f.line('Gear'),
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
  legendaryUsesInLair: f.orNull(f.integer('Legendary actions in its lair', 0, 10)),
  mythic: entries('Mythic actions'),
  lair: entries('Lair actions'),
  /** Markdown. */
  description: f.text('Description'),
  /** The monster that the card was copied from, with the figures that the copy began with. */
  basedOn: f.orNull(f.record({ name: f.name(), cr: f.oneOf('CR', RATINGS), ...ratedFigures })),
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
  unversioned: ['estimatedCr'],
  index: [
    'name',
    'size',
    'type',
    'alignment',
    'habitats',
    'ac',
    'hp',
    'dpr',
    'attackBonus',
    'saveDc',
    'estimatedCr',
    'crOverride',
    'basedOn',
    'legendaryUsesInLair',
    'editionOverride',
  ],
  library: {
    type: 'monster',
    toRow: (boss) => bossRow(boss, null),
    toEntry: (boss) => bossBlock(boss, null),
  },
};
