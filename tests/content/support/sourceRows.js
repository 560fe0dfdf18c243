// Invented creatures and items, in the shapes that the sources use.

export const PINCH =
  'Melee Weapon Attack: +4 to hit, reach 5 ft., one target. Hit: 5 (1d6 + 2) slashing damage.';

/** `{ Name: text }` as the first format's JSON column. */
export const v1Entries = (texts) =>
  JSON.stringify(Object.entries(texts).map(([name, desc]) => ({ name, desc })));

const SCORES = { strength: 12, dexterity: 15, constitution: 13, intelligence: 4, wisdom: 10, charisma: 7 };
const scoreColumns = (column) => Object.fromEntries(Object.entries(SCORES).map(column));

export const v1MonsterRow = (fields) => ({
  name: 'Kettle Crab',
  challenge_rating: '1/2',
  size: 'Small',
  type: 'Beast',
  subtype: '',
  alignment: 'Unaligned',
  armor_class: 14,
  armor_desc: 'copper shell',
  hit_points: 18,
  hit_dice: '4d6+4',
  speed_json: '{"swim": 20, "walk": 25}',
  ...SCORES,
  constitution_save: 3,
  skills_json: '{"stealth": 4}',
  senses: 'darkvision 30 ft., passive Perception 10',
  languages: '',
  actions_json: v1Entries({ Pinch: PINCH }),
  ...fields,
});

export const v2CreatureRow = (fields) => ({
  pk: 'crab',
  name: 'Kettle Crab',
  challenge_rating: '0.500',
  size: 'small',
  type: 'beast',
  alignment: 'unaligned',
  armor_class: 14,
  armor_detail: 'natural armor',
  hit_points: 18,
  hit_dice: '4d6 + 4',
  initiative_bonus: 4,
  walk: 25,
  passive_perception: 10,
  ...scoreColumns(([name, score]) => [`ability_score_${name}`, score]),
  ...scoreColumns(([name, score]) => [`saving_throw_${name}`, Math.floor(score / 2) - 5]),
  saving_throw_constitution: 3,
  ...fields,
});

export const markdownBlock = (rest = '') => `## Kettle Crab

*Small Beast (Teaware), Unaligned*

- **Speed:** 25 ft., Swim 20 ft.
- **Initiative**: +1 (11)
- **Senses**: darkvision 30 ft.; Passive Perception 10
${rest}
`;

export const v1ItemRow = (fields) => ({
  name: 'Patient Ladle',
  type: 'Wondrous item',
  rarity: 'Uncommon',
  requires_attunement: '',
  desc: 'It stirs until told to stop.',
  ...fields,
});

export const v2ItemRow = (fields) => ({
  name: 'Patient Ladle',
  category: 'wondrous-item',
  rarity: 'uncommon',
  requires_attunement: false,
  attunement_detail: null,
  desc: 'It stirs until told to stop.',
  ...fields,
});

export const starterEntries = (texts) =>
  JSON.stringify(Object.entries(texts).map(([name, description]) => ({ name, description })));

export const starterMonsterRow = (fields) => ({
  id: 1,
  name: 'Kettle Crab',
  cr: '0.5',
  xp: 5,
  size: 'Small',
  type: 'beast',
  alignment: 'unaligned',
  ac: 14,
  hp: 18,
  hit_dice: '4d6+4',
  speed: '{"walk": "25 ft.", "swim": "20 ft."}',
  ...scoreColumns(([name, score]) => [name.slice(0, 3), score]),
  senses: 'darkvision 30 ft., passive Perception 10',
  actions: starterEntries({ Pinch: PINCH }),
  ...fields,
});

export const starterItemRow = (fields) => ({
  id: 1,
  name: 'Patient Ladle',
  type: 'Wondrous Items',
  rarity: 'Uncommon',
  description: 'Wondrous item, uncommon\nIt stirs until told to stop.',
  ...fields,
});

export const v2SpellRow = (fields) => ({
  name: 'Scalding Steam',
  level: 2,
  school: 'evocation',
  casting_time: 'bonus-action',
  range_text: '60 feet',
  verbal: true,
  material: true,
  material_specified: 'A tea leaf.',
  duration: '1 minute',
  concentration: true,
  ritual: false,
  classes: ['srd_wizard', 'srd_bard'],
  desc: 'The target makes a dexterity saving throw against 2d6 fire damage.',
  higher_level: '',
  ...fields,
});

export const starterSpellRow = (fields) => ({
  id: 1,
  name: 'Scalding Steam',
  level: 2,
  school: 'Evocation',
  casting_time: '1 bonus action',
  range: '60 feet',
  components_v: 1,
  components_m: 1,
  material_description: 'A tea leaf.',
  duration: 'Up to 1 minute',
  concentration: 1,
  ritual: 0,
  classes: '["Bard","Wizard"]',
  description: v2SpellRow().desc,
  ...fields,
});

export const markdownSpell = (text = '\n\nThe kettle sings.') => `### S Spells

#### **Scalding Steam**

*Level 2 Evocation (Bard, Wizard)*

**Casting Time:** 10 minutes or Ritual **Range:** 60 feet

**Component:** V, M (a tea leaf)

**Duration:** Concentration, up to 1 minute${text}
`;
