import { linksIn } from '../../../app/rules/notes/links';
import { aboutOf, otherNamesOf } from '../../../app/rules/notes/names/directory';
import { tableOf } from '../../../app/rules/notes/names/matching';
import { firstMentions } from '../../../app/rules/notes/names/mentions';
import { prepareExport } from '../../../app/services/backup/exporting';
import { planStart } from '../../../app/services/fights/lifecycle';
import { directoryOf, loadNames } from '../../../app/services/notes/names';
import {
  createPage,
  deletePage,
  mergePages,
  renamePage,
  setStatBlock,
  storePage,
} from '../../../app/services/notes/pages';
import { deleteRecord } from '../../../app/services/records';
import { loadEverything, searchEverything, searchSections } from '../../../app/services/search';
import { takeBack } from '../../../app/services/undo';
import { patch } from '../../../app/rules/records/changes';
import { importFile } from '../../support/backupApp';
import { add } from '../../support/builders';
import { createSqliteApp } from '../../support/testApp';

let app, id;
const directory = (phone = app) => directoryOf(phone, id);
const names = (phone) =>
  directory(phone)
    .pages.map(({ name }) => name)
    .sort();
const pageOf = (name) => directory().pages.find((page) => page.name === name);
const linesAbout = (name) =>
  firstMentions(pageOf(name), directory()).mentions.map(
    ({ pieces, secret }) =>
      (secret ? '(secret) ' : '') + pieces.map(({ text, hit }) => (hit ? `[${text}]` : text)).join(''),
  );

/** Notes on successive days. */
async function write(...notes) {
  for (const [at, fields] of notes.entries()) {
    await add(app, 'notes', { campaignId: id, sessionDate: `2026-12-1${at}`, ...fields });
  }
  await loadNames(app, id);
}

beforeEach(async () => {
  app = await createSqliteApp();
  ({ id } = await add(app, 'campaigns'));
});

test('a name leads to its own lines, and to no look-alike', async () => {
  await write(
    { npcs: 'Ros, Will, Jan\nCaptain Ysolde\nGrell (innkeeper)\nDon\n太郎' },
    { summary: 'Ross said we will leave on 3 Jan, or Jan 5th.\nWill they? Don’t ask.' },
    {
      summary: '- **Ros’s** boat sank\nWe gave Jan 5 gp, and Will the rest.',
      plans: 'Ysolde returns. GM: grell lied',
    },
    { keyEvents: '彼らは太郎に会った' },
  );
  expect(Object.fromEntries(names().map((name) => [name, linesAbout(name)]))).toEqual({
    Ros: ['[Ros]’s boat sank', 'Listed'],
    Will: ['We gave Jan 5 gp, and [Will] the rest.', 'Listed'],
    Jan: ['We gave [Jan] 5 gp, and Will the rest.', 'Listed'],
    'Captain Ysolde': ['[Ysolde] returns.', 'Listed'],
    Grell: ['(secret) [grell] lied', 'Innkeeper'],
    Don: ['Listed'],
    太郎: ['彼らは[太郎]に会った', 'Listed'],
  });
});

test('a page keeps the first description and every later line, and a short name joins it', async () => {
  await write(
    { npcs: 'Old Hob: keeps the ferry\nLord Vane\nLady Vane' },
    { npcs: 'Hob: was angry\nSecret: a spy\nVane' },
  );
  expect(names()).toEqual(['Lady Vane', 'Lord Vane', 'Old Hob', 'Vane']);
  expect(aboutOf(directory(), pageOf('Old Hob'))).toBe('keeps the ferry');
  expect(linesAbout('Old Hob')).toEqual(['Was angry', '(secret) A spy', 'Keeps the ferry']);
  await storePage(app, id, pageOf('Old Hob').id);
  await createPage(app, id, 'npcs', 'Hob');
  expect(linesAbout('Old Hob')).toEqual(['Keeps the ferry']);
});

