import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import type { VideoDecoder } from './video-adapters';

const LOAD_TIMEOUT_MS = 15_000;
const JPEG_QUALITY = 0.75;

/** Resolves to the duration in seconds. */
function loadSource(player: VideoPlayer, uri: string): Promise<number> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<number>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`The video did not load in ${LOAD_TIMEOUT_MS} ms`)), LOAD_TIMEOUT_MS);
    player.addListener('sourceLoad', ({ videoSource, duration }) => {
      // iOS also reports the empty source that the player was created with.
      if (videoSource) resolve(duration);
    });
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') reject(new Error('The video failed to load', { cause: error }));
    });
    player.replaceAsync(uri).catch(reject);
  }).finally(() => clearTimeout(timer));
}

async function runWithPlayer<Result>(task: (player: VideoPlayer) => Promise<Result>): Promise<Result> {
  const player = createVideoPlayer(null);
  try {
    return await task(player);
  } finally {
    player.release();
  }
}

export const nativeVideoDecoder: VideoDecoder = {
  readDurationS: (uri) => runWithPlayer((player) => loadSource(player, uri)),
  extractFrame: (uri, positionS, maxSize) =>
    runWithPlayer(async (player) => {
      await loadSource(player, uri);
      const [frame] = await player.generateThumbnailsAsync([positionS], { maxWidth: maxSize, maxHeight: maxSize });
      if (!frame) throw new Error(`The video has no frame at positionS ${positionS}`);
      const image = await ImageManipulator.manipulate(frame).renderAsync();
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    }),
};
