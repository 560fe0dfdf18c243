import { prepareLaunch } from './platform/launch';
import { reportError } from './services/errors';
import { fontFiles } from './theme/type';

/** Resolves to `{ app }`, or to `{ error }` if the data cannot be opened. */
export const attempt = (boot) =>
  boot().then(
    (app) => ({ app }),
    (error) => {
      reportError(error, 'opening the data');
      return { error };
    },
  );

/** The first attempt, with the fonts loading beside it. Both run on other threads while React starts. */
export async function launch(boot) {
  const [outcome] = await Promise.all([attempt(boot), prepareLaunch(fontFiles)]);
  return outcome;
}
