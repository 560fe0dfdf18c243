import { expect, test } from './support/app';

const rolledRow = (app) => app.page.getByRole('group', { name: /^Rolled: / });

test('a rolled or typed d100 brings its row into view, on every table', async ({ app }) => {
  await app.tab('Tools');
  await app.tap('Crit tables');
  for (const table of ['Martial fumble', 'Arcane momentum', 'Martial critical']) {
    await app.tap(table);
    for (const [typed, range] of [
      ['00', /^100/],
      ['1', /^01–/],
    ]) {
      await app.fill({ 'Your d100 roll': typed });
      await expect(rolledRow(app).getByText(range)).toBeVisible();
      await expect(rolledRow(app)).toBeInViewport({ ratio: 0.99 });
    }
  }

  await app.fill({ 'Your d100 roll': '250' });
  await expect(app.text('from 1 to 100')).toBeVisible();
  await expect(rolledRow(app)).toHaveCount(0);

  await app.tap('Roll for me');
  await expect(rolledRow(app)).toBeInViewport({ ratio: 0.99 });
  await expect(app.text('from 1 to 100')).toHaveCount(0);
});

test('every reference panel fits a small phone, in both editions', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.tab('Tools');
  await app.tap('Reference');
  const closed = page.getByRole('button', { expanded: false }).and(page.locator('[aria-expanded]'));
  await expect(closed).toHaveCount(11);
  while (await closed.count()) await app.tap(closed.first());

  for (const [edition, rule] of [
    ['2024', 'disadvantage on initiative'],
    ['2014', 'loses its first turn'],
  ]) {
    await app.tap(edition);
    await expect(app.text(rule)).toBeVisible();
    const overflowing = await page
      .locator('[dir=auto]')
      .evaluateAll((texts) => texts.filter((text) => text.getBoundingClientRect().right > 320).length);
    expect(overflowing).toBe(0);
  }
});

test('About credits the rules that are built in', async ({ app }) => {
  await app.tab('Settings');
  await app.tap('About', /System Reference Document 5\.1/);
  await expect(app.text('not affiliated')).toBeVisible();
  await expect(app.text('This work includes material taken from')).toBeVisible();
});
