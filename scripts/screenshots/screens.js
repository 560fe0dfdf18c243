// Plays the web build with invented data, and puts four of its screens side by side in docs/screenshots.png.
import { writeFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import { colors } from '../../app/theme/palette';
import { expect, test } from '../../tests/e2e/support/app';
import { backupOf, openSettings, pickBackup, seed } from '../../tests/e2e/support/backup';
import * as f from '../../tests/e2e/support/fight';
import { laterWorldOf, SHORT, worldOf } from '../../tests/e2e/tour/world';

const MOST_BYTES = 600_000;
/** Long enough for a damage number to fade. */
const STILL_MS = 1200;

async function sideBySide(context, shots) {
  const page = await context.newPage();
  await page.setViewportSize({ width: 16 + shots.length * 406, height: 876 });
  const images = shots.map(
    (shot) => `<img style="border-radius:22px" src="data:image/png;base64,${shot.toString('base64')}">`,
  );
  await page.setContent(`<meta name="viewport" content="width=device-width">
    <body style="margin:16px;display:flex;gap:16px;background:${colors.raised}">${images.join('')}</body>`);
  return PNG.sync.write(PNG.sync.read(await page.screenshot()), { colorType: 2, deflateStrategy: 0 });
}

test('the hub, a fight, the damage pad and an import', async ({ app, page, context }) => {
  const shots = [];
  async function shoot() {
    await page.waitForTimeout(STILL_MS);
    shots.push(await page.screenshot());
  }
  const { campaign, group, boss, hero } = SHORT;

  await seed(app, worldOf(SHORT));
  await app.tap(campaign);
  await shoot();

  await app.tap(`Run ${group}`);
  const foes = { 'Sleet Imp 1': 19, [boss]: 17, 'Ford Lurker': 12, 'Sleet Imp 2': 11 };
  await f.setInitiatives(app, { ...foes, Cael: 22, [hero]: 15, Borin: 8, Dara: 4 });
  await app.tap('Begin combat', f.hpOf(boss), ...f.keys(62), 'Damage', f.hpOf('Sleet Imp 2'), ...f.keys(20));
  await app.tap('Damage', 'Conditions of Cael', 'Concentrating', f.hpOf('Cael'), '5', 'Temp HP');
  await app.tap('Next', 'Next', `Conditions of ${hero}`, 'Rounds', 'More rounds', 'Poisoned');
  await shoot();

  await app.tap(f.hpOf('Sleet Imp 1'), f.rowOf(boss), f.rowOf('Ford Lurker'), 'Ford Lurker saved');
  await app.tap('Fire', ...f.keys(28));
  await shoot();

  await app.tap('Close the pad');
  await openSettings(app);
  await pickBackup(app, { ...backupOf(laterWorldOf(SHORT)), exportedAt: '2026-12-20T21:40:00.000Z' });
  await app.heading('Import backup').waitFor();
  await shoot();

  const image = await sideBySide(context, shots);
  expect(image.length).toBeLessThan(MOST_BYTES);
  await writeFile('docs/screenshots.png', image);
});
