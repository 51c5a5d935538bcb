import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { addMinutes } from '@tutor/domain';
import { Client } from 'pg';
import { systemClock } from '../src/adapters/clock';
import { createSession, createStudent, fetchRows } from './factories';
import { createHttpClient } from './http-client';
import { startProductionProcess } from './production-process';
import { connectSocket } from './socket-client';
import { createAccount, startTestServer } from './test-server';
import { waitUntil } from './wait-until';

const cluster = {};

function startProcess() {
  return startProductionProcess({ config: cluster.testServer.config, serviceUrl: cluster.testServer.url });
}

beforeEach(async () => {
  cluster.testServer = await startTestServer({ clock: systemClock });
  cluster.processes = await Promise.all([startProcess(), startProcess()]);
  const account = await createAccount(cluster.testServer.services);
  cluster.clients = cluster.processes.map(({ url }) => createHttpClient(url, account));
  cluster.connection = new Client(cluster.testServer.config.databaseUrl);
  await cluster.connection.connect();
});

afterEach(async () => {
  await Promise.all([cluster.connection.end(), ...cluster.processes.map(({ stopProcess }) => stopProcess('SIGKILL'))]);
  await cluster.testServer.close();
});

/** Creates 60 students at once, and calls `injectFault` when the tenth is acknowledged. */
async function writeDuringFault(client, injectFault) {
  const acknowledgedIds = [];
  const statuses = [];
  await Promise.allSettled(
    Array.from({ length: 60 }, async () => {
      const id = randomUUID();
      const { status } = await client.post('/v1/students', { id, name: 'Mia' });
      statuses.push(status);
      if (status !== 201) return;
      acknowledgedIds.push(id);
      if (acknowledgedIds.length === 10) await injectFault();
    }),
  );
  if (acknowledgedIds.length < 10) throw new Error(`injectFault needs 10 writes, received ${acknowledgedIds.length}`);
  return { acknowledgedIds, statuses };
}

/** Retries, because a pull answers 503 on a pooled connection that is still being terminated. */
async function fetchStudentIds(client) {
  const { students } = await waitUntil(async () => (await client.get('/v1/sync')).body.rows);
  return students.map(({ id }) => id);
}

function terminateDatabaseConnections() {
  return cluster.connection.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
}

async function runReminderScans() {
  const { connection } = cluster;
  await connection.query(`select graphile_worker.add_job('create-due-notifications') from generate_series(1, 6)`);
  await waitUntil(
    async () => (await connection.query('select from graphile_worker.jobs where max_attempts > 1')).rowCount === 0,
  );
}

test('SIGKILL during writes loses no acknowledged write', async () => {
  const { processes, clients } = cluster;

  const { acknowledgedIds } = await writeDuringFault(clients[0], () => processes[0].stopProcess('SIGKILL'));

  expect(await fetchStudentIds(clients[1])).toEqual(expect.arrayContaining(acknowledgedIds));
});

test('terminating the database connections during writes loses no acknowledged write', async () => {
  const { clients } = cluster;

  const { acknowledgedIds } = await writeDuringFault(clients[0], terminateDatabaseConnections);

  expect(await fetchStudentIds(clients[0])).toEqual(expect.arrayContaining(acknowledgedIds));
});

test('every write answers 201 or 503 when the database connections are terminated', async () => {
  const { statuses } = await writeDuringFault(cluster.clients[0], terminateDatabaseConnections);

  expect(statuses.filter((status) => [201, 503].includes(status))).toHaveLength(60);
});

test("after the database connections are terminated, a socket again receives the other process's writes", async () => {
  const { clients } = cluster;
  const { closeCode } = await connectSocket(clients[0]);
  await terminateDatabaseConnections();
  await closeCode;
  const { socket } = await connectSocket(clients[0]);

  const [[data]] = await Promise.all([once(socket, 'message'), createStudent(clients[1])]);

  expect(JSON.parse(data)).toEqual({ type: 'version_changed', version: 1 });
});

test('two processes, a restart and lost database connections create one reminder', async () => {
  const { processes, clients } = cluster;
  await createSession(clients[0], { startsAt: addMinutes(systemClock.getNow(), 50) });
  await runReminderScans();
  await processes[0].stopProcess('SIGKILL');
  await terminateDatabaseConnections();
  processes[0] = await startProcess();

  await runReminderScans();

  expect(await fetchRows(clients[1], 'notifications')).toMatchObject([{ kind: 'reminder' }]);
});

test('SIGTERM lets a running request finish and exits with code 0', async () => {
  const { processes, clients, connection } = cluster;
  await connection.query('begin; select from professionals for update');
  const response = clients[0].post('/v1/students', { id: randomUUID(), name: 'Mia' });
  await waitUntil(
    async () =>
      (await connection.query('select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))')).rowCount,
  );

  const exitCode = processes[0].stopProcess('SIGTERM');
  await waitUntil(() =>
    clients[0].get('/health').then(
      () => false,
      () => true,
    ),
  );
  await connection.query('commit');

  expect([(await response).status, await exitCode]).toEqual([201, 0]);
});

test('SIGTERM ends a process whose log reader has gone', async () => {
  const { closeOutput, stopProcess } = cluster.processes[0];
  closeOutput();

  expect(await stopProcess('SIGTERM')).toBe(0);
});
