import { inSeatOrder } from '../../app/rules/party';
import { remove } from '../../app/rules/records/changes';
import { deleteCampaign } from '../../app/services/campaigns';
import { discardDraft } from '../../app/services/editing';
import { listDeleted, readDeleted } from '../../app/services/history/deleted';
import { emptyDeleted, tidyHistory } from '../../app/services/history/tidying';
import { RECORD_TYPES } from '../../app/services/kinds';
import { partyForm } from '../../app/services/kinds/party';
import { unlink } from '../../app/services/links';
import { deleteNote } from '../../app/services/notes';
import { deleteRecord } from '../../app/services/records';
import { takeBack } from '../../app/services/undo';
import { createEditor } from '../../app/store/editorStore';
import { deleteFight, startFight } from '../../app/store/fightActions';
import { createFightStore } from '../../app/store/fightStore';
import { createImportStore } from '../../app/store/importStore';
import { createSnapshotStore } from '../../app/store/snapshotStore';
import { createClock, dataOf, importFile } from '../support/backupApp';
import { add } from '../support/builders';
import { DAY, deletedTitles, earlierValues, edit, restore } from '../support/history';
import { createSqliteApp } from '../support/testApp';

let app, clock, campaignId;
beforeEach(async () => {
  clock = createClock();
  app = await createSqliteApp(undefined, { now: clock.now });
  campaignId = (await add(app, 'campaigns')).id;
});

const link = (entityType, { id }, fields) =>
  add(app, 'links', { campaignId, entityType, entityId: id, ...fields });
const bossesIn = ({ id }) => app.records.get('groups', id).bosses.map(({ bossId }) => bossId);
const members = (...bosses) => bosses.map(({ id }) => ({ bossId: id, qty: 1 }));

async function fightUnderWay() {
  const party = await add(app, 'parties');
  await add(app, 'characters', { partyId: party.id });
  await link('party', party);
  await startFight(app, { campaignId, bossId: (await add(app, 'bosses')).id });
  const store = app.singleton(createFightStore);
  store.dispatch({ type: 'beginCombat' });
  await store.idle();
  return store;
}

test.each(Object.values(RECORD_TYPES).filter(({ inHub }) => inHub))(
  'a deleted $type comes back exactly, with its link',
  async ({ type, collection, parent }) => {
    const record = await add(app, collection, parent && { campaignId });
    if (!parent) await link(type, record, { remark: 'Private' });
    const before = await dataOf(app);
    await app.records.commit([remove(collection, record.id)]);
    app = await app.restart();
    await restore(app, record.name ?? record.title);
    expect([await dataOf(app), await deletedTitles(app)]).toEqual([before, []]);
  },
);

test('a campaign deleted in mid-fight gets its fight back, as that now stands', async () => {
  const store = await fightUnderWay();
  await add(app, 'notes', { campaignId });
  await deleteCampaign(app, campaignId);
  for (let turn = 0; turn < 4; turn += 1) store.dispatch({ type: 'nextTurn' });
  expect(await listDeleted(app)).toMatchObject([{ detail: 'Campaign with 1 link, 1 note' }]);
  await restore(app, 'Frost Crown');
  expect(app.records.all('encounters')).toMatchObject([{ campaignId, round: 3 }]);
  store.dispatch({ type: 'nextTurn' });
  await store.idle();
  expect(app.records.all('encounters')).toMatchObject([{ campaignId, round: 3, turnIndex: 1 }]);
});

test('from a snapshot too, it gets its fight back as that now stands', async () => {
  const store = await fightUnderWay();
  const snapshots = app.singleton(createSnapshotStore);
  const name = await snapshots.take('campaign delete');
  await deleteCampaign(app, campaignId);
  for (let turn = 0; turn < 4; turn += 1) store.dispatch({ type: 'nextTurn' });
  const imports = app.singleton(createImportStore);
  await imports.open(await snapshots.open(name), 'restore');
  await imports.apply();
  expect(app.records.all('encounters')).toMatchObject([{ campaignId, round: 3 }]);
  expect(await deletedTitles(app)).toEqual([]);
});

