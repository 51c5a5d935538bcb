import { ROUTES } from '../../src/registry';
import { createHttpClient } from '../http-client';
import { setUpTestServer } from '../set-up-test-server';
import { createRouteToken } from './route-token';
import { buildSampleRequest, getRouteName } from './sample-requests';

const ANY_STATUS_ROUTES = [
  'DELETE /v1/me/deletion-request',
  'GET /v1/me',
  'POST /v1/me/deletion-request',
  'PUT /v1/me/push-token',
];
const PROFILE_ROUTES = [
  'DELETE /v1/me/photo',
  'GET /v1/photo-downloads/:token',
  'PATCH /v1/me',
  'POST /v1/me/photo/download-url',
  'POST /v1/me/photo/upload-url',
  'PUT /v1/photo-uploads/:token',
];

const server = setUpTestServer();
const protectedRoutes = ROUTES.filter(({ kind }) => kind !== 'public');

/** Sends the route's token, for `account`, in the path of a signed route and in the header of any other. */
async function prepareRequest(route, account) {
  const token = account && (await createRouteToken(server.services, route, account.accessToken));
  const { method, body } = buildSampleRequest(route, { ids: {} });
  const path = route.path.replace(':token', token ?? 'missing');
  return () => createHttpClient(server.url, { accessToken: token }).sendRequest(method, path, body);
}

async function listRoutesNotAnswering(status, routes, account) {
  const routeNames = [];
  for (const route of routes) {
    const sendRequest = await prepareRequest(route, account);
    if ((await sendRequest()).status !== status) routeNames.push(getRouteName(route));
  }
  return routeNames.sort();
}

test('only these routes are public', () => {
  expect(
    ROUTES.filter(({ kind }) => kind === 'public')
      .map(getRouteName)
      .sort(),
  ).toEqual([
    'GET /health',
    'GET /openapi.json',
    'GET /reset-password',
    'GET /v1/calendars/:token/sessions.ics',
    'POST /reset-password',
    'POST /v1/auth/forgot-password',
    'POST /v1/auth/refresh',
    'POST /v1/auth/sign-in',
    'POST /v1/auth/sign-out',
    'POST /v1/auth/sign-up',
    'POST /v1/auth/sign-up-code',
  ]);
});

test('every other route answers 401 without a token', async () => {
  expect(await listRoutesNotAnswering(401, protectedRoutes)).toEqual([]);
});

test('every other route answers 401 to the token of a signed-out device', async () => {
  const client = await server.createClient();
  await client.post('/v1/auth/sign-out', { refreshToken: client.refreshToken });

  expect(await listRoutesNotAnswering(401, protectedRoutes, client)).toEqual([]);
});

test.each(protectedRoutes)('$method $path answers 401 to a 15-minute-old token', async (route) => {
  const sendRequest = await prepareRequest(route, await server.createClient());
  server.clock.setNow('2027-01-12T08:15:00Z');

  expect((await sendRequest()).status).toBe(401);
});

test.each([
  ['pending', [...ANY_STATUS_ROUTES, ...PROFILE_ROUTES].sort()],
  ['rejected', [...ANY_STATUS_ROUTES, ...PROFILE_ROUTES].sort()],
  ['suspended', ANY_STATUS_ROUTES],
])('a %s account gets 403 from every route but its own', async (status, expectedRouteNames) => {
  const client = await server.createClient({ status });

  expect(await listRoutesNotAnswering(403, protectedRoutes, client)).toEqual(expectedRouteNames);
});
