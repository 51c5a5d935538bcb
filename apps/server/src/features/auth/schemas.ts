import { isValidPassword, isValidSignUpCode, LIMITS, SIGN_UP_CODE_LENGTH, type AuthTokens } from '@tutor/domain';
import { z } from 'zod';
import { emailSchema, nameSchema } from '../../http/field-schemas';
import { timeZoneSchema } from '../professionals/schemas';

const MAX_SECRET_LENGTH = 1_024;

export const accountEmailSchema = emailSchema.toLowerCase();
export const secretSchema = z.string().max(MAX_SECRET_LENGTH);

export const emailRequestSchema = z.object({ email: accountEmailSchema });
export const signInSchema = z.object({ email: accountEmailSchema, password: secretSchema });
export const refreshTokenSchema = z.object({ refreshToken: secretSchema });

export const signUpSchema = z.object({
  email: accountEmailSchema,
  code: z.string().trim().refine(isValidSignUpCode, `must be ${SIGN_UP_CODE_LENGTH} digits`),
  password: z
    .string()
    .refine(isValidPassword, `must be ${LIMITS.minPasswordLength} to ${LIMITS.maxPasswordLength} valid characters`),
  name: nameSchema,
  timezone: timeZoneSchema,
});

// The page's routes check these values themselves, so that a browser receives HTML and not a JSON error.
export const resetLinkSchema = z.object({ token: z.string().default('') });
export const resetFormSchema = resetLinkSchema.extend({ password: z.string().default('') });

export const authTokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
}) satisfies z.ZodType<AuthTokens>;
