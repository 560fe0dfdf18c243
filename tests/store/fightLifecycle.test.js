import fc from 'fast-check';
import {
  addToFight,
  deleteFight,
  endFight,
  restoreFight,
  startFight,
  switchToFight,
  undoEnd,
} from '../../app/store/fightActions';
import { dataOf, importFile } from '../support/backupApp';
import { sample } from '../support/backups';
import { add } from '../support/builders';
import { begun, hit, namesIn, opened, randomPlay } from '../support/fights';
import { createTestApp } from '../support/testApp';
import { deleteCampaign } from '../../app/services/campaigns';
import { RECENT_MONSTERS } from '../../app/services/fights/recruiting';
import { changeSettings } from '../../app/services/settings';

const GOBLIN = { monsters: [{ monsterId: 'srd-2014:goblin', qty: 1 }] };
const named = (store, name) => store.fight().combatants.find((each) => each.name === name);
const statuses = (app) => app.records.all('encounters').map((row) => row.status);

test('after any play, a fight that is exported and imported equals the live one', () =>
  fc.assert(
    fc.asyncProperty(randomPlay, async (moves) => {
      const { app, store } = await begun();
      for (const move of moves) store.dispatch(move(store.fight()));
      await store.idle();
      const other = await createTestApp();
      await importFile(other, await dataOf(app), 'replace');
      expect((await opened(other)).fight()).toEqual(store.fight());
    }),
    { numRuns: 12 },
  ));

describe('a fight from a backup with only the required fields', () => {
  async function openSample(change = () => {}) {
    const { data } = sample();
    change(data);
    const app = await createTestApp();
    await importFile(app, data, 'replace');
    return { app, store: await opened(app) };
  }

  test('plays on, survives a restart and writes HP back', async () => {
    const { app, store } = await openSample();
    const warden = named(store, 'Frost Warden');
    expect(store.fight().encounter).toMatchObject({ activeId: warden.id, round: 2 });
    expect(warden).toMatchObject({ attacks: [{ name: 'Glaive' }], xp: 2300 });
    store.dispatch({ type: 'nextTurn' });
    store.dispatch(hit(named(store, 'Aria').id, 4));
    await store.idle();
    expect((await opened(await app.restart())).fight()).toEqual(store.fight());
    await endFight(app);
    expect(app.records.all('characters').map((row) => row.currentHp)).toEqual([5, null, 20, null]);
  });

  test('keeps its own order, knows its conditions, and has a 0/0 entry that cannot fall', async () => {
    const { store } = await openSample(({ encounters, combatants }) => {
      Object.assign(encounters[0], { status: 'setup', round: 1 });
      Object.assign(combatants.at(-1), { initiative: 30, hp: 0, maxHp: 0, conditions: ['prone'] });
    });
    store.dispatch({ type: 'beginCombat' });
    store.dispatch(hit(named(store, 'Stray mule').id, 5));
    expect(store.fight().combatants.at(-1)).toMatchObject({
      name: 'Stray mule',
      defeated: false,
      conditions: ['Prone'],
    });
  });

  test('never gives a number again', async () => {
    const { app, store } = await openSample(({ campaigns }) => (campaigns[0].editionOverride = '2014'));
    store.dispatch({ type: 'removeCombatant', id: named(store, 'Goblin 1').id });
    await addToFight(app, GOBLIN);
    expect(namesIn(store.fight())).toContain('Goblin 2');
  });

  test('goes on when its campaign is deleted, and rejoins it on Undo', async () => {
    const { app, store } = await openSample();
    const [{ id, campaignId }] = app.records.all('encounters');
    const undo = await deleteCampaign(app, campaignId);
    store.dispatch({ type: 'nextTurn' });
    await store.idle();
    await app.records.commit(undo);
    store.dispatch({ type: 'nextTurn' });
    await store.idle();
    expect(app.records.get('encounters', id)).toMatchObject({ campaignId, turnIndex: 4 });
  });
});

