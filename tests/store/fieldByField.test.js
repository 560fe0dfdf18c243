import fc from 'fast-check';
import { patch, remove } from '../../app/rules/records/changes';
import { withValue } from '../../app/rules/records/formValues';
import { currentState } from '../../app/services/backup/state';
import { bossForm } from '../../app/services/kinds/boss';
import { noteForm } from '../../app/services/kinds/note';
import { blankCharacter, partyForm } from '../../app/services/kinds/party';
import { openEditor } from '../../app/store/editorStore';
import { createUnsavedWorkStore } from '../../app/store/unsavedWorkStore';
import { add } from '../support/builders';
import { appendToTonightsNote } from '../support/notes';
import { createTestApp } from '../support/testApp';

let app;
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  app = await createTestApp();
});
afterEach(() => jest.useRealTimers());

const pause = (ms = 500) => jest.advanceTimersByTimeAsync(ms);

function screenOn(form, target) {
  const editor = openEditor(app, form, target);
  const put = (path, value) => editor.set(withValue(editor.get().values, path, value));
  return { ...editor, put, close: editor.attach() };
}

async function partyOfTwo() {
  const { id } = await add(app, 'parties');
  await add(app, 'characters', { id: 'aria', partyId: id, name: 'Aria', maxHp: 52, order: 0 });
  await add(app, 'characters', { id: 'brom', partyId: id, name: 'Brom', maxHp: 40, order: 1 });
  return { id };
}
const maxHps = () => Object.fromEntries(app.records.all('characters').map((row) => [row.name, row.maxHp]));

async function tonightsNote() {
  const { id: campaignId } = await add(app, 'campaigns');
  await appendToTonightsNote(app, campaignId, 'First');
  return { id: app.records.children('notes', campaignId)[0].id, campaignId };
}

describe('a half-typed row', () => {
  async function typed() {
    const party = await partyOfTwo();
    const editor = screenOn(partyForm, party);
    const [aria] = editor.get().values.characters;
    const characters = [
      { ...blankCharacter('edda'), name: 'Edda' },
      { ...aria, maxHp: '60' },
    ];
    editor.set({ ...editor.get().values, characters, removed: ['brom'] });
    await editor.close();
    app = await app.restart();
    return screenOn(partyForm, party);
  }

  test('holds back only itself, and is there after a restart', async () => {
    const editor = await typed();
    expect(maxHps()).toEqual({ Aria: 60 });
    expect(Object.keys(editor.get().errors)).toEqual(['characters.0.ac', 'characters.0.maxHp']);
    expect(await editor.finish()).toBe(true);
  });

  test('is all that Discard drops', async () => {
    const editor = await typed();
    editor.put('name', 'Renamed');
    await editor.discardDraft();
    expect(editor.get().values).toMatchObject({
      name: 'Renamed',
      characters: [{ name: 'Aria', maxHp: '60' }],
    });
    expect(app.records.all('drafts')).toEqual([]);
  });

  test('does not undo what changes elsewhere while it waits', async () => {
    await (await typed()).close();
    const { partyId } = app.records.get('characters', 'aria');
    await app.records.commit([patch('characters', 'aria', { maxHp: 66 })]);
    await add(app, 'characters', { partyId, name: 'Cade', maxHp: 9, order: 5 });
    const editor = screenOn(partyForm, { id: partyId });
    editor.put('characters.0.ac', '14');
    editor.put('characters.0.maxHp', '30');
    await editor.close();
    expect(maxHps()).toEqual({ Aria: 66, Cade: 9, Edda: 30 });
  });
});

describe('a number', () => {
  const MAX_HP = 'characters.0.maxHp';

  test.each([
    ['slowly', () => pause()],
    ['with a trip to another app', () => app.records.flush()],
  ])('that is erased %s keeps its stored value', async (_, between) => {
    const editor = screenOn(partyForm, await partyOfTwo());
    editor.type(MAX_HP, '5');
    await between();
    editor.type(MAX_HP, '');
    await between();
    await editor.close();
    expect(maxHps()).toEqual({ Aria: 52, Brom: 40 });
    expect(app.records.all('drafts')).toEqual([]);
  });

  test('is stored when it is finished, and survives a crash before that', async () => {
    const party = await partyOfTwo();
    const editor = screenOn(partyForm, party);
    editor.type(MAX_HP, '58');
    await pause();
    expect(maxHps().Aria).toBe(52);
    expect(openEditor(await app.restart(), partyForm, party).get().values.characters[0].maxHp).toBe('58');
    await editor.finishField();
    expect(maxHps().Aria).toBe(58);
    expect(app.records.all('drafts')).toEqual([]);
  });
});

