import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { QueueState } from '../../sync/mutation';
import { listUnsentMutations } from '../../sync/queue-transitions';
import { useIsOnline, useSyncEngine } from '../../workspace';
import { MenuRow, type RowBadge } from './menu-row';

export function SyncStatusRow(): ReactElement {
  const badge = getSyncBadge(useStore(useSyncEngine().queueStore), useIsOnline());
  return (
    <MenuRow icon={RefreshCw} tone="info" title="Sync status" badge={badge} onPress={() => router.push('/sync')} />
  );
}

function getSyncBadge(queueState: QueueState, isOnline: boolean): RowBadge {
  const rejectedCount = queueState.rejectedMutations.length;
  const unsentCount = listUnsentMutations(queueState).length;
  if (rejectedCount > 0) return { label: `${rejectedCount} to review`, tone: 'error' };
  if (unsentCount > 0) return { label: `${unsentCount} waiting`, tone: 'warning' };
  return { label: isOnline ? 'Up to date' : 'Offline', tone: 'neutral' };
}
