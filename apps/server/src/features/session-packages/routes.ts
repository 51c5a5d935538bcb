import { idParamsSchema } from '../../http/field-schemas';
import { defineWriteRoute, type Route } from '../../http/route';
import { cancelPackage, createPackage, updatePackage } from './commands';
import { createPackageSchema, updatePackageSchema } from './schemas';

export const packageRoutes: Route[] = [
  defineWriteRoute({
    method: 'POST',
    path: '/v1/packages',
    summary: 'Create a package and optionally move scheduled sessions to it',
    status: 201,
    body: createPackageSchema,
    run: (transaction, { body }) => createPackage(transaction, body),
  }),
  defineWriteRoute({
    method: 'PATCH',
    path: '/v1/packages/:id',
    summary: 'Edit the terms of a package',
    params: idParamsSchema,
    body: updatePackageSchema,
    run: (transaction, { params, body }) => updatePackage(transaction, params.id, body),
  }),
  defineWriteRoute({
    method: 'POST',
    path: '/v1/packages/:id/cancel',
    summary: 'Cancel a package and unlink its scheduled sessions',
    params: idParamsSchema,
    run: (transaction, { params }) => cancelPackage(transaction, params.id),
  }),
];
