import { toggled } from '../../../app/rules/backup/choices';
import { filterEntries } from '../../../app/rules/browse/entries';
import { facetsOf } from '../../../app/rules/browse/facets';
import { prepareCampaignExport } from '../../../app/services/backup/campaignExport';
import { missingBooks, removeBook, setBookHidden, sweepBooks } from '../../../app/services/books';
import { browseEntries, sourceOf } from '../../../app/services/browse';
import { recruit } from '../../../app/services/fights/recruiting';
import { assessGroup } from '../../../app/services/groups';
import { addLinks } from '../../../app/services/links';
import { takeBack } from '../../../app/services/undo';
import { createProgressStore } from '../../../app/store/progressStore';
import { dataOf, importFile, jsonOf, preview } from '../../support/backupApp';
import { bringIn, choose, listed, previewOf } from '../../support/bringIn/bringing';
import { namesOf } from '../../support/bringIn/reading';
import { initiativeBlock, largeCompendium } from '../../support/bringIn/samples';
import { add } from '../../support/builders';
import { createSqliteApp, createTestApp } from '../../support/testApp';

const BOOK = { 'Burrows.xml': largeCompendium(199) };

const fromBooks = async (app, type = 'monster') => (await listed(app, type)).filter((row) => row.bookName);
const bookFiles = (app) => [...app.files.stored.keys()].filter((path) => path.startsWith('books/'));
const rosterOf = (app) =>
  assessGroup(app, app.records.all('groups')[0], {}).members.map(({ name, xp }) => `${name}, ${xp} XP`);

async function missingOn(app) {
  await app.library.books.loadHere();
  return namesOf(missingBooks(app));
}

/** A phone with the book, a group that uses one of its monsters and a campaign that links its item. */
async function phoneUsingBook() {
  const app = await createSqliteApp();
  await bringIn(app, BOOK);
  await add(app, 'groups', { entries: [{ monsterId: (await fromBooks(app))[70].id, qty: 2 }] });
  await addLinks(app, [(await add(app, 'campaigns')).id], 'item', [(await fromBooks(app, 'item'))[0].id]);
  return app;
}

test('200 entries are cards, and 201 are a book that is listed, loaded and kept out of the database', async () => {
  const small = await createTestApp();
  expect((await bringIn(small, { 'a.xml': largeCompendium(198) })).added).toBe(
    '198 monsters, 1 item and 1 spell',
  );

  const first = await createSqliteApp();
  expect((await bringIn(first, BOOK)).added).toBe('1 book');
  const app = await first.restart();
  const rows = await fromBooks(app);
  const wholes = await Promise.all(rows.map(({ id }) => app.library.load('monster', id)));
  expect(namesOf(wholes)).toEqual(Array.from({ length: 199 }, (_, at) => `Burrow Pup ${at + 1}`));
  expect(wholes[198]).toMatchObject({ ...rows[198], cr: '1/4', sections: { actions: [{ name: 'Nip' }] } });
  expect([rows[0].custom, sourceOf(app, rows[0]).title]).toEqual([undefined, 'Burrows']);
  expect(await fromBooks(app, 'spell')).toMatchObject([
    { name: 'Rime Lance', edition: '2024', level: 2, classes: ['Wizard', 'Druid'] },
  ]);
  expect(JSON.stringify(await dataOf(app))).not.toContain('Burrow Pup');
});

test('start-up reads no file of a book, yet knows what a group uses', async () => {
  const before = await phoneUsingBook();
  const reads = ['read', 'list'].map((method) => jest.spyOn(before.files, method));
  expect(rosterOf(await before.restart())).toEqual(['Burrow Pup 71, 50 XP']);
  for (const read of reads) expect(read).not.toHaveBeenCalled();
});

