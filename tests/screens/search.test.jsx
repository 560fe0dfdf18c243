import { screen } from '@testing-library/react-native';
import { add } from '../support/builders';
import { fill, press, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testApp';

const type = (text) => fill({ 'Search everything': text });

test('the Library’s one box finds a note, a misspelt monster and a rule, and opens them', async () => {
  const app = await createTestApp();
  const campaign = await add(app, 'campaigns', { name: 'Frost Crown' });
  await add(app, 'notes', { campaignId: campaign.id, title: 'The Ford', summary: 'Bjørn swam across.' });
  await renderApp(await app.restart());
  await press('Library');
  await type('bjorn.');
  expect(await screen.findByText('In Frost Crown')).toBeOnTheScreen();
  expect(screen.getByText('Bjørn')).toBeOnTheScreen();

  await type('prone');
  await press('Prone');
  expect(screen.getByText('Conditions')).toBeOnTheScreen();
  await press('Close');

  await type('golbin');
  expect(screen.getByText(/Nothing is spelt that way/)).toBeOnTheScreen();
  await press('Goblin Warrior, SRD 5.2');
  expect(screen.getByTestId('stat-block')).toBeOnTheScreen();
});

test('a spell’s name opens its card from a stat block and from an item', async () => {
  const app = await createTestApp();
  const traits = [{ name: 'Spellcasting', text: 'It casts:\n• At will: cinder burst, kettle call' }];
  await add(app, 'bosses', { name: 'Tea Witch', traits });
  await add(app, 'customItems', { name: 'Tea Wand', description: 'You can cast *kettle call* from it.' });
  await renderApp(app);
  await press('Library');
  await type('tea w');
  await press('Tea Witch, Yours', 'Spell: kettle call');
  expect(await screen.findByText('A full kettle appears.')).toBeOnTheScreen();
  await press('Close', 'Back', 'Tea Wand, Yours', 'Spell: kettle call');
  expect(await screen.findByText('A full kettle appears.')).toBeOnTheScreen();
});

test('a boss takes its figures from its actions, and a second monster replaces the first one’s name', async () => {
  await renderApp();
  await press('Library', 'Bosses', 'New boss', 'Start from a monster', 'Goblin Warrior, SRD 5.2');
  await press('Start from a monster', 'Adult Red Dragon, SRD 5.2', 'Replace');
  expect(screen.getByLabelText('Boss name')).toHaveDisplayValue('Adult Red Dragon');
  const proposed = screen.getByLabelText('Damage per round').props.value;
  await fill({ 'Damage per round': '1' });
  await press('Use the figures from its actions');
  expect(screen.getByLabelText('Damage per round')).toHaveDisplayValue(proposed);
  expect(screen.getByText('CR 17 · 18,000 XP')).toBeOnTheScreen();
});
