import { createMusicStore } from '../store/musicStore';
import { useSingleton, useStore } from './useApp';
import { useFeedback } from './useFeedback';

/** The music's state, and what a screen can do to it. */
export function useMusic() {
  const music = useSingleton(createMusicStore);
  const state = useStore(music);
  const { run } = useFeedback();
  const isPlaying = (track) => state.playing && state.track === track;
  return {
    ...state,
    isPlaying,
    toggle: (track) => (isPlaying(track) ? music.pause() : music.play(track)),
    close: music.close,
    setVolume: music.setVolume,
    // A function of its own each time, since `run` would drop a repeat while the last write is under way.
    rememberVolume: () => run(() => music.rememberVolume()),
  };
}
