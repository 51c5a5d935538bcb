import {
  countStatuses,
  findLastEmail,
  generateEmail,
  generateIpAddress,
  postAuth,
  readResetUrl,
} from '../../../test/auth-requests';
import { dumpDatabase } from '../../../test/dump-database';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { connectSocket } from '../../../test/socket-client';

const server = setUpTestServer();
const NEW_PASSWORD = 'a new pässword & more';

async function requestLink({ email }) {
  await postAuth(server, 'forgot-password', { email });
  return new URL(readResetUrl(server.mailer.sentEmails, email));
}

function submitForm(link, password = NEW_PASSWORD) {
  return fetch(link, {
    method: 'POST',
    body: new URLSearchParams({ token: link.searchParams.get('token'), password }),
  });
}

test('signs in with the password that the form set', async () => {
  const client = await server.createClient();

  await submitForm(await requestLink(client));

  expect((await postAuth(server, 'sign-in', { email: client.email, password: NEW_PASSWORD })).status).toBe(200);
});

test('sends nothing to an unknown email', async () => {
  const email = generateEmail();

  await postAuth(server, 'forgot-password', { email });

  expect(findLastEmail(server.mailer.sentEmails, email)).toBeUndefined();
});

test('does not store the token in plaintext', async () => {
  const link = await requestLink(await server.createClient());

  expect(await dumpDatabase(server.services.database)).not.toContain(link.searchParams.get('token'));
});

test('does not consume the link when it is opened', async () => {
  const link = await requestLink(await server.createClient());

  await fetch(link);

  expect((await submitForm(link)).status).toBe(200);
});

test('accepts a link once under concurrency', async () => {
  const link = await requestLink(await server.createClient());

  expect(await countStatuses(3, () => submitForm(link))).toEqual({ 200: 1, 410: 2 });
});

test.each([
  ['2027-01-12T08:29:59Z', 'Choose a new password'],
  ['2027-01-12T08:30:00Z', 'This link has expired'],
])('shows a link from 08:00 at %s as "%s"', async (now, expectedTitle) => {
  const link = await requestLink(await server.createClient());
  server.clock.setNow(now);

  expect(await (await fetch(link)).text()).toContain(`<h1>${expectedTitle}</h1>`);
});

test('shows a link without a token as expired', async () => {
  const response = await server.createAnonymousClient().get('/reset-password');

  expect(response).toMatchObject({ status: 410, body: expect.stringContaining('This link has expired') });
});

test('marks the field when the password is too short', async () => {
  const link = await requestLink(await server.createClient());

  const response = await submitForm(link, 'short');

  expect(await response.text()).toContain('aria-invalid="true"');
});

test('keeps the link valid after a password that is too short', async () => {
  const link = await requestLink(await server.createClient());

  await submitForm(link, 'short');

  expect((await submitForm(link)).status).toBe(200);
});

test("revokes the account's tokens", async () => {
  const client = await server.createClient();

  await submitForm(await requestLink(client));

  expect((await client.get('/v1/me')).status).toBe(401);
});

test("revokes the account's other reset links", async () => {
  const client = await server.createClient();
  const earlierLink = await requestLink(client);

  await submitForm(await requestLink(client));

  expect((await submitForm(earlierLink)).status).toBe(410);
});

test("closes the account's sockets", async () => {
  const client = await server.createClient();
  const { closeCode } = await connectSocket(client);

  await submitForm(await requestLink(client));

  expect(await closeCode).toBe(4401);
});

test('lifts the limit on failed sign-ins', async () => {
  const { email } = await server.createClient();
  const ipAddress = generateIpAddress();
  await countStatuses(10, () => postAuth(server, 'sign-in', { email, password: 'incorrect' }, ipAddress));

  await submitForm(await requestLink({ email }));

  expect((await postAuth(server, 'sign-in', { email, password: NEW_PASSWORD }, ipAddress)).status).toBe(200);
});

test('lets the form post over plain http', async () => {
  const link = await requestLink(await server.createClient());

  const { headers } = await fetch(link);

  expect(headers.get('Content-Security-Policy')).not.toContain('upgrade-insecure-requests');
});

test('escapes the email in the page', async () => {
  const link = await requestLink(await server.createClient({ email: "o'brien&amp@example.com" }));

  expect(await (await fetch(link)).text()).toContain('<strong>o&#39;brien&#38;amp@example.com</strong>');
});

test('revokes the calendar link', async () => {
  const client = await server.createClient();
  const { url } = (await client.put('/v1/calendar-feed')).body;

  await submitForm(await requestLink(client));

  expect((await fetch(url)).status).toBe(404);
});
