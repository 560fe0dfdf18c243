import * as v from 'valibot';
import { EDITIONS } from '../edition';
import { LIMITS } from '../limits';
import { grouped } from '../text';

// Each message is a whole sentence that names its field, so a form and an import can both show it.

/** Fields that a later version added are kept, so they survive the next export. */
export const record = (entries) => v.looseObject(entries, 'It is not a record');

/** History calls a field by its `label` too. */
const labelled = (label, schema) => Object.assign(schema, { label });

const fits = (label, max) =>
  v.check(
    (value) => value.length <= max || [...value].length <= max,
    `${label} can be at most ${grouped(max)} characters`,
  );

export const name = (label = 'Name', max = LIMITS.name) =>
  labelled(
    label,
    v.pipe(v.string(`${label} is required`), v.trim(), v.nonEmpty(`${label} is required`), fits(label, max)),
  );

export const text = (label, max = LIMITS.text) =>
  labelled(label, v.nullish(v.pipe(v.string(`${label} must be text`), fits(label, max)), ''));

export const line = (label) => text(label, LIMITS.line);

export function integer(label, min, max) {
  const message = `${label} must be a whole number from ${min} to ${max}`.replace(/ -/g, ' −');
  const isInRange = (value) => Number.isInteger(value) && value >= min && value <= max;
  return labelled(label, v.pipe(v.number(message), v.check(isInRange, message)));
}

export const count = (label) => v.nullish(integer(label, 0, Number.MAX_SAFE_INTEGER), 0);

export const flag = (label) => labelled(label, v.nullish(v.boolean(`${label} must be true or false`), false));

export const oneOf = (label, options) =>
  labelled(label, v.picklist(options, `${label} must be one of ${options.filter(Boolean).join(', ')}`));

export const orNull = (schema) => v.nullish(schema, null);

export const listOf = (label, schema) =>
  labelled(
    label,
    v.nullish(v.array(schema, `${label} must be a list`), () => []),
  );

export const id = (label = 'Id') =>
  labelled(
    label,
    v.pipe(v.string(`${label} must be text`), v.regex(/^[ -~]{1,200}$/, `${label} is not a valid id`)),
  );

export const edition = oneOf('Edition', EDITIONS);

function isRealDay(day) {
  const time = Date.parse(day);
  return /^\d{4}-\d\d-\d\d$/.test(day) && !Number.isNaN(time) && new Date(time).toISOString().startsWith(day);
}

export function day(label) {
  const message = `${label} must be a real date, such as 2027-01-31`;
  return labelled(label, v.pipe(v.string(message), v.check(isRealDay, message)));
}

/** `Date.parse` alone also takes forms, such as “8:00 PM”, that no screen could show. */
const ISO_TIME = /^([T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)?)?$/;

export function instant(label) {
  const message = `${label} must be a date and time, such as 2027-01-31T20:00:00Z`;
  const valid = (value) =>
    ISO_TIME.test(value.slice(10)) && isRealDay(value.slice(0, 10)) && !Number.isNaN(Date.parse(value));
  return v.pipe(v.string(message), v.check(valid, message));
}

/** The store stamps every record that it saves. A backup file may leave the stamp out. */
export const updatedAt = v.optional(instant('The update time'));

export const createdAt = instant('The creation time');

export const armourClass = integer('AC', 1, 40);
export const maxHitPoints = integer('Max HP', 1, LIMITS.hitPoints);
export const initiativeBonus = integer('Initiative bonus', -10, 20);
export const level = orNull(integer('Level', 1, 20));
export const gold = orNull(integer('Gold', 0, LIMITS.gold));
export const xp = orNull(integer('XP', 0, LIMITS.xp));

/** Anything that stays on this phone and out of backups. */
export const localRecord = record({ id: v.string(), updatedAt });

/** `{ value }`, or `{ errors }` with the first message for each dotted path. */
export function check(schema, input) {
  const result = v.safeParse(schema, input);
  if (result.success) return { value: result.output };
  const errors = {};
  for (const issue of result.issues) {
    const path = v.getDotPath(issue) ?? '';
    const missing = issue.path?.at(-1).origin === 'key';
    errors[path] ??= missing ? `“${path}” is missing` : issue.message;
  }
  return { errors };
}
