import { isPositivePrice, PAYMENT_METHODS, type CreatePaymentInput, type UpdatePaymentInput } from '@tutor/domain';
import { z } from 'zod';
import { currencySchema, idSchema, localDateSchema, priceSchema } from '../../http/field-schemas';

const detailsSchema = z.object({
  amount: priceSchema.refine(isPositivePrice, 'must be greater than 0'),
  paidOn: localDateSchema,
  method: z.enum(PAYMENT_METHODS),
});

export const createPaymentSchema = detailsSchema.extend({
  id: idSchema,
  packageId: idSchema,
  currency: currencySchema.optional(),
}) satisfies z.ZodType<CreatePaymentInput>;

export const updatePaymentSchema = detailsSchema.partial() satisfies z.ZodType<UpdatePaymentInput>;
