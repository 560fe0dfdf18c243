import { pick } from '../../rules/equal';
import { characterKind } from '../../rules/kinds/character';
import { patch } from '../../rules/records/changes';
import { checkForm } from '../../rules/records/forms';
import { typedInteger } from '../../rules/text';

const NUMBERS = ['perception', 'spellDc', 'xp'];

/** Stands in for the fields that the party's form holds. */
const SHEET = { name: 'any', ac: 10, maxHp: 1, initBonus: 0 };

/** What a stored character has beside their row in the party's form. */
export const characterForm = {
  collection: 'characters',

  toValues({ records }, { id }) {
    const stored = records.get('characters', id);
    return {
      ...Object.fromEntries(NUMBERS.map((key) => [key, typedInteger(stored?.[key] ?? null)])),
      notes: stored?.notes ?? '',
      companions: stored?.companions ?? [],
    };
  },

  validate(values) {
    const { value, errors } = checkForm(characterKind.schema, { ...SHEET, ...values }, NUMBERS);
    return errors ? { errors } : { value: pick(value, Object.keys(values)) };
  },

  toChanges: (_, fields, { id }) => [patch('characters', id, fields)],
};
