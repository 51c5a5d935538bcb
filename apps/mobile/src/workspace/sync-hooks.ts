import { useState } from 'react';
import { useStore } from 'zustand';
import { createRequiredContext } from '../react/create-required-context';
import type { SyncEngine } from '../sync/sync-engine';

export const [SyncEngineContext, useSyncEngine] = createRequiredContext<SyncEngine>('SyncEngineContext');

export function useIsOnline(): boolean {
  return useStore(useSyncEngine().statusStore, (status) => status.isOnline);
}

/** False for the moment after launch in which records, messages, videos and notifications are still being restored. */
export function useIsReplicaComplete(): boolean {
  return useStore(useSyncEngine().statusStore, (status) => status.loadPhase === 'complete');
}

/** The props of a list or `RefreshControl` for pull-to-refresh. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { runSync } = useSyncEngine();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      // The sync banner reports a failure.
      void Promise.allSettled([runSync()]).then(() => setRefreshing(false));
    },
  };
}
