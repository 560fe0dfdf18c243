/** Creatures that changed name from 2014 to 2024. Model-labelled. */
export const RENAMED_MONSTERS = {
  Acolyte: 'Priest Acolyte',
  Androsphinx: 'Sphinx of Valor',
  Gynosphinx: 'Sphinx of Lore',
  Azer: 'Azer Sentinel',
  Bugbear: 'Bugbear Warrior',
  Centaur: 'Centaur Trooper',
  'Cult Fanatic': 'Cultist Fanatic',
  'Flying Sword': 'Animated Flying Sword',
  'Rug of Smothering': 'Animated Rug of Smothering',
  'Giant Poisonous Snake': 'Giant Venomous Snake',
  'Poisonous Snake': 'Venomous Snake',
  'Swarm of Poisonous Snakes': 'Swarm of Venomous Snakes',
  'Giant Sea Horse': 'Giant Seahorse',
  'Sea Horse': 'Seahorse',
  Gnoll: 'Gnoll Warrior',
  Goblin: 'Goblin Warrior',
  Hobgoblin: 'Hobgoblin Warrior',
  Kobold: 'Kobold Warrior',
  Sahuagin: 'Sahuagin Warrior',
  'Half-Red Dragon Veteran': 'Half-Dragon',
  Merfolk: 'Merfolk Skirmisher',
  Minotaur: 'Minotaur of Baphomet',
  Quipper: 'Piranha',
  'Swarm of Quippers': 'Swarm of Piranhas',
  Shrieker: 'Shrieker Fungus',
  'Succubus/Incubus': 'Succubus',
  Thug: 'Tough',
  'Tribal Warrior': 'Warrior Infantry',
  Veteran: 'Warrior Veteran',
};

/** The same for items, where the two names do not share their words. Model-labelled. */
export const RENAMED_ITEMS = {
  'Armor of Vulnerability': 'Armor of Vulnerability (Plate Armor)',
  'Berserker Axe': 'Berserker Battleaxe',
  'Deck of Many Things': 'Mysterious Deck',
  'Demon Armor': 'Demon Plate Armor',
  'Elven Chain': 'Elven Chain Shirt',
  'Hammer of Thunderbolts': 'Hammer of Thunderbolts (Maul)',
  'Iron Bands of Binding': 'Iron Bands',
  Oathbow: 'Oathbow (Longbow)',
  'Orb of Dragonkind': 'Dragon Orb',
};

/** The same for spells. Model-labelled. */
export const RENAMED_SPELLS = { 'Branding Smite': 'Shining Smite', Feeblemind: 'Befuddlement' };
