import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

test('changes only the fields that an update sends', async () => {
  const client = await server.createClient({ name: 'Dana Whitfield' });

  await client.patch('/v1/me', { bio: ' Level 3 coach ', timezone: 'Asia/Kolkata' });

  const { body } = await client.get('/v1/me');
  expect(body).toMatchObject({ name: 'Dana Whitfield', bio: 'Level 3 coach', timezone: 'Asia/Kolkata' });
});

test('gives other devices the profile at a new version', async () => {
  const client = await server.createClient();
  const { cursor } = (await client.get('/v1/sync')).body;

  await client.patch('/v1/me', { name: 'Dana Reyes' });

  const { body } = await client.get(`/v1/sync?cursor=${cursor}`);
  expect(body).toMatchObject({ version: 1, professional: { name: 'Dana Reyes' } });
});

test('drops repeated disciplines', async () => {
  const client = await server.createClient();

  await client.patch('/v1/me', { disciplines: ['Tennis', ' tennis', 'Padel, "mixed"'] });

  expect((await client.get('/v1/me')).body.disciplines).toEqual(['Tennis', 'Padel, "mixed"']);
});

test('ignores fields that only the server sets', async () => {
  const client = await server.createClient({ status: 'pending' });

  await client.patch('/v1/me', { status: 'approved', photoKey: 'pro/other/photos/photo.jpg' });

  expect((await client.get('/v1/me')).body).toMatchObject({ status: 'pending', photoKey: null });
});

test.each([
  ['pending', 200],
  ['rejected', 200],
  ['suspended', 403],
])('answers the edit of a %s account with %i', async (status, expectedStatus) => {
  const client = await server.createClient({ status });

  expect((await client.patch('/v1/me', { bio: 'Coach' })).status).toBe(expectedStatus);
});

test.each([
  ['name', ''],
  ['name', null],
  ['bio', 'a\0b'],
  ['timezone', '+01:00'],
  ['sessionTypes', []],
  ['disciplines', [...'abcdefghijklmnopqrstu']],
])('answers 400 naming %s for the value %j', async (field, value) => {
  const client = await server.createClient();

  const response = await client.patch('/v1/me', { [field]: value });

  expect(response).toMatchObject({ status: 400, body: { error: { details: { fields: [{ field }] } } } });
});
