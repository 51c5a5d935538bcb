import { TEST_NOW } from './fake-clock';
import { createHttpClient } from './http-client';
import { createAccount, startTestServer } from './test-server';

/** Runs one server for the tests of a file. Tests stay independent by creating their own accounts. */
export function setUpTestServer(createAdapterOverrides = () => ({})) {
  const server = {
    createClient: async (fields) => createHttpClient(server.url, await createAccount(server.services, fields)),
    createAnonymousClient: () => createHttpClient(server.url),
  };
  beforeAll(async () => {
    Object.assign(server, await startTestServer(await createAdapterOverrides()));
  });
  beforeEach(() => server.clock.setNow(TEST_NOW));
  afterAll(() => server.close());
  return server;
}
