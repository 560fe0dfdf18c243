import { NOTE_SECTIONS } from '../notes';
import { Refusal } from '../refusal';
import { grouped } from '../text';

/** What one use of Bring in may hold. docs/bring-in.md lists these. */
export const BRING_IN_LIMITS = {
  /** Of text, in all the files together and after unpacking. */
  bytes: 100_000_000,
  /** Pictures make up most of a large vault, and are never read. */
  zipBytes: 1_000_000_000,
  /** Notes go into the database, and so into every backup. */
  noteCharacters: 20_000_000,
  recordCharacters: 10_000_000,
  records: 50_000,
  nesting: 64,
  /** A campaign is held whole while it is read, since its encounters refer to its other parts. */
  xmlElements: 2_000_000,
};

export const inMegabytes = (bytes) => `${grouped(bytes / 1_000_000)} MB`;

export const TOO_MANY_NOTES = `Notes can be at most ${inMegabytes(BRING_IN_LIMITS.noteCharacters)} in all.`;

export function refuseIfTooDeep(depth) {
  if (depth <= BRING_IN_LIMITS.nesting) return;
  throw new Refusal(`It is nested more than ${BRING_IN_LIMITS.nesting} levels deep, which no export is.`);
}

export function refuseIfRecordTooLong(characters) {
  if (characters <= BRING_IN_LIMITS.recordCharacters) return;
  throw new Refusal(`One record in it is larger than ${inMegabytes(BRING_IN_LIMITS.recordCharacters)}.`);
}

export function refuseIfTooMany(records) {
  if (records <= BRING_IN_LIMITS.records) return;
  throw new Refusal(`At most ${grouped(BRING_IN_LIMITS.records)} records can be brought in at a time.`);
}

/** Counts the findings of all the files together. `take` refuses one too many, after which it `isSpent`. */
export function createAllowance() {
  let records = 0;
  let noteCharacters = 0;
  const hasTooManyNotes = () => noteCharacters > BRING_IN_LIMITS.noteCharacters;
  return {
    isSpent: () => records > BRING_IN_LIMITS.records || hasTooManyNotes(),
    take({ collection, record }) {
      refuseIfTooMany((records += 1));
      if (collection !== 'notes') return;
      for (const { key } of NOTE_SECTIONS) noteCharacters += record[key].length;
      if (hasTooManyNotes()) throw new Refusal(TOO_MANY_NOTES);
    },
  };
}
