import {
  countStatuses,
  findLastEmail,
  generateEmail,
  getIncorrectCode,
  postAuth,
  readSignUpCode,
} from '../../../test/auth-requests';
import { dumpDatabase } from '../../../test/dump-database';
import { createHttpClient } from '../../../test/http-client';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();
const INVALID_CODE_RESPONSE = { status: 400, body: { error: { code: 'invalid_code' } } };

async function requestCode(email = generateEmail()) {
  await postAuth(server, 'sign-up-code', { email });
  return { email, code: readSignUpCode(server.mailer.sentEmails, email) };
}

function signUp(fields) {
  return postAuth(server, 'sign-up', {
    name: 'Elena Rossi',
    password: 'a long password',
    timezone: 'Europe/Rome',
    ...fields,
  });
}

test('creates a pending account with the emailed code', async () => {
  const { email, code } = await requestCode();

  const response = await signUp({ email, code });

  const { body: professional } = await createHttpClient(server.url, response.body).get('/v1/me');
  expect(professional).toMatchObject({ email, name: 'Elena Rossi', timezone: 'Europe/Rome', status: 'pending' });
});

test('ignores the case and surrounding spaces of the email', async () => {
  const { code } = await requestCode('elena@example.com');

  const response = await signUp({ email: ' Elena@Example.COM ', code });

  expect(response.status).toBe(201);
});

test('does not store the code in plaintext', async () => {
  const { code } = await requestCode();

  expect(await dumpDatabase(server.services.database)).not.toMatch(new RegExp(`[>" ]${code}\\b`));
});

test('sends a known email a reminder instead of a code', async () => {
  const { email } = await server.createClient();

  await postAuth(server, 'sign-up-code', { email });

  expect(findLastEmail(server.mailer.sentEmails, email)).toMatchObject({
    subject: 'You already have a Tutor Sessions account',
    text: expect.not.stringMatching(/\d/),
  });
});

test.each([
  ['2027-01-12T08:09:59Z', 201],
  ['2027-01-12T08:10:00Z', 400],
])('answers a code from 08:00 at %s with %i', async (now, expectedStatus) => {
  const application = await requestCode();
  server.clock.setNow(now);

  expect((await signUp(application)).status).toBe(expectedStatus);
});

test.each([
  [4, 201],
  [5, 400],
])('answers the correct code after %i incorrect ones with %i', async (attemptCount, expectedStatus) => {
  const { email, code } = await requestCode();
  await countStatuses(attemptCount, () => signUp({ email, code: getIncorrectCode(code) }));

  expect((await signUp({ email, code })).status).toBe(expectedStatus);
});

test('accepts a new code after the attempts of the previous one are used', async () => {
  const { email, code } = await requestCode();
  await countStatuses(5, () => signUp({ email, code: getIncorrectCode(code) }));

  const response = await signUp(await requestCode(email));

  expect(response.status).toBe(201);
});

test("refuses another email's code", async () => {
  const { code } = await requestCode();

  expect(await signUp({ email: generateEmail(), code })).toMatchObject(INVALID_CODE_RESPONSE);
});

test('accepts a code once under concurrency', async () => {
  const application = await requestCode();

  expect(await countStatuses(3, () => signUp(application))).toEqual({ 201: 1, 400: 2 });
});

test.each([
  ['password', 'nine char'],
  ['password', 'a'.repeat(129)],
  ['name', ' '],
  ['timezone', 'Mars/Olympus'],
  ['code', '12345'],
])('answers 400 naming %s for the value %j', async (field, value) => {
  const application = await requestCode();

  const response = await signUp({ ...application, [field]: value });

  expect(response).toMatchObject({ status: 400, body: { error: { details: { fields: [{ field }] } } } });
});
