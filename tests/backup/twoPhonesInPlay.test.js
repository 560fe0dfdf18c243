import { sections } from '../../app/rules/backup/preview';
import { HOUR } from '../../app/rules/dates';
import { save } from '../../app/rules/records/changes';
import { prepareExport } from '../../app/services/backup/exporting';
import { deleteCampaign } from '../../app/services/campaigns';
import { listDeleted } from '../../app/services/history/deleted';
import { deleteRecord } from '../../app/services/records';
import { endFight, startFight, switchToFight } from '../../app/store/fightActions';
import { createFightStore } from '../../app/store/fightStore';
import { restoreFromDeleted } from '../../app/store/historyActions';
import { createClock, importFile, preview } from '../support/backupApp';
import { add } from '../support/builders';
import { hit } from '../support/fights';
import { deletedTitles, edit } from '../support/history';
import { createSqliteApp } from '../support/testApp';

const fileOf = async (phone) => (await prepareExport(phone)).bytes;

async function fightOn(phone) {
  const store = phone.singleton(createFightStore);
  await store.idle();
  return store;
}

async function send(from, to) {
  await importFile(to, await fileOf(from), 'merge');
  await fightOn(to);
}

async function hurt(phone, name, amount) {
  clock.time += HOUR;
  const store = await fightOn(phone);
  store.dispatch(hit(store.fight().combatants.find((one) => one.name === name).id, amount));
  await store.idle();
}

const hpOf = async (phone, name) =>
  (await fightOn(phone)).fight().combatants.find((one) => one.name === name).hp;

let a, b, clock;

/** Both phones hold a campaign whose party is in a fight with the Warden. */
beforeEach(async () => {
  clock = createClock();
  [a, b] = await Promise.all([0, 1].map(() => createSqliteApp(undefined, { now: clock.now })));
  await add(a, 'campaigns', { id: 'campaign' });
  await add(a, 'notes', { id: 'note', campaignId: 'campaign' });
  await add(a, 'parties', { id: 'party' });
  await add(a, 'characters', { id: 'aria', partyId: 'party', name: 'Aria', maxHp: 38, level: 5 });
  await add(a, 'bosses', { id: 'boss', name: 'Warden', hp: 100 });
  await add(a, 'groups', { id: 'group', bosses: [{ bossId: 'boss', qty: 1 }] });
  await startFight(a, { campaignId: 'campaign', partyId: 'party', bossId: 'boss' });
  (await fightOn(a)).dispatch({ type: 'beginCombat' });
  await fightOn(a);
  await importFile(b, await fileOf(a), 'replace');
  await fightOn(b);
  clock.time += HOUR;
});

test('a summary and a level from one phone, and plans and a fight’s end from the other, all survive', async () => {
  const { id } = (await fightOn(a)).fight().encounter;
  await edit(a, 'notes', 'note', { summary: 'From A' });
  await edit(a, 'characters', 'aria', { level: 6, maxHp: 45 });
  await hurt(b, 'Aria', 18);
  await edit(b, 'notes', 'note', { plans: 'From B' });
  await endFight(b);

  const { changes } = sections((await preview(a, await fileOf(b))).get().plan);
  expect(changes.filter(({ status }) => status === 'both')).toEqual([]);
  await send(a, b);
  await send(b, a);
  for (const phone of [a, b]) {
    expect(await phone.repository.get('notes', 'note')).toMatchObject({ summary: 'From A', plans: 'From B' });
    expect(phone.records.get('characters', 'aria')).toMatchObject({ level: 6, maxHp: 45, currentHp: 20 });
    expect(phone.records.get('encounters', id).status).toBe('ended');
    expect(await deletedTitles(phone)).toEqual([]);
  }
});

test('a fight that was played on both phones leaves the loser in Recently deleted, ready to play on', async () => {
  await hurt(a, 'Warden', 10);
  await hurt(b, 'Warden', 30);
  const winner = (await fightOn(a)).fight();
  await send(b, a);
  expect(await hpOf(a, 'Warden')).toBe(70);

  await restoreFromDeleted(a, (await listDeleted(a))[0]);
  const copy = a.records.all('encounters').find(({ id }) => id !== winner.encounter.id);
  await switchToFight(a, copy.id);
  const { encounter, combatants } = (await fightOn(a)).fight();
  expect(combatants.map(({ id }) => id)).toContain(encounter.activeId);
  expect([copy.campaignId, await hpOf(a, 'Warden')]).toEqual(['campaign', 90]);
  await switchToFight(a, winner.encounter.id);
  expect(await hpOf(a, 'Warden')).toBe(70);
});

test('a page that each phone made for one NPC keeps what each wrote', async () => {
  const page = { id: 'page-ysolde', campaignId: 'campaign', name: 'Ysolde' };
  await a.records.commit([save('pages', { ...page, about: 'Keeps the ferry.' })]);
  clock.time += HOUR;
  await b.records.commit([save('pages', { ...page, secret: 'Has the shard.' })]);
  await send(b, a);
  await send(a, b);
  const [onA, onB] = await Promise.all([a, b].map((phone) => phone.repository.get('pages', page.id)));
  expect(onA).toMatchObject({ about: 'Keeps the ferry.', secret: 'Has the shard.' });
  expect(onB).toEqual(onA);
});

describe('what a merged export brings back', () => {
  const bossesOn = (phone) => phone.records.get('groups', 'group').bosses.map(({ bossId }) => bossId);

  test('returns to its group, on both phones', async () => {
    await deleteRecord(a, 'boss', 'boss');
    await send(b, a);
    await send(a, b);
    expect([a, b].map(bossesOn)).toEqual([['boss'], ['boss']]);
  });

  test('takes back its fight, as that now stands', async () => {
    await deleteCampaign(a, 'campaign');
    await hurt(a, 'Warden', 10);
    await send(b, a);
    expect([a.records.all('encounters')[0].campaignId, await hpOf(a, 'Warden')]).toEqual(['campaign', 90]);
  });
});
