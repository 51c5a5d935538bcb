import type { AssistantExchange, AssistantTurnPage, CreateAssistantTurnInput } from '@tutor/domain';
import { z } from 'zod';
import { idSchema, instantSchema, textSchema } from '../../http/field-schemas';
import { timeSearchSchema } from './reply';

export const createTurnSchema = z.object({
  content: textSchema.min(1),
  contextStudentId: idSchema.nullish(),
  contextSessionId: idSchema.nullish(),
}) satisfies z.ZodType<CreateAssistantTurnInput>;

export const turnPageQuerySchema = z.object({ cursor: idSchema.optional() });

const turnSchema = z.object({
  id: idSchema,
  role: z.enum(['user', 'assistant']),
  content: z.string(),
  proposal: timeSearchSchema.extend({ freeStarts: z.array(instantSchema) }).nullable(),
  contextStudentId: idSchema.nullable(),
  contextSessionId: idSchema.nullable(),
  createdAt: instantSchema,
});

export const exchangeSchema = z.object({
  userTurn: turnSchema,
  assistantTurn: turnSchema,
}) satisfies z.ZodType<AssistantExchange>;

export const turnPageSchema = z.object({
  turns: z.array(turnSchema),
  nextCursor: idSchema.nullable(),
}) satisfies z.ZodType<AssistantTurnPage>;
