import type { Instant } from '../time';

export type NotificationKind = 'reminder' | 'package_expiring' | 'approval' | 'upload' | 'operational';
export type NotificationTargetType = 'session' | 'package' | 'student' | 'video';

export type Notification = {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  targetType: NotificationTargetType | null;
  targetId: string | null;
  read: boolean;
  createdAt: Instant;
};

export type NotificationContent = Pick<Notification, 'kind' | 'title' | 'body' | 'targetType' | 'targetId'>;

/** What a push carries besides its text. */
export type PushData = Pick<Notification, 'targetType' | 'targetId'> & { notificationId: string };

/** The Android channel that the app creates and the server names in each push. */
export const PUSH_CHANNEL_ID = 'default';
