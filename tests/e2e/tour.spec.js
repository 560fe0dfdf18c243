import { expect, test } from './support/app';
import { seed } from './support/backup';
import { inspector } from './tour/inspect';
import { enlargeText } from './tour/largeText';
import { ROUTES, SHUT } from './tour/routes';
import { LONG, worldOf } from './tour/world';

const TABLET = { title: 'tablet', width: 820, height: 1180 };
const PHONE = { title: 'phone', width: 390, height: 844, withAxe: true };
const SMALL = { title: 'small', width: 320, height: 568 };
const LARGE_TEXT = { title: 'large', width: 390, height: 844 };

/** Only a fight has a layout of its own on a tablet. The rest have more room there, and are seen only for pictures. */
const onTablet = (part) => part === 'combat' || Boolean(process.env.TOUR_SHOTS);

/** The taps are made at the last size. */
const sizesOf = (part) => ({
  'each size': onTablet(part) ? [TABLET, PHONE, SMALL] : [PHONE, SMALL],
  'large text': [LARGE_TEXT],
});

for (const [part, walk] of Object.entries(ROUTES)) {
  for (const [how, sizes] of Object.entries(sizesOf(part))) {
    test(`${part}, at ${how}: nothing is clipped, too small, off the look or closed to a screen reader`, async ({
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
