import { COLLECTIONS } from '../kinds';
import { check } from '../records/fields';

// Every reader gives a list of findings, each of which is one of:
// - `{ collection, record, doubts }`: a record with placeholder ids, and a sentence for each thing to check.
//   `embedded` marks a copy inside an encounter or a creature, for which a bundled entry may stand in.
//   A group also has `members`, each `{ monster, qty }` with the monster's finding, or `{ name, qty }`.
// - `{ skipped, name }`: something left out, with the reason.
// - `{ title }`: the name that the file gives itself.
// - `{ campaign }`: the name of the campaign that the findings after it belong to.

const PLACEHOLDER = '-';

export const skipped = (name, reason) => ({ skipped: reason, name: name.slice(0, 80) || 'No name' });

/** A record that its schema refuses is skipped, with the schema's message as the reason. */
export function found(collection, fields, doubts = []) {
  const { schema, parent } = COLLECTIONS[collection];
  const record = { id: PLACEHOLDER, ...fields };
  if (parent) record[parent.field] = PLACEHOLDER;
  const { value, errors } = check(schema, record);
  if (errors) return skipped(fields.name ?? fields.title, `${Object.values(errors)[0]}.`);
  return { collection, record: value, doubts };
}

export const embedded = (finding) => (finding.skipped ? finding : { ...finding, embedded: true });
