import fc from 'fast-check';
import {
  addToFight,
  chooseRolledHp,
  endFight,
  startFight,
  switchToFight,
  undoEnd,
} from '../../app/store/fightActions';
import { add } from '../support/builders';
import { begun, foe, hit, namesIn, opened, randomPlay } from '../support/fights';
import { openSqlDatabase } from '../support/sqlDatabase';
import { createTestApp } from '../support/testApp';
import { patch, remove } from '../../app/rules/records/changes';
import { openSqliteRepository } from '../../app/data/repository';
import { changeSettings } from '../../app/services/settings';

test('after any play on SQLite, a restart gives the same fight, which undoes and redoes through every state', () =>
  fc.assert(
    fc.asyncProperty(randomPlay, async (moves) => {
      const { app, store } = await begun(undefined, {
        repository: await openSqliteRepository(await openSqlDatabase()),
      });
      const states = [store.fight()];
      for (const move of moves) if (store.dispatch(move(store.fight()))) states.push(store.fight());
      await store.idle();

      const again = await opened(await app.restart());
      for (const [at, state] of [...states].reverse().entries()) {
        if (at) again.undo();
        expect(again.fight()).toEqual(state);
      }
      while (again.redo());
      expect(again.fight()).toEqual(states.at(-1));
    }),
    { numRuns: 12 },
  ));

test('a failed save returns to the last saved state, and drops what was built on it', async () => {
  const { app, store } = await begun();
  const saved = store.fight();
  app.disk.full = true;
  store.dispatch(hit('Dragon', 5));
  store.dispatch({ type: 'nextTurn' });
  expect(store.fight().encounter.activeId).toBe('Dragon');
  await store.idle();
  expect(store.get()).toMatchObject({
    failure: expect.stringMatching(/out of space/),
    openFight: { fight: saved },
  });

  app.disk.full = false;
  store.dispatch(hit('Goblin', 1));
  await store.idle();
  expect((await opened(await app.restart())).fight()).toEqual(store.fight());
});

test('in a fight of 100, an action stores only what it changed', async () => {
  const { app, store } = await begun(
    Array.from({ length: 100 }, (_, n) => foe('Rat', n % 20, { id: `rat${n}` })),
  );
  store.dispatch(hit('rat50', 3));
  await store.idle();
  expect([...app.records.lastWrites().get('combatants').keys()]).toEqual(['rat50']);
  expect(JSON.stringify([...app.records.lastWrites().get('steps').values()]).length).toBeLessThan(500);
});