test('a new record is made as soon as it has a name, whatever else is wrong', async () => {
  const editor = screenOn(bossForm, {});
  editor.put('hp', 'lots');
  editor.put('name', 'Warden');
  await editor.close();
  expect(app.records.get('bosses', editor.id)).toMatchObject({ name: 'Warden', hp: 0 });
  expect(screenOn(bossForm, {}).get().values.name).toBe('');
  expect(screenOn(bossForm, { id: editor.id }).get().values.hp).toBe('lots');
});

describe('typing that a full disk refused', () => {
  async function stranded() {
    const note = await tonightsNote();
    const editor = screenOn(noteForm, note);
    app.disk.full = true;
    editor.put('keyEvents', 'First, and more');
    await editor.close();
    app.disk.full = false;
    return { note, warning: app.singleton(createUnsavedWorkStore).get };
  }

  test('is in the next export', async () => {
    const { warning } = await stranded();
    expect(warning()).toMatch(/out of space/);
    expect((await currentState(app)).data.notes).toMatchObject([{ keyEvents: 'First, and more' }]);
    expect(warning()).toBeNull();
  });

  test('is retried until it lands, around text that was added meanwhile', async () => {
    const stop = app.singleton(createUnsavedWorkStore).startRetrying();
    const { note, warning } = await stranded();
    await app.records.commit([patch('notes', note.id, { keyEvents: 'First\n\nA fight', plans: 'Sail' })]);
    app.disk.full = true;
    await pause(20_000);
    expect(warning()).toMatch(/out of space/);
    app.disk.full = false;
    await pause(6000);
    expect(app.records.get('notes', note.id)).toMatchObject({
      keyEvents: 'First, and more\n\nA fight',
      plans: 'Sail',
    });
    expect(warning()).toBeNull();
    stop();
  });

  test('revives no deleted record', async () => {
    const { note, warning } = await stranded();
    await app.records.commit([remove('notes', note.id)]);
    await app.records.flush();
    expect(await app.repository.list('notes')).toEqual([]);
    expect(warning()).toBeNull();
  });
});

test('each field ends as the last valid value that it was given, here or elsewhere', async () => {
  const FIELDS = ['ac', 'hp', 'saveDc'];
  const step = fc.record({
    act: fc.constantFrom('type', 'type', 'spoil', 'elsewhere', 'reopen', 'restart', 'fullDisk'),
    field: fc.constantFrom(...FIELDS),
    number: fc.integer({ min: 1, max: 30 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 14 }), async (steps) => {
      app = await createTestApp();
      const expected = { ac: 35, hp: 35, saveDc: 35 };
      const { id } = await add(app, 'bosses', expected);
      let editor = screenOn(bossForm, { id });
      for (const { act, field, number } of steps) {
        if (act === 'elsewhere') await app.records.commit([patch('bosses', id, { [field]: number })]);
        if (act === 'spoil') editor.type(field, `${number}x`);
        app.disk.full = act === 'fullDisk';
        if (act === 'type' || act === 'fullDisk') editor.type(field, String(number));
        await pause();
        await editor.finishField();
        app.disk.full = false;
        await app.records.flush();
        if (['type', 'fullDisk', 'elsewhere'].includes(act)) expected[field] = number;
        if (act === 'reopen' || act === 'restart') {
          await editor.close();
          if (act === 'restart') app = await app.restart();
          await app.records.loadWhole('bosses', [id]);
          editor = screenOn(bossForm, { id });
        }
        expect(app.records.get('bosses', id)).toMatchObject(expected);
      }
    }),
    { numRuns: 60 },
  );
});
