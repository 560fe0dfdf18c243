import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describeCounts } from '../../app/rules/backup/format';
import { readSnapshotName } from '../../app/rules/backup/snapshots';
import { keyOf } from '../../app/rules/kinds';
import { sortBy } from '../../app/rules/text';
import { prepareExport } from '../../app/services/backup/exporting';
import { openBackup } from '../../app/services/backup/reading';
import { newestGoodSnapshot } from '../../app/services/backup/recovery';
import { bossForm } from '../../app/services/kinds/boss';
import { noteForm } from '../../app/services/kinds/note';
import { partyForm } from '../../app/services/kinds/party';
import { createEditor } from '../../app/store/editorStore';
import { undoEnd } from '../../app/store/fightActions';
import { createFightStore } from '../../app/store/fightStore';
import { dataOf, importFile, jsonOf } from '../support/backupApp';
import { atEachWrite } from '../support/failingPhone';
import { createSqliteApp, createTestApp } from '../support/testApp';

const FOLDER = join(process.cwd(), 'tests/released/schema-1');
const read = (name) => new Uint8Array(readFileSync(join(FOLDER, name)));
const SNAPSHOT = readdirSync(FOLDER).find(readSnapshotName);
const database = gunzipSync(read('toolkit.db.gz'));
const released = JSON.parse(readFileSync(join(FOLDER, 'export.json'), 'utf8')).data;
const states = JSON.parse(gunzipSync(read('fight-states.json.gz')));

/** Fields that a later version reshaped, by collection. The tests below check what became of each. */
const RESHAPED = { encounters: ['manualOrder'], combatants: ['timers', 'savesDue', 'marks'] };

const withoutReshaped = (collection, record) =>
  Object.fromEntries(Object.entries(record).filter(([field]) => !RESHAPED[collection]?.includes(field)));

const inKeyOrder = (collection, records) => sortBy(records, (record) => keyOf(collection, record));

function expectWhole(data) {
  for (const [name, stored] of Object.entries(released)) {
    if (name === 'settings') expect(data.settings).toMatchObject(withoutReshaped(name, stored));
    else
      expect(inKeyOrder(name, data[name])).toMatchObject(
        inKeyOrder(name, stored).map((record) => withoutReshaped(name, record)),
      );
  }
}

function expectState(fight, { encounter, combatants }) {
  expect(fight).toMatchObject({
    encounter: withoutReshaped('encounters', encounter),
    combatants: combatants.map((combatant) => withoutReshaped('combatants', combatant)),
  });
  const asTimer = ({ conditions: [condition], timer, save }) =>
    save
      ? { condition, kind: 'save', anchorId: null, edge: null, round: 0 }
      : timer && { condition, ...timer };
  for (const [at, { effects, marks }] of fight.combatants.entries()) {
    const old = combatants[at];
    expect(effects.flatMap((effect) => effect.conditions)).toEqual(old.conditions);
    expect(effects.map(asTimer).filter(Boolean)).toEqual(old.timers);
    expect(effects.filter(({ save }) => save?.dueRound).flatMap((due) => due.conditions)).toEqual(
      old.savesDue,
    );
    expect(marks.map(({ effect, ...mark }) => (effect ? [mark.tick, asTimer(effect)] : mark))).toEqual(
      old.marks
        .filter(({ kind }) => kind !== 'remind')
        .map((mark) => (mark.timer ? [mark.tick, mark.timer] : mark)),
    );
  }
}

async function fightStoreOf(app) {
  const store = app.singleton(createFightStore);
  await store.idle();
  return store;
}

describe('the database', () => {
  test('opens whole, and exports what the release exported', async () => {
    const app = await createSqliteApp(database);
    expectWhole(await dataOf(app));
    expectWhole(jsonOf(await prepareExport(app)).data);
  });

  test.each([
    ['without a restart', false],
    ['with a restart after each step', true],
  ])('has a fight that undoes and redoes exactly, %s', async (_, restarts) => {
    let app = await createSqliteApp(database);
    let store = await fightStoreOf(app);
    async function step(direction, to) {
      store[direction]();
      await store.idle();
      if (restarts) store = await fightStoreOf((app = await app.restart()));
      expectState(store.fight(), states[to]);
    }
    const aria = () => app.records.all('characters').find(({ name }) => name === 'Aria');

    expectState(store.fight(), states.at(-2));
    for (let at = states.length - 3; at >= 0; at -= 1) await step('undo', at);
    // The first step was a long rest.
    expect(aria().currentHp).toBe(20);
    for (let at = 1; at < states.length; at += 1) await step('redo', at);
    expect(store.get().failure).toBeNull();
  });

  test('has an ended fight that reopens, and undoes to its setup', async () => {
    const app = await createSqliteApp(database);
    await undoEnd(app, app.records.all('encounters').find(({ status }) => status === 'ended').id);
    const store = await fightStoreOf(app);
    const hp = () => Object.fromEntries(store.fight().combatants.map((row) => [row.name, row.hp]));
    expect(hp()).toMatchObject({ 'Goblin 1': 0, 'Goblin 2': 0 });
    while (store.undo());
    await store.idle();
    expect(hp()).toMatchObject({ Aria: 38, 'Goblin 1': 7, 'Goblin 2': 7 });
    expect((await fightStoreOf(await app.restart())).fight()).toEqual(store.fight());
  });

  test('has drafts that open in their editors as they were typed', async () => {
    const app = await createSqliteApp(database);
    const [{ id: campaignId }, [party], [note]] = [released.campaigns[0], released.parties, released.notes];
    await app.records.load('notes', campaignId);
    const typed = (form, id) => createEditor(app, form, { id, campaignId }).get().values;
    expect(typed(noteForm, note.id)).toMatchObject({
      sessionDate: '31 Febtober',
      summary: `${note.summary} The mule came close.`,
    });
    expect(typed(bossForm)).toMatchObject({ hp: '88', traits: [{ name: 'Undertow' }] });
    expect(typed(partyForm, party.id).characters.at(-1)).toMatchObject({ name: 'Edda', ac: '14', maxHp: '' });
  });

  test.each([
    ['fails', false],
    ['crashes', true],
  ])('stays whole if its migration %s at any write', (_, crash) =>
    atEachWrite(
      crash,
      async (phone) => () => phone.open(),
      async (phone) => {
        const app = await phone.open();
        expectWhole(await dataOf(app));
        expectWhole((await newestGoodSnapshot(app)).data);
      },
      database,
    ),
  );
});

describe.each([
  ['export', 'export.json'],
  ['snapshot', SNAPSHOT],
])('the %s', (_, name) => {
  test.each(['replace', 'merge'])('imports whole with %s', async (mode) => {
    const app = await createSqliteApp();
    await importFile(app, read(name), mode);
    const data = await dataOf(app);
    expectWhole(mode === 'merge' ? { ...data, settings: released.settings } : data);
    expectState((await fightStoreOf(app)).fight(), states.at(-2));
  });
});

test('the snapshot has its drafts, and its name still gives its counts', async () => {
  expect((await openBackup(await createTestApp(), read(SNAPSHOT))).drafts).toHaveLength(3);
  expect(describeCounts(readSnapshotName(SNAPSHOT).counts).replaceAll('\u00a0', ' ')).toBe(
    '2 campaigns · 1 party · 2 groups · 1 boss · 2 notes · 1 item · 2 fights',
  );
});
