import { definePublicRoute, type Route } from '../../http/route';
import { createOpenApiDocument } from './openapi-document';

export function createOpenApiRoute(documentedRoutes: readonly Route[]): Route {
  return definePublicRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Read the OpenAPI document',
    handle: ({ services }) => createOpenApiDocument(documentedRoutes, services.config.publicUrl),
  });
}
