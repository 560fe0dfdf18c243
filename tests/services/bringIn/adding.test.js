import { newestFirst } from '../../../app/rules/notes';
import { patch, remove } from '../../../app/rules/records/changes';
import { prepareNotesExport } from '../../../app/services/backup/campaignExport';
import { readCreature } from '../../../app/rules/statblock/creature';
import { assessGroup } from '../../../app/services/groups';
import { takeBack } from '../../../app/services/undo';
import { createBringInStore } from '../../../app/store/bringInStore';
import { dataOf } from '../../support/backupApp';
import { bringIn, choose, listed, previewOf, zipOf } from '../../support/bringIn/bringing';
import { namesOf } from '../../support/bringIn/reading';
import * as samples from '../../support/bringIn/samples';
import { add } from '../../support/builders';
import { createSqliteApp, createTestApp } from '../../support/testApp';

const EVERY_FORMAT = {
  'blocks.txt': samples.PDF_2014 + samples.PDF_2024,
  'brew.md': samples.GM_BINDER + samples.HOMEBREWERY,
  'compendium.xml': samples.largeCompendium(2),
  'campaign.xml': samples.CAMPAIGN,
  'initiative.json': samples.INITIATIVE_EXPORT,
  'tools.json': samples.toolsFile({ monster: [samples.toolsMonster()] }),
  'Session 1.md': samples.SESSION_NOTE,
};

const rosterOf = (app, group, campaignId) =>
  assessGroup(app, group, { campaignId }).members.map(({ qty, name }) => `${qty} ${name}`);
const notesInOrder = async (app) => newestFirst((await dataOf(app)).notes).reverse();

test('a campaign arrives with its party, groups, NPCs, items and notes, all linked', async () => {
  let app = await createSqliteApp();
  const { added } = await bringIn(app, { 'road.xml': samples.CAMPAIGN });
  expect(added).toBe('1 party, 1 group, 3 monsters, 1 item, 1 spell and 2 notes');
  app = await app.restart();
  const data = await dataOf(app);
  expect(namesOf(data.campaigns)).toEqual(['Salt Road']);
  expect(data.characters).toMatchObject([{ name: 'Odile', level: 5, partyId: data.parties[0].id }]);
  expect(data.links.map((link) => link.entityType).sort()).toEqual(['boss', 'group', 'item', 'party']);
  expect(rosterOf(app, data.groups[0])).toEqual(['2 Reed Stalker', '1 Old Snag', '1 Mother Sedge']);
  expect(data.groups[0]).toMatchObject({
    tactics: expect.stringContaining('They wait underwater.'),
    loot: '12 × Gold (gp)\nEel Ring',
  });
  expect(namesOf(await listed(app, 'spell'))).toContain('Mud Ward');
});

describe.each([false, true])('every format at once (into a campaign: %s)', (intoCampaign) => {
  let app, campaignId, before;
  beforeEach(async () => {
    app = await createSqliteApp();
    campaignId = intoCampaign ? (await add(app, 'campaigns')).id : undefined;
    before = await dataOf(app);
  });

  test('makes no duplicates the second time, even of what has been edited since', async () => {
    await bringIn(app, EVERY_FORMAT, campaignId);
    const { bosses, notes, campaigns } = await dataOf(app);
    await app.records.commit([
      patch('bosses', bosses[0].id, { name: 'Renamed', hp: 99 }),
      patch('notes', notes[0].id, { summary: 'Rewritten' }),
      ...campaigns.map(({ id }, at) => patch('campaigns', id, { name: `Renamed ${at}` })),
    ]);
    const again = await choose(await app.restart(), EVERY_FORMAT, campaignId);
    expect(Object.keys(previewOf(again))).toEqual(['Already here']);
    expect(await again.add()).toBeUndefined();
  });

  test('is taken back whole by Undo', async () => {
    const { undo } = await bringIn(app, EVERY_FORMAT, campaignId);
    expect(await takeBack(app, undo)).toBe(true);
    expect(await dataOf(app)).toEqual(before);
  });

  test('adds nothing if the disk is full, and can be tried again', async () => {
    const store = await choose(app, EVERY_FORMAT, campaignId);
    app.disk.full = true;
    await store.add();
    expect(store.get().failure.text).toMatch(/^Nothing was added.*out of space/);
    expect(await dataOf(app)).toEqual(before);
    app.disk.full = false;
    expect((await store.add()).added).toMatch(/^2 parties, 2 groups/);
  });
});

