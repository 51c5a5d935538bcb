import {
  createReadyVideo,
  createVideo,
  downloadBytes,
  fetchSignedUrl,
  LANDSCAPE_CLIP,
  readFixture,
} from '../../../test/fixtures/video-fixtures';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

test('downloads the uploaded bytes', async () => {
  const client = await server.createClient();
  const video = await createReadyVideo(client);

  const bytes = await downloadBytes(await fetchSignedUrl(client, video, 'download'));

  expect(bytes.equals(readFixture(LANDSCAPE_CLIP))).toBe(true);
});

test('answers a Range request with that part of the file', async () => {
  const client = await server.createClient();
  const url = await fetchSignedUrl(client, await createReadyVideo(client), 'download');

  const response = await fetch(url, { headers: { Range: 'bytes=4-7' } });

  expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
});

test('a video that is not ready has no download URL', async () => {
  const client = await server.createClient();
  const video = await createVideo(client);

  const response = await client.post(`/v1/videos/${video.id}/download-url`);

  expect(response).toMatchObject({ status: 409, body: { error: { code: 'video_not_ready' } } });
});

test('a download URL expires after 15 minutes', async () => {
  const client = await server.createClient();
  const url = await fetchSignedUrl(client, await createReadyVideo(client), 'download');

  server.clock.setNow('2027-01-12T08:15:00Z');

  expect((await fetch(url)).status).toBe(401);
});

test('the token of an upload URL cannot download', async () => {
  const client = await server.createClient();
  const uploadUrl = await fetchSignedUrl(client, await createVideo(client), 'upload');

  const response = await fetch(`${uploadUrl.replace('video-uploads', 'video-downloads')}/video.mp4`);

  expect(response.status).toBe(401);
});
