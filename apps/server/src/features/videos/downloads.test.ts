import {
  createReadyVideo,
  createVideo,
  fetchSignedUrl,
  LANDSCAPE_CLIP,
  LANDSCAPE_THUMBNAIL,
  readFixture,
  uploadThumbnail,
} from '../../../test/fixtures/video-fixtures';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

async function downloadBytes(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

async function fetchThumbnailUrls(client, ids) {
  return (await client.post('/v1/videos/thumbnail-urls', { ids })).body.urlsById;
}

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

test('downloads the uploaded thumbnail', async () => {
  const client = await server.createClient();
  const video = await createVideo(client);
  await uploadThumbnail(client, video);

  const bytes = await downloadBytes((await fetchThumbnailUrls(client, [video.id]))[video.id]);

  expect(bytes.equals(readFixture(LANDSCAPE_THUMBNAIL))).toBe(true);
});

test('answers 400 to a thumbnail that is not a JPEG', async () => {
  const client = await server.createClient();

  const response = await uploadThumbnail(client, await createVideo(client), Buffer.from('<svg/>'));

  expect(response.status).toBe(400);
});

test("signs no URL for another professional's thumbnail", async () => {
  const otherClient = await server.createClient();
  const otherVideo = await createVideo(otherClient);
  await uploadThumbnail(otherClient, otherVideo);

  const urlsById = await fetchThumbnailUrls(await server.createClient(), [otherVideo.id]);

  expect(urlsById).toEqual({});
});
