import { ms } from '../dates';
import { equal } from '../equal';
import { isWithin, removesMuch } from './splice';

// A burst is a run of saves to one record in quick succession, which share one version: `{ version, began, last, fullest }`.
// `fullest` has each field as it stood before any erasing that is under way, since a held backspace
// removes a paragraph in many small saves.

const QUIET_MS = 2 * 60_000;
const LONGEST_MS = 20 * 60_000;

/** Distances are absolute, as the clock may have been set back. */
const goesOn = (burst, now) =>
  Math.abs(ms(now) - burst.last) < QUIET_MS && Math.abs(ms(now) - burst.began) < LONGEST_MS;

/** The burst that makes a record has nothing earlier to keep. */
export const firstBurst = (now) => ({ version: null, began: ms(now), last: ms(now), fullest: {} });

/**
 * The burst after a save that changed `fields`. Its `version` is a new object only if that must be stored.
 * `newVersion(values)` makes one.
 */
export function burstAfter(earlier, { before, after, fields }, now, newVersion) {
  const burst = earlier && goesOn(earlier, now) ? earlier : undefined;
  const fullestOf = (field) => (burst && field in burst.fullest ? burst.fullest[field] : before[field]);
  const valuesOf = (names) => Object.fromEntries(names.map((field) => [field, fullestOf(field) ?? null]));
  const isKept = (field) => equal(burst.version?.values[field], fullestOf(field));
  const losesMuch = (field) => !isKept(field) && removesMuch(fullestOf(field), after[field]);

  const fullest = { ...burst?.fullest };
  for (const field of fields) {
    fullest[field] = isWithin(after[field], before[field]) ? fullestOf(field) : after[field];
  }
  const next = { ...burst, last: ms(now), fullest };
  if (!burst || fields.some(losesMuch)) {
    return { ...next, began: ms(now), version: newVersion(valuesOf(fields)) };
  }

  const { version } = burst;
  const added = version ? fields.filter((field) => !(field in version.values)) : [];
  if (added.length === 0) return next;
  return { ...next, version: { ...version, values: { ...version.values, ...valuesOf(added) } } };
}
