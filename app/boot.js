import content from '../assets/content';
import { openDatabase } from './platform/database';
import { files } from './platform/files';
import { breathe } from './platform/lifecycle';
import { newId, randomWord } from './platform/random';
import { createDie } from './rules/die';
import { openSqliteRepository } from './services/repository';
import { createApp } from './store/createApp';

const now = () => new Date().toISOString();

/** The app on this device's database, clock and dice. */
export async function boot() {
  const repository = await openSqliteRepository(await openDatabase());
  return createApp({ repository, content, now, newId, die: createDie(randomWord), files, breathe });
}
