import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { BackHandler, processColor, StyleSheet, Text, View } from 'react-native';
import phoneStyles from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import { Button, Frame } from '../../app/Components/Kit';
import { buttons } from '../../app/theme/palette';
import { hideKeyboard, showKeyboard } from '../support/phone/fakeKeyboard';
import { showFight } from '../support/fightScreen';
import { webOnlyParts } from '../support/phone/phoneGuards';
import { press, renderApp, settle } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('the guard finds a number outside a Text, and a style that only a browser has', () => {
  render(
    <View style={{ touchAction: 'none' }}>
      {0}
      <Text>fine</Text>
    </View>,
  );
  expect(webOnlyParts(screen.toJSON())).toEqual([
    'A phone has no style “touchAction”',
    '“0” is outside a Text',
  ]);
});

test('a frame is a plain view, so that its gradient neither clips its ledge nor lies under its background', () => {
  render(<Frame />);
  const { type, props, children } = screen.toJSON();
  expect([type, StyleSheet.flatten(props.style).boxShadow]).toEqual(['View', expect.any(String)]);
  expect(children[0].type).toMatch(/LinearGradient/);
});

test('a button is one view, whose gradient and bevel React Native can read', () => {
  render(<Button tone="primary" title="Next" />);
  const { props, children } = screen.toJSON();
  const read = (key) => phoneStyles[key].process(StyleSheet.flatten(props.style)[key]);
  const { face, lit, ledge } = buttons.primary;
  expect(children.map(({ type }) => type)).toEqual(['Text']);
  expect(read('experimental_backgroundImage')).toMatchObject([
    { type: 'linear-gradient', colorStops: face.map((color) => ({ color: processColor(color) })) },
  ]);
  expect(read('boxShadow')).toMatchObject([
    { inset: true, offsetY: 2, color: processColor(lit) },
    { inset: true, offsetY: -3, color: processColor(ledge) },
  ]);
});

test('a sheet is inside the view that avoids the keyboard, and the tabs step aside', async () => {
  await renderApp();
  await press('Library', 'Groups', 'New group');
  act(() => showKeyboard(344));
  expect(screen.queryByLabelText('Settings')).toBeNull();
  await press('Add monster');
  const room = screen.UNSAFE_getByType('KeyboardProvider').findByProps({ behavior: 'padding' });
  expect(room.findAllByProps({ role: 'dialog' })).not.toEqual([]);
  await press('Close');
  act(hideKeyboard);
  expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
});

test('a form keeps its cursor above its footer, and makes no second room for the keyboard', async () => {
  await renderApp();
  await press('Library', 'Parties', 'New party');
  fireEvent(screen.getByText('Start encounter'), 'layout', { nativeEvent: { layout: { height: 72 } } });
  act(() => showKeyboard(344));
  const form = screen.UNSAFE_getAllByProps({ bottomOffset: 72 + 32, extraKeyboardSpace: -344 })[0];
  expect(within(form).getByLabelText('Party name')).toBeOnTheScreen();
  act(hideKeyboard);
});

test('Back closes a dialog, then the pad under it, then leaves the tab, then the app', async () => {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  async function back() {
    let handled;
    act(() => void (handled = [...handlers].some((handler) => handler())));
    await settle();
    return handled;
  }
  await showFight();
  await press('Conditions of Aria', 'Custom…');
  await back();
  expect(screen.queryByText('Custom condition')).toBeNull();
  expect(screen.getByLabelText('Close the pad')).toBeOnTheScreen();
  await back();
  expect(screen.getByLabelText(/^Next, /)).toBeOnTheScreen();
  await back();
  expect(screen.getByText('Create your first campaign')).toBeOnTheScreen();
  expect(await back()).toBe(false);
});
