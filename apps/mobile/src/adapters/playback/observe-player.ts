import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import type { FrameFormat, PlayerControls, PlayerListener } from './playback-adapters';

const PROGRESS_INTERVAL_S = 0.05;

// iOS shows the frame that contains the position, so a frame's start must not be rounded down. Android shows the
// first frame at or after the position, and discards this offset when it truncates to milliseconds.
const SEEK_OFFSET_S = 0.00001;

function createControls(player: VideoPlayer): PlayerControls {
  return {
    startPlayback(rate) {
      // On iOS, assigning playbackRate starts a paused player, so it is assigned nowhere else.
      player.playbackRate = rate;
      player.timeUpdateEventInterval = PROGRESS_INTERVAL_S;
      player.play();
    },
    pausePlayback() {
      player.pause();
      player.timeUpdateEventInterval = 0;
    },
    getPosition: () => player.currentTime,
    setPosition(positionS) {
      player.currentTime = positionS + SEEK_OFFSET_S;
    },
    setScrubbing(scrubbingModeEnabled) {
      player.scrubbingModeOptions = { scrubbingModeEnabled };
    },
  };
}

/** Forwards the events of `player` to `listener`. Call the returned function before the player is released. */
export function observePlayer(
  player: VideoPlayer,
  listener: PlayerListener,
  readFrameFormat: () => Promise<FrameFormat>,
): () => void {
  let isLoaded = false;

  function handleStatus(status: VideoPlayerStatus): void {
    listener.onBufferingChange?.(isLoaded && status === 'loading');
    if (status === 'error') listener.onError?.();
    if (status !== 'readyToPlay' || isLoaded) return;
    isLoaded = true;
    listener.onLoad?.(createControls(player), player.duration);
    if (!listener.onFrameFormat) return;
    // A video whose format cannot be read still plays. Only new drawings need the format.
    readFrameFormat().then(listener.onFrameFormat, () => undefined);
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => handleStatus(status)),
    player.addListener('timeUpdate', ({ currentTime }) => listener.onProgress?.(currentTime)),
    player.addListener('playToEnd', () => listener.onStop?.()),
    player.addListener('playingChange', ({ isPlaying }) => {
      // A player that is buffering or has failed also reports that it is not playing.
      if (!isPlaying && !player.playing && player.status === 'readyToPlay') listener.onStop?.();
    }),
  ];
  handleStatus(player.status);

  return () => {
    for (const subscription of subscriptions) subscription.remove();
    player.timeUpdateEventInterval = 0;
    listener.onUnload?.();
  };
}
