import { decodeJwt } from 'jose';
import { postAuth } from '../../../test/auth-requests';
import { dumpDatabase } from '../../../test/dump-database';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

const refreshTokens = ({ refreshToken }) => postAuth(server, 'refresh', { refreshToken });
const signOut = ({ refreshToken }) => postAuth(server, 'sign-out', { refreshToken });

test('signs a JWT with the user id and the authenticated role', async () => {
  const { email, password, userId } = await server.createClient();

  const { body } = await postAuth(server, 'sign-in', { email, password });

  expect(decodeJwt(body.accessToken)).toMatchObject({ sub: userId, role: 'authenticated' });
});

test.each([
  ['2027-01-12T08:14:59Z', 200],
  ['2027-01-12T08:15:00Z', 401],
])('answers an access token from 08:00 at %s with %i', async (now, expectedStatus) => {
  const client = await server.createClient();
  server.clock.setNow(now);

  expect((await client.get('/v1/me')).status).toBe(expectedStatus);
});

test('replaces an expired access token', async () => {
  const client = await server.createClient();
  server.clock.setNow('2027-01-13T08:00:00Z');

  await client.refreshAccessToken();

  expect((await client.get('/v1/me')).status).toBe(200);
});

test('refuses a refresh token that was unused for 90 days', async () => {
  const client = await server.createClient();
  server.clock.setNow('2027-04-12T08:00:00Z');

  expect(await refreshTokens(client)).toMatchObject({ status: 401, body: { error: { code: 'unauthenticated' } } });
});

test('extends the refresh token at each use', async () => {
  const client = await server.createClient();
  server.clock.setNow('2027-04-11T08:00:00Z');
  await refreshTokens(client);
  server.clock.setNow('2027-07-09T08:00:00Z');

  expect((await refreshTokens(client)).status).toBe(200);
});

test.each(['refreshToken', 'password'])('does not store %s in plaintext', async (secretName) => {
  const client = await server.createClient();

  expect(await dumpDatabase(server.services.database)).not.toContain(client[secretName]);
});

test('refuses the refresh token after sign-out', async () => {
  const client = await server.createClient();

  await signOut(client);

  expect((await refreshTokens(client)).status).toBe(401);
});

test('refuses the unexpired access token after sign-out', async () => {
  const client = await server.createClient();

  await signOut(client);

  expect((await client.get('/v1/me')).status).toBe(401);
});

test('keeps other devices signed in after sign-out', async () => {
  const client = await server.createClient();
  const otherDevice = await postAuth(server, 'sign-in', { email: client.email, password: client.password });

  await signOut(otherDevice.body);

  expect((await client.get('/v1/me')).status).toBe(200);
});

test('accepts a repeated sign-out', async () => {
  const client = await server.createClient();
  await signOut(client);

  expect((await signOut(client)).status).toBe(200);
});
