import { buildExceptionRange, createExceptionRange } from '../../../test/availability-factories';
import { fetchRows } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

async function fetchDates(client) {
  return (await fetchRows(client, 'availabilityExceptions')).map(({ date }) => date).sort();
}

test('stores one row for each date of a range', async () => {
  const client = await server.createClient();

  await createExceptionRange(client, { startDate: '2027-02-28', endDate: '2027-03-01' });

  expect(await fetchDates(client)).toEqual(['2027-02-28', '2027-03-01']);
});

test('replaces the rows that an edit names', async () => {
  const client = await server.createClient();
  const { ids } = await createExceptionRange(client, { startDate: '2027-02-15', endDate: '2027-02-19' });

  await createExceptionRange(client, { startDate: '2027-02-16', replacedIds: ids });

  expect(await fetchDates(client)).toEqual(['2027-02-16']);
});

test('deletes only the named rows', async () => {
  const client = await server.createClient();
  const { ids } = await createExceptionRange(client, { startDate: '2027-02-15', endDate: '2027-02-19' });
  await createExceptionRange(client, { startDate: '2027-04-01' });

  await client.post('/v1/availability-exceptions/delete', { ids });

  expect(await fetchDates(client)).toEqual(['2027-04-01']);
});

test.each([
  ['startDate', { startDate: '2027-02-30' }],
  ['endDate', { endDate: '2027-02-14' }],
  ['endDate', { endDate: '2099-12-31' }],
  ['ids', { ids: [] }],
  ['startTime', { allDay: false }],
  ['endTime', { allDay: false, startTime: '17:00', endTime: '16:00' }],
])('answers 400 naming %s for %j', async (field, fields) => {
  const client = await server.createClient();

  const response = await client.post('/v1/availability-exceptions', { ...buildExceptionRange(), ...fields });

  expect(response).toMatchObject({ status: 400, body: { error: { details: { fields: [{ field }] } } } });
});

test("answers 404 to replacing another professional's rows", async () => {
  const { ids } = await createExceptionRange(await server.createClient());
  const otherClient = await server.createClient();

  const response = await otherClient.post('/v1/availability-exceptions', buildExceptionRange({ replacedIds: ids }));

  expect(response.status).toBe(404);
});

test("answers 404 to deleting another professional's rows", async () => {
  const { ids } = await createExceptionRange(await server.createClient());
  const otherClient = await server.createClient();

  const response = await otherClient.post('/v1/availability-exceptions/delete', { ids });

  expect(response.status).toBe(404);
});
