import fc from 'fast-check';
import { ROUTES } from '../../src/registry';
import { setUpTestServer } from '../set-up-test-server';
import { buildSampleRequest } from './sample-requests';
import { createSampleRows } from './sample-rows';

const PLACEHOLDER = 'replaced-value';
const INVALID_VALUES = [
  ...[null, true, -1, 0, 1.5, 1e308, 2 ** 53, [], {}, [[]], [null], { length: 1e9 }],
  ...['', ' ', 'a\0b', '\ud800', 'a'.repeat(100_000), '__proto__', "'; select 1 --", '99999999999999999999.99'],
  ...[
    '2027-02-30',
    '0000-01-01',
    '2099-12-31',
    '24:01',
    '2027-02-30T10:00:00Z',
    '2099-12-31T23:59:59-23:59',
    '0000-01-01T00:00:00Z',
  ],
];
const INVALID_JSON_TEXTS = [
  ...INVALID_VALUES.map((value) => JSON.stringify(value)),
  ...fc.sample(fc.json({ maxDepth: 3, stringUnit: 'binary' }), { seed: 1, numRuns: 5 }),
  '1e999',
  `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
  `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
  '{"__proto__":{"a":1}}',
  '{"unclosed',
];

const server = setUpTestServer();

/** Returns one copy of `value` for each of its nodes, with that node replaced by `PLACEHOLDER`. */
function listTemplates(value) {
  if (typeof value !== 'object') return [PLACEHOLDER];
  const childTemplates = Object.entries(value).flatMap(([key, child]) =>
    listTemplates(child).map((template) => Object.assign(structuredClone(value), { [key]: template })),
  );
  return [PLACEHOLDER, ...childTemplates];
}

async function listServerErrors(client, requests) {
  const failures = [];
  for (const { path, headers, ...init } of requests) {
    const response = await fetch(`${server.url}${path}`, {
      ...init,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${client.accessToken}`, ...headers },
    });
    await response.arrayBuffer();
    if (response.status >= 500) failures.push(JSON.stringify({ path, headers, body: init.body }).slice(0, 400));
  }
  return failures;
}

async function arrangeSample(route) {
  const client = await server.createClient();
  return { client, ...buildSampleRequest(route, await createSampleRows(server.services, client)) };
}

test.each(ROUTES.filter(({ body }) => body))('no invalid body makes $method $path answer 500', async (route) => {
  const { client, method, path, body } = await arrangeSample(route);
  const requests = listTemplates(body).flatMap((template) =>
    INVALID_JSON_TEXTS.map((text) => ({
      method,
      path,
      body: JSON.stringify(template).replace(`"${PLACEHOLDER}"`, () => text),
    })),
  );

  expect(await listServerErrors(client, requests)).toEqual([]);
});

test('no invalid path parameter or query makes any route answer 500', async () => {
  const requests = ROUTES.flatMap(({ method, path }) =>
    ['%00', '%ED%A0%80', '%', '..%2F..', 'a'.repeat(2_000)].flatMap((text) => [
      { method, path: path.replace(/:\w+/, text) },
      { method, path: `${path}?cursor=${text}&token=${text}` },
      { method, path: `${path}?cursor=${text}&cursor=&token=${text}&token=` },
    ]),
  );

  expect(await listServerErrors(await server.createClient(), requests)).toEqual([]);
});

test('no invalid header makes a write answer 500', async () => {
  const { client, method, path, body } = await arrangeSample(ROUTES.find((route) => route.path === '/v1/students/:id'));
  const headerNames = [
    'Idempotency-Key',
    'X-Client-Id',
    'X-Base-Version',
    'X-Edited-At',
    'Authorization',
    'Content-Type',
    'Content-Encoding',
    'Accept-Encoding',
  ];
  const requests = headerNames.flatMap((name) =>
    [
      '',
      '-1',
      '1e99',
      'gzip',
      'é',
      '0000-01-01T00:00:00Z',
      '2027-02-30T00:00:00Z',
      'identity;q=0',
      'a'.repeat(5_000),
    ].map((value) => ({ method, path, body: JSON.stringify(body), headers: { [name]: value } })),
  );

  expect(await listServerErrors(client, requests)).toEqual([]);
});