test('a tap in a fight asks nothing of History or Recently deleted', async () => {
  const store = await fightUnderWay();
  const prepare = jest.spyOn(app.db.raw, 'prepare');
  store.dispatch({ type: 'nextTurn' });
  store.undo();
  store.dispatch({ type: 'nextTurn' });
  await store.idle();
  const statements = prepare.mock.calls.map(([sql]) => sql).join();
  expect(statements).toMatch(/"encounters"/);
  expect(statements).not.toMatch(/"versions"|"deletions"/);
});

test('a deleted fight comes back with its combatants and its undo, and shows again', async () => {
  const store = await fightUnderWay();
  const before = store.fight();
  await deleteFight(app, before.encounter.id);
  expect(store.fight()).toBeUndefined();
  await restore(app, 'Frost Warden');
  expect(store.fight().combatants).toMatchObject(before.combatants);
  expect(store.undo().type).toBe('beginCombat');
});

test('a setup that the next Run replaces is not listed', async () => {
  await startFight(app, {});
  await startFight(app, {});
  await app.records.flush();
  expect([app.records.all('encounters').length, await deletedTitles(app)]).toEqual([1, []]);
});

test('a boss returns to its place in a group that has changed since', async () => {
  const [first, boss, third, added] = await Promise.all(
    ['A', 'B', 'C', 'D'].map((name) => add(app, 'bosses', { name })),
  );
  const group = await add(app, 'groups', { bosses: members(first, boss, third) });
  await deleteRecord(app, 'boss', boss.id);
  await edit(app, 'groups', group.id, { name: 'Later', bosses: members(first, third, added) });
  await restore(app, 'B');
  expect(bossesIn(group)).toEqual([first.id, boss.id, third.id, added.id]);
  expect(app.records.get('groups', group.id).name).toBe('Later');
});

test('a boss that comes back from a snapshot returns to its group too', async () => {
  const boss = await add(app, 'bosses');
  const group = await add(app, 'groups', { bosses: members(boss) });
  const [snapshots, imports] = [createSnapshotStore, createImportStore].map((make) => app.singleton(make));
  const name = await snapshots.take('manual');
  await deleteRecord(app, 'boss', boss.id);
  await imports.open(await snapshots.open(name), 'restore');
  await imports.apply();
  expect([bossesIn(group), await deletedTitles(app)]).toEqual([[boss.id], []]);
});

const ORDERS = ['012', '021', '102', '120', '201', '210'];

test.each(ORDERS)(
  'a campaign, a group and its boss deleted in order %s come back together in any order',
  async (deleting) => {
    const boss = await add(app, 'bosses');
    const group = await add(app, 'groups', { bosses: members(boss) });
    const links = [await link('boss', boss, { remark: 'Secret' }), await link('group', group)];
    const things = [
      ['campaigns', campaignId, 'Frost Crown'],
      ['groups', group.id, group.name],
      ['bosses', boss.id, boss.name],
    ];
    for (const restoring of ORDERS) {
      for (const at of deleting) await app.records.commit([remove(...things[at])]);
      for (const at of restoring) await restore(app, things[at][2]);
      expect(new Set(app.records.all('links'))).toEqual(new Set(links));
      expect([bossesIn(group), await deletedTitles(app)]).toEqual([[boss.id], []]);
    }
  },
);

test('restoring a note brings back its deleted campaign', async () => {
  const note = await add(app, 'notes', { campaignId });
  await deleteNote(app, note);
  await deleteCampaign(app, campaignId);
  expect((await listDeleted(app))[1].detail).toBe('Note in Frost Crown');
  await restore(app, note.title);
  expect(await app.records.load('notes', campaignId)).toEqual([note]);
});

test('a note whose campaign is gone for good is refused, and can still be read', async () => {
  await deleteNote(app, await add(app, 'notes', { campaignId, summary: 'It fell.' }));
  await app.singleton(createImportStore).deleteAll();
  await expect(restore(app, 'The Broken Bridge')).rejects.toThrow('Its campaign is gone for good');
  const [{ id }] = await listDeleted(app);
  expect(await readDeleted(app, id)).toContainEqual({ label: 'Summary', text: 'It fell.' });
});

