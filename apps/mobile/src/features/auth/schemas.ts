import { isValidEmail, isValidPassword, isValidSignUpCode, LIMITS, SIGN_UP_CODE_LENGTH } from '@tutor/domain';
import * as v from 'valibot';
import { createNameSchema, INVALID_EMAIL_MESSAGE } from '../../forms';

const emailSchema = v.pipe(v.string(), v.trim(), v.check(isValidEmail, INVALID_EMAIL_MESSAGE));

export const currentPasswordSchema = v.pipe(v.string(), v.nonEmpty('Enter your password'));

export const emailRequestSchema = v.object({ email: emailSchema });
export const signInSchema = v.object({ email: emailSchema, password: currentPasswordSchema });

export const applicationSchema = v.object({
  code: v.pipe(
    v.string(),
    v.transform((code) => code.normalize('NFKC').replace(/[\s-]/g, '')),
    v.check(isValidSignUpCode, `Enter the ${SIGN_UP_CODE_LENGTH} digits from the email`),
  ),
  name: createNameSchema('Enter your name'),
  password: v.pipe(
    v.string(),
    v.check(isValidPassword, `Use ${LIMITS.minPasswordLength} to ${LIMITS.maxPasswordLength} characters`),
  ),
});
