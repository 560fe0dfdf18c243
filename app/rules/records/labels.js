import { COLLECTIONS } from '../kinds';
import { capitalised } from '../text';

const labelIn = (schema) => schema && (schema.label ?? labelIn(schema.wrapped));

/** A key as words: “Key events”. */
export const spaced = (key) => capitalised(key.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`));

/** What the user calls a field. */
export const fieldLabel = (collection, field) =>
  labelIn(COLLECTIONS[collection].schema.entries[field]) ?? spaced(field);
