import { idParamsSchema } from '../../http/field-schemas';
import { defineWriteRoute, type Route } from '../../http/route';
import { cancelSessions, createSession, reopenSessions, setSessionStatus, updateSession } from './commands';
import {
  cancelSessionSchema,
  cancelSessionsSchema,
  createSessionSchema,
  noShowSchema,
  overlapConfirmationSchema,
  reopenSessionsSchema,
  updateSessionSchema,
} from './schemas';

export const sessionRoutes: Route[] = [
  defineWriteRoute({
    method: 'POST',
    path: '/v1/sessions',
    summary: 'Book a session',
    status: 201,
    body: createSessionSchema,
    run: (transaction, { body }) => createSession(transaction, body),
  }),
  defineWriteRoute({
    method: 'PATCH',
    path: '/v1/sessions/:id',
    summary: 'Edit a session',
    params: idParamsSchema,
    body: updateSessionSchema,
    run: (transaction, { params, body }) => updateSession(transaction, params.id, body),
  }),
  defineWriteRoute({
    method: 'POST',
    path: '/v1/sessions/:id/complete',
    summary: 'Mark a session completed',
    params: idParamsSchema,
    body: overlapConfirmationSchema,
    run: (transaction, { params, body }) => setSessionStatus(transaction, params.id, { ...body, status: 'completed' }),
  }),
  defineWriteRoute({
    method: 'POST',
    path: '/v1/sessions/:id/no-show',
    summary: 'Mark a session as a no-show',
    params: idParamsSchema,
    body: noShowSchema,
    run: (transaction, { params, body }) => setSessionStatus(transaction, params.id, { ...body, status: 'no_show' }),
  }),
  defineWriteRoute({
    method: 'POST',
    path: '/v1/sessions/:id/cancel',
    summary: 'Cancel a session',
    params: idParamsSchema,
    body: cancelSessionSchema,
    run: (transaction, { params, body }) => setSessionStatus(transaction, params.id, { ...body, status: 'cancelled' }),
  }),
  defineWriteRoute({
    method: 'POST',
    path: '/v1/sessions/:id/reopen',
    summary: 'Return a session to scheduled',
    params: idParamsSchema,
    body: overlapConfirmationSchema,
    run: (transaction, { params, body }) => setSessionStatus(transaction, params.id, { ...body, status: 'scheduled' }),
  }),
  defineWriteRoute({
    method: 'POST',
    path: '/v1/sessions/cancel',
    summary: 'Cancel several scheduled sessions with one reason',
    body: cancelSessionsSchema,
    run: (transaction, { body }) => cancelSessions(transaction, body),
  }),
  defineWriteRoute({
    method: 'POST',
    path: '/v1/sessions/reopen',
    summary: 'Return several cancelled sessions to scheduled',
    body: reopenSessionsSchema,
    run: (transaction, { body }) => reopenSessions(transaction, body),
  }),
];
