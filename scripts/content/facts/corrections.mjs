// One-off corrections, by id. A field replaces the record's own. `replace` holds [pattern, replacement]
// pairs for its text, `entries` gives an entry another name, section or opening words, or says that it
// `continues` the one before, `traitsOf` names the creature whose traits a variant shares, and `lostTrait`
// names a trait that the source lacks.
import { CAST_LEVEL_CORRECTIONS } from './castLevels.mjs';

const SILVER = 'bludgeoning, piercing, and slashing from nonmagical attacks not made with silvered weapons';
const MEPHIT_LINKS = { replace: [[/\w+ Mephit\/|]/g, '']] };
const beastSpeed = (beast) => ({ speed: `30 ft., 40 ft. (${beast} form only)` });
const runOn = (...names) => ({
  entries: Object.fromEntries(names.map((name) => [name, { continues: true }])),
});
const hag = (id) => ({ [id]: { ...CAST_LEVEL_CORRECTIONS[id], lostTrait: 'Coven Magic' } });
const headed = (head) => ({ replace: [[/^(\|.*)\n(\| ---.*)/m, `${head}\n$2\n$1`]] });

/** SRD 5.1 faults that Open5e and the starter have in common. */
const SRD_2014 = {
  'srd-2014:basilisk': { ac: 15 },
  'srd-2014:blink-dog': { senses: 'passive Perception 13' },
  'srd-2014:cult-fanatic': { hp: 33, hpDice: '6d8 + 6' },
  'srd-2014:doppelganger': { alignment: 'neutral' },
  'srd-2014:frog': { xp: 0 },
  'srd-2014:sea-horse': { xp: 0 },
};

