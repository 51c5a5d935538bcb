import {
  DAYS_PER_WEEK,
  LIMITS,
  type CreateSlotsInput,
  type SaveExceptionRangeInput,
  type UpdateSlotInput,
} from '@tutor/domain';
import { z } from 'zod';
import { endTimeSchema, idListSchema, idSchema, localDateSchema, startTimeSchema } from '../../http/field-schemas';

const timeRangeSchema = z.object({ startTime: startTimeSchema, endTime: endTimeSchema });
const slotSchema = timeRangeSchema.extend({ id: idSchema, weekday: z.int().min(0).max(6) });

export const createSlotsSchema = z.object({
  slots: z.array(slotSchema).min(1).max(DAYS_PER_WEEK),
}) satisfies z.ZodType<CreateSlotsInput>;

export const updateSlotSchema = timeRangeSchema.partial() satisfies z.ZodType<UpdateSlotInput>;

export const saveExceptionRangeSchema = z.object({
  ids: z.array(idSchema).max(LIMITS.maxTimeOffDays),
  startDate: localDateSchema,
  endDate: localDateSchema,
  allDay: z.boolean(),
  startTime: startTimeSchema.nullable().default(null),
  endTime: endTimeSchema.nullable().default(null),
  replacedIds: idListSchema.optional(),
}) satisfies z.ZodType<SaveExceptionRangeInput>;

export const deleteExceptionsSchema = z.object({ ids: idListSchema });
