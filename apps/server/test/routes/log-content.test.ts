import { createLogger } from '../../src/logger';
import { ROUTES } from '../../src/registry';
import { setUpTestServer } from '../set-up-test-server';
import { createRouteToken } from './route-token';
import { buildSampleRequest, SAMPLE_EMAIL, USER_TEXT } from './sample-requests';
import { createSampleRows } from './sample-rows';

const logLines = [];
const secrets = {};
const server = setUpTestServer(() => ({ logger: createLogger('trace', { write: (line) => logLines.push(line) }) }));

async function callEveryRoute(client, rows) {
  for (const route of ROUTES) {
    const { method, path, body } = buildSampleRequest(route, rows);
    const token = await createRouteToken(server.services, route, client.accessToken, rows.ids.videoId);
    await client.sendRequest(method, path.replace(':token', token), body);
  }
}

beforeAll(async () => {
  const client = await server.createClient();
  const rows = await createSampleRows(server.services, client);
  await client.refreshAccessToken();
  await client.post('/v1/auth/forgot-password', { email: client.email });
  await client.post('/v1/auth/sign-up-code', { email: SAMPLE_EMAIL });
  const [resetUrl] = server.mailer.sentEmails[0].text.match(/http\S+/);
  const [code] = server.mailer.sentEmails[1].text.match(/\d{6}/);
  const calendarUrl = (await client.put('/v1/calendar-feed')).body.url;
  await Promise.all([fetch(resetUrl), fetch(calendarUrl)]);
  // PostgreSQL quotes the whole row in the error of a failed check.
  await server.services.pool.query('alter table students add check (false) not valid');
  await callEveryRoute(client, rows);

  Object.assign(secrets, {
    password: client.password,
    'refresh token': client.refreshToken,
    'access token or signed URL': /eyJ[\w-]+\./,
    'reset token': new URL(resetUrl).searchParams.get('token'),
    'sign-up code': new RegExp(`(?<!"pid":)\\b${code}\\b`),
    'calendar token': calendarUrl.split('/').at(-2),
    'email address': '@example.com',
    "user's text": USER_TEXT,
  });
});

test('a failed request is logged with its request id', () => {
  expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ msg: 'Request failed', requestId: expect.any(String) }),
  );
});

test.each([
  'password',
  'refresh token',
  'access token or signed URL',
  'reset token',
  'sign-up code',
  'calendar token',
  'email address',
  "user's text",
])('after a call to every route, the log contains no %s', (secretName) => {
  expect(logLines.join('')).not.toMatch(secrets[secretName]);
});
