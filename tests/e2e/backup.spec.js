import { drive, expect, test } from './support/app';
import {
  exportBackup,
  largeBackup,
  openSettings,
  pickBackup,
  replaceWith,
  sample,
  samplePath,
  seed,
} from './support/backup';

/** What is stored, less the time of the last export, which exporting itself moves. */
async function stored(app) {
  const { data } = (await exportBackup(app)).backup;
  return { ...data, settings: { ...data.settings, lastExportAt: null, updatedAt: null } };
}

const leaveAndReturn = (page) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

test('check 11: export, delete all, then Replace restores every record', async ({ app }) => {
  await seed(app, sample().data);
  app.taps = 0;
  const file = await exportBackup(app);
  expect(app.taps).toBe(2);
  expect(file.name).toMatch(/^gm-toolkit-backup-\d{4}-\d\d-\d\d-\d{6}\.json$/);
  expect(file.backup.data).toMatchObject(sample().data);
  await expect(app.text('No changes since')).toBeVisible();

  await app.tap('Delete all data', 'Delete everything');
  await expect(app.button('Undo delete')).toBeVisible();
  await app.restart();
  expect(await stored(app)).toMatchObject({ campaigns: [], notes: [], combatants: [] });

  await replaceWith(app, file.path);
  await app.restart();
  expect((await exportBackup(app)).backup.data).toEqual(file.backup.data);
});

test('check 12: a bad file is refused with its cause, and nothing changes', async ({ app }) => {
  await seed(app, sample().data);
  const before = await stored(app);
  for (const [name, title, cause] of [
    ['random.json', 'Not a valid backup', 'not made by this app'],
    ['truncated.json', 'Not a valid backup', 'damaged or incomplete'],
    ['bad-record.json', 'Not a valid backup', '“Aria”: AC must be a whole number from 1 to 40'],
    ['newer-version.json', 'A newer app made this backup', 'Update the app'],
  ]) {
    await pickBackup(app, samplePath(name));
    await expect(app.heading(title)).toBeVisible();
    await expect(app.text(cause)).toBeVisible();
    await app.tap('OK');
  }
  expect(await stored(app)).toEqual(before);
});

test('a merge takes only the ticked rows, and Undo import works after a restart', async ({ app }) => {
  await openSettings(app);
  await pickBackup(app, samplePath('saved-by-notepad.txt'));
  await app.tap('Sunken Keep', 'Frost Warden', 'Merge 5 changes');
  await expect(app.button('Undo import')).toBeVisible();
  const data = await stored(app);
  expect(data.campaigns.map(({ name }) => name)).toEqual(['Frost Crown']);
  expect(data.links.map(({ entityType }) => entityType)).toEqual(['party', 'group', 'item']);

  await app.restart();
  await openSettings(app);
  await app.tap('Undo import', 'Undo');
  await expect(app.text('The import was undone')).toBeVisible();
  expect(await stored(app)).toMatchObject({ campaigns: [], parties: [], notes: [] });
});

test('leaving takes a snapshot, from which one blanked note comes back alone', async ({ app, page }) => {
  await seed(app, sample().data);
  await leaveAndReturn(page);
  await openSettings(app);
  await app.tap('Snapshots');
  await expect(app.button(/^Daily/)).toBeVisible();

  const { data } = sample();
  const later = '2026-12-25T10:00:00.000Z';
  Object.assign(data.notes[0], { summary: '', updatedAt: later });
  Object.assign(data.notes[1], { summary: 'Written later.', updatedAt: later });
  await seed(app, data);
  await openSettings(app);
  await app.tap('Snapshots', /^Daily/);
  await expect(app.text('yours has 20 words, snapshot’s 34')).toBeVisible();
  await app.tap('The Broken Bridge', 'Merge 1 change');
  await expect(app.button('Undo restore')).toBeVisible();
  const summaries = (await stored(app)).notes.map(({ summary }) => summary);
  expect(summaries.slice(0, 2)).toEqual([sample().data.notes[0].summary, 'Written later.']);
});

