import tables from './appTables.cjs';

const words = (text) => text.split(', ');

export const CR_BANDS = tables.crBands;
export const { abilities: ABILITIES, damageTypes: DAMAGE_TYPES, sizes: SIZES } = tables.terms;
export const SECTIONS = ['traits', 'actions', 'bonusActions', 'reactions', 'legendary', 'mythic', 'lair'];
export const MONSTER_TYPES = words(
  'aberration, beast, celestial, construct, dragon, elemental, fey, fiend, giant, humanoid, ' +
    'monstrosity, ooze, plant, undead',
);
export const CONDITIONS = words(
  'blinded, charmed, deafened, exhaustion, frightened, grappled, incapacitated, invisible, paralyzed, ' +
    'petrified, poisoned, prone, restrained, stunned, unconscious',
);
export const ITEM_TYPES = words('Armor, Potion, Ring, Rod, Scroll, Staff, Wand, Weapon, Wondrous Item');
export const RARITIES = words('common, uncommon, rare, very rare, legendary, artifact, varies');
export const SCHOOLS = words(
  'Abjuration, Conjuration, Divination, Enchantment, Evocation, Illusion, Necromancy, Transmutation',
);
export const CLASSES = words('Bard, Cleric, Druid, Paladin, Ranger, Sorcerer, Warlock, Wizard');
