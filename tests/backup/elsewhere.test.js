import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import MarkdownIt from 'markdown-it';
import { noteAsMarkdown } from '../../app/rules/backup/noteFiles';
import { cautions } from '../../app/rules/backup/preview';
import { prepareCampaignExport, prepareNotesExport } from '../../app/services/backup/campaignExport';
import { openBackup } from '../../app/services/backup/reading';
import { appWith, dataOf, importFile, preview } from '../support/backupApp';
import { sample, sampleBytes } from '../support/backups';

const { data } = sample();
const [frost, keep] = data.campaigns;
const names = (records) => records.map((record) => record.name ?? record.title);

test('one campaign goes with all that it links, and nothing else', async () => {
  const [boss] = data.bosses;
  const app = await appWith({
    ...data,
    links: data.links.filter(({ entityType }) => entityType !== 'boss'),
    bosses: [boss, { ...boss, id: 'other', name: 'Unrelated' }],
    groups: [{ ...data.groups[0], bosses: [{ bossId: boss.id, qty: 1 }] }, data.groups[1]],
  });
  const file = await prepareCampaignExport(app, frost.id);
  expect(file.name).toMatch(/^gm-toolkit-backup-Frost-Crown-2027-01-05-\d{6}\.json$/);
  const other = await appWith({});
  await importFile(other, file.bytes);
  const taken = await dataOf(other);
  expect(['campaigns', 'groups', 'bosses', 'notes'].map((name) => names(taken[name]))).toEqual([
    ['Frost Crown'],
    ['Ambush at the ford'],
    ['Frost Warden'],
    ['The Broken Bridge', 'Snow on the Pass'],
  ]);
  expect(taken).toMatchObject({ characters: data.characters, combatants: data.combatants });

  const { plan, backup } = (await preview(app, file.bytes, 'replace')).get();
  expect(cautions(plan, backup)).toEqual([expect.stringMatching('holds only “Frost Crown”')]);
});

test('notes go as a zip of Markdown files with safe names that differ', async () => {
  const twin = (id, title) => ({ id, campaignId: keep.id, title, sessionDate: '2026-12-20', summary: id });
  const pages = [{ id: 'hob', campaignId: keep.id, name: '../Hob', secret: 'A spy' }];
  const app = await appWith({ ...data, pages, notes: [twin('a', '../Zoë: 1'), twin('b', 'ZOË/1')] });
  const { name, bytes } = await prepareNotesExport(app, keep.id);
  const files = unzipSync(bytes);
  expect([name, ...Object.keys(files)]).toEqual([
    'Sunken-Keep-notes.zip',
    '2026-12-20-Zoë-1.md',
    '2026-12-20-ZOË-1-2.md',
    'NPCs/Hob.md',
  ]);
  expect(strFromU8(files['NPCs/Hob.md'])).toBe('# ../Hob\n\n## Secret\n\nA spy\n');
  expect(strFromU8(Object.values(files)[0])).toBe('# ../Zoë: 1\n\n2026-12-20\n\n## Summary\n\na\n');
  await expect(prepareNotesExport(app, frost.id)).rejects.toThrow('no notes yet');
});

test('a note reads elsewhere as it does here', () => {
  const lines = ['<b>One</b>', '**Two**'];
  const note = { ...data.notes[0], title: 'Room #', summary: lines.join('\n'), keyEvents: '', npcs: '' };
  const tokens = new MarkdownIt({ html: true }).parse(noteAsMarkdown(note), {});
  const shown = tokens
    .filter(({ type }) => type === 'inline')
    .map(({ children }) => children.map(({ type, content }) => (type === 'text' ? content : `<${type}>`)));
  expect([shown[0].join(''), shown[3].join('')]).toEqual([
    'Room #',
    '<b>One</b><hardbreak><strong_open>Two<strong_close>',
  ]);
});

describe('a zip', () => {
  const backup = sampleBytes('spec-only.json');
  const open = (files) => openBackup({ yieldToUi: async () => {} }, zipSync(files));
  const junk = strToU8('junk');

  test.each([
    [{ 'my game.JSON': backup, '__MACOSX/._my game.JSON': junk }],
    [{ 'saved/gm-toolkit-backup-1.json': backup, 'readme.txt': junk }],
  ])('imports the backup in it (%#)', async (files) => expect((await open(files)).data).toMatchObject(data));

  test.each([
    [{ 'note.md': junk }, 'not made by this app'],
    [{ 'gm-toolkit-backup-1.json': backup, 'gm-toolkit-backup-2.json': backup }, 'several backups'],
  ])('with none, or several, is refused (%#)', (files, message) =>
    expect(open(files)).rejects.toThrow(message),
  );

  test('with one letter changed is refused', async () => {
    const zip = Buffer.from(zipSync({ 'backup.json': backup }, { level: 0 }));
    zip.write('G', zip.indexOf(frost.name));
    await expect(openBackup({ yieldToUi: async () => {} }, new Uint8Array(zip))).rejects.toThrow('damaged');
  });
});
