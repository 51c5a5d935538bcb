import type { MarkNotificationsReadInput } from '@tutor/domain';
import { z } from 'zod';
import { idListSchema } from '../../http/field-schemas';

export const markReadSchema = z.object({
  notificationIds: idListSchema,
}) satisfies z.ZodType<MarkNotificationsReadInput>;

export const pushTokenSchema = z.object({
  token: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'must be an Expo push token'),
});
