import { add } from '../support/builders';
import { createTestApp } from '../support/testApp';
import { patch, remove, save } from '../../app/rules/records/changes';

let app, campaign;
beforeEach(async () => {
  app = await createTestApp();
  campaign = await add(app, 'campaigns');
});

test('updatedAt moves only when a field does, and not backwards with a clock that is a little slow', async () => {
  await app.records.commit([save('campaigns', { id: campaign.id, name: ` ${campaign.name} ` })]);
  await add(app, 'notes', { campaignId: campaign.id });
  expect(app.records.get('campaigns', campaign.id)).toEqual(campaign);

  const slow = await createTestApp({ repository: app.repository, now: () => '2027-01-05T09:00:00.000Z' });
  await slow.records.commit([patch('campaigns', campaign.id, { name: 'Renamed' })]);
  expect(slow.records.get('campaigns', campaign.id).updatedAt > campaign.updatedAt).toBe(true);
});

test('an invalid record or a failed write changes nothing', async () => {
  const rename = (name) => app.records.commit([patch('campaigns', campaign.id, { name })]);
  await expect(rename('x'.repeat(81))).rejects.toThrow('Name can be at most 80 characters');
  app.disk.full = true;
  await expect(rename('Fine')).rejects.toThrow('disk is full');
  expect(app.records.all('campaigns')).toEqual([campaign]);
  expect(await app.repository.list('campaigns')).toEqual([campaign]);
});

test('children go with their parent, come back with its undo, and cannot be orphaned', async () => {
  const note = await add(app, 'notes', { campaignId: campaign.id });
  const undo = await app.records.commit([remove('campaigns', campaign.id)]);
  expect(await app.repository.list('notes')).toEqual([]);
  await expect(app.records.commit([save('notes', note)])).rejects.toThrow('its campaign has been deleted');
  await app.records.commit(undo);
  expect(await app.records.load('notes', campaign.id)).toEqual([note]);
  expect(app.records.tally('notes').get(campaign.id).count).toBe(1);
});

test('undoing a change takes back only the fields that it changed', async () => {
  const undo = await app.records.commit([patch('campaigns', campaign.id, { editionOverride: '2014' })]);
  await app.records.commit([patch('campaigns', campaign.id, { name: 'Later' })]);
  await app.records.commit(undo);
  expect(app.records.get('campaigns', campaign.id)).toMatchObject({ name: 'Later', editionOverride: null });
});
