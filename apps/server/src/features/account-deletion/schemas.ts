import { z } from 'zod';
import { secretSchema } from '../auth/schemas';

export const deletionRequestSchema = z.object({ password: secretSchema });
