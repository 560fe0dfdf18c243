// Invented spells, and a caster of each edition who knows them.
import { identity } from './fixtureRecords';

const spell = (id, name, fields) => ({
  ...identity(id, name),
  school: 'Evocation',
  castingTime: id.startsWith('srd-2024') ? 'Action' : '1 action',
  range: '60 feet',
  components: 'V, S',
  duration: 'Instantaneous',
  concentration: false,
  ritual: false,
  classes: ['Wizard'],
  higherLevel: '',
  ...fields,
});

const holding = {
  level: 2,
  school: 'Enchantment',
  duration: 'Concentration, up to 1 minute',
  concentration: true,
};

/** Sorted by name, as the built catalogue is. */
export const fixtureSpells = [
  spell('srd-2014:cinder-burst', 'Cinder Burst', {
    counterpartId: 'srd-2024:cinder-burst',
    level: 3,
    description:
      'Embers rain down. Each creature in a 15-foot-radius sphere must make a Dexterity saving throw. ' +
      'A creature takes 8d6 fire damage on a failed save, or half as much damage on a successful one.',
    higherLevel: 'The damage increases by 1d6 for each slot level above 3rd.',
  }),
  spell('srd-2024:cinder-burst', 'Cinder Burst', {
    counterpartId: 'srd-2014:cinder-burst',
    level: 3,
    description:
      'Embers rain down. Each creature in a 15-foot-radius Sphere makes a Dexterity saving throw, ' +
      'taking 8d6 Fire damage on a failed save or half as much damage on a successful one.',
    higherLevel: 'The damage increases by 1d6 for each spell slot level above 3.',
  }),
  spell('srd-2014:hailstone', 'Hailstone', {
    level: 0,
    description: 'Make a ranged spell attack with a lump of ice. On a hit, the target takes 1d8 cold damage.',
    higherLevel: 'The damage increases by 1d8 at 5th level (2d8), 11th level (3d8), and 17th level (4d8).',
  }),
  spell('srd-2014:kettle-call', 'Kettle Call', {
    level: 1,
    school: 'Conjuration',
    castingTime: '1 minute',
    ritual: true,
    classes: ['Bard', 'Wizard'],
    description: 'A full kettle appears.\n\n| d2 | Tea |\n| --- | --- |\n| 1 | Green |\n| 2 | *Smoked* |',
  }),
  spell('srd-2024:needle-volley', 'Needle Volley', {
    level: 2,
    description:
      'You hurl three rays as thin as needles. Make a ranged spell attack for each ray. ' +
      'On a hit, the target takes 2d4 Piercing damage.',
    higherLevel: 'You hurl one additional ray for each spell slot level above 2.',
  }),
  spell('srd-2014:root-to-the-spot', 'Root to the Spot', {
    ...holding,
    counterpartId: 'srd-2024:root-to-the-spot',
    description:
      'Choose a creature that is standing. The target must succeed on a Wisdom saving throw or be paralyzed ' +
      'for the duration. It can repeat the saving throw at the end of each of its turns.',
  }),
  spell('srd-2024:root-to-the-spot', 'Root to the Spot', {
    ...holding,
    counterpartId: 'srd-2014:root-to-the-spot',
    description:
      'Choose a creature that is standing. It must succeed on a Wisdom saving throw or have the Paralyzed ' +
      'condition until the spell ends. It repeats the save at the end of each of its turns.',
    higherLevel: 'You can root one additional creature for each spell slot level above 2.',
  }),
  spell('srd-2014:warm-broth', 'Warm Broth', {
    level: 1,
    range: 'Touch',
    classes: ['Cleric', 'Druid'],
    description:
      'A creature that you feed regains hit points equal to 1d8 + your spellcasting ability modifier.',
    higherLevel: 'The healing increases by 1d8 for each slot level above 1st.',
  }),
];
