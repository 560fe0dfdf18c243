import { HOUR } from '../../app/rules/dates';
import { linkKey } from '../../app/rules/kinds/link';
import { patch, remove } from '../../app/rules/records/changes';
import { prepareExport } from '../../app/services/backup/exporting';
import { listDeleted } from '../../app/services/history/deleted';
import { restoreDeleted } from '../../app/services/history/restoring';
import { restoreFields } from '../../app/services/history/versions';
import { takeBack } from '../../app/services/undo';
import { appWith, createClock, importFile } from '../support/backupApp';
import { sample } from '../support/backups';

const { data } = sample();
const [ARIA, BORIN] = data.characters.map(({ id }) => id);
const CLOAK = linkKey(data.links.find(({ entityType }) => entityType === 'item'));

async function phone(clock = createClock()) {
  const app = await appWith({}, { now: clock.now });
  await importFile(app, data, 'replace');
  function commit(...changes) {
    clock.time += HOUR;
    return app.records.commit(changes);
  }
  return Object.assign(app, { commit });
}

const rename = (id, name) => patch('characters', id, { name });
const hold = (holder) => patch('links', CLOAK, { holder });
const holderOn = (app) => app.records.get('links', CLOAK).holder;
const send = async (from, to) => importFile(to, (await prepareExport(from)).bytes, 'merge');

test('holders follow a name that History restores, and its undo', async () => {
  const app = await phone();
  await app.commit(hold('Aria ×2, Borin'));
  await app.commit(rename(ARIA, 'Arya'));
  expect(holderOn(app)).toBe('Arya ×2, Borin');
  const undo = await restoreFields(app, 'characters', ARIA, { name: 'Aria' });
  expect(holderOn(app)).toBe('Aria ×2, Borin');
  expect(await takeBack(app, undo)).toBe(true);
  expect(holderOn(app)).toBe('Arya ×2, Borin');
});

test('undoing a swap of names swaps the holders once', async () => {
  const app = await phone();
  await app.commit(hold('Aria ×2, Borin'));
  const undo = await app.commit(rename(ARIA, 'Borin'), rename(BORIN, 'Aria'));
  expect(holderOn(app)).toBe('Borin ×2, Aria');
  await takeBack(app, undo);
  expect(holderOn(app)).toBe('Aria ×2, Borin');
});

test('two characters’ things stay apart while they share a name', async () => {
  const app = await phone();
  await app.commit(hold('Aria ×2, Borin'));
  await app.commit(rename(ARIA, 'Borin'));
  await app.commit(rename(ARIA, 'Aria'));
  expect(holderOn(app)).toBe('Aria ×2, Borin');
});

test('a line of holders from History comes back under today’s names', async () => {
  const app = await phone();
  await app.commit(rename(ARIA, 'Arya'));
  await app.commit(rename(ARIA, 'Aryana'));
  await restoreFields(app, 'links', CLOAK, { holder: 'Aria ×2, the mule' });
  expect(holderOn(app)).toBe('Aryana ×2, the mule');
});

test('a former name that another character has taken is theirs', async () => {
  const app = await phone();
  await app.commit(rename(ARIA, 'Arya'));
  await app.commit(rename(BORIN, 'Aria'));
  await restoreFields(app, 'links', CLOAK, { holder: 'Aria ×2' });
  expect(holderOn(app)).toBe('Aria ×2');
});

test.each([
  ['an item', remove('links', CLOAK)],
  ['its campaign', remove('campaigns', CLOAK.split('|')[0])],
])('%s from Recently deleted comes back under today’s names', async (_, deletion) => {
  const app = await phone();
  await app.commit(hold('Aria ×2, Borin'));
  await app.commit(deletion);
  await app.commit(rename(ARIA, 'Arya'));
  const [{ id }] = await listDeleted(app);
  await restoreDeleted(app, id);
  expect(holderOn(app)).toBe('Arya ×2, Borin');
});

describe.each([
  ['a rename', [rename(ARIA, 'Arya')], 'Arya ×2, Borin'],
  ['a swap of names', [rename(ARIA, 'Borin'), rename(BORIN, 'Aria')], 'Borin ×2, Aria'],
])('after %s on one phone and a gift on the other', (_, renames, expected) => {
  test.each(['renaming', 'giving'])('both agree, if the %s phone sends first', async (first) => {
    const clock = createClock();
    const phones = { renaming: await phone(clock), giving: await phone(clock) };
    await phones.renaming.commit(...renames);
    await phones.giving.commit(hold('Aria ×2, Borin'));
    const [from, to] = first === 'renaming' ? Object.values(phones) : Object.values(phones).reverse();
    await send(from, to);
    expect(holderOn(to)).toBe(expected);
    await send(to, from);
    expect(from.records.get('links', CLOAK)).toEqual(to.records.get('links', CLOAK));
  });
});