test('an import replaces the open fight, with its history and an action that was still being saved', async () => {
  const { app, store } = await begun();
  const data = await dataOf(app);
  const exported = store.fight();
  store.dispatch(hit('Dragon', 5));
  await importFile(app, data, 'replace');
  await store.idle();
  expect(store.get().openFight).toMatchObject({ fight: exported, steps: [] });
});

test('a deleted fight that is restored is the current one again, with its history', async () => {
  const { app, store } = await begun();
  const { fight, steps } = store.get().openFight;
  const undo = await deleteFight(app, fight.encounter.id);
  expect(store.fight()).toBeUndefined();
  await restoreFight(app, undo);
  expect(store.fight()).toEqual(fight);
  expect(store.get().openFight.steps.map((step) => step.label)).toEqual(steps.map((step) => step.label));
});

test('reopening an ended fight drops the setup that End made, and no other', async () => {
  const { app, store } = await begun();
  const { id } = store.fight().encounter;
  await startFight(app, {});
  const waiting = store.fight().encounter.id;
  await switchToFight(app, id);
  await endFight(app);
  await switchToFight(app, waiting);
  const again = await app.restart();
  await undoEnd(again, id);
  expect(
    again.records
      .all('encounters')
      .map((row) => row.id)
      .sort(),
  ).toEqual([id, waiting].sort());
});

test('Run drops every untouched setup, and its monsters become recent ones', async () => {
  const { app, store } = await begun();
  const { id } = store.fight().encounter;
  await startFight(app, {});
  await switchToFight(app, id);
  const group = await add(app, 'groups', { entries: GOBLIN.monsters });
  await startFight(app, { groupId: group.id });
  await app.records.read(() => {});
  expect(statuses(app)).toEqual(['active', 'setup']);
  expect(app.records.device(RECENT_MONSTERS)).toEqual([store.fight().combatants[0].sourceId]);
});

describe('Run shows its fight before it is stored', () => {
  test('and that fight is the one stored, with what was done to it meanwhile', async () => {
    const { app, store } = await begun();
    const group = await add(app, 'groups', { entries: GOBLIN.monsters });
    await startFight(app, { groupId: group.id });
    expect([namesIn(store.fight()), statuses(app)]).toEqual([['Goblin Warrior'], ['active']]);
    store.dispatch({ type: 'beginCombat' });
    await store.idle();
    expect((await opened(await app.restart())).fight()).toEqual(store.fight());
  });

  test('in its campaign’s edition', async () => {
    const { app, store } = await begun();
    const campaign = await add(app, 'campaigns', { editionOverride: '2014' });
    await startFight(app, { campaignId: campaign.id });
    expect([store.fight().encounter.edition, statuses(app)]).toEqual(['2014', ['active']]);
  });

  test('and the last fight comes back if it cannot be', async () => {
    const { app, store } = await begun();
    const last = store.fight();
    const group = await add(app, 'groups', { entries: GOBLIN.monsters });
    app.disk.full = true;
    await startFight(app, { groupId: group.id });
    store.dispatch({ type: 'beginCombat' });
    await store.idle();
    expect(store.fight()).toEqual(last);
    expect(store.get().failure).toMatch(/out of space.*No fight was started/);

    app.disk.full = false;
    store.dispatch(hit('Goblin', 1));
    await store.idle();
    expect(statuses(app)).toEqual(['active']);
    expect((await opened(await app.restart())).fight()).toEqual(store.fight());
  });
});

test('the setup after End takes the edition in force until an enemy joins', async () => {
  const { app, store } = await begun();
  await endFight(app);
  await changeSettings(app, { defaultEdition: '2014' });
  expect((await opened(await app.restart())).fight().encounter.edition).toBe('2014');
  await addToFight(app, GOBLIN);
  await changeSettings(app, { defaultEdition: '2024' });
  expect(store.fight().encounter.edition).toBe('2014');
  expect(namesIn(store.fight())).toContain('Goblin');
});
