import { foeLines } from '../../app/rules/combat/summary';
import { firstChoices, workOutRewards } from '../../app/rules/wrapUp/rewards';
import { patch } from '../../app/rules/records/changes';
import { partyForm } from '../../app/services/kinds/party';
import { addQuickNote } from '../../app/services/notes/quickNote';
import { takeBack } from '../../app/services/undo';
import { nightOfCampaign, nightOfFight, unwrapping, wrapUp } from '../../app/services/wrapUp';
import { endFight, startFight, undoEnd } from '../../app/store/fightActions';
import { add } from '../support/builders';
import { hit, opened } from '../support/fights';
import { preparedApp } from '../support/preparedApp';

const BAG = 'srd-2014:bag-of-holding';
const PREPARED = { gold: 100, loot: '3 Bags of Holding: one is a mimic\n20 gp\nA map', tactics: 'They hide' };

/** Of four goblins, two are defeated, one is removed while it stands, and one is still there at the end. */
async function fought(fields = PREPARED) {
  const world = await preparedApp(fields);
  const { app, campaignId, groupId } = world;
  const store = await opened(app);
  const goblin = (number) => store.fight().combatants.find(({ name }) => name === `Goblin ${number}`).id;
  async function fight() {
    await startFight(app, { campaignId, groupId });
    store.dispatch({ type: 'beginCombat' });
    for (const number of [1, 2]) store.dispatch(hit(goblin(number), 99));
    store.dispatch({ type: 'removeCombatant', id: goblin(3) });
    const { id } = store.fight().encounter;
    await endFight(app);
    return id;
  }
  return { ...world, store, goblin, fight, fightId: await fight() };
}

const rewardsOf = (night, choices) => workOutRewards(night, { ...firstChoices(night), ...choices });

const held = ({ records }, { campaignId, partyId }) => ({
  characters: records.children('characters', partyId).map(({ xp, level }) => [xp, level]),
  gold: records.get('parties', partyId).gold,
  holders: records.all('links').flatMap(({ holder }) => holder || []),
  notes: records.children('notes', campaignId).map(({ keyEvents }) => keyEvents),
});

test('XP, gold, loot and the note are stored together, and undone together', async () => {
  const { app, ...world } = await fought();
  await add(app, 'links', {
    campaignId: world.campaignId,
    entityType: 'item',
    entityId: BAG,
    holder: 'Borin',
  });
  const night = await nightOfCampaign(app, world.campaignId);
  const before = held(app, world);
  const left = foeLines(night.fights[0]).find(({ fate }) => fate === 'left');
  const undo = await wrapUp(
    app,
    night,
    rewardsOf(night, { foes: { [left.key]: true }, holders: { 0: ['aria'] } }),
  );
  expect(held(app, world)).toEqual({
    characters: [
      [975, 3],
      [975, 3],
    ],
    gold: 120,
    holders: ['Borin, Aria ×3'],
    notes: [
      'A fight of 1 round. Defeated: 2 Goblins. Overcome: Goblin.\n' +
        '75 XP each. Loot: 120 gp; 3 Bags of Holding (Aria ×3); A map.',
    ],
  });
  expect((await nightOfCampaign(app, world.campaignId)).fights).toEqual([]);
  expect(await takeBack(app, undo)).toBe(true);
  expect(held(app, world)).toEqual(before);
  expect((await nightOfCampaign(app, world.campaignId)).fights).toHaveLength(1);
});

test('a night’s fights add up, a typed award wins, and a level follows the total', async () => {
  const { app, fight, ...world } = await fought({});
  await fight();
  const night = await nightOfCampaign(app, world.campaignId);
  expect(rewardsOf(night)).toMatchObject({ xp: 200, xpEach: 100 });
  expect(rewardsOf(night, { typedXp: 'lots' }).errors.xp).toMatch(/^XP must be a whole number/);
  const rewards = rewardsOf(night, { typedXp: '1,800', sharers: { borin: false } });
  await wrapUp(app, night, rewards);
  expect(rewards.text).toMatch(/\n1,800 XP each\. Aria reaches level 4\.$/);
  expect(held(app, world).characters).toEqual([
    [2700, 4],
    [null, 3],
  ]);
});

test('a party that overcame nobody is offered no loot', async () => {
  const { app, campaignId } = await fought();
  const night = await nightOfCampaign(app, campaignId);
  const foes = Object.fromEntries(foeLines(night.fights[0]).map(({ key }) => [key, false]));
  expect(rewardsOf(night, { foes })).toMatchObject({ gold: 0, text: 'A fight of 1 round.' });
});

test('the note names loot as its card does, while the campaign gets the real thing', async () => {
  const { app, campaignId } = await fought({
    loot: '2 Hungry Sacks\nRing of Clumsiness\nBriar Crown\nA forged map',
  });
  await add(app, 'customItems', { name: 'Briar Crown', description: 'It looks like a ring of brambles.' });
  const sack = await add(app, 'customItems', {
    name: 'Hungry Sack',
    description: 'It resembles a bag of holding.',
  });
  await add(app, 'customItems', { name: 'Ring of Clumsiness', description: 'Curse. You drop things.' });
  const night = await nightOfCampaign(app, campaignId);
  await wrapUp(app, night, rewardsOf(night));
  expect(app.records.children('notes', campaignId)[0].keyEvents).toMatch(
    /Loot: 2 Bags of Holding; Ring; Briar Crown; A map\.$/,
  );
  expect(app.records.all('links')).toContainEqual(
    expect.objectContaining({ entityId: sack.id, holder: 'The party ×2' }),
  );
});

