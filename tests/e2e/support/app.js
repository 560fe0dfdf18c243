import { test as base, expect } from '@playwright/test';

export { expect };

/** Runs in the page: counts the database's unanswered requests, and can make its writes fail. */
function watchDatabase() {
  const disk = (window.disk = { pending: 0, failing: false });
  const send = Worker.prototype.postMessage;
  const watched = new WeakSet();
  Worker.prototype.postMessage = function (message, ...rest) {
    if (!watched.has(this)) this.addEventListener('message', () => (disk.pending -= 1));
    watched.add(this);
    disk.pending += 1;
    if (disk.failing && /^(INSERT|DELETE)/.test(message?.data?.source))
      message.data.source = 'DISK IS BROKEN';
    return send.call(this, message, ...rest);
  };
}

/** A user's hands and eyes. Controls are found by their exact accessible name, or by their short `label`. */
export function drive(page) {
  const named = (role) => (name) =>
    page.getByRole(role, { name, exact: true }).or(page.getByTestId(name).and(page.getByRole(role)));
  const app = {
    page,
    taps: 0,
    button: named('button'),
    checkbox: named('checkbox'),
    radio: named('radio'),
    heading: named('heading'),
    field: (name) => named('textbox')(name).or(named('searchbox')(name)),
    text: (text) => page.getByText(text).filter({ visible: true }),
    control: (name) =>
      ['checkbox', 'radio', 'switch'].reduce((found, role) => found.or(named(role)(name)), app.button(name)),

    /** Taps each named control in turn. */
    async tap(...names) {
      for (const name of names) {
        const control = typeof name === 'string' || name instanceof RegExp ? app.control(name) : name;
        await app.unhurried(control);
        await control.tap();
        app.taps += 1;
      }
    },
    /** The app takes a second tap on the same spot within 350 ms for a double tap. A person is slower. */
    async unhurried(control) {
      await control.scrollIntoViewIfNeeded().catch(() => {});
      const box = await control.boundingBox();
      const spot = box && { x: box.x + box.width / 2, y: box.y + box.height / 2 };
      if (spot && app.spot && Math.hypot(spot.x - app.spot.x, spot.y - app.spot.y) < 40)
        await page.waitForTimeout(360);
      app.spot = spot;
    },
    tab: (name) => app.tap(named('tab')(name)),
    async fill(values) {
      for (const [name, text] of Object.entries(values)) await app.field(name).fill(String(text));
    },

    /** Waits until every write that has been asked for is on the disk. */
    saved: () =>
      page.evaluate(async () => {
        for (let quiet = 0; quiet < 3; quiet = window.disk.pending ? 0 : quiet + 1) {
          await new Promise((resolve) => setTimeout(resolve, 10));
        }
      }),
    failWrites: (failing = true) => page.evaluate((value) => (window.disk.failing = value), failing),

    async launch(url = process.env.APP_URL) {
      await page.addInitScript(watchDatabase);
      await page.goto(url);
      await named('tab')('Campaigns').waitFor();
    },
    async restart() {
      await app.saved();
      await page.reload();
      await named('tab')('Campaigns').waitFor();
    },
  };
  return app;
}

/** Each test gets a fresh install, and fails on any console error or any request that leaves this machine. */
export const test = base.extend({
  app: async ({ page, context }, runTest) => {
    const faults = [];
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('pageerror', (error) => faults.push(error.stack || error.message));
    await context.route(
      (url) => url.hostname !== 'localhost',
      (route) => {
        faults.push(`A request left localhost: ${route.request().url()}`);
        return route.abort();
      },
    );
    const app = drive(page);
    await app.launch();
    await runTest(app);
    expect(faults).toEqual([]);
  },
});
