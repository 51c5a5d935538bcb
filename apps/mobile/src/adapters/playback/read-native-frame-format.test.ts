import { readNativeFrameFormat } from './read-native-frame-format';

test('a rotated video has the aspect ratio of its thumbnail, not of its track', async () => {
  const player = {
    availableVideoTracks: [{ size: { width: 1920, height: 1080 }, frameRate: 60 }],
    generateThumbnailsAsync: async () => [{ width: 720, height: 1280, release: jest.fn() }],
  };

  expect(await readNativeFrameFormat(player)).toEqual({ aspectRatio: 0.5625, frameRate: 60 });
});
