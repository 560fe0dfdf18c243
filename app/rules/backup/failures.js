import { LIMITS } from '../limits';
import { BUG_MESSAGE, isBug, isDiskFull, Refusal } from '../refusal';
import { megabytes } from './format';

/** A file that cannot be imported. */
export class InvalidBackup extends Refusal {
  constructor(detail, title = 'Not a valid backup') {
    super(`${title}. ${detail}`);
    Object.assign(this, { title, detail });
  }
}

export const damagedFile = () =>
  new InvalidBackup(
    'The file is damaged or incomplete. Copy or export it again. If it was edited, check that it is still JSON.',
  );

/** A file that is something else altogether. */
export class NotABackup extends InvalidBackup {
  constructor() {
    super('It was not made by this app’s “Export backup”. Look for a file named gm-toolkit-backup.');
  }
}

/** Notes, stat blocks or another tool's file, chosen where a backup was expected. */
export class FileForBringIn extends InvalidBackup {
  constructor() {
    super('It looks like notes, stat blocks or another tool’s file. Open it with Bring in, in the Library.');
  }
}

export const tooLarge = (most) =>
  new InvalidBackup(`A backup can hold at most ${most}.`, 'This file is too large');

export function refuseIfTooLarge(bytes) {
  if (bytes > LIMITS.backupBytes) throw tooLarge(megabytes(LIMITS.backupBytes));
}

export const isDamagedDatabase = (error) => /malformed|not a database/i.test(error?.message);

/** Why storage failed, as a sentence or two that say what to do. */
export function whyFailed(error) {
  if (error instanceof Refusal) return error.message;
  if (isBug(error)) return BUG_MESSAGE;
  if (isDiskFull(error)) return 'The phone is out of space. Free some and try again.';
  if (isDamagedDatabase(error)) return 'Some of the data on this phone is damaged.';
  if (/permission|denied|denial|EACCES|EPERM|Security|NotAllowed/i.test(`${error?.name} ${error?.message}`)) {
    return 'Access to storage was denied. Allow it, or choose another place.';
  }
  return 'The phone’s storage did not answer as it should. Try again.';
}

/** Runs `work`. A failure becomes a Refusal that begins with `opening`. */
export async function explained(opening, work) {
  try {
    return await work();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw Object.assign(new Refusal(`${opening} ${whyFailed(error)}`), { cause: error });
  }
}
