import { z } from 'zod';
import type { Route } from '../../http/route';
import { writeHeadersSchema } from '../../http/write-headers';

const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()) }),
});

const writeResponseSchema = z.object({
  version: z.int(),
  overwrittenEdits: z
    .array(z.object({ table: z.string(), id: z.string(), overwrittenFields: z.record(z.string(), z.unknown()) }))
    .optional(),
});

export function createOpenApiDocument(routes: readonly Route[], publicUrl: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: describeOperation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Tutor Session Management API', version: '1' },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: { Error: { description: 'Error', content: describeContent(errorResponseSchema) } },
    },
  };
}

function describeOperation(route: Route): object {
  const { kind, summary, allowedStatuses, body, status = 200 } = route;
  const response = kind === 'write' ? writeResponseSchema : route.response;
  const pathNames = Array.from(route.path.matchAll(/:(\w+)/g), ([, name]) => name);
  return {
    summary,
    description: allowedStatuses && `Allowed account statuses: ${allowedStatuses.join(', ')}.`,
    security: kind === 'account' || kind === 'write' ? [{ accessToken: [] }] : [],
    parameters: [
      ...pathNames.map((name) => ({ name, in: 'path', required: true, schema: { type: 'string' } })),
      ...describeParameters('query', route.query),
      ...describeParameters('header', kind === 'write' ? writeHeadersSchema : undefined),
    ],
    requestBody: body && { content: describeContent(body) },
    responses: {
      [status]: { description: 'Success', content: response && describeContent(response) },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

function describeParameters(location: string, objectSchema: z.ZodType | undefined): object[] {
  if (!objectSchema) return [];
  const { properties = {}, required = [] } = z.toJSONSchema(objectSchema, { io: 'input' });
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function describeContent(schema: z.ZodType): object {
  return { 'application/json': { schema: z.toJSONSchema(schema, { io: 'input' }) } };
}
