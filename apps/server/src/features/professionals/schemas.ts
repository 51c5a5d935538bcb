import {
  ACCOUNT_STATUSES,
  isValidTimeZone,
  LIMITS,
  normalizeProfileList,
  type Professional,
  type Profile,
} from '@tutor/domain';
import { z } from 'zod';
import { emailSchema, idSchema, instantSchema, nameSchema, textSchema } from '../../http/field-schemas';

export const timeZoneSchema = z.string().refine(isValidTimeZone, 'must be an IANA time zone name');

const profileListSchema = z.array(nameSchema).max(LIMITS.maxProfileListLength).overwrite(normalizeProfileList);

const profileSchema = z.object({
  name: nameSchema,
  bio: textSchema,
  disciplines: profileListSchema,
  sessionTypes: profileListSchema.min(1),
  timezone: timeZoneSchema,
});

export const updateProfileSchema = profileSchema.partial() satisfies z.ZodType<Partial<Profile>>;

export const professionalSchema = profileSchema.extend({
  id: idSchema,
  email: emailSchema,
  photoKey: z.string().nullable(),
  status: z.enum(ACCOUNT_STATUSES),
  statusReason: z.string().nullable(),
  deletionRequestedAt: instantSchema.nullable(),
  createdAt: instantSchema,
}) satisfies z.ZodType<Professional>;
