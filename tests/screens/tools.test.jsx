import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { AppContext } from '../../app/hooks/useApp';
import { toolRoutes } from '../../app/screens/Tools/routes';
import { version } from '../../package.json';
import { fixtureContent } from '../support/content/fixtureContent';
import { fill, press, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testApp';

const ROLL = 'Your d100 roll';
const rolledRow = () => screen.queryByLabelText(/^Rolled: /)?.props['aria-label'];

/** One screen, as another would open it. */
async function renderRoute(name, params) {
  const app = await createTestApp();
  const Stack = createNativeStackNavigator();
  render(
    <AppContext value={app}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name={name} getComponent={toolRoutes[name]} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppContext>,
  );
  return app;
}

describe('Crit tables', () => {
  test('"Roll for me" rolls a d100, highlights its row and scrolls to it', async () => {
    const die = jest.fn(() => 99);
    await renderApp(await createTestApp({ die }));
    await press('Tools', 'Crit tables');
    fireEvent(screen.getByLabelText(/^99, /), 'layout', { nativeEvent: { layout: { y: 1508 } } });
    await press('Roll for me');
    expect(die.mock.calls).toEqual([[100]]);
    expect(rolledRow()).toMatch(/^Rolled: 99, Bells in the Skull/);
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ y: 1500 }));
  });

  test('a typed roll finds its row, "00" is 100, and another table starts afresh', async () => {
    await renderApp();
    await press('Tools', 'Crit tables', 'Arcane momentum');
    await fill({ [ROLL]: '00' });
    expect(screen.getByText('100: The World Holds Its Breath')).toBeOnTheScreen();
    await press('Martial fumble');
    expect(rolledRow()).toBeUndefined();
    await fill({ [ROLL]: '7' });
    expect(rolledRow()).toMatch(/01–09, A Fine Cut of Air/);
  });

  test('anything else is an inline error, though a 0 gets the chance to become 07', async () => {
    await renderApp();
    await press('Tools', 'Crit tables');
    await fill({ [ROLL]: '101' });
    expect(screen.getByText(/from 1 to 100/)).toBeOnTheScreen();
    expect(rolledRow()).toBeUndefined();
    await fill({ [ROLL]: '0' });
    expect(screen.queryByText(/from 1 to 100/)).toBeNull();
    fireEvent(screen.getByLabelText(ROLL), 'blur');
    expect(screen.getByText(/from 1 to 100/)).toBeOnTheScreen();
  });

  test('another screen can open it on a table', async () => {
    await renderRoute('CritTables', { table: 'martialFumble' });
    expect(screen.getByLabelText('Martial fumble')).toBeChecked();
  });
});

describe('Reference', () => {
  test('a panel opens and closes, and follows the default edition', async () => {
    await renderApp();
    await press('Tools', 'Reference', 'Surprise and hiding');
    expect(screen.getByLabelText('Surprise and hiding')).toBeExpanded();
    expect(screen.getByText('disadvantage on initiative')).toBeOnTheScreen();
    await press('Settings', '2014', 'Tools');
    expect(screen.getByText('loses its first turn')).toBeOnTheScreen();
    await press('Surprise and hiding');
    expect(screen.queryByText('loses its first turn')).toBeNull();
  });

  test('it opens in a given edition, and switching there leaves the default alone', async () => {
    const app = await renderRoute('Reference', { edition: '2014' });
    await press('Actions in combat');
    expect(screen.getByText('Use an Object.')).toBeOnTheScreen();
    await press('2024');
    expect(screen.getByText('Utilize.')).toBeOnTheScreen();
    await press('2014');
    expect(app.records.settings().defaultEdition).toBe('2024');
  });
});

describe('About', () => {
  test('it gives the version, the notices and every attribution', async () => {
    await renderApp();
    await press('Settings', 'About', 'Test catalogue', 'Fonts', 'Icons', /soundfont/);
    for (const text of [
      `Version ${version}`,
      /not affiliated/,
      'What stays on this device',
      'What the system backup copies',
      /invented for the tests/,
      /Lilita One.*SIL OPEN FONT LICENSE Version 1\.1.*DEALINGS IN THE FONT SOFTWARE/s,
      /Pictogrammers.*Version 2\.0, January 2004/s,
      /MuseScore_General/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('it says so if the attributions will not load', async () => {
    const attribution = () => Promise.reject(new Error('missing'));
    await renderApp(await createTestApp({ content: { ...fixtureContent, attribution } }));
    await press('Settings', 'About');
    expect(screen.getByText(/could not be loaded/)).toBeOnTheScreen();
  });
});
