import type { PushData } from '@tutor/domain';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { useOverlays } from '../../ui';
import { useIsReplicaComplete, useReplica, useSyncEngine } from '../../workspace';
import { markNotificationsReadMutation } from './mutations';
import { getMissingTargetMessage } from './notification-text';
import { recordPushTap } from './record-push-tap';
import { findTargetPath } from './selectors';

/** Opens the target of a tapped push and marks its notification read, also when the tap launched the app. */
export function PushTapHandler(): null {
  const { pushReceiver, storage } = useAdapters();
  const { enqueueMutation, replicaStore, runSync } = useSyncEngine();
  const { runAction, showSnackbar } = useOverlays();
  const replica = useReplica();
  const isReplicaComplete = useIsReplicaComplete();
  const [tappedIds, setTappedIds] = useState<readonly string[]>([]);

  const handleTap = useEffectEvent(async (data: PushData) => {
    if (!(await recordPushTap(storage, data.notificationId))) return;
    setTappedIds((ids) => [...ids, data.notificationId]);
    if (!data.targetType) return router.navigate('/notifications');
    // A push can arrive before the pull that brings its target.
    if (!findTargetPath(replica, data)) await Promise.allSettled([runSync()]);
    const targetPath = findTargetPath(replicaStore.getState().replica, data);
    if (targetPath) router.push(targetPath);
    else showSnackbar({ message: getMissingTargetMessage(data.targetType) });
  });
  useEffect(() => {
    if (isReplicaComplete) return pushReceiver.subscribeToTaps((data) => void handleTap(data));
  }, [pushReceiver, isReplicaComplete]);

  const unreadTappedId = tappedIds.find((id) => replica.findRow('notifications', id)?.read === false);
  useEffect(() => {
    if (!unreadTappedId) return;
    runAction(() => enqueueMutation(markNotificationsReadMutation, { notificationIds: [unreadTappedId] }));
  }, [unreadTappedId, enqueueMutation, runAction]);

  return null;
}
