import fc from 'fast-check';
import { toggled, toggledField } from '../../app/rules/backup/choices';
import { fieldDetail } from '../../app/rules/backup/comparison';
import { LISTS } from '../../app/rules/backup/format';
import { cautions, rowDetail, sections } from '../../app/rules/backup/preview';
import { DAY, HOUR } from '../../app/rules/dates';
import { keyOf } from '../../app/rules/kinds';
import { patch, put, remove } from '../../app/rules/records/changes';
import { sortBy } from '../../app/rules/text';
import { prepareExport } from '../../app/services/backup/exporting';
import { appWith, createClock, dataOf, importFile, preview } from '../support/backupApp';
import { sample } from '../support/backups';

const { data } = sample();
const [NOTE, CHARACTER, FIGHT] = [data.notes[0].id, data.characters[0].id, data.encounters[0].id];
const YEAR = 365 * DAY;

async function twoPhones() {
  const phones = [];
  for (const clock of [createClock(), createClock()]) {
    const app = await appWith({}, { now: clock.now });
    await importFile(app, data, 'replace');
    phones.push(Object.assign(app, { clock }));
  }
  return phones;
}

function edit(phone, fields, after = HOUR, collection = 'notes', key = NOTE) {
  phone.clock.time += after;
  return phone.records.commit([patch(collection, key, fields)]);
}

const fileOf = async (phone) => (await prepareExport(phone)).bytes;
const send = async (from, to) => (await preview(to, await fileOf(from))).apply();
const noteOn = (phone) => phone.repository.get('notes', NOTE);
const noteRow = (imports) => imports.get().plan.rows.get(`notes:${NOTE}`);
const inHistory = async (phone, field) =>
  (await phone.repository.list('versions')).map(({ values }) => values[field]);

async function listsOn(phone) {
  const all = await dataOf(phone);
  return LISTS.map((name) => sortBy(all[name], (record) => keyOf(name, record)));
}

async function bothWays(a, b) {
  await send(a, b);
  await send(b, a);
  expect(await listsOn(a)).toEqual(await listsOn(b));
}

test('edits to different fields of a record all survive, with no conflict', async () => {
  const [a, b] = await twoPhones();
  await edit(a, { summary: 'From A' });
  await edit(a, { level: 6, maxHp: 45 }, HOUR, 'characters', CHARACTER);
  await edit(b, { plans: 'From B' }, 3 * HOUR);
  await edit(b, { currentHp: 7, hpChangedAt: b.now() }, HOUR, 'characters', CHARACTER);
  const { changes } = sections((await preview(b, await fileOf(a))).get().plan);
  expect(changes.map(({ status }) => status)).toEqual(['newer', 'newer']);
  await bothWays(a, b);
  expect(await noteOn(a)).toMatchObject({ summary: 'From A', plans: 'From B' });
  expect(a.records.get('characters', CHARACTER)).toMatchObject({ level: 6, maxHp: 45, currentHp: 7 });
});

test('what play did to a character comes whole from one phone', async () => {
  const [a, b] = await twoPhones();
  await edit(a, { currentHp: 0, dead: true }, HOUR, 'characters', CHARACTER);
  await edit(b, { currentHp: 20 }, 2 * HOUR, 'characters', CHARACTER);
  const { rows } = (await preview(a, await fileOf(b))).get().plan;
  expect(rows.get(`characters:${CHARACTER}`).fields.map((field) => fieldDetail(field, 'file'))).toEqual([
    expect.stringMatching(/^Yours: Current HP 0, Dead yes\nFile’s: Current HP 20, Dead no$/i),
  ]);
  await bothWays(a, b);
  expect(a.records.get('characters', CHARACTER)).toMatchObject({ currentHp: 20, dead: false });
});

test('an edit on top of a merged one is no conflict, although its clock is behind', async () => {
  const [a, b] = await twoPhones();
  await edit(a, { summary: 'First' }, 5 * HOUR);
  await send(a, b);
  await edit(b, { summary: 'Second' }, -YEAR);
  expect(noteRow(await preview(a, await fileOf(b))).status).toBe('newer');
  await bothWays(a, b);
  expect((await noteOn(a)).summary).toBe('Second');
});

describe('when both changed one field', () => {
  let a, b;
  beforeEach(async () => {
    [a, b] = await twoPhones();
    await edit(a, { summary: 'The bridge fell.' });
    await edit(b, { summary: 'The bridge held.' }, 2 * HOUR);
  });

  test('the preview says so, the newer wins, and each phone’s History has the loser', async () => {
    const imports = await preview(b, await fileOf(a));
    const { plan, backup } = imports.get();
    expect(rowDetail(noteRow(imports), plan, 'file')).toMatch('both changed Summary');
    expect(cautions(plan, backup)).toEqual([expect.stringMatching('^1 record was changed on both sides')]);
    expect(fieldDetail(noteRow(imports).fields[0], 'file')).toBe(
      'Yours: “The bridge held.”\nFile’s: “The bridge fell.”',
    );
    await bothWays(a, b);
    expect((await noteOn(a)).summary).toBe('The bridge held.');
    for (const phone of [a, b]) expect(await inHistory(phone, 'summary')).toContain('The bridge fell.');
  });

  test('the user can take the older, and it stays taken', async () => {
    const before = await fileOf(b);
    const imports = await preview(b, await fileOf(a));
    imports.choose(toggledField(imports.get().choices, noteRow(imports).fields[0]));
    await imports.apply();
    await importFile(b, before);
    await bothWays(b, a);
    expect((await noteOn(b)).summary).toBe('The bridge fell.');
  });
});

