import { z } from 'zod';
import { signedUrlResponseSchema } from '../../http/response-schemas';

export const exportUrlSchema = signedUrlResponseSchema.extend({ fileName: z.string() });
