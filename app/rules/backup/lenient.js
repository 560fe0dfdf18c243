import * as v from 'valibot';
import { check } from '../records/fields';
import { readInteger } from '../text';

/** What a value of the wrong type plainly means, or undefined. */
function meaningOf({ type, input }) {
  if (typeof input === 'number') return ['string', 'picklist'].includes(type) ? String(input) : undefined;
  if (typeof input !== 'string') return undefined;
  if (type === 'boolean') return /^(true|false)$/i.test(input) ? /true/i.test(input) : undefined;
  if (type !== 'number') return undefined;
  const number = /^\d*\.\d+$/.test(input) ? Number(input) : readInteger(input);
  return Number.isNaN(number) ? undefined : number;
}

/**
 * Like `check`, for a record that a person or another program may have written: "15" is 15, and 2014 is "2014".
 * It mends `given` in place.
 */
export function checkLeniently(schema, given) {
  const result = v.safeParse(schema, given);
  if (result.success) return { value: result.output };
  for (const issue of result.issues.filter(({ path }) => path)) {
    const { input: holder, key } = issue.path.at(-1);
    const meant = meaningOf(issue);
    if (meant !== undefined) holder[key] = meant;
  }
  return check(schema, given);
}
