import { pick } from '../../rules/equal';
import { spellKind } from '../../rules/kinds/spell';
import { save } from '../../rules/records/changes';
import { checkForm } from '../../rules/records/forms';
import { dotted, splitList, typedInteger } from '../../rules/text';

const TEXTS = [
  'name',
  'school',
  'castingTime',
  'range',
  'components',
  'duration',
  'description',
  'higherLevel',
];
const BLANK = {
  ...Object.fromEntries(TEXTS.map((key) => [key, ''])),
  level: 1,
  concentration: false,
  ritual: false,
  classes: [],
};

export const spellForm = {
  collection: 'spells',

  toValues({ records }, { id }) {
    const spell = pick(records.get('spells', id) ?? BLANK, Object.keys(BLANK));
    return { ...spell, level: typedInteger(spell.level), classes: spell.classes.join(', ') };
  },

  validate: (values) =>
    checkForm(spellKind.schema, { ...values, classes: splitList(values.classes, ',') }, ['level']),

  toChanges: (_, fields, { id }) => [save('spells', { ...fields, id })],
};

export const spellType = {
  kind: spellKind,
  form: spellForm,
  ownNoun: 'custom spell',
  ownPlural: 'custom spells',
  icon: 'auto-fix',
  editor: 'SpellEditor',
  viewer: 'SpellDetail',
  about: 'A spell of your own is listed and searched beside the bundled ones.',

  summary: (_, { level, school }) => ({ facts: dotted(level ? `Level ${level}` : 'Cantrip', school) }),
};
