import { idParamsSchema } from '../../http/field-schemas';
import { defineWriteRoute, type Route } from '../../http/route';
import { createSeries, updateSeries } from './commands';
import { createSeriesSchema, updateSeriesSchema } from './schemas';

export const seriesRoutes: Route[] = [
  defineWriteRoute({
    method: 'POST',
    path: '/v1/session-series',
    summary: 'Book a series of sessions, or extend one',
    status: 201,
    body: createSeriesSchema,
    run: (transaction, { body }) => createSeries(transaction, body),
  }),
  defineWriteRoute({
    method: 'PATCH',
    path: '/v1/session-series/:id',
    summary: 'Edit several scheduled sessions of a series',
    params: idParamsSchema,
    body: updateSeriesSchema,
    run: (transaction, { params, body }) => updateSeries(transaction, params.id, body),
  }),
];
