import { idParamsSchema } from '../../http/field-schemas';
import { defineWriteRoute, type Route } from '../../http/route';
import { createMessage, deleteMessage, updateMessage } from './commands';
import { createMessageSchema, updateMessageSchema } from './schemas';

export const messageRoutes: Route[] = [
  defineWriteRoute({
    method: 'POST',
    path: '/v1/messages',
    summary: "Add a message to a student's thread",
    status: 201,
    body: createMessageSchema,
    run: (transaction, { body }) => createMessage(transaction, body),
  }),
  defineWriteRoute({
    method: 'PATCH',
    path: '/v1/messages/:id',
    summary: 'Edit a message',
    params: idParamsSchema,
    body: updateMessageSchema,
    run: (transaction, { params, body }) => updateMessage(transaction, params.id, body),
  }),
  defineWriteRoute({
    method: 'DELETE',
    path: '/v1/messages/:id',
    summary: 'Delete a message',
    params: idParamsSchema,
    run: (transaction, { params }) => deleteMessage(transaction, params.id),
  }),
];
