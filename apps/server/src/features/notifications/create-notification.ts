import { randomUUID } from 'node:crypto';
import { insertRow, type Instant, type NotificationContent } from '@tutor/domain';
import { saveChanges } from '../../database/save-changes';
import type { WriteTransaction } from '../../database/write-transaction';
import { enqueuePush } from './push-jobs';

/** Stores the row and queues its push, so a failed push leaves the row. No push is sent after `pushExpiresAt`. */
export async function createNotification(
  transaction: WriteTransaction,
  content: NotificationContent,
  pushExpiresAt?: Instant,
): Promise<void> {
  const notification = { ...content, id: randomUUID(), read: false, createdAt: transaction.now };
  await saveChanges(transaction, insertRow('notifications', notification));
  await enqueuePush(transaction, notification.id, pushExpiresAt);
}
