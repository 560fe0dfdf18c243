// Plays the web build with invented data, and lays out eight of its screens in docs/screenshots.png.
import { writeFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import { colors } from '../../app/theme/palette';
import { expect, test } from '../../tests/e2e/support/app';
import { seed } from '../../tests/e2e/support/backup';
import * as f from '../../tests/e2e/support/fight';
import { SHORT } from '../../tests/e2e/tour/world';
import { story, SUMMARY } from './story';

const MOST_BYTES = 1_000_000;
/** Long enough for a damage number to fade. */
const STILL_MS = 1200;
const [COLUMNS, MARGIN] = [4, 16];
/** Loaded, so that the picture has hits and misses, and saves made and failed. */
const FIREBALL_DICE = [3, 4, 2, 5, 3, 4, 2, 5, 7, 18, 19, 6, 3, 17, 20, 4, 2, 18];
const ATTACK_DICE = [15, 7, 6, 4, 3, 2, 14, 4, 3, 4, 9, 7];
const ORDER = ['fight', 'attack', 'spell', 'keypad', 'hub', 'note', 'search', 'history'];

async function layOut(context, shots, { width, height }) {
  const page = await context.newPage();
  await page.setViewportSize({
    width: MARGIN + COLUMNS * (width + MARGIN),
    height: MARGIN + Math.ceil(shots.length / COLUMNS) * (height + MARGIN),
  });
  const images = shots.map(
    (shot) => `<img style="border-radius:22px" src="data:image/png;base64,${shot.toString('base64')}">`,
  );
  await page.setContent(`<meta name="viewport" content="width=device-width">
    <body style="margin:${MARGIN}px;display:flex;flex-wrap:wrap;gap:${MARGIN}px;background:${colors.raised}">${images.join('')}</body>`);
  return PNG.sync.write(PNG.sync.read(await page.screenshot()), { colorType: 2, deflateStrategy: 0 });
}

const { campaign, group, boss, hero, note } = SHORT;

async function readTheCampaign(app, shoot) {
  await app.tap(campaign);
  await shoot('hub');
  await app.tap('Search');
  await app.fill({ 'Search everything': 'frost' });
  await shoot('search');
  await app.tap('Back', note);
  await shoot('note');
  await app.tap('Edit');
  await app.fill({ Summary: SUMMARY.spoiled });
  await app.tap('Done', 'History');
  await shoot('history');
  await app.tap('Back', 'Back');
}

async function playAFight(app, shoot) {
  await app.tap(`Run ${group}`);
  await f.addMonsters(app, { Zombie: 7 });
  await app.tap('One roll');
  await f.setInitiatives(app, { Cael: 22, [boss]: 19, [hero]: 15, 'Zombie ×7': 9, Borin: 8, Dara: 4 });
  await app.tap('Begin combat', f.hpOf(boss), ...f.keys(62), 'Damage');
  await app.tap(f.hpOf('Zombie 3'), '6', 'Damage', f.hpOf('Zombie 5'), '9', 'Damage');
  await app.tap(`Conditions of ${hero}`, 'Prone');

  await app.tap(/^Cast with/);
  await app.fill({ Search: 'fireball' });
  await f.loadDice(app, ...FIREBALL_DICE);
  await app.tap('Fireball', `Target ${boss}`, /^Target Zombie/);
  await shoot('spell');
  await app.tap('Close', 'Next');
  await shoot('fight');
  await f.loadDice(app, ...ATTACK_DICE);
  await app.tap('Use Multiattack', `Target ${hero}`, 'Target Borin');
  await shoot('attack');
  await app.tap('Close', f.hpOf(boss), 'Fire', ...f.keys(14));
  await shoot('keypad');
}

test('a campaign and a fight', async ({ app, page, context }) => {
  const shots = {};
  async function shoot(name) {
    await page.waitForTimeout(STILL_MS);
    shots[name] = await page.screenshot();
  }
  await seed(app, story());
  await readTheCampaign(app, shoot);
  await playAFight(app, shoot);

  const image = await layOut(
    context,
    ORDER.map((name) => shots[name]),
    page.viewportSize(),
  );
  expect(image.length).toBeLessThan(MOST_BYTES);
  await writeFile('docs/screenshots.png', image);
});
