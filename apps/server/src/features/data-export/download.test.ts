import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { createStudent, postOrThrow } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { waitUntil } from '../../../test/wait-until';
import { setAccountStatus } from '../professionals/commands';
import { runSnapshotTransaction } from './snapshot';
import { writeArchive } from './write-archive';

const LONG_TIMEOUT_MS = 600_000;

const server = setUpTestServer();

async function createExportUrl(client) {
  return (await client.post('/v1/export-url')).body.url;
}

async function runWithSnapshot(client, readSnapshot) {
  await runSnapshotTransaction(server.services, (await client.get('/v1/me')).body, readSnapshot);
}

/** Runs `action` while `exportCount` other accounts each have a snapshot open. */
async function runDuringExports(exportCount, action) {
  if (exportCount === 0) return action();
  return runWithSnapshot(await server.createClient(), () => runDuringExports(exportCount - 1, action));
}

/** Random notes do not compress, so the archive exceeds the buffers of the streams. */
async function createLargeAccount() {
  const client = await server.createClient();
  const buildStudent = () => ({ id: randomUUID(), name: 'Mia', notes: randomBytes(3_000).toString('base64') });
  await postOrThrow(client, '/v1/student-imports', { students: Array.from({ length: 1_400 }, buildStudent) });
  return client;
}

function isPoolIdle(pool) {
  return pool.idleCount === pool.totalCount;
}

// A download that is still ending would count toward the next test's limit of concurrent exports.
afterEach(() => waitUntil(() => isPoolIdle(server.services.exportConnection.pool)));

test('names the file after the local date', async () => {
  const url = await createExportUrl(await server.createClient({ timezone: 'Pacific/Honolulu' }));

  expect((await fetch(url)).headers.get('Content-Disposition')).toMatch(/^attachment;.*export-2027-01-11\.zip/);
});

test('answers 401 after the URL has expired', async () => {
  const url = await createExportUrl(await server.createClient());

  server.clock.setNow('2027-01-12T08:16:00.000Z');

  expect((await fetch(url)).status).toBe(401);
});

test('answers 403 once the account is suspended', async () => {
  const client = await server.createClient();
  const url = await createExportUrl(client);

  await setAccountStatus(server.services, client.professionalId, 'suspended', 'Under review');

  expect((await fetch(url)).status).toBe(403);
});

test('answers 429 while another export of the account is running', async () => {
  const client = await server.createClient();
  const url = await createExportUrl(client);

  await runWithSnapshot(client, async () => {
    expect((await fetch(url)).status).toBe(429);
  });
});

test('answers 429 while three other accounts are exporting', async () => {
  const url = await createExportUrl(await server.createClient());

  await runDuringExports(3, async () => {
    expect((await fetch(url)).status).toBe(429);
  });
});

test("holds no connection of the API's pool", async () => {
  const { pool } = server.services;

  await runDuringExports(1, async () => {
    await expect(waitUntil(() => isPoolIdle(pool))).resolves.toBe(true);
  });
});

test('leaves out a row that is saved after the export started', async () => {
  const client = await server.createClient();
  const destination = new PassThrough();
  const archiveBytes = buffer(destination);

  await runWithSnapshot(client, async (snapshot) => {
    await createStudent(client);
    await writeArchive(snapshot, destination, LONG_TIMEOUT_MS);
  });

  expect(JSON.parse(strFromU8(unzipSync(await archiveBytes)['account.json'])).students).toEqual([]);
});

test('releases the database connection when the client disconnects', async () => {
  const { pool } = server.services.exportConnection;
  const response = await fetch(await createExportUrl(await createLargeAccount()));

  await response.body.cancel();

  await expect(waitUntil(() => isPoolIdle(pool))).resolves.toBe(true);
});

test('ends the transaction after timeoutMs when the destination stops reading', async () => {
  const client = await createLargeAccount();

  const transaction = runWithSnapshot(client, (snapshot) => writeArchive(snapshot, new PassThrough(), 1_000));

  await expect(transaction).rejects.toMatchObject({ name: 'AbortError' });
});

test('ends the transaction when the destination is already closed', async () => {
  const client = await server.createClient();
  const destination = new PassThrough().destroy();
  await once(destination, 'close');

  const transaction = runWithSnapshot(client, (snapshot) => writeArchive(snapshot, destination, LONG_TIMEOUT_MS));

  await expect(transaction).rejects.toMatchObject({ code: expect.stringMatching(/^ERR_STREAM_/) });
});

test('does not complete the archive when a query fails', async () => {
  const transaction = runWithSnapshot(await server.createClient(), async (snapshot) => {
    await sql`set local search_path = ''`.execute(snapshot.database);
    await writeArchive(snapshot, new PassThrough().resume(), LONG_TIMEOUT_MS);
  });

  await expect(transaction).rejects.toMatchObject({ message: 'relation "students" does not exist' });
});
