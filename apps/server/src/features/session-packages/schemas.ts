import { LIMITS, type CreatePackageInput, type UpdatePackageInput } from '@tutor/domain';
import { z } from 'zod';
import {
  currencySchema,
  idListSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  priceSchema,
} from '../../http/field-schemas';

const termsSchema = z.object({
  name: nameSchema,
  totalSessions: z.int().min(LIMITS.minTotalSessions).max(LIMITS.maxTotalSessions),
  startsOn: localDateSchema,
  validityDays: z.int().min(LIMITS.minValidityDays).max(LIMITS.maxValidityDays),
  price: priceSchema,
  currency: currencySchema,
  initialUsedSessions: z.int().min(0).max(LIMITS.maxTotalSessions).optional(),
});

export const createPackageSchema = termsSchema.extend({
  id: idSchema,
  studentId: idSchema,
  movedSessionIds: idListSchema.optional(),
}) satisfies z.ZodType<CreatePackageInput>;

export const updatePackageSchema = termsSchema.partial() satisfies z.ZodType<UpdatePackageInput>;
