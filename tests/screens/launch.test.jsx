import { screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { launch } from '../../app/launch';
import { appWith } from '../support/backupApp';
import { sample } from '../support/backups';
import { launchApp, settle } from '../support/renderApp';

jest.mock('expo-font', () => ({ loadAsync: jest.fn(), isLoaded: () => true }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

function pending() {
  let finish;
  const promise = new Promise((resolve) => (finish = resolve));
  return { promise, finish };
}

beforeEach(() => jest.clearAllMocks());

test('the database and the fonts are both asked for before anything is drawn', () => {
  const boot = jest.fn(() => pending().promise);
  loadAsync.mockReturnValue(pending().promise);
  launch(boot);
  expect(boot).toHaveBeenCalledTimes(1);
  expect(loadAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['data', 'fonts'],
  ['fonts', 'data'],
])('with the %s in, nothing shows until the %s follow', async (first, second) => {
  const { data } = sample();
  const app = await appWith(data);
  const parts = { data: pending(), fonts: pending() };
  loadAsync.mockReturnValue(parts.fonts.promise);
  launchApp(() => parts.data.promise);

  parts[first].finish(app);
  await settle();
  expect(screen.queryAllByText(/./)).toEqual([]);
  expect(hide).not.toHaveBeenCalled();

  parts[second].finish(app);
  await settle();
  expect(screen.getByText(data.campaigns[0].name)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Combat' })).toBeOnTheScreen();
  expect(hide).toHaveBeenCalledTimes(1);
});
