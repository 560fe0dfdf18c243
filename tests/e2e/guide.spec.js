import { expect, test } from './support/app';
import { exportBackup, replaceWith } from './support/backup';
import { openNewCampaign } from './support/campaigns';
import * as f from './support/fight';
import { sharedPng } from './support/png';

test('the guide’s first fight leads to a shared note, and a backup restores both', async ({ app }) => {
  await openNewCampaign(app);
  await app.tap('New party');
  await f.typeParty(app, 'The Lantern Company', f.PARTY.slice(0, 1));
  await app.tap('Done', 'New group');
  await app.fill({ 'Group name': 'Ambush' });
  await app.tap('Add monster');
  await app.fill({ 'Search monsters': 'ogre' });
  await app.tap(/^Ogre, SRD/, 'Done', 'Run');
  await f.setInitiatives(app, { Aria: 30 });
  await app.tap('Begin combat', f.hpOf('Aria'), '5', 'Temp HP', f.hpOf('Aria'), '3', 'Temp HP');
  await f.expectHp(app, 'Aria', '38 of 38, and 5 temporary');
  await app.tap(f.hpOf('Aria'), '0', 'Temp HP');
  await f.expectHp(app, 'Aria', '38 of 38');
  await app.tap('Next', f.hpOf('Ogre'), '9', '9', 'Damage', 'End', 'Summary', 'Award and add to note');

  await app.tab('Campaigns');
  await app.tap('Back', 'Session 1', 'Share as image');
  expect((await sharedPng(app)).opaque).toBe(true);
  await app.tap('Close', 'Back');

  const { path } = await exportBackup(app);
  await app.tap('Delete all data', 'Delete everything');
  await replaceWith(app, path);
  await app.restart();
  await app.tap('Frost Crown', 'Session 1');
  await expect(app.text(/Defeated: Ogre/).last()).toBeVisible();
});