test('a backup holds only what is used, which fights on a new phone, and the book is named until it is back', async () => {
  const data = await dataOf(await phoneUsingBook());
  expect(namesOf(data.bookEntries)).toEqual(['Burrow Pup 71', 'Lantern of Lies']);
  const app = await createSqliteApp();
  await importFile(app, data, 'merge');
  const { recruits } = await recruit(app, { groupId: data.groups[0].id }, '2024');
  expect(recruits).toMatchObject([{ maxHp: 9 }, { maxHp: 9 }]);
  expect(await app.library.load('item', data.links[0].entityId)).toMatchObject({ name: 'Lantern of Lies' });
  expect([await missingOn(app), await fromBooks(app)]).toEqual([['Burrows'], []]);

  await bringIn(app, { 'Burrows (1).xml': BOOK['Burrows.xml'] });
  expect([await missingOn(app), namesOf(app.records.all('books'))]).toEqual([[], ['Burrows']]);
  expect((await fromBooks(app))[70].id).toBe(data.groups[0].entries[0].monsterId);
});

test('ticking only a group in a merge brings the entries that it uses', async () => {
  const data = await dataOf(await phoneUsingBook());
  const app = await createTestApp();
  const imports = await preview(app, data);
  imports.choose(toggled(new Set(), imports.get().plan.rows.get(`groups:${data.groups[0].id}`)));
  await imports.apply();
  expect(rosterOf(app)).toEqual(['Burrow Pup 71, 50 XP']);
});

test('a campaign’s export takes along the entries that it uses, and no others', async () => {
  const app = await phoneUsingBook();
  const { data } = jsonOf(await prepareCampaignExport(app, app.records.all('campaigns')[0].id));
  expect(namesOf(data.bookEntries)).toEqual(['Lantern of Lies']);
});

test('a book is removed whole, with Undo, and its files go once it has left Recently deleted', async () => {
  const app = await phoneUsingBook();
  const [{ id }] = app.records.all('books');
  await takeBack(app, await removeBook(app, id));
  await sweepBooks(await app.restart());
  expect(await fromBooks(await app.restart())).toHaveLength(199);

  await removeBook(app, id);
  await sweepBooks(await app.restart());
  expect(bookFiles(app)).not.toEqual([]);
  await app.repository.transaction((tx) => tx.clear('deletions'));
  const later = await app.restart();
  await sweepBooks(later);
  expect([await fromBooks(later), bookFiles(later), rosterOf(later)]).toEqual([
    [],
    [],
    ['Burrow Pup 71, 50 XP'],
  ]);
});

test('a book that Replace all dropped keeps its files while that can be undone', async () => {
  const app = await phoneUsingBook();
  const files = bookFiles(app);
  await importFile(app, {}, 'replace');
  await sweepBooks(await app.restart());
  expect([await fromBooks(app), bookFiles(app)]).toEqual([[], files]);
});

test('the same file adds nothing, a newer one replaces it, and neither a namesake nor an overlap is lost or doubled', async () => {
  const app = await createTestApp();
  await bringIn(app, BOOK);
  expect(Object.keys(previewOf(await choose(app, BOOK)))).toEqual(['Already here']);
  await bringIn(app, { 'Burrows.xml': largeCompendium(205) });
  expect(app.records.all('books')).toMatchObject([{ name: 'Burrows', monsters: 205 }]);
  await bringIn(app, { 'Burrows.xml': largeCompendium(200).replace(/Pup|Lance|Lies/g, 'Mole') });
  await bringIn(app, { 'All.xml': largeCompendium(210) });
  expect(namesOf(app.records.all('books'))).toEqual(['Burrows', 'Burrows (2)', 'All']);
  expect(await fromBooks(app)).toHaveLength(410);
});

test('a file that only shares a book’s name and a few entries does not replace it, and a replaced one can be restored', async () => {
  const app = await createTestApp();
  await bringIn(app, BOOK);
  await bringIn(app, { 'Burrows.xml': largeCompendium(200).replaceAll('Pup', 'Mole') });
  expect(namesOf(app.records.all('books'))).toEqual(['Burrows', 'Burrows (2)']);
  await bringIn(app, { 'Burrows.xml': BOOK['Burrows.xml'].replaceAll('<ac>', '<ac>2') });
  expect(app.records.all('books')).toHaveLength(2);
  expect(await app.records.read((tx) => tx.index('deletions'))).toMatchObject([{ collection: 'books' }]);
});

