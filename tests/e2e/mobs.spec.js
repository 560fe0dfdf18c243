import { expect, test } from './support/app';
import { seed } from './support/backup';
import * as f from './support/fight';

test('four characters, a dragon and 20 zombies are six rows, and the answer is remembered', async ({
  app,
  page,
}) => {
  await seed(app, f.campaignWith({ 'adult-red-dragon': 1, zombie: 20 }));
  await app.tap(/^Frost Crown/, 'Run Ambush');
  await expect(app.button(f.initiativeOf('Dara'))).toBeInViewport();
  await app.tap('One roll', 'Begin combat');
  await expect(app.text('Turn 1 of 6')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(6);
  await expect(app.button(/^HP of Zombie \d+:/)).toHaveCount(20);
  for (const pip of await app.button(/^HP of Zombie \d+:/).all()) {
    const { x, width } = await pip.boundingBox();
    expect(x + width).toBeLessThan(page.viewportSize().width);
  }
  await app.tap('End');
  await app.tab('Campaigns');
  await app.tap(/^1 played/, 'Run Ambush');
  await expect(app.button(f.initiativeOf('Zombie ×20'))).toBeAttached();
});

test('Undo stays under the thumb across End and Begin, and a tablet shows the block that comes next', async ({
  app,
  page,
}) => {
  await seed(app, f.campaignWith({ ogre: 1 }));
  await app.tap(/^Frost Crown/, 'Run Ambush');
  const inSetup = await app.button('Undo').boundingBox();
  await app.tap('Begin combat');
  expect(await app.button('Undo').boundingBox()).toEqual(inSetup);
  expect(inSetup.y).toBeGreaterThan(page.viewportSize().height * 0.75);
  await expect(page.getByTestId('stat-block')).toHaveCount(0);
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(page.getByTestId('stat-block')).toContainText('Greatclub');
});

test('a quantity of 20 takes 4 taps, allies act next, and the keypad rolls dice', async ({ app, page }) => {
  await seed(app, f.campaignWith({ ogre: 1 }));
  await app.tap(/^Frost Crown/, 'Run Ambush', 'Begin combat', 'Add monster');
  await app.fill({ 'Search monsters': 'wolf' });
  await app.tap(/^Wolf, SRD/);
  const before = app.taps;
  await app.tap('Number of Wolf');
  await expect(app.field('Number')).toBeFocused();
  await page.keyboard.type('20');
  await app.tap('Set');
  expect(app.taps - before + '20'.length).toBe(4);
  await app.tap('As allies', 'Add 20', 'Next');
  await f.expectActive(app, 'Wolf ×20');

  await app.tap(f.hpOf('Wolf 1'), '2', 'Roll dice', 'd6', '1');
  await f.loadDice(app, 3, 4);
  await app.tap('Roll', 'Damage');
  await f.expectHp(app, 'Wolf 1', '3 of 11');
});
