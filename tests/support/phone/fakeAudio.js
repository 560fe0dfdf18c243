// Stands in for expo-audio: `jest.mock('expo-audio', () => require('./fakeAudio'))`. It makes no sound.
export const device = {
  reset() {
    Object.assign(device, { calls: [], player: null, refusing: false, lockScreenTitle: null });
  },
  /** The lock screen, a call or another app starts or stops the sound. */
  setPlaying(playing) {
    device.player.playing = playing;
    device.send({ playing });
  },
  send: (status) => device.player.listener({ playing: false, isBuffering: false, error: null, ...status }),
  callsTo: (name) => device.calls.filter(([called]) => called === name).map(([, ...args]) => args),
};
device.reset();

const recorded =
  (name, effect) =>
  (...args) => {
    device.calls.push([name, ...args]);
    return effect?.(...args);
  };

/** As on a phone, the event comes after the call has returned. */
function become(playing) {
  if (device.player.playing === playing) return;
  device.player.playing = playing;
  Promise.resolve().then(() => device.send({ playing }));
}

export const setAudioModeAsync = recorded('setAudioModeAsync', async () => {
  if (device.refusing) throw new Error('The audio session is not available');
});

export const createAudioPlayer = recorded('createAudioPlayer', (source) => {
  const fresh = { loop: false, volume: 1 };
  device.player = {
    ...fresh,
    source,
    playing: false,
    play: recorded('play', () => become(true)),
    pause: recorded('pause', () => become(false)),
    replace: recorded('replace', (next) => Object.assign(device.player, fresh, { source: next })),
    setActiveForLockScreen: recorded('setActiveForLockScreen', (active, metadata) => {
      device.lockScreenTitle = active ? metadata.title : null;
    }),
    updateLockScreenMetadata: recorded('updateLockScreenMetadata', ({ title }) => {
      device.lockScreenTitle &&= title;
    }),
    addListener(event, listener) {
      if (event === 'playbackStatusUpdate') device.player.listener = listener;
    },
  };
  return device.player;
});
