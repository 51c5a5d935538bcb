import fs from 'node:fs';
import { fetchRow, fetchRows } from '../../../test/factories';
import {
  createReadyVideo,
  fetchSignedUrl,
  getStoredVideoPath,
  LANDSCAPE_CLIP,
  PORTRAIT_CLIP,
  readFixture,
  sendBytes,
  uploadVideo,
} from '../../../test/fixtures/video-fixtures';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();
const CLIP_BYTES = readFixture(LANDSCAPE_CLIP);

test.each([
  [LANDSCAPE_CLIP, { durationS: 30, frameRate: 30, width: 800, height: 450 }],
  [PORTRAIT_CLIP, { durationS: 6, frameRate: 60, width: 450, height: 800 }],
  ['blank-601s.mp4', { durationS: 601, frameRate: 1, width: 16, height: 16 }],
])('%s becomes ready with the values read from the file', async (fixture, expected) => {
  const client = await server.createClient();

  const video = await uploadVideo(client, readFixture(fixture), { durationS: 2 });

  expect(video).toMatchObject({ uploadStatus: 'ready', ...expected });
});

test.each([
  ['a file of 602 seconds', 'too_long', readFixture('blank-602s.mp4')],
  ['an audio file', 'no_video_track', readFixture('audio-only.mp4')],
  ['a text file', 'unreadable', Buffer.from('This is not a video')],
  ['a file that ends inside its index', 'unreadable', CLIP_BYTES.subarray(0, 2_000)],
  ['a file that lacks its last frames', 'unreadable', CLIP_BYTES.subarray(0, 100_000)],
])('%s fails as %s', async (_description, failureReason, bytes) => {
  const client = await server.createClient();

  const video = await uploadVideo(client, bytes);

  expect(video).toMatchObject({ uploadStatus: 'failed', failureReason });
});

test('removes a file that failed', async () => {
  const client = await server.createClient();

  const video = await uploadVideo(client, readFixture('audio-only.mp4'));

  expect(fs.existsSync(getStoredVideoPath(server, client, video))).toBe(false);
});

test('a failed upload can be retried from the start', async () => {
  const client = await server.createClient();
  const video = await uploadVideo(client, Buffer.alloc(CLIP_BYTES.length));

  await sendBytes(await fetchSignedUrl(client, video, 'upload'), CLIP_BYTES);

  expect(await fetchRow(client, 'videos', video.id)).toMatchObject({ uploadStatus: 'ready', failureReason: null });
});

test('a ready video sends the upload notification', async () => {
  const client = await server.createClient();

  const video = await createReadyVideo(client);

  expect(await fetchRows(client, 'notifications')).toMatchObject([
    { kind: 'upload', title: 'Video ready', body: 'Mia Torres · 0:30', targetType: 'video', targetId: video.id },
  ]);
});

test('a failed video sends a notification with the reason', async () => {
  const client = await server.createClient();

  await uploadVideo(client, readFixture('audio-only.mp4'));

  expect(await fetchRows(client, 'notifications')).toMatchObject([
    { kind: 'upload', title: 'Upload failed', body: 'Mia Torres · This file has sound but no picture.' },
  ]);
});
