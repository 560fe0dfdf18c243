import { openPlayer } from '../platform/audio';
import { reportError } from '../services/errors';
import { changeSettings } from '../services/settings';
import { createStore } from './createStore';

/**
 * The only owner of sound: `{ track, playing, failed, volume }`. `track` is null until one is chosen,
 * and again after `close`. `playing` is what the player last reported, never what was asked of it.
 */
export function createMusicStore(app) {
  const savedVolume = () => app.records.settings().musicVolume;
  const store = createStore({ track: null, playing: false, failed: false, volume: savedVolume() });
  let player = null;
  let loaded = null;
  let opening = null;
  /** The track to start once the audio library has loaded, unless a later tap says otherwise. */
  let wanted = null;

  function fail(error) {
    reportError(error, 'playing music');
    loaded = null;
    store.update({ playing: false, failed: true });
  }

  function follow({ playing, error }) {
    const shown = store.get();
    if (error) fail(error);
    // iOS's lock screen can start a closed track again, and sound must always have its controls.
    else if (playing !== shown.playing)
      store.update({ playing, track: shown.track ?? (playing ? loaded : null) });
  }

  function pause() {
    wanted = null;
    player?.pause();
  }

  function setVolume(volume) {
    if (volume === store.get().volume) return;
    store.update({ volume });
    player?.setVolume(volume);
  }

  let epoch = app.records.epoch();
  app.records.subscribe(() => {
    // An import brings its own volume.
    if (epoch !== app.records.epoch()) setVolume(savedVolume());
    epoch = app.records.epoch();
  });

  return {
    get: store.get,
    subscribe: store.subscribe,
    pause,

    /** Asking for the track that is playing changes nothing, and a paused one resumes. */
    async play(track) {
      wanted = track;
      store.update({ track, failed: false });
      try {
        player = await (opening ??= openPlayer(follow));
        if (wanted !== track) return;
        if (loaded !== track) player.load(track, store.get().volume);
        loaded = track;
        player.play();
      } catch (error) {
        if (!player) opening = null;
        fail(error);
      }
    },

    close() {
      pause();
      player?.hideControls();
      store.update({ track: null, failed: false });
    },

    /** Heard at once, and kept by `rememberVolume`. */
    setVolume,
    rememberVolume: () => changeSettings(app, { musicVolume: store.get().volume }),
  };
}