test('what the phone has already is only linked to another campaign', async () => {
  const app = await createTestApp();
  await bringIn(app, { 'a.txt': samples.PDF_2014 });
  const { id } = await add(app, 'campaigns');
  await bringIn(app, { 'b.txt': samples.PDF_2014 }, id);
  const { bosses, links } = await dataOf(app);
  expect(links).toMatchObject([{ campaignId: id, entityId: bosses[0].id }]);
  expect(bosses).toHaveLength(1);
});

test('a changed copy never overwrites, and is added beside the first only when ticked', async () => {
  const app = await createTestApp();
  await bringIn(app, { 'a.txt': samples.PDF_2014 });
  const store = await choose(app, { 'a.txt': samples.PDF_2014.replace('Class 15', 'Class 17') });
  expect(previewOf(store)['To check']).toEqual([
    expect.stringContaining('You have a different one of this name'),
  ]);
  expect(await store.add()).toBeUndefined();
  store.tick(store.get().plan.rows, true);
  await store.add();
  expect((await dataOf(app)).bosses.map(({ ac }) => ac)).toEqual([15, 17]);
});

describe('an encounter’s monster', () => {
  const goblin = (hp) =>
    `<combatant><monster><name>Goblin</name><ac>15</ac><hpMax>${hp}</hpMax><cr>-1</cr><abilities>8,14,10,10,8,8</abilities>
     <action><name>Cleaver</name><text>It chops.</text></action></monster></combatant>`;
  const campaignOf = (...combatants) =>
    `<campaign><name>Caves</name><encounter><name>Mouth</name>${combatants.join('')}</encounter></campaign>`;
  const named = (name) => `<combatant><monster>${name}</monster></combatant>`;

  test('is the bundled one if it equals it, in its own edition, and otherwise a card', async () => {
    const app = await createTestApp();
    await bringIn(app, { 'caves.xml': campaignOf(goblin(7), goblin(7), goblin(12)) });
    const { groups, bosses, campaigns } = await dataOf(app);
    expect(groups[0].entries).toMatchObject([{ monsterId: 'srd-2014:goblin', qty: 2 }]);
    expect(bosses).toMatchObject([{ id: groups[0].bosses[0].bossId, hp: 12 }]);
    expect(rosterOf(app, groups[0], campaigns[0].id)).toEqual(['1 Goblin', '2 Goblin']);
  });

  test('keeps its figures in a campaign of the other edition', async () => {
    const app = await createTestApp();
    const { id } = await add(app, 'campaigns', { editionOverride: '2024' });
    await bringIn(app, { 'caves.xml': campaignOf(goblin(7), goblin(7)) }, id);
    expect(rosterOf(app, app.records.all('groups')[0], id)).toEqual(['2 Goblin']);
  });

  test('that is only named is looked up, or else kept in the tactics', async () => {
    const app = await createTestApp();
    const store = await choose(app, {
      'caves.xml': campaignOf(...Array(53).fill(named('marsh lurker')), named('Grue')),
    });
    expect(previewOf(store)['To check']).toEqual([
      expect.stringContaining('No stat block was found for Grue'),
    ]);
    await store.add();
    const [group] = (await dataOf(app)).groups;
    expect(rosterOf(app, group)).toEqual(['50 Marsh Lurker', '3 Marsh Lurker']);
    expect(group.tactics).toBe('No stat block was found for: 1 × Grue.');
  });

  test('stays out when its group is unticked', async () => {
    const app = await createTestApp();
    const store = await choose(app, { 'road.xml': samples.CAMPAIGN });
    store.tick(
      store.get().plan.rows.filter(({ collection }) => collection === 'groups'),
      false,
    );
    await store.add();
    expect(namesOf((await dataOf(app)).bosses)).toEqual(['Mother Sedge']);
  });
});

