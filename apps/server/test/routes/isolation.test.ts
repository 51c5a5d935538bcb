import { ROUTES } from '../../src/registry';
import { setUpTestServer } from '../set-up-test-server';
import { buildSampleRequest, getRouteName } from './sample-requests';
import { createSampleRows } from './sample-rows';

// Reading any property gives a placeholder, which shows the ids that a sample uses.
const ID_PLACEHOLDERS = new Proxy({}, { get: (_target, idName) => `<${idName}>` });

/** These take a list and leave out ids that the caller does not have. */
const FILTERING_ROUTES = ['POST /v1/videos/thumbnail-urls'];

const server = setUpTestServer();
const accountRoutes = ROUTES.filter(({ kind }) => kind === 'account' || kind === 'write');
const idCases = accountRoutes.flatMap((route) => {
  const requestText = JSON.stringify(buildSampleRequest(route, { ids: ID_PLACEHOLDERS }));
  return Array.from(requestText.matchAll(/<(\w+)>/g), ([, idName]) => ({
    route,
    routeName: getRouteName(route),
    idName,
  }));
});
const accounts = {};

async function createPopulatedAccount() {
  const client = await server.createClient();
  return { client, rows: await createSampleRows(server.services, client) };
}

function sendSample({ client, rows }, route, replacedIds = {}) {
  const { method, path, body } = buildSampleRequest(route, { ...rows, ids: { ...rows.ids, ...replacedIds } });
  return client.sendRequest(method, path, body);
}

beforeAll(async () => {
  accounts.caller = await createPopulatedAccount();
  accounts.other = await createPopulatedAccount();
});

test.each(accountRoutes)("$method $path accepts its sample with the caller's own ids", async (route) => {
  const response = await sendSample(await createPopulatedAccount(), route);

  expect(response.body.error).toBeUndefined();
});

test.each(idCases.filter(({ routeName }) => !FILTERING_ROUTES.includes(routeName)))(
  "$routeName answers 404 to another professional's $idName",
  async ({ route, idName }) => {
    const response = await sendSample(accounts.caller, route, { [idName]: accounts.other.rows.ids[idName] });

    expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
  },
);

test.each(idCases.filter(({ routeName }) => FILTERING_ROUTES.includes(routeName)))(
  "$routeName leaves out another professional's $idName",
  async ({ route, idName }) => {
    const otherId = accounts.other.rows.ids[idName];

    const response = await sendSample(accounts.caller, route, { [idName]: otherId });

    expect(JSON.stringify(response.body)).not.toContain(otherId);
  },
);

test.each(idCases.filter(({ routeName }) => FILTERING_ROUTES.includes(routeName)))(
  "$routeName includes the caller's own $idName",
  async ({ route, idName }) => {
    const response = await sendSample(accounts.other, route);

    expect(JSON.stringify(response.body)).toContain(accounts.other.rows.ids[idName]);
  },
);
