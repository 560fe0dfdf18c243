import { existsSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import sdkModules from 'expo/bundledNativeModules.json';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { capturePng } from '../../app/platform/capture';
import { files } from '../../app/platform/files';
import { dependencies } from '../../package.json';
import { device } from '../support/phone/fakeAudio';
import { press, renderApp } from '../support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => true }));
jest.mock('expo-audio', () => require('../support/phone/fakeAudio'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const isAndroid = Platform.OS === 'android';

test('every dependency with native code is one of the SDK’s own, as Expo Go can load no other', () => {
  const native = Object.keys(dependencies).filter((name) =>
    existsSync(`node_modules/${name}/${Platform.OS}`),
  );
  expect(native.filter((name) => !(name in sdkModules))).toEqual(['expo']);
});

test('music plays, changes and closes, and on Android never asks for the missing playback service', async () => {
  await renderApp();
  await press('Tools', 'Music', /^Play Tavern/, /^Play Boss/);
  expect(screen.getByText('Playing on a loop')).toBeTruthy();
  await press('Close music');
  expect(device.player.playing).toBe(false);
  expect(device.calls.some(([name]) => name.includes('LockScreen'))).toBe(!isAndroid);
});

test('Android reads a picked file in place, and never deletes it', async () => {
  const [original, copy] = [new File(Paths.document, 'mine.json'), new File(Paths.cache, 'copy.json')];
  for (const file of [original, copy]) file.write('{}');
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => ({
    assets: [{ uri: (copyToCacheDirectory ? copy : original).uri }],
  }));
  const picked = await files.pick();
  expect(await picked.read()).toHaveLength(2);
  await picked.release();
  expect([original.exists, copy.exists]).toEqual([true, isAndroid]);
});

test('a captured image is shared from the app’s own cache, byte for byte', async () => {
  const png = [0x89, 0x50, 0x4e, 0x47, 0, 0xff];
  captureRef.mockResolvedValue(`data:image/png;base64,${Buffer.from(png).toString('base64')}`);
  await files.share({ name: 'card.png', mimeType: 'image/png', uri: await capturePng('view') });
  expect(captureRef).toHaveBeenCalledWith('view', { format: 'png', result: 'data-uri' });
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect(shared.uri.startsWith(Paths.cache.uri)).toBe(true);
  expect([...(await shared.bytes())]).toEqual(png);
});