test('a failing database leaves the old data, and the import can be tried again', async ({ app }) => {
  await openSettings(app);
  await pickBackup(app, samplePath('spec-only.json'));
  await app.failWrites();
  await app.tap('Merge 7 changes');
  await expect(app.text('Nothing was changed')).toBeVisible();
  await app.failWrites(false);
  await app.tap('OK', 'Merge 7 changes');
  await expect(app.button('Undo import')).toBeVisible();
});

test('closing the page in the middle of an import leaves the old data, whole', async ({ app, page }) => {
  await replaceWith(app, largeBackup(1500, 2));
  const before = await stored(app);
  await pickBackup(app, largeBackup(10_000));
  // By the last batch of notes SQLite's cache has spilled, so the file itself is half rewritten.
  await page.evaluate(() => {
    const send = Worker.prototype.postMessage;
    let batches = 0;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (/^INSERT INTO "notes"/.test(message?.data?.source)) batches += 1;
      if (batches === 40) window.stalled = true;
      else send.call(this, message, ...rest);
    };
  });
  await app.tap('Replace all', 'Replace everything');
  await page.waitForFunction(() => window.stalled);
  await expect(page.getByRole('progressbar', { name: 'Importing' })).toBeVisible();
  await page.reload();
  expect(await stored(app)).toEqual(before);
});

test('a second tab is told so, and is offered no fresh start', async ({ app, context }) => {
  await seed(app, sample().data);
  const second = drive(await context.newPage());
  await second.page.goto(process.env.APP_URL);
  await expect(second.text('The app is open in another tab')).toBeVisible();
  await expect(second.page.getByRole('button')).toHaveCount(1);
  await app.page.close();
  await second.tap('Try again');
  expect((await stored(second)).campaigns).toHaveLength(2);
});

test('a damaged database is set aside for the newest snapshot', async ({ app, page }) => {
  await seed(app, sample().data);
  const before = await stored(app);
  await app.tap('Snapshots', 'Take a snapshot now');
  await expect(app.button(/^Taken by you/)).toBeVisible();
  await app.saved();

  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(new URL('blank', process.env.APP_URL).href);
  const damage = () =>
    page.evaluate(async () => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const handle of folder.values()) {
        if ((await handle.getFile()).size <= 4096) continue;
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position: 4096, data: 'Not SQLite any more' });
        await stream.close();
      }
    });
  await expect(damage).toPass();
  await page.goto(process.env.APP_URL);
  await expect(app.text('Your data could not be opened')).toBeVisible();
  await app.tap('Restore this snapshot');
  await page.getByRole('tab', { name: 'Settings' }).waitFor();
  await app.restart();
  expect(await stored(app)).toEqual(before);
});

test('a deleted campaign comes back from its safety snapshot, with its notes and links', async ({ app }) => {
  await seed(app, sample().data);
  const before = await stored(app);
  await app.tab('Campaigns');
  await app.tap('More for Sunken Keep', /^Delete/, /^Delete/);
  await expect(app.button('More for Sunken Keep')).toBeHidden();
  await openSettings(app);
  await app.tap('Snapshots', /^Before deleting a campaign/, 'Merge 1 change');
  await expect(app.button('Undo restore')).toBeVisible();
  expect(await stored(app)).toEqual(before);
  await app.tab('Campaigns');
  await expect(app.button('More for Sunken Keep')).toBeVisible();
});

test('an imported fight resumes where it was, and an import replaces one that is on screen', async ({
  app,
}) => {
  await openSettings(app);
  await pickBackup(app, samplePath('spec-only.json'));
  await app.tap('Merge 7 changes');
  await expect(app.button('Undo import')).toBeVisible();
  const turn = async () => {
    const { encounters, combatants } = await stored(app);
    const { round, turnIndex } = encounters.find(({ status }) => status === 'active');
    return [round, combatants.find(({ order }) => order === turnIndex).name];
  };
  await app.tab('Combat');
  await expect(app.heading('Round 2')).toBeVisible();
  await app.tap('Next');
  expect(await turn()).toEqual([2, 'Aria']);

  await replaceWith(app, samplePath('spec-only.json'));
  await app.tab('Combat');
  await expect(app.button(/^Undo/)).toBeDisabled();
  expect(await turn()).toEqual([2, 'Frost Warden']);
  await app.tab('Combat');
  await app.tap('Next');
  expect(await turn()).toEqual([2, 'Aria']);
});
