import { z } from 'zod';
import { emailSchema } from '../../http/field-schemas';

const MAX_SECRET_LENGTH = 1_024;

export const accountEmailSchema = emailSchema.toLowerCase();

export const signInSchema = z.object({ email: accountEmailSchema, password: z.string().max(MAX_SECRET_LENGTH) });
export const refreshTokenSchema = z.object({ refreshToken: z.string().max(MAX_SECRET_LENGTH) });