test('pages merge and are renamed without losing a word or touching a note, and both undo', async () => {
  await write(
    { npcs: 'Hob: keeps the ferry' },
    { npcs: 'The ferryman: was angry', summary: 'We paid the ferryman.' },
  );
  const notes = app.records.children('notes', id);
  const other = await storePage(app, id, pageOf('The ferryman').id);
  await app.records.commit([patch('pages', other, { secret: 'Her father' })]);
  await expect(renamePage(app, id, pageOf('Hob').id, 'the Ferryman')).rejects.toThrow('Use Merge');
  await expect(renamePage(app, id, pageOf('Hob').id, ' ')).rejects.toThrow('Name is required');

  const handle = pageOf('Hob').id;
  const unmerge = await mergePages(app, id, handle, other);
  const unrename = await renamePage(app, id, handle, 'Hobart Reed');
  expect(directory().pageAt(handle).record).toMatchObject({
    name: 'Hobart Reed',
    about: 'keeps the ferry\n\nwas angry',
    secret: 'Her father',
  });
  expect(otherNamesOf(pageOf('Hobart Reed')).sort()).toEqual(['Hob', 'The ferryman']);
  expect(linesAbout('Hobart Reed')).toEqual(['Was angry', 'We paid [the ferryman].', 'Keeps the ferry']);
  expect(app.records.children('notes', id)).toBe(notes);

  expect([await takeBack(app, unrename), await takeBack(app, unmerge)]).toEqual([true, true]);
  expect(names()).toEqual(['Hob', 'The ferryman']);
  await deletePage(app, id, other);
  expect(pageOf('The ferryman').record).toBeUndefined();
});

test('two phones that each add to one NPC merge into one page', async () => {
  await write({ npcs: 'Hob' });
  const other = await createSqliteApp();
  await importFile(other, (await prepareExport(app)).bytes, 'merge');
  for (const phone of [app, other]) await storePage(phone, id, 'npcs hob');
  await importFile(other, (await prepareExport(app)).bytes, 'merge');
  await loadNames(other, id);
  expect(names(other)).toEqual(['Hob']);
});

test('an NPC fights under its own name, and outlives its boss card', async () => {
  await write({ npcs: 'Hob' });
  const boss = await add(app, 'bosses');
  await setStatBlock(app, id, 'npcs hob', { id: boss.id, custom: true });
  const { fight } = (await planStart(app, { campaignId: id, pageId: pageOf('Hob').id })).setup;
  expect([fight.encounter.name, fight.combatants]).toMatchObject(['Hob', [{ name: 'Hob', maxHp: 150 }]]);
  app = await app.restart();
  await deleteRecord(app, 'boss', boss.id);
  expect(await app.repository.list('pages')).toMatchObject([{ name: 'Hob', bossId: null }]);
});

test('a search finds a page, stored or not', async () => {
  await write({ npcs: 'Ysolde: a seer' });
  await loadEverything(app, id);
  const [{ found }] = searchEverything(searchSections(app, id), 'ysolde');
  expect(found.map(({ entry }) => entry.type)).toEqual(['page', 'note']);
});

test('names, [[links]] and dice in a text become links, the longest name first', async () => {
  await write({ npcs: 'Frost Maiden\nYsolde\nThe ferryman', locations: 'The Hollow Ford' });
  const tables = [directory().table, tableOf([{ name: 'Frost Warden' }, { name: 'Ferryman’s Lantern' }])];
  const text =
    "Frost Warden, Frost Giant, hollow ford, the Ferryman's Lantern, [[Ysolde|her]], [[Vecna]]; 2d6 + 3, d20, room D12, 900d6";
  expect(
    linksIn(text, tables).map((link) => [
      link.text ?? text.slice(link.start, link.end),
      link.target?.name ?? link.dice?.sides,
    ]),
  ).toEqual([
    ['Frost Warden', 'Frost Warden'],
    ['hollow ford', 'The Hollow Ford'],
    ["Ferryman's Lantern", 'Ferryman’s Lantern'],
    ['her', 'Ysolde'],
    ['Vecna', undefined],
    ['2d6 + 3', 6],
    ['d20', 20],
  ]);
});
