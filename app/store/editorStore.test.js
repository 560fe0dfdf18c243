import { add } from '../../tests/support/builders';
import { createTestApp } from '../../tests/support/testApp';
import { partyForm } from '../services/parties';
import { createEditor } from './editorStore';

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
  expect(editor.get().failure).toMatch(/out of space/);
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
