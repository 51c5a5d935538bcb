import { z } from 'zod';

export const feedParamsSchema = z.object({ token: z.string().regex(/^[\w-]{1,100}$/, 'must be a base64url string') });

export const feedLinkSchema = z.object({ url: z.url().nullable().describe('Null while the feed is off') });

export type FeedLink = z.infer<typeof feedLinkSchema>;
