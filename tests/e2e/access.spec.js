import { expect, test } from './support/app';
import { seed } from './support/backup';
import * as f from './support/fight';
import { SHORT, worldOf } from './tour/world';

const { campaign, group, boss } = SHORT;

test.beforeEach(({ app }) => seed(app, worldOf(SHORT)));

test('a screen reader hears all of a row', async ({ app }) => {
  await expect(app.button(campaign)).toHaveAccessibleName(/^Frost Crown, 2024, Updated .*1 Party, 2 Groups/);
  await app.tap(campaign);
  await expect(app.button(SHORT.item)).toHaveAccessibleName(/held by Aria/);
  // The plans link to the group too, by the same name.
  await expect(app.page.getByTestId(group)).toHaveAccessibleName(`${group}, moderate, loot`);
});

test('each change of turn is announced, by Undo too', async ({ app, page }) => {
  const heard = page.locator('body > [aria-live]');
  await app.tap(campaign, `Run ${group}`);
  await f.setInitiatives(app, { [boss]: 40, Borin: 30 });
  for (const [control, name] of [
    ['Begin combat', boss],
    ['Next', 'Borin'],
    ['Previous', boss],
    ['Undo', 'Borin'],
  ]) {
    await app.tap(control);
    await expect(heard).toHaveText(`Round 1: ${name}’s turn`);
  }
});

test('buttons do what a drag and a swipe do', async ({ app }) => {
  await app.tap('More for Salt Road', 'Delete', 'Delete');
  await expect(app.button('Salt Road')).toHaveCount(0);
  await app.tap(campaign, `Run ${boss}`);
  await app.button('Begin combat').waitFor();
  await app.tap(boss, 'Move up', 'Move up', 'Close');
  await f.expectOrder(app, ['Aria', 'Borin', boss, 'Cael', 'Dara']);
});

test('the keyboard’s focus stays in the top sheet, and comes back when it closes', async ({ app, page }) => {
  const opener = app.button(`More for ${campaign}`);
  await opener.press('Enter');
  await expect(app.button('Rename')).toBeVisible();
  const places = new Set();
  for (let presses = 0; presses < 15; presses += 1) {
    await page.keyboard.press('Tab');
    places.add(await page.evaluate(() => document.activeElement.closest('[role=dialog], #root')?.role));
  }
  // The browser's own controls are the only other stop.
  places.delete(undefined);
  expect([...places]).toEqual(['dialog']);
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});
