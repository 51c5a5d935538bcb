import fs from 'node:fs';
import { fetchRow, fetchRows } from '../../../test/factories';
import {
  buildPatchHeaders,
  createVideo,
  fetchSignedUrl,
  fetchUploadOffset,
  getStoredVideoPath,
  LANDSCAPE_CLIP,
  readFixture,
  sendBytes,
  startPartialUpload,
} from '../../../test/fixtures/video-fixtures';
import { createHttpClient } from '../../../test/http-client';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createAccount } from '../../../test/test-server';
import { waitUntil } from '../../../test/wait-until';
import { createServer } from '../../create-server';

const server = setUpTestServer();
const CLIP_BYTES = readFixture(LANDSCAPE_CLIP);
const TWENTY_MINUTES_LATER = '2027-01-12T08:20:00Z';

async function openUpload(serverUrl = server.url) {
  const client = createHttpClient(serverUrl, await createAccount(server.services));
  const video = await createVideo(client);
  const url = await fetchSignedUrl(client, video, 'upload');
  return { client, video, url, filePath: getStoredVideoPath(server, client, video) };
}

test('an interrupted upload resumes byte-identical after a server restart, with a new URL', async () => {
  const firstServer = await createServer(server.config, server.adapters);
  const { client, video, url, filePath } = await openUpload(firstServer.url);
  const request = startPartialUpload(url, CLIP_BYTES, 100_000);
  await waitUntil(() => fs.statSync(filePath).size === 100_000);
  request.destroy();
  await firstServer.close();
  server.clock.setNow(TWENTY_MINUTES_LATER);
  const resumingClient = createHttpClient(server.url, client);
  await resumingClient.refreshAccessToken();

  const newUrl = await fetchSignedUrl(resumingClient, video, 'upload');
  await sendBytes(newUrl, CLIP_BYTES.subarray(100_000), await fetchUploadOffset(newUrl));

  expect(fs.readFileSync(filePath).equals(CLIP_BYTES)).toBe(true);
  expect(await fetchRows(resumingClient, 'videos')).toMatchObject([{ uploadStatus: 'ready' }]);
});

test('a new request preempts the lock of a stalled request', async () => {
  const { url, filePath } = await openUpload();
  const stalledRequest = startPartialUpload(url, CLIP_BYTES, 100_000);
  await waitUntil(() => fs.statSync(filePath).size === 100_000);

  const offset = await fetchUploadOffset(url).finally(() => stalledRequest.destroy());

  expect(offset).toBe(100_000);
});

test('more stalled uploads than the pool has connections leave the API available', async () => {
  const client = await server.createClient();
  const videos = await Promise.all(Array.from({ length: 12 }, () => createVideo(client)));
  const urls = await Promise.all(videos.map((video) => fetchSignedUrl(client, video, 'upload')));
  const stalledRequests = urls.map((url) => startPartialUpload(url, CLIP_BYTES, 1_000));
  await waitUntil(() => videos.every((video) => fs.statSync(getStoredVideoPath(server, client, video)).size > 0));

  const response = await client.get('/v1/me').finally(() => stalledRequests.forEach((request) => request.destroy()));

  expect(response.status).toBe(200);
});

test('reading the offset finishes an upload whose last byte was stored before a crash', async () => {
  const { client, video, url, filePath } = await openUpload();
  fs.writeFileSync(filePath, CLIP_BYTES);

  await fetchUploadOffset(url);

  expect(await fetchRow(client, 'videos', video.id)).toMatchObject({ uploadStatus: 'ready' });
});

test('repeating the last request sends no second notification', async () => {
  const { client, url } = await openUpload();
  await sendBytes(url, CLIP_BYTES);

  await Promise.all([sendBytes(url, Buffer.alloc(0), CLIP_BYTES.length), fetchUploadOffset(url)]);

  expect(await fetchRows(client, 'notifications')).toHaveLength(1);
});

test("an upload URL cannot overwrite a ready video's file", async () => {
  const { url } = await openUpload();
  await sendBytes(url, CLIP_BYTES);

  const response = await sendBytes(url, Buffer.from('other bytes'));

  expect(response.status).toBe(409);
});

test('a ready video has no upload URL', async () => {
  const { client, video, url } = await openUpload();
  await sendBytes(url, CLIP_BYTES);

  const response = await client.post(`/v1/videos/${video.id}/upload-url`);

  expect(response).toMatchObject({ status: 409, body: { error: { code: 'video_already_uploaded' } } });
});

test('answers 413 to more bytes than the video declared', async () => {
  const { url } = await openUpload();

  const response = await sendBytes(url, Buffer.alloc(CLIP_BYTES.length + 1));

  expect(response.status).toBe(413);
});

test('answers 400 to a request without Upload-Offset', async () => {
  const { url } = await openUpload();
  const { 'Upload-Offset': _offset, ...headers } = buildPatchHeaders(0);

  const response = await fetch(url, { method: 'PATCH', headers, body: 'bytes' });

  expect(response.status).toBe(400);
});

test('answers 401 to an expired URL', async () => {
  const { url } = await openUpload();
  server.clock.setNow(TWENTY_MINUTES_LATER);

  const response = await sendBytes(url, CLIP_BYTES);

  expect(response.status).toBe(401);
});

test.each(['GET', 'POST', 'DELETE'])('an upload URL has no %s method', async (method) => {
  const { url } = await openUpload();

  const response = await fetch(url, { method, headers: { 'Tus-Resumable': '1.0.0' } });

  expect(response.status).toBe(404);
});
