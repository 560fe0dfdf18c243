import { screen, within } from '@testing-library/react-native';
import { capturePng } from '../../app/platform/capture';
import { shareFile } from '../../app/platform/share';
import { recruit } from '../../app/services/fights/recruiting';
import { add } from '../support/builders';
import { fixtureContent } from '../support/content/fixtureContent';
import { fill, press, renderApp, settle } from '../support/renderApp';
import { createTestApp } from '../support/testApp';

jest.mock('../../app/platform/capture');
jest.mock('../../app/platform/share');

beforeEach(() => {
  capturePng.mockReset().mockResolvedValue('data:image/png;base64,AA==');
  shareFile.mockReset().mockResolvedValue();
});

const card = () => within(screen.getByTestId('share-page'));

test('the Library says when the starter catalogue is in use, and how to get the rest', async () => {
  await renderApp(await createTestApp({ content: { ...fixtureContent, kind: 'starter' } }));
  await press('Library');
  expect(screen.getByText(/starter catalogue.*npm run content/)).toBeOnTheScreen();
});

test('a search with no results says so, and clearing the filters keeps the search', async () => {
  await renderApp();
  await press('Library', 'Monsters', 'Filter by Type', 'Undead', 'Show results');
  await fill({ 'Search monsters': 'goblin' });
  expect(screen.getByText('No monsters found')).toBeOnTheScreen();
  await press('Clear filters');
  expect(screen.getByText('1 monster')).toBeOnTheScreen();
});

test('the edition toggle changes only the view, and “Always use this edition” is stored and cleared', async () => {
  const app = await renderApp();
  await press('Library', 'Monsters', 'Goblin Warrior, SRD 5.2', '2014');
  expect(screen.getByText('Hit Points 7 (2d6)')).toBeOnTheScreen();
  expect(app.records.all('overrides')).toEqual([]);

  await press('Always use this edition');
  expect((await app.restart()).records.all('overrides')).toMatchObject([
    { id: 'srd-2014:goblin', edition: '2014' },
  ]);
  await press('Back', 'Goblin, SRD 5.1', 'Always use this edition');
  expect(app.records.all('overrides')).toEqual([]);
  expect(screen.getByText('Hit Points 7 (2d6)')).toBeOnTheScreen();
});

