import { fetchRow, fetchRows } from '../../../test/factories';
import { createVideo } from '../../../test/fixtures/video-fixtures';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { buildAnnotationBody, createAnnotation, RIGHT_ANGLE_DRAWING } from '../../../test/video-review-factories';

const server = setUpTestServer();

function buildDrawing({ type = 'freehand', pointCount = 2, shapeCount = 1, x = 0.1234, aspectRatio = 1 }) {
  return { aspectRatio, shapes: Array(shapeCount).fill({ type, points: Array(pointCount).fill({ x, y: 0.1234 }) }) };
}

test('stores an annotation with its drawing', async () => {
  const client = await server.createClient();
  const video = await createVideo(client);

  const annotation = await createAnnotation(client, video, { atSeconds: 12.4, drawing: RIGHT_ANGLE_DRAWING });

  expect(await fetchRow(client, 'annotations', annotation.id)).toMatchObject({
    atSeconds: 12.4,
    drawing: RIGHT_ANGLE_DRAWING,
  });
});

test('accepts the largest drawing that the app can make', async () => {
  const client = await server.createClient();
  const drawing = buildDrawing({ shapeCount: 30, pointCount: 400 });

  const response = await client.post('/v1/annotations', buildAnnotationBody(await createVideo(client), { drawing }));

  expect(response.status).toBe(201);
});

test.each([
  ['a negative position', { atSeconds: -1 }],
  ['a position past the duration', { atSeconds: 30.5 }],
  ['neither text nor a drawing', { text: ' ' }],
  ['501 characters', { text: 'a'.repeat(501) }],
  ['a point outside the frame', { drawing: buildDrawing({ x: 1.2 }) }],
  ['an angle of two points', { drawing: buildDrawing({ type: 'angle' }) }],
  ['an unknown shape', { drawing: buildDrawing({ type: 'circle' }) }],
  ['no shapes', { drawing: buildDrawing({ shapeCount: 0 }) }],
  ['31 shapes', { drawing: buildDrawing({ shapeCount: 31 }) }],
  ['401 points', { drawing: buildDrawing({ pointCount: 401 }) }],
  ['an aspect ratio of 0', { drawing: buildDrawing({ aspectRatio: 0 }) }],
])('answers 400 for an annotation with %s', async (_description, fields) => {
  const client = await server.createClient();
  const video = await createVideo(client, { durationS: 30 });

  const response = await client.post('/v1/annotations', buildAnnotationBody(video, fields));

  expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_input' } } });
});

test.each([
  ['text', { text: 'Good knee bend' }, { text: 'Good knee bend', drawing: RIGHT_ANGLE_DRAWING }],
  ['drawing', { drawing: null }, { text: 'Knee', drawing: null }],
])('an update of only the %s keeps the rest', async (_field, body, expected) => {
  const client = await server.createClient();
  const video = await createVideo(client);
  const annotation = await createAnnotation(client, video, { text: 'Knee', drawing: RIGHT_ANGLE_DRAWING });

  await client.patch(`/v1/annotations/${annotation.id}`, body);

  expect(await fetchRow(client, 'annotations', annotation.id)).toMatchObject(expected);
});

test('deletes an annotation', async () => {
  const client = await server.createClient();
  const annotation = await createAnnotation(client, await createVideo(client));

  await client.delete(`/v1/annotations/${annotation.id}`);

  expect(await fetchRows(client, 'annotations')).toEqual([]);
});

test("answers 404 for an annotation on another professional's video", async () => {
  const video = await createVideo(await server.createClient());
  const otherClient = await server.createClient();

  const response = await otherClient.post('/v1/annotations', buildAnnotationBody(video));

  expect(response.status).toBe(404);
});

test.each(['PATCH', 'DELETE'])("%s answers 404 for another professional's annotation", async (method) => {
  const client = await server.createClient();
  const annotation = await createAnnotation(client, await createVideo(client));
  const otherClient = await server.createClient();

  const response = await otherClient.sendRequest(method, `/v1/annotations/${annotation.id}`, {});

  expect(response.status).toBe(404);
});
