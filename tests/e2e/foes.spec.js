import { expect, test } from './support/app';

async function openBosses(app) {
  await app.tab('Library');
  await app.tap(/^Bosses/);
}

test('check 7: a boss gets an estimated CR, and an override is saved apart from it', async ({ app }) => {
  await openBosses(app);
  await app.tap('New boss');
  await expect(app.text('Need HP and damage')).toBeVisible();
  await app.fill({ HP: 150, AC: 15, 'Damage per round': 40, 'Attack bonus': '+6' });
  for (const figure of ['Defensive', 'Offensive', 'Estimated'])
    await expect(app.text(`${figure} CR 6`)).toBeVisible();
  await app.fill({ 'Boss name': 'Frost Warden' });
  await app.tap('Override CR', 'CR 8', 'Back');
  await app.restart();
  await openBosses(app);
  await app.tap('Frost Warden');
  await expect(app.text('CR 8 · 3,900 XP')).toBeVisible();
  await expect(app.text('Estimated CR 6')).toBeVisible();
  await app.tap('Accept the estimate');
  await expect(app.text('CR 6 · 2,300 XP')).toBeVisible();
});

test('check 8: a boss set to 2014 shows 2014, while another shows 2024', async ({ app }) => {
  await openBosses(app);
  for (const name of ['New Guard', 'Old Guard']) {
    await app.tap('New boss');
    await app.fill({ 'Boss name': name });
    if (name === 'Old Guard') await app.tap('2014');
    await app.tap('Done');
  }
  await expect(app.button('Old Guard')).toContainText('2014');
  await expect(app.button('New Guard')).toContainText('2024');
  await app.tap('Old Guard', 'Stat block');
  await expect(app.text('Armor Class')).toBeVisible();
});

test('a boss started from a monster joins a group, which runs', async ({ app }) => {
  await openBosses(app);
  await app.tap('New boss', 'Start from a monster');
  await app.page.getByRole('dialog').getByRole('searchbox').fill('skeleton');
  await app.tap(app.button(/^Skeleton,/).first());
  await expect(app.text('CR 1/4 · 50 XP')).toBeVisible();
  await app.tap('Done');
  await expect(app.heading('Bosses')).toBeVisible();
  await app.tap('Back', /^Groups/, 'New group');
  await app.fill({ 'Group name': 'Ambush' });
  await app.tap('Add boss', 'Skeleton', 'More Skeleton');
  await expect(app.text('Total 100 XP')).toBeVisible();
  await app.failWrites();
  await app.tap('More Skeleton');
  await expect(app.text('Couldn’t save')).toBeVisible();
  await app.failWrites(false);
  await app.tap('Run');
  await expect(app.text('Skeleton 3').first()).toBeVisible();
});
