import { screen } from '@testing-library/react-native';
import { add } from '../support/builders';
import { fill, press, renderApp, settle } from '../support/renderApp';
import { createTestApp } from '../support/testApp';

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const listed = (counts) => expect(screen.getByLabelText(counts)).toBeOnTheScreen();

/** The app on its first screen, with "Frost Crown" holding a party and one note. */
async function withCampaign(prepare) {
  const app = await createTestApp();
  const { id } = await add(app, 'campaigns');
  const party = await add(app, 'parties');
  await add(app, 'characters', { partyId: party.id });
  await add(app, 'links', { campaignId: id, entityType: 'party', entityId: party.id });
  const fields = { summary: 'We met Éowyn', npcs: 'Ysolde: keeps the ferry', plans: 'Ambush at dawn' };
  const note = await add(app, 'notes', { campaignId: id, ...fields });
  await prepare?.(app, id);
  return { app: await renderApp(await app.restart()), id, party, note };
}

test('a campaign needs a name, and a failed write keeps what was typed', async () => {
  const app = await renderApp();
  shows('Create your first campaign');
  await press('New campaign', 'Create');
  shows('Name is required.');
  app.disk.full = true;
  await fill({ 'Campaign name': `<b>Frost</b> '; --` });
  await press('Create');
  shows(/out of space/);
  app.disk.full = false;
  await press('Create');
  expect(screen.getByRole('heading', { name: `<b>Frost</b> '; --` })).toBeOnTheScreen();
});

test('the hub renames its campaign and overrides its edition', async () => {
  const { app, id } = await withCampaign();
  await press('Frost Crown', 'Rules edition: 2024', '2014', 'Done', 'More for Frost Crown', 'Rename');
  await fill({ 'Campaign name': 'Ember Crown' });
  await press('Save');
  expect(screen.getByLabelText('Rules edition: 2014')).toBeOnTheScreen();
  expect(app.records.get('campaigns', id)).toMatchObject({ name: 'Ember Crown', editionOverride: '2014' });
});

test('deleting the open campaign returns to the list, and Undo brings it back', async () => {
  await withCampaign();
  await press('Frost Crown', 'More for Frost Crown', 'Delete');
  shows(/its 1 note will be deleted/);
  await press('Delete');
  await screen.findByText('Create your first campaign');
  await press('Undo');
  listed(/1 Party, 0 Groups, 0 Bosses, 1 Note,/);
});

test('Link existing marks what is linked, and Unlink removes only the link', async () => {
  const { app, id } = await withCampaign((first) => add(first, 'parties', { name: 'Night Watch' }));
  await press('Frost Crown', 'Link existing parties');
  shows('Linked');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  await press('Night Watch', 'Link 1', 'More for Night Watch', 'Unlink');
  expect(app.records.children('links', id)).toHaveLength(1);
  expect(app.records.all('parties')).toHaveLength(2);
  await press('Undo');
  expect(screen.getByLabelText(/^Night Watch, /)).toBeOnTheScreen();
});

test('Link existing copies notes from another campaign', async () => {
  await withCampaign(async (first) => {
    const other = await add(first, 'campaigns', { name: 'Sunken Keep' });
    await add(first, 'notes', { campaignId: other.id, title: 'Tides' });
  });
  await press('Frost Crown', 'Link existing notes', 'Tides', 'Copy 1');
  shows('Copied 1 note');
  await press('Back');
  listed(/1 Party, 0 Groups, 0 Bosses, 2 Notes/);
  listed(/0 Parties, 0 Groups, 0 Bosses, 1 Note,/);
});

test('a linked item records its holder', async () => {
  await withCampaign();
  await press('Frost Crown', 'Link existing items', /^Bag of Holding/, 'Link 1 item');
  await press('More for Bag of Holding', 'Holder and remark', 'Held by Aria', 'Back');
  expect(await screen.findByText('Uncommon · held by Aria')).toBeOnTheScreen();
});

test('search shows the matching line, and an NPC leads to their notes', async () => {
  await withCampaign();
  await press('Frost Crown', 'Search');
  await fill({ 'Search everything': 'eowyn' });
  shows('20 Dec 2026 · We met Éowyn');
  await press('Back', 'Names', 'Ysolde');
  shows('In 1 note');
  await press('The Broken Bridge', 'Edit');
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue('We met Éowyn');
});

test('search follows an edit made from one of its results', async () => {
  await withCampaign();
  await press('Frost Crown', 'Search');
  await fill({ 'Search everything': 'aria' });
  await press('The Lantern Company');
  await fill({ 'Character 1 name': 'Aria the Bold' });
  await press('Done');
  shows('Party · Aria the Bold');
});

test('a long section shows its newest rows and See all', async () => {
  await withCampaign(async (first, campaignId) => {
    for (const day of [21, 22, 23, 24]) {
      await add(first, 'notes', { campaignId, title: `Day ${day}`, sessionDate: `2026-12-${day}` });
    }
  });
  const days = () => screen.getAllByText(/^Day/).map((text) => text.props.children);
  await press('Frost Crown');
  expect(days()).toEqual(['Day 24', 'Day 23', 'Day 22']);
  await press('See all notes');
  expect(days()).toEqual(['Day 24', 'Day 23', 'Day 22', 'Day 21']);
});

test('a new note has a numbered title, the previous plans and a calendar', async () => {
  const { app, id } = await withCampaign();
  await press('Frost Crown', 'New note');
  shows('Ambush at dawn');
  await press('Pick from a calendar', 'Next month', '14 Feb 2027', 'Done');
  expect(app.records.children('notes', id).at(-1)).toMatchObject({
    title: 'Session 2',
    sessionDate: '2027-02-14',
  });
});

test('a note that the disk refuses says so, keeps the old record, and saves on Retry', async () => {
  const { app, note } = await withCampaign();
  await press('Frost Crown', 'The Broken Bridge', 'Edit');
  app.disk.full = true;
  await fill({ Summary: 'Rewritten' });
  await screen.findByText(/out of space/, {}, { timeout: 10_000 });
  expect(await app.repository.get('notes', note.id)).toEqual(note);
  app.disk.full = false;
  await press('Retry');
  await settle();
  expect((await app.repository.get('notes', note.id)).summary).toBe('Rewritten');
});

test('a deleted note comes back with Undo', async () => {
  const { app, note } = await withCampaign();
  await press('Frost Crown', 'The Broken Bridge', 'Edit', 'Delete note', 'Delete');
  expect(await app.repository.get('notes', note.id)).toBeUndefined();
  await press('Undo');
  expect(await app.repository.get('notes', note.id)).toEqual(note);
});

test('a new item is linked on save, and unlinking asks before its remark goes', async () => {
  const { app } = await withCampaign();
  await press('Frost Crown', 'New item');
  await fill({ 'Item name': 'Ferry Token', Description: 'Some fear a curse.' });
  await press('Done', 'Ferry Token');
  await fill({ 'Private remark': 'Stolen' });
  await press('Share card');
  expect(screen.getByTestId('share-page')).not.toHaveTextContent(/curse|Stolen/);
  await press('Close', 'Back', 'More for Ferry Token', 'Unlink');
  shows(/private remark on “Ferry Token” will be deleted/);
  await press('Unlink');
  expect(app.records.all('links')).toHaveLength(1);
  await press('Undo');
  expect(app.records.all('links').at(-1)).toMatchObject({ entityType: 'item', remark: 'Stolen' });
});
