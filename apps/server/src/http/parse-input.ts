import type { z } from 'zod';
import { ApiError } from './api-error';

const MAX_REPORTED_ISSUES = 20;

/** Throws a 400 that names each invalid field. `sourceName` names the input when it is invalid as a whole. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, sourceName: string): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => ({ field: issue.path.join('.') || sourceName, message: issue.message }));
  const message = fields.map(({ field, message }) => `${field}: ${message}`).join('; ');
  throw new ApiError(400, 'invalid_input', message, { fields });
}
