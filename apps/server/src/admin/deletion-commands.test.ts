import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { seedPractice } from '../../dev/demo/seed-practice';
import { dumpDatabase } from '../../test/dump-database';
import { postOrThrow } from '../../test/factories';
import { runAdmin } from '../../test/run-admin';
import { setUpTestServer } from '../../test/set-up-test-server';
import { REFUSED_RECIPIENT, setUpSmtpServer } from '../../test/smtp-server';
import { connectSocket } from '../../test/socket-client';

const server = setUpTestServer();
const smtp = setUpSmtpServer();

async function createRequestingClient(fields) {
  const client = await server.createClient(fields);
  await postOrThrow(client, '/v1/me/deletion-request', { password: client.password });
  return client;
}

async function createMediaFile({ professionalId }) {
  const accountDirectory = path.join(server.config.mediaDirectory, 'pro', professionalId);
  await fs.mkdir(path.join(accountDirectory, 'videos'), { recursive: true });
  await fs.writeFile(path.join(accountDirectory, 'videos', 'video.mp4'), 'content');
  return { accountDirectory };
}

function processDeletion({ email }, variables) {
  return runAdmin(server, ['process-deletion', email], {
    MEDIA_DIRECTORY: server.config.mediaDirectory,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'hello@example.com',
    ...variables,
  });
}

test('lists only the accounts that requested deletion', async () => {
  await createRequestingClient({ email: 'grace@example.com', name: 'Grace Liu' });
  await server.createClient({ email: 'grace.other@example.com' });

  const { outputLines } = await runAdmin(server, ['list-deletion-requests']);

  expect(outputLines.filter((line) => line.startsWith('grace'))).toEqual([
    expect.stringMatching(/^grace@example.com +2027-01-12 +Grace Liu$/),
  ]);
});

test('erases every row of the account', async () => {
  const client = await createRequestingClient();
  await seedPractice(server.services, client.professionalId);

  await processDeletion(client);

  const identifierPattern = new RegExp([client.professionalId, client.userId, client.email].join('|'));
  expect(await dumpDatabase(server.services.database, ['public'])).not.toMatch(identifierPattern);
});

test("erases the account's media directory", async () => {
  const client = await createRequestingClient();
  const { accountDirectory } = await createMediaFile(client);

  await processDeletion(client);

  expect(existsSync(accountDirectory)).toBe(false);
});

test("keeps another account's media directory", async () => {
  const { accountDirectory } = await createMediaFile(await server.createClient());

  await processDeletion(await createRequestingClient());

  expect(existsSync(accountDirectory)).toBe(true);
});

test("closes the account's sockets", async () => {
  const client = await createRequestingClient();
  const { closeCode } = await connectSocket(client);

  await processDeletion(client);

  expect(await closeCode).toBe(4401);
});

test('emails a confirmation', async () => {
  const client = await createRequestingClient();

  await processDeletion(client);

  expect(smtp.messages).toMatchObject([
    { recipients: [client.email], source: expect.stringContaining('Your Tutor Sessions account is deleted') },
  ]);
});

test('reports a confirmation that was not delivered', async () => {
  const client = await createRequestingClient({ email: REFUSED_RECIPIENT });

  expect(await processDeletion(client)).toMatchObject({
    exitCode: 1,
    errorLines: [expect.stringContaining('refused@example.com is erased, but the confirmation email failed')],
  });
});

test('keeps an account that withdrew its request', async () => {
  const client = await createRequestingClient();
  await client.delete('/v1/me/deletion-request');

  await processDeletion(client);

  expect((await client.get('/v1/me')).status).toBe(200);
});

test.each([
  ['SMTP_URL', undefined],
  ['MEDIA_DIRECTORY', 'missing-directory'],
])('keeps the account when %s is %s', async (name, value) => {
  const client = await createRequestingClient();

  await processDeletion(client, { [name]: value });

  expect((await client.get('/v1/me')).status).toBe(200);
});
