import fc from 'fast-check';
import { takenRows, toggled } from '../../app/rules/backup/choices';
import { LISTS } from '../../app/rules/backup/format';
import { cautions, describeChanges, rowDetail, sections } from '../../app/rules/backup/preview';
import { keyOf } from '../../app/rules/kinds';
import { patch } from '../../app/rules/records/changes';
import { prepareExport } from '../../app/services/backup/exporting';
import { anyData } from '../support/anyData';
import { appWith, dataOf, importFile, preview } from '../support/backupApp';
import { sample, sampleBytes } from '../support/backups';

const RUNS = { numRuns: 60 };
const byKey = (name, data) => new Map(data[name].map((record) => [keyOf(name, record), record]));
const time = (...records) => Math.max(...records.map(({ updatedAt }) => Date.parse(updatedAt)));
const rowNamed = (imports, name) =>
  [...imports.get().plan.rows.values()].find(({ theirs }) =>
    [theirs?.record.name, theirs?.record.title].includes(name),
  );
const tick = (imports, row) => imports.choose(toggled(imports.get().choices, row));

/** A holder who is a character follows their rename, which holders.test.js covers. */
const heldByOthers = anyData.map((data) => ({
  ...data,
  links: data.links.map((link) => ({ ...link, holder: link.holder && `Mule ${link.holder.length}` })),
}));

test('the newer instant wins, a tie keeps the local copy, nothing is deleted and settings stay', () =>
  fc.assert(
    fc.asyncProperty(heldByOthers, heldByOthers, async (local, file) => {
      const app = await appWith(local);
      await importFile(app, file);
      const merged = await dataOf(app);
      for (const name of LISTS.filter((list) => !['encounters', 'combatants'].includes(list))) {
        const expected = byKey(name, local);
        for (const [key, theirs] of byKey(name, file)) {
          if (!expected.has(key) || time(theirs) > time(expected.get(key))) expected.set(key, theirs);
        }
        expect(byKey(name, merged)).toEqual(expected);
      }
      expect(merged.settings).toEqual(local.settings);
    }),
    RUNS,
  ));

test('a fight comes whole from whichever side touched it last', () =>
  fc.assert(
    fc.asyncProperty(anyData, anyData, async (local, file) => {
      const app = await appWith(local);
      await importFile(app, file);
      const merged = await dataOf(app);
      const fight = (data, id) => [
        ...data.encounters.filter((one) => one.id === id),
        ...data.combatants.filter((one) => one.encounterId === id),
      ];
      for (const { id } of [...local.encounters, ...file.encounters]) {
        const [mine, theirs] = [fight(local, id), fight(file, id)];
        const unused = theirs[0]?.status === 'setup' && (theirs[0].disposable || theirs.length === 1);
        if (unused && mine.length === 0) theirs.length = 0;
        expect(fight(merged, id)).toEqual(time(...theirs) > time(...mine) ? theirs : mine);
      }
    }),
    RUNS,
  ));

test('a second merge of the same file has nothing to do', () =>
  fc.assert(
    fc.asyncProperty(anyData, anyData, async (local, file) => {
      const app = await appWith(local);
      await importFile(app, file);
      const { plan, choices } = (await preview(app, file)).get();
      expect(takenRows(plan, choices)).toEqual([]);
    }),
    RUNS,
  ));

test('no run of ticks leaves an orphan or a link to nothing', () =>
  fc.assert(
    fc.asyncProperty(anyData, anyData, fc.array(fc.nat()), async (local, file, taps) => {
      const app = await appWith(local);
      const imports = await preview(app, file);
      const rows = [...imports.get().plan.rows.values()].filter(
        ({ status }) => !['same', 'absent'].includes(status),
      );
      if (rows.length) taps.forEach((at) => tick(imports, rows[at % rows.length]));
      await imports.apply();
      const exported = await prepareExport(app);
      expect(exported.problem).toBeUndefined();
      expect((await preview(app, exported.bytes, 'replace')).get().plan.skipped).toEqual([]);
    }),
    RUNS,
  ));

