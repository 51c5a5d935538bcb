import { randomUUID } from 'node:crypto';
import { insertRow, type NotificationContent } from '@tutor/domain';
import { saveChanges } from '../../database/save-changes';
import type { WriteTransaction } from '../../database/write-transaction';

export async function createNotification(transaction: WriteTransaction, content: NotificationContent): Promise<void> {
  const notification = { ...content, id: randomUUID(), read: false, createdAt: transaction.now };
  await saveChanges(transaction, insertRow('notifications', notification));
}
