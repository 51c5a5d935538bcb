import { z } from 'zod';

export const emptyResponseSchema = z.object({});

export const signedUrlResponseSchema = z.object({ url: z.url() });

export const versionResponseSchema = z.object({ version: z.int() });
