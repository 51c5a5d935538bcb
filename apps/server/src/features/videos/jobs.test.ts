import fs from 'node:fs';
import path from 'node:path';
import { fetchRow } from '../../../test/factories';
import {
  createReadyVideo,
  createVideo,
  fetchSignedUrl,
  getStoredVideoPath,
  LANDSCAPE_CLIP,
  readFixture,
  sendBytes,
  uploadThumbnail,
} from '../../../test/fixtures/video-fixtures';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { waitUntil } from '../../../test/wait-until';
import { startJobRunner } from '../../jobs/job-runner';
import { videoJobs } from './jobs';
import { failAbandonedUploads } from './upload-lifecycle';

const server = setUpTestServer();
const CLIP_BYTES = readFixture(LANDSCAPE_CLIP);
const AFTER_23_HOURS = '2027-01-13T07:00:00Z';
const AFTER_25_HOURS = '2027-01-13T09:00:00Z';

async function createPartialUpload(client) {
  const video = await createVideo(client);
  await sendBytes(await fetchSignedUrl(client, video, 'upload'), CLIP_BYTES.subarray(0, 1_000));
  return video;
}

async function runAbandonmentJob(client, now) {
  server.clock.setNow(now);
  await failAbandonedUploads(server.services);
  await client.refreshAccessToken();
}

test.each([
  [AFTER_23_HOURS, { uploadStatus: 'uploading', failureReason: null }],
  [AFTER_25_HOURS, { uploadStatus: 'failed', failureReason: 'abandoned' }],
])('at %s an idle upload is %j', async (now, expected) => {
  const client = await server.createClient();
  const video = await createPartialUpload(client);

  await runAbandonmentJob(client, now);

  expect(await fetchRow(client, 'videos', video.id)).toMatchObject(expected);
});

test('removes the partial file of an abandoned upload', async () => {
  const client = await server.createClient();
  const video = await createPartialUpload(client);

  await runAbandonmentJob(client, AFTER_25_HOURS);

  expect(fs.existsSync(getStoredVideoPath(server, client, video))).toBe(false);
});

test('never fails a video whose upload has not started', async () => {
  const client = await server.createClient();
  const video = await createVideo(client);

  await runAbandonmentJob(client, '2027-02-12T08:00:00Z');

  expect(await fetchRow(client, 'videos', video.id)).toMatchObject({ uploadStatus: 'uploading' });
});

test('finishes an idle upload whose last byte was stored before a crash', async () => {
  const client = await server.createClient();
  const video = await createPartialUpload(client);
  fs.writeFileSync(getStoredVideoPath(server, client, video), CLIP_BYTES);

  await runAbandonmentJob(client, AFTER_25_HOURS);

  expect(await fetchRow(client, 'videos', video.id)).toMatchObject({ uploadStatus: 'ready' });
});

test('deleting a video removes its file and its thumbnail', async () => {
  const client = await server.createClient();
  const video = await createReadyVideo(client);
  await uploadThumbnail(client, video);
  const accountDirectory = path.join(server.config.mediaDirectory, 'pro', client.professionalId);
  const listEntries = () => fs.readdirSync(accountDirectory, { recursive: true }).sort();
  const stopJobRunner = await startJobRunner(server.services, videoJobs);

  await client.delete(`/v1/videos/${video.id}`);

  await waitUntil(() => listEntries().length === 2).finally(stopJobRunner);
  expect(listEntries()).toEqual(['thumbnails', 'videos']);
});
