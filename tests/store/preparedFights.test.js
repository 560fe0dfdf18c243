import { describeOffer } from '../../app/rules/combat/waves';
import { rowName, rowsOf } from '../../app/rules/combat/mobs';
import { patch } from '../../app/rules/records/changes';
import { deleteCampaign } from '../../app/services/campaigns';
import { begunSetup } from '../../app/services/fights/lifecycle';
import { groupsOf, moveGroup } from '../../app/services/campaigns/groupOrder';
import { assessGroup, withCreature } from '../../app/services/groups';
import { addLinks } from '../../app/services/links';
import { campaignParty, chooseParty } from '../../app/services/parties';
import { changeSettings } from '../../app/services/settings';
import { takeBack } from '../../app/services/undo';
import { addToFight, bringInWaves, endFight, startFight, undoEnd } from '../../app/store/fightActions';
import { add } from '../support/builders';
import { namesIn, opened } from '../support/fights';
import { GOBLIN, preparedApp } from '../support/preparedApp';

const entries = [
  { monsterId: GOBLIN, qty: 2 },
  { monsterId: GOBLIN, qty: 1, name: 'Snik' },
  { monsterId: GOBLIN, qty: 1, name: 'Turncoat', ally: true },
  { monsterId: 'srd-2014:marsh-lurker', qty: 2, round: 3 },
];

async function running(fields) {
  const world = await preparedApp(fields);
  const store = await opened(world.app);
  await startFight(world.app, { campaignId: world.campaignId, groupId: world.groupId });
  await store.idle();
  const toRound = (round) => {
    store.dispatch({ type: 'beginCombat' });
    while (store.fight().encounter.round < round) store.dispatch({ type: 'nextTurn' });
  };
  return { ...world, store, toRound };
}

describe('a group’s lines', () => {
  test('allies add no XP, and a later wave does', async () => {
    const { app, groupId, ...against } = await preparedApp({ entries });
    const lurker = app.library.find('monster', 'srd-2014:marsh-lurker');
    expect(assessGroup(app, app.records.get('groups', groupId), against).xp).toBe(150 + 2 * lurker.xp);
  });

  test('one more goblin never joins the named one or the ally', async () => {
    const { app } = await preparedApp();
    const more = withCreature(
      app,
      { entries: entries.slice(1) },
      app.library.find('monster', GOBLIN),
      '2014',
    );
    expect(more.entries).toEqual([...entries.slice(1), { monsterId: GOBLIN, qty: 1 }]);
  });

  test('keep their names and sides, and a named one stays out of the mob', async () => {
    const { app, campaignId, groupId } = await preparedApp({ entries });
    await changeSettings(app, { shareRolls: true });
    const store = await opened(app);
    await startFight(app, { campaignId, groupId });
    const sides = rowsOf(store.fight().combatants).map((row) => `${rowName(row)}: ${row[0].side}`);
    expect(sides.sort()).toEqual([
      'Aria: ally',
      'Borin: ally',
      'Goblin ×2: enemy',
      'Snik: enemy',
      'Turncoat: ally',
    ]);
  });

  test('in their lair, foes have its extra uses and XP, and by the 2014 rules it gets a turn', async () => {
    const { app, campaignId, groupId } = await preparedApp({ inLair: true });
    const boss = await add(app, 'bosses', {
      legendary: [{ name: 'Glare', text: '' }],
      legendaryUsesInLair: 4,
      crOverride: '10',
    });
    await app.records.commit([patch('groups', groupId, { bosses: [{ bossId: boss.id, qty: 1 }] })]);
    const store = await opened(app);
    await startFight(app, { campaignId, groupId });
    const warden = store.fight().combatants.find(({ sourceId }) => sourceId === boss.id);
    expect(warden).toMatchObject({ inLair: true, counters: [{ max: 4 }], xp: 7200 });
    expect(assessGroup(app, app.records.get('groups', groupId), { campaignId }).xp).toBe(7200 + 4 * 50);
    expect(namesIn(store.fight())).toContain('Lair action');
    store.dispatch({ type: 'setInLair', id: warden.id, inLair: false });
    expect(store.fight().combatants.find(({ id }) => id === warden.id).xp).toBe(5900);
  });
});

