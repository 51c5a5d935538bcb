import { LIMITS, MAX_ACCEPTED_VIDEO_DURATION_S, type CreateVideoInput, type UpdateVideoInput } from '@tutor/domain';
import { z } from 'zod';
import { idListSchema, idSchema, instantSchema } from '../../http/field-schemas';

export const createVideoSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  sizeBytes: z.int().min(1).max(LIMITS.maxVideoSizeBytes),
  durationS: z.number().positive().max(MAX_ACCEPTED_VIDEO_DURATION_S),
  recordedAt: instantSchema,
}) satisfies z.ZodType<CreateVideoInput>;

export const updateVideoSchema = z.object({ studentId: idSchema }) satisfies z.ZodType<UpdateVideoInput>;

export const thumbnailUrlsRequestSchema = z.object({ ids: idListSchema });

export const thumbnailUrlsResponseSchema = z.object({ urlsById: z.record(z.string(), z.url()) });
