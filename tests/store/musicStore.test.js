import fc from 'fast-check';
import { Platform } from 'react-native';
import { device } from '../support/phone/fakeAudio';
import { createTestApp } from '../support/testApp';
import { errorLog } from '../../app/platform/errorLog';
import { save } from '../../app/rules/records/changes';
import { createMusicStore } from '../../app/store/musicStore';

jest.mock('expo-audio', () => require('../support/phone/fakeAudio'));
jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('react-native', () => ({ Platform: {} }));

const tavern = { title: 'Tavern', file: 1 };
const boss = { title: 'Boss', file: 2 };
const settle = () => new Promise(setImmediate);

let app, music;
async function start() {
  device.reset();
  app = await createTestApp();
  music = app.singleton(createMusicStore);
}
async function play(track) {
  music.play(track);
  await settle();
}
beforeEach(() => {
  Platform.OS = 'ios';
  return start();
});

test('nothing native is touched until a track plays, in the background and on the lock screen', async () => {
  music.setVolume(0.4);
  music.close();
  expect(device.calls).toEqual([]);

  await play(tavern);
  expect(device.calls).toEqual([
    [
      'setAudioModeAsync',
      { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' },
    ],
    ['createAudioPlayer', 1],
    ['setActiveForLockScreen', true, { title: 'Tavern' }],
    ['play'],
  ]);
  expect(device.player).toMatchObject({ loop: true, volume: 0.4 });
  expect(music.get()).toMatchObject({ track: tavern, playing: true });
});

test('only another track replaces the source and the title', async () => {
  for (const track of [tavern, tavern, boss]) await play(track);
  music.pause();
  await play(boss);
  expect(device.callsTo('replace')).toEqual([[2]]);
  expect(device.callsTo('updateLockScreenMetadata')).toEqual([[{ title: 'Boss' }]]);
});

test('a call pauses it, and the lock screen brings back even a closed track', async () => {
  await play(tavern);
  device.setPlaying(false);
  expect(music.get()).toMatchObject({ track: tavern, playing: false });
  music.close();
  device.setPlaying(true);
  expect(music.get()).toMatchObject({ track: tavern, playing: true });
});

test('on Android, Play on the lock screen takes audio focus, and a late event restarts nothing', async () => {
  Platform.OS = 'android';
  await play(tavern);
  music.pause();
  await settle();
  device.calls = [];
  device.send({ playing: true });
  expect(device.calls).toEqual([]);
  expect(music.get()).toMatchObject({ playing: false });

  device.setPlaying(true);
  device.send({ playing: true });
  expect(device.calls).toEqual([['play']]);
});

test('a refused session or a broken track is shown and logged, and the next try starts afresh', async () => {
  await errorLog.clear();
  device.refusing = true;
  await play(tavern);
  expect(music.get()).toMatchObject({ playing: false, failed: true });
  device.refusing = false;
  await play(tavern);

  device.player.playing = false;
  device.send({ error: 'Source error' });
  expect(music.get()).toMatchObject({ playing: false, failed: true });
  await play(tavern);
  expect(device.callsTo('replace')).toEqual([[1]]);
  expect(music.get()).toMatchObject({ playing: true, failed: false });
  expect(errorLog.get()).toEqual(Array(2).fill(expect.stringContaining('playing music')));
});

test('the volume is remembered without touching other settings, and follows an import', async () => {
  await app.records.commit([save('settings', { defaultEdition: '2014' })]);
  await play(tavern);
  music.setVolume(0.25);
  await music.rememberVolume();
  const later = await app.restart();
  expect(later.singleton(createMusicStore).get().volume).toBe(0.25);
  expect(later.records.settings().defaultEdition).toBe('2014');

  await app.records.rewrite((tx) => tx.upsert('settings', [{ ...app.records.settings(), musicVolume: 0.9 }]));
  expect(device.player.volume).toBe(0.9);
});

test('after any taps at any speed, one looping player does what was last asked', () => {
  const tap = fc.record({
    what: fc.constantFrom(tavern, boss, 'pause', 'close', 0, 0.5),
    ticks: fc.constantFrom(0, 1, 2, 3, 50),
  });
  return fc.assert(
    fc.asyncProperty(fc.constantFrom('ios', 'android'), fc.array(tap), async (os, taps) => {
      Platform.OS = os;
      await start();
      const wanted = { track: null, playing: false, volume: 0.7 };
      for (const { what, ticks } of [{ what: tavern, ticks: 0 }, ...taps]) {
        if (typeof what === 'number') {
          music.setVolume(what);
          wanted.volume = what;
        } else if (typeof what === 'string') {
          music[what]();
          Object.assign(wanted, { playing: false }, what === 'close' && { track: null });
        } else {
          music.play(what);
          Object.assign(wanted, { playing: true, track: what });
        }
        for (let tick = 0; tick < ticks; tick++) await null;
      }
      await settle();
      expect(music.get()).toEqual({ ...wanted, failed: false });
      expect(device.callsTo('createAudioPlayer').length).toBeLessThan(2);
      if (os === 'ios') expect(device.callsTo('setActiveForLockScreen').length).toBeLessThan(2);
      else if (!wanted.track) expect(device.lockScreenTitle).toBeNull();
      expect(device.player?.playing ?? false).toBe(wanted.playing);
      if (wanted.playing) {
        expect(device.lockScreenTitle).toBe(wanted.track.title);
        expect(device.player).toMatchObject({ source: wanted.track.file, loop: true, volume: wanted.volume });
      }
    }),
  );
});
