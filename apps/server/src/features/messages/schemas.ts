import { MESSAGE_KINDS, type CreateMessageInput, type UpdateMessageInput } from '@tutor/domain';
import { z } from 'zod';
import { idSchema, textSchema } from '../../http/field-schemas';

const contentSchema = z.object({
  kind: z.enum(MESSAGE_KINDS),
  body: textSchema.min(1),
  sessionId: idSchema.nullish(),
  videoId: idSchema.nullish(),
});

export const createMessageSchema = contentSchema.extend({
  id: idSchema,
  studentId: idSchema,
}) satisfies z.ZodType<CreateMessageInput>;

export const updateMessageSchema = contentSchema.partial() satisfies z.ZodType<UpdateMessageInput>;
