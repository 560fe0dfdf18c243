import { act, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { deleteFight, startFight } from '../../app/store/fightActions';
import { createFightStore } from '../../app/store/fightStore';
import { add } from '../support/builders';
import { begun, foe, hero, opened } from '../support/fights';
import { fill, press, renderApp, settle } from '../support/renderApp';
import { createTestApp } from '../support/testApp';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const mockList = { broken: false };
jest.mock('../../app/screens/Combat/FightListScreen', () => {
  const { FightListScreen: Actual } = jest.requireActual('../../app/screens/Combat/FightListScreen');
  function FightListScreen(props) {
    if (mockList.broken) throw new Error('broken');
    return <Actual {...props} />;
  }
  return { FightListScreen };
});

const BITE = { name: 'Bite', toHit: 4, damage: [{ dice: { count: 1, sides: 20, bonus: 1 }, type: 'fire' }] };

async function showFight(options) {
  const { app } = await begun(
    [foe('Wolf', 15, { attacks: [BITE] }), hero('Aria', 5, { hp: 50, maxHp: 50 })],
    options,
  );
  await renderApp(app);
  await press('Combat');
  return app;
}

test('a screen that crashes can be left, or tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await showFight();
  mockList.broken = true;
  await press('More', 'Other fights', 'Go back', 'Next', 'More', 'Other fights');
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
  mockList.broken = false;
  await press('Try again');
  expect(screen.getByLabelText(/^Wolf, .*Current$/)).toBeOnTheScreen();
  logged.mockRestore();
});

test('the screen stays awake while a fight is under way, and only then', async () => {
  jest.clearAllMocks();
  const tags = (call) => call.mock.calls.map(([tag]) => tag);
  const held = () => tags(activateKeepAwakeAsync).filter((tag) => !tags(deactivateKeepAwake).includes(tag));
  await showFight();
  expect(held()).toHaveLength(1);
  await press('End');
  expect(held()).toHaveLength(0);
  await press('Undo');
  expect(held()).toHaveLength(1);
});

test('a critical hit’s damage waits in its sheet while its table is read', async () => {
  await showFight({ die: (sides) => sides });
  await press('Use Bite', 'Crit table');
  expect(screen.getByLabelText(/^Rolled: .*100/)).toBeOnTheScreen();
  await press('Close', 'Target Aria', 'Apply');
  expect(screen.getByLabelText('HP of Aria: 9 of 50')).toBeOnTheScreen();
});

test('a fight that is deleted and restored is back on the Combat tab', async () => {
  await showFight();
  await press('More', 'Other fights', 'Delete Wolf', 'Undo', 'Back');
  expect(screen.getByLabelText('Wolf, active')).toBeOnTheScreen();
});

test('the keypad opens blank for its next target, whatever it held before', async () => {
  await showFight();
  await press(/^HP of Aria/, 'Fire', '7', 'Damage', /^HP of Wolf/);
  expect(screen.getByRole('heading', { name: 'Wolf' })).toBeOnTheScreen();
  expect(screen.getByTestId('pad-value')).toHaveTextContent('0');
  expect(screen.getByLabelText('Fire')).not.toBeChecked();
  await press('2', 'Damage');
  expect(screen.getByLabelText('HP of Aria: 43 of 50')).toBeOnTheScreen();
});

test.each([
  ['someone joins', ['More', 'Add a lair action']],
  ['a pad opens', [/^HP of Aria/]],
])('the offer to redo goes when %s', async (_, steps) => {
  await showFight();
  await press('Next', 'Undo');
  expect(screen.getByLabelText('Redo')).toBeOnTheScreen();
  await press(...steps);
  expect(screen.queryByLabelText('Redo')).toBeNull();
});

test('a fight that goes while its tab is hidden leaves an empty setup', async () => {
  const app = await showFight();
  await press('Library');
  await act(() => deleteFight(app, app.records.all('encounters')[0].id));
  await press('Combat');
  expect(screen.getByText('Who is fighting?')).toBeOnTheScreen();
});

