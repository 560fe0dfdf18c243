import { expect, test } from './support/app';
import { seed } from './support/backup';
import * as f from './support/fight';
import { SHORT, worldOf } from './tour/world';

const { campaign, group } = SHORT;

test.beforeEach(async ({ app }) => {
  await seed(app, worldOf(SHORT));
  await app.tap(campaign, `Run ${group}`, 'Begin combat');
});

test('a finger, a mouse and a key each press a control once', async ({ app, page }) => {
  await app.tap(f.hpOf('Aria'), '1');
  await app.button('2').click();
  await app.button('3').press('Enter');
  await app.button('4').press('Space');
  await expect(page.getByTestId('pad-value')).toHaveText('1234');
  await app.checkbox('Fire').press('Space');
  await expect(app.checkbox('Fire')).toBeChecked();
});

test('a finger that slides away presses nothing', async ({ app, page }) => {
  await app.tap(f.hpOf('Aria'));
  await f.slide(app, await f.centreOf(app.button('5')), { y: -60 });
  await app.tap('7');
  await expect(page.getByTestId('pad-value')).toHaveText('7');
});

test('holding an initiative reorders the fight, and opens no pad', async ({ app }) => {
  const initiative = app.button(f.initiativeOf('Aria'));
  await initiative.scrollIntoViewIfNeeded();
  await f.slide(app, await f.centreOf(initiative), {});
  await expect(app.heading('Turn order')).toBeVisible();
  await expect(app.button('Close the pad')).toBeHidden();
});

test('a pad takes the place of Next and the tabs', async ({ app, page }) => {
  const shown = () =>
    Promise.all(
      [app.button('Delete a digit'), app.button('Next'), page.getByRole('tablist')].map((each) =>
        each.count(),
      ),
    );
  await expect.poll(shown).toEqual([0, 1, 1]);
  await app.tap(f.hpOf('Aria'));
  await expect.poll(shown).toEqual([1, 0, 0]);
});
