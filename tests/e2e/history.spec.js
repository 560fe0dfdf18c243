import { expect, test } from './support/app';
import { openSettings, seed } from './support/backup';
import { centreOf } from './support/fight';
import { SHORT, worldOf } from './tour/world';

const { campaign, note, party, group, boss } = SHORT;
const STORY = 'The company crossed at night with Old Hob, and the bridge went down behind them.';

test.beforeEach(({ app }) => seed(app, worldOf(SHORT)));

test('a blanked summary comes back from History, or from a snapshot, until both are erased', async ({
  app,
}) => {
  await app.tap(campaign, note, 'Edit');
  await app.fill({ Summary: STORY });
  await openSettings(app);
  await app.tap('Snapshots', 'Take a snapshot now');
  await app.button(/^Taken by you/).waitFor();
  await app.restart();

  await app.tap(campaign, note, 'Edit');
  await app.fill({ Summary: 'The company crossed at night' });
  await app.tap('History', 'Restore the summary', 'Back');
  await expect(app.field('Summary')).toHaveValue(STORY);

  await app.fill({ Summary: '', Locations: 'Hollow Ford' });
  await app.tap('History', 'Taken by you');
  await app.tap('Restore the summary', 'Back');
  await expect(app.field('Summary')).toHaveValue(STORY);
  await expect(app.field('Locations')).toHaveValue('Hollow Ford');

  await openSettings(app);
  await app.tap('Erase history and snapshots', 'Erase');
  await expect(app.text('History and snapshots are erased.')).toBeVisible();
  await app.tab('Campaigns');
  await app.tap('History');
  await expect(app.text('No changes yet')).toBeVisible();
  await expect(app.button('Taken by you')).toHaveCount(0);
});

test('two taps on a bin lose nobody, and a deleted boss returns to its group after a restart', async ({
  app,
  page,
}) => {
  await app.tap(campaign, party);
  const bins = app.button(/^Delete /);
  await bins.first().waitFor();
  const count = await bins.count();
  const { x, y } = await centreOf(bins.first());
  await page.touchscreen.tap(x, y);
  await page.waitForTimeout(400);
  await page.touchscreen.tap(x, y);
  await app.tap('Undo');
  await expect(bins).toHaveCount(count);

  await app.tap('Back', `More for ${boss}`, 'Delete', 'Delete');
  await app.restart();
  await openSettings(app);
  await app.tap('Recently deleted', `Restore ${boss}`);
  await expect(app.text('Nothing here')).toBeVisible();
  await app.tab('Campaigns');
  // The plans link to the group too, by the same name.
  await app.tap(campaign, page.getByTestId(group));
  await expect(app.button(`Fewer ${boss}`)).toBeVisible();
});