describe('with a campaign', () => {
  let app, store, campaign, aria, group, boss;
  const idOf = (name) => store.fight().combatants.find((each) => each.name === name).id;
  const storedHp = () => app.records.get('characters', aria.id).currentHp;

  async function run(sources = { groupId: group.id }) {
    const missing = await startFight(app, { campaignId: campaign.id, ...sources });
    store.dispatch({ type: 'beginCombat' });
    await store.idle();
    return missing;
  }

  beforeEach(async () => {
    app = await createTestApp();
    store = await opened(app);
    campaign = await add(app, 'campaigns');
    const party = await add(app, 'parties');
    aria = await add(app, 'characters', { partyId: party.id });
    boss = await add(app, 'bosses', {
      actions: [
        { name: 'Glaive', text: 'Melee Weapon Attack: +6 to hit. Hit: 15 (2d10 + 4) slashing damage.' },
      ],
    });
    const entries = [
      { monsterId: 'srd-2014:goblin', qty: 2 },
      { monsterId: 'unknown:lurker', qty: 1 },
    ];
    group = await add(app, 'groups', { entries });
    await add(app, 'links', { campaignId: campaign.id, entityType: 'party', entityId: party.id });
  });

  test('Run brings the party and rolled enemies in the campaign’s edition, which the fight keeps', async () => {
    expect(await startFight(app, { campaignId: campaign.id, groupId: group.id })).toEqual(['unknown:lurker']);
    expect(namesIn(store.fight()).sort()).toEqual(['Aria', 'Goblin Warrior 1', 'Goblin Warrior 2']);
    expect(store.fight().combatants.map((each) => each.initiative === null)).toEqual([true, false, false]);
    await changeSettings(app, { defaultEdition: '2014' });
    await addToFight(app, { groupId: group.id });
    expect(namesIn(store.fight())).toContain('Goblin Warrior 4');
  });

  test('a second fight pauses the first, and only an untouched setup is replaced', async () => {
    await run();
    const first = store.fight();
    await startFight(app, { campaignId: campaign.id, bossId: boss.id });
    await startFight(app, { campaignId: campaign.id, bossId: boss.id });
    expect(app.records.all('encounters').map((row) => row.status)).toEqual(['active', 'setup']);
    await switchToFight(app, first.encounter.id);
    expect(store.fight()).toEqual(first);
  });

  test('a fight outlives its sources and its campaign, and never changes a boss card', async () => {
    await run({ bossId: boss.id });
    store.dispatch(hit(idOf('Frost Warden'), 10));
    await store.idle();
    expect(app.records.get('bosses', boss.id)).toEqual(boss);
    const { id } = store.fight().encounter;
    const gone = [
      remove('bosses', boss.id),
      remove('parties', aria.partyId),
      remove('campaigns', campaign.id),
    ];
    await app.records.commit([...gone, patch('encounters', id, { campaignId: null })]);
    store.dispatch({ type: 'nextTurn' });
    await store.idle();
    expect(app.records.get('encounters', id).campaignId).toBeNull();
    expect((await opened(await app.restart())).fight().combatants).toContainEqual(
      expect.objectContaining({ hp: 140, card: boss, attacks: [expect.objectContaining({ toHit: 6 })] }),
    );
    await endFight(app);
    expect(namesIn(store.fight())).toEqual(['Aria']);
  });

  test('End keeps the party, and undoing it gives the same fight', async () => {
    await run();
    store.dispatch(hit(idOf('Aria'), 29));
    const live = store.fight();
    await endFight(app);
    expect(store.fight()).toMatchObject({
      encounter: { status: 'setup' },
      combatants: [{ name: 'Aria', hp: 9, initiative: null }],
    });

    await undoEnd(app, live.encounter.id);
    expect(store.fight()).toEqual(live);
    expect(storedHp()).toBe(9);
    expect(app.records.all('encounters')).toHaveLength(1);
  });

  test.each([
    ['ended', () => endFight(app)],
    ['opened', () => switchToFight(app, store.fight().encounter.id)],
  ])('an action while a fight is being %s is refused aloud', async (_, switching) => {
    await run();
    const done = switching();
    for (const action of [() => store.dispatch(hit(idOf('Aria'), 5)), store.undo])
      expect(action).toThrow('Not done: a fight was being ended or opened.');
    await done;
    store.dispatch(hit(idOf('Aria'), 5));
    await store.idle();
    expect(storedHp()).toBe(33);
  });

  test('rolled HP applies to the monsters in setup, and average brings it back', async () => {
    await startFight(app, { campaignId: campaign.id });
    await addToFight(app, { monsters: [{ monsterId: 'srd-2014:goblin', qty: 12 }] });
    const spread = () =>
      new Set(
        store
          .fight()
          .combatants.slice(1)
          .map((each) => each.maxHp),
      ).size;
    await chooseRolledHp(app, true);
    expect(spread()).toBeGreaterThan(1);
    await chooseRolledHp(app, false);
    expect(spread()).toBe(1);
  });

  test('the history of a fight that ended long ago is dropped', async () => {
    await run();
    const { id } = store.fight().encounter;
    await endFight(app);
    app = await createTestApp({ repository: app.repository, now: () => '2027-03-01T00:00:00.000Z' });
    store = await opened(app);
    await run();
    await endFight(app);
    expect(await app.repository.list('steps', id)).toEqual([]);
    expect(await app.repository.list('combatants', id)).toHaveLength(3);
  });
});
