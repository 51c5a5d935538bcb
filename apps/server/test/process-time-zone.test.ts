import { systemClock } from '../src/adapters/clock';
import { createPackage, createSession, fetchRows } from './factories';
import { createHttpClient } from './http-client';
import { startProductionProcess } from './production-process';
import { createAccount, startTestServer } from './test-server';

let testServer;
let berlinProcess;
let client;

beforeAll(async () => {
  testServer = await startTestServer({ clock: systemClock });
  const { config, url: serviceUrl, services } = testServer;
  berlinProcess = await startProductionProcess({ config, serviceUrl, variables: { TZ: 'Europe/Berlin' } });
  client = createHttpClient(berlinProcess.url, await createAccount(services));
});

afterAll(async () => {
  await berlinProcess.stopProcess();
  await testServer.close();
});

test('a server in Europe/Berlin returns an expiry date unchanged', async () => {
  await createPackage(client, { startsOn: '2027-03-01', validityDays: 31 });

  expect(await fetchRows(client, 'packages')).toMatchObject([{ expiresOn: '2027-03-31' }]);
});

test('a server in Europe/Berlin returns an instant unchanged', async () => {
  await createSession(client, { startsAt: '2027-03-28T02:30:00.000Z' });

  expect(await fetchRows(client, 'sessions')).toMatchObject([{ startsAt: '2027-03-28T02:30:00.000Z' }]);
});
