import { LIMITS, parsePrice, type Price } from '@tutor/domain';
import * as v from 'valibot';

const MAX_PRICE_TEXT = (LIMITS.maxPriceCents / 100).toLocaleString('en-US');

export function createPriceSchema(requiredMessage: string): v.GenericSchema<string, Price> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(requiredMessage),
    v.transform(parsePrice),
    v.string(`Enter an amount like 45.50, up to ${MAX_PRICE_TEXT}`),
  );
}