describe('a wave', () => {
  test('is offered in its round, also after a restart, arrives once, and Undo puts it back', async () => {
    const { app, store, toRound } = await running({ entries });
    toRound(2);
    expect(describeOffer(store.fight())).toBe('');
    toRound(3);
    await store.idle();
    expect(describeOffer((await opened(await app.restart())).fight())).toBe('Round 3: 2 Marsh Lurkers.');
    const { waves, activeId } = store.fight().encounter;
    await Promise.all([bringInWaves(app, waves), bringInWaves(app, waves)]);
    expect(namesIn(store.fight()).filter((name) => name.startsWith('Marsh'))).toHaveLength(2);
    expect(store.fight().encounter).toMatchObject({ waves: [], activeId });
    expect(store.undo().label).toBe('2 Marsh Lurkers arrived');
    expect(store.fight().encounter.waves).toEqual(waves);
  });

  test('is offered early once no foe stands', async () => {
    const { store, toRound } = await running({ entries: entries.slice(2) });
    toRound(1);
    expect(describeOffer(store.fight())).toBe('Round 3: 2 Marsh Lurkers.');
  });

  test('of a group that joins a fight under way counts from that round', async () => {
    const { app, store, toRound } = await running();
    toRound(2);
    await addToFight(app, { groupId: (await add(app, 'groups', { entries: entries.slice(3) })).id });
    expect(store.fight().encounter.waves).toMatchObject([{ round: 4 }]);
  });
});

test('groups keep the user’s order, and one that is played goes last until its fight is reopened', async () => {
  const { app, campaignId, groupId, store, toRound } = await running();
  const [wolves, bats] = [
    await add(app, 'groups', { name: 'Wolves' }),
    await add(app, 'groups', { name: 'Bats' }),
  ];
  await addLinks(app, [campaignId], 'group', [wolves.id, bats.id]);
  const order = () => groupsOf(app, campaignId).map(({ name }) => name.split(' ')[0]);
  expect(order()).toEqual(['Ambush', 'Wolves', 'Bats']);
  await moveGroup(app, campaignId, bats.id, groupId);
  expect(order()).toEqual(['Ambush', 'Bats', 'Wolves']);
  toRound(1);
  const { id } = store.fight().encounter;
  await endFight(app);
  expect(order()).toEqual(['Bats', 'Wolves', 'Ambush']);
  await undoEnd(app, id);
  expect(order()).toEqual(['Ambush', 'Bats', 'Wolves']);
});

test('a campaign’s party changes only when it is chosen', async () => {
  const { app, campaignId, partyId } = await preparedApp();
  const older = await add(app, 'parties', {
    id: '0',
    name: 'Night Watch',
    createdAt: '2020-01-01T00:00:00Z',
  });
  await addLinks(app, [campaignId], 'party', [older.id]);
  for (const expected of [partyId, older.id]) {
    expect(campaignParty(app, campaignId).id).toBe(expected);
    await takeBack(app, await deleteCampaign(app, campaignId));
    expect(campaignParty(await app.restart(), campaignId).id).toBe(expected);
    await chooseParty(app, campaignId, older.id);
  }
});

test('a setup counts as begun once it is worked on, for that group and party alone', async () => {
  const { app, campaignId, groupId, store } = await running();
  expect(begunSetup(app, { campaignId, groupId })).toBeUndefined();
  store.dispatch({ type: 'rollAll' });
  await store.idle();
  const { id } = store.fight().encounter;
  expect(begunSetup(app, { campaignId, groupId })).toMatchObject({ id, isOutdated: false });
  expect(begunSetup(app, { campaignId, groupId, partyId: 'other' })).toBeUndefined();
  await app.records.commit([patch('groups', groupId, { entries })]);
  expect(begunSetup(app, { campaignId, groupId })).toMatchObject({ id, isOutdated: true });
  await startFight(app, { campaignId, groupId, replacedId: id });
  await store.idle();
  expect(app.records.all('encounters').map((row) => row.id)).toEqual([store.fight().encounter.id]);
});
