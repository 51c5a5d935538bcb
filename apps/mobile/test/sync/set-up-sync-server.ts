import { TEST_NOW } from '../../../server/test/fake-clock';
import { createHttpClient } from '../../../server/test/http-client';
import { forkTestServer } from '../../../server/test/remote/fork-test-server';
import { startHeadlessPhone } from './headless-phone';

/** Runs one server for the tests of a file. A phone from `startPhone` is stopped after its test. */
export function setUpSyncServer() {
  const runningPhones = [];
  const server = {
    createClient: async () => createHttpClient(server.url, await server.call('createAccount')),
    async startPhone(client) {
      const phone = await startHeadlessPhone(client);
      runningPhones.push(phone);
      return phone;
    },
  };
  beforeAll(async () => {
    Object.assign(server, await forkTestServer());
  });
  beforeEach(() => server.call('setNow', TEST_NOW));
  afterEach(() => Promise.all(runningPhones.splice(0).map((phone) => phone.stopApp())));
  afterAll(() => server.close());
  return server;
}
