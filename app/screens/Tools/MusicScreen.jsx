import tracks from '../../../assets/audio/tracks';
import { Notice, Screen } from '../../Components/Kit';
import { TrackCard } from '../../Components/Music/TrackCard';
import { VolumeControl } from '../../Components/Music/VolumeControl';
import { useMusic } from '../../hooks/useMusic';

export function MusicScreen() {
  const music = useMusic();
  return (
    <Screen
      title="Music"
      pinned={music.failed && <Notice danger text="Couldn’t play that track. Tap it to try again." />}
      footer={
        <VolumeControl volume={music.volume} onChange={music.setVolume} onDone={music.rememberVolume} />
      }
    >
      {tracks.map((track) => (
        <TrackCard
          key={track.id}
          track={track}
          chosen={track === music.track}
          playing={music.isPlaying(track)}
          onPress={() => music.toggle(track)}
        />
      ))}
    </Screen>
  );
}
