/** An error whose message is written for the user. */
export class Refusal extends Error {}

export const isDiskFull = (error) =>
  /disk is full|no space|not enough space|out of space|quota/i.test(`${error?.name} ${error?.message}`);

/** What to tell the user about a failed action. */
export function explain(error) {
  if (error instanceof Refusal) return error.message;
  if (isDiskFull(error)) {
    return 'Couldn’t save: the phone is out of space. Free some and try again.';
  }
  return 'Couldn’t save. Nothing was changed; try again.';
}
