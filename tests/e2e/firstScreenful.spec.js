import { expect, test } from './support/app';
import { seed } from './support/backup';
import { SHORT, worldOf } from './tour/world';

const SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
  { width: 820, height: 1180 },
];

/** Runs in the page: collects in `window.late` what is added after the render that adds `selector`. */
function collectLate(selector) {
  let isOpen = false;
  window.late = [];
  window.lateObserver?.disconnect();
  window.lateObserver = new MutationObserver((changes) => {
    const added = changes.flatMap(({ addedNodes }) => [...addedNodes]).filter((node) => node.matches);
    if (isOpen) window.late.push(...added);
    isOpen ||= added.some((node) => node.querySelector(selector));
  });
  window.lateObserver.observe(document.body, { childList: true, subtree: true });
}

/** Runs in the page: the words of each late element whose top is not hidden by the footer or the window's edge. */
const lateInSight = () =>
  window.late
    .filter((element) => {
      const { x, y, width } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + 4));
    })
    .map(({ textContent }) => textContent);

for (const size of SIZES) {
  test(`at ${size.width}×${size.height}, nothing in the first screenful of a hub or an editor comes late`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(size);
    await seed(app, worldOf(SHORT));

    /** `last` is a control at the foot of the screen, which is drawn last. */
    async function expectWhole(name, selector, last) {
      await page.evaluate(collectLate, selector);
      await app.tap(app.button(name).last());
      await app.control(last).waitFor();
      expect.soft(await page.evaluate(lateInSight), name).toEqual([]);
    }

    for (const campaign of ['Salt Road', SHORT.campaign]) {
      await expectWhole(campaign, '[data-testid="See all notes"]', 'Bring in');
      if (campaign !== SHORT.campaign) await app.tap('Back');
    }
    for (const name of [SHORT.party, SHORT.group, 'Ice cave pack', SHORT.boss]) {
      await expectWhole(name, 'input', 'Link to campaign');
      await app.tap('Back');
    }
    await expectWhole('New boss', 'input', 'Add lair action');
  });
}
