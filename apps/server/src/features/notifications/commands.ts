import * as domain from '@tutor/domain';
import { getRows } from '../../database/read-rows';
import { saveChanges } from '../../database/save-changes';
import type { WriteTransaction } from '../../database/write-transaction';

export async function markNotificationsRead(
  transaction: WriteTransaction,
  input: domain.MarkNotificationsReadInput,
): Promise<void> {
  const notifications = await getRows(transaction, 'notifications', input.notificationIds);
  await saveChanges(transaction, domain.markNotificationsRead(notifications));
}
