import fc from 'fast-check';
import { toggled } from '../../app/rules/backup/choices';
import { LISTS } from '../../app/rules/backup/format';
import { expanded } from '../../app/rules/history/thinning';
import { keyOf } from '../../app/rules/kinds';
import { patch, remove, save } from '../../app/rules/records/changes';
import { sortBy } from '../../app/rules/text';
import { prepareExport } from '../../app/services/backup/exporting';
import { listDeleted } from '../../app/services/history/deleted';
import { restoreDeleted } from '../../app/services/history/restoring';
import { tidyHistory } from '../../app/services/history/tidying';
import { loadHistory, restoreFields } from '../../app/services/history/versions';
import { appWith, createClock, dataOf, preview } from '../support/backupApp';
import { USUAL } from '../support/builders';
import { DAY } from '../support/history';

const updatedAt = '2026-12-20T20:00:00.000Z';
const usual = (collection, id, fields) => ({ ...USUAL[collection], id, updatedAt, ...fields });
const link = (entityType, entityId) => ({ campaignId: 'campaign', entityType, entityId, updatedAt });
const START = {
  campaigns: [usual('campaigns', 'campaign')],
  notes: [usual('notes', 'note', { campaignId: 'campaign' })],
  parties: [usual('parties', 'party')],
  characters: [usual('characters', 'aria', { partyId: 'party' })],
  bosses: [usual('bosses', 'boss')],
  groups: [usual('groups', 'group', { bosses: [{ bossId: 'boss', qty: 1 }] })],
  links: [link('boss', 'boss'), link('party', 'party')],
};

/** Where text is typed. */
const FIELDS = [
  ['notes', 'summary'],
  ['notes', 'summary'],
  ['notes', 'plans'],
  ['campaigns', 'name'],
  ['characters', 'name'],
  ['bosses', 'senses'],
  ['groups', 'name'],
  ['links', 'remark'],
];

const nth = (list, at) => list[at % list.length];
const fileOf = async (phone) => (await prepareExport(phone)).bytes;
const merge = async (phone, file) => (await preview(phone, file)).apply();

async function pick(phone, at) {
  const [collection, field] = nth(FIELDS, at);
  const record = nth(await phone.repository.list(collection), at >> 3);
  return record && { collection, field, record, key: keyOf(collection, record) };
}

/** Each is given a phone, the other one, a number to choose by, and `finish(phone)` for a new piece of text. */
const ACTIONS = {
  async rewrite(phone, _, at, finish) {
    const it = await pick(phone, at);
    if (it) await phone.records.commit([patch(it.collection, it.key, { [it.field]: finish(phone) })]);
  },
  /** A held backspace, and then new text, with no pause before or between. */
  async retype(phone, _, at, finish) {
    const it = await pick(phone, at);
    if (!it) return;
    const old = it.record[it.field];
    for (const text of [old.slice(0, -2), old.slice(0, 3), finish(phone)].filter(Boolean)) {
      await phone.records.commit([patch(it.collection, it.key, { [it.field]: text })]);
    }
  },
  async addNote(phone, _, at, finish) {
    if (!phone.records.get('campaigns', 'campaign')) return;
    const summary = finish(phone);
    await phone.records.commit([save('notes', usual('notes', summary, { campaignId: 'campaign', summary }))]);
  },
  async delete(phone, _, at) {
    const it = at % 9 === 8 ? { collection: 'parties', key: 'party' } : await pick(phone, at);
    if (it) await phone.records.commit([remove(it.collection, it.key)]);
  },
  async restoreDeleted(phone, _, at) {
    const row = nth(await listDeleted(phone), at);
    if (row) await restoreDeleted(phone, row.id);
  },
  async restoreVersion(phone, _, at) {
    const it = await pick(phone, at);
    const entry = it && nth((await loadHistory(phone, it.collection, it.key)).entries, at);
    if (entry) await restoreFields(phone, entry.collection, entry.key, entry.whole);
  },
  async restoreFromCopy(phone, _, at) {
    const imports = await preview(phone, phone.oldFile);
    const row = nth(
      [...imports.get().plan.rows.values()].filter(({ status }) => status === 'older'),
      at,
    );
    if (row) imports.choose(toggled(imports.get().choices, row));
    await imports.apply();
  },
  keepCopy: async (phone) => (phone.oldFile = await fileOf(phone)),
  merge: async (phone, other) => merge(phone, await fileOf(other)),
  replace: async (phone, other) => (await preview(phone, await fileOf(other), 'replace')).apply(),
  leave: (phone) => phone.records.flush(),
  tidy: tidyHistory,
};

const WEIGHTED = [
  ...Object.keys(ACTIONS),
  'rewrite',
  'rewrite',
  'retype',
  'delete',
  'merge',
  'restoreDeleted',
];

const step = fc.record({
  side: fc.nat(1),
  action: fc.constantFrom(...WEIGHTED),
  at: fc.nat(63),
  wait: fc.constantFrom(0, 0, 1000, 3_600_000, -3_600_000, 365 * DAY, -365 * DAY),
});

/** Everything that the user can reach on a phone: the records, what History lists, and Recently deleted. */
async function reachable(phone) {
  const data = await dataOf(phone);
  const deleted = (await phone.repository.list('deletions')).flatMap(({ rows }) => rows);
  const shown = [];
  for (const collection of new Set(FIELDS.map(([name]) => name))) {
    for (const record of data[collection]) {
      shown.push((await loadHistory(phone, collection, keyOf(collection, record))).entries);
    }
  }
  // A deleted record's history comes back with it.
  const waiting = expanded(await phone.repository.list('versions')).filter((version) =>
    deleted.some(
      ({ collection, record }) =>
        collection === version.collection && keyOf(collection, record) === version.key,
    ),
  );
  return JSON.stringify([data, shown, deleted, waiting]);
}

async function listsOn(phone) {
  const data = await dataOf(phone);
  return LISTS.map((name) => sortBy(data[name], (record) => keyOf(name, record)));
}

test(
  'whatever two phones do, merging both ways leaves them equal, and neither loses a finished text',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 24, size: 'max' }), async (steps) => {
        const phones = [];
        for (const clock of [createClock(), createClock()]) {
          const app = await appWith(START, { now: clock.now });
          phones.push(Object.assign(app, { clock, finished: [], oldFile: await fileOf(app) }));
        }
        let count = 0;
        function finish(phone) {
          count += 1;
          phone.finished.push(
            String.fromCharCode(64 + count)
              .repeat(6)
              .replace(/\W/g, 'z') + count,
          );
          return phone.finished.at(-1);
        }

        for (const { side, action, at, wait } of steps) {
          phones[side].clock.time += wait;
          await ACTIONS[action](phones[side], phones[1 - side], at, finish);
        }
        const [a, b] = phones;
        await merge(b, await fileOf(a));
        await merge(a, await fileOf(b));

        expect(await listsOn(a)).toEqual(await listsOn(b));
        for (const phone of phones) {
          const all = await reachable(phone);
          expect(phone.finished.filter((text) => !all.includes(text))).toEqual([]);
        }
      }),
      { numRuns: 80 },
    ),
  120_000,
);
