import { idParamsSchema } from '../../http/field-schemas';
import { defineWriteRoute, type Route } from '../../http/route';
import { createPayment, deletePayment, updatePayment } from './commands';
import { createPaymentSchema, updatePaymentSchema } from './schemas';

export const paymentRoutes: Route[] = [
  defineWriteRoute({
    method: 'POST',
    path: '/v1/payments',
    summary: 'Record a payment for a package',
    status: 201,
    body: createPaymentSchema,
    run: (transaction, { body }) => createPayment(transaction, body),
  }),
  defineWriteRoute({
    method: 'PATCH',
    path: '/v1/payments/:id',
    summary: 'Correct a payment',
    params: idParamsSchema,
    body: updatePaymentSchema,
    run: (transaction, { params, body }) => updatePayment(transaction, params.id, body),
  }),
  defineWriteRoute({
    method: 'DELETE',
    path: '/v1/payments/:id',
    summary: 'Delete a payment',
    params: idParamsSchema,
    run: (transaction, { params }) => deletePayment(transaction, params.id),
  }),
];
