import { LIMITS, type CreateSeriesInput, type UpdateSeriesInput } from '@tutor/domain';
import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/field-schemas';
import { sessionDetailsSchema } from '../sessions/schemas';

const seriesDetailsSchema = sessionDetailsSchema.omit({ startsAt: true });
const occurrenceSchema = z.object({ id: idSchema, startsAt: instantSchema });

export const createSeriesSchema = seriesDetailsSchema.extend({
  seriesId: idSchema,
  occurrences: z.array(occurrenceSchema).min(1).max(LIMITS.maxSeriesSessionCount),
}) satisfies z.ZodType<CreateSeriesInput>;

// An extended series can be longer than `maxSeriesSessionCount`.
export const updateSeriesSchema = seriesDetailsSchema.partial().extend({
  occurrences: z
    .array(occurrenceSchema.partial({ startsAt: true }))
    .min(1)
    .max(LIMITS.maxBatchSize),
}) satisfies z.ZodType<UpdateSeriesInput>;
