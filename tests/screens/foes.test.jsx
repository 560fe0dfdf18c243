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

test('a boss’s actions are added, deleted and brought back, and a keystroke redraws only its field', async () => {
  const app = await createTestApp();
  const glaive = { name: 'Glaive', text: '+6 to hit' };
  const { id } = await add(app, 'bosses', { actions: [glaive] });
  await renderApp(app);
  await press('Library', /^Bosses/, 'Frost Warden', 'Add action', 'Add trait');
  const others = () =>
    ['Speed', 'STR', 'Action 1 text'].map((name) => screen.getByLabelText(name).props.onFocus);
  const before = others();
  await fill({ 'Action 2 name': 'Hail', 'Action 2 text': ODD });
  expect(others()).toEqual(before);

  await press('Delete action 1');
  expect(screen.getByLabelText('Action 1 name')).toHaveDisplayValue('Hail');
  await fill({ Senses: 'Typed later' });
  await press('Undo', 'Done');
  expect(app.records.get('bosses', id)).toMatchObject({
    senses: 'Typed later',
    traits: [],
    actions: [glaive, { name: 'Hail', text: ODD }],
  });
}, 60_000);

test('“Add to group” starts a group, adds to it, and can be undone', async () => {
  const app = await renderApp();
  const addGoblin = /^Add to group: Goblin Warrior/;
  await press('Library', /^Monsters/, addGoblin, 'New group', 'Create');
  shows(/Name is required/);
  await fill({ 'Group name': ODD });
  await press('Create', addGoblin, ODD);
  const quantities = () => app.records.all('groups').map(({ entries }) => entries.map(({ qty }) => qty));
  expect(quantities()).toEqual([[2]]);
  await press('Undo');
  expect(quantities()).toEqual([[1]]);
}, 60_000);
