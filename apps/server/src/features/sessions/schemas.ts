import {
  LIMITS,
  type CancelSessionsInput,
  type CreateSessionInput,
  type ReopenSessionsInput,
  type UpdateSessionInput,
} from '@tutor/domain';
import { z } from 'zod';
import { idListSchema, idSchema, instantSchema, lineSchema, nameSchema } from '../../http/field-schemas';

export const overlapConfirmationSchema = z.object({ confirmedOverlapIds: idListSchema.optional() });

export const sessionDetailsSchema = overlapConfirmationSchema.extend({
  studentId: idSchema,
  startsAt: instantSchema,
  durationMin: z.int().min(LIMITS.minDurationMin).max(LIMITS.maxDurationMin),
  type: nameSchema,
  location: lineSchema.nullish(),
  packageId: idSchema.nullish(),
});

export const createSessionSchema = sessionDetailsSchema.extend({
  id: idSchema,
}) satisfies z.ZodType<CreateSessionInput>;
export const updateSessionSchema = sessionDetailsSchema.partial() satisfies z.ZodType<UpdateSessionInput>;

const reasonSchema = lineSchema.min(1);

export const noShowSchema = overlapConfirmationSchema.extend({ consumeCredit: z.boolean().optional() });
export const cancelSessionSchema = z.object({ reason: reasonSchema, consumeCredit: z.boolean().optional() });

export const cancelSessionsSchema = z.object({
  sessionIds: idListSchema,
  reason: reasonSchema,
}) satisfies z.ZodType<CancelSessionsInput>;

export const reopenSessionsSchema = overlapConfirmationSchema.extend({
  sessionIds: idListSchema,
}) satisfies z.ZodType<ReopenSessionsInput>;
