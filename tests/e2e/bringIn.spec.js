import * as samples from '../support/bringIn/samples';
import { expect, test } from './support/app';
import { chooseFiles } from './support/bringIn';

test('a pasted block and a book are brought in, and still there after a restart', async ({
  app,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.page.evaluate((text) => navigator.clipboard.writeText(text), samples.PDF_2014);
  await app.tap('Bring in', 'Paste', 'Add');
  await expect(app.text('Added 1 monster')).toBeVisible();

  await app.tap('Bring in');
  await chooseFiles(app, { 'Burrows.xml': samples.largeCompendium(300), 'road.xml': samples.CAMPAIGN });
  await app.tap('Add');
  await expect(app.text(/^Added 1 book, 1 party/)).toBeVisible();

  await app.restart();
  await app.tap('Salt Road', 'Run Reeds');
  await expect(app.text('Old Snag')).toBeVisible();
  await app.tab('Library');
  await app.tap('Monsters');
  await app.fill({ 'Search monsters': 'bog warden' });
  await expect(app.button(/^Bog Warden/)).toBeVisible();
  await app.fill({ 'Search monsters': 'burrow pup 300' });
  await app.tap(/^Burrow Pup 300/);
  await expect(app.text(/piercing damage/)).toBeVisible();
});