test('a milestone levels everyone with no XP, and the party remembers that it plays so', async () => {
  const { app, ...world } = await preparedApp();
  const night = await nightOfCampaign(app, world.campaignId);
  await wrapUp(app, night, rewardsOf(night, { milestones: true, levelUp: true }));
  expect(held(app, world)).toMatchObject({
    characters: [
      [null, 4],
      [null, 4],
    ],
    notes: ['The party reaches level 4.'],
  });
  expect(firstChoices(await nightOfCampaign(app, world.campaignId))).toMatchObject({
    milestones: true,
    levelUp: false,
  });
});

test('nothing is given twice, by a second sheet or by a fight that was reopened', async () => {
  const { app, store, goblin, fightId, ...world } = await fought();
  const night = await nightOfFight(app, fightId);
  await wrapUp(app, night, rewardsOf(night));
  await expect(wrapUp(app, night, rewardsOf(night))).rejects.toThrow('Nothing was handed out');
  await undoEnd(app, fightId);
  store.dispatch(hit(goblin(4), 99));
  await endFight(app);
  const again = await nightOfFight(app, fightId);
  await wrapUp(app, again, rewardsOf(again));
  expect(held(app, world)).toMatchObject({
    characters: [
      [975, 3],
      [975, 3],
    ],
    gold: 120,
    holders: ['The party ×3'],
  });
  expect(held(app, world).notes[0]).toMatch(
    /^.*Defeated: 3 Goblins\.\n50 XP each\. Loot: .*\n\n25 XP each\.$/,
  );
});

describe('a fight that is reopened', () => {
  async function reopened(choicesFor, between = () => []) {
    const { app, fightId, ...world } = await fought();
    const night = await nightOfFight(app, fightId);
    await wrapUp(app, night, rewardsOf(night, choicesFor(night)));
    await app.records.commit(between(fightId));
    await undoEnd(app, fightId);
    await endFight(app);
    const again = await nightOfFight(app, fightId);
    return { app, world, again, rewards: rewardsOf(again) };
  }
  const offered = ({ gold, things }) => [gold, ...things.map(({ text, taken }) => [text, taken])];

  test('offers all its loot, if the party had lost', async () => {
    const lost = (night) => ({
      foes: Object.fromEntries(foeLines(night.fights[0]).map(({ key }) => [key, false])),
    });
    const { app, world, again, rewards } = await reopened(lost);
    await wrapUp(app, again, rewards);
    expect(held(app, world)).toMatchObject({ gold: 120, holders: ['The party ×3'] });
  });

  test('offers what was left behind, and no more', async () => {
    const { rewards } = await reopened(() => ({ typedGold: '50', taken: { 1: false } }));
    expect(offered(rewards)).toEqual([70, ['A map', true]]);
  });

  test('offers it unticked, if an earlier release wrapped it up', async () => {
    const forget = (id) => [patch('encounters', id, { awardedLoot: null })];
    const { rewards } = await reopened(() => ({}), forget);
    expect(offered(rewards)).toEqual([0, ['3 Bags of Holding', false], ['A map', false]]);
  });
});

test('a fight that is wrapped up the next week goes in the note of its own night', async () => {
  const { app, campaignId } = await fought();
  const later = { ...app, now: () => '2027-01-13T12:00:00.000Z' };
  const night = await nightOfCampaign(later, campaignId);
  await wrapUp(later, night, rewardsOf(night));
  expect(app.records.children('notes', campaignId)).toMatchObject([{ sessionDate: '2027-01-05' }]);
});

test('Undo takes out its own lines, and leaves a quick note that came after them', async () => {
  const { app, ...world } = await fought();
  const night = await nightOfCampaign(app, world.campaignId);
  const [before, rewards] = [held(app, world), rewardsOf(night)];
  const undo = await wrapUp(app, night, rewards);
  await addQuickNote(app, world.campaignId, { text: 'One got away' });
  expect(await takeBack(app, unwrapping(app, night, { undo, text: rewards.text }))).toBe(true);
  expect(held(app, world)).toEqual({ ...before, notes: ['One got away'] });
});

test('characters keep what they hold when they are renamed, even to each other’s names', async () => {
  const { app, ...world } = await fought();
  const night = await nightOfCampaign(app, world.campaignId);
  await wrapUp(app, night, rewardsOf(night, { holders: { 0: ['aria', 'borin'] } }));
  const target = { id: world.partyId };
  const values = partyForm.toValues(app, target);
  const characters = values.characters.map((row, at) => ({ ...row, name: ['Borin', 'Cael, Jr.'][at] }));
  await app.records.commit(
    partyForm.toChanges(app, partyForm.validate({ ...values, characters }).value, target),
  );
  expect(held(app, world).holders).toEqual(['Borin ×2, Cael Jr.']);
});
