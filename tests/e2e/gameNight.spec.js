import { expect, test } from './support/app';
import { exportBackup } from './support/backup';
import { openNewCampaign } from './support/campaigns';
import * as f from './support/fight';

async function pick(app, name, times = 1) {
  await app.fill({ 'Search monsters': name });
  for (let tap = 0; tap < times; tap += 1) await app.button(new RegExp(`^${name}, SRD`)).tap();
}

test('a game night goes from preparing to next week’s search without leaving the campaign', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime('2027-01-09T19:00:00');
  await openNewCampaign(app);

  await test.step('prepare', async () => {
    await app.tap('New party');
    await f.typeParty(app, 'The Lantern Company', [f.PARTY[0], f.PARTY[1].slice(0, 4)]);
    await expect(app.field('Character 2 level')).toHaveValue('5');
    await app.tap('Done', 'Aria in the party');
    await app.fill({ 'Passive Perception': 14, Notes: 'Fears deep water' });
    await app.tap('Add a companion');
    await pick(app, 'Mastiff');
    await app.fill({ 'Name of the Mastiff': 'Biscuit' });
    await app.tap('Done');
    await expect(app.button('Aria in the party')).toHaveText(/^Aria381514$/);

    await app.tap('New group');
    await app.fill({ 'Group name': 'Ambush' });
    await app.tap('Add monster');
    await pick(app, 'Scout', 3);
    await pick(app, 'Wolf', 2);
    await expect(page.getByRole('dialog').getByText('Total 400 XP')).toBeVisible();
    await app.tap(
      page.getByRole('dialog').getByRole('button', { name: 'Done' }),
      'Wolf',
      'More rounds until Wolf',
    );
    await app.fill({ Tactics: 'They shoot from the reeds.', Loot: '2 Potions of Healing', Gold: 40 });
    await app.tap('Done');
    await expect(app.button('Ambush')).toContainText('a wave in round 2');
  });

  await test.step('play', async () => {
    await app.tap('Run Ambush', 'Begin combat');
    await expect(app.button('Tactics')).toContainText('They shoot from the reeds.');
    await app.tap(f.rowOf('Aria'), 'Bring in Biscuit');
    await expect(app.button(f.hpOf('Biscuit'))).toBeVisible();
    await app.tap(f.hpOf('Scout 1'), f.rowOf('Scout 2'), f.rowOf('Scout 3'), ...f.keys(99), 'Damage');
    await app.tap('Bring in');
    await expect(app.button(f.hpOf('Wolf 2'))).toBeAttached();
    await app.tap('Quick note');
    await app.fill({ 'What happened': 'The ferryman wants his toll doubled' });
    await app.tap('Add', 'End');
  });

  await test.step('wrap up, after midnight', async () => {
    await page.clock.setFixedTime('2027-01-10T00:10:00');
    await app.tab('Campaigns');
    await expect(app.button('1 played')).toBeVisible();
    await app.tap('Wrap up', '2 Wolves, still standing', 'Aria gets 2 Potions of Healing');
    await app.tap('Borin gets 2 Potions of Healing', 'Award and add to note', 'Share the recap');
    const recap = page.getByTestId('share-page');
    await expect(recap).toContainText('Defeated: 3 Scouts. Overcome: 2 Wolves.');
    await expect(recap).toContainText('200 XP each');
    await expect(recap).not.toContainText('reeds');
    await app.tap('Close', 'Back');
    await expect(app.button('The Lantern Company')).toContainText('40 gp');
    await expect(app.text('held by Aria, Borin')).toBeVisible();
  });

  await test.step('next week', async () => {
    await page.clock.setFixedTime('2027-01-16T19:00:00');
    await app.restart();
    await app.tap('Frost Crown', 'Search');
    await app.fill({ 'Search everything': 'toll' });
    await app.tap('Session 1');
    await expect(app.text('wants his toll doubled')).toBeInViewport();
    await expect(app.text('3 Scouts')).toBeVisible();
    const { data } = (await exportBackup(app)).backup;
    expect(data.notes).toMatchObject([{ sessionDate: '2027-01-09' }]);
    expect(data.characters.map(({ xp }) => xp)).toEqual([6700, 6700]);
  });
});

test('the sample opens, runs, and goes whole in one step', async ({ app }) => {
  await app.tap('Try a sample');
  for (const name of ['Run Wreckers on the causeway', 'See all items', 'Quick note'])
    await expect(app.button(name)).toBeInViewport({ ratio: 1 });
  await app.tap('Run The belfry', 'Begin combat');
  await app.tab('Campaigns');
  await app.tap('Remove it');
  await expect(app.text('Create your first campaign')).toBeVisible();
  await app.tab('Combat');
  await expect(app.text('Who is fighting?')).toBeVisible();
});
