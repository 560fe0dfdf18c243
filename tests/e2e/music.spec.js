import SCORES from '../../scripts/music/scores/index.mjs';
import { expect, test } from './support/app';
import { seed } from './support/backup';
import { campaignWith, hpOf, slide } from './support/fight';

const TAVERN = 'Play Tavern: The Crooked Flagon';

/** Runs in the page: keeps every audio element and every handler given to the media session. */
function watchSound() {
  Object.assign(window, { sounds: new Set(), lockScreen: {} });
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    window.sounds.add(this);
    return play.call(this);
  };
  const { setActionHandler } = MediaSession.prototype;
  MediaSession.prototype.setActionHandler = function (action, handler) {
    window.lockScreen[action] = handler;
    return setActionHandler.call(this, action, handler);
  };
}

const sounding = (app) =>
  app.page.evaluate(() =>
    [...window.sounds]
      .filter((sound) => !sound.paused && sound.currentTime > 0)
      .map(({ loop, volume, currentTime, duration }) => {
        return { title: navigator.mediaSession.metadata.title, loop, volume, currentTime, duration };
      }),
  );
const expectSound = (app, sounds) => expect.poll(() => sounding(app)).toMatchObject(sounds);
const position = async (app) => (await sounding(app))[0]?.currentTime;

async function openMusic(app) {
  await app.page.evaluate(watchSound);
  await app.tab('Tools');
  await app.tap('Music');
}

test('check 10: the tavern plays on across screens and obeys the media session', async ({ app }) => {
  await openMusic(app);
  await app.tap(TAVERN);
  await expectSound(app, [{ title: 'The Crooked Flagon', loop: true, volume: 0.7 }]);
  for (const tab of ['Campaigns', 'Combat', 'Library', 'Settings']) {
    const before = await position(app);
    await app.tab(tab);
    await expect(app.button('Pause music')).toBeVisible();
    await expect.poll(() => position(app)).toBeGreaterThan(before);
  }

  await app.page.evaluate(() => window.lockScreen.pause());
  await expect(app.button('Play music')).toBeVisible();
  await expectSound(app, []);
  await app.page.evaluate(() => window.lockScreen.play());
  await expect(app.button('Pause music')).toBeVisible();

  await app.page.evaluate(() => window.sounds.forEach((sound) => (sound.currentTime = sound.duration - 0.5)));
  await expect.poll(async () => (await position(app)) < 30).toBe(true);
  await expect(app.button('Pause music')).toBeVisible();

  for (let visit = 0; visit < 2; visit++) {
    await app.tap('Open music: The Crooked Flagon');
    await expect(app.heading('Music')).toBeVisible();
    await app.tap('Back');
    await expect(app.heading('Settings')).toBeVisible();
  }
  await app.tap('Close music');
  await expectSound(app, []);
  await expect(app.button('Close music')).toBeHidden();
});

test('each track plays alone, looping, at a volume that survives a restart', async ({ app }) => {
  await openMusic(app);
  const slider = app.page.getByRole('slider', { name: 'Volume' });
  const { x, y, width, height } = await slider.boundingBox();
  await slide(app, { x: x + width - 5, y: y + height / 2 }, { x: 5 - width / 2, y: -60 });
  await expect(slider).toHaveAttribute('aria-valuenow', '50');
  await app.tap('Quieter');
  await app.restart();

  await openMusic(app);
  for (const { title } of SCORES) {
    await app.tap(new RegExp(`^Play \\w+: ${title}$`));
    await expectSound(app, [{ title, loop: true, volume: 0.4 }]);
    expect((await sounding(app))[0].duration).toBeGreaterThan(60);
  }
  await slider.tap({ position: { x: width - 2, y: height / 2 } });
  await expectSound(app, [{ volume: 1 }]);
});

test('changing or closing a track that is still loading is no error, and only the last choice plays', async ({
  app,
}) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await app.page.route(/\.m4a/, (route) => held.then(() => route.continue()));
  const tapAndWait = (name) => Promise.all([app.page.waitForRequest(/\.m4a/), app.tap(name)]);
  await openMusic(app);
  await tapAndWait(TAVERN);
  await tapAndWait(/^Play Boss/);
  await app.tap('Close music');
  await tapAndWait(/^Play Travel/);
  release();
  await expectSound(app, [{ title: 'The Long Road North', loop: true }]);
});

test('on a small phone the mini-player covers neither Next nor the keypad', async ({ app }) => {
  await app.page.setViewportSize({ width: 360, height: 640 });
  await seed(app, campaignWith({ ogre: 4 }));
  await app.tap(/^Frost Crown/, 'Run Ambush', 'Begin combat');
  await openMusic(app);
  await app.tap(TAVERN);
  await app.tab('Combat');

  async function expectAboveMiniPlayer(name) {
    await expect(app.button(name)).toBeInViewport({ ratio: 0.99 });
    await expect(app.button('Pause music')).toBeInViewport({ ratio: 0.99 });
    const { y, height } = await app.button(name).boundingBox();
    expect(y + height).toBeLessThanOrEqual((await app.button('Pause music').boundingBox()).y);
  }
  await expectAboveMiniPlayer('Next');
  await app.tap(hpOf('Ogre 1'));
  for (const key of ['1', '0', 'Damage']) await expectAboveMiniPlayer(key);
});
