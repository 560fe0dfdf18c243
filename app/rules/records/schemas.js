import * as v from 'valibot';
import { RATINGS } from '../crBands';
import { LIMITS } from '../limits';
import terms from '../terms.json';
import * as f from './fields';

const LINK_TYPES = ['party', 'group', 'boss', 'item'];
export const RARITIES = ['common', 'uncommon', 'rare', 'very rare', 'legendary', 'artifact', 'varies'];
export const ABILITIES = Object.keys(terms.abilities);

const { updatedAt } = f;
const createdAt = f.instant('The creation time');
const quantity = f.integer('Quantity', 1, LIMITS.quantity);

export const armourClass = f.integer('AC', 1, 40);
export const maxHitPoints = f.integer('Max HP', 1, LIMITS.hitPoints);
export const initiativeBonus = f.integer('Initiative bonus', -10, 20);
export const level = f.orNull(f.integer('Level', 1, 20));

export const campaign = f.record({
  id: f.id(),
  name: f.name('Name', LIMITS.campaignName),
  editionOverride: f.orNull(f.edition),
  createdAt,
  updatedAt,
});

export const link = f.record({
  campaignId: f.id('Campaign'),
  entityType: f.oneOf('Link type', LINK_TYPES),
  entityId: f.id('Linked id'),
  holder: f.text('Holder', LIMITS.name),
  remark: f.text('Remark'),
  updatedAt,
});

export const party = f.record({ id: f.id(), name: f.name(), createdAt, updatedAt });

export const character = f.record({
  id: f.id(),
  partyId: f.id('Party'),
  name: f.name(),
  ac: armourClass,
  maxHp: maxHitPoints,
  initBonus: initiativeBonus,
  level,
  order: f.count('Order'),
  /** Null when unhurt. */
  currentHp: f.orNull(f.integer('Current HP', 0, LIMITS.hitPoints)),
  /** When `currentHp` last changed. A fight writes HP back only if this is as it was on joining. */
  hpChangedAt: f.orNull(f.instant('The HP change time')),
  updatedAt,
});

export const group = f.record({
  id: f.id(),
  name: f.name(),
  entries: f.listOf('Entries', f.record({ monsterId: f.id('Monster'), qty: quantity })),
  bosses: f.listOf('Bosses', f.record({ bossId: f.id('Boss'), qty: quantity })),
  updatedAt,
});

const entries = (label) => f.listOf(label, f.record({ name: f.line('Name'), text: f.text('Text') }));

export const boss = f.record({
  id: f.id(),
  name: f.name(),
  size: f.line('Size'),
  type: f.line('Type'),
  alignment: f.line('Alignment'),
  ac: armourClass,
  /** For `hp` and `dpr`, 0 means not yet given, and `estimatedCr` is then empty. */
  hp: v.nullish(f.integer('HP', 0, LIMITS.hitPoints), 0),
  speed: f.line('Speed'),
  abilities: f.record(Object.fromEntries(ABILITIES.map((key) => [key, f.integer(key.toUpperCase(), 1, 30)]))),
  /** Null follows the Dexterity modifier. */
  initBonus: f.orNull(initiativeBonus),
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
  updatedAt,
});

export const customItem = f.record({
  id: f.id(),
  name: f.name(),
  type: f.name('Type'),
  rarity: f.oneOf('Rarity', RARITIES),
  attunement: f.flag('Attunement'),
  attunementNote: f.orNull(f.line('Attunement note')),
  description: f.text('Description'),
  updatedAt,
});

/** "Always use this edition" for a bundled entry, under its `pairId`. */
export const override = f.record({ id: f.id(), edition: f.edition, updatedAt });

export const note = f.record({
  id: f.id(),
  campaignId: f.id('Campaign'),
  title: f.name('Title', LIMITS.noteTitle),
  sessionDate: f.day('Date'),
  summary: f.text('Summary'),
  keyEvents: f.text('Key events'),
  npcs: f.text('NPCs'),
  locations: f.text('Locations'),
  plans: f.text('Next-session plans'),
  /** Orders the notes of one day. A backup file may leave it out. */
  createdAt: v.optional(createdAt),
  updatedAt,
});

const volume = 'Music volume must be from 0 to 1';

export const settings = f.record({
  defaultEdition: v.nullish(f.edition, '2024'),
  lastExportAt: f.orNull(f.instant('The last export time')),
  musicVolume: v.nullish(v.pipe(v.number(volume), v.minValue(0, volume), v.maxValue(1, volume)), 0.7),
  rollEnemiesOnly: f.flag('Roll enemies only'),
  shareRolls: f.flag('One roll for identical monsters'),
  rollHp: f.flag('Rolled HP'),
  updatedAt,
});

/** Anything that stays on this phone and out of backups. */
export const local = f.record({ id: v.string(), updatedAt });