test('an entry that two books share is under each in the Source filter, and outlives either', async () => {
  const app = await createTestApp();
  await bringIn(app, BOOK);
  await bringIn(app, { 'All.xml': largeCompendium(210) });
  const [first, second] = app.records.all('books').map(({ id }) => id);
  await app.library.loadList('monster');
  const countIn = (id) =>
    filterEntries(browseEntries(app, 'monster', '2024'), facetsOf('monster', []), { source: [id] }).length;
  expect([countIn(first), countIn(second)]).toEqual([199, 210]);
  await removeBook(app, first);
  const rows = await fromBooks(app);
  expect([rows.length, await app.library.load('monster', rows[0].id)]).toMatchObject([
    210,
    { bookName: 'All' },
  ]);
});

test('an encounter in a large export uses the book’s monster, with a copy for backups', async () => {
  const app = await createTestApp();
  const blocks = Array.from({ length: 201 }, (_, at) => [
    `Creatures.${at}`,
    initiativeBlock({ Name: `Hound ${at}` }),
  ]);
  const encounter = { Name: 'Quarry', Combatants: [{ StatBlock: blocks[7][1] }] };
  await bringIn(app, {
    'a.json': JSON.stringify({ ...Object.fromEntries(blocks), 'SavedEncounters.q': encounter }),
  });
  const { bosses, bookEntries } = await dataOf(app);
  expect([bosses, namesOf(bookEntries), rosterOf(await app.restart())]).toEqual([
    [],
    ['Hound 7'],
    ['Hound 7, 100 XP'],
  ]);
});

describe('nothing is left of a book', () => {
  const cancelAt = (app, title) => {
    const progress = app.singleton(createProgressStore);
    return progress.subscribe(
      () => progress.get()?.title === title && progress.get().percent > 0 && progress.get().cancel(),
    );
  };

  test('when reading is cancelled', async () => {
    const app = await createTestApp();
    cancelAt(app, 'Reading');
    expect((await choose(app, BOOK)).get()).toMatchObject({ plan: null, failure: null });
  });

  test.each([
    ['adding is cancelled', (app) => cancelAt(app, 'Adding'), null],
    ['the disk fills', (app) => (app.files.full = true), { text: expect.stringMatching(/out of space/) }],
  ])('when %s', async (_, arrange, failure) => {
    const app = await createTestApp();
    const store = await choose(app, BOOK);
    arrange(app);
    await store.add();
    expect(store.get()).toMatchObject({ failure });
    expect([bookFiles(app), app.records.all('books')]).toEqual([[], []]);
  });
});

test('a damaged book leaves the bundled lists working, and can be brought in again', async () => {
  const first = await createTestApp();
  await bringIn(first, BOOK);
  first.files.stored.set(
    bookFiles(first).find((path) => path.endsWith('.monster')),
    new Uint8Array(3),
  );
  const app = await first.restart();
  expect(namesOf(await listed(app, 'monster'))).toContain('Goblin');
  expect(await missingOn(app)).toEqual(['Burrows']);
  await bringIn(app, BOOK);
  expect(await fromBooks(app)).toHaveLength(199);
});

test('a hidden book leaves the lists, its counterparts stay, and groups keep its monsters', async () => {
  const app = await phoneUsingBook();
  const shown = async () =>
    (await app.library.loadList('monster')) && browseEntries(app, 'monster', '2014').map(({ row }) => row.id);
  const before = await shown();
  const keys = ['srd-2014', 'tob2', app.records.all('books')[0].id];
  for (const key of keys) await setBookHidden(app, key, true);
  expect(await shown()).toEqual([
    'srd-2024:adult-red-dragon',
    'srd-2024:goblin-warrior',
    'srd-2024:lamplighter',
  ]);
  expect([rosterOf(app), app.library.find('monster', 'tob2:barrow-queen').name]).toEqual([
    ['Burrow Pup 71, 50 XP'],
    'Barrow Queen',
  ]);
  for (const key of keys) await setBookHidden(app, key, false);
  expect(await shown()).toEqual(before);
});
