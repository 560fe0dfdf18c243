import { COLLECTIONS, keyOf } from '../../app/rules/kinds';
import { describeItem } from '../../app/services/items';
import { noteForm } from '../../app/services/kinds/note';
import { addLinks, unlink } from '../../app/services/links';
import { add } from '../support/builders';
import { appendToTonightsNote } from '../support/notes';
import { openSqlDatabase } from '../support/sqlDatabase';
import { createTestApp } from '../support/testApp';
import { describeDelete } from '../../app/rules/campaigns';
import { patch, save } from '../../app/rules/records/changes';
import { search } from '../../app/rules/search/search';
import { sortBy } from '../../app/rules/text';
import { createEditor } from '../../app/store/editorStore';
import {
  createCampaign,
  deleteCampaign,
  renameCampaign,
  setCampaignEdition,
} from '../../app/services/campaigns';
import { campaignSummaries, summariseCampaign } from '../../app/services/campaigns/campaignSummary';
import { hubContents, lazyIndex, loadSearchText, prepareHub } from '../../app/services/campaigns/hub';
import { copyNotes, deleteNote, notesElsewhere } from '../../app/services/notes';
import { directoryOf } from '../../app/services/notes/names';
import { openSqliteRepository } from '../../app/data/repository';

const BAG = 'srd-2014:bag-of-holding';

/** Two campaigns that share a party, on real SQLite, just after a restart. */
async function world() {
  const first = await createTestApp({ repository: await openSqliteRepository(await openSqlDatabase()) });
  const id = await createCampaign(first, 'Frost Crown');
  const otherId = await createCampaign(first, 'Sunken Keep');
  const party = await add(first, 'parties');
  const aria = await add(first, 'characters', { partyId: party.id });
  const group = await add(first, 'groups');
  const boss = await add(first, 'bosses', { actions: [{ name: 'Hail', text: 'Ice falls.' }] });
  await addLinks(first, [id, otherId], 'party', [party.id]);
  await addLinks(first, [id], 'group', [group.id]);
  await addLinks(first, [id], 'boss', [boss.id]);
  await add(first, 'links', {
    campaignId: id,
    entityType: 'item',
    entityId: BAG,
    holder: 'Aria',
    remark: 'Cursed',
  });
  const note = await add(first, 'notes', { campaignId: id, summary: 'Éowyn fled', npcs: 'Ann: a smith' });
  const otherNote = await add(first, 'notes', { campaignId: otherId, title: 'Tides', summary: 'Éowyn swam' });
  const fight = {
    id: 'fight',
    campaignId: id,
    status: 'active',
    round: 3,
    turnIndex: 0,
    createdAt: first.now(),
  };
  await add(first, 'encounters', fight);
  const numbers = { initBonus: 0, ac: 11, hp: 30, maxHp: 68, tempHp: 0 };
  await add(first, 'combatants', {
    id: 'ogre',
    encounterId: 'fight',
    sourceType: 'manual',
    name: 'Ogre',
    ...numbers,
  });
  return { app: await first.restart(), id, otherId, party, aria, group, boss, note, otherNote };
}

async function stored(
  app,
  names = Object.keys(COLLECTIONS).filter((name) => !['device', 'versions', 'deletions'].includes(name)),
) {
  const rows = async (name) => sortBy(await app.repository.list(name), (row) => keyOf(name, row));
  return Object.fromEntries(await Promise.all(names.map(async (name) => [name, await rows(name)])));
}

const summaryOf = (app, id) => summariseCampaign(app, app.records.get('campaigns', id));

async function hubOf(app, id) {
  await app.records.load('notes', id);
  return hubContents(app, id);
}

