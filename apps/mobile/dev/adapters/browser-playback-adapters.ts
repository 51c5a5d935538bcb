import { createVideoPlayer } from '../../src/adapters/playback/create-video-player';
import type { PlaybackAdapters } from '../../src/adapters/playback/playback-adapters';

/** The phone's player. expo-video makes no thumbnails in a browser, so the frame size comes from the element. */
export function createBrowserPlaybackAdapters(): PlaybackAdapters {
  return {
    VideoPlayer: createVideoPlayer((_player, view) => {
      const { videoWidth, videoHeight } = view?.nativeRef.current as HTMLVideoElement;
      return Promise.resolve({ aspectRatio: videoWidth / videoHeight, frameRate: null });
    }),
  };
}
