import { expect, test } from './support/app';
import { seed } from './support/backup';
import { inspector } from './tour/inspect';
import { enlargeText } from './tour/largeText';
import { ROUTES, SHUT } from './tour/routes';
import { LONG, worldOf } from './tour/world';

/** The taps are made at the last size. */
const SIZES = {
  'three sizes': [
    { title: 'tablet', width: 820, height: 1180 },
    { title: 'phone', width: 390, height: 844, withAxe: true },
    { title: 'small', width: 320, height: 568 },
  ],
  'large text': [{ title: 'large', width: 390, height: 844 }],
};

for (const [part, walk] of Object.entries(ROUTES)) {
  for (const [how, sizes] of Object.entries(SIZES)) {
    test(`${part}, at ${how}: nothing is clipped, too small or closed to a screen reader`, async ({
      app,
      page,
    }) => {
      if (how === 'large text') await enlargeText(page);
      await seed(app, worldOf(LONG));
      const faults = [];
      const look = inspector(app, sizes, faults);
      try {
        await walk(app, async (name, ...taps) => {
          for (const tap of taps) await (tap === SHUT ? page.keyboard.press('Escape') : app.tap(tap));
          await look(name);
        });
      } finally {
        expect.soft(faults).toEqual([]);
      }
    });
  }
}
