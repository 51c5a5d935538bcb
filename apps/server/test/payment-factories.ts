import { randomUUID } from 'node:crypto';
import { createPackage, postOrThrow } from './factories';

export async function buildPaymentBody(client, fields = {}) {
  return {
    id: randomUUID(),
    packageId: fields.packageId ?? (await createPackage(client)).id,
    amount: '400.00',
    paidOn: '2027-01-05',
    method: 'bank_transfer',
    ...fields,
  };
}

export async function createPayment(client, fields) {
  return postOrThrow(client, '/v1/payments', await buildPaymentBody(client, fields));
}
