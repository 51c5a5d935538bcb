import { updateRowAsSideEffect, type RowChange } from '../sync';
import type { Notification } from './notification';

export type MarkNotificationsReadInput = { notificationIds: string[] };

/** Reading on two devices is not a conflict, so the change is a side effect. */
export function markNotificationsRead(notifications: readonly Notification[]): RowChange[] {
  return notifications.flatMap((notification) => updateRowAsSideEffect('notifications', notification, { read: true }));
}
