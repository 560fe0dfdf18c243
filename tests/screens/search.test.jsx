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
