const words = (text) => text.split(', ');

export const ABILITIES = {
  str: 'strength',
  dex: 'dexterity',
  con: 'constitution',
  int: 'intelligence',
  wis: 'wisdom',
  cha: 'charisma',
};
export const SECTIONS = ['traits', 'actions', 'bonusActions', 'reactions', 'legendary'];
export const SIZES = words('Tiny, Small, Medium or Small, Medium, Large, Huge, Gargantuan');
export const MONSTER_TYPES = words(
  'aberration, beast, celestial, construct, dragon, elemental, fey, fiend, giant, humanoid, ' +
    'monstrosity, ooze, plant, undead',
);
export const DAMAGE_TYPES = words(
  'acid, bludgeoning, cold, fire, force, lightning, necrotic, piercing, poison, psychic, radiant, ' +
    'slashing, thunder',
);
export const CONDITIONS = words(
  'blinded, charmed, deafened, exhaustion, frightened, grappled, incapacitated, invisible, paralyzed, ' +
    'petrified, poisoned, prone, restrained, stunned, unconscious',
);
export const ITEM_TYPES = words('Armor, Potion, Ring, Rod, Scroll, Staff, Wand, Weapon, Wondrous Item');
export const RARITIES = words('common, uncommon, rare, very rare, legendary, artifact, varies');
