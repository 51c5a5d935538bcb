import {
  isValidCurrency,
  isValidEmail,
  isValidEndTime,
  isValidLocalDate,
  isValidName,
  isValidStartTime,
  isValidText,
  LIMITS,
  normalizeInstant,
  parsePrice,
} from '@tutor/domain';
import { z } from 'zod';

// These schemas normalise with `overwrite`, because `z.toJSONSchema` cannot describe a `transform`.

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const idListSchema = z.array(idSchema).max(LIMITS.maxBatchSize);

export const nameSchema = z
  .string()
  .trim()
  .refine(isValidName, `must be 1 to ${LIMITS.maxNameLength} valid characters`);

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => isValidText(text, maxLength), `must be at most ${maxLength} valid characters`);
}

export const lineSchema = createTextSchema(LIMITS.maxLineLength);
export const textSchema = createTextSchema(LIMITS.maxTextLength);

export const emailSchema = z.string().trim().refine(isValidEmail, 'must be an email address');

const YEAR_RANGE_TEXT = `between ${LIMITS.minYear} and ${LIMITS.maxYear}`;

export const localDateSchema = z.string().refine(isValidLocalDate, `must be a YYYY-MM-DD date ${YEAR_RANGE_TEXT}`);
export const startTimeSchema = z.string().refine(isValidStartTime, 'must be a time from 00:00 to 23:59');
export const endTimeSchema = z.string().refine(isValidEndTime, 'must be a time from 00:00 to 24:00');

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((text) => isValidLocalDate(text.slice(0, 10)), `must be ${YEAR_RANGE_TEXT}`)
  .overwrite(normalizeInstant);

export const priceSchema = z
  .string()
  .regex(/^\d+(\.\d{1,2})?$/, { error: 'must be a decimal string with at most 2 fraction digits', abort: true })
  .refine((text) => parsePrice(text) !== null, `must be at most ${LIMITS.maxPriceCents / 100}`)
  .overwrite((text) => parsePrice(text) ?? text);

export const currencySchema = z.string().refine(isValidCurrency, 'must be a three-letter ISO 4217 code');
