/**
 * A browser rejects a `play()` that is paused or replaced while the track loads, and expo-audio does not catch that.
 * So playing waits for the track.
 */
export function transportOf(player) {
  let isWaiting = false;

  function play() {
    isWaiting = !player.isLoaded;
    if (player.isLoaded) player.play();
  }

  function pause() {
    isWaiting = false;
    player.pause();
  }

  player.addListener('playbackStatusUpdate', () => isWaiting && play());
  return {
    play,
    pause,
    replace(source) {
      // A player that is playing would start the new source at once.
      pause();
      player.replace(source);
    },
  };
}
