import fc from 'fast-check';
import { textDiff } from '../../app/rules/history/textDiff';
import { applySplice, spliceOf } from '../../app/rules/history/splice';
import { versionedFields } from '../../app/rules/history/tracked';
import { describeEntry } from '../../app/rules/history/wording';
import { KINDS } from '../../app/rules/kinds';
import { linkKey } from '../../app/rules/kinds/link';
import { eraseVersions, tidyHistory } from '../../app/services/history/tidying';
import { restoreFields } from '../../app/services/history/versions';
import { noteForm } from '../../app/services/kinds/note';
import { takeBack } from '../../app/services/undo';
import { createEditor } from '../../app/store/editorStore';
import { createClock, dataOf, importFile } from '../support/backupApp';
import { add } from '../support/builders';
import { DAY, earlierValues, edit, entriesOf, summariesOf } from '../support/history';
import { createSqliteApp } from '../support/testApp';

const STORY =
  'The company crossed at night with Old Hob, and the bridge at Hollow Ford went down behind them.';

let app, clock, campaignId, id;
beforeEach(async () => {
  clock = createClock();
  app = await createSqliteApp(undefined, { now: clock.now });
  campaignId = (await add(app, 'campaigns')).id;
  ({ id } = await add(app, 'notes', { campaignId }));
});

const write = (fields) => edit(app, 'notes', id, fields);
const note = () => app.repository.get('notes', id);
const later = (ms = 600_000) => (clock.time += ms);

async function typeOut(field, text, from = 0) {
  for (let at = from; at < text.length; at += 4) await write({ [field]: text.slice(0, at + 4) });
}

test('a cleared summary comes back, and the key events written since stay', async () => {
  await typeOut('summary', STORY);
  await write({ summary: '' });
  later();
  await write({ keyEvents: 'Borin found the shard' });
  app = await app.restart();
  expect(await summariesOf(app, 'notes', id)).toEqual(['Key events gained 4 words', 'Summary lost 18 words']);

  const [, { changes }] = await entriesOf(app, 'notes', id);
  const undo = await restoreFields(app, 'notes', id, { summary: changes[0].before });
  expect(await note()).toMatchObject({ summary: STORY, keyEvents: 'Borin found the shard' });
  expect((await entriesOf(app, 'notes', id))[2].changes[0].isCurrent).toBe(true);
  expect(await takeBack(app, undo)).toBe(true);
  expect((await note()).summary).toBe('');
});

test('a held backspace keeps the whole text, once', async () => {
  await typeOut('summary', STORY);
  for (let left = STORY.length; left >= 0; left -= 1) await write({ summary: STORY.slice(0, left) });
  await typeOut('summary', 'Something else');
  expect(await earlierValues(app, 'notes', id, 'summary')).toEqual([STORY]);
});

test('a burst of typing is one version, and leaving the editor ends it', async () => {
  await app.records.load('notes', campaignId);
  for (const summary of ['Ana came', 'Ana left']) {
    const editor = createEditor(app, noteForm, { id, campaignId });
    const leave = editor.attach();
    editor.set({ ...editor.get().values, summary });
    await leave();
  }
  await typeOut('summary', `Ana left. ${STORY}`, 8);
  expect(await earlierValues(app, 'notes', id, 'summary')).toEqual(['Ana left', 'Ana came']);
});

test('the whole record goes back to how it was before a change, and that is kept too', async () => {
  await write({ summary: 'One', plans: 'North' });
  later();
  await write({ summary: 'Two' });
  later();
  await write({ plans: 'South', title: 'Renamed' });
  const [, second] = await entriesOf(app, 'notes', id);
  await restoreFields(app, 'notes', id, second.whole);
  expect(await note()).toMatchObject({ summary: 'One', plans: 'North', title: 'The Broken Bridge' });
  expect((await entriesOf(app, 'notes', id))[0]).toMatchObject({
    source: 'restore',
    whole: { summary: 'Two', plans: 'South', title: 'Renamed' },
  });
});

test('a party shows its characters’ changes but not their wounds, and a campaign its remarks', async () => {
  const party = await add(app, 'parties');
  const aria = await add(app, 'characters', { partyId: party.id });
  const entityId = (await add(app, 'customItems')).id;
  const link = await add(app, 'links', { campaignId, entityType: 'item', entityId, remark: 'It is cursed' });
  later();
  await edit(app, 'characters', aria.id, { maxHp: 45, currentHp: 3 });
  await edit(app, 'links', linkKey(link), { remark: '' });
  const lines = async (...record) => (await entriesOf(app, ...record)).map(describeEntry);
  expect(await lines('parties', party.id)).toEqual(['Aria · Max HP: 38 → 45']);
  expect(await lines('campaigns', campaignId)).toEqual(['Ferry Token · Remark lost 3 words']);
  expect(await lines('links', linkKey(link))).toEqual(['Remark lost 3 words']);
});