test('two characters deleted in their editor each return to their seat, and the open editor keeps them', async () => {
  const party = await add(app, 'parties');
  for (const [order, name] of ['Aria', 'Borin', 'Cael', 'Dara'].entries()) {
    await add(app, 'characters', { partyId: party.id, name, order });
  }
  const editor = createEditor(app, partyForm, { id: party.id });
  editor.attach();
  for (const name of ['Borin', 'Cael']) {
    const { characters, removed, ...rest } = editor.get().values;
    const row = characters.find((one) => one.name === name);
    editor.set({
      ...rest,
      characters: characters.filter((one) => one !== row),
      removed: [...removed, row.id],
    });
    await editor.flush();
  }
  for (const name of await deletedTitles(app)) await restore(app, name);
  editor.set({ ...editor.get().values, name: 'Renamed' });
  await editor.flush();
  const names = inSeatOrder(app.records.children('characters', party.id)).map(({ name }) => name);
  expect(names).toEqual(['Aria', 'Borin', 'Cael', 'Dara']);
});

test('discarded drafts are kept, and restoring one keeps the draft that it displaces', async () => {
  const id = `bosses:new:${campaignId}`;
  await add(app, 'drafts', { id, values: { name: 'First', hp: 'x' } });
  await discardDraft(app, id);
  await add(app, 'drafts', { id, values: { name: 'Second', hp: 'y' } });
  expect(await listDeleted(app)).toMatchObject([{ title: 'First', detail: 'Unfinished boss' }]);
  await restore(app, 'First');
  expect([app.records.get('drafts', id).values.name, await deletedTitles(app)]).toEqual([
    'First',
    ['Second'],
  ]);
});

test('Undo takes a record out of the list', async () => {
  await link('boss', await add(app, 'bosses'));
  await takeBack(app, await deleteCampaign(app, campaignId));
  expect(await deletedTitles(app)).toEqual([]);
});

test('linking an item again keeps the remark that its old link had', async () => {
  const item = await add(app, 'customItems');
  await unlink(app, await link('item', item, { remark: 'It is cursed' }));
  expect(await listDeleted(app)).toMatchObject([
    { title: 'Ferry Token', detail: 'Unlinked from Frost Crown' },
  ]);
  await link('item', item);
  expect(await earlierValues(app, 'campaigns', campaignId, 'remark')).toEqual(['It is cursed']);
});

test('what Replace all removes is kept, and so is what a deleted record held if an older copy returns', async () => {
  const note = await add(app, 'notes', { campaignId, summary: 'Old' });
  const file = await dataOf(app);
  await edit(app, 'notes', note.id, { summary: 'Written since' });
  await add(app, 'notes', { campaignId, title: 'Only here' });
  await deleteCampaign(app, campaignId);
  await add(app, 'bosses');
  await importFile(app, file, 'replace');
  expect((await deletedTitles(app)).sort()).toEqual(['Frost Warden', 'Only here']);
  expect(await earlierValues(app, 'notes', note.id, 'summary')).toContain('Written since');
});

test('emptying it erases the history of what it held, and no other', async () => {
  const note = await add(app, 'notes', { campaignId, summary: 'A secret of some length' });
  await edit(app, 'notes', note.id, { summary: '' });
  await edit(app, 'campaigns', campaignId, { name: 'Salt Road' });
  await deleteNote(app, note);
  await emptyDeleted(app);
  expect(await deletedTitles(app)).toEqual([]);
  expect(await app.repository.list('versions')).toMatchObject([{ values: { name: 'Frost Crown' } }]);
});

test('a deletion stays for 90 days, whatever a wrong clock says meanwhile', async () => {
  const visit = (days) => {
    clock.time += days * DAY;
    return tidyHistory(app);
  };
  await visit(0);
  await deleteCampaign(app, campaignId);
  await visit(365);
  await visit(-365);
  for (let week = 0; week < 12; week += 1) await visit(7);
  expect(await deletedTitles(app)).toEqual(['Frost Crown']);
  await visit(7);
  expect(await deletedTitles(app)).toEqual([]);
});
