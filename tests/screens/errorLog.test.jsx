import { screen } from '@testing-library/react-native';
import { errorLog, logError } from '../../app/platform/errorLog';
import { onUncaughtError } from '../../app/platform/uncaughtErrors';
import { perform, press, renderApp } from '../support/renderApp';

test('a bug is called one, and About shows, shares and clears its trace', async () => {
  const app = await renderApp();
  app.newId = () => undefined.id;
  await perform(['New campaign', { 'Campaign name': 'Frost Crown' }, 'Create']);
  expect(screen.getByText(/a problem of its own/)).toBeOnTheScreen();

  await press('Cancel', 'Settings', 'About', 'Show the error log');
  expect(screen.getByText(/TypeError: Cannot read properties of undefined/)).toBeOnTheScreen();
  await press('Close', 'Share the error log');
  expect(app.files.shared).toMatchObject([
    { name: 'gm-toolkit-errors.txt', text: expect.stringMatching(/TypeError/) },
  ]);
  expect(app.files.shared[0].text).not.toMatch(/Frost/);
  await press('Clear the error log');
  expect(screen.getByText('No errors')).toBeOnTheScreen();
});

test('an uncaught error is logged, and still reaches React Native’s own handler', async () => {
  const usual = jest.fn();
  let handler = usual;
  jest.replaceProperty(globalThis, 'ErrorUtils', {
    getGlobalHandler: () => handler,
    setGlobalHandler: (next) => (handler = next),
  });
  onUncaughtError(logError);
  const error = new Error('native module is missing');
  handler(error, true);
  expect(usual).toHaveBeenCalledWith(error, true);
  expect(errorLog.get()).toEqual([expect.stringMatching(/uncaught\nError: native module is missing/)]);
});
