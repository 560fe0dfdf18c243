import { xpForCr } from '../../../app/rules/boss/crBands';

export function identity(id, name) {
  const [source] = id.split(':');
  return { id, name, source, edition: source === 'srd-2024' ? '2024' : '2014', counterpartId: null };
}

export const monster = (id, name, { sections, ...fields }) => ({
  ...identity(id, name),
  xp: xpForCr(fields.cr),
  size: 'Medium',
  subtype: '',
  alignment: 'unaligned',
  habitats: [],
  acNote: '',
  initBonus: 0,
  speed: '30 ft.',
  abilities: { str: 10, dex: 10, con: 10, int: 10, wis: 10, cha: 10 },
  saves: '',
  skills: '',
  senses: 'passive Perception 10',
  languages: '',
  resistances: '',
  immunities: '',
  vulnerabilities: '',
  conditionImmunities: '',
  gear: '',
  legendaryUses: 0,
  legendaryIntro: '',
  ...fields,
  sections: {
    traits: [],
    actions: [],
    bonusActions: [],
    reactions: [],
    legendary: [],
    mythic: [],
    lair: [],
    ...sections,
  },
});
