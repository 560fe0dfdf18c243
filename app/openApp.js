import { recoverFrom } from './services/backup/importing';
import { currentDatabase, nextDatabase, snapshotBeforeMigration, switchTo } from './services/backup/recovery';
import { openSqliteRepository } from './data/repository';
import { createApp } from './createApp';

/**
 * The app on its database. `parts` are those of `createApp`, with `openDatabase(name)` for the repository.
 * The options are the user's answers to a launch that failed:
 * - `unprotected`: migrate although no snapshot could be taken.
 * - `startOver`: set the database aside and use a new one, filled from `backup` if there is one. That is a
 *   snapshot, unless it `isExport`.
 */
export async function openApp(
  { openDatabase, migrations, ...parts },
  { unprotected, startOver, backup, isExport } = {},
) {
  const name = await (startOver ? nextDatabase : currentDatabase)(parts);
  const beforeMigration = unprotected ? undefined : (old) => snapshotBeforeMigration(parts, old);
  const repository = await openSqliteRepository(await openDatabase(name), { migrations, beforeMigration });
  const app = await createApp({ ...parts, repository });
  if (backup) await recoverFrom(app, backup, isExport);
  if (startOver) await switchTo(parts, name);
  return app;
}
