import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { QueueState } from '../../sync/mutation';
import { listUnsentMutations } from '../../sync/queue-transitions';
import type { SyncStatus } from '../../sync/sync-engine';
import { useSyncEngine } from '../../workspace';
import { MenuRow, type RowBadge } from './menu-row';

export function SyncStatusRow(): ReactElement {
  const { queueStore, statusStore } = useSyncEngine();
  const badge = getSyncBadge(useStore(queueStore), useStore(statusStore));
  return (
    <MenuRow icon={RefreshCw} tone="info" title="Sync status" badge={badge} onPress={() => router.push('/sync')} />
  );
}

function getSyncBadge(queueState: QueueState, { isOnline, hasFailed }: SyncStatus): RowBadge {
  const rejectedCount = queueState.rejectedMutations.length;
  const unsentCount = listUnsentMutations(queueState).length;
  if (rejectedCount > 0) return { label: `${rejectedCount} to review`, tone: 'error' };
  if (unsentCount > 0) return { label: `${unsentCount} waiting`, tone: 'warning' };
  if (isOnline && hasFailed) return { label: 'Retrying', tone: 'warning' };
  return { label: isOnline ? 'Up to date' : 'Offline', tone: 'neutral' };
}
