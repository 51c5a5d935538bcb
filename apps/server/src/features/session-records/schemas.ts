import type { CreateSessionRecordInput, UpdateSessionRecordInput } from '@tutor/domain';
import { z } from 'zod';
import { idSchema, textSchema } from '../../http/field-schemas';

const contentSchema = z.object({
  summary: textSchema.min(1),
  goals: textSchema.nullish(),
  nextSteps: textSchema.nullish(),
  private: z.boolean(),
});

export const createRecordSchema = contentSchema.extend({
  id: idSchema,
  sessionId: idSchema,
}) satisfies z.ZodType<CreateSessionRecordInput>;

export const updateRecordSchema = contentSchema.partial() satisfies z.ZodType<UpdateSessionRecordInput>;
