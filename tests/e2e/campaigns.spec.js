import { expect, test } from './support/app';
import { exportBackup, seed } from './support/backup';
import { createCampaign, openNewCampaign } from './support/campaigns';
import { slide } from './support/fight';

/** Drags a finger across a row, `by` points to the left. */
async function swipe(app, name, by) {
  const box = await app.button(name).boundingBox();
  await slide(app, { x: box.x + box.width - 20, y: box.y + box.height / 2 }, { x: -by });
}

/** Done saves before it leaves, and until then Back is still the editor's. */
async function addNoteAndLeave(app) {
  await app.tap('New note', 'Done');
  await expect(app.button('Session 1')).toBeVisible();
  await app.tap('Back');
}

test('acceptance 1: a fresh install shows the empty state, and a new campaign is listed', async ({ app }) => {
  await expect(app.text('Create your first campaign')).toBeVisible();
  await createCampaign(app, 'Frost Crown');
  await expect(app.text('Create your first campaign')).toBeHidden();
  await app.restart();
  await expect(app.button('Frost Crown')).toContainText(/2024.*Updated \d+ \w+ \d{4}/);
});

test('a swipe asks before deleting, a short one does nothing, and Undo restores', async ({ app }) => {
  await openNewCampaign(app);
  await addNoteAndLeave(app);
  await swipe(app, 'Frost Crown', 50);
  await swipe(app, 'Frost Crown', 180);
  await expect(app.text('“Frost Crown” and its 1 note will be deleted.')).toBeVisible();
  await app.tap('Cancel');
  await swipe(app, 'Frost Crown', 180);
  await app.tap('Delete');
  await expect(app.text('Create your first campaign')).toBeVisible();
  await app.tap('Undo');
  await app.restart();
  await app.tap('Frost Crown');
  await expect(app.button('Session 1')).toBeVisible();
});

test('a swipe with a mouse does not also open the campaign', async ({ app, page }) => {
  await createCampaign(app, 'Frost Crown');
  const { x, y } = await app.button('Frost Crown').boundingBox();
  await page.mouse.move(x + 280, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 60, { steps: 10 });
  await page.mouse.up();
  await app.tap('Cancel');
  await expect(app.heading('Campaigns')).toBeVisible();
  await app.tap('Frost Crown');
  await expect(app.button('New note')).toBeVisible();
});

test('an 80-character name with emoji and markup shows as typed on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const name = `<b>🐉</b> ** '; -- ${'W'.repeat(62)}`;
  await openNewCampaign(app, name);
  await expect(app.heading(name)).toBeVisible();
  for (const control of [`More for ${name}`, 'Search', 'New party']) {
    await expect(app.button(control)).toBeInViewport({ ratio: 1 });
  }
});

const createdAt = '2027-01-01T20:00:00Z';
const abilities = { str: 19, dex: 10, con: 18, int: 11, wis: 13, cha: 15 };
const PREPARED = {
  campaigns: [{ id: 'frost', name: 'Frost Crown', createdAt }],
  parties: [{ id: 'party', name: 'Lanterns', createdAt }],
  characters: [{ id: 'aria', partyId: 'party', name: 'Aria', ac: 15, maxHp: 38, initBonus: 2 }],
  bosses: [{ id: 'boss', name: 'Frost Warden', ac: 15, hp: 150, abilities }],
  groups: [{ id: 'group', name: 'Twin wardens', entries: [], bosses: [{ bossId: 'boss', qty: 2 }] }],
  links: ['party', 'group', 'boss'].map((type) => ({
    campaignId: 'frost',
    entityType: type,
    entityId: type,
  })),
};

for (const [source, enemy] of [
  ['Twin wardens', 'Frost Warden 2'],
  ['Frost Warden', 'Frost Warden'],
]) {
  test(`three taps run “${source}”, and the hub then offers Resume`, async ({ app }) => {
    await seed(app, PREPARED);
    await app.tap('Frost Crown', `Run ${source}`, 'Begin combat');
    await expect(app.heading('Round 1')).toBeVisible();
    await expect(app.text('Aria').first()).toBeVisible();
    await expect(app.text(enemy).first()).toBeVisible();

    await app.restart();
    await expect(app.button('Frost Crown')).toContainText('In a fight');
    await app.tap('Frost Crown', `Resume ${source}`);
    await expect(app.heading('Round 1')).toBeVisible();
  });
}

test('a fight under way goes on after its campaign is deleted', async ({ app }) => {
  await seed(app, PREPARED);
  await app.tap('Frost Crown', 'Run Frost Warden', 'Begin combat');
  await app.tab('Campaigns');
  await app.tap('More for Frost Crown', 'Delete');
  await expect(app.text('1 party, 1 group, 1 boss, 1 fight.')).toBeVisible();
  await app.tap('Delete');
  await expect(app.text('Create your first campaign')).toBeVisible();
  await app.tab('Combat');
  await app.tap('Next', 'Next');
  await expect(app.heading('Round 2')).toBeVisible();

  const { data } = (await exportBackup(app)).backup;
  expect(data).toMatchObject({ campaigns: [], links: [], encounters: [{ campaignId: null, round: 2 }] });
  expect(data.parties).toHaveLength(1);
});

test('Undo stays on the screen beside a long name with no spaces', async ({ app }) => {
  const name = 'W'.repeat(80);
  await createCampaign(app, name);
  await app.tap(`More for ${name}`, 'Delete');
  await app.tap('Delete');
  await expect(app.button('Undo')).toBeInViewport({ ratio: 1 });
});

test('a long list of campaigns scrolls to its end, and keeps its place behind a hub', async ({
  app,
  page,
}) => {
  const campaigns = Array.from({ length: 60 }, (_, at) => {
    const stamp = new Date(Date.UTC(2026, 0, 100 - at)).toISOString();
    return { id: `c${at}`, name: `Tale ${at + 1}`, createdAt: stamp, updatedAt: stamp };
  });
  await seed(app, { campaigns });
  const scrollTo = (name, step) =>
    expect(async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, step);
      await expect(app.button(name)).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass({ intervals: [0], timeout: 30_000 });

  await scrollTo('Tale 60', 700);
  await app.tap('Tale 60');
  await expect(app.button('New note')).toBeVisible();
  await app.tap('Back');
  await expect(app.button('Tale 60')).toBeInViewport();

  // A change moves a campaign to the top, and so every other row down.
  await app.tap('Tale 60');
  await addNoteAndLeave(app);
  await scrollTo('Tale 60', -700);
  await scrollTo('Tale 59', 700);
});
