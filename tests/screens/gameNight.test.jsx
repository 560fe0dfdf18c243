import { act, screen } from '@testing-library/react-native';
import { addLinks } from '../../app/services/links';
import { createFightStore } from '../../app/store/fightStore';
import { add } from '../support/builders';
import { namesIn } from '../support/fights';
import { preparedApp } from '../support/preparedApp';
import { control, fill, press, renderApp } from '../support/renderApp';

const AMBUSH = 'Ambush at the ford';
const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function shown(prepare) {
  const world = await preparedApp();
  await prepare?.(world);
  const app = await renderApp(world.app);
  return { ...world, fight: () => app.singleton(createFightStore).fight() };
}

async function addNightWatch({ app, campaignId }) {
  const { id } = await add(app, 'parties', { name: 'Night Watch' });
  await add(app, 'characters', { partyId: id, name: 'Vimm' });
  await addLinks(app, [campaignId], 'party', [id]);
}

test('with two parties, the hub names the one that Run takes, and it or the group changes that', async () => {
  const { fight } = await shown(addNightWatch);
  await press('Frost Crown');
  expect(control('The Lantern Company')).toHaveTextContent(/Run takes this party/);
  await press('Use Night Watch', `Run ${AMBUSH}`);
  expect(namesIn(fight())).toContain('Vimm');
  await press('Campaigns', AMBUSH, 'Change party', 'The Lantern Company', 'Back', `Run ${AMBUSH}`);
  expect(namesIn(fight())).toContain('Aria');
});

test('Run in the Library takes the edition and party of the group’s campaign, and asks if it has two', async () => {
  const { app, campaignId, groupId, partyId, fight } = await shown();
  await press('Library', 'Groups', `Run ${AMBUSH}`);
  expect(fight().encounter).toMatchObject({ edition: '2014', partyId });
  expect(app.records.get('encounters', fight().encounter.id).campaignId).toBe(campaignId);
  await act(async () =>
    addLinks(app, [(await add(app, 'campaigns', { name: 'Salt Road' })).id], 'group', [groupId]),
  );
  await press('Library', `Run ${AMBUSH}`, 'Salt Road · 2024');
  expect(fight().encounter).toMatchObject({ edition: '2024', partyId: null });
});

test('Run again returns to the setup that was begun, and asks once the group has changed', async () => {
  const { app, fight } = await shown();
  const aria = () => fight().combatants.find(({ name }) => name === 'Aria');
  await press(
    'Frost Crown',
    `Run ${AMBUSH}`,
    /^Initiative of Aria/,
    '1',
    '7',
    'Set',
    'Close the pad',
    'Campaigns',
    `Run ${AMBUSH}`,
  );
  shows('This is the setup that you began.');
  expect(aria().initiative).toBe(17);
  await press('Campaigns', AMBUSH, 'More Goblin', 'Run', 'Start afresh, with the edits');
  expect(namesIn(fight())).toContain('Goblin 5');
  expect(app.records.all('encounters')).toHaveLength(1);
});

test('the picker stays open with the difficulty, and Suggest fills a new group and names it', async () => {
  const { app } = await shown();
  await press(
    'Frost Crown',
    'New group',
    'Add monster',
    /^Goblin, /,
    /^Goblin, /,
    /^Goblin, /,
    'One Goblin fewer',
  );
  shows('Total 100 XP');
  shows('Easy');
  await press('Done', 'Suggest', 'Hard', 'Forest', 'Add them', 'Done');
  expect(app.records.all('groups').at(-1)).toMatchObject({ name: '2 Goblins', entries: [{ qty: 4 }] });
});

test('a group that is played folds away, and Play next brings it back to the top', async () => {
  await shown(async ({ app, campaignId }) => {
    const { id } = await add(app, 'groups', {
      name: 'Wolves',
      entries: [{ monsterId: 'srd-2014:goblin', qty: 1 }],
    });
    await addLinks(app, [campaignId], 'group', [id]);
  });
  const runs = () =>
    screen.getAllByLabelText(/^Run /).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  await press('Frost Crown', 'More for Wolves', 'Mark as played');
  expect(runs()).toEqual([`Run ${AMBUSH}`]);
  await press('1 played', 'More for Wolves', 'Play next');
  expect(runs()).toEqual(['Run Wolves', `Run ${AMBUSH}`]);
});

test('a character takes one of their own forms in two taps', async () => {
  const { fight } = await shown();
  await press(
    'Frost Crown',
    'Aria in the party',
    'Add a form',
    /^Marsh Lurker, /,
    'Done',
    `Run ${AMBUSH}`,
    'Begin combat',
  );
  await press(/^Aria(,|$)/, 'Become Marsh Lurker');
  expect(fight().combatants.find(({ name }) => name === 'Aria').form).toMatchObject({ name: 'Marsh Lurker' });
});

test('a new row has the level of the one above, and is no character until more is typed', async () => {
  const { app, partyId } = await shown();
  await press('Frost Crown', 'The Lantern Company', 'Add character');
  expect(screen.getByLabelText('Character 3 level')).toHaveDisplayValue('3');
  await press('Done');
  expect(app.records.children('characters', partyId)).toHaveLength(2);
  expect(app.records.all('drafts')).toEqual([]);
});

test('loot that is added while wrapping up is handed out, and Undo returns to the sheet', async () => {
  const { app } = await shown();
  const holders = () => app.records.all('links').flatMap(({ holder }) => holder || []);
  await press('Frost Crown', 'Wrap up', 'Add loot');
  await fill({ 'What they found': 'bag of holding' });
  await press('Add', 'Aria gets Bag of Holding', 'Borin gets Bag of Holding', 'Award and add to note');
  shows('Loot: Bag of Holding (Borin).');
  expect(holders()).toEqual(['Borin']);
  await press('Undo');
  expect(holders()).toEqual([]);
  expect(control('Borin gets Bag of Holding')).toBeChecked();
});

test('a wrap-up that was opened too soon takes in the fight once it ends', async () => {
  await shown();
  await press('Frost Crown', `Run ${AMBUSH}`, 'Begin combat', 'Campaigns', 'Wrap up');
  shows(/^Not counted until it ends/);
  await press('Combat', 'End', 'Campaigns');
  expect(await screen.findByText('4 Goblins')).toBeOnTheScreen();
});