describe('deleting a campaign', () => {
  test('takes its links, notes and drafts, and leaves shared records and a live fight', async () => {
    const { app, id, otherId, note, otherNote } = await world();
    await app.records.commit(
      [`notes:${note.id}`, `bosses:new:${id}`].map((key) => save('drafts', { id: key })),
    );
    const kept = ['parties', 'characters', 'groups', 'bosses', 'combatants'];
    const before = await stored(app, kept);
    await deleteCampaign(app, id);
    expect(await stored(app, kept)).toEqual(before);
    expect(await stored(app)).toMatchObject({
      campaigns: [{ id: otherId }],
      links: [{ campaignId: otherId }],
      notes: [otherNote],
      drafts: [],
      encounters: [{ campaignId: null, status: 'active', round: 3 }],
    });
  });

  test('is undone whole, without taking back the turns played since', async () => {
    const { app, id } = await world();
    const before = await stored(app, ['campaigns', 'links', 'notes']);
    const undo = await deleteCampaign(app, id);
    await app.records.commit([patch('encounters', 'fight', { round: 4 })]);
    await app.records.commit(undo);
    expect(await stored(app)).toMatchObject({ ...before, encounters: [{ campaignId: id, round: 4 }] });
    expect((await hubOf(app, id)).entries.note).toHaveLength(1);
  });

  test('says what goes and what stays', async () => {
    const { app, id } = await world();
    expect(describeDelete(summaryOf(app, id))).toBe(
      '“Frost Crown” and its 1 note will be deleted.\n\n' +
        'Kept, but no longer linked to it: 1 party, 1 group, 1 boss, 1 item, 1 fight.',
    );
  });
});

test('with the disk full, every action fails and changes nothing', async () => {
  const { app, id, otherId, note, group } = await world();
  const before = await stored(app);
  app.disk.full = true;
  const actions = [
    () => createCampaign(app, 'New'),
    () => renameCampaign(app, id, 'Renamed'),
    () => setCampaignEdition(app, id, '2014'),
    () => deleteCampaign(app, id),
    () => addLinks(app, [otherId], 'group', [group.id]),
    () => unlink(app, app.records.children('links', id)[0]),
    () => deleteNote(app, note),
    () => copyNotes(app, [note.id], otherId),
    () => appendToTonightsNote(app, id, 'Won'),
  ];
  for (const action of actions) await expect(action()).rejects.toThrow(/disk is full/);
  expect(await stored(app)).toEqual(before);
  expect(summaryOf(app, id)).toMatchObject({
    name: 'Frost Crown',
    counts: { note: 1, party: 1 },
    fighting: true,
  });
});

test('a name is required, holds 80 characters of any kind, and is stored as typed', async () => {
  const { app } = await world();
  await expect(createCampaign(app, '  ')).rejects.toThrow('Name is required');
  await expect(createCampaign(app, 'x'.repeat(81))).rejects.toThrow('at most 80');
  for (const name of ['🐉'.repeat(80), `<b>**'; --`]) {
    expect((await app.repository.get('campaigns', await createCampaign(app, name))).name).toBe(name);
  }
});

describe('the list', () => {
  test('reads no notes and no bundled content', async () => {
    const { app, id } = await world();
    expect(campaignSummaries({ ...app, catalogue: null })).toHaveLength(2);
    expect(app.records.children('notes', id)).toBeUndefined();
  });

  test('dates a campaign by the latest change inside it, while its own stamp stays', async () => {
    const { app, id, aria, group, note } = await world();
    const { updatedAt } = app.records.get('campaigns', id);
    const changes = [
      () => app.records.commit([patch('characters', aria.id, { ac: 20 })]),
      () => app.records.commit([patch('groups', group.id, { name: 'Wolves' })]),
      () => app.records.commit([patch('notes', note.id, { plans: 'Ambush' })]),
      () => app.records.commit([patch('encounters', 'fight', { round: 4 })]),
      () => unlink(app, app.records.children('links', id)[0]),
      () => deleteNote(app, note),
    ];
    for (const change of changes) {
      const before = summaryOf(app, id).changedAt;
      await change();
      expect(summaryOf(app, id).changedAt).toBeGreaterThan(before);
    }
    expect(app.records.get('campaigns', id).updatedAt).toBe(updatedAt);
    expect(campaignSummaries(app)[0].id).toBe(id);
  });
});

