import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import tracks from '../../assets/audio/tracks';
import { device } from '../support/phone/fakeAudio';
import { press, renderApp, settle } from '../support/renderApp';

jest.mock('expo-audio', () => require('../support/phone/fakeAudio'));

const TAVERN = 'Play Tavern: The Crooked Flagon';

let app;
beforeEach(async () => {
  device.reset();
  app = await renderApp();
  await press('Tools', 'Music');
});

test('every category has a track', () => {
  expect(tracks.map(({ category }) => category)).toEqual([
    'boss',
    'dungeon',
    'tavern',
    'travel',
    'village',
    'combat',
  ]);
  expect(screen.getAllByLabelText(/^Play \w+: /)).toHaveLength(6);
});

test('the mini-player follows the player on other tabs, opens Music, and closes', async () => {
  expect(screen.queryByLabelText('Close music')).toBeNull();
  await press(TAVERN, 'Settings');
  expect(screen.getByLabelText('Pause music')).toBeTruthy();
  act(() => device.setPlaying(false));
  await press('Play music', 'Open music: The Crooked Flagon');
  expect(screen.getByText('Playing on a loop')).toBeTruthy();
  await press('Close music');
  expect(device.player.playing).toBe(false);
  expect(screen.queryByLabelText('Close music')).toBeNull();
});

test('Close music removes Android’s notification until the next Play, and iOS activates its controls once', async () => {
  const title = 'The Crooked Flagon';
  await press(TAVERN, 'Pause music');
  expect(device.lockScreenTitle).toBe(title);
  await press('Close music');
  expect(device.lockScreenTitle).toBe(Platform.OS === 'android' ? null : title);
  await press(TAVERN);
  expect(device.lockScreenTitle).toBe(title);
  expect(device.callsTo('setActiveForLockScreen').map(([active]) => active)).toEqual(
    Platform.select({ android: [true, false, true], ios: [true] }),
  );
});

test('a screen reader can adjust the volume, and a failed save is shown', async () => {
  await press(TAVERN);
  fireEvent(screen.getByLabelText('Volume'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await settle();
  expect([device.player.volume, app.records.settings().musicVolume]).toEqual([0.6, 0.6]);

  app.disk.full = true;
  await press('Quieter');
  expect(screen.getByText(/out of space/)).toBeTruthy();
  expect([device.player.volume, app.records.settings().musicVolume]).toEqual([0.5, 0.6]);
});

test('a track that cannot play says so, and a second tap tries again', async () => {
  device.refusing = true;
  await press(TAVERN);
  expect(screen.getByText('Couldn’t play that track. Tap it to try again.')).toBeTruthy();
  device.refusing = false;
  await press(TAVERN);
  expect(screen.getByText('Playing on a loop')).toBeTruthy();
});
