import { isPositivePrice, PAYMENT_METHODS } from '@tutor/domain';
import * as v from 'valibot';
import { createPriceSchema } from './price-schema';

export const paymentSchema = v.object({
  amount: v.pipe(createPriceSchema('Enter the amount received'), v.check(isPositivePrice, 'Enter an amount above 0')),
  paidOn: v.string(),
  method: v.picklist(PAYMENT_METHODS),
});
