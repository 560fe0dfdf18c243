import { expect, test } from './support/app';
import { exportBackup, replaceWith, seed } from './support/backup';
import { installFinger } from './walk/finger';
import { DEEDS, PLAN, ROUTES, STOCK } from './walk/plan';
import { walkLeg } from './walk/walker';

const SEED = Number(process.env.SEED ?? 1);
const TAPS = 5000;
const TAPS_BETWEEN_RELOADS = 500;

const withoutSettings = ({ backup }) => ({ ...backup.data, settings: null });

test('5,000 random taps reach every screen, crash none, and leave data that exports and imports', async ({
  app,
}) => {
  test.setTimeout(15 * 60_000);
  const { page } = app;
  await page.addInitScript(installFinger);
  await seed(app, STOCK);
  const logged = [];
  page.on('console', (message) => message.type() === 'error' && logged.push(message.text()));

  let record = { taps: 0, typed: 0, tried: {}, reached: {}, trail: [] };
  const missing = () => [...ROUTES, ...Object.keys(DEEDS)].filter((goal) => !record.reached[goal]);
  // Timing also steers the walk, so it goes on past its length if something is still to be reached.
  for (let leg = 0; record.taps < (missing().length ? 2 * TAPS : TAPS); leg += 1) {
    const given = { seed: SEED * 1000 + leg, length: TAPS_BETWEEN_RELOADS, plan: PLAN, record };
    record = await page.evaluate(walkLeg, given);
    const trail = `Seed ${SEED}, after ${record.taps} taps. The last were:\n${record.trail.join('\n')}`;
    expect([record.fault, ...logged].filter(Boolean), trail).toEqual([]);
    // Every other reload cuts off whatever is being written.
    if (leg % 2) await app.saved();
    await page.reload();
    await page.getByRole('tab', { name: 'Campaigns' }).waitFor();
  }
  expect(missing()).toEqual([]);
  expect(record.typed).toBeGreaterThan(100);

  const first = await exportBackup(app);
  await app.tap('Delete all data', 'Delete everything');
  await expect(app.button('Undo delete')).toBeVisible();
  await replaceWith(app, first.path);
  expect(withoutSettings(await exportBackup(app))).toEqual(withoutSettings(first));
});
