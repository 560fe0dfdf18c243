import content from '../assets/content';
import { openDatabase } from './platform/database';
import { files } from './platform/files';
import { breathe } from './platform/lifecycle';
import { newId, randomWord } from './platform/random';
import { createDie } from './rules/die';
import { openApp } from './store/openApp';

const now = () => new Date().toISOString();

/** What recovery can use while there is no app. */
export const storage = { files, breathe };

/** The app on this device's database, files, clock and dice. See `openApp` for the options. */
export const boot = (options) =>
  openApp({ ...storage, openDatabase, content, now, newId, die: createDie(randomWord) }, options);
