import { addMinutes, countMinutesBetween, type Instant } from '@tutor/domain';
import { z } from 'zod';
import { getRow } from '../../database/read-rows';
import type { AccountScope } from '../../database/schema';
import { enqueueJob, type Job } from '../../jobs/job';
import { deletePushTokens, listPushTokens } from './push-tokens';

const RECEIPT_DELAY_MIN = 15;
const MAX_ATTEMPT_COUNT = 3;

const sendPayloadSchema = z.object({
  professionalId: z.string(),
  notificationId: z.string(),
  expiresAt: z.string().optional(),
});
const receiptPayloadSchema = z.object({ tickets: z.array(z.object({ id: z.string(), token: z.string() })) });

export const checkPushReceiptsJob: Job = {
  name: 'check-push-receipts',
  async run({ database, pushSender }, payload) {
    const { tickets } = receiptPayloadSchema.parse(payload);
    await deletePushTokens(database, await pushSender.fetchUnregisteredTokens(tickets));
  },
};

export const sendPushJob: Job = {
  name: 'send-push',
  async run({ clock, database, pushSender }, payload) {
    const { professionalId, notificationId, expiresAt } = sendPayloadSchema.parse(payload);
    const scope = { database, professionalId };
    const now = clock.getNow();
    const tokens = await listPushTokens(scope);
    if (tokens.length === 0 || (expiresAt && expiresAt <= now)) return;

    const { title, body, targetType, targetId } = await getRow(scope, 'notifications', notificationId);
    const data = { notificationId, targetType, targetId };
    const ttlS = expiresAt ? Math.ceil(countMinutesBetween(now, expiresAt) * 60) : undefined;
    const { tickets, unregisteredTokens } = await pushSender.sendMessages(
      tokens.map((to) => ({ to, title, body, data, ttlS })),
    );

    await deletePushTokens(database, unregisteredTokens);
    if (tickets.length === 0) return;
    const options = { runAt: addMinutes(now, RECEIPT_DELAY_MIN), maxAttempts: MAX_ATTEMPT_COUNT };
    await enqueueJob(database, checkPushReceiptsJob.name, { tickets }, options);
  },
};

export async function enqueuePush(scope: AccountScope, notificationId: string, expiresAt?: Instant): Promise<void> {
  const payload = { professionalId: scope.professionalId, notificationId, expiresAt };
  await enqueueJob(scope.database, sendPushJob.name, payload, { maxAttempts: MAX_ATTEMPT_COUNT });
}
