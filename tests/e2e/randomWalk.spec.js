import { expect, test } from './support/app';
import { exportBackup, replaceWith, seed } from './support/backup';
import { installFinger } from './walk/finger';
import { DEEDS, PLAN, ROUTES, STOCK } from './walk/plan';
import { walkLeg } from './walk/walker';

const SEED = Number(process.env.SEED ?? 1);
const EVERY_GOAL = [...ROUTES, ...Object.keys(DEEDS), 'typing'];
/** `npm run walk` asks for the full walk. */
const { taps, tapsBetweenReloads, goals } =
  process.env.WALK === 'full'
    ? { taps: 5000, tapsBetweenReloads: 500, goals: EVERY_GOAL }
    : { taps: 600, tapsBetweenReloads: 300, goals: ['Fight'] };

const withoutSettings = ({ backup }) => ({ ...backup.data, settings: null });

test('the walk has an errand to every route', () => {
  expect(PLAN.errands.map(({ goal }) => goal)).toEqual(expect.arrayContaining(ROUTES));
});

test(`${taps} random taps crash nothing, and leave data that exports and imports`, async ({ app }) => {
  test.setTimeout(taps * 500);
  const { page } = app;
  await page.addInitScript(installFinger);
  await seed(app, STOCK);
  const logged = [];
  page.on('console', (message) => message.type() === 'error' && logged.push(message.text()));

  let record = { taps: 0, tried: {}, reached: {}, trail: [] };
  const missing = () => goals.filter((goal) => !record.reached[goal]);
  // Timing also steers the walk, so it goes on past its length if something is still to be reached.
  for (let leg = 0; record.taps < (missing().length ? 2 * taps : taps); leg += 1) {
    const given = { seed: SEED * 1000 + leg, length: tapsBetweenReloads, plan: PLAN, record };
    record = await page.evaluate(walkLeg, given);
    const trail = `Seed ${SEED}, after ${record.taps} taps. The last were:\n${record.trail.join('\n')}`;
    expect([record.fault, ...logged].filter(Boolean), trail).toEqual([]);
    // Every other reload cuts off whatever is being written.
    if (leg % 2) await app.saved();
    await page.reload();
    await page.getByRole('tab', { name: 'Campaigns' }).waitFor();
  }
  expect(missing()).toEqual([]);

  const first = await exportBackup(app);
  await app.tap('Delete all data', 'Delete everything');
  await expect(app.button('Undo delete')).toBeVisible();
  await replaceWith(app, first.path);
  expect(withoutSettings(await exportBackup(app))).toEqual(withoutSettings(first));
});
