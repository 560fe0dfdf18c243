import content from '../assets/content';
import { openDatabase } from './platform/database';
import { errorLog, logError } from './platform/errorLog';
import { files } from './platform/files';
import { yieldToUi } from './platform/lifecycle';
import { newId, randomWord } from './platform/random';
import { onUncaughtError } from './platform/uncaughtErrors';
import { createDie } from './rules/dice/die';
import { openApp } from './openApp';

const now = () => new Date().toISOString();

/** From here on, errors are kept on this device. */
export function startErrorLog() {
  errorLog.keepIn(files);
  onUncaughtError(logError);
}

/** What recovery can use while there is no app. */
export const storage = { files, yieldToUi };

/** The app on this device's database, files, clock and dice. See `openApp` for the options. */
export const boot = (options) =>
  openApp({ ...storage, openDatabase, content, now, newId, die: createDie(randomWord) }, options);