describe('notes', () => {
  const vault = (count, more) =>
    zipOf({
      ...Object.fromEntries(
        Array.from({ length: count }, (_, at) => [`Vault/Session ${count - at}.md`, `Night ${count - at}.`]),
      ),
      'Vault/.obsidian/app.json': '{}',
      ...more,
    });

  test('of a vault keep their order, in a campaign named after it, and a later export adds only the new ones', async () => {
    const app = await createTestApp();
    const store = await choose(app, { 'Ash Vault.zip': vault(11, { 'Vault/map.png': 'PNG' }) });
    expect(previewOf(store).Skipped).toEqual([expect.stringMatching(/^Vault\/map.png: Only text/)]);
    await store.add();
    expect((await bringIn(app, { 'Ash Vault (1).zip': vault(12) })).added).toBe('1 note');
    expect(namesOf((await dataOf(app)).campaigns)).toEqual(['Ash Vault']);
    expect(namesOf(await notesInOrder(app))).toEqual(
      Array.from({ length: 12 }, (_, at) => `Session ${at + 1}`),
    );
  });

  test('with no date take that of the one before, or else go before the campaign’s own', async () => {
    const app = await createTestApp();
    const { id } = await add(app, 'campaigns');
    await add(app, 'notes', { campaignId: id });
    await bringIn(app, { 'Prelude.md': 'Long ago.' }, id);
    await bringIn(
      app,
      { 'Session 1.md': 'One.', 'Session 2.md': samples.SESSION_NOTE, 'Session 3.md': 'Three.' },
      id,
    );
    expect((await notesInOrder(app)).map((note) => `${note.sessionDate} ${note.title}`)).toEqual([
      '2026-03-14 Session 1',
      '2026-03-14 Session 2',
      '2026-03-14 Session 3',
      '2026-12-19 Prelude',
      '2026-12-20 The Broken Bridge',
    ]);
  });

  test('that this app exported come back with their dates and sections', async () => {
    const [old, app] = [await createTestApp(), await createTestApp()];
    const { id } = await add(old, 'campaigns');
    const fields = {
      summary: 'It fell.',
      keyEvents: 'A toll.',
      npcs: 'Ysolde: a spy',
      locations: 'The ford',
      plans: 'Cross.',
    };
    const { title, sessionDate } = await add(old, 'notes', { campaignId: id, ...fields });
    const { name, bytes } = await prepareNotesExport(old, id);
    await bringIn(app, { [name]: bytes });
    expect((await dataOf(app)).notes).toMatchObject([{ title, sessionDate, ...fields }]);
  });

  test('are not added to a campaign that was deleted while the preview waited', async () => {
    const app = await createTestApp();
    const { id } = await add(app, 'campaigns');
    const store = await choose(app, { 'Prelude.md': 'Long ago.' }, id);
    await app.records.commit([remove('campaigns', id)]);
    await store.add();
    expect(store.get().failure.text).toMatch(/campaign has been deleted/);
    await store.chooseCampaign(null);
    expect((await store.add()).added).toBe('1 note');
  });
});

describe('pasted text', () => {
  async function pasted(text) {
    const app = await createTestApp();
    const store = createBringInStore(app);
    await store.paste(async () => text);
    return { app, store };
  }

  test('that is prose becomes a note, titled by its first line', async () => {
    const { app, store } = await pasted('# The **mill** burns\nWe ran.');
    await store.add();
    expect((await dataOf(app)).notes).toMatchObject([
      { title: 'The mill burns', summary: expect.stringContaining('We ran.') },
    ]);
  });

  test('with no name takes the one that the user gives', async () => {
    const { app, store } = await pasted(JSON.stringify(samples.initiativeBlock({ Name: undefined })));
    const [row] = store.get().plan.rows;
    expect(() => store.name(row, ' ')).toThrow('Name is required');
    store.name(row, ' Scree ');
    await store.add();
    expect(namesOf((await dataOf(app)).bosses)).toEqual(['Scree']);
  });

  test('must not be blank', async () => {
    expect((await pasted(' \n')).store.get().failure.text).toMatch(/no text on the clipboard/);
  });
});

test.each([
  ['cantrips first', '1,4,3,2,0,', false],
  ['1st level first', '4,3,2,0,0,', true],
])(
  'a caster whose spells are only in their own field casts them, with slots given %s',
  async (_, slots, doubted) => {
    const app = await createTestApp();
    const casting =
      '<trait><name>Spellcasting</name><text>It has these prepared (spell save DC 13): </text></trait>' +
      `<spells>Hailstone,Kettle Call,Cinder Burst,Own Trick</spells><slots>${slots}</slots>`;
    await bringIn(app, { 'a.xml': samples.compendium(samples.xmlMonster('Pup', casting)) });
    const block = await app.library.load('monster', (await dataOf(app)).bosses[0].id);
    expect(readCreature(block).actions.find((action) => action.spellcasting).spellcasting).toMatchObject({
      dc: 13,
      slots: [4, 3, 2].map((max, at) => ({ level: at + 1, max })),
      spells: [{ name: 'Hailstone' }, { name: 'Kettle Call', level: 1 }, { name: 'Cinder Burst', level: 3 }],
    });
    expect(block.sections.traits).toMatchObject([
      { text: expect.stringMatching(/Other spells: Own Trick$/) },
    ]);
    expect(block.description.includes('starting at 1st level')).toBe(doubted);
  },
);
