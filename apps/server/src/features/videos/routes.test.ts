import { randomUUID } from 'node:crypto';
import { createStudent, fetchRow, fetchRows, postOrThrow } from '../../../test/factories';
import { buildVideoBody, createVideo } from '../../../test/fixtures/video-fixtures';
import { createMessage } from '../../../test/record-factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

test('creates a video as uploading, with its duration rounded up', async () => {
  const client = await server.createClient();

  const video = await createVideo(client, { durationS: 29.2 });

  expect(await fetchRow(client, 'videos', video.id)).toMatchObject({ uploadStatus: 'uploading', durationS: 30 });
});

test.each([
  ['sizeBytes', 500_000_001],
  ['sizeBytes', 0],
  ['durationS', 602],
  ['durationS', 0],
])('answers 400 naming %s for the value %d', async (field, value) => {
  const client = await server.createClient();

  const response = await client.post('/v1/videos', await buildVideoBody(client, { [field]: value }));

  expect(response).toMatchObject({ status: 400, body: { error: { details: { fields: [{ field }] } } } });
});

test("answers 404 to a video of another professional's student", async () => {
  const client = await server.createClient();
  const otherStudent = await createStudent(await server.createClient());

  const response = await client.post('/v1/videos', await buildVideoBody(client, { studentId: otherStudent.id }));

  expect(response.status).toBe(404);
});

test.each([
  ['DELETE', ''],
  ['POST', '/upload-url'],
  ['POST', '/download-url'],
  ['POST', '/thumbnail-upload-url'],
])("answers 404 to %s /v1/videos/:id%s for another professional's video", async (method, suffix) => {
  const client = await server.createClient();
  const otherVideo = await createVideo(await server.createClient());

  const response = await client.sendRequest(method, `/v1/videos/${otherVideo.id}${suffix}`);

  expect(response.status).toBe(404);
});

test('moving a video to another student unlinks its messages', async () => {
  const client = await server.createClient();
  const video = await createVideo(client);
  await createMessage(client, { studentId: video.studentId, videoId: video.id });
  const otherStudent = await createStudent(client, { name: 'Noah Kim' });

  await client.patch(`/v1/videos/${video.id}`, { studentId: otherStudent.id });

  expect(await fetchRows(client, 'messages')).toMatchObject([{ videoId: null }]);
});

test('deleting a video deletes its annotations and analyses', async () => {
  const client = await server.createClient();
  const { id: videoId } = await createVideo(client);
  await postOrThrow(client, '/v1/annotations', { id: randomUUID(), videoId, atSeconds: 12, text: 'Late' });
  await postOrThrow(client, '/v1/analyses', { id: randomUUID(), videoId, title: 'Serve', summary: 'Higher toss' });

  await client.delete(`/v1/videos/${videoId}`);

  expect((await client.get('/v1/sync')).body.rows).toMatchObject({ videos: [], annotations: [], analyses: [] });
});

test('deleting a video keeps its messages without the link', async () => {
  const client = await server.createClient();
  const video = await createVideo(client);
  await createMessage(client, { studentId: video.studentId, videoId: video.id, body: 'Watch the toss' });

  await client.delete(`/v1/videos/${video.id}`);

  expect(await fetchRows(client, 'messages')).toMatchObject([{ body: 'Watch the toss', videoId: null }]);
});
