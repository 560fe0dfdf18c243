import { colors } from '../../app/theme/palette';
import { builtKind, builtMonsters } from '../support/content/builtContent';
import { expect, test } from './support/app';
import { sharedPng } from './support/png';

/** The challenge ratings on screen, from the top. */
const ratings = (app) =>
  app.button(/^CR [\d/]+, /).evaluateAll((rows) => rows.map((row) => row.ariaLabel.split(/[ ,]/)[1]));

const tallestScroll = () =>
  Math.max(...[...document.querySelectorAll('div')].map((view) => view.scrollHeight));

test('check 6: sorted by CR descending, the highest is first and 1/2 is above 1/4', async ({ app }) => {
  const highest = Math.max(...builtMonsters().map(({ cr }) => Number(cr) || 0));
  await app.tab('Library');
  await app.tap('Monsters', /^Sort:/, 'CR', 'Descending', 'Show results');
  expect((await ratings(app))[0]).toBe(String(highest));

  await app.tap('Filter by CR', '1/4', '1/2', 'Show results');
  await app.fill({ 'Search monsters': 'giant' });
  await app.tap('Filter by Source', /Document 5\.1/, 'Show results');
  await expect.poll(async () => [...new Set(await ratings(app))]).toEqual(['1/2', '1/4']);
});

test('details load only when an entry is opened, and a new search starts at the top', async ({
  app,
  page,
}) => {
  const shards = () =>
    page.evaluate(
      () =>
        performance.getEntriesByType('resource').filter(({ name }) => /(monsters|items)-\d+-/.test(name))
          .length,
    );
  await app.tab('Library');
  await app.tap('Monsters');
  await page.mouse.move(190, 500);
  // The list holds only a screenful until it starts to scroll.
  await page.mouse.wheel(0, 100);
  await expect.poll(() => page.evaluate(tallestScroll)).toBeGreaterThan(10_000);
  await page.mouse.wheel(0, 1e6);
  await expect(app.button(/^Zombie, SRD/)).toBeAttached();
  await app.fill({ 'Search monsters': 'a' });
  await expect(app.button(/^Aboleth, SRD/)).toBeInViewport();
  expect(await shards()).toBe(0);

  await app.tap(/^Aboleth, SRD/);
  await expect(app.heading('Legendary Actions')).toBeVisible();
  expect(await shards()).toBe(1);
});

test('a list scrolled down and back fills the screen, and a tap opens the row under it', async ({
  app,
  page,
}) => {
  const rowsInSight = () =>
    page.locator('[aria-label^="Add to group: "]').evaluateAll((buttons) =>
      buttons
        .map((button) => ({
          name: button.ariaLabel.split(': ')[1],
          top: button.getBoundingClientRect().top,
        }))
        .filter(({ top }) => top > 200 && top < 720)
        .sort((one, other) => one.top - other.top),
    );
  await app.tab('Library');
  await app.tap('Monsters');
  await page.mouse.move(190, 500);
  const atFirst = await rowsInSight();
  const step = atFirst[1].top - atFirst[0].top;

  let rows = atFirst;
  for (const by of [...Array(10).fill(4), ...Array(8).fill(-5)]) {
    const stays = rows.at(by > 0 ? -1 : 0);
    await page.mouse.wheel(0, by * step);
    await expect.poll(rowsInSight).toContainEqual({ name: stays.name, top: stays.top - by * step });
    await expect.poll(rowsInSight).toMatchObject(atFirst.map(({ top }) => ({ top })));
    rows = await rowsInSight();
  }
  expect(rows).toEqual(atFirst);

  await page.touchscreen.tap(120, rows[3].top + 20);
  await expect(page.getByTestId('stat-block').getByText(rows[3].name, { exact: true })).toBeVisible();
});

test('rows whose height a keystroke changes are moved before the next frame', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 844 });
  await app.tab('Library');
  await app.tap('Monsters');
  await page.evaluate(() => {
    window.frameRows = [];
    const boxes = () =>
      [...document.querySelectorAll('[aria-label^="CR "]')]
        .map((row) => row.getBoundingClientRect().toJSON())
        .sort((one, other) => one.top - other.top);
    addEventListener('input', () => requestAnimationFrame(() => window.frameRows.push(boxes())));
  });
  await app.field('Search monsters').pressSequentially('ancient dr', { delay: 100 });
  const frames = await page.evaluate(() => window.frameRows);
  expect(new Set(frames.flat().map(({ height }) => height)).size).toBeGreaterThan(1);
  const gaps = frames.flatMap((rows) => rows.slice(1).map(({ top }, at) => Math.abs(top - rows[at].bottom)));
  expect(Math.max(...gaps)).toBeLessThanOrEqual(1);
});

test('check 9: Share card gives a PNG of the whole card, without its curse', async ({ app, page }) => {
  await app.tab('Library');
  await app.tap('Magic items');
  await app.fill({ 'Search items': 'demon armor' });
  if (builtKind === 'full') await app.tap(/^Demon Armor, .*variants$/);
  await app.tap(/^Demon (Plate )?Armor, SRD/, 'Share card');
  const preview = page.getByTestId('share-page');
  await expect(preview).not.toContainText(/curse/i);

  const png = await sharedPng(app);
  const box = await preview.boundingBox();
  expect(png.name).toMatch(/^Demon-.*Armor\.png$/);
  expect(png.height / png.width).toBeCloseTo(box.height / box.width, 1);
  expect(png.opaque).toBe(true);
  expect(png.shareOf(colors.gold, 0, 0.35)).toBeGreaterThan(0.01);
  expect(png.shareOf(colors.text, 0.5, 0.9)).toBeGreaterThan(0.01);

  await app.tap('Show the curse');
  await expect(preview).toContainText(/curse/i);
  const cursed = await sharedPng(app);
  expect(cursed.height).toBeGreaterThan(png.height);
  expect(cursed.shareOf(colors.text, 0.8, 0.95)).toBeGreaterThan(0.01);
});

test('a long item becomes several pages, each drawn to its foot', async ({ app }) => {
  await app.tab('Library');
  await app.tap('Magic items', 'New item');
  await app.fill({ 'Item name': 'Long Scroll', Description: 'The scroll goes on and on. '.repeat(150) });
  await app.tap('Done');
  await app.fill({ 'Search items': 'long scroll' });
  await app.tap('Long Scroll, Yours', 'Share card', 'Next page');
  const png = await sharedPng(app, 'Share page 2');
  expect(png.name).toBe('Long-Scroll-2.png');
  expect(png.shareOf(colors.text, 0.8, 0.92)).toBeGreaterThan(0.01);
});
