import { idParamsSchema } from '../../http/field-schemas';
import { defineWriteRoute, type Route } from '../../http/route';
import { createSessionRecord, deleteSessionRecord, updateSessionRecord } from './commands';
import { createRecordSchema, updateRecordSchema } from './schemas';

export const sessionRecordRoutes: Route[] = [
  defineWriteRoute({
    method: 'POST',
    path: '/v1/session-records',
    summary: 'Add a record to a session',
    status: 201,
    body: createRecordSchema,
    run: (transaction, { body }) => createSessionRecord(transaction, body),
  }),
  defineWriteRoute({
    method: 'PATCH',
    path: '/v1/session-records/:id',
    summary: 'Edit a session record',
    params: idParamsSchema,
    body: updateRecordSchema,
    run: (transaction, { params, body }) => updateSessionRecord(transaction, params.id, body),
  }),
  defineWriteRoute({
    method: 'DELETE',
    path: '/v1/session-records/:id',
    summary: 'Delete a session record',
    params: idParamsSchema,
    run: (transaction, { params }) => deleteSessionRecord(transaction, params.id),
  }),
];
