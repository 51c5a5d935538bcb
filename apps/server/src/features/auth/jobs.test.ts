import { postAuth } from '../../../test/auth-requests';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { authJobs } from './jobs';

const server = setUpTestServer();
const [cleanupJob] = authJobs;

const listRows = (table) => server.services.database.selectFrom(table).selectAll().execute();

beforeEach(async () => {
  const { email } = await server.createClient();
  await postAuth(server, 'sign-up-code', { email });
  await postAuth(server, 'forgot-password', { email });
});

test.each(['signUpCodes', 'passwordResetTokens', 'refreshTokens', 'rateLimits'])(
  'keeps unexpired %s',
  async (table) => {
    await cleanupJob.run(server.services);

    expect(await listRows(table)).not.toEqual([]);
  },
);

test.each([
  ['signUpCodes', '2027-01-12T08:10:00Z'],
  ['passwordResetTokens', '2027-01-12T08:30:00Z'],
  ['refreshTokens', '2027-04-12T08:00:00Z'],
])('deletes %s that expired at %s', async (table, now) => {
  server.clock.setNow(now);

  await cleanupJob.run(server.services);

  expect(await listRows(table)).toEqual([]);
});

test('deletes expired rate limit counters', async () => {
  await server.services.database.updateTable('rateLimits').set({ expire: 0 }).execute();

  await cleanupJob.run(server.services);

  expect(await listRows('rateLimits')).toEqual([]);
});
