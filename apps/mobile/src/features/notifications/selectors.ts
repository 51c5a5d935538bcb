import {
  compareStrings,
  type Notification,
  type NotificationTargetType,
  type PushData,
  type TableName,
} from '@tutor/domain';
import type { Replica } from '../../sync/replica';

/** Each table's name is also the first segment of its detail route. */
const TARGET_TABLES: Record<NotificationTargetType, TableName> = {
  session: 'sessions',
  package: 'packages',
  student: 'students',
  video: 'videos',
};

/** Newest first. */
export function listNotifications(replica: Replica): Notification[] {
  return replica
    .listRows('notifications')
    .sort((left, right) => compareStrings(right.createdAt, left.createdAt) || compareStrings(left.id, right.id));
}

export function listUnreadNotifications(replica: Replica): Notification[] {
  return replica.listRowsByField('notifications', 'read', false);
}

export function countUnreadNotifications(replica: Replica): number {
  return listUnreadNotifications(replica).length;
}

/** Returns null when there is no target, or when the target is not on this phone. */
export function findTargetPath(
  replica: Replica,
  { targetType, targetId }: Omit<PushData, 'notificationId'>,
): string | null {
  if (!targetType) return null;
  const table = TARGET_TABLES[targetType];
  return replica.findRow(table, targetId) ? `/${table}/${targetId}` : null;
}
