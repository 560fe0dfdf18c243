/** An error whose message is written for the user. */
export class Refusal extends Error {}

export const isDiskFull = (error) =>
  /disk is full|no space|not enough space|out of space|quota/i.test(`${error?.name} ${error?.message}`);

/** What JavaScript itself throws for a mistake in the code. */
export const isBug = (error) =>
  ['TypeError', 'ReferenceError', 'RangeError', 'SyntaxError'].includes(error?.name);

export const BUG_MESSAGE = 'The app ran into a problem of its own. The details are in Settings, under About.';

const isStorageFailure = (error) =>
  !isBug(error) && /sqlite|statement|database|disk/i.test(`${error?.code} ${error?.message}`);

/** What to tell the user about a failed action. It may have had several steps, so this never says that nothing changed. */
export function explain(error) {
  if (error instanceof Refusal) return error.message;
  if (isDiskFull(error)) return 'Couldn’t save: the phone is out of space. Free some and try again.';
  return isStorageFailure(error) ? 'Couldn’t save: the phone’s storage failed. Try again.' : BUG_MESSAGE;
}