export const CORRECTIONS = {
  ...SRD_2014,
  'srd-2014:bone-devil': { senses: 'darkvision 120 ft., passive Perception 12' },
  'srd-2014:chain-devil': {
    cr: '8',
    saves: 'Con +7, Wis +4, Cha +5',
    senses: 'darkvision 120 ft., passive Perception 11',
  },
  'srd-2014:copper-dragon-wyrmling': { replace: [['1 5-foot', '15-foot']] },
  'srd-2014:giant-elk': { ac: 14 },
  'srd-2014:giant-rat-diseased': { traitsOf: 'srd-2014:giant-rat' },
  'srd-2014:mummy-lord': { vulnerabilities: 'fire' },
  'srd-2014:reef-shark': { hpDice: '4d8 + 4' },
  'srd-2014:skeleton': { resistances: '', immunities: 'poison' },
  'srd-2014:wight': {
    resistances: `necrotic; ${SILVER}`,
    immunities: 'poison',
    conditionImmunities: 'exhaustion, poisoned',
  },
  'srd-2014:young-blue-dragon': { speed: '40 ft., burrow 20 ft., fly 80 ft.' },
  'srd-2014:zombie': { immunities: 'poison' },

  ...CAST_LEVEL_CORRECTIONS,
  ...hag('srd-2024:green-hag'),
  ...hag('srd-2024:night-hag'),
  ...hag('srd-2024:sea-hag'),
  'srd-2024:black-pudding': { entries: { Parry: { name: 'Split' } } },
  'srd-2024:clay-golem': { speed: '30 ft.' },
  'srd-2024:octopus': { abilities: { str: 4, dex: 15, con: 11, int: 3, wis: 10, cha: 4 }, saves: '' },
  'srd-2024:seahorse': { xp: 0 },
  'srd-2024:shrieker-fungus': { xp: 0 },
  'srd-2024:swarm-of-insects': { speed: "20 ft., climb or fly 20 ft. (GM's choice)" },
  'srd-2024:werebear': { speed: '30 ft., 40 ft. (bear form only), climb 30 ft. (bear form only)' },
  'srd-2024:wereboar': beastSpeed('boar'),
  'srd-2024:weretiger': beastSpeed('tiger'),
  'srd-2024:werewolf': beastSpeed('wolf'),

  'tob:dragonleaf-tree': { replace: [['([', '(']] },
  'tob:nichny': { vulnerabilities: '' },
  'tob:tendril-puppet': { replace: [[/\[rule].*?;|\[\/condition]/g, '']] },
  'tob2:bloodstone-sentinel': { hpDice: '12d10 + 48' },
  'tob2:far-dorocha': { acNote: 'natural armor; 18 in dim light or darkness' },
  'tob2:huli-jing': { replace: [['911 (', '11 (']] },
  'tob2:moderate-malleable': { immunities: 'psychic', conditionImmunities: 'blinded, prone' },
  'tob2:shadow-giant': { hpDice: '22d12 + 66', ...runOn('Shadow from the Material Plane', 'Plane') },
  'cc:centaur-chieftain': runOn('Leadership die at a time'),
  'cc:dark-father': { hpDice: '10d8 + 20' },
  'cc:goreling': { entries: { Multiplying: { section: 'reactions' } } },
  'cc:kitsune': {
    replace: [[/ Dagger \(.*/, '']],
    entries: { Attack: { name: 'Dagger (Humanoid Form Only)', opening: 'Melee or Ranged Weapon Attack: ' } },
  },
  'cc:morko': runOn('Charisma'),
  'cc:wyvern-knight': { immunities: '', conditionImmunities: 'poisoned' },
  'menagerie:ankheg-queen': { replace: [['ankhegqueenhas', 'ankheg queen has']] },
  'menagerie:black-dragon-wyrmling': { hpDice: '8d8 + 8' },
  'menagerie:cave-bear': { senses: 'darkvision 90 ft., passive Perception 13' },
  'menagerie:miremuck-goblin-king': { replace: [['replacedwith', 'replaced with']] },
  'menagerie:shadow-elf-high-priest': { replace: [['priestcan', 'priest can']] },
  'menagerie:yobbo': {
    replace: [
      ['imbuedwith', 'imbued with'],
      ['random1st', 'random 1st'],
    ],
  },

  'srd-2014:figurine-of-wondrous-power-ebony-fly': { attunement: false },
  'srd-2014:figurine-of-wondrous-power-ivory-goats': { replace: [['(Rare.', '(Rare).']] },
  'srd-2014:horn-of-valhalla-silver': { name: 'Horn of Valhalla (Silver)', attunement: false },
  'srd-2014:ioun-stone-agility': { rarity: 'very rare' },
  'srd-2014:wings-of-flying': { replace: [[/\*\*Sentient Magic Items.*/s, '']] },
  'srd-2024:figurine-of-wondrous-power-ivory-goats': { replace: [[/^\W*Golden Lions.*/m, '']] },
  'srd-2024:figurine-of-wondrous-power-obsidian-stead': {
    name: 'Figurine of Wondrous Power (Obsidian Steed)',
  },
  'vom:greater-scroll-of-conjuring': MEPHIT_LINKS,
  'vom:least-scroll-of-conjuring': MEPHIT_LINKS,
  'vom:lesser-scroll-of-conjuring': MEPHIT_LINKS,
  'vom:umber-beans': { replace: [[/\(Umber Beans#.*?\)/, '']] },
  'vom:wraithstone': { replace: [[/:$/, ': (missing in the source)']] },
  'a5e:bag-of-beans': headed('| d100 | Effect |'),
  'a5e:orb-of-dragonkind': { replace: [['daylight (*', 'daylight* (']] },
  'a5e:ring-of-battered-courage': { replace: [[/`.*`/, '(a word is missing in the source)']] },
  'a5e:ring-of-elemental-command': { replace: [[/\*`.*`\* monster/, '*dominate monster*']] },
  'a5e:scimitar-of-speed': { replace: [['[', '']] },
  'a5e:elemental-gem': headed('| Gem | Elemental |'),
};

export const STARTER_CORRECTIONS = {
  ...SRD_2014,
  'srd-2014:azer': { ac: 17, acNote: 'natural armor, shield' },
  'srd-2014:black-pudding': {
    conditionImmunities: 'blinded, charmed, deafened, exhaustion, frightened, prone',
  },
  'srd-2014:giant-wasp': { speed: '10 ft., fly 50 ft.' },
  'srd-2014:lizardfolk': { ac: 15, acNote: 'natural armor, shield' },
  'srd-2014:werebear': {
    acNote: '11 in bear or hybrid form',
    speed: '30 ft. (40 ft., climb 30 ft. in bear or hybrid form)',
  },
  'srd-2014:wereboar': { acNote: '11 in boar or hybrid form', ...beastSpeed('boar') },
  'srd-2014:wererat': { senses: 'darkvision 60 ft. (rat form only), passive Perception 12' },
  'srd-2014:weretiger': beastSpeed('tiger'),
  'srd-2014:werewolf': { acNote: '12 in wolf or hybrid form', ...beastSpeed('wolf') },
  'srd-2014:glamoured-studded-leather-armor': { name: 'Glamoured Studded Leather' },
};

/** Menagerie creatures whose lore was exported as the last entry of a section. Lore is not bundled. */
export const ENDS_IN_LORE = {
  Acolyte: 'actions',
  Alchemist: 'reactions',
  'Apprentice Mage': 'reactions',
  Assassin: 'bonusActions',
  Bandit: 'actions',
  'Bandit Captain': 'reactions',
  Berserker: 'actions',
  Cultist: 'actions',
  Jackalwere: 'bonusActions',
  'Jackalwere Pack Leader': 'bonusActions',
  'Orcish Wildling Minstrel': 'bonusActions',
  'Ork Urk': 'actions',
};