test('members taken out of a group one after another can all come back', async () => {
  const boss = await add(app, 'bosses');
  const bosses = [boss, await add(app, 'bosses', { name: 'Tide Witch' })].map((one) => ({
    bossId: one.id,
    qty: 2,
  }));
  const group = await add(app, 'groups', { bosses });
  await edit(app, 'groups', group.id, { bosses: bosses.slice(1) });
  await edit(app, 'groups', group.id, { bosses: [] });
  const [{ changes }] = (await entriesOf(app, 'groups', group.id)).slice(-1);
  expect(changes).toMatchObject([{ before: bosses, text: { before: 'Frost Warden ×2\nTide Witch ×2' } }]);
});

test('what an import replaces is kept', async () => {
  await write({ summary: 'Mine' });
  const data = await dataOf(app);
  const notes = [{ ...data.notes[0], summary: 'Theirs' }];
  await importFile(app, { ...data, notes }, 'replace');
  expect(await entriesOf(app, 'notes', id)).toMatchObject([{ source: 'import', whole: { summary: 'Mine' } }]);
});

test('an incoming value that is turned down is kept once', async () => {
  await write({ summary: 'Mine' });
  const turnDown = () =>
    app.records.rewrite((_, history) => history.keepUnused('notes', id, { summary: 'Theirs' }));
  await turnDown();
  await turnDown();
  expect(await entriesOf(app, 'notes', id)).toMatchObject([
    { unused: true, changes: [{ before: 'Theirs', after: 'Mine' }] },
  ]);
});

test('a save that fails keeps no version, and the next one does', async () => {
  await write({ summary: STORY });
  app.disk.full = true;
  await expect(write({ summary: '' })).rejects.toThrow('disk is full');
  app.disk.full = false;
  await write({ summary: 'Short' });
  expect(await earlierValues(app, 'notes', id, 'summary')).toEqual([STORY]);
});

test('erasing history leaves nothing for a burst under way to bring back', async () => {
  await write({ summary: STORY });
  await write({ summary: '' });
  await eraseVersions(app);
  await write({ plans: 'North' });
  expect(JSON.stringify(await app.repository.list('versions'))).not.toContain('Old Hob');
});

test('every kind that users open has a history', () => {
  for (const { collection } of KINDS.filter((kind) => kind.type)) {
    expect(versionedFields(collection)).toEqual(
      expect.arrayContaining([expect.stringMatching(/^(name|title)$/)]),
    );
  }
});

test('a weekly player’s history stays within 2 MB, and thinning loses no word of the last 90 days', async () => {
  const written = [];
  const page = (week, burst) => `Week ${week}, part ${burst}. ${STORY.repeat(8)}\n`;
  for (let week = 0; week < 40; week += 1) {
    ({ id } = await add(app, 'notes', { campaignId }));
    let summary = '';
    for (let burst = 0; burst < 16; burst += 1) {
      later();
      // Every fourth burst rewrites the opening, which leaves nothing for a splice to share.
      summary = (burst % 4 ? summary : summary.replace(/^\S+/, `Take${burst}`)) + page(week, burst);
      await write({ summary });
      written.push({ id, summary, time: clock.time });
    }
    later(7 * DAY);
    await tidyHistory(app);
  }
  const stored = await app.repository.list('versions');
  expect(JSON.stringify(stored).length).toBeLessThan(2_000_000);
  expect(stored.length).toBeLessThan(written.length / 2);
  for (const each of written.filter(({ time }, at) => clock.time - time < 90 * DAY && at % 3 === 0)) {
    const current = (await app.repository.get('notes', each.id)).summary;
    const known = [current, ...(await earlierValues(app, 'notes', each.id, 'summary'))];
    expect(known.some((text) => text.includes(each.summary))).toBe(true);
  }
}, 60_000);

const anyText = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '\n', '🐉', '🐊') });

test('a splice gives back its text, and cuts no character in two', () =>
  fc.assert(
    fc.property(anyText, anyText, (text, base) => {
      const splice = spliceOf(text, base);
      expect(applySplice(splice, base)).toBe(text);
      expect(splice.middle.isWellFormed()).toBe(true);
    }),
  ));

test('a diff reads as the old text without its additions, and as the new without its removals', () =>
  fc.assert(
    fc.property(anyText, anyText, (before, after) => {
      const words = (text) => text.match(/\S+/g) ?? [];
      const pieces = textDiff(before, after);
      const without = (kind) =>
        words(pieces.map((piece) => (piece[kind] ? '' : piece.gap + piece.text)).join(''));
      expect([without('added'), without('removed')]).toEqual([words(before), words(after)]);
    }),
  ));

test('a removed first line leaves the next one unmarked', () => {
  expect(textDiff('Ogre ×1\nImp ×2', 'Imp ×2')).toMatchObject([
    { text: 'Ogre ×1', removed: true },
    { gap: '\n', text: 'Imp ×2', removed: false, added: false },
  ]);
});