test.each([
  ['on the same phone', 0, true],
  ['on the other, after a merge', 1, true],
  ['on the other, with no merge between', 1, false],
])('after an edit with the clock a year ahead, a later edit %s wins', async (_, where, merges) => {
  const phones = await twoPhones();
  const [a, b] = phones;
  const reopen = (phone, round) =>
    phone.records.commit([
      put('encounters', { ...phone.records.get('encounters', FIGHT), round, updatedAt: phone.now() }),
    ]);
  await edit(a, { summary: 'From the future' }, YEAR);
  await reopen(a, 7);
  if (merges) await send(a, b);
  a.clock.time -= YEAR;
  await edit(phones[where], { summary: 'Corrected' });
  await reopen(phones[where], 8);
  await bothWays(a, b);
  expect(await noteOn(b)).toMatchObject({ summary: 'Corrected', updatedAt: '2027-01-05T13:00:00.000Z' });
  expect(b.records.get('encounters', FIGHT).round).toBe(8);
});

test.each([
  ['2027-02-01T00:00:00Z', { summary: data.notes[0].summary, plans: 'Edited elsewhere' }],
  ['2027-01-05T12:30:00Z', { summary: 'Mine', plans: data.notes[0].plans }],
])('a copy that another program changed at %s merges as a whole', async (updatedAt, expected) => {
  const [a] = await twoPhones();
  await edit(a, { summary: 'Mine' });
  const { edits } = await noteOn(a);
  await importFile(a, {
    ...data,
    notes: [{ ...data.notes[0], plans: 'Edited elsewhere', updatedAt, edits }],
  });
  expect(await noteOn(a)).toMatchObject(expected);
});

test('edits that make no sense are dropped, and the record is kept', async () => {
  const app = await appWith({});
  const edits = { upTo: Date.parse(data.notes[0].updatedAt), fields: 3 };
  await importFile(app, { ...data, notes: [{ ...data.notes[0], edits }] });
  expect((await noteOn(app)).edits).toBeUndefined();
});

test('ticking an older note brings back what was lost, and keeps what was added since', async () => {
  const [a] = await twoPhones();
  const before = await fileOf(a);
  const keyEvents = `${data.notes[0].keyEvents}\nThe mule bolted.`;
  await edit(a, { summary: '', keyEvents });
  const imports = await preview(a, before);
  imports.choose(toggled(imports.get().choices, noteRow(imports)));
  await imports.apply();
  expect(await noteOn(a)).toMatchObject({ summary: data.notes[0].summary, keyEvents });
});

test('a record that was deleted here is marked, with what went with it', async () => {
  const [a, b] = await twoPhones();
  await a.records.commit([remove('campaigns', data.notes[0].campaignId)]);
  const { rows } = (await preview(a, await fileOf(b))).get().plan;
  const added = [...rows.values()].filter(({ status }) => status === 'new');
  expect(added.map(({ deleted }) => deleted)).toEqual(Array(7).fill(true));
});

test.each([
  [{ disposable: true }, data.combatants],
  [{}, []],
])('a setup that holds no work is not brought back unasked (%#)', async (fields, combatants) => {
  const app = await appWith({});
  const encounters = [{ ...data.encounters[0], status: 'setup', ...fields }];
  await importFile(app, { ...data, encounters, combatants });
  expect((await dataOf(app)).encounters).toEqual([]);
});

test('after any edits, clock changes and merges, merging both ways leaves two phones equal', () => {
  const step = fc.record({
    side: fc.nat(1),
    action: fc.constantFrom('summary', 'plans', 'title', 'fight', 'send', 'cross'),
    after: fc.constantFrom(0, 0, 1000, HOUR, -HOUR, YEAR, -YEAR),
    value: fc.nat(3),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 12, size: 'max' }), async (steps) => {
      const phones = await twoPhones();
      for (const { side, action, after, value } of steps) {
        const [one, other] = [phones[side], phones[1 - side]];
        if (action === 'send') await send(one, other);
        else if (action === 'cross') {
          const file = await fileOf(other);
          await send(one, other);
          await (await preview(one, file)).apply();
        } else if (action === 'fight') await edit(one, { round: value + 1 }, after, 'encounters', FIGHT);
        else await edit(one, { [action]: `Text ${value}` }, after);
      }
      await bothWays(...phones);
    }),
    { numRuns: 40 },
  );
});
