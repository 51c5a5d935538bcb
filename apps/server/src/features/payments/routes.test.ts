import { createPackage, fetchRow, fetchRows } from '../../../test/factories';
import { buildPaymentBody, createPayment } from '../../../test/payment-factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

test('stores a payment with its amount, date and method', async () => {
  const client = await server.createClient({ timezone: 'Europe/Berlin' });

  const payment = await createPayment(client, { amount: '45.5', paidOn: '2027-01-01', method: 'cash' });

  expect(await fetchRow(client, 'payments', payment.id)).toMatchObject({
    amount: '45.50',
    paidOn: '2027-01-01',
    method: 'cash',
  });
});

test('accepts an amount above the price', async () => {
  const client = await server.createClient();
  const sessionPackage = await createPackage(client, { price: '550.00' });
  const body = await buildPaymentBody(client, { packageId: sessionPackage.id, amount: '600.00' });

  expect(await client.post('/v1/payments', body)).toMatchObject({ status: 201 });
});

test('changes only the fields that a correction sends', async () => {
  const client = await server.createClient();
  const payment = await createPayment(client, { amount: '400.00', method: 'card' });

  await client.patch(`/v1/payments/${payment.id}`, { amount: '40.00' });

  expect(await fetchRow(client, 'payments', payment.id)).toMatchObject({ amount: '40.00', method: 'card' });
});

test('deletes a payment', async () => {
  const client = await server.createClient();
  const payment = await createPayment(client);

  await client.delete(`/v1/payments/${payment.id}`);

  expect(await fetchRows(client, 'payments')).toEqual([]);
});

test.each([
  ['amount', '0'],
  ['amount', '-5'],
  ['amount', '100000'],
  ['amount', 45],
  ['paidOn', '2027-02-30'],
  ['method', 'barter'],
  ['currency', 'EUR'],
])('answers 400 naming %s for the value %j on a USD package', async (field, value) => {
  const client = await server.createClient();

  const response = await client.post('/v1/payments', await buildPaymentBody(client, { [field]: value }));

  expect(response).toMatchObject({ status: 400, body: { error: { details: { fields: [{ field }] } } } });
});

test("answers 404 for a payment to another professional's package", async () => {
  const body = await buildPaymentBody(await server.createClient());
  const otherClient = await server.createClient();

  expect(await otherClient.post('/v1/payments', body)).toMatchObject({ status: 404 });
});

test.each(['PATCH', 'DELETE'])("answers 404 to %s on another professional's payment", async (method) => {
  const payment = await createPayment(await server.createClient());
  const otherClient = await server.createClient();

  const response = await otherClient.sendRequest(method, `/v1/payments/${payment.id}`, { amount: '1.00' });

  expect(response).toMatchObject({ status: 404 });
});
