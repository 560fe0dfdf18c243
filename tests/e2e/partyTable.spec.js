import { expect, test } from './support/app';
import { seed } from './support/backup';
import { LONG, worldOf } from './tour/world';

test('the hub shows a character’s state under a name that is cut short', async ({ app }) => {
  const world = worldOf(LONG);
  const [hero, ...others] = world.characters;
  await seed(app, { ...world, characters: [{ ...hero, exhaustion: 2 }, ...others] });
  await app.tap(LONG.campaign);
  await app.button(`${LONG.hero} in the party`).scrollIntoViewIfNeeded();
  await expect(app.text(/Exhaustion 2$/).last()).toBeInViewport();
});
