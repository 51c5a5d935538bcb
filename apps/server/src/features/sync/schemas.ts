import { TABLE_NAMES } from '@tutor/domain';
import { z } from 'zod';
import { idSchema } from '../../http/field-schemas';
import { professionalSchema } from '../professionals/schemas';

const tableNameSchema = z.enum(TABLE_NAMES);

export const pullResponseSchema = z.object({
  cursor: z.string(),
  version: z.int(),
  hasMore: z.boolean(),
  professional: professionalSchema,
  rows: z.record(tableNameSchema, z.array(z.looseObject({ id: idSchema }))),
  deletions: z.array(z.object({ table: tableNameSchema, id: idSchema })),
});
