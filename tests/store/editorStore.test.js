import { bossForm } from '../../app/services/kinds/boss';
import { groupForm } from '../../app/services/kinds/group';
import { partyForm } from '../../app/services/kinds/party';
import { add } from '../support/builders';
import { createTestApp } from '../support/testApp';
import { put, remove } from '../../app/rules/records/changes';
import { summariseCampaign } from '../../app/services/campaigns/campaignSummary';
import { addToGroup } from '../../app/services/groups';
import { takeBack } from '../../app/services/undo';
import { createEditor, openEditor } from '../../app/store/editorStore';
import { createUnsavedWorkStore } from '../../app/store/unsavedWorkStore';

const type = (editor, fields) => editor.set({ ...editor.get().values, ...fields });
const aria = { id: 'aria', name: 'Aria', ac: ' 15', maxHp: '+38', initBonus: '−1', level: '' };

let app;
beforeEach(async () => {
  app = await createTestApp();
});

test('unfinished work is a draft, apart from the records, until it is valid', async () => {
  const campaign = await add(app, 'campaigns');
  const editor = createEditor(app, partyForm, { campaignId: campaign.id });
  type(editor, { characters: [aria] });
  await editor.flush();
  expect(app.records.all('parties')).toEqual([]);

  const later = await app.restart();
  const reopened = createEditor(later, partyForm, { campaignId: campaign.id });
  expect(reopened.get()).toMatchObject({ restored: true, errors: { name: 'Name is required' } });
  type(reopened, { name: 'Lanterns' });
  await reopened.flush();
  expect(later.records.all('characters')).toMatchObject([{ ac: 15, maxHp: 38, initBonus: -1, level: null }]);
  expect(later.records.all('links')).toMatchObject([{ entityType: 'party', entityId: editor.id }]);
  expect(later.records.all('drafts')).toEqual([]);
});

test('after a failed write the text is kept, also across Back, and a retry saves it', async () => {
  const party = await add(app, 'parties');
  const editor = createEditor(app, partyForm, { id: party.id });
  app.disk.full = true;
  type(editor, { name: 'Renamed' });
  expect(await editor.flush()).toBe(false);
  expect(app.singleton(createUnsavedWorkStore).get()).toMatch(/out of space/);
  expect(app.records.get('parties', party.id)).toEqual(party);

  app.disk.full = false;
  expect(await createEditor(app, partyForm, { id: party.id }).flush()).toBe(true);
  expect(app.records.get('parties', party.id).name).toBe('Renamed');
});

test('an editor from before an import saves first, and never writes afterwards', async () => {
  const party = await add(app, 'parties');
  const editor = createEditor(app, partyForm, { id: party.id });
  editor.attach();
  type(editor, { name: 'Typed' });
  await app.records.rewrite(async (tx) => {
    expect((await tx.get('parties', party.id)).name).toBe('Typed');
    await tx.upsert('parties', [{ ...party, name: 'Imported' }]);
  });
  type(editor, { name: 'Stale' });
  await editor.flush();
  expect(app.records.get('parties', party.id).name).toBe('Imported');
});

function screenOn(form, target) {
  const editor = openEditor(app, form, target);
  const close = editor.attach();
  return { ...editor, close };
}

test('two tabs on one record keep each other’s words, also in a draft', async () => {
  const { id } = await add(app, 'bosses');
  const [first, second] = [screenOn(bossForm, { id }), screenOn(bossForm, { id })];
  type(second, { name: '', senses: 'Blindsight' });
  await second.close();
  type(first, { name: 'Warden' });
  await app.records.flush();
  expect(app.records.get('bosses', id)).toMatchObject({ name: 'Warden', senses: 'Blindsight' });
});

test('two tabs on a new record share its draft, and the next new one starts blank', async () => {
  const [first, second] = [screenOn(bossForm, {}), screenOn(bossForm, {})];
  type(first, { senses: 'Blindsight' });
  await first.flush();
  type(second, { name: 'Warden' });
  await second.flush();
  expect(await app.repository.list('bosses')).toMatchObject([{ name: 'Warden', senses: 'Blindsight' }]);
  expect(screenOn(bossForm, {}).get().values.name).toBe('');
});

test('an open editor follows a change and its undo, but never tidies its own text', async () => {
  const { id } = await add(app, 'groups');
  const editor = screenOn(groupForm, { id });
  type(editor, { name: 'Ambush ' });
  await editor.flush();
  expect(editor.get().values.name).toBe('Ambush ');
  const undo = await addToGroup(app, id, 'srd-2014:goblin');
  expect(editor.get().values.entries).toHaveLength(1);
  await takeBack(app, undo);
  expect(editor.get().values.entries).toEqual([]);
});

test('Done on an untouched record changes nothing, so it cannot win a merge', async () => {
  const boss = { ...(await add(app, 'bosses')), estimatedCr: '9' };
  await app.records.commit([put('bosses', boss)]);
  expect(await screenOn(bossForm, { id: boss.id }).finish()).toBe(true);
  expect(app.records.get('bosses', boss.id)).toEqual(boss);
});

test('a new record is saved, unlinked, if its campaign was deleted meanwhile', async () => {
  const campaign = await add(app, 'campaigns');
  const editor = screenOn(groupForm, { campaignId: campaign.id });
  await app.records.commit([remove('campaigns', campaign.id)]);
  type(editor, { name: 'Ambush' });
  expect(await editor.finish()).toBe(true);
  expect(app.records.all('links')).toEqual([]);
});

test('deleting a character moves its campaign’s date, but not its party’s', async () => {
  const [campaign, party] = [await add(app, 'campaigns'), await add(app, 'parties')];
  const { id } = await add(app, 'characters', { partyId: party.id });
  await add(app, 'links', { campaignId: campaign.id, entityType: 'party', entityId: party.id });
  const before = summariseCampaign(app, campaign).changedAt;
  const editor = screenOn(partyForm, { id: party.id });
  type(editor, { characters: [], removed: [id] });
  await editor.flush();
  expect(summariseCampaign(app, campaign).changedAt).toBeGreaterThan(before);
  expect(app.records.get('parties', party.id)).toEqual(party);
});

test('an editor does not report as finished a record that was deleted while it saved', async () => {
  const party = await add(app, 'parties');
  const editor = createEditor(app, partyForm, { id: party.id });
  type(editor, { name: 'Typed during the delete' });
  app.records.commit([remove('parties', party.id)]);
  expect(await editor.finish()).toBe(false);
  expect(app.records.all('parties')).toEqual([]);
});
