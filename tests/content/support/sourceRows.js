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
