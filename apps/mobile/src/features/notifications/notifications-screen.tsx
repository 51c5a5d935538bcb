import { getDayInterval, LIMITS, splitIntoChunks, type Notification } from '@tutor/domain';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  CardList,
  Column,
  EmptyState,
  Screen,
  ScreenHeader,
  Sheet,
  Skeleton,
  Text,
  useOverlays,
} from '../../ui';
import { useDisplay, useEnqueueMutation, useIsReplicaComplete, usePullToRefresh, useReplica } from '../../workspace';
import { SyncBanner } from '../sync-status/sync-banner';
import { markNotificationsReadMutation } from './mutations';
import { NotificationRow } from './notification-row';
import { getMissingTargetMessage } from './notification-text';
import { PushPermissionBanner } from './push-permission-banner';
import { findTargetPath, listNotifications, listUnreadNotifications } from './selectors';

export function NotificationsScreen(): ReactElement {
  const replica = useReplica();
  const { today, timeZone } = useDisplay();
  const { runAction, showSnackbar } = useOverlays();
  const enqueueMutation = useEnqueueMutation();
  const pullToRefresh = usePullToRefresh();
  const [expandedNotification, setExpandedNotification] = useState<Notification | null>(null);
  const notifications = useMemo(() => listNotifications(replica), [replica]);
  const unreadIds = listUnreadNotifications(replica).map(({ id }) => id);
  const todayStart = getDayInterval(today, timeZone).start;

  function markRead(ids: readonly string[]): void {
    for (const notificationIds of splitIntoChunks(ids, LIMITS.maxBatchSize)) {
      runAction(() => enqueueMutation(markNotificationsReadMutation, { notificationIds }));
    }
  }

  function openNotification(notification: Notification): void {
    markRead([notification.id]);
    const targetPath = findTargetPath(replica, notification);
    if (targetPath) router.push(targetPath);
    else if (notification.targetType) showSnackbar({ message: getMissingTargetMessage(notification.targetType) });
    else setExpandedNotification(notification);
  }

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title="Notifications" />}
      footer={
        unreadIds.length > 0 && (
          <Button variant="tonal" icon={CheckCheck} label="Mark all read" onPress={() => markRead(unreadIds)} />
        )
      }
    >
      <CardList
        {...pullToRefresh}
        items={notifications}
        getKey={(notification) => notification.id}
        getSectionTitle={(notification) => (notification.createdAt >= todayStart ? 'Today' : 'Earlier')}
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
        )}
        header={
          <Column gap="sm">
            <SyncBanner />
            <PushPermissionBanner showsWhenBlocked reason="Get a reminder an hour before each session." />
          </Column>
        }
        emptyState={<NotificationsEmptyState />}
      />
      {expandedNotification && (
        <Sheet
          title={expandedNotification.title}
          onClose={() => setExpandedNotification(null)}
          footer={<Button variant="neutral" label="Done" onPress={() => setExpandedNotification(null)} />}
        >
          <Text selectable>{expandedNotification.body}</Text>
        </Sheet>
      )}
    </Screen>
  );
}

function NotificationsEmptyState(): ReactElement {
  if (!useIsReplicaComplete()) return <Skeleton />;
  return (
    <EmptyState
      icon={Bell}
      title="No notifications yet"
      message="Session reminders, expiring packages and updates will appear here."
    />
  );
}
