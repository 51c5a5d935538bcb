import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

test("describes a request body with its schema's limits", async () => {
  const { body } = await server.createAnonymousClient().get('/openapi.json');

  expect(body.paths['/v1/sessions'].post.requestBody.content['application/json'].schema.properties).toMatchObject({
    durationMin: { type: 'integer', minimum: 15, maximum: 240 },
  });
});

test('lists the path parameter and the headers of a write', async () => {
  const { body } = await server.createAnonymousClient().get('/openapi.json');

  expect(body.paths['/v1/students/{id}'].patch.parameters.map(({ name }) => name)).toEqual([
    'id',
    'idempotency-key',
    'x-client-id',
    'x-base-version',
    'x-edited-at',
  ]);
});
