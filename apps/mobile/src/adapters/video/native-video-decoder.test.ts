import { EventEmitter } from 'node:events';
import { createVideoPlayer } from 'expo-video';
import { nativeVideoDecoder } from './native-video-decoder';

jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const CLIP_URI = 'file:///documents/clip.mp4';
const LOAD_ERROR_EVENT = ['statusChange', { status: 'error' }];

/** The next player emits `events` when it receives a source. */
function preparePlayer(...events) {
  const player = Object.assign(new EventEmitter(), {
    replaceAsync: async () => events.forEach((event) => player.emit(...event)),
    release: jest.fn(),
  });
  createVideoPlayer.mockReturnValueOnce(player);
  return player;
}

test('reads the duration of the file, not of the empty initial source', async () => {
  preparePlayer(['sourceLoad', { videoSource: null }], ['sourceLoad', { videoSource: CLIP_URI, duration: 30.2 }]);

  expect(await nativeVideoDecoder.readDurationS(CLIP_URI)).toBe(30.2);
});

test('rejects when the player cannot load the file', async () => {
  preparePlayer(LOAD_ERROR_EVENT);

  await expect(nativeVideoDecoder.readDurationS(CLIP_URI)).rejects.toThrow('The video failed to load');
});

test('releases the player after a failure', async () => {
  const player = preparePlayer(LOAD_ERROR_EVENT);

  await Promise.allSettled([nativeVideoDecoder.readDurationS(CLIP_URI)]);

  expect(player.release).toHaveBeenCalledTimes(1);
});
