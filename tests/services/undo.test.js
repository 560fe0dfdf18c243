import { linkKey } from '../../app/rules/kinds/link';
import { noteForm } from '../../app/services/kinds/note';
import { deleteRecord } from '../../app/services/records';
import { add } from '../support/builders';
import { appendToTonightsNote } from '../support/notes';
import { createTestApp } from '../support/testApp';
import { patch } from '../../app/rules/records/changes';
import { createEditor } from '../../app/store/editorStore';
import { deleteCampaign } from '../../app/services/campaigns';
import { addLinks, unlink } from '../../app/services/links';
import { copyNotes } from '../../app/services/notes';
import { takeBack } from '../../app/services/undo';

let app, campaignId;
beforeEach(async () => {
  app = await createTestApp();
  campaignId = (await add(app, 'campaigns')).id;
});

const notes = () => app.records.load('notes', campaignId);

/** Leaves the text unsaved, as it is just after a keystroke. */
function typeInto({ id }, fields) {
  const editor = createEditor(app, noteForm, { id, campaignId });
  editor.attach();
  editor.set({ ...editor.get().values, ...fields });
}

test('with nothing changed since, a campaign comes back exactly', async () => {
  const note = await add(app, 'notes', { campaignId });
  const link = await add(app, 'links', {
    campaignId,
    entityType: 'boss',
    entityId: (await add(app, 'bosses')).id,
  });
  await add(app, 'drafts', { id: `notes:${note.id}`, values: { title: '' } });
  const undo = await deleteCampaign(app, campaignId);
  expect(app.records.all('drafts')).toEqual([]);
  expect(await takeBack(app, undo)).toBe(true);
  expect([await notes(), app.records.all('links')]).toEqual([[note], [link]]);
  expect(app.records.all('drafts')).toHaveLength(1);
});

test.each([{ summary: 'Newer' }, { title: '', summary: 'Newer' }])(
  'undoing a copy keeps the note that has since had %j typed into it',
  async (fields) => {
    const other = (await add(app, 'campaigns')).id;
    const originals = [
      await add(app, 'notes', { campaignId: other }),
      await add(app, 'notes', { campaignId: other }),
    ];
    const undo = await copyNotes(
      app,
      originals.map(({ id }) => id),
      campaignId,
    );
    const [edited] = await notes();
    typeInto(edited, fields);
    expect(await takeBack(app, undo)).toBe(false);
    expect(await notes()).toMatchObject([{ id: edited.id }]);
  },
);

test('undoing an addition to a note never overwrites what was typed after it', async () => {
  await appendToTonightsNote(app, campaignId, 'First fight');
  const undo = await appendToTonightsNote(app, campaignId, 'Second fight');
  typeInto((await notes())[0], { keyEvents: 'Rewritten' });
  expect(await takeBack(app, undo)).toBe(false);
  expect((await notes())[0].keyEvents).toBe('Rewritten');
});

test('neither undoing a link nor undoing an unlink loses a newer remark', async () => {
  const link = { campaignId, entityType: 'item', entityId: (await add(app, 'customItems')).id };
  const undoUnlink = await unlink(app, await add(app, 'links', link));
  const undoLink = await addLinks(app, [campaignId], 'item', [link.entityId]);
  await app.records.commit([patch('links', linkKey(link), { remark: 'Stolen' })]);
  await takeBack(app, undoLink);
  await takeBack(app, undoUnlink);
  expect(app.records.all('links')).toMatchObject([{ remark: 'Stolen' }]);
});

test('an undone unlink leaves no link to a record deleted since', async () => {
  const { id } = await add(app, 'groups');
  const undo = await unlink(app, await add(app, 'links', { campaignId, entityType: 'group', entityId: id }));
  await deleteRecord(app, 'group', id);
  expect(await takeBack(app, undo)).toBe(false);
  expect(app.records.all('links')).toEqual([]);
});

test('a deleted boss comes back even if its group has changed since', async () => {
  const [boss, other] = [await add(app, 'bosses'), await add(app, 'bosses')];
  const group = await add(app, 'groups', { bosses: [{ bossId: boss.id, qty: 1 }] });
  const undo = await deleteRecord(app, 'boss', boss.id);
  const bosses = [{ bossId: other.id, qty: 2 }];
  await app.records.commit([patch('groups', group.id, { bosses })]);
  await takeBack(app, undo);
  expect(app.records.get('bosses', boss.id)).toEqual(boss);
  expect(app.records.get('groups', group.id).bosses).toEqual(bosses);
});
