import { expect, test } from './support/app';
import { seed } from './support/backup';
import { centreOf } from './support/fight';
import { SHORT, worldOf } from './tour/world';

/** Runs in the page: the database hears of no deletion until `window.release()`. */
function holdDeletions() {
  const send = Worker.prototype.postMessage;
  const released = new Promise((resolve) => (window.release = resolve));
  Worker.prototype.postMessage = async function (message) {
    if (/^DELETE/.test(message.data?.source)) {
      window.held = true;
      await released;
    }
    send.call(this, message);
  };
}

for (const [kind, way] of [
  ['campaign', []],
  ['note', [SHORT.campaign]],
  ['boss', [SHORT.campaign]],
]) {
  test(`nothing opens on a ${kind} that a slow disk is still deleting`, async ({ app, page }) => {
    const more = app.button(`More for ${SHORT[kind]}`).last();
    await seed(app, worldOf(SHORT));
    await page.evaluate(holdDeletions);
    await app.tap(...way, more, 'Delete', 'Delete');
    await page.waitForFunction(() => window.held);
    const { x, y } = await centreOf(more);
    await page.touchscreen.tap(x, y);
    await page.evaluate(() => window.release());
    await expect(app.text(`Deleted ${SHORT[kind]}`)).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
}
