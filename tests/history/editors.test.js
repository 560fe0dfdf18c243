import { withValue } from '../../app/rules/records/formValues';
import { bossForm } from '../../app/services/kinds/boss';
import { groupForm } from '../../app/services/kinds/group';
import { blankCharacter, partyForm } from '../../app/services/kinds/party';
import { deleteRecord } from '../../app/services/records';
import { openEditor } from '../../app/store/editorStore';
import { createSnapshotStore } from '../../app/store/snapshotStore';
import { dataOf, importFile } from '../support/backupApp';
import { add } from '../support/builders';
import { deletedTitles, restore } from '../support/history';
import { createTestApp } from '../support/testApp';

let app;
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  app = await createTestApp();
});
afterEach(() => jest.useRealTimers());

function screenOn(form, target = {}) {
  const editor = openEditor(app, form, target);
  const values = () => editor.get().values;
  const put = (path, value) => editor.set(withValue(values(), path, value));
  return { ...editor, values, put, close: editor.attach() };
}

const namesOf = (rows) => rows.map(({ name }) => name);
const EDDA = { ...blankCharacter('edda'), name: 'Edda' };

/** An open editor on the party Company, with Aria stored and Edda half typed. */
async function partyWithEdda() {
  const { id } = await add(app, 'parties', { name: 'Company' });
  await add(app, 'characters', { id: 'aria', partyId: id, name: 'Aria', maxHp: 52 });
  const editor = screenOn(partyForm, { id });
  editor.put('characters', [...editor.values().characters, EDDA]);
  await editor.flush();
  return editor;
}

test('a restored draft shows in the editor that is open, and typing there keeps it', async () => {
  const editor = await partyWithEdda();
  await editor.discardDraft();
  await restore(app, 'Company');
  editor.put('name', 'Renamed');
  await editor.close();
  expect(namesOf(screenOn(partyForm, { id: editor.id }).values().characters)).toEqual(['Aria', 'Edda']);
});

test('a restored draft of a new record is not taken for the record that was made in its place', async () => {
  const first = screenOn(bossForm);
  first.put('senses', 'Tremorsense');
  await first.discardDraft();
  first.put('name', 'Another');
  await first.close();
  await restore(app, 'Untitled');
  expect(screenOn(bossForm).values()).toMatchObject({ name: '', senses: 'Tremorsense' });
});

test('a new form that is blank again leaves no draft', async () => {
  const editor = screenOn(partyForm);
  editor.type('name', 'Th');
  await jest.advanceTimersByTimeAsync(500);
  editor.type('name', '');
  await editor.close();
  expect(app.records.all('drafts')).toEqual([]);
});

test('an open draft lets go of a boss that is deleted', async () => {
  const boss = await add(app, 'bosses');
  const editor = screenOn(groupForm);
  editor.put('bosses', [{ bossId: boss.id, qty: 1 }]);
  await deleteRecord(app, 'boss', boss.id);
  expect(editor.values().bosses).toEqual([]);
});

test('a merge that changes a record leaves its half-typed row where it is', async () => {
  const editor = await partyWithEdda();
  await editor.close();
  const data = await dataOf(app);
  const characters = [{ ...data.characters[0], maxHp: 60, updatedAt: '2099-01-01T00:00:00Z' }];
  await importFile(app, { ...data, characters }, 'merge');
  expect(screenOn(partyForm, { id: editor.id }).values().characters).toMatchObject([{ maxHp: '60' }, EDDA]);
});

describe('a deleted row', () => {
  test('that was half typed is in Recently deleted, and comes back around later work', async () => {
    const editor = await partyWithEdda();
    editor.put('characters', editor.values().characters.slice(0, 1));
    editor.put('characters.0.maxHp', '60');
    await editor.flush();
    await restore(app, 'Company');
    expect(editor.values().characters).toMatchObject([{ name: 'Aria', maxHp: '60' }, EDDA]);
  });

  test('that has been completed since is not undone by its draft', async () => {
    const editor = await partyWithEdda();
    const [aria] = editor.values().characters;
    editor.put('characters', [aria]);
    editor.put('characters', [aria, { ...EDDA, name: 'Edda Vane', ac: '14', maxHp: '30' }]);
    await editor.flush();
    await restore(app, 'Company');
    await editor.close();
    expect(namesOf(app.records.all('characters'))).toEqual(['Aria', 'Edda Vane']);
  });

  test('of a boss comes back beside those added since', async () => {
    const editor = screenOn(bossForm, await add(app, 'bosses', { name: 'Warden', traits: [] }));
    editor.put('traits', [{ name: 'Undertow', text: 'It pulls.' }]);
    editor.put('traits', []);
    editor.put('traits', [{ name: 'Rime', text: 'It bites.' }]);
    await editor.flush();
    await restore(app, 'Warden');
    expect(namesOf(editor.values().traits)).toEqual(['Rime', 'Undertow']);
  });

  test('that was stored, or blank, leaves no draft there', async () => {
    const editor = await partyWithEdda();
    editor.put('characters', [...editor.values().characters, blankCharacter('blank')]);
    editor.set({ ...editor.values(), characters: [EDDA], removed: ['aria'] });
    await editor.flush();
    expect(await deletedTitles(app)).toEqual(['Aria']);
  });
});

test('a bad new row of a boss holds back no other', async () => {
  const traits = [{ name: 'Rime', text: 'It bites.' }];
  const editor = screenOn(bossForm, await add(app, 'bosses', { traits }));
  const edited = { name: 'Rime', text: 'It bites twice.' };
  editor.put('traits', [edited, { name: 'A whole action, pasted here. '.repeat(99), text: '' }]);
  await editor.flush();
  expect(app.records.get('bosses', editor.id).traits).toEqual([edited]);
});

test('an erased number is marked, where one that was never given is not yet', async () => {
  const editor = await partyWithEdda();
  editor.type('characters.0.maxHp', '');
  expect(editor.get().emptied).toEqual(['characters.0.maxHp']);
});

test('an automatic snapshot stores no number that is half erased', async () => {
  const editor = await partyWithEdda();
  editor.type('characters.0.maxHp', '5');
  const snapshots = app.singleton(createSnapshotStore);
  await snapshots.maintain();
  const copies = await snapshots.list(snapshots.get().snapshots[0].name, 'characters');
  const copy = copies.find(({ id }) => id === 'aria');
  expect([copy.maxHp, app.records.get('characters', 'aria').maxHp]).toEqual([52, 52]);
});
