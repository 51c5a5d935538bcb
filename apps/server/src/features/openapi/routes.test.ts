import { setUpTestServer } from '../../../test/set-up-test-server';
import { ROUTES } from '../../registry';

const server = setUpTestServer();
const isResponseUndocumented = ({ kind, response }) => kind !== 'write' && !response;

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

test('only pages, files and tus uploads lack a response schema', () => {
  const paths = ROUTES.filter(isResponseUndocumented).map(({ path }) => path);

  expect([...new Set(paths)].sort()).toEqual([
    '/openapi.json',
    '/reset-password',
    '/v1/calendars/:token/sessions.ics',
    '/v1/exports/:token',
    '/v1/photo-downloads/:token',
    '/v1/thumbnail-downloads/:token',
    '/v1/video-downloads/:token/video.mp4',
    '/v1/video-uploads/:token',
  ]);
});
