import { fetchRow, fetchRows } from '../../../test/factories';
import { createVideo } from '../../../test/fixtures/video-fixtures';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { buildAnalysisBody, createAnalysis } from '../../../test/video-review-factories';

const server = setUpTestServer();

test('dates an analysis written offline by its edit time', async () => {
  const client = await server.createClient();
  const body = buildAnalysisBody(await createVideo(client));

  await client.post('/v1/analyses', body, { 'X-Edited-At': '2027-01-11T17:00:00.000Z' });

  expect(await fetchRow(client, 'analyses', body.id)).toMatchObject({ createdAt: '2027-01-11T17:00:00.000Z' });
});

test.each([
  ['title', ' '],
  ['title', 'a'.repeat(81)],
  ['summary', ' '],
  ['summary', 'a\0b'],
  ['createdAt', 'yesterday'],
])('answers 400 naming %s for the value %j', async (field, value) => {
  const client = await server.createClient();

  const response = await client.post('/v1/analyses', buildAnalysisBody(await createVideo(client), { [field]: value }));

  expect(response).toMatchObject({ status: 400, body: { error: { details: { fields: [{ field }] } } } });
});

test('changes only the fields that an update sends', async () => {
  const client = await server.createClient();
  const analysis = await createAnalysis(client, await createVideo(client), { title: 'Forehand' });

  await client.patch(`/v1/analyses/${analysis.id}`, { summary: 'Earlier turn' });

  expect(await fetchRow(client, 'analyses', analysis.id)).toMatchObject({ title: 'Forehand', summary: 'Earlier turn' });
});

test('deletes an analysis', async () => {
  const client = await server.createClient();
  const analysis = await createAnalysis(client, await createVideo(client));

  await client.delete(`/v1/analyses/${analysis.id}`);

  expect(await fetchRows(client, 'analyses')).toEqual([]);
});

test("answers 404 for an analysis of another professional's video", async () => {
  const video = await createVideo(await server.createClient());
  const otherClient = await server.createClient();

  const response = await otherClient.post('/v1/analyses', buildAnalysisBody(video));

  expect(response.status).toBe(404);
});

test.each(['PATCH', 'DELETE'])("%s answers 404 for another professional's analysis", async (method) => {
  const client = await server.createClient();
  const analysis = await createAnalysis(client, await createVideo(client));
  const otherClient = await server.createClient();

  const response = await otherClient.sendRequest(method, `/v1/analyses/${analysis.id}`, {});

  expect(response.status).toBe(404);
});
