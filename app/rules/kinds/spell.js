import * as f from '../records/fields';

const schema = f.record({
  id: f.id(),
  name: f.name(),
  /** A cantrip has level 0. */
  level: f.integer('Level', 0, 9),
  school: f.line('School'),
  castingTime: f.line('Casting time'),
  range: f.line('Range'),
  components: f.line('Components'),
  duration: f.line('Duration'),
  concentration: f.flag('Concentration'),
  ritual: f.flag('Ritual'),
  classes: f.listOf('Classes', f.line('Class')),
  description: f.text('Description'),
  higherLevel: f.text('At higher levels'),
  /** Only where the file that it came from said so. A compendium can hold one name in both editions. */
  edition: f.orNull(f.edition),
  updatedAt: f.updatedAt,
});

const asEntry = (spell) => spell;

export const spellKind = {
  collection: 'spells',
  schema,
  noun: 'spell',
  plural: 'spells',
  type: 'spell',
  countPosition: 7,
  index: ['name', 'level', 'school', 'concentration', 'ritual', 'classes', 'edition'],
  library: { type: 'spell', toRow: asEntry, toEntry: asEntry },
};