test('a copy chosen over a newer local one stays chosen when the other comes back', async () => {
  const { data } = sample();
  const app = await appWith(data);
  await app.records.commit([patch('notes', data.notes[0].id, { summary: '' })]);
  const blanked = await dataOf(app);
  const imports = await preview(app, data);
  tick(imports, rowNamed(imports, 'The Broken Bridge'));
  await imports.apply();
  await importFile(app, blanked);
  expect((await dataOf(app)).notes[0].summary).toBe(data.notes[0].summary);
});

test('a record with no time takes its parent’s, and a fight its creation time', async () => {
  const app = await appWith({});
  await importFile(app, sample().data);
  const { data } = sample();
  data.characters[0].ac = 20;
  await importFile(app, data);
  expect((await dataOf(app)).characters[0].ac).toBe(15);
  data.parties[0].updatedAt = data.encounters[0].createdAt = '2026-12-30T00:00:00Z';
  data.combatants.pop();
  await importFile(app, data);
  expect((await dataOf(app)).characters[0].ac).toBe(20);
  expect((await dataOf(app)).combatants).toHaveLength(4);
});

test('one note of a deleted campaign can come back with the campaign alone', async () => {
  const app = await appWith({});
  const imports = await preview(app, sample().data);
  imports.choose(new Set());
  tick(imports, rowNamed(imports, 'Snow on the Pass'));
  await imports.apply();
  expect(await dataOf(app)).toMatchObject({
    campaigns: [{ name: 'Frost Crown' }],
    notes: [{ title: 'Snow on the Pass' }],
    links: [],
    parties: [],
  });
});

test('a link is skipped only if its target will be missing afterwards', async () => {
  const said = async (app, mode) =>
    cautions((await preview(app, sampleBytes('dangling-link.json'), mode)).get().plan, {
      unknown: [],
      drafts: [],
    });
  const skipped = ['1 link points at nothing and is skipped: a missing group in “Frost Crown”.'];
  expect(await said(await appWith({}), 'merge')).toEqual(skipped);
  const app = await appWith(sample().data);
  expect(await said(app, 'merge')).toEqual([]);
  expect(await said(app, 'replace')).toEqual(skipped);
  await importFile(app, sampleBytes('dangling-link.json'), 'replace');
  expect((await dataOf(app)).links).toHaveLength(5);
});

test('Replace lists what it erases, with its contents', async () => {
  const { plan } = (await preview(await appWith(sample().data), {}, 'replace')).get();
  const { changes } = sections(plan);
  expect(describeChanges(changes)).toBe('7 to erase');
  expect(rowDetail(changes[0], plan)).toBe('Campaign with 2 notes and 4 links');
});

test('a preview that the data has outrun is not applied, and keeps its ticks when compared again', async () => {
  const { data } = sample();
  const app = await appWith({
    ...data,
    groups: [],
    links: [],
    notes: [{ ...data.notes[0], updatedAt: '2020-01-01T00:00:00Z' }],
  });
  const imports = await preview(app, data);
  tick(imports, rowNamed(imports, 'Things in the moat'));
  await app.records.commit([patch('notes', data.notes[0].id, { summary: 'Just typed' })]);
  await expect(imports.apply()).rejects.toThrow('changed a moment ago');
  expect(await imports.refresh()).toBe(true);
  await imports.apply();
  const merged = await dataOf(app);
  expect(merged.notes[0].summary).toBe('Just typed');
  expect(merged.groups.map(({ name }) => name)).toEqual(['Ambush at the ford']);
});

test('a file that reuses combatants’ ids in another fight leaves both fights whole, once', async () => {
  const { data } = sample();
  const app = await appWith(data);
  const { combatants: mine } = await dataOf(app);
  const [{ id: activeId, name }] = data.combatants;
  const file = {
    ...data,
    encounters: [{ ...data.encounters[0], id: 'other', activeId }],
    combatants: data.combatants.map((one) => ({ ...one, encounterId: 'other' })),
  };
  await importFile(app, file);
  const { encounters, combatants } = await dataOf(app);
  expect(combatants.slice(0, mine.length)).toEqual(mine);
  expect(combatants).toHaveLength(2 * mine.length);
  expect(combatants.find(({ id }) => id === encounters[1].activeId)).toMatchObject({
    name,
    encounterId: 'other',
  });
  expect(sections((await preview(app, file)).get().plan).changes).toEqual([]);
});
