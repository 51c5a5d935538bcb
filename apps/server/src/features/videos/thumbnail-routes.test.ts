import {
  createVideo,
  downloadBytes,
  LANDSCAPE_THUMBNAIL,
  readFixture,
  uploadThumbnail,
} from '../../../test/fixtures/video-fixtures';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

async function fetchThumbnailUrls(client, ids) {
  return (await client.post('/v1/videos/thumbnail-urls', { ids })).body.urlsById;
}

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
