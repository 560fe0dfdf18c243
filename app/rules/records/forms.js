import { Refusal } from '../refusal';
import { readInteger } from '../text';
import { check } from './fields';

/** Stands in for what the store fills in later, so a form can be checked against its record's own schema. */
const UNSAVED = { id: 'new', partyId: 'new', campaignId: 'new', createdAt: '2000-01-01T00:00:00Z' };

/**
 * Checks typed values against a record's schema. The keys in `integers` are read as whole numbers first.
 * Returns `{ value }` with just the form's own fields, or `{ errors }`.
 */
export function checkForm(schema, values, integers = []) {
  const numbers = Object.fromEntries(integers.map((key) => [key, readInteger(values[key])]));
  const { value, errors } = check(schema, { ...UNSAVED, ...values, ...numbers });
  return errors
    ? { errors }
    : { value: Object.fromEntries(Object.keys(values).map((key) => [key, value[key]])) };
}

/** One value checked against one schema, or a Refusal. */
export function parseOrThrow(schema, input) {
  const { value, errors } = check(schema, input);
  if (errors) throw new Refusal(`${Object.values(errors)[0]}.`);
  return value;
}
