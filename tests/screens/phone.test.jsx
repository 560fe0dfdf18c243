import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  Text,
  TextInput,
  View,
} from 'react-native';
import { Frame } from '../../app/Components/Kit';
import { switchToFight } from '../support/fightScreen';
import { webOnlyParts } from '../support/phoneGuards';
import { press, renderApp, settle } from '../support/renderApp';

async function moveKeyboard(way) {
  const event = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };
  for (const moment of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
    await act(async () => DeviceEventEmitter.emit(`keyboard${moment}${way}`, event));
  }
}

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

test('a sheet that opens while the keyboard is up stays above it, and the tabs step aside', async () => {
  await renderApp();
  const room = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
  const padding = () => StyleSheet.flatten(room().props.style).paddingBottom;
  fireEvent(room(), 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 844 } } });
  await press('Library', 'Groups', 'New group');
  await moveKeyboard('Show');
  expect(screen.queryByLabelText('Settings')).toBeNull();
  await press('Add monster');
  expect(room().findAllByProps({ role: 'dialog' })).not.toEqual([]);
  expect(padding()).toBe(344);
  await press('Close');
  await moveKeyboard('Hide');
  expect(padding()).toBe(0);
  expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
});

test('a field that the keyboard covers is scrolled into sight', async () => {
  await renderApp();
  await press('Library', 'Bosses', 'New boss');
  const box = (top, bottom) => ({ getBoundingClientRect: () => ({ top, bottom }) });
  const scroller = screen.UNSAFE_getAllByType(ScrollView).at(-1).instance;
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(box(600, 690));
  for (const { instance } of screen.UNSAFE_getAllByType(ScrollView)) instance.contains = () => false;
  Object.assign(scroller, box(100, 500), { contains: () => true, scrollTop: 40, scrollTo: jest.fn() });
  await moveKeyboard('Show');
  expect(scroller.scrollTo.mock.calls).toEqual([[{ y: 40 + 190 + 32 }]]);
  await moveKeyboard('Hide');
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
  await switchToFight();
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
