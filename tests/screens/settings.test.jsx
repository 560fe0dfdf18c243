import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../support/renderApp';

test('the default edition starts at 2024 and is remembered', async () => {
  const app = await renderApp();
  await press('Settings');
  expect(screen.getByLabelText('2024')).toBeChecked();
  await press('2014');
  expect((await app.restart()).records.settings().defaultEdition).toBe('2014');
});

test('a failed write says so and keeps the old edition', async () => {
  const app = await renderApp();
  app.disk.full = true;
  await press('Settings', '2014');
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('2024')).toBeChecked();
});
