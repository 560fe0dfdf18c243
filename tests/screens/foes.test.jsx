import { screen } from '@testing-library/react-native';
import { add } from '../support/builders';
import { fill, press, renderApp, settle } from '../support/renderApp';
import { createTestApp } from '../support/testApp';

const ODD = `<b>**Ogre**</b> '; -- 🐉 ${'W'.repeat(55)}`;
const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

test('a nameless boss comes back as a draft, and a failed write says so', async () => {
  const app = await renderApp();
  await press('Library', /^Bosses/, 'New boss');
  await fill({ HP: 150 });
  await press('Back', 'New boss');
  expect(screen.getByLabelText('HP')).toHaveDisplayValue('150');
  expect(app.records.all('bosses')).toEqual([]);
  app.disk.full = true;
  await fill({ 'Boss name': ODD });
  await press('Done');
  shows(/out of space/);
  app.disk.full = false;
  await press('Retry');
  expect(app.records.all('bosses')).toMatchObject([{ name: ODD, hp: 150 }]);
}, 60_000);

test('a group asks for levels, keeps edits on Back, and its delete names the campaign and is undone', async () => {
  const app = await createTestApp();
  const { id: campaignId } = await add(app, 'campaigns');
  const party = await add(app, 'parties');
  await add(app, 'characters', { partyId: party.id });
  const entries = [
    { monsterId: 'srd-2014:goblin', qty: 4 },
    { monsterId: 'lost:thing', qty: 1 },
  ];
  const group = await add(app, 'groups', { name: ODD, entries });
  await add(app, 'links', { campaignId, entityType: 'party', entityId: party.id });
  await add(app, 'links', { campaignId, entityType: 'group', entityId: group.id });
  await renderApp(app);
  await press('Frost Crown', ODD);
  shows('Total 200 XP');
  shows('Unknown monster');
  await press('Enter levels');
  await fill({ 'Character 1 level': 3 });
  await press('Done');
  shows('Moderate');
  await press('More Goblin Warrior');
  shows('High');
  await press('Back');
  await settle(20);
  expect(app.records.get('groups', group.id).entries).toEqual([{ ...entries[0], qty: 5 }, entries[1]]);
  await press(`More for ${ODD}`, 'Delete');
  shows(/unlinked from “Frost Crown”/);
  await press('Delete');
  expect(app.records.all('links')).toHaveLength(1);
  await press('Undo');
  expect(app.records.all('links')).toHaveLength(2);
}, 60_000);
