import { readFile } from 'node:fs/promises';
import { backupOf, bytesOf } from '../../support/backups';
import { expect } from './app';

export { backupOf, largeBackup, sample, samplePath } from '../../support/backups';

/** Opens Settings at its top, wherever the app is. */
export async function openSettings(app) {
  await app.tab('Settings');
  if (!(await app.button('Export backup').isVisible())) await app.tab('Settings');
}

/** Taps "Import backup" and answers the real file picker with a path or a backup. */
export async function pickBackup(app, file) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap('Import backup');
  const upload = () => ({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(bytesOf(file)),
  });
  await (await choosing).setFiles(typeof file === 'string' ? file : upload());
}

/** Imports a path or a backup with "Replace all", and ends in Settings. */
export async function replaceWith(app, file) {
  await openSettings(app);
  await pickBackup(app, file);
  await app.tap('Replace all', 'Replace everything');
  await expect(app.button('Undo import')).toBeVisible();
}

/**
 * Gives the app this data through a real import, and ends in the Campaigns tab.
 * `data` holds any of a backup's lists, such as `{ campaigns, notes }`; `sample().data` is a full set.
 */
export async function seed(app, data) {
  await replaceWith(app, backupOf(data));
  await app.restart();
}

/** Exports through a real download. Resolves to `{ name, path, backup }`. */
export async function exportBackup(app) {
  await openSettings(app);
  const downloading = app.page.waitForEvent('download');
  await app.tap('Export backup');
  const download = await downloading;
  const path = await download.path();
  return { name: download.suggestedFilename(), path, backup: JSON.parse(await readFile(path, 'utf8')) };
}
