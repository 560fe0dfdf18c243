const REST = 'Recharges after a Short or Long Rest';

const LIMITED = {
  'Recharge 4–6': 'Air Elemental: Whirlwind; Blink Dog: Teleport; Whelm',
  'Recharge 5–6':
    'Acid Breath; Blinding Spittle; Breath Weapons; Cold Breath; Ettercap: Web; Fire Breath; ' +
    'Giant Spider: Web; Haste; Horror Nimbus; Lightning Breath; Lightning Strike; Petrifying Breath; ' +
    'Poison Breath; Slow; Steam Breath',
  'Recharge 6':
    'Acid Spray; Blinding Breath; Frost Breath; Magma Mephit: Fire Breath; Possession; Spores; ' +
    'Steam Mephit: Steam Breath',
  [REST]:
    'Animate Chains; Duergar: Invisibility; Enlarge; Giant Octopus: Ink Cloud; Leadership; ' +
    'Octopus: Ink Cloud; Phantasms; Relentless',
  '1/Day':
    'Animate Trees; Children of the Night; Darkness Aura; Dust Mephit: Innate Spellcasting; Fetid Cloud; ' +
    'Ice Mephit: Innate Spellcasting; Magma Mephit: Innate Spellcasting; Nightmare Haunting; Scare; ' +
    'Steam Mephit: Innate Spellcasting; Stunning Screech; Unicorn: Teleport',
  '3/Day': 'Enslave; Healing Touch; Legendary Resistance; Roar',
  '4/Day': 'Planetar: Healing Touch; Solar: Healing Touch',
};

/** The limits that the starter lacks, by "Creature: Entry" or, for every other creature, by "Entry". */
export const USAGE_LIMITS = Object.fromEntries(
  Object.entries(LIMITED).flatMap(([limit, entries]) => entries.split('; ').map((entry) => [entry, limit])),
);
