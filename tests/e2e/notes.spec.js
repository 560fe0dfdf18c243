import { colors } from '../../app/theme/palette';
import { expect, test } from './support/app';
import { openNewCampaign } from './support/campaigns';
import { sharedPng } from './support/png';

async function writeNote(app, fields) {
  await openNewCampaign(app);
  await app.tap('New note');
  await app.fill(fields);
}

test('Back, a tab switch and a kill lose nothing that was typed', async ({ app, page }) => {
  const summary = `<b>Bold</b> **not bold** '; -- 🐉`;
  await writeNote(app, { Summary: summary });
  await app.tap('Back', 'Session 1', 'Edit');
  await app.fill({ 'Key events': 'Crossed the ford' });
  await app.tab('Settings');
  await app.restart();
  await app.tap('Frost Crown', 'Session 1', 'Edit');
  await app.fill({ 'Next-session plans': 'Ambush at dawn' });
  await page.waitForTimeout(1000);
  await app.restart();
  await app.tap('Frost Crown');
  await expect(app.text('Ambush at dawn')).toBeVisible();
  await app.tap('Open the note with these plans', 'Edit');
  await expect(app.field('Summary')).toHaveValue(summary);
  await expect(app.field('Key events')).toHaveValue('Crossed the ford');
});

test('a blank title and an ambiguous date are named, and hold back only themselves', async ({ app }) => {
  await writeNote(app, { Title: '', Date: '3/4/2027', Summary: 'Half written' });
  await expect(app.text('could be 4 Mar 2027 or 3 Apr 2027')).toBeVisible();
  await app.tap('Back');
  await app.restart();
  await app.tap('Frost Crown', 'Session 1', 'Edit');
  await expect(app.field('Summary')).toHaveValue('Half written');
  await app.fill({ Title: 'The Ford', Date: 'april 3rd, 2027' });
  await app.tap('Done');
  await expect(app.heading('The Ford')).toBeVisible();
  await app.tap('Back');
  await expect(app.button('The Ford')).toContainText('3 Apr 2027');
  await expect(app.button('Unfinished note')).toBeHidden();
});

test('a note takes the local day, and keeps it on the other side of the world', async ({
  app,
  page,
  context,
}) => {
  const browser = await context.newCDPSession(page);
  const travelTo = (timezoneId) => browser.send('Emulation.setTimezoneOverride', { timezoneId });
  await travelTo('Pacific/Kiritimati');
  await page.clock.setSystemTime(new Date('2027-03-09T12:00:00Z'));
  await writeNote(app, { Summary: 'Just past midnight' });
  await expect(app.field('Date')).toHaveValue('10 Mar 2027');
  await app.tap('Done');
  await travelTo('Pacific/Pago_Pago');
  await app.restart();
  await app.tap('Frost Crown');
  await expect(app.button('Session 1')).toContainText('10 Mar 2027');
});

test('a shared note is a PNG without its plans, unless they are switched on for that share', async ({
  app,
}) => {
  await writeNote(app, { Title: 'The Ford', Summary: 'We crossed at night.\nNobody drowned.' });
  await app.tap('Share as image');
  const planless = await sharedPng(app);
  expect(planless).toMatchObject({ name: expect.stringMatching(/^the.ford\.png$/i), opaque: true });
  expect(planless.shareOf(colors.gold, 0, 0.5)).toBeGreaterThan(0.002);
  expect(planless.shareOf(colors.text, 0.5, 1)).toBeGreaterThan(0.002);

  await app.tap('Close');
  await app.fill({ 'Next-session plans': 'Ysolde betrays them' });
  await app.tap('Share as image');
  expect((await sharedPng(app)).data.equals(planless.data)).toBe(true);
  await app.tap('Next-session plans');
  expect((await sharedPng(app)).height).toBeGreaterThan(planless.height);

  await app.tap('Close', 'Share as image');
  await expect(app.control('Next-session plans')).not.toBeChecked();
  await app.tap('Summary');
  await expect(app.text('Nothing to share yet')).toBeVisible();
  await expect(app.button('Share image')).toBeDisabled();
});

test('a long note is several pages, each whole, drawn to its foot and short enough for a phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const words = Array.from({ length: 420 }, (_, at) => `lantern${at}`);
  await writeNote(app, { Summary: words.join(' '), 'Key events': 'W'.repeat(1200) });
  await app.tap('Share as image');
  const count = Number((await app.text(/^Page 1 of/).textContent()).split(' ').at(-1));
  expect(count).toBeGreaterThan(2);

  let shown = '';
  for (let number = 1; number <= count; number += 1) {
    if (number > 1) await app.tap('Next page');
    const image = await sharedPng(app, `Share page ${number}`);
    const preview = page.getByTestId('share-page');
    const { width, height } = await preview.boundingBox();
    shown += `${await preview.innerText()}\n`;
    expect(height).toBeLessThan(2400);
    expect(image.height / image.width).toBeCloseTo(height / width, 1);
    expect(image.shareOf(colors.text, 1 - 60 / height, 1)).toBeGreaterThan(0);
  }
  expect(shown.match(/lantern\d+/g)).toEqual(words);
  expect(shown.match(/W/g)).toHaveLength(1200);
});
