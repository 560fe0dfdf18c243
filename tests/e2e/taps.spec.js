import { expect, test } from './support/app';
import { seed } from './support/backup';
import * as f from './support/fight';

/** Does a task, and holds the number of taps that it took. A typed character is a tap. */
async function inTaps(app, count, task) {
  const before = app.taps;
  await task();
  expect(app.taps - before).toBe(count);
}

test.beforeEach(async ({ app }) => {
  await seed(app, f.campaignWith({ ogre: 4 }));
  await inTaps(app, 3, () => app.tap(/^Frost Crown/, 'Run Ambush', 'Begin combat'));
  await expect(app.heading('Round 1')).toBeVisible();
});

test('eight combatants are readable at once', async ({ app }) => {
  const gauges = await app.button(/^HP of /).all();
  expect(gauges).toHaveLength(8);
  for (const gauge of gauges) await expect(gauge).toBeInViewport({ ratio: 1 });
});

test('12 damage takes 4 taps, and undoing a hit exactly takes 1', async ({ app }) => {
  await app.tap(f.hpOf('Ogre 1'), ...f.keys(55), 'Damage');
  await inTaps(app, 4, () => app.tap(f.hpOf('Ogre 1'), ...f.keys(12), 'Damage'));
  await f.expectHp(app, 'Ogre 1', '0 of 59');
  await inTaps(app, 1, () => app.tap('Undo'));
  await f.expectHp(app, 'Ogre 1', '4 of 59');
  await expect(app.text('Undid: 12 damage to Ogre 1')).toBeVisible();
});

test('28 damage to four, two of which saved, takes 9 taps', async ({ app }) => {
  const others = ['Ogre 2', 'Ogre 3', 'Ogre 4'].map(f.rowOf);
  await inTaps(app, 9, () =>
    app.tap(f.hpOf('Ogre 1'), ...others, 'Ogre 2 saved', 'Ogre 4 saved', ...f.keys(28), 'Damage'),
  );
  for (const [at, hp] of [31, 45, 31, 45].entries()) await f.expectHp(app, `Ogre ${at + 1}`, `${hp} of 59`);
});

test('Poisoned takes 2 taps, and a stat block 1', async ({ app }) => {
  await inTaps(app, 2, () => app.tap('Conditions of Ogre 2', 'Poisoned'));
  await expect(app.button('Poisoned on Ogre 2')).toBeVisible();
  const active = app.button(/^Ogre \d, active/);
  while (!(await active.count())) await app.tap('Next');
  await inTaps(app, 1, () => app.tap(active));
  await expect(app.text('Large giant')).toBeVisible();
});

test('two wolves take 8 taps, or 4 when recent, and never move the turn', async ({ app, page }) => {
  const active = (await app.button(/, active/).getAttribute('aria-label')).split(',')[0];
  await inTaps(app, 8, async () => {
    await app.tap('Add monster');
    await expect(app.field('Search monsters')).toBeFocused();
    await page.keyboard.type('wolf');
    app.taps += 'wolf'.length;
    await app.tap(/^Wolf, SRD/, /^Wolf, SRD/, 'Add 2');
  });
  await inTaps(app, 4, () => app.tap('Add monster', 'Recent: Wolf', 'Recent: Wolf', 'Add 2'));
  await expect(app.button(/^HP of Wolf [1-4]:/)).toHaveCount(4);
  await expect(app.button(/, active/)).toHaveAccessibleName(`${active}, active`);
});
