import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';
import { seed } from './support/backup';

const campaigns = [{ id: 'frost', name: 'Frost Crown', createdAt: '2026-01-01T20:00:00Z' }];
const noteOf = (title, sessionDate, fields) => ({
  id: sessionDate,
  campaignId: 'frost',
  title,
  sessionDate,
  ...fields,
});

test('a note leads to a page, which is merged and renamed, and leads back to the line', async ({ app }) => {
  const filler = Array.from({ length: 150 }, (_, at) => `Day ${at} was long, and the road was wet and cold.`);
  await seed(app, {
    campaigns,
    notes: [
      noteOf('First met', '2026-03-02', {
        summary: [...filler, 'A letter came for the ferryman, sealed with amber.', ...filler].join('\n\n'),
        npcs: 'The ferryman: keeps the ferry',
      }),
      noteOf('The Bridge', '2026-12-20', {
        summary: 'We paid Hob. Ice does 2d6.',
        npcs: 'Old Hob: was angry',
      }),
    ],
  });
  await app.tap('Frost Crown', 'The Bridge', 'Roll 2d6');
  await expect(app.text(/^Rolled \d+ \(2d6: \d, \d\)/)).toBeVisible();
  await app.tap(
    'Hob',
    'More for Old Hob',
    'Merge with another',
    'The ferryman',
    'More for Old Hob',
    'Rename',
  );
  await app.fill({ Name: 'Hobart' });
  await app.tap('Rename');
  await expect(app.heading('Hobart')).toBeVisible();
  await expect(app.text('In 2 notes')).toBeVisible();
  await app.tap(/A letter came/);
  await expect(app.text(/^A letter came/)).toBeInViewport();

  await app.restart();
  await app.tap('Frost Crown', 'Search');
  await app.fill({ 'Search everything': 'amber' });
  await app.tap('First met');
  await expect(app.text(/^amber$/)).toBeInViewport();
  await app
    .text(/^Day 0 was/)
    .last()
    .tap();
  await expect(app.field('Summary')).toBeFocused();
});

test('the editor marks a secret, which the text for players lacks', async ({ app, page }) => {
  await seed(app, { campaigns });
  await app.tap('Frost Crown', 'New note', 'Share as image');
  await expect(app.text('There is nothing to share yet.')).toBeVisible();
  await app.fill({ NPCs: 'Ysolde: serves the lich' });
  await app.field('Summary').pressSequentially('We crossed.\nShe cut');
  await app.tap('Secret line');
  await page.keyboard.type(' the ropes.');
  await expect(app.field('Summary')).toHaveValue('We crossed.\nSecret: She cut the ropes.');
  await app.tap('Done', 'Session 1');
  await expect(app.text('Secret · never shared')).toBeVisible();
  await app.tap('Share as image');
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Share as text')]);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(/\n\nSummary\nWe crossed\.\n\nNPCs\nYsolde$/);
});
