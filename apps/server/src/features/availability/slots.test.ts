import { buildSlot, createSlot } from '../../../test/availability-factories';
import { fetchRows } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

test('stores a slot that ends at 24:00', async () => {
  const client = await server.createClient();

  await createSlot(client, { endTime: '24:00' });

  expect(await fetchRows(client, 'availabilitySlots')).toMatchObject([{ startTime: '09:00', endTime: '24:00' }]);
});

test('stores none of several slots when one overlaps', async () => {
  const client = await server.createClient();
  await createSlot(client, { weekday: 2 });

  await client.post('/v1/availability-slots', { slots: [buildSlot({ weekday: 1 }), buildSlot({ weekday: 2 })] });

  expect(await fetchRows(client, 'availabilitySlots')).toMatchObject([{ weekday: 2 }]);
});

test('accepts one of two concurrent overlapping slots', async () => {
  const client = await server.createClient();
  const postSlot = () => client.post('/v1/availability-slots', { slots: [buildSlot()] });

  const responses = await Promise.all([postSlot(), postSlot()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test.each([{ weekday: 7 }, { weekday: 1.5 }, { startTime: '24:00' }, { endTime: '9am' }, { endTime: '08:00' }])(
  'answers 400 for a slot with %j',
  async (fields) => {
    const client = await server.createClient();

    const response = await client.post('/v1/availability-slots', { slots: [buildSlot(fields)] });

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_input' } } });
  },
);

test('changes only the time that an update sends', async () => {
  const client = await server.createClient();
  const slot = await createSlot(client);

  await client.patch(`/v1/availability-slots/${slot.id}`, { endTime: '13:00' });

  expect(await fetchRows(client, 'availabilitySlots')).toMatchObject([{ startTime: '09:00', endTime: '13:00' }]);
});

test('answers 409 when an update overlaps another slot', async () => {
  const client = await server.createClient();
  const slot = await createSlot(client);
  await createSlot(client, { startTime: '14:00', endTime: '18:00' });

  const response = await client.patch(`/v1/availability-slots/${slot.id}`, { endTime: '15:00' });

  expect(response).toMatchObject({ status: 409, body: { error: { code: 'slot_overlap' } } });
});

test('deletes a slot', async () => {
  const client = await server.createClient();
  const slot = await createSlot(client);

  await client.delete(`/v1/availability-slots/${slot.id}`);

  expect(await fetchRows(client, 'availabilitySlots')).toEqual([]);
});

test.each(['PATCH', 'DELETE'])("answers 404 to %s of another professional's slot", async (method) => {
  const slot = await createSlot(await server.createClient());
  const otherClient = await server.createClient();

  const response = await otherClient.sendRequest(method, `/v1/availability-slots/${slot.id}`, {});

  expect(response.status).toBe(404);
});
