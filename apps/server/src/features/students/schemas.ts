import { LIMITS, STUDENT_STATUSES, type CreateStudentInput, type UpdateStudentInput } from '@tutor/domain';
import { z } from 'zod';
import { createTextSchema, emailSchema, idSchema, nameSchema, textSchema } from '../../http/field-schemas';

const phoneSchema = createTextSchema(LIMITS.maxPhoneLength);

const profileSchema = z.object({
  name: nameSchema,
  email: emailSchema.nullish(),
  phone: phoneSchema.nullish(),
  level: createTextSchema(LIMITS.maxNameLength).nullish(),
  goals: textSchema.nullish(),
  notes: textSchema.nullish(),
  guardianName: nameSchema.nullish(),
  guardianEmail: emailSchema.nullish(),
  guardianPhone: phoneSchema.nullish(),
});

export const createStudentSchema = profileSchema.extend({ id: idSchema }) satisfies z.ZodType<CreateStudentInput>;

export const updateStudentSchema = profileSchema
  .extend({ status: z.enum(STUDENT_STATUSES) })
  .partial() satisfies z.ZodType<UpdateStudentInput>;
