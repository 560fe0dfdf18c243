import { pick } from '../../app/rules/equal';
import { indexFieldsOf } from '../../app/rules/kinds';
import { patch, save } from '../../app/rules/records/changes';
import { hubContents, lazyIndex, loadHub, loadSearchText } from '../../app/services/campaigns/hub';
import { search } from '../../app/rules/search/search';
import { addLinks } from '../../app/services/links';
import { deleteRecord } from '../../app/services/records';
import { add } from '../support/builders';
import { fixtureMonsters } from '../support/content/fixtureContent';
import { createSqliteApp } from '../support/testApp';

let app, db, boss, item;
beforeEach(async () => {
  app = await createSqliteApp();
  db = app.db;
  boss = await add(app, 'bosses', {
    crOverride: '6',
    actions: [{ name: 'Glaive', text: 'It rings like ice.' }],
  });
  item = await add(app, 'customItems', { attunement: true, description: 'One crossing.' });
  app = await app.restart();
});

test('bundled and own entries are listed, found and loaded alike', async () => {
  const { library } = app;
  expect(await library.load('monster', boss.id)).toMatchObject({
    cr: '6',
    sections: { actions: boss.actions },
  });
  expect(await library.load('item', item.id)).toMatchObject({ description: 'One crossing.', custom: true });
  expect(await library.load('monster', 'srd-2014:goblin')).toHaveProperty('sections.actions');
  expect(await library.load('monster', item.id)).toBeUndefined();

  await library.loadList('monster');
  expect(library.list('monster')).toHaveLength(fixtureMonsters.length + 1);
  expect(library.list('monster')).toBe(library.list('monster'));
  expect(library.list('monster')).toContain(library.find('monster', boss.id));

  await app.records.commit([patch('bosses', boss.id, { name: 'Thaw Warden' })]);
  expect(library.list('monster').filter((row) => row.custom)).toMatchObject([
    { name: 'Thaw Warden', xp: 2300 },
  ]);
  await deleteRecord(app, 'boss', boss.id);
  expect([library.find('monster', boss.id), await library.load('monster', boss.id)]).toEqual([
    undefined,
    undefined,
  ]);
});

test('start-up reads no record of a large kind, and a list reads only index fields', async () => {
  expect(app.records.find('bosses', boss.id)).toBeUndefined();
  expect(await app.records.loadIndex('customItems')).toEqual([pick(item, indexFieldsOf('customItems'))]);
  expect(app.records.get('customItems', item.id)).toBeUndefined();
});

test('start-up asks the same of the database, and reads as many rows, with 200 more boss cards', async () => {
  async function startUpReads() {
    const reads = jest.spyOn(db, 'getAllAsync');
    await app.restart();
    const rows = await Promise.all(reads.mock.results.map(({ value }) => value));
    const asked = reads.mock.calls.map(([sql], at) => [sql, rows[at].length]);
    reads.mockRestore();
    return asked;
  }
  const before = await startUpReads();
  await app.records.commit(Array.from({ length: 200 }, (_, at) => save('bosses', { ...boss, id: `b${at}` })));
  expect(await startUpReads()).toEqual(before);
  expect([before.length > 0, before.filter(([sql]) => sql.includes('bosses'))]).toEqual([true, []]);
});

test('the index row of whatever a record refers to is in memory, after a write and after a restart', async () => {
  await add(app, 'groups', { bosses: [{ bossId: boss.id, qty: 1 }] });
  for (const { records } of [app, await app.restart()]) {
    expect(records.find('bosses', boss.id)).toEqual(pick(boss, indexFieldsOf('bosses')));
  }
});

test('a search of the hub covers the text that is not in the index', async () => {
  const { id: campaignId } = await add(app, 'campaigns');
  await addLinks(app, [campaignId], 'boss', [boss.id]);
  await loadHub(app, campaignId);
  const entries = hubContents(app, campaignId).entries.boss;
  await loadSearchText(app, entries);
  expect(search(lazyIndex(app, entries)(), 'rings').found).toHaveLength(1);
});
