import { formatCount, formatPriceInput, LIMITS, type PackageTerms } from '@tutor/domain';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import { createNameSchema } from '../../forms/field-schemas';
import { createPriceSchema } from '../payments/price-schema';

type PackageOptions = { studentId: string; shouldMoveSessions: boolean };

export type PackageFormOutput = Required<PackageTerms> & PackageOptions;
export type PackageFormValues = Record<keyof PackageTerms, string> & PackageOptions;
export type PackageFormControl = Control<PackageFormValues, unknown, PackageFormOutput>;

function createCountSchema(minCount: number, maxCount: number): v.GenericSchema<string, number> {
  const message = `Enter a whole number from ${minCount} to ${maxCount}`;
  return v.pipe(
    v.string(),
    v.normalize('NFKC'),
    v.trim(),
    v.regex(/^\d*$/, message),
    v.transform(Number),
    v.minValue(minCount, message),
    v.maxValue(maxCount, message),
  );
}

/** The fields that decide which sessions a package can cover. */
export const coverageSchema = v.object({
  totalSessions: createCountSchema(LIMITS.minTotalSessions, LIMITS.maxTotalSessions),
  initialUsedSessions: createCountSchema(0, LIMITS.maxTotalSessions),
  startsOn: v.string(),
  validityDays: createCountSchema(LIMITS.minValidityDays, LIMITS.maxValidityDays),
});

/** `heldCreditCount` is the number of sessions that hold a credit of the package. */
export function createPackageSchema(heldCreditCount: number): v.GenericSchema<PackageFormValues, PackageFormOutput> {
  return v.pipe(
    v.object({
      ...coverageSchema.entries,
      studentId: v.pipe(v.string(), v.nonEmpty('Choose a student')),
      name: createNameSchema('Enter a name for the package'),
      price: createPriceSchema('Enter a price, or 0 if free'),
      currency: v.string(),
      shouldMoveSessions: v.boolean(),
    }),
    v.forward(
      v.partialCheck(
        [['totalSessions'], ['initialUsedSessions']],
        ({ totalSessions, initialUsedSessions }) => totalSessions >= initialUsedSessions + heldCreditCount,
        ({ input }) =>
          `Can't be below the ${formatCount(input.initialUsedSessions + heldCreditCount, 'session')} already used`,
      ),
      ['totalSessions'],
    ),
  );
}

export function getPackageFormValues(terms: PackageTerms, options: PackageOptions): PackageFormValues {
  return {
    ...options,
    name: terms.name,
    totalSessions: String(terms.totalSessions),
    initialUsedSessions: terms.initialUsedSessions ? String(terms.initialUsedSessions) : '',
    startsOn: terms.startsOn,
    validityDays: String(terms.validityDays),
    price: formatPriceInput(terms.price),
    currency: terms.currency,
  };
}