describe('with a campaign’s party', () => {
  let app, campaign, party, aria;
  const stored = () => app.records.children('characters', party.id);

  beforeEach(async () => {
    app = await createTestApp();
    campaign = await add(app, 'campaigns');
    party = await add(app, 'parties');
    aria = await add(app, 'characters', { partyId: party.id });
    await add(app, 'characters', { partyId: party.id, name: 'Borin', order: 1 });
    await add(app, 'links', { campaignId: campaign.id, entityType: 'party', entityId: party.id });
  });

  test('a fight begun outside the campaign can still go into its note', async () => {
    await showSetup();
    await press('Begin combat', 'End', 'Summary', 'Award and add to note');
    expect(await app.records.load('notes', campaign.id)).toMatchObject([
      { keyEvents: expect.stringContaining('1 round') },
    ]);
  });

  async function showSetup() {
    await opened(app);
    await startFight(app, { partyId: party.id });
    await renderApp(app);
    await press('Combat');
  }

  test('a summary goes into the note once, and so does a second fight that ends alike', async () => {
    await showSetup();
    const fight = ['Begin combat', 'End', 'Summary', 'Award and add to note', 'Back'];
    await press(...fight, 'Summary');
    expect(await screen.findByText('Wrapped up, in “Session 1”')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Award and add to note')).toBeNull();
    await press('Back', ...fight);
    const [{ keyEvents }] = await app.records.load('notes', campaign.id);
    expect(keyEvents.match(/1 round/g)).toHaveLength(2);
  });

  test('with two fights, End asks whose HP to keep, and no spare setup is left', async () => {
    await showSetup();
    await press('Begin combat', /^HP of Aria/, '5', 'Damage');
    await press('Campaigns', /^Frost Crown/, /^The Lantern Company/, 'Start encounter');
    expect(screen.getByText(/The last fight is paused/)).toBeOnTheScreen();
    await press('Begin combat', /^HP of Aria/, '9', 'Damage', 'End', 'Long rest');
    await press('More', 'Other fights', /Paused$/, 'End', 'Keep the party’s');
    expect(app.records.get('characters', aria.id).currentHp).toBeNull();
    expect(app.records.all('encounters').map(({ status }) => status)).toEqual(['ended', 'ended', 'setup']);
  });

  test('Link existing says so when everything is linked already', async () => {
    await renderApp(app);
    await press(/^Frost Crown/, 'Link existing parties');
    expect(screen.getByText('There is nothing left to choose here.')).toBeOnTheScreen();
  });

  test('the HP of an unhurt character can be set, and Undo of a deleted row loses no later edit', async () => {
    await renderApp(app);
    await press(/^Frost Crown/, /^The Lantern Company/, 'Current HP of Aria');
    await fill({ 'Current HP': 12 });
    await press('Save', 'Delete character 1');
    await waitFor(() => expect(stored()).toHaveLength(1), { timeout: 5000 });

    await fill({ 'Character 1 AC': 19 });
    await press('Undo');
    await settle();
    expect(screen.getByLabelText('Character 1 name')).toHaveDisplayValue('Aria');
    expect(app.records.get('characters', aria.id).currentHp).toBe(12);
    expect(stored().find(({ name }) => name === 'Borin').ac).toBe(19);
  });
});

test('a sheet offers no roll once its combatant has left the fight', async () => {
  const app = await showFight();
  const store = app.singleton(createFightStore);
  await press('Add monster', /^Goblin Warrior, /, 'Add 1', 'Goblin Warrior');
  const rolls = () => screen.queryAllByLabelText(/^Roll .* for /);
  await waitFor(() => expect(rolls()).not.toEqual([]));
  const { id } = store.fight().combatants.find(({ name }) => name === 'Goblin Warrior');
  await act(async () => void store.dispatch({ type: 'removeCombatant', id }));
  expect(rolls()).toEqual([]);
});
