import { KINDS } from '../../app/rules/kinds';
import { addLinks } from '../../app/services/links';
import { addQuickNote } from '../../app/services/notes/quickNote';
import { addSample, isSampleChanged } from '../../app/services/sample';
import { CHARACTERS, GROUPS, POTIONS } from '../../app/services/sample/story';
import { endFight, removeSample, restoreFight, startFight } from '../../app/store/fightActions';
import { add } from '../support/builders';
import { builtItems, builtMonsters } from '../support/content/builtContent';
import { opened } from '../support/fights';
import { createTestApp } from '../support/testApp';

async function namesStored(app) {
  const lists = await Promise.all(
    KINDS.filter(({ local }) => !local).map(({ collection }) => app.repository.list(collection)),
  );
  return lists
    .flat()
    .map((record) => record.name ?? record.title ?? record.entityType)
    .sort();
}

test('the sample uses only what the catalogue has', () => {
  const known = new Set([...builtMonsters(), ...builtItems()].map(({ id }) => id));
  const lines = [
    ...GROUPS.flatMap(({ entries }) => entries),
    ...CHARACTERS.flatMap(({ companions = [] }) => companions),
  ];
  expect(
    [...lines.map(({ monsterId }) => monsterId), POTIONS.entityId].filter((id) => !known.has(id)),
  ).toEqual([]);
});

test('the sample goes whole, with the fights played in it, and Undo brings it all back', async () => {
  const first = await createTestApp();
  const campaignId = await addSample(first);
  const app = await first.restart();
  const store = await opened(app);
  const { entityId: bossId } = app.records.all('links').find(({ entityType }) => entityType === 'boss');
  await startFight(app, { campaignId, bossId });
  store.dispatch({ type: 'beginCombat' });
  await endFight(app);
  const before = await namesStored(app);
  const undo = await removeSample(app, campaignId);
  expect(await namesStored(app)).toEqual([]);
  expect(store.fight()).toBeUndefined();
  await restoreFight(app, undo);
  expect(await namesStored(app)).toEqual(before);
});

test('what the user made in it, or took for their own, stays', async () => {
  const app = await createTestApp();
  const campaignId = await addSample(app);
  const [own, made] = [await add(app, 'campaigns'), await add(app, 'parties')];
  await addLinks(app, [campaignId], 'party', [made.id]);
  await addLinks(app, [own.id], 'group', [app.records.all('groups').find(({ bosses }) => bosses.length).id]);
  await removeSample(app, campaignId);
  expect(await namesStored(app)).toEqual([
    'Frost Crown',
    'The Lantern Company',
    'The Sexton',
    'The belfry',
    'group',
  ]);
});

test('it is known to have changed once the user writes in it', async () => {
  const app = await createTestApp();
  const campaignId = await addSample(app);
  await app.records.load('notes', campaignId);
  expect(isSampleChanged(app, campaignId)).toBe(false);
  await addQuickNote(app, campaignId, { text: 'Mine' });
  expect(isSampleChanged(app, campaignId)).toBe(true);
});
