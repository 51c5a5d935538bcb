import { compareStrings } from '@tutor/domain';
import fc from 'fast-check';
import { fetchRows } from '../../../server/test/factories';
import { setUpSyncServer } from './set-up-sync-server';
import { createOperationsArbitrary, runSimulation } from './simulation';

const OPERATIONS_PER_RUN = 100;
const OPERATION_COUNT = Number(process.env.FAULT_OPERATION_COUNT ?? 600);
const SEED = Number(process.env.FAULT_SEED ?? 1);

const server = setUpSyncServer();

/** Also fails when the runs committed or rejected no edit, because a property could then hold trivially. */
async function assertProperty(checkOutcome) {
  let savedCount = 0;
  let rejectedCount = 0;
  const property = fc.asyncProperty(createOperationsArbitrary(OPERATIONS_PER_RUN), async (operations) => {
    const client = await server.createClient();
    const outcome = await runSimulation(client, operations);
    savedCount += outcome.savedMutationIds.length;
    rejectedCount += outcome.phoneStates.flatMap(listShownMutationIds).length;
    await checkOutcome({ client, ...outcome });
  });
  await fc.assert(property, {
    seed: SEED,
    numRuns: OPERATION_COUNT / OPERATIONS_PER_RUN,
    unbiased: true,
    endOnFailure: true,
  });
  expect(rejectedCount).toBeGreaterThan(0);
  expect(savedCount).toBeGreaterThan(rejectedCount);
}

function sortRows(rows) {
  return [...rows].sort((left, right) => compareStrings(left.id, right.id));
}

function listShownMutationIds({ queueState }) {
  return queueState.rejectedMutations
    .flatMap(({ mutation, dependents }) => [mutation, ...dependents])
    .map(({ id }) => id);
}

function countHeldCredits(sessions, packageId) {
  return sessions.filter((session) => session.packageId === packageId && session.creditUsed).length;
}

test("both replicas converge on the server's rows", () =>
  assertProperty(async ({ client, phoneStates }) => {
    const tables = await Promise.all(['students', 'packages', 'sessions'].map((table) => fetchRows(client, table)));
    const serverRows = sortRows(tables.flat());

    expect(phoneStates.map(({ rows }) => sortRows(rows))).toEqual([serverRows, serverRows]);
  }));

test('every saved edit is either committed or shown to the user', () =>
  assertProperty(async ({ client, phoneStates, savedMutationIds }) => {
    const keyRows = await server.call(
      'runSql',
      `select key from idempotency_keys where professional_id = '${client.professionalId}'`,
    );
    const accountedIds = [...keyRows.map(({ key }) => key), ...phoneStates.flatMap(listShownMutationIds)];

    expect(accountedIds.sort()).toEqual(savedMutationIds.sort());
  }));

test('no saved edit is committed twice', () =>
  assertProperty(async ({ client, phoneStates, savedMutationIds }) => {
    const setupWriteCount = 2;
    const committedCount = savedMutationIds.length - phoneStates.flatMap(listShownMutationIds).length;

    expect((await client.get('/v1/sync')).body.version).toBe(setupWriteCount + committedCount);
  }));

test("a package's used count equals the credits that its sessions hold", () =>
  assertProperty(async ({ client }) => {
    const [sessionPackages, sessions] = [await fetchRows(client, 'packages'), await fetchRows(client, 'sessions')];

    expect(sessionPackages.map(({ usedSessions }) => usedSessions)).toEqual(
      sessionPackages.map(({ id }) => countHeldCredits(sessions, id)),
    );
  }));
