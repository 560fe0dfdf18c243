import { writeFile } from 'node:fs/promises';
import { launchOptions, PHONE } from '../../scripts/lib/chromium.mjs';
import { expect, test as inPrivateWindow } from './support/app';
import { largeBackup, openSettings, pickBackup } from './support/backup';

/** A private window, as the other tests use, keeps its files in memory and is slow to write them. */
const test =
  process.env.MEASURE === 'private'
    ? inPrivateWindow
    : inPrivateWindow.extend({
        context: async ({ playwright }, runTest, info) => {
          const options = { ...launchOptions(), ...PHONE };
          const context = await playwright.chromium.launchPersistentContext(
            info.outputPath('profile'),
            options,
          );
          await runTest(context);
          await context.close();
        },
      });

// Prints the figures in docs/backup.md. Times are reported, never asserted.
test.skip(!process.env.MEASURE, 'Set MEASURE=1 to time large backups.');

async function timed(work) {
  const start = performance.now();
  await work();
  return Math.round(performance.now() - start);
}

for (const notes of [5000, 10_000, 20_000]) {
  test(`${notes} notes`, async ({ app, page }, info) => {
    const shown = (text) =>
      page.waitForFunction((words) => document.body.innerText.includes(words), text, { timeout: 0 });
    async function replace(seed) {
      const path = info.outputPath(`${seed}.json`);
      await writeFile(path, JSON.stringify(largeBackup(notes, seed)));
      await pickBackup(app, path);
      const reading = await timed(() => shown('Replace all'));
      await app.tap('Replace all', 'Replace everything');
      return reading + (await timed(() => shown('Everything was replaced')));
    }

    await openSettings(app);
    const intoEmpty = await replace(1);
    const downloading = page.waitForEvent('download');
    await app.tap('Export backup');
    const exporting = await timed(async () => (await downloading).path());
    const overFull = await replace(2);
    console.log(`${notes} notes, in ms:`, { exporting, intoEmpty, overFull });
    await app.tap('Snapshots');
    await expect(app.text(`${notes.toLocaleString('en')} notes`).first()).toBeVisible();
  });
}
