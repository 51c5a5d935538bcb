import { idParamsSchema } from '../../http/field-schemas';
import { defineWriteRoute, type Route } from '../../http/route';
import { createSlots, deleteExceptions, deleteSlot, saveExceptionRange, updateSlot } from './commands';
import { createSlotsSchema, deleteExceptionsSchema, saveExceptionRangeSchema, updateSlotSchema } from './schemas';

export const availabilityRoutes: Route[] = [
  defineWriteRoute({
    method: 'POST',
    path: '/v1/availability-slots',
    summary: 'Add weekly hours on one or several weekdays',
    status: 201,
    body: createSlotsSchema,
    run: (transaction, { body }) => createSlots(transaction, body),
  }),
  defineWriteRoute({
    method: 'PATCH',
    path: '/v1/availability-slots/:id',
    summary: 'Change the times of weekly hours',
    params: idParamsSchema,
    body: updateSlotSchema,
    run: (transaction, { params, body }) => updateSlot(transaction, params.id, body),
  }),
  defineWriteRoute({
    method: 'DELETE',
    path: '/v1/availability-slots/:id',
    summary: 'Delete weekly hours',
    params: idParamsSchema,
    run: (transaction, { params }) => deleteSlot(transaction, params.id),
  }),
  defineWriteRoute({
    method: 'POST',
    path: '/v1/availability-exceptions',
    summary: 'Add time off as one row per date, optionally replacing other rows',
    status: 201,
    body: saveExceptionRangeSchema,
    run: (transaction, { body }) => saveExceptionRange(transaction, body),
  }),
  defineWriteRoute({
    method: 'POST',
    path: '/v1/availability-exceptions/delete',
    summary: 'Delete time off on several dates',
    body: deleteExceptionsSchema,
    run: (transaction, { body }) => deleteExceptions(transaction, body.ids),
  }),
];
