import { expect, test } from './support/app';
import { createCampaign, openNewCampaign } from './support/campaigns';

/** Drags a finger across a row, `by` points to the left. */
async function swipe(app, name, by) {
  const box = await app.button(name).boundingBox();
  const touch = await app.page.context().newCDPSession(app.page);
  const send = (type, ...touchPoints) => touch.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (moved) => ({ x: box.x + box.width - 20 - moved, y: box.y + box.height / 2 });
  await send('touchStart', at(0));
  for (let step = 1; step <= 10; step += 1) await send('touchMove', at((by * step) / 10));
  // A finger that lifts while moving starts a fling, and the browser spends the next tap on stopping it.
  await app.page.waitForTimeout(150);
  await send('touchEnd');
}

const swipeable = (app) =>
  app.page.getByText('Delete', { exact: true }).first().waitFor({ state: 'attached' });

test('acceptance 1: a fresh install shows the empty state, and a new campaign is listed', async ({ app }) => {
  await expect(app.text('Create your first campaign')).toBeVisible();
  await createCampaign(app, 'Frost Crown');
  await expect(app.text('Create your first campaign')).toBeHidden();
  await app.restart();
  await expect(app.button('Frost Crown')).toContainText(/2024.*Updated \d+ \w+ \d{4}/);
});

test('a swipe asks before deleting, a short one does nothing, and Undo restores', async ({ app }) => {
  await openNewCampaign(app);
  await app.tap('New note', 'Done', 'Back');
  await swipeable(app);
  await swipe(app, 'Frost Crown', 50);
  await swipe(app, 'Frost Crown', 180);
  await expect(app.text('“Frost Crown” and its 1 note will be deleted.')).toBeVisible();
  await app.tap('Cancel');
  await swipe(app, 'Frost Crown', 180);
  await app.tap('Delete');
  await expect(app.text('Create your first campaign')).toBeVisible();
  await app.tap('Undo');
  await app.restart();
  await app.tap('Frost Crown');
  await expect(app.button('Session 1')).toBeVisible();
});

test('a swipe with a mouse does not also open the campaign', async ({ app, page }) => {
  await createCampaign(app, 'Frost Crown');
  await swipeable(app);
  const { x, y } = await app.button('Frost Crown').boundingBox();
  await page.mouse.move(x + 280, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 60, { steps: 10 });
  await page.mouse.up();
  await app.tap('Cancel');
  await expect(app.heading('Campaigns')).toBeVisible();
  await app.tap('Frost Crown');
  await expect(app.button('New note')).toBeVisible();
});

test('a row neither moves nor loses a held tap when swiping arrives', async ({ app, page, context }) => {
  await createCampaign(app, 'Frost Crown');
  await app.restart();
  const box = await app.button('Frost Crown').boundingBox();
  await swipeable(app);
  expect(await app.button('Frost Crown').boundingBox()).toEqual(box);

  // The finger goes down just as the swipe's code arrives, and stays down.
  const asked = new Promise((resolve) => page.route(/SwipeToDelete/, resolve));
  await app.restart();
  const request = await asked;
  const touch = await context.newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: box.x + 40, y: box.y + 20 }],
  });
  const row = await app.button('Frost Crown').elementHandle();
  await request.continue();
  await page.waitForTimeout(2000);
  expect(await row.evaluate((node) => node.isConnected)).toBe(true);
});

test('an 80-character name with emoji and markup shows as typed on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const name = `<b>🐉</b> ** '; -- ${'W'.repeat(62)}`;
  await openNewCampaign(app, name);
  await expect(app.heading(name)).toBeVisible();
  for (const control of [`More for ${name}`, 'Search this campaign', 'New party']) {
    await expect(app.button(control)).toBeInViewport({ ratio: 1 });
  }
});

test('three taps lead from the campaign list to round 1, and the hub offers Resume', async ({ app }) => {
  await openNewCampaign(app);
  await app.tap('New party');
  await app.fill({
    'Party name': 'Lanterns',
    'Character 1 name': 'Aria',
    'Character 1 AC': 15,
    'Character 1 max HP': 38,
  });
  await app.tap('Done', 'New boss');
  await app.fill({ Name: 'Frost Warden', AC: 15, HP: 150 });
  await app.tap('Done');
  await app.restart();

  app.taps = 0;
  await app.tap('Frost Crown', 'Run Frost Warden', 'Begin combat');
  await expect(app.heading('Round 1')).toBeVisible();
  expect(app.taps).toBe(3);
  await expect(app.text('Aria').first()).toBeVisible();
  await expect(app.text('Frost Warden').first()).toBeVisible();

  await app.tab('Campaigns');
  await app.tap(/^Resume/);
  await expect(app.heading('Round 1')).toBeVisible();
});