test('a creature in one edition has a badge and no toggle, and can be added to a group', async () => {
  const app = await createTestApp();
  const group = await add(app, 'groups');
  await renderApp(app);
  await press('Library', 'Monsters', 'Marsh Lurker, SRD 5.1');
  expect(screen.getByText('2014 only')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Always use this edition')).toBeNull();
  await press('Add to group', group.name);
  expect(app.records.get('groups', group.id).entries).toEqual([
    { monsterId: 'srd-2014:marsh-lurker', qty: 1 },
  ]);
});

test('a card leaves the curse off each time, unless it is switched on', async () => {
  await renderApp();
  await press('Library', 'Magic items', 'Grudge Blade, SRD 5.1', 'Share card');
  expect(card().getByText(/extra 1d6 damage/)).toBeOnTheScreen();
  expect(card().queryByText(/apology/)).toBeNull();
  await press('Show the curse', 'Share image');
  expect(card().getByText(/apology/)).toBeOnTheScreen();
  expect(shareFile.mock.calls).toEqual([
    [{ name: 'Grudge-Blade.png', mimeType: 'image/png', uri: 'data:image/png;base64,AA==' }],
  ]);
  await press('Close', 'Share card');
  expect(card().queryByText(/apology/)).toBeNull();
});

test('a disguised item’s card, and its file, are those of the item that it passes for', async () => {
  const app = await createTestApp();
  await add(app, 'customItems', {
    name: 'Hungry Sack',
    description: 'It resembles a *bag of holding*, but eats what you put in it.',
  });
  await renderApp(app);
  await press('Library', 'Magic items', 'Hungry Sack, Yours', 'Share card', 'Share image');
  expect(card().getByText('Bag of Holding')).toBeOnTheScreen();
  expect(card().queryByText(/Hungry|eats/)).toBeNull();
  await press('Show what it really is', 'Share image');
  expect(card().getByText(/eats what you put/)).toBeOnTheScreen();
  expect(shareFile.mock.calls.map(([{ name }]) => name)).toEqual(['Bag-of-Holding.png', 'Hungry-Sack.png']);
});

test('a card that cannot be drawn or shared says so, and can be tried again', async () => {
  await renderApp();
  capturePng.mockRejectedValueOnce(new Error('no memory'));
  shareFile.mockRejectedValueOnce(new Error('denied'));
  await press('Library', 'Magic items', 'Bag of Holding, SRD 5.2', 'Share card', 'Share image');
  expect(screen.getByText(/Couldn’t make the image/)).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
  await press('Share image');
  expect(screen.getByText(/Couldn’t open the share sheet/)).toBeOnTheScreen();
  await press('Share image');
  expect(screen.queryByText(/Couldn’t/)).toBeNull();
});

test('a custom item is searched, filtered, linked and shared like a bundled one', async () => {
  const name = '<b>**Ferry** Token 🐉';
  const app = await createTestApp();
  const campaign = await add(app, 'campaigns');
  await renderApp(app);
  await press('Library', 'Magic items', 'New item');
  await fill({ 'Item name': name, Description: 'Pays any ferry.\nCurse: the ferry sinks.' });
  await press('Artifact', 'Done', 'Filter by Edition', '2014', 'Show results');
  await press('Filter by Rarity', 'Artifact', 'Show results');
  await fill({ 'Search items': 'token ferry' });
  await press(`${name}, Yours`, 'Link to campaign', campaign.name, /^Link( 1.*)?$/, 'Share card');
  expect(app.records.all('links')).toMatchObject([{ entityId: app.records.all('customItems')[0].id }]);
  expect(card().getByText(name)).toBeOnTheScreen();
  expect(card().queryByText(/sinks/)).toBeNull();
});

test('a nameless item is kept as a draft, not as a record', async () => {
  const app = await renderApp();
  await press('Library', 'Magic items', 'New item');
  await fill({ Description: 'Hums near gold.' });
  await press('Back');
  await settle();
  expect(app.records.all('customItems')).toEqual([]);
  await press('New item');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Hums near gold.');
});

test('a campaign’s item has a holder and a remark, which stay off its card', async () => {
  const app = await createTestApp();
  const campaign = await add(app, 'campaigns', { editionOverride: '2014' });
  const link = { campaignId: campaign.id, entityType: 'item', entityId: 'srd-2024:bag-of-holding' };
  await add(app, 'links', link);
  await renderApp(app);
  await press(campaign.name, 'Bag of Holding');
  expect(screen.getByLabelText('2014')).toBeChecked();
  await fill({ 'Held by': ' Aria ', 'Private remark': 'A mimic sleeps inside.' });
  await press('Share card');
  expect(card().getByText(/roomier/)).toBeOnTheScreen();
  expect(card().queryByText(/Aria|mimic/)).toBeNull();
  await press('Close', 'Back');
  await settle();
  expect(app.records.all('links')).toMatchObject([
    { ...link, holder: 'Aria', remark: 'A mimic sleeps inside.' },
  ]);
});

test('the 2014 creature on screen is the one that a group gets and runs, whatever the default', async () => {
  const app = await createTestApp();
  const group = await add(app, 'groups');
  await renderApp(app);
  await press('Library', 'Monsters', 'Goblin Warrior, SRD 5.2', 'Add to group', group.name);
  await press('2014', 'Add to group', group.name, 'Add to fight');
  const { recruits } = await recruit(app, { groupId: group.id }, '2024');
  expect(recruits.map(({ name }) => name)).toEqual(['Goblin Warrior', 'Goblin']);
  await press('Show');
  expect(screen.getByText('Goblin')).toBeOnTheScreen();
});

test('a copied monster is a boss card that is listed, filtered, grouped and fought like any monster', async () => {
  const app = await createTestApp();
  const group = await add(app, 'groups');
  await renderApp(app);
  await press('Library', 'Monsters', 'Goblin Warrior, SRD 5.2', 'Copy and edit');
  await fill({ 'Boss name': 'Grik', Type: 'Fiend (imp)' });
  await press('Done', 'Back', 'Filter by Type', 'Fiend', 'Show results', 'Grik, Yours');
  await press('Add to group', group.name);
  const [{ id }] = app.records.all('bosses');
  expect(app.records.get('groups', group.id)).toMatchObject({
    entries: [],
    bosses: [{ bossId: id, qty: 1 }],
  });
  const { recruits } = await recruit(app, { monsters: [{ monsterId: id, qty: 1 }] }, '2024');
  expect(recruits).toMatchObject([{ name: 'Grik', sourceType: 'boss' }]);
});
