import { isValidEmail, isValidName, isValidText, LIMITS } from '@tutor/domain';
import * as v from 'valibot';

type TextSchema<Output> = v.GenericSchema<string, Output>;

function getLengthMessage(maxLength: number): string {
  return `Use at most ${maxLength.toLocaleString('en-US')} characters`;
}

export function createNameSchema(requiredMessage: string): TextSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(requiredMessage),
    v.check(isValidName, getLengthMessage(LIMITS.maxNameLength)),
  );
}

export function createTextSchema(maxLength: number): TextSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check((text) => isValidText(text, maxLength), getLengthMessage(maxLength)),
  );
}

export function createRequiredTextSchema(maxLength: number, requiredMessage: string): TextSchema<string> {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty(requiredMessage));
}

/** An empty field becomes null. */
export function createOptionalTextSchema(maxLength: number): TextSchema<string | null> {
  return v.pipe(
    createTextSchema(maxLength),
    v.transform((text) => text || null),
  );
}

export const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com';

export const optionalEmailSchema: TextSchema<string | null> = v.pipe(
  createOptionalTextSchema(LIMITS.maxEmailLength),
  v.check((email) => email === null || isValidEmail(email), INVALID_EMAIL_MESSAGE),
);
