import type { IncomingHttpHeaders } from 'node:http';
import { normalizeInstant } from '@tutor/domain';
import { z } from 'zod';
import type { WriteOrigin } from '../database/write-transaction';
import { parseInput } from './parse-input';

const identifierSchema = z.string().regex(/^[!-~]{1,128}$/, 'must be 1 to 128 printable ASCII characters');

export const writeHeadersSchema = z.object({
  'idempotency-key': identifierSchema.optional(),
  'x-client-id': identifierSchema.optional(),
  'x-base-version': z.coerce.number().int().min(0).optional(),
  // A phone whose clock was reset to 1970 must still be able to sync.
  'x-edited-at': z.iso
    .datetime({ offset: true, abort: true })
    .refine((text) => text >= '1969' && text < '9999', 'must be between 1969 and 9998')
    .overwrite(normalizeInstant)
    .optional(),
});

export function parseWriteHeaders(headers: IncomingHttpHeaders): Omit<WriteOrigin, 'professionalId'> {
  const values = parseInput(writeHeadersSchema, headers, 'headers');
  return {
    idempotencyKey: values['idempotency-key'],
    clientId: values['x-client-id'],
    baseVersion: values['x-base-version'],
    editedAt: values['x-edited-at'],
  };
}