describe('the hub', () => {
  test('links an item once across its editions, and shows the campaign’s edition', async () => {
    const { app, id } = await world();
    await addLinks(app, [id], 'item', ['srd-2024:bag-of-holding', BAG]);
    expect((await hubOf(app, id)).entries.item).toMatchObject([
      { record: { edition: '2024' }, link: { holder: 'Aria' } },
    ]);
    await setCampaignEdition(app, id, '2014');
    expect(hubContents(app, id).entries.item[0].record.edition).toBe('2014');
  });

  test('undoing an unlink brings back the holder and the remark', async () => {
    const { app, id } = await world();
    const [{ link }] = (await hubOf(app, id)).entries.item;
    const undo = await unlink(app, link);
    expect(hubContents(app, id).entries.item).toEqual([]);
    await app.records.commit(undo);
    expect(hubContents(app, id).entries.item[0].link).toEqual(link);
  });

  test('keeps a row for an item that the catalogue lacks', async () => {
    const { app, otherId } = await world();
    await addLinks(app, [otherId], 'item', ['lost:orb']);
    expect((await hubOf(app, otherId)).entries.item.map(describeItem)).toEqual([
      expect.stringMatching(/^lost:orb is not/),
    ]);
  });

  test.each([
    ['EOWYN', ['note']],
    ['aria', ['party', 'item']],
    ['ford ambush', ['group']],
    ['hail', ['boss']],
    ['cursed', ['item']],
    ['swam', []],
    ['.*', []],
  ])('a search for “%s” finds %j', async (query, types) => {
    const { app, id } = await world();
    const entries = Object.values((await hubOf(app, id)).entries).flat();
    await loadSearchText(app, entries);
    const index = lazyIndex(app, entries)();
    expect(search(index, query).found.map(({ entry }) => entry.type)).toEqual(types);
  });
});

describe('notes', () => {
  test('a copy is a note of its own, and is then marked as copied', async () => {
    const { app, id, otherNote } = await world();
    expect(await notesElsewhere(app, id)).toMatchObject([{ note: otherNote, copied: false }]);
    await copyNotes(app, [otherNote.id], id);
    expect(await notesElsewhere(app, id)).toMatchObject([{ note: otherNote, copied: true }]);
    await deleteCampaign(app, otherNote.campaignId);
    expect((await hubOf(app, id)).entries.note.map(({ name }) => name)).toContain('Tides');
  });

  test('adding to today’s note makes it once, then appends, and each step undoes', async () => {
    const { app, id } = await world();
    const today = async () => (await hubOf(app, id)).entries.note[0].record;
    const undoFirst = await appendToTonightsNote(app, id, 'Beat the ogre');
    const undoSecond = await appendToTonightsNote(app, id, 'Fled the wolves');
    expect(await today()).toMatchObject({
      title: 'Session 2',
      keyEvents: 'Beat the ogre\n\nFled the wolves',
    });
    await app.records.commit(undoSecond);
    expect((await today()).keyEvents).toBe('Beat the ogre');
    await app.records.commit(undoFirst);
    expect((await today()).title).toBe('The Broken Bridge');
  });

  test('an ambiguous date holds back only itself, and its draft loses nothing added meanwhile', async () => {
    const { app, id } = await world();
    await appendToTonightsNote(app, id, 'First');
    const target = { id: hubContents(app, id).entries.note[0].id, campaignId: id };
    const editor = createEditor(app, noteForm, target);
    editor.set({ ...editor.get().values, sessionDate: '3/4/2027', summary: 'Typed' });
    await editor.flush();
    expect(app.records.get('notes', target.id).summary).toBe('Typed');
    await appendToTonightsNote(app, id, 'Second');
    const reopened = createEditor(app, noteForm, target);
    reopened.set({ ...reopened.get().values, sessionDate: '3 Apr 2027' });
    await reopened.flush();
    const expected = { sessionDate: '2027-04-03', summary: 'Typed', keyEvents: 'First\n\nSecond' };
    expect(await stored(app, ['drafts'])).toEqual({ drafts: [] });
    expect(app.records.get('notes', target.id)).toMatchObject(expected);
  });
});

test.each([
  [100, 1],
  [101, undefined],
])('a hub of %i notes waits for its names only if they are quick to find', async (count, names) => {
  const first = await createTestApp();
  const campaignId = await createCampaign(first, 'Frost Crown');
  for (let at = 0; at < count; at += 1)
    await add(first, 'notes', { campaignId, npcs: 'Ysolde', locations: '' });
  const app = await first.restart();
  await prepareHub(app, campaignId);
  expect(hubContents(app, campaignId).entries.note).toHaveLength(count);
  expect(directoryOf(app, campaignId)?.pages.length).toBe(names);
});
